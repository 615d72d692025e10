import { minBy } from "es-toolkit/array";
import { LRUCache } from "lru-cache";
import { type SolunarPeriod, solunarPeriods } from "../../conditions/almanac";
import { boundsAround, centerOf, type LatLon } from "../../geo";
import { REGIONS } from "../../geo/regions";
import { SOLUNAR_BONUS } from "../../scoring/fishScore";
import { HOUR_MS, MINUTE_MS, startOfHour } from "../../time";
import { clamp, lerp } from "../../util/math";
import type { RasterView } from "./view";

/** Pixels that follow one another and share a solunar bonus. */
export interface BonusRun {
  start: number;
  end: number;
  bonus: number;
}

/** An upper bound on how much a moon event's time shifts over one degree in the regions. */
const SHIFT_PER_DEGREE_MS = 8 * MINUTE_MS;
/** The degrees of latitude between exact moon times. Moonrise is not linear in latitude. */
const RUNG_DEGREES = 0.75;

const COVERED = boundsAround(
  REGIONS.flatMap(({ bounds }) => [
    { lat: bounds.south, lon: bounds.west },
    { lat: bounds.north, lon: bounds.east },
  ]),
);

/**
 * Splits a view into runs of pixels by their solunar bonus. A period sweeps west with the moon, so
 * for some minutes its edge crosses the view.
 */
export function bonusRuns(view: RasterView, time: number): BonusRun[] {
  const { bounds, width, height } = view;
  const [south, north] = [bounds.south, bounds.north].map((lat) =>
    clamp(lat, COVERED.south, COVERED.north),
  );
  const [west, east] = [bounds.west, bounds.east].map((lon) =>
    clamp(lon, COVERED.west, COVERED.east),
  );
  const whole = (bonus: number) => [{ start: 0, end: width * height, bonus }];
  const period = periodNear(centerOf({ south, west, north, east }), time);
  if (!period || south === north || west === east) return whole(0);

  const bonus = SOLUNAR_BONUS[period.phase];
  const halfLength = (period.end - period.start) / 2;
  const outside = Math.abs(time - middleOf(period)) - halfLength;
  const reach = SHIFT_PER_DEGREE_MS * ((north - south + east - west) / 2 + 1);
  if (Math.abs(outside) > reach) return whole(outside < 0 ? bonus : 0);

  const bands = Math.ceil((north - south) / RUNG_DEGREES);
  const [westRungs, eastRungs] = [west, east].map((lon) =>
    Array.from({ length: bands + 1 }, (_, rung) => {
      const point = { lat: lerp(south, north, rung / bands), lon };
      return middleOf(nearestPeriod(point, middleOf(period)) ?? period);
    }),
  );

  return Array.from(view.latitudes).flatMap((lat, y) => {
    const position = clamp((lat - south) / (north - south), 0, 1) * bands;
    const rung = Math.min(bands - 1, Math.floor(position));
    const atWest = lerp(westRungs[rung], westRungs[rung + 1], position - rung);
    const atEast = lerp(eastRungs[rung], eastRungs[rung + 1], position - rung);
    const pixelWhereMiddleIs = (middle: number) => {
      const lon = lerp(west, east, (middle - atWest) / (atEast - atWest));
      const x = Math.round(((lon - bounds.west) / (bounds.east - bounds.west)) * width);
      return y * width + clamp(x, 0, width);
    };
    const start = pixelWhereMiddleIs(time + halfLength);
    const end = pixelWhereMiddleIs(time - halfLength);
    return [
      { start: y * width, end: start, bonus: 0 },
      { start, end, bonus },
      { start: end, end: (y + 1) * width, bonus: 0 },
    ];
  });
}

const middleOf = ({ start, end }: SolunarPeriod) => (start + end) / 2;

const nearby = new LRUCache<string, { period?: SolunarPeriod }>({ max: 128 });

/**
 * The nearest solunar period, cached by degree and hour so that a small pan or a tick of the clock
 * needs no astronomy.
 */
function periodNear({ lat, lon }: LatLon, time: number): SolunarPeriod | undefined {
  const point = { lat: Math.round(lat), lon: Math.round(lon) };
  const halfPast = startOfHour(time) + HOUR_MS / 2;
  const key = [point.lat, point.lon, halfPast].join();
  if (!nearby.has(key)) nearby.set(key, { period: nearestPeriod(point, halfPast) });
  return nearby.get(key)?.period;
}

function nearestPeriod(point: LatLon, time: number): SolunarPeriod | undefined {
  const away = (period: SolunarPeriod) => Math.abs(middleOf(period) - time);
  const span = { start: time - 2 * HOUR_MS, end: time + 2 * HOUR_MS };
  return minBy(solunarPeriods(point, span), away);
}
