import { uniq } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";
import type { Port } from "../../chart";
import { approachesTo } from "../../conditions";
import type { Bounds, LatLon } from "../../geo";
import {
  type OceanSource,
  openSampler,
  type Sampler,
  type SamplerScope,
} from "../../ocean/sampling";
import type { ForecastHour } from "../../records/tripTiming";
import { DAY_MS, HOUR_MS, type Span, startOfHour } from "../../time";
import { hoursAround } from "../planner/routeWeather";
import { pointsAlong } from "../routing";

/** The side of a square. It is less than a wind or wave cell, so its corners meet every cell in it. */
const SQUARE_DEGREES = 0.125;
const SQUARES_AROUND = 360 / SQUARE_DEGREES;
const STEP_NM = 2;
/** How many squares in a row may lack a value, since a cell at the shore often counts as land. */
const SHORE_SQUARES = 3;
const FORECAST_FIELDS = ["windSpeed", "gust", "waveHeight", "wavePeriod"] as const;

const spanAhead = (now: number) => ({ start: startOfHour(now), end: now + 2 * DAY_MS });

type LimitedField = "windSpeed" | "waveHeight";

/** A square's corners, and the highest value at them by hour. A gap is `-Infinity`. */
type Square = { corners: LatLon[] } & Record<LimitedField, Map<number, number>>;

export interface AreaForecast {
  sampler: Sampler;
  /** The strongest wind and the highest sea on or beside a route, for each hour of a span, and whether each is known all the way. */
  along(
    route: readonly LatLon[],
    span: Span,
  ): (ForecastHour & { hasWind: boolean; hasSeas: boolean })[];
  /** The sea just off a port's entrance, for each hour of a span. */
  seasOff(port: Port): (span: Span) => Pick<ForecastHour, "waveHeight">[];
}

/** What an area's forecast is read from. */
export function areaForecastScope(area: Bounds, now: number): SamplerScope {
  return { fields: FORECAST_FIELDS, area, span: spanAhead(now), now };
}

/**
 * Opens the forecast for any route in an area. It remembers each square of sea that it has read,
 * because the way home from one fix crosses nearly the same squares as the way from the last.
 */
export async function openAreaForecast(
  ocean: OceanSource,
  area: Bounds,
  now: number,
): Promise<AreaForecast> {
  const sampler = await openSampler(ocean, areaForecastScope(area, now));
  const squares = new Map<number, Square>();

  function squareAt({ lat, lon }: LatLon): Square {
    const row = Math.floor(lat / SQUARE_DEGREES);
    const col = Math.floor(lon / SQUARE_DEGREES);
    const key = row * SQUARES_AROUND + col;
    if (!squares.has(key)) {
      const corners = [row, row + 1].flatMap((north) =>
        [col, col + 1].map((east) => ({ lat: north * SQUARE_DEGREES, lon: east * SQUARE_DEGREES })),
      );
      squares.set(key, { corners, windSpeed: new Map(), waveHeight: new Map() });
    }
    return squares.get(key)!;
  }

  function peakIn(square: Square, field: LimitedField, time: number): number {
    const hour = time / HOUR_MS;
    let peak = square[field].get(hour);
    if (peak === undefined) {
      const values = square.corners.map((at) => sampler.sample(field, at, time).value ?? -Infinity);
      square[field].set(hour, (peak = Math.max(...values)));
    }
    return peak;
  }

  function survey(crossed: readonly Square[], field: LimitedField, time: number) {
    let peak = -Infinity;
    let gap = 0;
    let longestGap = 0;
    for (let index = 0; index < crossed.length; index++) {
      const value = peakIn(crossed[index], field, time);
      gap = value === -Infinity ? gap + 1 : 0;
      if (gap > longestGap) longestGap = gap;
      if (value > peak) peak = value;
    }
    if (peak === -Infinity) return { peak: null, isWhole: false };
    return { peak, isWhole: longestGap <= SHORE_SQUARES };
  }

  function along(route: readonly LatLon[], span: Span) {
    const crossed = uniq([...pointsAlong(route, STEP_NM), ...route.slice(-1)].map(squareAt));
    return hoursAround(span).map((time) => {
      const wind = survey(crossed, "windSpeed", time);
      const seas = survey(crossed, "waveHeight", time);
      return {
        time,
        windSpeed: wind.peak,
        waveHeight: seas.peak,
        gust: null,
        wavePeriod: null,
        hasWind: wind.isWhole,
        hasSeas: seas.isWhole,
      };
    });
  }

  const seasOff = memoize((port: Port) => {
    const heightAt = (at: LatLon, time: number) => sampler.sample("waveHeight", at, time).value;
    const point = approachesTo(port).find((at) => heightAt(at, now) !== null);
    const seaAt = memoize((time: number) => ({ waveHeight: point ? heightAt(point, time) : null }));
    return (span: Span) => hoursAround(span).map((time) => seaAt(time));
  });

  return { sampler, along, seasOff };
}
