import { bundledLegalAreas, isAtSea, type LegalAreas, type Port } from "../../chart";
import { type MarineReport, WEATHER_FIELDS } from "../../conditions";
import type { TideTable } from "../../conditions/tides";
import type { Units } from "../../format/units";
import { boundsAround, type LatLon, nearestOf } from "../../geo";
import {
  forecastWindow,
  framesAt,
  type OceanSource,
  openWeekSampler,
  type Sampler,
} from "../../ocean/sampling";
import { ASSUMED_HANDLING, type Boat } from "../../records/boat";
import type { TripPlan } from "../../records/trip";
import type { SurfaceField } from "../../scoring/fishScore";
import { resolveSpecies, type SpeciesContext } from "../../species";
import { createRouter, flatDistanceNm, type Router } from "../routing";
import { tripCautions } from "./cautions";
import { betterDeparture, nextFirstLight, putOffForEbb } from "./departures";
import { buildItinerary } from "./itinerary";
import { groundNear } from "./reasons";
import { knownPort, portRegion, type TripRequest } from "./request";
import { pointsOver, searchArea } from "./searchArea";
import { NAMED_AFTER_GROUND_NM } from "./stops";
import { loadWater, type Water } from "./surroundings";
import { type Survey, surveyWater } from "./survey";
import { caution } from "./timingCautions";
import { toTimingInputs } from "./timingInputs";
import { dockRunMs, exposedSpan, tripDaylight } from "./turnForHome";

const PUT_OFF = caution(
  "lateStart",
  "An ebb to avoid delays your start.",
  "To leave sooner, name an hour.",
);

/** Everything that a plan depends on besides the request. */
export interface PlanningContext extends SpeciesContext {
  now: number;
  ocean: OceanSource;
  surface: SurfaceField;
  /** The bundled ones, if left out. */
  legal?: LegalAreas;
  tides: TideTable | null;
  marineReportAlong(route: readonly LatLon[]): Promise<MarineReport | null>;
  boat: Boat | null;
  units: Units;
  isPro: boolean;
}

export interface NoPlan {
  cause: "no data" | "no water" | "no route";
  /** How far the search went from the named place, or else from the harbor entrance. */
  searchedNm: number;
}

export async function planTrip(
  request: TripRequest,
  context: PlanningContext,
): Promise<TripPlan | NoPlan> {
  const { now, ocean, surface, boat, tides, units, isPro, legal = bundledLegalAreas() } = context;
  const { lineLimit } = request;
  const port = knownPort(request.portId);
  const asked = request.departure ?? nextFirstLight(port, now);
  const searches = request.speciesIds.map((id) => ({
    species: resolveSpecies(id, {
      region: portRegion(port.id),
      myWater: isPro ? context.myWater : undefined,
    }),
    area: searchArea(request, port, id),
  }));
  const searchedNm = Math.max(...searches.map(({ area }) => area.toNm));
  const area = boundsAround([port.entrance, searches[0].area.center], searchedNm);
  const targets = searches.map(({ species }) => species);
  const [water, forecast] = await Promise.all([
    loadWater(ocean, { targets, surface, area, now }),
    openWeekSampler(ocean, { fields: WEATHER_FIELDS, area, now }),
  ]);

  const { cruiseKt } = boat ?? ASSUMED_HANDLING;
  const router = createRouter();
  const isWithinLimits = (point: LatLon) => !lineLimit || legal.keepsToLine(point, lineLimit);
  const day = { request, port, water, forecast, boat, tides, isPro, router, legal, isWithinLimits };
  function search(departure: number, surveyed: Water) {
    const arrivalAt = (point: LatLon) =>
      departure + dockRunMs(port, flatDistanceNm(port.entrance, point), cruiseKt);
    const surveys = searches.map((one) => surveyWater(surveyed, one.species, one.area, arrivalAt));
    const itineraryAt = (time: number) =>
      buildItinerary(surveys, { ...day, departure: time, surveyed });
    const found = itineraryAt(departure);
    return found ? { ...found, itineraryAt } : findCause(surveys, port, router);
  }
  function leaveAt(departure: number) {
    const dayEnd = tripDaylight(port, departure).end;
    const isInWindow = dayEnd <= forecastWindow(now).end;
    const found = search(departure, isInWindow ? water : frozenAt(water, now));
    // An ocean model's run can end short of the window.
    const isCutShort =
      typeof found === "string" && isInWindow && endsBefore(ocean, port, dayEnd, now);
    return isCutShort ? search(departure, frozenAt(water, now)) : found;
  }

  const asAsked = leaveAt(asked);
  if (typeof asAsked === "string") return { cause: asAsked, searchedNm };
  const later = putOffForEbb(asAsked.outing, asAsked.timetable, now);
  // Each stop is checked at its own hour, so the survey serves again unless its spots have lapsed.
  const putOff = later === null ? asAsked : (asAsked.itineraryAt(later) ?? leaveAt(later));
  const itinerary = typeof putOff === "string" ? asAsked : putOff;

  const { outing, timetable, stops, route, best } = itinerary;
  const { lat, lon } = request.place ?? best;
  const plan = {
    ...timetable,
    speciesIds: request.speciesIds,
    originPortId: port.id,
    destination: { lat, lon },
    destinationName:
      request.place?.name ?? groundNear({ lat, lon }, NAMED_AFTER_GROUND_NM)?.name ?? null,
    stops,
    ...(lineLimit && { lineLimit }),
    route,
    betterDeparture: betterDeparture(outing, timetable, now),
  };
  const marineReport = await context.marineReportAlong(route);
  const { weather } = outing;
  return {
    ...plan,
    cautions: [
      ...tripCautions({ plan, outing, weather, marineReport, legal, surface, units, now }),
      ...(plan.departure === asked ? [] : PUT_OFF),
    ],
    timingInputs: toTimingInputs(outing, exposedSpan(plan, port)),
  };
}

/** The water as it is at one time, whatever time is asked for. */
function frozenAt({ sampler, surface }: Water, time: number): Water {
  const sample: Sampler["sample"] = (field, point) => sampler.sample(field, point, time);
  return { surface, sampler: { ...sampler, sample } };
}

/** Whether the forecast of the currents in a port's region answers now, but not at a later time. */
function endsBefore(ocean: OceanSource, port: Port, time: number, now: number): boolean {
  const region = portRegion(port.id);
  const frames = ocean.frames.filter(({ regionId }) => regionId === region.id);
  const answersAt = (at: number) => framesAt(frames, "currents", at, now).length;
  return answersAt(time) < answersAt(now);
}

/** Why the surveys gave no itinerary. Water that the boat cannot reach is not to blame. */
function findCause(surveys: readonly Survey[], port: Port, router: Router): NoPlan["cause"] {
  const [{ area }] = surveys;
  const goal = area.isNamed && nearestOf(pointsOver(area).filter(isAtSea), area.center);
  if (router.isExhausted() || (goal && !router(port.entrance, goal, area.maxRunNm)))
    return "no route";
  return surveys.some(({ hasData }) => hasData) ? "no water" : "no data";
}
