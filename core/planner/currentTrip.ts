import type { Trip } from "../records/trip";
import { HOUR_MS } from "../time";

// Boats leave early and come home late.
const EARLY_MS = 3 * HOUR_MS;
const LATE_MS = 6 * HOUR_MS;
const LONG_DAY_MS = 16 * HOUR_MS;

/** Charted trips whose day is not over, the last to be planned first. */
function openTrips(trips: readonly Trip[], now: number): Trip[] {
  return trips
    .filter(({ status }) => status === "charted")
    .filter(
      ({ departure, runHome }) => now <= Math.max(departure + LONG_DAY_MS, runHome.end + LATE_MS),
    )
    .sort((a, b) => b.createdAt - a.createdAt);
}

export function tripUnderWayAt(trips: readonly Trip[], now: number): Trip | null {
  return openTrips(trips, now).find(({ departure }) => now >= departure - EARLY_MS) ?? null;
}

/** The trip under way or, failing that, the one last charted for a day to come. */
export function currentTripAt(trips: readonly Trip[], now: number): Trip | null {
  return tripUnderWayAt(trips, now) ?? openTrips(trips, now)[0] ?? null;
}
