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
import { type BeforeStep, forEachInSteps } from "../../util/steps";
import { blocksOf, type CellWindow, stitchPlane } from "./window";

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

/** How many blocks are decoded in a step. Rating one block of the bottom takes as long. */
export const BLOCKS_PER_STEP = 12;

interface CellQuery {
  field: FieldId;
  time: number;
  now: number;
}

/** Decodes, in steps, the blocks that `readCells` will need. */
export function decodeCellsAhead(
  window: CellWindow,
  tiles: ReadonlyMap<string, Tile>,
  query: CellQuery,
  beforeStep: BeforeStep,
): Promise<void> {
  const field = FIELDS[query.field];
  const planes = planesOf(window, query);
  const blocks = blocksOf(window, fieldTiles(field, window, tiles));
  const perStep = field.ratedFor ? 1 : Math.ceil(BLOCKS_PER_STEP / planes.length);
  return forEachInSteps(blocks, perStep, beforeStep, ({ tile, block }) =>
    planes.forEach((plane) => tile.codesOf(block, plane)),
  );
}

function planesOf({ frame }: CellWindow, { field, time, now }: CellQuery): number[] {
  if (frame.form === "mosaic") return hasAgedPass(frame, now) ? [0, MOSAIC_PASS_PLANE] : [0];
  const { before, after, share } = stepsAround(frame, time);
  return (share === 0 ? [before] : [before, after]).flatMap((step) =>
    FIELDS[field].bands.map((band) => planeAt(field, step, band)),
  );
}

function planeAt(field: FieldId, step: number, band: number): number {
  return step * LAYERS[FIELDS[field].layerId].bands.length + band;
}

/** What the sampler would read at each cell of a window, as codes. */
export function readCells(
  window: CellWindow,
  tiles: ReadonlyMap<string, Tile>,
  { field, time, now }: CellQuery,
): Uint16Array {
  const { frame } = window;
  if (frame.form !== "mosaic")
    return readStep(window, fieldTiles(FIELDS[field], window, tiles), field, time);
  const codes = stitchPlane(window, tiles, 0);
  if (hasAgedPass(frame, now))
    blankAgedPasses(frame, codes, stitchPlane(window, tiles, MOSAIC_PASS_PLANE), now);
  return codes;
}

function hasAgedPass({ passes }: MosaicFrame, now: number): boolean {
  return passes.some(({ time }) => !isPassCurrent(time, now));
}

function blankAgedPasses(
  { passes }: MosaicFrame,
  codes: Uint16Array,
  passOfCell: Uint16Array,
  now: number,
): void {
  const isAgedOut = [false, ...passes.map(({ time }) => !isPassCurrent(time, now))];
  for (let cell = 0, count = codes.length, pass = 0, blanks = false; cell < count; cell++) {
    if (passOfCell[cell] !== pass) {
      pass = passOfCell[cell];
      blanks = isAgedOut[pass];
    }
    if (blanks) codes[cell] = GAP;
  }
}

function readStep(
  window: CellWindow,
  tiles: ReadonlyMap<string, Tile>,
  fieldId: FieldId,
  time: number,
): Uint16Array {
  const { bands } = FIELDS[fieldId];
  const { before, share } = stepsAround(window.frame, time);
  if (share === 0 && bands.length === 1)
    return stitchPlane(window, tiles, planeAt(fieldId, before, bands[0]));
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
    stitchPlane(window, tiles, planeAt(fieldId, step, band));
  const [first, second = first] = field.bands.map((index) => ({
    band: bands[index],
    from: planeOf(before, index),
    to: planeOf(after, index),
  }));
  const band = cells instanceof Uint16Array && bandOf(fieldId);
  const { band: bandA, from: fromA, to: toA } = first;
  const { band: bandB, from: fromB, to: toB } = second;
  for (let cell = 0, count = cells.length; cell < count; cell++) {
    const code = fromA[cell];
    if (code === GAP) continue;
    const a = blendCodes(bandA, code, toA[cell], share);
    const b = second === first ? a : blendCodes(bandB, fromB[cell], toB[cell], share);
    const value = field.derive(a, b);
    cells[cell] = band ? quantize(band, value) : value;
  }
}
