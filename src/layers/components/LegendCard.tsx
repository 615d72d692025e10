import { Card } from "@/ui/Card";
import { SPACE } from "@/ui/theme";
import { StyleSheet } from "react-native";
import { Legends } from "./Legends";
import { TimeSlider } from "./TimeSlider";

export function LegendCard() {
  return (
    <Card floating role="region" aria-label="Legend" style={styles.card}>
      <Legends />
      <TimeSlider />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.sm, gap: SPACE.xs },
});
