import { fieldTiles } from "../../ocean/bottom";
import {
  type Band,
  type FieldId,
  FIELDS,
  GAP,
  LAYERS,
  quantize,
  RATING_BAND,
} from "../../ocean/layers";
import { blendCodes, isPassCurrent, stepsAround } from "../../ocean/sampling";
import { MOSAIC_PASS_PLANE, type MosaicFrame, type Tile } from "../../ocean/tiles";
import { type CellWindow, stitchPlane } from "./window";

/** A pass, scan or forecast run that cells came from. */
export interface Origin {
  time: number;
  source: string;
}

const speed = (max: number, step: number): Band => ({ min: 0, max, step, scale: "linear" });
const BEARING: Band = { min: 0, max: 360, step: 1, scale: "compass" };

const DERIVED_BANDS: Partial<Record<FieldId, Band>> = {
  windSpeed: speed(230, 0.1),
  windDirection: BEARING,
  currentSpeed: speed(17, 0.005),
  currentDirection: BEARING,
};

/** How a field's values are coded in a view grid. */
export function bandOf(fieldId: FieldId): Band {
  const { layerId, bands, ratedFor } = FIELDS[fieldId];
  if (ratedFor) return RATING_BAND;
  return DERIVED_BANDS[fieldId] ?? LAYERS[layerId].bands[bands[0]];
}

/** What the sampler would read at each cell of a window, as codes. */
export function readCells(
  window: CellWindow,
  tiles: ReadonlyMap<string, Tile>,
  { field, time, now }: { field: FieldId; time: number; now: number },
): { codes: Uint16Array; origins: Origin[] } {
  const { frame } = window;
  if (frame.form === "mosaic") {
    const codes = stitchPlane(window, tiles, 0);
    const passOfCell = stitchPlane(window, tiles, MOSAIC_PASS_PLANE);
    return { codes, origins: keepCurrentPasses(frame, codes, passOfCell, now) };
  }
  const codes = readStep(window, fieldTiles(FIELDS[field], window, tiles), field, time);
  return { codes, origins: [{ time: frame.sourceTime, source: frame.source }] };
}

/** Blanks the cells whose pass has aged out, and returns the passes of the rest. */
function keepCurrentPasses(
  { passes }: MosaicFrame,
  codes: Uint16Array,
  passOfCell: Uint16Array,
  now: number,
): Origin[] {
  const isAgedOut = [false, ...passes.map(({ time }) => !isPassCurrent(time, now))];
  const isSeen = isAgedOut.map(() => false);
  for (let cell = 0, count = codes.length, pass = 0, blanks = false; cell < count; cell++) {
    if (passOfCell[cell] !== pass) {
      pass = passOfCell[cell];
      blanks = isAgedOut[pass];
      isSeen[pass] = !blanks;
    }
    if (blanks) codes[cell] = GAP;
  }
  return passes.filter((_, index) => isSeen[index + 1]);
}

function readStep(
  window: CellWindow,
  tiles: ReadonlyMap<string, Tile>,
  fieldId: FieldId,
  time: number,
): Uint16Array {
  const { layerId, bands } = FIELDS[fieldId];
  const { before, share } = stepsAround(window.frame, time);
  if (share === 0 && bands.length === 1)
    return stitchPlane(window, tiles, before * LAYERS[layerId].bands.length + bands[0]);
  const codes = new Uint16Array(window.rows * window.cols);
  blendSteps(window, tiles, fieldId, time, codes);
  return codes;
}

/**
 * Fills a window's cells with a field between two steps: as codes or, in an array of floats, as the
 * sampler's exact values. A gap's cell is left as it was.
 */
export function blendSteps(
  window: CellWindow,
  tiles: ReadonlyMap<string, Tile>,
  fieldId: FieldId,
  time: number,
  cells: Uint16Array | Float64Array,
): void {
  const field = FIELDS[fieldId];
  const { bands } = LAYERS[field.layerId];
  const { before, after, share } = stepsAround(window.frame, time);
  const planeOf = (step: number, band: number) =>
    stitchPlane(window, tiles, step * bands.length + band);
  const [first, second = first] = field.bands.map((index) => ({
    band: bands[index],
    from: planeOf(before, index),
    to: planeOf(after, index),
  }));
  const band = cells instanceof Uint16Array && bandOf(fieldId);
  for (let cell = 0, count = cells.length; cell < count; cell++) {
    if (first.from[cell] === GAP) continue;
    const a = blendCodes(first.band, first.from[cell], first.to[cell], share);
    const b =
      second === first ? a : blendCodes(second.band, second.from[cell], second.to[cell], share);
    const value = field.derive(a, b);
    cells[cell] = band ? quantize(band, value) : value;
  }
}
