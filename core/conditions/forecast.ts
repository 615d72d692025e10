import { maxBy, uniq } from "es-toolkit/array";
import { countryAt, crossesLand, type Port } from "../chart";
import { boundsAround, type LatLon, travel } from "../geo";
import {
  type OceanSource,
  openWeekSampler,
  type SamplerScope,
  weekWindow,
} from "../ocean/sampling";
import { hoursIn } from "../time";
import { type Weather, WEATHER_FIELDS, weatherAt } from "./weather";

const APPROACH_RANGES_NM = [5, 10];
const TURNS_FROM_SEAWARD = [0, -45, 45, -90, 90, -135, 135, 180];

/** The points this far off a port's entrance, in a clear line and in its own country, seaward first. */
export function openWaterOff({ entrance, seaward, country }: Port, nm: number): LatLon[] {
  return TURNS_FROM_SEAWARD.map((turn) => travel(entrance, seaward + turn, nm)).filter(
    (point) => !crossesLand(entrance, point) && countryAt(point) === country,
  );
}

/**
 * The points at which to try a port's forecast: its entrance, then the open water nearby, since a
 * cell at the shore often counts as land.
 */
export function approachesTo(port: Port): LatLon[] {
  return [port.entrance, ...APPROACH_RANGES_NM.flatMap((nm) => openWaterOff(port, nm))];
}

export interface PointForecast {
  point: LatLon;
  hours: Weather[];
  sources: string[];
  /** When the older of the wind and wave models was run. */
  runAt: number;
}

/** The part of the forecast to read. Each hour and each layer takes time to decode. */
export type ForecastScope = Partial<Pick<SamplerScope, "span" | "fields">>;

/** The week's hours at the first of the points that has both wind and waves, or else either; null with neither. */
export async function forecastNear(
  ocean: OceanSource,
  points: readonly LatLon[],
  now: number,
  { span = weekWindow(now), fields = WEATHER_FIELDS }: ForecastScope = {},
): Promise<PointForecast | null> {
  const area = boundsAround(points);
  const sampler = await openWeekSampler(ocean, { fields, area, now });
  const candidates = points.map((candidate) => ({
    point: candidate,
    runs: (["windSpeed", "waveHeight"] as const).flatMap((field) => {
      const { source, sourceTime } = sampler.sample(field, candidate, Math.max(now, span.start));
      return source === null || sourceTime === null ? [] : { source, sourceTime };
    }),
  }));
  const { point, runs } = maxBy(candidates, (candidate) => candidate.runs.length)!;
  if (runs.length === 0) return null;
  return {
    point,
    hours: hoursIn(span).map((time) => weatherAt(sampler, point, time, fields)),
    sources: uniq(runs.map(({ source }) => source)),
    runAt: Math.min(...runs.map(({ sourceTime }) => sourceTime)),
  };
}
