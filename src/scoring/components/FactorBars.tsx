import { useUnits } from "@/preferences";
import { describeFactors, describeTotal } from "@/scoring/breakdown";
import { Meter } from "@/ui/Meter";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import type { FactorScore, ScoreSummary } from "@core/scoring/fishScore";
import type { Species } from "@core/species";
import { StyleSheet, useWindowDimensions, View } from "react-native";

const COLUMNS = { name: 108, points: 68 };
const LEAST_INLINE_WIDTH = 300;

interface Props {
  factors: FactorScore[];
  summary: ScoreSummary;
  species: Species;
}

/** The breakdown of a score: each factor's points, value and preferred range, and then their sum. */
export function FactorBars({ factors, summary, species }: Props) {
  const units = useUnits();
  const { width, fontScale } = useWindowDimensions();
  // Large text leaves a bar no room between the words, so it goes under them.
  const isStacked = width / fontScale < LEAST_INLINE_WIDTH;
  return (
    <View style={styles.table}>
      {describeFactors(factors, species, units).map(({ name, fit, value, preferred, points }) => {
        const bar = <Meter label={`${name} fit`} share={fit} />;
        return (
          <View key={name}>
            <Row spread>
              <Text
                variant="smallStrong"
                style={!isStacked && { minWidth: COLUMNS.name * fontScale }}
              >
                {name}
              </Text>
              {!isStacked && <View style={layout.fill}>{bar}</View>}
              <Text
                variant="smallFigure"
                style={[styles.right, !isStacked && { minWidth: COLUMNS.points * fontScale }]}
              >
                {points}
              </Text>
            </Row>
            {isStacked && bar}
            <Row spread>
              <Text variant="small">{value}</Text>
              <Text variant="small" color="muted" style={styles.right}>
                {preferred}
              </Text>
            </Row>
          </View>
        );
      })}
      {summary.lowScore !== null && (
        <Row spread>
          <Text variant="smallStrong">Total</Text>
          <Text variant="smallFigure" style={styles.right}>
            {describeTotal(factors, summary)}
          </Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACE.sm },
  right: { flexShrink: 1, textAlign: "right" },
});
