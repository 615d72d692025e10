import { writeGpx } from "../../exchange";
import { formatPosition, formatRangeAndBearing } from "../../format/navigation";
import { formatMeasure, type Units } from "../../format/units";
import type { Boat } from "../../records/boat";
import type { TripPlan } from "../../records/trip";
import { formatClock, formatDate, HOUR_MS, localTime } from "../../time";
import { knownPort } from "./request";
import { formatTripTime, tripTitle } from "./wording";

export const NOT_FOR_NAVIGATION = "Not for navigation";
const OVERDUE_AFTER_MS = 2 * HOUR_MS;

/** A trip as GPX: the stops as waypoints, and the route through them. */
export function tripGpx(plan: TripPlan): string {
  const waypoints = plan.stops.map(({ lat, lon, label, reason }, index) => ({
    lat,
    lon,
    name: `${index + 1} ${label}`,
    note: reason,
  }));
  const points = plan.route.map(
    (point) => waypoints.find(({ lat, lon }) => lat === point.lat && lon === point.lon) ?? point,
  );
  return writeGpx({
    waypoints,
    routes: [{ name: tripTitle(plan), note: NOT_FOR_NAVIGATION, points }],
  });
}

/** The float plan: a text for someone ashore, who raises the alarm if the boat is overdue. */
export function floatPlan(plan: TripPlan, boat: Boat | null, units: Units): string {
  const port = knownPort(plan.originPortId);
  const zone = port.timeZone;
  const when = (time: number) =>
    `${formatClock(time, zone)} ${localTime(time, zone).offsetNameShort}, ${formatDate(time, zone)}`;
  const vessel = boat && [boat.name, formatMeasure("boatLengthM", boat.lengthM, units)];

  return [
    `Float plan: ${tripTitle(plan)}`,
    "",
    ...(vessel ? [`Boat: ${vessel.filter(Boolean).join(", ")}`] : []),
    `Leaving ${port.name}, ${port.state}: ${when(plan.departure)}`,
    `Due back: ${when(plan.runHome.end)}`,
    "",
    "Planned stops:",
    ...plan.stops.map(
      (stop, index) =>
        `${index + 1}. ${formatPosition(stop)} at about ${formatTripTime(plan, stop.arrival)} (${formatRangeAndBearing(port, stop)} from ${port.name})`,
    ),
    "",
    `If you have not heard from me by ${when(plan.runHome.end + OVERDUE_AFTER_MS)}, call 911, ask for the Coast Guard and read them this plan.`,
  ].join("\n");
}
