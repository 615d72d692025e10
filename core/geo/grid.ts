import { z } from "zod";
import type { Bounds, LatLon } from ".";

/** A regular latitude-longitude lattice. `south` and `west` are the first cell's center. */
export const geometrySchema = z.object({
  south: z.number(),
  west: z.number(),
  latStep: z.number().positive(),
  lonStep: z.number().positive(),
  rows: z.int().positive(),
  cols: z.int().positive(),
});
export type Geometry = z.infer<typeof geometrySchema>;

export interface Grid extends Geometry {
  /** The cells' values, south row first; NaN is a gap. */
  values: Float32Array;
}

export interface Cell {
  row: number;
  col: number;
}

export function geometryOf({ south, west, latStep, lonStep, rows, cols }: Geometry): Geometry {
  return { south, west, latStep, lonStep, rows, cols };
}

/** Square cells that tile the bounds. */
export function geometryOver(bounds: Bounds, step: number): Geometry {
  return {
    south: bounds.south + step / 2,
    west: bounds.west + step / 2,
    latStep: step,
    lonStep: step,
    rows: Math.round((bounds.north - bounds.south) / step),
    cols: Math.round((bounds.east - bounds.west) / step),
  };
}

/** The outer edges of the outer cells. */
export function boundsOfGrid({ south, west, latStep, lonStep, rows, cols }: Geometry): Bounds {
  return {
    south: south - latStep / 2,
    west: west - lonStep / 2,
    north: south + (rows - 0.5) * latStep,
    east: west + (cols - 0.5) * lonStep,
  };
}

/** The nearest row, which may lie off the grid. */
export function rowAt(geometry: Geometry, lat: number): number {
  return Math.floor((lat - geometry.south) / geometry.latStep + 0.5);
}

/** The nearest column, which may lie off the grid. */
export function colAt(geometry: Geometry, lon: number): number {
  return Math.floor((lon - geometry.west) / geometry.lonStep + 0.5);
}

export function cellAt(geometry: Geometry, { lat, lon }: LatLon): Cell | null {
  const row = rowAt(geometry, lat);
  const col = colAt(geometry, lon);
  return row >= 0 && row < geometry.rows && col >= 0 && col < geometry.cols ? { row, col } : null;
}

export function cellCenter(geometry: Geometry, row: number, col: number): LatLon {
  return {
    lat: geometry.south + row * geometry.latStep,
    lon: geometry.west + col * geometry.lonStep,
  };
}

/** The nearest cell's value, or NaN off the grid. */
export function valueAt(grid: Grid, point: LatLon): number {
  const cell = cellAt(grid, point);
  return cell ? grid.values[cell.row * grid.cols + cell.col] : NaN;
}

export function buildGrid(
  geometry: Geometry,
  valueOf: (center: LatLon, index: number) => number,
): Grid {
  const values = new Float32Array(geometry.rows * geometry.cols);
  for (let row = 0, index = 0; row < geometry.rows; row++) {
    for (let col = 0; col < geometry.cols; col++, index++) {
      values[index] = valueOf(cellCenter(geometry, row, col), index);
    }
  }
  return { ...geometryOf(geometry), values };
}
