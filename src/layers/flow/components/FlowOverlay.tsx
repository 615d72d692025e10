import { useIsMapMoving, useViewport } from "@/map/camera";
import { useShownLayers } from "@/ocean/layerSettings";
import { FLOW_IDS } from "@core/render/flow";
import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { AppState, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import Svg from "react-native-svg";
import { Arrows } from "./Arrows";
import { Particles } from "./Particles";

/** Android paints the whole Svg again at every step, so particles are drawn small and enlarged. */
const PARTICLE_ENLARGEMENT = 2;

/**
 * Wind, waves, swell and currents. They are drawn on the screen and not on the map, so they go
 * while it moves and start afresh in each view. All share one Svg, which Android paints as a bitmap.
 */
export function FlowOverlay() {
  const shown = useShownLayers();
  const viewport = useViewport();
  const isMoving = useIsMapMoving();
  const isOnScreen = useIsOnScreen();
  const isStill = useReducedMotion();

  const ids = FLOW_IDS.filter((id) => shown.includes(id));
  if (ids.length === 0 || !viewport || isMoving || !isOnScreen) return null;

  const Marks = isStill ? Arrows : Particles;
  const scale = isStill ? 1 : PARTICLE_ENLARGEMENT;
  const width = Math.floor(viewport.width / scale);
  const height = Math.floor(viewport.height / scale);
  return (
    <View aria-hidden style={[styles.overlay, { transform: [{ scale }] }]}>
      <Svg width={width} height={height} viewBox={`0 0 ${width * scale} ${height * scale}`}>
        <Marks key={JSON.stringify(viewport)} ids={ids} viewport={viewport} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    top: 0,
    left: 0,
    transformOrigin: "left top",
    pointerEvents: "none",
  },
});

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** False behind another tab or a sheet, and while the app is in the background. */
function useIsOnScreen(): boolean {
  const appState = useSyncExternalStore(watchAppState, () => AppState.currentState);
  return useIsFocused() && appState !== "background";
}
