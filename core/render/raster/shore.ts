import { seaMask } from "../../chart";
import { cellCenter } from "../../geo/grid";
import { pixelsAcross, type RasterView } from "./view";
import type { CellWindow } from "./window";

/** The part of a cell this small that shows past the shoreline is no wider than a drawn line. */
const MAX_TUCKED_CELL_PX = 8;

/**
 * A cell whose center is on land has no value, yet a sliver of it shows at sea and would fringe the
 * whole coast with hatching. For display, its neighbor's color is tucked under the land instead.
 * A cell whose center is at sea is never filled.
 */
export function tuckUnderLand(window: CellWindow, codes: Uint16Array, view: RasterView) {
  const { lattice, firstRow, firstCol, rows, cols } = window;
  if (pixelsAcross(view, lattice.lonStep) > MAX_TUCKED_CELL_PX) return codes;
  const { lat: south, lon: west } = cellCenter(lattice, firstRow, firstCol);
  const isSea = seaMask({ ...lattice, south, west, rows, cols });
  const tucked = codes.slice();
  for (let row = 0; row < rows; row++) {
    for (let col = 0, cell = row * cols; col < cols; col++, cell++) {
      if (isSea[cell] || codes[cell]) continue;
      const beside = (col > 0 && codes[cell - 1]) || (col < cols - 1 && codes[cell + 1]);
      const neighbor =
        beside || (row > 0 && codes[cell - cols]) || (row < rows - 1 && codes[cell + cols]);
      if (neighbor) tucked[cell] = neighbor;
    }
  }
  return tucked;
}
