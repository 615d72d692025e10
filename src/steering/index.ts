import { closePanel } from "@/map/panels";
import { allowPosition } from "@/map/position";
import { currentTime } from "@/services";
import { createLog } from "@/services/log";
import { steeringState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import type { LatLon } from "@core/geo";
import { router } from "expo-router";

const log = createLog("steering");

/** A place to steer for. */
export interface Target extends LatLon {
  name: string;
}

export const HARBOR_ENTRANCE = "Harbor entrance";

/** Whether the map shows the helm view. */
export function useIsAtHelm(): boolean {
  return useStore(steeringState, ({ helm }) => helm === "on");
}

export function openHelm(): void {
  steeringState.helm = "on";
  steeringState.activeAt = currentTime();
}

/** Leaves the helm view. Aboard, it then stays off for the rest of the outing unless it is asked for. */
export function leaveHelm(): void {
  steeringState.helm = steeringState.isAboard ? "left" : "off";
}

/** Steers for a place: closes any sheet or panel, and opens the helm view with it as the target. */
export function goTo({ lat, lon, name }: Target): void {
  steeringState.target = { lat, lon, name };
  openHelm();
  closePanel();
  router.dismissTo("/");
  allowPosition().catch(log.warn);
}

/** The place chosen with Go, if there is one. */
export function useChosenTarget(): Target | null {
  return useStore(steeringState, ({ target }) => target);
}

export function clearTarget(): void {
  steeringState.target = null;
}
