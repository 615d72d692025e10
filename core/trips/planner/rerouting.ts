import { partition } from "es-toolkit/array";
import { isAtSea, type LegalAreas } from "../../chart";
import type { Units } from "../../format/units";
import { distanceNm, isSamePoint, type LatLon } from "../../geo";
import type { Stop, Trip } from "../../records/trip";
import { createRouter, type Passage, type Router } from "../routing";
import { describeClosure, stopCautions, withoutStopCautions } from "./cautions";
import { SHORT_DAY_MS, usableFishingMs } from "./departures";
import { groundNear } from "./reasons";
import { knownPort, MAX_RUN_NM, type NamedPlace } from "./request";
import { applyTimetable, findHeldLimit } from "./retime";
import { NAMED_AFTER_GROUND_NM, ownStopAt } from "./stops";
import { replaceTimingCautions } from "./timingCautions";
import { readOuting } from "./timingInputs";
import { routeOf, tourInOrder } from "./tour";
import {
  areSameStops,
  hasStop,
  MAX_TRIP_STOPS,
  mergeStops,
  type Rerouting,
  type SavedEdit,
  type TripEdit,
} from "./tripEdit";
import { placeName } from "./wording";

/** Two stops this close are one spot. */
const LEAST_APART_NM = 0.05;

/** Routes an edit over a trip as it is by now. The notes tell what turns out otherwise than asked. */
export function routeEdit(trip: Trip, edit: TripEdit, legal: LegalAreas) {
  const places = mergeStops(trip.stops, edit);
  const notes = areSameStops(places, edit.stops)
    ? []
    : ["Another phone changed them too, and the changes have been merged."];
  if (areSameStops(places, trip.stops)) return { rerouting: null, notes };
  const { rerouting, refusals } = routeThrough(trip, places, legal);
  return { rerouting, notes: [...notes, ...refusals.map((why) => `${why} It was left out.`)] };
}

/**
 * Finds the way through some places in their order. Each that cannot be a stop is left out, with a
 * sentence that says why. `rerouting` is null if none is left.
 */
export function routeThrough(trip: Trip, places: readonly NamedPlace[], legal: LegalAreas) {
  const { entrance, name } = knownPort(trip.originPortId);
  const router = createRouter();
  const approaches = new Map<NamedPlace, Passage>();
  const refusals: string[] = [];
  // The trip's own stops go first, so that neither limit of count nor of search falls on them.
  const [kept, added] = partition(places, (place) => hasStop(trip.stops, place));
  for (const place of [...kept, ...added]) {
    const objection = added.includes(place) && objectTo(place, [...approaches.keys()], trip, legal);
    const approach = !objection && findApproach(router, entrance, place);
    const noWay = `has no way by water within ${MAX_RUN_NM} nm of ${name}`;
    if (approach) approaches.set(place, approach);
    else refusals.push(`${placeName(place)} ${objection || noWay}.`);
  }

  const calls = places.flatMap((place) => {
    const approach = approaches.get(place);
    const stop = trip.stops.find((known) => isSamePoint(known, place)) ?? ownStopAt(place, trip);
    return approach ? { stop, point: { lat: place.lat, lon: place.lon }, approach } : [];
  });
  if (calls.length === 0) return { rerouting: null, refusals };
  const tour = tourInOrder(calls, router.isExhausted() ? createRouter() : router);
  const rerouting: Rerouting = {
    stops: calls.map(({ stop }) => stop),
    route: routeOf(tour),
    approachesNm: calls.map(({ approach }) => approach.distanceNm),
    hopsNm: tour.hops.map((hop) => hop.distanceNm),
  };
  return { rerouting, refusals };
}

function findApproach(router: Router, entrance: LatLon, { lat, lon }: LatLon): Passage | null {
  return router(entrance, { lat, lon }, MAX_RUN_NM);
}

/** Why a place cannot join some stops, as the rest of a sentence about it, or null if it can. */
function objectTo(place: LatLon, stops: readonly LatLon[], trip: Trip, legal: LegalAreas) {
  if (stops.length >= MAX_TRIP_STOPS)
    return `does not fit: a trip has ${MAX_TRIP_STOPS} stops at most`;
  if (stops.some((stop) => distanceNm(stop, place) < LEAST_APART_NM)) return "is a stop already";
  if (!isAtSea(place)) return "is on land";
  const isClosed = trip.speciesIds.some((id) => legal.closedAreaAt(place, id));
  return isClosed ? `lies in ${describeClosure(place, trip.speciesIds, legal)}` : null;
}

/**
 * The trip after an edit, with the times, fuel and cautions that follow. It reads the forecast and
 * tides that the trip holds, so it needs no signal.
 */
export function editedTrip(
  trip: Trip,
  { edit: { ebbSide }, rerouting }: Omit<SavedEdit, "madeAt">,
  { legal, units, now }: { legal: LegalAreas; units: Units; now: number },
): Trip {
  const { stops = trip.stops, route = trip.route, ...distances } = rerouting ?? {};
  const inputs = { ...distances, ...(ebbSide && { ebbSide }) };
  const before = readOuting(trip, knownPort(trip.originPortId));
  const outing = { ...before, ...inputs, ...(ebbSide && { chosenEbb: undefined }) };
  const moved = areSameStops(trip.stops, stops)
    ? trip
    : { ...trip, ...findDestination(trip, stops), stops, route, stopsChangedAt: now };
  const plan = applyTimetable(moved, outing, findHeldLimit(trip, before));
  const others = withoutStopCautions(trip, legal);
  return {
    ...plan,
    ...(trip.timingInputs && { timingInputs: { ...trip.timingInputs, ...inputs } }),
    betterDeparture: usableFishingMs(outing, plan) < SHORT_DAY_MS ? trip.betterDeparture : null,
    cautions: [
      ...replaceTimingCautions(others, { plan, outing, units }),
      ...stopCautions(plan, legal),
    ],
  };
}

/** The trip's destination for as long as a stop is near it, and otherwise the first stop. */
function findDestination({ destination, destinationName }: Trip, stops: readonly Stop[]) {
  if (stops.some((stop) => distanceNm(stop, destination) <= NAMED_AFTER_GROUND_NM))
    return { destination, destinationName };
  const [{ lat, lon }] = stops;
  const ground = groundNear({ lat, lon }, NAMED_AFTER_GROUND_NM);
  return { destination: { lat, lon }, destinationName: ground?.name ?? null };
}
