import { View } from "react-native";
import { layout } from "./Row";
import { Text } from "./Text";
import { useIsNarrow } from "./theme";

interface Props {
  label: string;
  figure: string;
  unit?: string;
}

/** A large number under its label. Takes the result of `measure` as props. */
export function Figure({ label, figure, unit = "" }: Props) {
  const isNarrow = useIsNarrow();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${figure} ${unit}`.trim()}
      style={layout.grow}
    >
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
  );
}
