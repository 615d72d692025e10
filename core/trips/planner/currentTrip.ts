import type { Trip } from "../../records/trip";
import { formatDate, HOUR_MS } from "../../time";
import { knownPort } from "./request";
import { tripDaylight } from "./turnForHome";

// Boats leave early and come home late.
const EARLY_MS = 3 * HOUR_MS;
const LATE_MS = 6 * HOUR_MS;
const LONG_DAY_MS = 16 * HOUR_MS;

/** Whether a trip is charted and its day is not over. */
export function isTripOpen(trip: Trip, now: number): boolean {
  return trip.status === "charted" && now <= dayEndOf(trip);
}

/** Whether the skipper may still change a trip: a proposal before it is due back, or an open trip. */
export function canEditTrip(trip: Trip, now: number): boolean {
  return trip.status === "proposed" ? now < trip.runHome.end : isTripOpen(trip, now);
}

/** Whether a boat could be out on a trip at a time, whatever the trip's status. */
export function isTripsDay(trip: Trip, now: number): boolean {
  return now >= trip.departure - EARLY_MS && now <= dayEndOf(trip);
}

function dayEndOf({ departure, runHome }: Trip): number {
  return Math.max(departure + LONG_DAY_MS, runHome.end + LATE_MS);
}

/** Open trips, the one whose hours are nearest first. Of two at once, the later to be planned leads. */
function openTrips(trips: readonly Trip[], now: number): Trip[] {
  const awayMs = ({ departure, runHome }: Trip) => Math.max(0, departure - now, now - runHome.end);
  return trips
    .filter((trip) => isTripOpen(trip, now))
    .sort((a, b) => awayMs(a) - awayMs(b) || b.createdAt - a.createdAt);
}

export function tripUnderWayAt(trips: readonly Trip[], now: number): Trip | null {
  return openTrips(trips, now).find((trip) => isTripsDay(trip, now)) ?? null;
}

/** The trip under way or, failing that, the next to leave. */
export function currentTripAt(trips: readonly Trip[], now: number): Trip | null {
  return tripUnderWayAt(trips, now) ?? openTrips(trips, now)[0] ?? null;
}

/** The other charted trips that fish the same day as this one and are not yet due back. */
export function findSameDayTrips(trip: Trip, trips: readonly Trip[], now: number): Trip[] {
  return openTrips(trips, now).filter(
    (other) =>
      other.id !== trip.id && now < other.runHome.end && fishingDate(other) === fishingDate(trip),
  );
}

function fishingDate({ originPortId, departure }: Trip): string {
  const port = knownPort(originPortId);
  return formatDate(tripDaylight(port, departure).start, port.timeZone);
}
