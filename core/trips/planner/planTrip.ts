import { bundledLegalAreas, isAtSea, type LegalAreas, type Port } from "../../chart";
import { type MarineReport, WEATHER_FIELDS } from "../../conditions";
import type { TideTable } from "../../conditions/tides";
import type { Units } from "../../format/units";
import { boundsAround, type LatLon, nearestOf } from "../../geo";
import { FORECAST_HOURS, type OceanSource, openSampler } from "../../ocean/sampling";
import { ASSUMED_HANDLING, type Boat } from "../../records/boat";
import type { TripPlan } from "../../records/trip";
import { scoringFields, type SurfaceField } from "../../scoring/fishScore";
import { SPECIES } from "../../species";
import { HOUR_MS, startOfHour } from "../../time";
import { createRouter, flatDistanceNm, type Router } from "../routing";
import { tripCautions } from "./cautions";
import { betterDeparture, nextFirstLight } from "./departures";
import { harborLeg, runningMs } from "./harbor";
import { buildItinerary } from "./itinerary";
import { groundNear } from "./reasons";
import { knownPort, type TripRequest } from "./request";
import { pointsOver, searchArea } from "./searchArea";
import { type Survey, surveyWater } from "./survey";
import { toTimingInputs } from "./timingInputs";
import { exposedSpan } from "./turnForHome";

const NAMED_AFTER_GROUND_NM = 12;

/** Everything that a plan depends on besides the request. */
export interface PlanningContext {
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
  const { now, surface, boat, tides, units, isPro, legal = bundledLegalAreas() } = context;
  const { lineLimit } = request;
  const port = knownPort(request.portId);
  const departure = request.departure ?? nextFirstLight(port, now);
  const searches = request.speciesIds.map((id) => ({
    species: SPECIES[id],
    area: searchArea(request, port, id),
  }));
  const searchedNm = Math.max(...searches.map(({ area }) => area.toNm));
  const sampler = await openSampler(context.ocean, {
    fields: [
      "depth",
      ...WEATHER_FIELDS,
      ...searches.flatMap(({ species }) => [surface, ...scoringFields(species, surface)]),
    ],
    area: boundsAround([port.entrance, searches[0].area.center], searchedNm),
    span: { start: startOfHour(Math.min(now, departure)), end: now + FORECAST_HOURS * HOUR_MS },
    now,
  });

  const water = { sampler, surface };
  const { cruiseKt } = boat ?? ASSUMED_HANDLING;
  const atEntrance = departure + harborLeg(port, cruiseKt).ms;
  const arrivalAt = (point: LatLon) =>
    atEntrance + runningMs(flatDistanceNm(port.entrance, point), cruiseKt);
  const surveys = searches.map(({ species, area }) => surveyWater(water, species, area, arrivalAt));

  const router = createRouter();
  const isWithinLimits = (point: LatLon) => !lineLimit || legal.keepsToLine(point, lineLimit);
  const day = {
    request,
    port,
    departure,
    water,
    boat,
    tides,
    isPro,
    router,
    legal,
    isWithinLimits,
  };
  const itinerary = buildItinerary(surveys, day);
  if (!itinerary) return { cause: findCause(surveys, port, router), searchedNm };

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
    cautions: tripCautions({ plan, outing, weather, marineReport, legal, surface, units, now }),
    timingInputs: toTimingInputs(outing, exposedSpan(plan, port)),
  };
}

/** Why the surveys gave no itinerary. Water that the boat cannot reach is not to blame. */
function findCause(surveys: readonly Survey[], port: Port, router: Router): NoPlan["cause"] {
  const [{ area }] = surveys;
  const goal = area.isNamed && nearestOf(pointsOver(area).filter(isAtSea), area.center);
  if (router.isExhausted() || (goal && !router(port.entrance, goal, area.maxRunNm)))
    return "no route";
  return surveys.some(({ hasData }) => hasData) ? "no water" : "no data";
}
