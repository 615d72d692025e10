import type { LatLon } from "../../geo";
import type { Sampler } from "../../ocean/sampling";
import type { Stop } from "../../records/trip";
import { HOUR_MS } from "../../time";
import type { Router } from "../routing";
import { MIN_STOPS, pickStops, type StopChoice } from "./pickStops";
import type { TripRequest } from "./request";
import { type RouteWeather, weatherAlong } from "./routeWeather";
import { describeStops } from "./stops";
import type { Water } from "./surroundings";
import { createSpotFilter, judgeWater, type Spot, type SpotRules, type Survey } from "./survey";
import { type Outing, type Timetable, timetableFor } from "./timetable";
import { routeOf, shortestTour } from "./tour";

const LEAST_STAY_MS = 1.5 * HOUR_MS;
const MAX_ROUNDS = 4;

interface Day
  extends Pick<Outing, "port" | "boat" | "tides">, Pick<SpotRules, "legal" | "isWithinLimits"> {
  request: TripRequest;
  departure: number;
  water: Water;
  /** The water that the spots were chosen on: the day's own or, beyond its data, the present. */
  surveyed: Water;
  /** Reads the wind and the seas, for the whole week. */
  forecast: Sampler;
  isPro: boolean;
  router: Router;
}

interface Itinerary {
  outing: Outing & { weather: RouteWeather };
  timetable: Timetable;
  stops: Stop[];
  route: LatLon[];
  best: LatLon;
}

/**
 * Picks the stops and times the day, or gives null. Spots are surveyed for the hour of a straight
 * run to them, but later stops are reached hours after that. If one no longer qualifies by then,
 * the stops are picked again.
 */
export function buildItinerary(surveys: readonly Survey[], day: Day): Itinerary | null {
  const { request, port, surveyed: water, router, legal, isWithinLimits } = day;
  const { speciesIds, place, mayCrossBorder } = request;
  const countries = mayCrossBorder
    ? null
    : [port.country, ...(place ? [legal.countryAt(place)] : [])];
  const mayFishAt = createSpotFilter({ legal, speciesIds, countries, isWithinLimits });
  const lapses: number[] = [];
  const holdsUp = (spot: Spot) =>
    lapses.every((time) => typeof judgeWater({ ...spot, water, time }, "none") === "number");
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const picks = pickStops(surveys, {
      entrance: port.entrance,
      route: router,
      isAllowed: (spot) => mayFishAt(spot.point) && holdsUp(spot),
    });
    if (picks.length < MIN_STOPS) break;

    const { tour, ...schedule } = fitIntoDay(picks, day);
    const stops = describeStops(tour.stops, schedule.timetable.arrivals, day);
    if (stops.every((stop) => stop !== null)) return { ...schedule, stops, best: picks[0].point };
    lapses.push(...schedule.timetable.arrivals.filter((_, index) => !stops[index]));
  }
  return null;
}

/** Drops the weakest stops until there is time to fish each of the rest. */
function fitIntoDay(picks: readonly StopChoice[], day: Day) {
  const { port, boat, tides, forecast, departure, router } = day;
  for (let count = picks.length; ; count--) {
    const tour = shortestTour(picks.slice(0, count), router);
    const route = routeOf(tour);
    const outing = {
      port,
      boat,
      tides,
      weather: weatherAlong(forecast, route),
      approachesNm: tour.stops.map(({ approach }) => approach.distanceNm),
      hopsNm: tour.hops.map(({ distanceNm }) => distanceNm),
    };
    const timetable = timetableFor(outing, departure);
    if (count === MIN_STOPS || timetable.fishingMs >= count * LEAST_STAY_MS)
      return { tour, route, outing, timetable };
  }
}
