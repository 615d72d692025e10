import type { Caution } from "../../conditions";
import type { Units } from "../../format/units";
import { type Boat, isSameBoat } from "../../records/boat";
import type { Trip } from "../../records/trip";
import { knownPort } from "./request";
import { isWholeForecast } from "./routeWeather";
import { arrivingAt } from "./stops";
import { type Outing, type Timetable, timetableFor } from "./timetable";
import { replaceTimingCautions } from "./timingCautions";
import { readOuting } from "./timingInputs";
import type { Limit } from "./turnForHome";

const TIMED_WITHOUT_FORECAST: Caution = {
  level: "caution",
  lead: "Timed without the full forecast or tides.",
  text: "Until a check with a signal, you are due back no later than first planned.",
};

export function lastCheckedAt({ checkedAt, createdAt }: Trip): number {
  return checkedAt ?? createdAt;
}

/**
 * Whether a trip's stored times were worked out for this boat. A null boat means the one that it
 * was timed for.
 */
export function isTimedFor({ timingInputs, fuelL }: Trip, boat: Boat | null): boolean {
  if (!timingInputs) return boat === null && fuelL !== null;
  return boat === null || isSameBoat(boat, timingInputs.boat);
}

/**
 * The trip with its times, fuel and their cautions worked out for a boat. It reads only the trip, so
 * the phone with no signal and the server get the same result.
 */
export function retimeTrip(trip: Trip, boat: Boat | null, units: Units): Trip {
  if (isTimedFor(trip, boat)) return trip;
  const before = readOuting(trip, knownPort(trip.originPortId));
  const outing = { ...before, boat };
  const plan = applyTimetable(trip, outing, findHeldLimit(trip, before));
  const cautions = replaceTimingCautions(trip.cautions, { plan, outing, units });
  return trip.timingInputs
    ? { ...plan, cautions, timingInputs: { ...trip.timingInputs, boat } }
    : { ...plan, cautions: [...cautions, TIMED_WITHOUT_FORECAST] };
}

/** The trip with an outing's times and fuel. Its stops, route and departure stay. */
export function applyTimetable(trip: Trip, outing: Outing, held?: Limit): Trip {
  const { arrivals, runOut, ...times } = timeAgain(trip, outing, held);
  // A forecast fetched after the boat left no longer covers the run out.
  const { worstHour } = lastCheckedAt(trip) > trip.departure ? trip.runOut : runOut;
  return {
    ...trip,
    ...times,
    runOut: { ...runOut, worstHour },
    stops: trip.stops.map((stop, index) => arrivingAt(stop, arrivals[index])),
  };
}

/** A trip's new timetable. A way home that was ruled out is offered again only on whole, current data. */
function timeAgain({ departure, ebbChoice }: Trip, outing: Outing, held?: Limit): Timetable {
  const timetable = timetableFor(outing, departure, held);
  if (ebbChoice || !timetable.ebbChoice) return timetable;
  const hours = outing.weather({ start: departure, end: timetable.ebbChoice.after.dockTime });
  if (!held && isWholeForecast(hours)) return timetable;
  return { ...timetableFor({ ...outing, ebbSide: undefined }, departure, held), ebbChoice: null };
}

/** The trip's limit, if it rests on data that the trip does not hold and so cannot be ruled out. */
export function findHeldLimit(trip: Trip, before: Outing): Limit | undefined {
  const { limit, limitTime } = trip.turnForHome;
  const isExplained =
    trip.timingInputs && timetableFor(before, trip.departure).turnForHome.limitTime <= limitTime;
  return limit === "sunset" || isExplained ? undefined : { limit, limitTime };
}
