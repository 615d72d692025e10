import { once } from "es-toolkit/function";
import type { Geometry } from "../../geo/grid";
import { clamp } from "../../util/math";
import { codeCount, dequantize, LAYERS } from "../layers";

export const [DEPTH_BAND] = LAYERS.depth.bands;
export const MAX_RELIEF_M = 255;
/** How far around a cell its relief is measured: half a mile of latitude. */
const REACH_DEGREES = 1 / 120;

/** The meters that each depth code stands for. */
export const depthOfCode = once(() =>
  new Float64Array(codeCount(DEPTH_BAND)).map((_, code) => dequantize(DEPTH_BAND, code)),
);

/** How many cells away the neighbors lie that give a cell its relief. */
export const reliefReach = (latStep: number) => Math.max(1, Math.round(REACH_DEGREES / latStep));

/**
 * Each cell's relief in meters, from a grid of depth codes: how far the seabed bends within half a
 * mile, plus a quarter of how far it tilts. A hump or a ledge thus counts for more than a smooth
 * slope. A cell at the grid's edge takes the relief of the nearest that has all its neighbors.
 */
export function measureRelief(
  depths: Uint16Array,
  { rows, cols, latStep }: Pick<Geometry, "rows" | "cols" | "latStep">,
): Uint8ClampedArray {
  const meters = depthOfCode();
  const reach = reliefReach(latStep);
  const scale = REACH_DEGREES / (reach * latStep);
  const above = reach * cols;
  const innerCols = new Int32Array(cols).map((_, col) => clamp(col, reach, cols - 1 - reach));
  const { abs } = Math;
  const relief = new Uint8ClampedArray(depths.length);
  for (let row = 0, cell = 0; row < rows; row++) {
    const innerRow = clamp(row, reach, rows - 1 - reach) * cols;
    for (let col = 0; col < cols; col++, cell++) {
      const at = innerRow + innerCols[col];
      const code = depths[at];
      if (!code) continue;
      // Land counts as level with the cell, or every beach would be a reef.
      const north = meters[depths[at + above] || code];
      const south = meters[depths[at - above] || code];
      const east = meters[depths[at + reach] || code];
      const west = meters[depths[at - reach] || code];
      const level = 2 * meters[code];
      const bend = abs(north + south - level) + abs(east + west - level);
      relief[cell] = scale * (bend + (abs(north - south) + abs(east - west)) / 4);
    }
  }
  return relief;
}
