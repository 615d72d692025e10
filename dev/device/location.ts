import { homePort } from "@/preferences/ports";
import type { Fix, LocationService } from "@/services/location";
import { storedState } from "@/services/storedState";
import { preferencesState } from "@/services/storedStates";
import { bearingTo, distanceNm, type LatLon, latLonSchema, travel } from "@core/geo";
import { nearestRegion } from "@core/geo/regions";
import { HOUR_MS, instantSchema } from "@core/time";
import { exposeToTests } from "@dev/testHooks";
import { isEqual } from "es-toolkit/predicate";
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

/** Moors a boat that nobody has moved at the home port, if that is in another region than Westport. */
export function keepBoatNearHome(): void {
  function moor() {
    const { lat, lon } = homePort();
    const isUnmoved = !boatState.voyage && isEqual({ ...boatState.position }, OFF_WESTPORT);
    if (isUnmoved && nearestRegion({ lat, lon }) !== nearestRegion(OFF_WESTPORT))
      moveBoat({ lat, lon });
  }
  for (const state of [preferencesState, boatState]) subscribe(state, moor);
}

/** Drives the boat from where it is through some points. It runs on the dev clock, and jumps with it. */
export function driveBoat(route: readonly LatLon[], speedKt: number): void {
  const start = locateBoat()?.fix ?? route[0];
  const [position, ...points] = [start, ...route].map(({ lat, lon }) => ({ lat, lon }));
  const voyage =
    points.length > 0 ? { route: points, speedKt, startedAt: shiftedClock.now() } : null;
  Object.assign(boatState, { position, voyage });
}

export function changeSpeed(speedKt: number): void {
  const boat = locateBoat();
  if (boat) driveBoat(boat.ahead, speedKt);
}

export function stopBoat(): void {
  if (boatState.position) driveBoat([], 0);
}

/** The boat's fix at this moment, and the points of its route that are still ahead. */
function locateBoat(): { fix: Fix; ahead: LatLon[] } | null {
  const { position, voyage } = boatState;
  if (!position) return null;
  const still = { time: shiftedClock.now(), accuracyM: 5, speedKt: 0 };
  const { route, speedKt, startedAt } = voyage ?? { route: [], speedKt: 0, startedAt: 0 };
  let from = position;
  let runNm = (Math.max(0, still.time - startedAt) / HOUR_MS) * speedKt;
  for (const [index, to] of route.entries()) {
    const legNm = distanceNm(from, to);
    if (runNm < legNm) {
      const here = travel(from, bearingTo(from, to), runNm);
      const fix = { ...here, ...still, speedKt, course: bearingTo(here, to) };
      return { fix, ahead: route.slice(index) };
    }
    runNm -= legNm;
    from = to;
  }
  return { fix: { ...from, ...still }, ahead: [] };
}

/** Reports the boat now, whenever it moves, and every few seconds. */
export function watchBoat(onFix: (fix: Fix) => void): () => void {
  function report() {
    const boat = locateBoat();
    if (boat) onFix(boat.fix);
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
