import { seaMask } from "../../chart";
import type { ScreenPoint, Viewport } from "../../geo/viewport";
import { dequantize, GAP } from "../../ocean/layers";
import {
  type GridOpener,
  type GridScope,
  type RasterView,
  readGrids,
  viewInCellsOf,
} from "../raster";
import { atStrength, decodeDrift, encodeDrift } from "./drift";
import type { Flow } from "./flows";

/**
 * The side of a field's cell, in points. It is more than a particle moves in a step, so that none
 * jumps a gap.
 */
const CELL_PT = 5;

/** A flow over the screen, as plain data that can be copied to the UI thread. */
export interface FlowField {
  /** In points. */
  width: number;
  height: number;
  cols: number;
  rows: number;
  /**
   * Each cell's drift, north row first. A gap wherever a mark would reach over land or missing
   * data.
   */
  drifts: Uint16Array;
}

export function flowView(viewport: Viewport): RasterView {
  return viewInCellsOf(viewport, CELL_PT);
}

interface FlowRequest {
  flow: Flow;
  /** The value that counts as full strength, in the field's unit. Anything stronger is drawn alike. */
  fullStrength: number;
  viewport: Viewport;
  time: number;
}

/** Reads a flow's field for the screen. The scope's view must be the `flowView` of the viewport. */
export async function readFlowField(
  openGrids: GridOpener,
  scope: GridScope,
  { flow, fullStrength, viewport, time }: FlowRequest,
): Promise<FlowField> {
  const requests = [flow.strengthField, flow.directionField].map((field) => ({
    field,
    time,
    isSmooth: true,
  }));
  const [strengths, directions] = await readGrids(openGrids, scope, requests);
  const { width: cols, height: rows } = scope.view;
  const turn = flow.isNamedBySource ? 180 : 0;

  const drifts = new Uint16Array(cols * rows);
  for (let row = 0, cell = 0; row < rows; row++) {
    const isSea = seaAlong(scope.view, row);
    for (let col = 0; col < cols; col++, cell++) {
      const strength = strengths.codes[cell];
      const direction = directions.codes[cell];
      if (!isSea[col] || strength === GAP || direction === GAP) continue;
      const share = dequantize(strengths.band, strength) / fullStrength;
      // A dead calm has no direction to show.
      if (share > 0)
        drifts[cell] = encodeDrift(dequantize(directions.band, direction) + turn, share);
    }
  }
  return clearOfGaps({ width: viewport.width, height: viewport.height, cols, rows, drifts }, flow);
}

export function driftAt({ width, height, cols, rows, drifts }: FlowField, { x, y }: ScreenPoint) {
  if (x < 0 || y < 0 || x >= width || y >= height) return GAP;
  return drifts[Math.floor((y / height) * rows) * cols + Math.floor((x / width) * cols)];
}

/**
 * The sea mask of one row. Rows are masked singly, because they are not evenly spaced in latitude.
 */
function seaAlong({ bounds, width, latitudes, longitudes }: RasterView, row: number): Uint8Array {
  const lonStep = (bounds.east - bounds.west) / width;
  const first = { south: latitudes[row], west: longitudes[0] };
  return seaMask({ ...first, latStep: 1, lonStep, rows: 1, cols: width });
}

/** Widens every gap by as much as the marks beside it reach to their sides. */
function clearOfGaps(field: FlowField, { crest }: Flow): FlowField {
  const { cols, rows, drifts } = field;
  const cleared = drifts.slice();
  for (let row = 0, cell = 0; row < rows; row++) {
    for (let col = 0; col < cols; col++, cell++) {
      if (drifts[cell] !== GAP) continue;
      const across = (col > 0 && drifts[cell - 1]) || (col < cols - 1 && drifts[cell + 1]);
      const beside = across || drifts[cell - cols] || drifts[cell + cols];
      if (!beside) continue;
      const reach = crest ? Math.ceil(atStrength(crest, decodeDrift(beside)) / 2 / CELL_PT) : 1;
      const [left, right] = [Math.max(0, col - reach), Math.min(cols, col + reach + 1)];
      for (let near = Math.max(0, row - reach); near <= row + reach; near++) {
        cleared.fill(GAP, near * cols + left, near * cols + right);
      }
    }
  }
  return { ...field, drifts: cleared };
}
