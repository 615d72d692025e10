import { drawnShoreAt } from "../../chart";
import { cellCenter } from "../../geo/grid";
import { zoomOf } from "../../geo/viewport";
import { pixelsAcross, type RasterView } from "./view";
import type { WindowCells } from "./window";

/**
 * The largest cell, in pixels, that is tucked under land. What shows of it past the shoreline is no
 * wider than a drawn line.
 */
const MAX_TUCKED_CELL_PX = 8;

/** Whether cells so many degrees wide are small enough to tuck under land. */
export const areTucked = (lonStep: number, view: RasterView) =>
  pixelsAcross(view, lonStep) <= MAX_TUCKED_CELL_PX;

export const shoreOf = (view: RasterView) =>
  drawnShoreAt(zoomOf({ ...view, width: view.fullWidth }));

/**
 * Fills shore cells whose center is on land with a neighbor's value, for display only. A sliver of
 * each shows at sea, and would fringe the whole coast with hatching. A cell whose center is at sea
 * is never filled.
 */
export function tuckUnderLand(window: WindowCells, codes: Uint16Array, view: RasterView) {
  const { lattice, firstRow, firstCol, rows, cols } = window;
  if (!areTucked(lattice.lonStep, view)) return codes;
  const { lat: south, lon: west } = cellCenter(lattice, firstRow, firstCol);
  const runs = shoreOf(view).landRuns({ ...lattice, south, west, rows, cols });
  if (runs.length === 0) return codes;
  const tucked = new Uint16Array(codes);
  for (let at = 0; at < runs.length; at += 2) {
    const first = runs[at] - (runs[at] % cols);
    for (let cell = runs[at], end = runs[at + 1], last = first + cols - 1; cell < end; cell++) {
      if (codes[cell]) continue;
      const beside = (cell > first && codes[cell - 1]) || (cell < last && codes[cell + 1]);
      const neighbor = beside || (first > 0 && codes[cell - cols]) || codes[cell + cols];
      if (neighbor) tucked[cell] = neighbor;
    }
  }
  return tucked;
}
