import { bearingOfVector } from "../../geo";
import { type Band, dequantize, quantize } from "../../ocean/layers";
import { rowOf } from "../../ocean/tiles/blocks";
import { RADIANS_PER_DEGREE } from "../../util/math";
import type { Patch } from "./patches";
import type { RasterView } from "./view";
import type { WindowCells } from "./window";

// A gap is code 0. These loops run once per pixel with no JIT, so they test for it directly,
// and leave it to the array to drop a fraction.

/** Where each of a view's rows, or columns, falls among a window's cells. */
interface Axis {
  /** The pixels that fall inside the window. */
  start: number;
  end: number;
  nearest: Int32Array;
  /** The cell on the pixel's other side, and its share of the blend. */
  other: Int32Array;
  share: Float32Array;
}

function axisOf(pixels: Float64Array, origin: number, step: number, first: number, cells: number) {
  const count = pixels.length;
  const nearest = new Int32Array(count);
  const other = new Int32Array(count);
  const share = new Float32Array(count);
  let start = count;
  let end = 0;
  for (let pixel = 0; pixel < count; pixel++) {
    const position = (pixels[pixel] - origin) / step;
    const cell = Math.floor(position + 0.5) - first;
    if (cell < 0 || cell >= cells) continue;
    const offset = position - first - cell;
    const neighbor = offset < 0 ? cell - 1 : cell + 1;
    nearest[pixel] = cell;
    other[pixel] = neighbor < 0 || neighbor >= cells ? cell : neighbor;
    share[pixel] = offset < 0 ? -offset : offset;
    if (pixel < start) start = pixel;
    end = pixel + 1;
  }
  return { start, end, nearest, other, share };
}

function axesOf({ lattice, firstRow, firstCol, rows, cols }: WindowCells, view: RasterView) {
  return {
    down: axisOf(view.latitudes, lattice.south, lattice.latStep, firstRow, rows),
    across: axisOf(view.longitudes, lattice.west, lattice.lonStep, firstCol, cols),
  };
}

/** The pixels of a view that a window has cells for. */
export function pixelsOver(window: WindowCells, view: RasterView): Patch {
  const { down, across } = axesOf(window, view);
  return {
    firstRow: down.start,
    firstCol: across.start,
    rows: Math.max(0, down.end - down.start),
    cols: Math.max(0, across.end - across.start),
  };
}

/**
 * Resamples a window to the view's pixels. Each takes the cell under its center, as the sampler
 * does.
 */
export function resampleNearest(window: WindowCells, codes: Uint16Array, view: RasterView) {
  const { width, height } = view;
  const { down, across } = axesOf(window, view);
  const pixels = new Uint16Array(width * height);
  const { nearest } = down;
  const firsts: number[] = [];
  for (let y = down.start, row = -1; y < down.end; y++) {
    if (nearest[y] !== row) firsts.push(y);
    row = nearest[y];
  }
  // A short last group does the first line again.
  const lineAt = (at: number) => rowOf(pixels, (firsts[at] ?? down.start) * width, width);
  const rowAt = (at: number) =>
    rowOf(codes, nearest[firsts[at] ?? down.start] * window.cols, window.cols);
  for (let at = 0; at < firsts.length; at += 4) pickFourLines(at, lineAt, rowAt, across);
  for (let y = down.start + 1; y < down.end; y++) {
    if (nearest[y] === nearest[y - 1]) pixels.copyWithin(y * width, (y - 1) * width, y * width);
  }
  return pixels;
}

/** Fills four lines from their rows of cells at once, so that they share each lookup of a column. */
function pickFourLines(
  first: number,
  lineAt: (at: number) => Uint16Array,
  rowAt: (at: number) => Uint16Array,
  { start, end, nearest }: Axis,
): void {
  const lineA = lineAt(first);
  const lineB = lineAt(first + 1);
  const lineC = lineAt(first + 2);
  const lineD = lineAt(first + 3);
  const rowA = rowAt(first);
  const rowB = rowAt(first + 1);
  const rowC = rowAt(first + 2);
  const rowD = rowAt(first + 3);
  for (let x = start | 0, stop = end | 0, col = -1, a = 0, b = 0, c = 0, d = 0; x < stop; x++) {
    const next = nearest[x];
    if (next !== col) {
      col = next;
      a = rowA[col];
      b = rowB[col];
      c = rowC[col];
      d = rowD[col];
    }
    if (!(a || b || c || d)) continue;
    lineA[x] = a;
    lineB[x] = b;
    lineC[x] = c;
    lineD[x] = d;
  }
}

/**
 * Resamples bilinearly, for display. A pixel over a gap stays a gap, and no gap is blended into a
 * value.
 */
export function resampleSmooth(window: WindowCells, codes: Uint16Array, view: RasterView) {
  const { width, height } = view;
  const { down, across } = axesOf(window, view);
  const { start, end } = across;
  const stretched: Uint16Array[] = new Array(window.rows);
  const rowAt = (row: number) =>
    (stretched[row] ??= stretchRow(rowOf(codes, row * window.cols, window.cols), across));
  const pixels = new Uint16Array(width * height);
  const lineAt = (y: number) => rowOf(pixels, y * width, width);
  const { nearest, other, share } = down;
  for (let y = down.start; y < down.end; y++) {
    const nearRow = rowAt(nearest[y]);
    const otherRow = rowAt(other[y]);
    const line = lineAt(y);
    const part = share[y];
    // Two lines between the same rows share their lookups.
    const isTwin = y + 1 < down.end && nearest[y + 1] === nearest[y] && other[y + 1] === other[y];
    const twin = isTwin && lineAt(++y);
    const twinPart = share[y];
    for (let x = start | 0, stop = end | 0; x < stop; x++) {
      const near = nearRow[x];
      if (!near) continue;
      const rise = (otherRow[x] || near) - near;
      line[x] = near + rise * part + 0.5;
      if (twin) twin[x] = near + rise * twinPart + 0.5;
    }
  }
  return pixels;
}

function stretchRow(row: Uint16Array, { start, end, nearest, other, share }: Axis) {
  const pixels = new Uint16Array(end);
  for (let x = start | 0, stop = end | 0; x < stop; x++) {
    const near = row[nearest[x]];
    if (near) pixels[x] = near + ((row[other[x]] || near) - near) * share[x] + 0.5;
  }
  return pixels;
}

/**
 * The scale of a unit vector's components. They are coded as (2 + component) × UNIT, so never as
 * the 0 of a gap.
 */
const UNIT = 10_000;
const ZERO = 2 * UNIT;

/** Smooths bearings by their components, since halfway from 350° to 10° is north and not south. */
export function smoothBearings(
  band: Band,
  codes: Uint16Array,
  smooth: (codes: Uint16Array) => Uint16Array,
): Uint16Array {
  const [easts, norths] = [Math.sin, Math.cos].map((part) =>
    smooth(
      codes.map((code) => code && ZERO + UNIT * part(dequantize(band, code) * RADIANS_PER_DEGREE)),
    ),
  );
  return easts.map(
    (east, pixel) => east && quantize(band, bearingOfVector(east - ZERO, norths[pixel] - ZERO)),
  );
}
