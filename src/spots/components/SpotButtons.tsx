import { useIsPro } from "@/access/entitlement";
import { useWaterMatchRef } from "@/layers/waterMatch/reference";
import { SUGGESTIONS, useCrowdsChart } from "@/map/crowding";
import { useShownLayers } from "@/ocean/layerSettings";
import { useReturnClock } from "@/returnClock/clock";
import { openBestWater } from "@/spots/panels";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Row";
import { TOUCH } from "@/ui/theme";
import { StyleSheet } from "react-native";
import { WhereNextButton } from "./WhereNextButton";

/** Pro's buttons on the ordinary map: Best water over the heatmap or WaterMatch, and Where next at sea. */
export function SpotButtons() {
  const hasHeatmap = useShownLayers().includes("heatmap");
  const isRanked = useWaterMatchRef() !== null || hasHeatmap;
  const isAtSea = useReturnClock() !== null;
  if (!useIsPro() || !(isRanked || isAtSea)) return null;
  return <Buttons isRanked={isRanked} isAtSea={isAtSea} />;
}

function Buttons({ isRanked, isAtSea }: { isRanked: boolean; isAtSea: boolean }) {
  return (
    <Row style={styles.row} onLayout={useCrowdsChart(SUGGESTIONS)}>
      {isRanked && (
        <Button
          kind="floating"
          color="accent"
          label="Best water"
          aria-label="Best water in view"
          style={styles.button}
          onPress={openBestWater}
        />
      )}
      {isAtSea && <WhereNextButton kind="floating" style={styles.button} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: "flex-end", pointerEvents: "box-none" },
  button: { minHeight: TOUCH.least },
});
