import { Figure } from "@/ui/Figure";
import { SPACE } from "@/ui/theme";
import type { ComponentProps } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

/** Room for "08:40–10:40". With larger text, two columns give way to one. */
const COLUMN_WIDTH = 128;

export function FigureGrid({ figures }: { figures: readonly ComponentProps<typeof Figure>[] }) {
  const minWidth = COLUMN_WIDTH * Math.min(2, useWindowDimensions().fontScale);
  return (
    <View style={styles.grid}>
      {figures.map((figure, index) => (
        <View key={index} style={[styles.cell, { minWidth }]}>
          <Figure {...figure} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.sm, columnGap: SPACE.xs },
  cell: { flexBasis: "45%", flexGrow: 1 },
});
