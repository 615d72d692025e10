import { useIsOnScreen } from "@/flow/hooks/useIsOnScreen";
import { useShownLayers } from "@/layers/settings";
import { useIsMapMoving, useViewport } from "@/map/camera";
import { FLOW_IDS } from "@core/flow";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import Svg from "react-native-svg";
import { Arrows } from "./Arrows";
import { Particles } from "./Particles";

/**
 * Wind, waves, swell and currents. They are drawn on the screen and not on the map, so they go
 * while it moves and start afresh in each view. All share one Svg, which Android paints as a bitmap.
 */
export function FlowOverlay() {
  const shown = useShownLayers();
  const viewport = useViewport();
  const isMoving = useIsMapMoving();
  const isOnScreen = useIsOnScreen();
  const Marks = useReducedMotion() ? Arrows : Particles;

  const ids = FLOW_IDS.filter((id) => shown.includes(id));
  if (ids.length === 0 || !viewport || isMoving || !isOnScreen) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={viewport.width} height={viewport.height}>
        <Marks key={JSON.stringify(viewport)} ids={ids} viewport={viewport} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: "none" } });
