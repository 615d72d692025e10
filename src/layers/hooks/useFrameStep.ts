import { isMapImageBehind } from "@/layers/mapImage";
import { useIsMapMoving } from "@/map/camera";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/**
 * Calls `step` at intervals to animate the map. It pauses while the map image is still rendering,
 * during a gesture and off screen.
 */
export function useFrameStep(isRunning: boolean, everyMs: number, step: () => void): void {
  const isFocused = useIsFocused();
  const isMoving = useIsMapMoving();
  const onTick = useEffectEvent(() => {
    if (!isMapImageBehind() && AppState.currentState !== "background") step();
  });
  useEffect(() => {
    if (!isRunning || !isFocused || isMoving) return;
    const timer = setInterval(() => onTick(), everyMs);
    return () => clearInterval(timer);
  }, [isRunning, isFocused, isMoving, everyMs]);
}
