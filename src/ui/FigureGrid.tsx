import type { ComponentProps } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Figure } from "./Figure";
import { MAX_CONTENT_WIDTH, SPACE } from "./theme";

/** The screen's margins and the card's padding. */
const INSETS = 60;

interface Props {
  figures: readonly ComponentProps<typeof Figure>[];
  /** The most columns. A narrow screen or large text gets two, or one. */
  columns?: 2 | 3 | 4;
}

/** The width that the widest figure needs, by the number of columns. */
const CELL_WIDTHS = { 2: 130, 3: 104, 4: 88 };

export function FigureGrid({ figures, columns = 2 }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const room = (Math.min(width, MAX_CONTENT_WIDTH) - INSETS) / fontScale;
  const across = [columns, 2].find((count) => count * CELL_WIDTHS[columns] <= room) ?? 1;
  return (
    <View style={styles.grid}>
      {figures.map((figure, index) => (
        <View key={index} style={{ width: `${Math.floor(100 / across)}%` }}>
          <Figure {...figure} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.sm },
});
