import { useUnits } from "@/account/preferences";
import { formatBreakDistance } from "@/scoring/readings";
import { Meter } from "@/ui/Meter";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import type { FactorScore } from "@core/fishScore";
import type { FactorId, Species } from "@core/species";
import { formatMeasure, type Quantity, type Units } from "@core/units";
import { StyleSheet, View } from "react-native";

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

export function FactorBars({ factors, species }: { factors: FactorScore[]; species: Species }) {
  const units = useUnits();
  return (
    <View style={styles.table}>
      {factors.map(({ id, value, fit }) => {
        const name =
          (id === "temperature" && DEEP_TEMPERATURE[species.habitat]) || FACTORS[id].name;
        return (
          <Row key={id}>
            <Text variant="small" style={styles.name}>
              {name}
            </Text>
            <View style={styles.bar}>
              <Meter label={`${name} fit`} share={fit ?? 0} />
            </View>
            <Text variant="smallFigure" style={styles.value}>
              {FACTORS[id].format(value, units)}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACE.sm },
  name: { minWidth: 108 },
  bar: { flex: 1 },
  value: { minWidth: 100, textAlign: "right" },
});
