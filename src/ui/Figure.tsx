import { View } from "react-native";
import { layout } from "./Row";
import { Text } from "./Text";
import { useIsNarrow } from "./theme";

interface Props {
  label: string;
  figure: string;
  unit?: string;
  /** Small print under it. */
  note?: string;
}

/** A large number under its label. Takes the result of `measure` as props. */
export function Figure({ label, figure, unit = "", note }: Props) {
  const isNarrow = useIsNarrow();
  return (
    <View style={layout.grow}>
      <View accessible role="group" aria-label={`${label}: ${figure} ${unit}`.trim()}>
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Text variant="figure" style={isNarrow && { fontSize: 19 }}>
          {figure}
          {unit !== "" && (
            <Text variant="small" color="muted" style={{ letterSpacing: 0 }}>{` ${unit}`}</Text>
          )}
        </Text>
      </View>
      {note !== undefined && (
        <Text variant="small" color="muted">
          {note}
        </Text>
      )}
    </View>
  );
}
