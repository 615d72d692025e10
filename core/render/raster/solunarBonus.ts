import { minBy } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import { LRUCache } from "lru-cache";
import { type SolunarPeriod, solunarPeriods } from "../../conditions/almanac";
import { type Bounds, boundsAround, centerOf, type LatLon } from "../../geo";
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
// The moon's times are exact where rungs of latitude meet the edges of lanes of longitude. Both are
// fixed on the world, so that a pan changes no pixel's bonus.
const RUNG_DEGREES = [0.75, 1.5, 3, 6, 12];
const LANE_DEGREES = 10;
/** Each rung takes astronomy, so they lie at least this share of a view's width apart. */
const LEAST_RUNG_SHARE = 1 / 12;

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
  const { bounds, width, height, latitudes } = view;
  const [south, north] = [bounds.south, bounds.north].map((lat) =>
    clamp(lat, COVERED.south, COVERED.north),
  );
  const [west, east] = [bounds.west, bounds.east].map((lon) =>
    clamp(lon, COVERED.west, COVERED.east),
  );
  const whole = view.wholeBounds ?? bounds;
  const rungDegrees =
    RUNG_DEGREES.find((degrees) => degrees >= LEAST_RUNG_SHARE * (whole.east - whole.west)) ??
    Math.max(...RUNG_DEGREES);
  const lanes = range(Math.floor(west / LANE_DEGREES), Math.ceil(east / LANE_DEGREES)).flatMap(
    (lane) => bonusInLane(lane, { south, west, north, east }, rungDegrees, time) ?? [],
  );
  const colOf = (lon: number) =>
    clamp(Math.round(((lon - bounds.west) / (bounds.east - bounds.west)) * width), 0, width);

  const runs = [{ start: 0, end: 0, bonus: 0 }];
  function continueTo(end: number, bonus: number) {
    const last = runs[runs.length - 1];
    if (end <= last.end) return;
    if (last.bonus === bonus || last.end === 0) Object.assign(last, { end, bonus });
    else runs.push({ start: last.end, end, bonus });
  }
  for (let y = 0; y < height && lanes.length > 0; y++) {
    for (const { bonus, spanAt } of lanes) {
      const span = spanAt(clamp(latitudes[y], south, north));
      continueTo(y * width + colOf(span.west), 0);
      continueTo(y * width + colOf(span.east), bonus);
    }
  }
  continueTo(width * height, 0);
  return runs;
}

/** The bonus that a lane has within the bounds, if any, and the longitudes that have it. */
function bonusInLane(index: number, bounds: Bounds, rungDegrees: number, time: number) {
  const lane = { west: index * LANE_DEGREES, east: (index + 1) * LANE_DEGREES };
  const { south, north } = bounds;
  const [west, east] = [bounds.west, bounds.east].map((lon) => clamp(lon, lane.west, lane.east));
  const period = periodNear(centerOf({ south, west, north, east }), time);
  if (!period) return null;

  const bonus = SOLUNAR_BONUS[period.phase];
  const halfLength = (period.end - period.start) / 2;
  const outside = Math.abs(time - middleOf(period)) - halfLength;
  const reach = SHIFT_PER_DEGREE_MS * ((north - south + east - west) / 2 + 1);
  if (Math.abs(outside) > reach) return outside < 0 ? { bonus, spanAt: () => lane } : null;

  const firstRung = Math.floor(south / rungDegrees);
  const [westRungs, eastRungs] = [lane.west, lane.east].map((lon) =>
    range(firstRung, Math.floor(north / rungDegrees) + 2).map((rung) =>
      middleOf(nearestPeriod({ lat: rung * rungDegrees, lon }, middleOf(period)) ?? period),
    ),
  );
  function spanAt(lat: number) {
    const position = lat / rungDegrees - firstRung;
    const rung = Math.floor(position);
    const atWest = lerp(westRungs[rung], westRungs[rung + 1], position - rung);
    const atEast = lerp(eastRungs[rung], eastRungs[rung + 1], position - rung);
    const whereMiddleIs = (middle: number) =>
      lerp(lane.west, lane.east, clamp((middle - atWest) / (atEast - atWest || -1), 0, 1));
    return { west: whereMiddleIs(time + halfLength), east: whereMiddleIs(time - halfLength) };
  }
  return { bonus, spanAt };
}

const middleOf = ({ start, end }: SolunarPeriod) => (start + end) / 2;

/** The nearest solunar period, to the degree. */
function periodNear({ lat, lon }: LatLon, time: number): SolunarPeriod | undefined {
  return nearestPeriod({ lat: Math.round(lat), lon: Math.round(lon) }, time);
}

/** Cached by place and hour, so that a small pan or a tick of the clock needs no astronomy. */
const periodsAround = new LRUCache<string, SolunarPeriod[]>({ max: 1024 });

function nearestPeriod(point: LatLon, time: number): SolunarPeriod | undefined {
  const hour = startOfHour(time);
  const key = [point.lat, point.lon, hour].join();
  const periods =
    periodsAround.get(key) ??
    solunarPeriods(point, { start: hour - 2 * HOUR_MS, end: hour + 3 * HOUR_MS });
  periodsAround.set(key, periods);
  return minBy(periods, (period) => Math.abs(middleOf(period) - time));
}
