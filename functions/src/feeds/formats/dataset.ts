import type { Grid } from "@core/geo/grid";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@core/time";
import { DateTime } from "luxon";
import { FeedError } from "../failure";
import { gridOf, ROUNDING_DEGREES } from "./plane";

/** A variable's attributes, by name. A number is held as a list of one. */
export type Attributes = Partial<Record<string, string | number[]>>;

/** An array under the CF conventions, which NetCDF-3, NetCDF-4 and OPeNDAP all follow. */
export interface Variable {
  name: string;
  shape: number[];
  attributes: Attributes;
  raw: ArrayLike<number>;
}

/** Finds a variable by name, with the names of its axes. */
export type Dataset = (name: string) => Variable & { dimensions: string[] };

/** One map out of a variable. `time` and `depth` are there if it has such an axis. */
export interface Slice {
  time?: number;
  depth?: number;
  units: string;
  grid: Grid;
}

const TIME_UNITS_MS: Partial<Record<string, number>> = {
  seconds: 1000,
  minutes: MINUTE_MS,
  hours: HOUR_MS,
  days: DAY_MS,
};

export const missingVariable = (name: string) =>
  new FeedError("changed-contract", `the reply has no variable ${name}`);

export const cellCount = (shape: readonly number[]) => shape.reduce((a, b) => a * b, 1);

export const unitsOf = ({ attributes }: Variable) => String(attributes.units ?? "");

/** Reads the values that the raw numbers stand for, with NaN for a fill value. */
export function unpacker({ attributes, raw }: Variable): (index: number) => number {
  const number = (name: string, absent: number) => Number(attributes[name] ?? absent);
  const fill = number("_FillValue", NaN);
  const missing = number("missing_value", NaN);
  const scale = number("scale_factor", 1);
  const offset = number("add_offset", 0);
  return (index) => {
    const value = raw[index];
    return value === fill || value === missing ? NaN : value * scale + offset;
  };
}

export function valuesOf(variable: Variable): number[] {
  const valueAt = unpacker(variable);
  return Array.from({ length: cellCount(variable.shape) }, (_, index) => valueAt(index));
}

/** The instants of a variable whose units read like "seconds since 1981-01-01 00:00:00". */
export function timesOf(variable: Variable): number[] {
  const units = unitsOf(variable);
  const [, unit, date, clock = "00:00"] = /^(\w+) since ([\d-]+)[ T]?([\d:.]+)?/.exec(units) ?? [];
  const unitMs = TIME_UNITS_MS[unit];
  const origin = DateTime.fromISO(`${date}T${clock}`, { zone: "utc" });
  if (!unitMs || !origin.isValid)
    throw new FeedError("changed-contract", `${variable.name} counts time in "${units}"`);
  return valuesOf(variable).map((count) => Math.round(origin.toMillis() + count * unitMs));
}

/** The axes of a north-up map whose file gives the latitude and longitude of every cell. */
export function axesOfMap(latitude: Variable, longitude: Variable) {
  const [rows, cols] = latitude.shape;
  const [latAt, lonAt] = [latitude, longitude].map(unpacker);
  const lats = Array.from({ length: rows }, (_, row) => latAt(row * cols));
  const lons = Array.from({ length: cols }, (_, col) => lonAt(col));
  const agree = (a: number, b: number) => Math.abs(a - b) < ROUNDING_DEGREES;
  const isNorthUp =
    lats.every((lat, row) => agree(lat, latAt((row + 1) * cols - 1))) &&
    lons.every((lon, col) => agree(lon, lonAt((rows - 1) * cols + col)));
  if (!isNorthUp) throw new FeedError("changed-grid", "rows no longer follow latitude");
  return { lats, lons };
}

/** Every map of a variable, in the file's order, whichever way its axes are arranged. */
export function slicesOf(dataset: Dataset, name: string): Slice[] {
  const variable = dataset(name);
  const axis = (pattern: RegExp, read = valuesOf) => {
    const place = variable.dimensions.findIndex((dimension) => pattern.test(dimension));
    if (place < 0) return undefined;
    const values = read(dataset(variable.dimensions[place]));
    return { values, stride: cellCount(variable.shape.slice(place + 1)) };
  };
  const lat = axis(/^lat(itude)?$/);
  const lon = axis(/^lon(gitude)?$/);
  if (!lat || !lon) throw new FeedError("changed-grid", `${name} lies on ${variable.dimensions}`);

  const absent = { values: [undefined], stride: 0 };
  // THREDDS numbers its time axes when a file's variables have different steps.
  const times = axis(/^time\d*$/, timesOf) ?? absent;
  const depths = axis(/^depth$/) ?? absent;
  const unpack = unpacker(variable);
  return times.values.flatMap((time, step) =>
    depths.values.map((depth, level) => {
      const start = step * times.stride + level * depths.stride;
      const grid = gridOf({
        lats: lat.values,
        lons: lon.values,
        valueAt: (row, col) => unpack(start + row * lat.stride + col * lon.stride),
      });
      return { time, depth, units: unitsOf(variable), grid };
    }),
  );
}
