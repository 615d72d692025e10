import type { LegalAreas } from "../../chart";
import { carriedCautions, type MarineReport } from "../../conditions";
import { tideAt } from "../../conditions/tides";
import type { Units } from "../../format/units";
import type { Trip } from "../../records/trip";
import type { SurfaceField } from "../../scoring/fishScore";
import { tripCautions } from "./cautions";
import { betterDeparture } from "./departures";
import { knownPort } from "./request";
import { applyTimetable, lastCheckedAt, retimeTrip } from "./retime";
import { isWholeForecast, type RouteWeather, weatherSince } from "./routeWeather";
import type { Outing } from "./timetable";
import { readOuting, toTimingInputs } from "./timingInputs";
import { exposedSpan } from "./turnForHome";

interface Present extends Pick<Outing, "boat" | "tides"> {
  weather: RouteWeather;
  marineReport: MarineReport;
  legal?: LegalAreas;
  surface: SurfaceField;
  units: Units;
  now: number;
}

/** Whether a trip can be checked again: the boat has yet to leave, or may still be out. */
export function canRecheck(trip: Trip, now: number): boolean {
  return trip.status === "charted" && now < exposedSpan(trip, knownPort(trip.originPortId)).end;
}

/**
 * The trip with the times and cautions that the present data gives. Its stops, route and departure
 * stay.
 */
export function recheckedTrip(stored: Trip, present: Present): Trip {
  const { marineReport, tides, units, now } = present;
  const trip = retimeTrip(stored, present.boat, units);
  const port = knownPort(trip.originPortId);
  const before = readOuting(trip, port);
  const boat = present.boat ?? before.boat;
  // Past hours limit nothing, and a later forecast no longer covers them.
  const weather = weatherSince(present.weather, now);
  // Predictions do not go stale, so the trip's own stand in while none can be had.
  const outing = { ...before, boat, tides: tides ?? before.tides, weather };

  const span = exposedSpan(trip, port);
  const hours = weather(span);
  // A gap must never pass for an improvement, and the crew ashore has been told when to worry.
  const mayMoveLater =
    now < trip.departure &&
    isWholeForecast(hours) &&
    (!port.hasBar || [span.start, span.end].every((time) => tides && tideAt(tides, time)));
  const held = mayMoveLater ? undefined : trip.turnForHome;
  // The times of a boat that is not known here must not give way to those of the assumed one.
  const isBoatUnknown = boat === null && trip.fuelL !== null;
  const checked = { ...trip, checkedAt: now };
  const plan = isBoatUnknown
    ? checked
    : { ...applyTimetable(checked, outing, held), timingInputs: toTimingInputs(outing, span) };

  const fresh = tripCautions({ ...present, plan, outing, weather });
  const carried = carriedCautions(trip.cautions, {
    marineReport,
    hasWind: hours.every(({ windSpeed }) => windSpeed !== null),
    confirmedAt: lastCheckedAt(trip),
    now,
    zone: port.timeZone,
  }).filter(({ lead }) => fresh.every((caution) => caution.lead !== lead));
  return {
    ...plan,
    betterDeparture: betterDeparture(outing, plan, now),
    cautions: [...carried, ...fresh],
  };
}
