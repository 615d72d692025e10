import { STATUS_TONES, toggleStatus, useStatuses } from "@/map/statuses";
import { IconButton } from "@/ui/Button";
import { Row } from "@/ui/Row";
import { floatingLook, RADIUS, usePalette } from "@/ui/theme";

/** An icon for each banner while they do not all fit, which opens it or puts it away. */
export function FoldedStatuses() {
  const palette = usePalette();
  const { foldable, unfolded, isCrowded } = useStatuses();
  if (!isCrowded) return null;
  return (
    <Row style={[floatingLook(palette), { gap: 0, borderRadius: RADIUS.round }]}>
      {foldable.map(({ name, icon, tone }) => {
        const isOpen = name === unfolded;
        const { ink, fill } = STATUS_TONES[tone];
        return (
          <IconButton
            key={name}
            kind="soft"
            icon={icon}
            label={name}
            aria-expanded={isOpen}
            color={isOpen ? "surface" : ink}
            style={{ backgroundColor: palette[isOpen ? ink : fill] }}
            onPress={() => toggleStatus(name)}
          />
        );
      })}
    </Row>
  );
}
