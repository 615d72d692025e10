import { createContext, useLayoutEffect, useRef } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Card } from "./Card";
import { SPACE } from "./theme";

export const IsInList = createContext(false);

/** A list that draws a line between its `ListRow`s, however deeply they are nested. */
export function List({ children, ...props }: Omit<ViewProps, "style">) {
  return (
    <View style={styles.frame} {...props}>
      <View style={styles.rows}>
        <IsInList value>{children}</IsInList>
      </View>
    </View>
  );
}

export function ListCard({ children }: Pick<ViewProps, "children">) {
  return (
    <Card style={styles.card}>
      <List>{children}</List>
    </Card>
  );
}

/**
 * FlashList's `CellRendererComponent` for a list that can shrink. The list throws if a row reports
 * its size after its index has gone (Shopify/flash-list#2291), so a late report is held back.
 */
export function ListCell({ index: _index, onLayout, ...props }: ViewProps & { index: number }) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}

const styles = StyleSheet.create({
  // Every row draws the line above it, and the frame cuts off the first.
  frame: { overflow: "hidden" },
  rows: { marginTop: -1 },
  card: { paddingVertical: SPACE.xs },
});
