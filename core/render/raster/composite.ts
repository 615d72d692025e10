import { LRUCache } from "lru-cache";

// A color is one little-endian word, so alpha is its top byte.
const PALETTE_SIZE = 256;

const pairTables = new LRUCache<string, Int32Array>({ max: 2 });

/**
 * Makes the function that blends two or more layers' indices, bottom first, into RGBA bytes. Every
 * pair of the lowest two layers' colors is blended beforehand, so those two cost one lookup.
 */
export function createCompositor(palettes: readonly Uint8Array[]) {
  const [bottom, second, ...above] = palettes.map((palette) => new Int32Array(palette.buffer));
  const key = `${bottom.join()} ${second.join()}`;
  const pairs = pairTables.get(key) ?? blendEveryPair(bottom, second);
  pairTables.set(key, pairs);

  return ([lowest, next, ...rest]: readonly Uint8Array[]): Uint8Array => {
    const pixels = colorsOfPairs(pairs, lowest, next);
    rest.forEach((indices, layer) => layOver(pixels, indices, above[layer]));
    return new Uint8Array(pixels.buffer);
  };
}

function blendEveryPair(bottom: Int32Array, second: Int32Array): Int32Array {
  const pairs = new Int32Array(second.length * PALETTE_SIZE);
  const secondOfPair = new Uint8Array(pairs.length);
  second.forEach((_, index) => {
    pairs.set(bottom, index * PALETTE_SIZE);
    secondOfPair.fill(index, index * PALETTE_SIZE, (index + 1) * PALETTE_SIZE);
  });
  layOver(pairs, secondOfPair, second);
  return pairs;
}

function colorsOfPairs(pairs: Int32Array, lowest: Uint8Array, next: Uint8Array): Int32Array {
  const pixels = new Int32Array(lowest.length);
  for (let at = 0, count = pixels.length | 0, size = PALETTE_SIZE; at < count; at++) {
    pixels[at] = pairs[next[at] * size + lowest[at]];
  }
  return pixels;
}

/**
 * Blends a layer over the pixels. Red and blue blend in one multiplication, with shares out of 128
 * so that it fits.
 */
function layOver(pixels: Int32Array, indices: Uint8Array, colors: Int32Array): void {
  for (let at = 0, count = pixels.length | 0; at < count;) {
    const index = indices[at];
    const top = colors[index];
    const topAlpha = top >>> 24;
    if (topAlpha < 2) {
      while (indices[++at] === index);
      continue;
    }
    // The shares hold for as long as the top's color and the alpha under it do.
    let under = pixels[at];
    const underAlpha = under >>> 24;
    const alpha = topAlpha + (underAlpha * (255 - topAlpha)) / 255;
    const alphaBits = alpha << 24;
    const share = ((topAlpha * 128) / alpha + 0.5) | 0;
    const rest = 128 - share;
    const topRedBlue = (top & 0xff00ff) * share;
    const topGreen = (top & 0xff00) * share;
    do {
      const redBlue = (topRedBlue + (under & 0xff00ff) * rest) & (0xff00ff << 7);
      const green = (topGreen + (under & 0xff00) * rest) & (0xff00 << 7);
      pixels[at] = alphaBits + (redBlue + green) / 128;
    } while (indices[++at] === index && (under = pixels[at]) >>> 24 === underAlpha);
  }
}
