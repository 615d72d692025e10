import type { Fix, LocationService } from "@/services/location";
import { storedState } from "@/services/storedState";
import { bearingTo, distanceNm, type LatLon, latLonSchema, travel } from "@core/geo";
import { HOUR_MS, instantSchema } from "@core/time";
import { exposeToTests } from "@dev/testHooks";
import { subscribe } from "valtio";
import { z } from "zod";
import { clockState, shiftedClock } from "./clock";

const FIX_EVERY_MS = 3000;
export const OFF_WESTPORT = { lat: 46.72, lon: -124.95 };

/** The simulated boat. A boat with no position is a receiver that never gets a fix. */
export const boatState = storedState(
  "dev-boat",
  z.object({
    isAllowed: z.boolean().default(true),
    position: latLonSchema.nullable().default(OFF_WESTPORT),
    /** The route that the boat is running from `position`. It stops at the last point. */
    voyage: z
      .object({ route: z.array(latLonSchema), speedKt: z.number(), startedAt: instantSchema })
      .nullable()
      .default(null),
  }),
);

/** Puts the boat somewhere, lying still. */
export function moveBoat(position: LatLon | null): void {
  Object.assign(boatState, { position, voyage: null });
}

/** Drives the boat from where it is through some points. It runs on the dev clock, and jumps with it. */
export function driveBoat(route: readonly LatLon[], speedKt: number): void {
  const [position, ...points] = [currentFix() ?? route[0], ...route].map(({ lat, lon }) => ({
    lat,
    lon,
  }));
  const voyage = { route: points, speedKt, startedAt: shiftedClock.now() };
  Object.assign(boatState, { position, voyage });
}

export function stopBoat(): void {
  const fix = currentFix();
  moveBoat(fix && { lat: fix.lat, lon: fix.lon });
}

function currentFix(): Fix | null {
  const { position, voyage } = boatState;
  if (!position) return null;
  const still = { time: shiftedClock.now(), accuracyM: 5, speedKt: 0 };
  if (!voyage) return { ...position, ...still };

  const { route, speedKt, startedAt } = voyage;
  let from = position;
  let runNm = (Math.max(0, still.time - startedAt) / HOUR_MS) * speedKt;
  for (const to of route) {
    const legNm = distanceNm(from, to);
    if (runNm < legNm) {
      const here = travel(from, bearingTo(from, to), runNm);
      return { ...here, ...still, speedKt, course: bearingTo(here, to) };
    }
    runNm -= legNm;
    from = to;
  }
  return { ...from, ...still };
}

/** Reports the boat now, whenever it moves, and every few seconds. */
export function watchBoat(onFix: (fix: Fix) => void): () => void {
  function report() {
    const fix = currentFix();
    if (fix) onFix(fix);
  }
  const timer = setInterval(report, FIX_EVERY_MS);
  const stops = [subscribe(boatState, report), subscribe(clockState, report)];
  report();
  return () => {
    clearInterval(timer);
    stops.forEach((stop) => stop());
  };
}

const permission = async () => (boatState.isAllowed ? ("granted" as const) : ("denied" as const));

export const simulatedLocation: LocationService = {
  getPermission: permission,
  requestPermission: permission,
  watch: async (onFix) => watchBoat(onFix),
};

exposeToTests({ moveBoat, driveBoat });
