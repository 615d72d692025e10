import { StyleSheet, View } from "react-native";
import { RADIUS, usePalette } from "./theme";

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export function Meter({ label, share }: Props) {
  const palette = usePalette();
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.line }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.round } });
