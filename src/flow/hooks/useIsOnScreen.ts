import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** False behind another tab or a sheet, and while the app is in the background. */
export function useIsOnScreen(): boolean {
  const appState = useSyncExternalStore(watchAppState, () => AppState.currentState);
  return useIsFocused() && appState !== "background";
}
