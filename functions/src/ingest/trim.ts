import { colAt, type Grid, rowAt } from "@core/geo/grid";
import { type Mosaic, ownBoundsOf } from "@core/ocean/tiles";
import { clamp } from "@core/util/math";

/** The cells kept past a region's edge: those that smoothing, relief and a bottom's rating read. */
const OVERLAP_CELLS = 2;
/** Keeps a cell that only touches a region's edge from counting as inside it. */
const INSET_DEGREES = 1e-6;

/** Cuts a grid that was fetched with its region's margin back to what is stored. */
export function trimToRegion(grid: Grid, regionId: string): Grid {
  const own = ownBoundsOf(regionId)!;
  function keptOf(cellAt: typeof rowAt, low: number, high: number, cells: number) {
    const first = clamp(cellAt(grid, low + INSET_DEGREES) - OVERLAP_CELLS, 0, cells - 1);
    const last = clamp(cellAt(grid, high - INSET_DEGREES) + OVERLAP_CELLS, 0, cells - 1);
    return [first, last - first + 1];
  }
  const [firstRow, rows] = keptOf(rowAt, own.south, own.north, grid.rows);
  const [firstCol, cols] = keptOf(colAt, own.west, own.east, grid.cols);
  if (rows === grid.rows && cols === grid.cols) return grid;

  const values = new Float32Array(rows * cols);
  for (let row = 0; row < rows; row++) {
    const start = (firstRow + row) * grid.cols + firstCol;
    values.set(grid.values.subarray(start, start + cols), row * cols);
  }
  const south = grid.south + firstRow * grid.latStep;
  return { ...grid, south, west: grid.west + firstCol * grid.lonStep, rows, cols, values };
}

/** `trimToRegion` for a stored mosaic. Merging only widens one, even if its region has shrunk. */
export function trimMosaic(mosaic: Mosaic, regionId: string): Mosaic {
  const grid = trimToRegion(mosaic.grid, regionId);
  if (grid === mosaic.grid) return mosaic;
  const passes = { ...mosaic.grid, values: new Float32Array(mosaic.passOfCell) };
  return { ...mosaic, grid, passOfCell: new Uint16Array(trimToRegion(passes, regionId).values) };
}
