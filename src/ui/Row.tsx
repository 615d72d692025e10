import { keysOf, tabulate } from "@core/util/collections";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE, TOUCH } from "./theme";

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Pushes the children to the two ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = "sm", spread, wrap, style, ...props }: Props) {
  return (
    <View
      style={[styles.row, GAPS[gap], spread && styles.spread, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

const GAPS = StyleSheet.create(tabulate(keysOf(SPACE), (size) => ({ gap: SPACE[size] })));

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" },
});

/** Styles that nearly every screen needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centerText: { textAlign: "center" },
  /** Room for a thumb around something smaller. */
  target: {
    minWidth: TOUCH.least,
    minHeight: TOUCH.least,
    alignItems: "center",
    justifyContent: "center",
  },
});
