import { createContext } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Card } from "./Card";
import { SPACE } from "./theme";

export const IsInList = createContext(false);

/** Rules a line between its `ListRow`s, however deep they lie. */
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

const styles = StyleSheet.create({
  // Every row draws the line above it, and the frame cuts off the first.
  frame: { overflow: "hidden" },
  rows: { marginTop: -1 },
  card: { paddingVertical: SPACE.xs },
});
