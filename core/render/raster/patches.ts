import { range } from "es-toolkit/math";
import type { Bounds } from "../../geo";
import { fromScreen } from "../../geo/viewport";
import { type CellPatch, copyShared } from "../../ocean/tiles/blocks";
import type { RasterView } from "./view";

/** A rectangle of a view's pixels. Its rows count from the north. */
export type Patch = CellPatch;

/** How many pixels to each side, and above and below, have a say in a pixel. */
export type Reach = Pick<Patch, "rows" | "cols">;
export const NO_REACH: Reach = { rows: 0, cols: 0 };

/** How many pixels one loop goes through in a step. */
export const PIXELS_PER_STEP = 65_536;

export function wholeOf({ width, height }: RasterView): Patch {
  return { firstRow: 0, firstCol: 0, rows: height, cols: width };
}

export const areaOf = ({ rows, cols }: Patch) => rows * cols;

/** What two patches share, which may have no area. */
export function overlapOf(a: Patch, b: Patch): Patch {
  const firstRow = Math.max(a.firstRow, b.firstRow);
  const firstCol = Math.max(a.firstCol, b.firstCol);
  return {
    firstRow,
    firstCol,
    rows: Math.max(0, Math.min(a.firstRow + a.rows, b.firstRow + b.rows) - firstRow),
    cols: Math.max(0, Math.min(a.firstCol + a.cols, b.firstCol + b.cols) - firstCol),
  };
}

export function widen({ firstRow, firstCol, rows, cols }: Patch, by: Reach): Patch {
  return {
    firstRow: firstRow - by.rows,
    firstCol: firstCol - by.cols,
    rows: rows + 2 * by.rows,
    cols: cols + 2 * by.cols,
  };
}

/** Cuts a patch into strips of whole rows, with about so many pixels in each. Each starts at an even one. */
export function stripsOf(patch: Patch, pixels = PIXELS_PER_STEP): Patch[] {
  const rows = 2 * Math.ceil(pixels / patch.cols / 2);
  return range(0, patch.rows, rows).map((row) => ({
    ...patch,
    firstRow: patch.firstRow + row,
    rows: Math.min(rows, patch.rows - row),
  }));
}

/** A patch as a view of its own, with the very same pixels. */
export function viewOfPatch(view: RasterView, patch: Patch): RasterView {
  const { firstRow, firstCol, rows, cols } = patch;
  if (rows === view.height && cols === view.width) return view;
  const { lat: north, lon: west } = fromScreen(view, { x: firstCol, y: firstRow });
  const { lat: south, lon: east } = fromScreen(view, { x: firstCol + cols, y: firstRow + rows });
  return {
    bounds: { south, west, north, east },
    width: cols,
    height: rows,
    isHalfSize: view.isHalfSize,
    fullWidth: (view.fullWidth * cols) / view.width,
    latitudes: view.latitudes.subarray(firstRow, firstRow + rows),
    longitudes: view.longitudes.subarray(firstCol, firstCol + cols),
    wholeBounds: view.bounds,
  };
}

/** The pixels whose centers are within the bounds. One on an edge belongs to the north or east. */
export function patchWithin({ latitudes, longitudes }: RasterView, bounds: Bounds): Patch {
  const hasLat = (lat: number) => lat >= bounds.south && lat < bounds.north;
  const hasLon = (lon: number) => lon >= bounds.west && lon < bounds.east;
  return {
    firstRow: latitudes.findIndex(hasLat),
    firstCol: longitudes.findIndex(hasLon),
    rows: latitudes.filter(hasLat).length,
    cols: longitudes.filter(hasLon).length,
  };
}

/** A copy of a part of a patch's codes. */
export function cutOut(patch: Patch, codes: Uint16Array, part: Patch): Uint16Array {
  const copy = new Uint16Array(areaOf(part));
  copyShared(patch, codes, part, copy);
  return copy;
}
