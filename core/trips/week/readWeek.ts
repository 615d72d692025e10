import { countryAt, crossesLand, GROUNDS, type Port } from "../../chart";
import { approachesTo } from "../../conditions";
import { boundsAround, nearestOf } from "../../geo";
import { type FieldId, FIELDS } from "../../ocean/layers";
import { type OceanSource, openWeekSampler, type Sampler } from "../../ocean/sampling";
import { MAX_RUN_NM, type NamedPlace } from "../planner/request";
import { weatherAlong } from "../planner/routeWeather";
import type { Outing } from "../planner/timetable";
import { createRouter, flatDistanceNm } from "../routing";
import { timeWeekDays, type WeekDay } from "./days";

/** How far off a named ground may be, to stand for a port's fishing until the skipper chooses. */
const USUAL_GROUNDS_NM = 50;
const WEEK_FIELDS: FieldId[] = ["windSpeed", "windDirection", "gust", "waveHeight", "wavePeriod"];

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

/** The nearest ground in a clear line from a port and in its country, or else the water off its entrance. */
export function usualGrounds(port: Port): NamedPlace {
  const { entrance } = port;
  const inReach = GROUNDS.filter(
    (ground) =>
      flatDistanceNm(entrance, ground) <= USUAL_GROUNDS_NM &&
      countryAt(ground) === port.country &&
      !crossesLand(entrance, ground),
  );
  const ground = nearestOf(inReach, entrance);
  return ground ? { lat: ground.lat, lon: ground.lon, name: ground.name } : nearbyWater(port);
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
    weather: weatherAlong(keepLimitFields(sampler), route),
    detailedWeather: weatherAlong(sampler, route),
    approachesNm: [passage.distanceNm],
    hopsNm: [],
  };
  return { days: timeWeekDays(outing, sampler.hourlyUntil, now), runNm: passage.distanceNm };
}

/** A sampler that reads only what limits a boat. Decoding the rest for every hour would double the time. */
function keepLimitFields(sampler: Sampler): Sampler {
  return {
    ...sampler,
    sample(field, point, validTime) {
      if (field === "windSpeed" || field === "waveHeight")
        return sampler.sample(field, point, validTime);
      const { layerId } = FIELDS[field];
      return {
        layerId,
        lat: point.lat,
        lon: point.lon,
        validTime,
        value: null,
        sourceTime: null,
        source: null,
      };
    },
  };
}
