import { type Color, mixColors, parseColor } from "./colors";
import { areaOf, type Patch } from "./patches";
import { oncePer } from "./table";
import type { RasterView } from "./view";

/** One layer, ready to paint: its codes, and their places in a palette of RGBA bytes. */
export interface IndexedImage {
  codes: Uint16Array;
  indexOfCode: Uint8Array;
  palette: Uint8Array;
  /** Other grids, whose gaps are hatched over the colors. */
  hatched: readonly Uint16Array[];
}

/** The theme's part in an image: its brightness and the colors of gaps. */
export interface Ink {
  brightness: number;
  gap: string;
  gapHatch: string;
}

/**
 * The palette index of the first value. Those below it draw a gap: its ground, the edge of a hatch
 * line, and the line.
 */
export const FIRST_SHADE = 3;
export const MAX_SHADES = 256 - FIRST_SHADE;

const HATCH = [2, 1, 0, 0, 0, 0, 0, 1];
const HALF_SIZE_HATCH = [2, 0, 0, 0];
/**
 * The opacity of a gap's ground. The layers beneath show through a gap, and so does land beyond the
 * bundled chart.
 */
const GAP_GROUND_ALPHA = 0.4;

/** The palette index of each pixel in a strip of whole rows. */
export function paintStrip(view: RasterView, image: IndexedImage, strip: Patch): Uint8Array {
  const start = strip.firstRow * view.width;
  const partOf = (codes: Uint16Array) => codes.subarray(start, start + areaOf(strip));
  const lines = hatchLinesOf(view);
  const indices = new Uint8Array(areaOf(strip));
  for (let row = 0; row < strip.rows; row++)
    indices.set(lines[(strip.firstRow + row) % lines.length], row * view.width);
  paintCodes(indices, partOf(image.codes), image.indexOfCode);
  for (const codes of image.hatched) hatchGaps(view, strip, indices, partOf(codes));
  return indices;
}

const hatchLinesOf = oncePer(({ width, isHalfSize }: RasterView) => {
  const pattern = isHalfSize ? HALF_SIZE_HATCH : HATCH;
  const stripe = new Uint8Array(width + pattern.length).map((_, x) => pattern[x % pattern.length]);
  return pattern.map((_, shift) => stripe.subarray(shift, shift + width));
});

/**
 * Gives each pixel that has a code its index. An array's every use is dear where there is no JIT,
 * so pixels are read and written in pairs, and a pair like the last is not looked up again.
 */
function paintCodes(indices: Uint8Array, codes: Uint16Array, indexOfCode: Uint8Array): void {
  const count = codes.length >> 1;
  const codePairs = new Int32Array(codes.buffer, codes.byteOffset, count);
  const indexPairs = new Uint16Array(indices.buffer, 0, count);
  for (let at = 0, lastPair = NaN, painted = 0; at < count; at++) {
    const pair = codePairs[at];
    if (pair === lastPair) indexPairs[at] = painted;
    else if (pair) {
      const first = pair & 0xffff;
      const second = pair >>> 16;
      if (!first) indices[2 * at + 1] = indexOfCode[second];
      else if (!second) indices[2 * at] = indexOfCode[first];
      else {
        indexPairs[at] = painted = indexOfCode[first] + 256 * indexOfCode[second];
        lastPair = pair;
      }
    }
  }
  if (codes[2 * count]) indices[2 * count] = indexOfCode[codes[2 * count]];
}

/** Draws hatch lines over a painted strip wherever `codes` has a gap. */
function hatchGaps(
  { width, isHalfSize }: RasterView,
  { firstRow, rows }: Patch,
  indices: Uint8Array,
  codes: Uint16Array,
): void {
  const { length, 0: line } = isHalfSize ? HALF_SIZE_HATCH : HATCH;
  for (let y = 0; y < rows; y++) {
    const first = y * width + ((length - ((firstRow + y) % length)) % length);
    for (let pixel = first, end = (y + 1) * width; pixel < end; pixel += length) {
      if (codes[pixel]) continue;
      indices[pixel] = line;
      if (!isHalfSize && pixel + 1 < end && !codes[pixel + 1]) indices[pixel + 1] = line;
    }
  }
}

/**
 * Builds a layer's palette. Opacity is baked in, because Google's map ignores an overlay's own on
 * Android.
 */
export function paletteOf(
  shades: readonly Color[],
  opacity: { shades: number; gaps: number },
  ink: Ink,
): Uint8Array {
  const palette = new Uint8ClampedArray(4 * (FIRST_SHADE + shades.length));
  const put = (index: number, color: Color, brightness: number, alpha: number) => {
    palette[4 * index] = color[0] * brightness;
    palette[4 * index + 1] = color[1] * brightness;
    palette[4 * index + 2] = color[2] * brightness;
    palette[4 * index + 3] = color[3] * alpha * 255;
  };
  const ground = parseColor(ink.gap);
  ground[3] = GAP_GROUND_ALPHA;
  const line = parseColor(ink.gapHatch);
  [ground, mixColors(ground, line, 0.5), line].forEach((color, index) =>
    put(index, color, 1, opacity.gaps),
  );
  shades.forEach((color, shade) => put(FIRST_SHADE + shade, color, ink.brightness, opacity.shades));
  return new Uint8Array(palette.buffer);
}
