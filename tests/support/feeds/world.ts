import type { Bounds } from "@core/geo";
import { DAY_MS, HOUR_MS } from "@core/time";

export type Truth = (lat: number, lon: number) => number;

/** Different along each axis, so that a flipped, shifted or transposed grid cannot pass. */
const slope =
  (atCenter: number, perDegree: number): Truth =>
  (lat, lon) =>
    atCenter + 2 * perDegree * (Math.sin((lat - 46) / 2) + 0.6 * Math.sin((lon + 125) / 2));

/** What the hosts report, in °C, m/s and meters. */
export const TRUTH = {
  sst: slope(14, 1),
  chlorophyll: slope(2, 0.5),
  clarity: slope(0.2, 0.05),
  wavelength: slope(490, 10),
  east: slope(5, 1),
  north: slope(-3, 1),
  gust: slope(12, 1),
  height: slope(3, 0.5),
  period: slope(10, 1),
  direction: slope(270, 10),
  current: slope(0.2, 0.1),
  salinity: slope(32, 0.5),
  dbz: slope(30, 8),
  seaHeight: slope(0.3, 0.01),
  /** A shelf that falls away westward from a shore at 124.1°W, and elsewhere banks and basins. */
  seabed: (_lat: number, lon: number) =>
    lon > -127 && lon < -123 ? (-124.1 - lon) * 1000 : 1510 + 1500 * Math.sin(3 * lon),
};

export const isCloudy = (lat: number) => lat > 46.8 && lat < 46.95;

/** The state of the hosts. */
export interface World {
  now: number;
  /** What the files that are not cut to order cover. With none, they have their real size. */
  extent?: Bounds;
  /** Applied to every value that is served. NaN is served as the format's fill value. */
  distort(value: number): number;
  /** A forecast's later hours are posted, but hold only fill values. */
  lastFilledHour?: number;
  /** ESPC's newest run ends at this hour. */
  lastPostedHour?: number;
  /** Degrees added to every latitude that is reported. */
  shift: number;
}

export const orFill = (value: number, fillValue: number) =>
  Number.isNaN(value) ? fillValue : value;

type Body = Uint8Array | string;
export type Reply = Body | number | { status: number; body: Body };

/** A host's reply to a decoded address: a body, the status of a refusal, or both. */
export type Answer = (address: string, world: World) => Reply | Promise<Reply>;

const made = new WeakMap<World, Map<unknown, unknown>>();

/** Makes something costly once for each state of the hosts. */
export function once<T>(world: World, key: unknown, make: () => T): T {
  const things = made.get(world) ?? new Map();
  if (!things.has(key)) made.set(world, things.set(key, make()));
  return things.get(key);
}

/** The times of the last ten days at an hour of the day, that are at least so many hours old. */
export function dailyTimes(now: number, hour: number, delayHours: number): number[] {
  const today = now - (now % DAY_MS);
  return Array.from({ length: 10 }, (_, day) => today + (day - 9) * DAY_MS + hour * HOUR_MS).filter(
    (time) => time <= now - delayHours * HOUR_MS,
  );
}

/** The multiples of a period from a time until now. */
export function timesEvery(periodMs: number, since: number, now: number): number[] {
  const first = Math.ceil(since / periodMs);
  const length = Math.floor(now / periodMs) - first + 1;
  return Array.from({ length }, (_, index) => (first + index) * periodMs);
}

/** From one coordinate to another, in whichever direction that is. */
export function axisBetween(first: number, last: number, step: number): number[] {
  const length = Math.round(Math.abs(last - first) / step) + 1;
  return Array.from({ length }, (_, index) => first + Math.sign(last - first) * step * index);
}

export function fill(lats: number[], lons: number[], truth: Truth): Float64Array {
  const values = new Float64Array(lats.length * lons.length);
  let cell = 0;
  for (const lat of lats)
    for (const lon of lons) values[cell++] = truth(lat, lon > 180 ? lon - 360 : lon);
  return values;
}
