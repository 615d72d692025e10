import { type Weather, weatherAt, type WeatherField } from "../../conditions";
import type { LatLon } from "../../geo";
import type { Sampler } from "../../ocean/sampling";
import type { Handling } from "../../records/boat";
import type { ForecastHour } from "../../records/trip";
import { HOUR_MS, hoursIn, type Span, startOfHour } from "../../time";
import { flatDistanceNm, pointsAlong } from "../routing";

/** Finer than the wind and wave grids. */
const SAMPLE_EVERY_NM = 6;
/** A step more than a wave cell: the one at the shore often counts as land, and the next speaks for it. */
const FORECAST_REACH_NM = 16;

interface RouteHour extends Weather {
  /** A stretch of the route lacks the wind or the waves that the rest has. */
  isPartial: boolean;
}

/** The forecast for each whole hour that a span touches or lies between. */
export type RouteWeather<Hour = RouteHour> = (span: Span) => Hour[];

/** Each hour has the strongest wind and the highest sea anywhere on the route. */
export function weatherAlong(sampler: Sampler, route: readonly LatLon[]): RouteWeather {
  const points = pointsAlong(route, SAMPLE_EVERY_NM);
  const byHour = new Map<number, RouteHour>();

  function survey(field: WeatherField, time: number) {
    const values = points.map((point) => sampler.sample(field, point, time).value ?? -Infinity);
    const forecast = points.filter((_, index) => values[index] > -Infinity);
    const isOutOfReach = (point: LatLon, index: number) =>
      values[index] === -Infinity &&
      forecast.every((other) => flatDistanceNm(point, other) > FORECAST_REACH_NM);
    return {
      peak: weatherAt(sampler, points[values.indexOf(Math.max(...values))], time),
      isPartial: forecast.length > 0 && points.some(isOutOfReach),
    };
  }

  function worstAt(time: number): RouteHour {
    const [wind, seas] = [survey("windSpeed", time), survey("waveHeight", time)];
    const { windSpeed, windDirection, gust } = wind.peak;
    const isPartial = wind.isPartial || seas.isPartial;
    const worst = { ...seas.peak, windSpeed, windDirection, gust, isPartial };
    byHour.set(time, worst);
    return worst;
  }

  return ({ start, end }) =>
    hoursIn({ start: startOfHour(start), end: end + HOUR_MS - 1 }).map(
      (time) => byHour.get(time) ?? worstAt(time),
    );
}

/** The larger of wind and sea, as a share of the boat's limit for it. */
function shareOfLimits({ windSpeed, waveHeight }: ForecastHour, handling: Handling): number {
  return Math.max((windSpeed ?? 0) / handling.windLimitKt, (waveHeight ?? 0) / handling.seaLimitM);
}

/** Among the whole hours nearest to some moment of a run. */
export function worstHour(
  weather: RouteWeather<ForecastHour>,
  run: Span,
  handling: Handling,
): ForecastHour | null {
  const [worst = null] = weather(run)
    .filter(({ time }) => time >= run.start - HOUR_MS / 2 && time <= run.end + HOUR_MS / 2)
    .filter(({ windSpeed, waveHeight }) => windSpeed !== null || waveHeight !== null)
    .sort((a, b) => shareOfLimits(b, handling) - shareOfLimits(a, handling));
  return worst;
}

export function firstHourPastLimits(hours: readonly ForecastHour[], handling: Handling) {
  return hours.find((hour) => shareOfLimits(hour, handling) > 1);
}
