import { useIsMapMoving, useViewport } from "@/map/camera";
import { useShownLayers } from "@/ocean/layerSettings";
import { FLOW_IDS, type FlowId } from "@core/render/flow";
import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { AppState, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import Svg from "react-native-svg";
import { Arrows } from "./Arrows";
import { Particles } from "./Particles";

/**
 * How much the particles' Svg is scaled up. Android repaints all of it at every step, so it is
 * drawn small.
 */
const PARTICLE_ENLARGEMENT = 2;

/**
 * The particles or arrows for wind, waves, swell and currents. They are fixed to the screen, so
 * they hide while the map moves and restart in each view. All share one Svg, which Android paints
 * as a bitmap.
 */
export function FlowOverlay() {
  const shown = useShownLayers();
  const ids = FLOW_IDS.filter((id) => shown.includes(id));
  return ids.length > 0 && <Flows ids={ids} />;
}

function Flows({ ids }: { ids: FlowId[] }) {
  const viewport = useViewport();
  const isMoving = useIsMapMoving();
  const isOnScreen = useIsOnScreen();
  const isStill = useReducedMotion();
  if (!viewport || isMoving || !isOnScreen) return null;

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

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** Whether the map is visible: not behind another tab or a sheet, and not in the background. */
function useIsOnScreen(): boolean {
  const appState = useSyncExternalStore(watchAppState, () => AppState.currentState);
  return useIsFocused() && appState !== "background";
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
