import { useUnits } from "@/preferences";
import { formatBreakDistance } from "@/scoring/readings";
import { Meter } from "@/ui/Meter";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import { formatMeasure, type Quantity, type Units } from "@core/format/units";
import type { FactorScore } from "@core/scoring/fishScore";
import type { FactorId, Species } from "@core/species";
import { StyleSheet, useWindowDimensions, View } from "react-native";

type Format = (value: number | null, units: Units) => string;

const as =
  (quantity: Quantity): Format =>
  (value, units) =>
    formatMeasure(quantity, value, units);

const FACTORS: Record<FactorId, { name: string; format: Format }> = {
  temperature: { name: "Temperature", format: as("temperatureC") },
  breakDistance: { name: "Nearest break", format: formatBreakDistance },
  chlorophyll: { name: "Chlorophyll", format: as("chlorophyll") },
  depth: { name: "Depth", format: as("depthM") },
  current: { name: "Current", format: as("currentKt") },
};

const DEEP_TEMPERATURE: Partial<Record<Species["habitat"], string>> = {
  midwater: "Temp. at depth",
  seabed: "Seabed temp.",
};

const COLUMNS = { name: 108, value: 100 };
const LEAST_INLINE_WIDTH = 300;

export function FactorBars({ factors, species }: { factors: FactorScore[]; species: Species }) {
  const units = useUnits();
  const { width, fontScale } = useWindowDimensions();
  // Large text leaves a bar no room between the words, so it goes under them.
  const isStacked = width / fontScale < LEAST_INLINE_WIDTH;
  return (
    <View style={styles.table}>
      {factors.map(({ id, value, fit }) => {
        const name =
          (id === "temperature" && DEEP_TEMPERATURE[species.habitat]) || FACTORS[id].name;
        const bar = <Meter label={`${name} fit`} share={fit ?? 0} />;
        return (
          <View key={id}>
            <Row spread>
              <Text variant="small" style={!isStacked && { minWidth: COLUMNS.name * fontScale }}>
                {name}
              </Text>
              {!isStacked && <View style={layout.fill}>{bar}</View>}
              <Text
                variant="smallFigure"
                style={[styles.value, !isStacked && { minWidth: COLUMNS.value * fontScale }]}
              >
                {FACTORS[id].format(value, units)}
              </Text>
            </Row>
            {isStacked && bar}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACE.sm },
  value: { flexShrink: 1, textAlign: "right" },
});
