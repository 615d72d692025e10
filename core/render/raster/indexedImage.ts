import { type Color, mixColors, parseColor } from "./colors";
import type { RasterView } from "./view";

/** One layer, drawn: an index for each pixel into a palette of RGBA bytes. */
export interface IndexedImage {
  indices: Uint8Array;
  palette: Uint8Array;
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
const DRAFT_HATCH = [2, 0, 0, 0];
/**
 * The opacity of a gap's ground. The layers beneath show through a gap, and so does land beyond the
 * bundled chart.
 */
const GAP_GROUND_ALPHA = 0.4;

/** Hatches the view, then gives each pixel that has a code the index that the table holds for it. */
export function paintCodes(
  { width, height, isDraft }: RasterView,
  codes: Uint16Array,
  indexOfCode: Uint8Array,
): { indices: Uint8Array; hasData: boolean } {
  const pattern = isDraft ? DRAFT_HATCH : HATCH;
  const stripe = new Uint8Array(width + pattern.length).map((_, x) => pattern[x % pattern.length]);
  const lines = pattern.map((_, shift) => stripe.subarray(shift, shift + width));
  const indices = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) indices.set(lines[y % lines.length], y * width);

  let hasData = false;
  for (let pixel = 0, count = indices.length; pixel < count; pixel++) {
    const code = codes[pixel];
    if (code) {
      indices[pixel] = indexOfCode[code];
      hasData = true;
    }
  }
  return { indices, hasData };
}

/** Draws hatch lines over a painted image wherever `codes` has a gap. */
export function hatchGaps(
  { width, height, isDraft }: RasterView,
  indices: Uint8Array,
  codes: Uint16Array,
): void {
  const { length, 0: line } = isDraft ? DRAFT_HATCH : HATCH;
  for (let y = 0; y < height; y++) {
    const first = y * width + ((length - (y % length)) % length);
    for (let pixel = first, end = (y + 1) * width; pixel < end; pixel += length) {
      if (codes[pixel]) continue;
      indices[pixel] = line;
      if (!isDraft && pixel + 1 < end && !codes[pixel + 1]) indices[pixel + 1] = line;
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
