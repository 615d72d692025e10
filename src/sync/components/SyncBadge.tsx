import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { MAX_TEXT_SCALE, Text } from "@/ui/Text";
import type { SyncMarks } from "@core/sync";

const LOOKS = {
  synced: { icon: "cloud-check-outline", color: "muted", label: "Synced" },
  local: { icon: "cellphone", color: "caution", label: "Local" },
  rejected: { icon: "cloud-alert", color: "danger", label: "Not synced" },
} as const;

interface Props {
  record: SyncMarks;
  /** Shows only the icon for a synced record, as suits a list. */
  quiet?: boolean;
}

export function SyncBadge({ record: { syncState, rejection }, quiet }: Props) {
  const { icon, color, label } = LOOKS[rejection === undefined ? syncState : "rejected"];
  return (
    <Row accessible role="img" aria-label={label} gap="xs">
      <Icon name={icon} color={color} size={18} />
      {!(quiet && syncState === "synced") && (
        <Text variant="small" color={color} maxFontSizeMultiplier={MAX_TEXT_SCALE.floating}>
          {label}
        </Text>
      )}
    </Row>
  );
}
