import { countryAt, crossesLand, GROUNDS, type Port } from "../../chart";
import { approachesTo, openWaterOff, type WeatherField } from "../../conditions";
import { boundsAround, nearestOf } from "../../geo";
import { nearestRegion } from "../../geo/regions";
import { type OceanSource, openWeekSampler } from "../../ocean/sampling";
import { MAX_RUN_NM, type NamedPlace } from "../planner/request";
import { weatherAlong } from "../planner/routeWeather";
import type { Outing } from "../planner/timetable";
import { createRouter, flatDistanceNm } from "../routing";
import { timeWeekDays, type WeekDay } from "./days";

/** The shares of the usual run at which to look for open water, since land or a border may bar the first. */
const OPEN_WATER_SHARES = [0.75, 0.5, 0.25];
/** What limits a boat. Decoding the rest for every hour would double the time. */
const LIMIT_FIELDS: WeatherField[] = ["windSpeed", "waveHeight"];
const WEEK_FIELDS: WeatherField[] = [...LIMIT_FIELDS, "windDirection", "gust", "wavePeriod"];

/** Where the week is for, and the boat and the tides that time it. */
export interface WeekQuery extends Pick<Outing, "port" | "boat" | "tides"> {
  grounds: NamedPlace;
  now: number;
}

export interface Week {
  /** Today and the six days after it. */
  days: WeekDay[];
  /** From the harbor entrance to the grounds, by water. */
  runNm: number;
}

/**
 * What stands for a port's fishing until the skipper chooses: the nearest ground in a clear line, in
 * its country and within the usual run for its region's first fish, or else open water.
 */
export function usualGrounds(port: Port): NamedPlace {
  const { entrance } = port;
  const [{ runNm }] = nearestRegion(port).species;
  const inReach = GROUNDS.filter(
    (ground) =>
      flatDistanceNm(entrance, ground) <= runNm &&
      countryAt(ground) === port.country &&
      !crossesLand(entrance, ground),
  );
  const ground = nearestOf(inReach, entrance);
  if (ground) return { lat: ground.lat, lon: ground.lon, name: ground.name };
  const [water] = OPEN_WATER_SHARES.flatMap((share) => openWaterOff(port, share * runNm));
  return water && port.waters === "ocean" ? { ...water, name: null } : nearbyWater(port);
}

/** Open water a few miles off a port's entrance. */
export function nearbyWater(port: Port): NamedPlace {
  const { lat, lon } = approachesTo(port).at(1) ?? port.entrance;
  return { lat, lon, name: null };
}

/** Times a trip to the grounds on each of seven days. Null if there is no way there by water. */
export async function readWeek(ocean: OceanSource, query: WeekQuery): Promise<Week | null> {
  const { grounds, now, ...harbor } = query;
  const passage = createRouter()(harbor.port.entrance, grounds, MAX_RUN_NM);
  if (!passage) return null;

  const area = boundsAround(passage.points);
  const sampler = await openWeekSampler(ocean, { fields: WEEK_FIELDS, area, now });
  // A route is sampled at the start of each leg, so the grounds need a leg of their own.
  const route = [...passage.points, grounds];
  const outing = {
    ...harbor,
    weather: weatherAlong(sampler, route, LIMIT_FIELDS),
    detailedWeather: weatherAlong(sampler, route, WEEK_FIELDS),
    approachesNm: [passage.distanceNm],
    hopsNm: [],
  };
  return { days: timeWeekDays(outing, sampler.hourlyUntil, now), runNm: passage.distanceNm };
}
