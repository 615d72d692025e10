import type { IndexedImage } from "./indexedImage";
import { indexedPng, rgbaPng } from "./png";
import type { RasterView } from "./view";

/** Blends the layers' images, bottom first, into one PNG. */
export function compositeImages(
  view: RasterView,
  [bottom, ...above]: readonly IndexedImage[],
): Uint8Array {
  if (above.length === 0) return indexedPng(view, bottom.indices, bottom.palette);
  const pixels = colorsOf(bottom);
  for (const indexedImage of above) layOver(pixels, indexedImage);
  return rgbaPng(view, new Uint8Array(pixels.buffer));
}

/** An image's colors as one little-endian word per pixel, so alpha is the top byte. */
function colorsOf({ indices, palette }: IndexedImage): Int32Array {
  const colors = new Int32Array(palette.buffer);
  const pixels = new Int32Array(indices.length);
  for (let at = 0, count = pixels.length; at < count; at++) pixels[at] = colors[indices[at]];
  return pixels;
}

/**
 * Blends an image over the pixels. Red and blue blend in one multiplication, with shares out of 128
 * so that it fits.
 */
function layOver(pixels: Int32Array, { indices, palette }: IndexedImage): void {
  const colors = new Int32Array(palette.buffer);
  const opaque = 255 << 24;
  for (let at = 0, count = pixels.length; at < count; at++) {
    const top = colors[indices[at]];
    const topAlpha = top >>> 24;
    if (topAlpha < 2) continue;
    const under = pixels[at];
    let share = (topAlpha + 1) >> 1;
    let alphaBits = opaque;
    if ((under & opaque) !== opaque) {
      const alpha = topAlpha + ((under >>> 24) * (255 - topAlpha)) / 255;
      share = ((topAlpha * 128) / alpha + 0.5) | 0;
      alphaBits = alpha << 24;
    }
    const rest = 128 - share;
    const redBlue = ((top & 0xff00ff) * share + (under & 0xff00ff) * rest) & (0xff00ff << 7);
    const green = ((top & 0xff00) * share + (under & 0xff00) * rest) & (0xff00 << 7);
    pixels[at] = alphaBits | ((redBlue | green) >> 7);
  }
}
