import type { Fix, LocationService } from "@/services/location";
import { storedState } from "@/services/storedState";
import { type LatLon, latLonSchema } from "@core/geo";
import { exposeToTests } from "@dev/testHooks";
import { subscribe } from "valtio";
import { z } from "zod";
import { shiftedClock } from "./clock";

const FIX_EVERY_MS = 3000;
export const OFF_WESTPORT = { lat: 46.72, lon: -124.95 };

/** The simulated boat. A boat with no position is a receiver that never gets a fix. */
export const boatState = storedState(
  "dev-boat",
  z.object({
    isAllowed: z.boolean().default(true),
    position: latLonSchema.nullable().default(OFF_WESTPORT),
  }),
);

export function moveBoat(position: LatLon | null): void {
  boatState.position = position;
}

/** Reports the boat now, whenever it moves, and every few seconds. */
export function watchBoat(onFix: (fix: Fix) => void): () => void {
  const report = () =>
    boatState.position && onFix({ ...boatState.position, time: shiftedClock.now(), accuracyM: 5 });
  const timer = setInterval(report, FIX_EVERY_MS);
  const unsubscribe = subscribe(boatState, report);
  report();
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

const permission = async () => (boatState.isAllowed ? ("granted" as const) : ("denied" as const));

export const simulatedLocation: LocationService = {
  getPermission: permission,
  requestPermission: permission,
  watch: async (onFix) => watchBoat(onFix),
};

exposeToTests({ moveBoat });
