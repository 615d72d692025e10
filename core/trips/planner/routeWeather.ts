import { maxBy } from "es-toolkit/array";
import { type Weather, WEATHER_FIELDS, type WeatherField, weatherOf } from "../../conditions";
import type { LatLon } from "../../geo";
import type { Sampler } from "../../ocean/sampling";
import type { Handling } from "../../records/boat";
import type { ForecastHour } from "../../records/tripTiming";
import { HOUR_MS, hoursIn, type Span, startOfHour } from "../../time";
import { flatDistanceNm, pointsAlong } from "../routing";

/** The distance between samples along a route, which is finer than the wind and wave grids. */
const SAMPLE_EVERY_NM = 6;
/**
 * How near the closest forecast must be for a point to count as covered. It is more than a wave
 * cell, because the one at the shore often counts as land.
 */
const FORECAST_REACH_NM = 16;
const WIND_FIELDS: WeatherField[] = ["windSpeed", "windDirection", "gust"];

type RouteHour = Weather & Pick<ForecastHour, "entranceWaveHeight" | "partialFields">;
type LimitField = "windSpeed" | "waveHeight";

/** The forecast for each whole hour that a span touches or lies between. */
export type RouteWeather<Hour = RouteHour> = (span: Span) => Hour[];

/**
 * The forecast along a route from a harbor entrance. Each hour has the strongest wind and the
 * highest sea anywhere on the route. Only `fields` are decoded, and the rest are gaps.
 */
export function weatherAlong(
  sampler: Sampler,
  route: readonly LatLon[],
  fields: readonly WeatherField[] = WEATHER_FIELDS,
): RouteWeather {
  const points = pointsAlong(route, SAMPLE_EVERY_NM);
  const byHour = new Map<number, RouteHour>();

  function survey(field: LimitField, time: number) {
    const values = points.map((point) => sampler.sample(field, point, time).value ?? -Infinity);
    const forecast = points.filter((_, index) => values[index] > -Infinity);
    const isOutOfReach = (point: LatLon, index: number) =>
      values[index] === -Infinity &&
      forecast.every((other) => flatDistanceNm(point, other) > FORECAST_REACH_NM);
    return {
      field,
      atStart: isOutOfReach(points[0], 0) ? undefined : values.find((value) => value > -Infinity),
      peakAt: points[values.indexOf(Math.max(...values))],
      isPartial: forecast.length > 0 && points.some(isOutOfReach),
    };
  }

  function worstAt(time: number): RouteHour {
    const [wind, seas] = [survey("windSpeed", time), survey("waveHeight", time)];
    const worst: RouteHour = weatherOf(time, fields, (field) => {
      const { peakAt } = WIND_FIELDS.includes(field) ? wind : seas;
      return sampler.sample(field, peakAt, time).value;
    });
    const partial = [wind, seas].filter(({ isPartial }) => isPartial);
    if (partial.length > 0) worst.partialFields = partial.map(({ field }) => field);
    if (seas.atStart !== undefined) worst.entranceWaveHeight = seas.atStart;
    byHour.set(time, worst);
    return worst;
  }

  return (span) => hoursAround(span).map((time) => byHour.get(time) ?? worstAt(time));
}

/** Whether an hour lacks the wind or the seas, on all of the route or a stretch of it. */
export function lacksField(hour: ForecastHour, field: LimitField): boolean {
  return hour[field] === null || (hour.partialFields?.includes(field) ?? false);
}

/** Whether every hour has its wind and seas. A gap must never pass for fair weather. */
export function isWholeForecast(hours: readonly ForecastHour[]): boolean {
  return !hours.some((hour) => lacksField(hour, "windSpeed") || lacksField(hour, "waveHeight"));
}

/** Each whole hour that a span touches or lies between. */
export function hoursAround({ start, end }: Span): number[] {
  return hoursIn({ start: startOfHour(start), end: end + HOUR_MS - 1 });
}

/** The forecast that a list of hours holds. */
export function weatherOfHours<Hour extends ForecastHour>(
  hours: readonly Hour[],
): RouteWeather<Hour> {
  return ({ start, end }) =>
    hours.filter(({ time }) => time > start - HOUR_MS && time < end + HOUR_MS);
}

/** A forecast without its hours before a time. */
export function weatherSince<Hour>(weather: RouteWeather<Hour>, time: number): RouteWeather<Hour> {
  return ({ start, end }) => weather({ start: Math.min(Math.max(start, time), end), end });
}

/** The larger of wind and sea, as a share of the boat's limit for it. */
function shareOfLimits({ windSpeed, waveHeight }: ForecastHour, handling: Handling): number {
  return Math.max((windSpeed ?? 0) / handling.windLimitKt, (waveHeight ?? 0) / handling.seaLimitM);
}

/** The roughest hour of a run, measured against the boat's limits. */
export function worstHour(
  weather: RouteWeather<ForecastHour>,
  run: Span,
  handling: Handling,
): ForecastHour | null {
  const hours = weather(run)
    .filter(({ time }) => time >= run.start - HOUR_MS / 2 && time <= run.end + HOUR_MS / 2)
    .filter(({ windSpeed, waveHeight }) => windSpeed !== null || waveHeight !== null);
  return maxBy(hours, (hour) => shareOfLimits(hour, handling)) ?? null;
}

export function firstHourPastLimits(hours: readonly ForecastHour[], handling: Handling) {
  return hours.find((hour) => shareOfLimits(hour, handling) > 1);
}
