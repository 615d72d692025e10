import { seaMask } from "../../chart";
import { cellCenter } from "../../geo/grid";
import { pixelsAcross, type RasterView } from "./view";
import type { WindowCells } from "./window";

/**
 * The largest cell, in pixels, that is tucked under land. What shows of it past the shoreline is no
 * wider than a drawn line.
 */
const MAX_TUCKED_CELL_PX = 8;

/**
 * Fills shore cells whose center is on land with a neighbor's value, for display only. A sliver of
 * each shows at sea, and would fringe the whole coast with hatching. A cell whose center is at sea
 * is never filled.
 */
export function tuckUnderLand(window: WindowCells, codes: Uint16Array, view: RasterView) {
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
