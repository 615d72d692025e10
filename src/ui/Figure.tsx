import { View } from "react-native";
import { layout } from "./Row";
import { Text } from "./Text";
import { SPACE, useIsNarrow } from "./theme";

interface Props {
  label: string;
  figure: string;
  unit?: string;
  /** Small print under it. */
  note?: string;
  /** Sized to be read at arm's length. */
  isLarge?: boolean;
}

/** A large number under its label. Takes the result of `measure` as props. */
export function Figure({ label, figure, unit = "", note, isLarge }: Props) {
  const isNarrow = useIsNarrow();
  const size = isLarge
    ? { fontSize: isNarrow ? 27 : 34, lineHeight: 38 }
    : isNarrow && { fontSize: 19 };
  return (
    <View style={layout.grow}>
      <View accessible role="group" aria-label={`${label}: ${figure} ${unit}`.trim()}>
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Text variant="figure" style={size}>
          {figure}
          {unit !== "" && (
            <Text variant="small" color="muted" style={{ letterSpacing: 0 }}>{` ${unit}`}</Text>
          )}
        </Text>
      </View>
      {note !== undefined && (
        <Text variant="small" color="muted" style={{ paddingRight: SPACE.sm }}>
          {note}
        </Text>
      )}
    </View>
  );
}
