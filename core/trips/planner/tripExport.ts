import { uniqWith } from "es-toolkit/array";
import { writeGpx } from "../../exchange";
import { formatPosition } from "../../format/navigation";
import { formatMeasure, type Units } from "../../format/units";
import { isSamePoint, type LatLon } from "../../geo";
import type { TripPlan } from "../../records/trip";
import { formatClock, formatDate, localTime } from "../../time";
import { knownPort } from "./request";
import { formatTripTime, tripTitle } from "./wording";

export const NOT_FOR_NAVIGATION = "Not for navigation";

/** The month and day of the departure at its port, as "0821". Every name on a plotter starts with it. */
export function plotterDate({ departure, originPortId }: TripPlan): string {
  return localTime(departure, knownPort(originPortId).timeZone).toFormat("MMdd");
}

/** A stop's name on a plotter, as "0821-1". Plotters cut long names, and keep those of earlier trips. */
export function plotterName(plan: TripPlan, stopIndex: number): string {
  return `${plotterDate(plan)}-${stopIndex + 1}`;
}

/** A trip as GPX: the stops as waypoints, and the route through them. */
export function tripGpx(plan: TripPlan): string {
  const waypoints = plan.stops.map(({ lat, lon, label, reason }, index) => ({
    lat,
    lon,
    name: plotterName(plan, index),
    note: `${label}. ${reason}`.trim(),
  }));
  const stopAt = (point: LatLon) => waypoints.find((stop) => isSamePoint(stop, point));
  const turns = uniqWith(
    plan.route.filter((point) => !stopAt(point)),
    isSamePoint,
  );
  const points = plan.route.map((point) => {
    const number = turns.findIndex((turn) => isSamePoint(turn, point)) + 1;
    return stopAt(point) ?? { ...point, name: `${plotterDate(plan)}R${number}` };
  });
  const note = `${tripTitle(plan)}. ${NOT_FOR_NAVIGATION}.`;
  return writeGpx({ waypoints, routes: [{ name: plotterDate(plan), note, points }] });
}

/** The stops as a message for a buddy boat, under the names that they have on the plotter. */
export function stopsAsText(plan: TripPlan, units: Units): string {
  const { timeZone } = knownPort(plan.originPortId);
  const stops = plan.stops.map((stop, index) => {
    const depth = stop.depthM === null ? [] : [formatMeasure("depthM", stop.depthM, units)];
    const about = [stop.label, ...depth, `about ${formatTripTime(plan, stop.arrival)}`];
    return `${plotterName(plan, index)} ${about.join(", ")}\n${formatPosition(stop)}`;
  });
  const leaving = `${formatDate(plan.departure, timeZone)}, leaving ${formatClock(plan.departure, timeZone)}`;
  return [
    `${tripTitle(plan)}\n${leaving}`,
    ...stops,
    `Degrees and decimal minutes. ${NOT_FOR_NAVIGATION}.`,
  ].join("\n\n");
}
