import type { Bounds } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import { FeedError } from "../failure";

/** A field as a file lays it out: either axis may descend, and longitude may run from 0 to 360. */
export interface Plane {
  lats: readonly number[];
  lons: readonly number[];
  valueAt(latIndex: number, lonIndex: number): number;
}

const WORLD: Bounds = { south: -90, west: -180, north: 90, east: 180 };
/**
 * The tolerance for comparing coordinates. Files round their coordinates, to float32 or to
 * millionths of a degree per step.
 */
export const ROUNDING_DEGREES = 0.0005;

export function evenAxis(first: number, step: number, length: number): number[] {
  return Array.from({ length }, (_, index) => first + index * step);
}

/**
 * Crops a plane to a grid of the cells whose centers lie inside the bounds. No other value is read.
 */
export function gridOf({ lats, lons, valueAt }: Plane, bounds = WORLD): Grid {
  const signedLons = lons.map((lon) => (lon >= 180 ? lon - 360 : lon));
  const rows = ascending("latitude", lats, bounds.south, bounds.north);
  const cols = ascending("longitude", signedLons, bounds.west, bounds.east);

  const values = new Float32Array(rows.indices.length * cols.indices.length);
  let cell = 0;
  for (const row of rows.indices)
    for (const col of cols.indices) values[cell++] = valueAt(row, col);
  return {
    south: rows.first,
    west: cols.first,
    latStep: rows.step,
    lonStep: cols.step,
    rows: rows.indices.length,
    cols: cols.indices.length,
    values,
  };
}

export function cropGrid(grid: Grid, bounds: Bounds): Grid {
  const plane: Plane = {
    lats: evenAxis(grid.south, grid.latStep, grid.rows),
    lons: evenAxis(grid.west, grid.lonStep, grid.cols),
    valueAt: (row, col) => grid.values[row * grid.cols + col],
  };
  return gridOf(plane, bounds);
}

export function mapGrid(grid: Grid, valueOf: (value: number, cell: number) => number): Grid {
  return { ...grid, values: grid.values.map(valueOf) };
}

function ascending(name: string, axis: readonly number[], low: number, high: number) {
  const indices = [...axis.keys()]
    .filter((at) => axis[at] >= low - ROUNDING_DEGREES && axis[at] <= high + ROUNDING_DEGREES)
    .sort((a, b) => axis[a] - axis[b]);
  if (indices.length < 2)
    throw new FeedError("changed-grid", `${name} does not reach ${low}° to ${high}°`);

  const first = axis[indices[0]];
  const step = (axis[indices[indices.length - 1]] - first) / (indices.length - 1);
  if (!indices.every((at, place) => Math.abs(axis[at] - first - place * step) < step / 10))
    throw new FeedError("changed-grid", `${name} is not evenly spaced`);
  return { indices, first, step };
}
