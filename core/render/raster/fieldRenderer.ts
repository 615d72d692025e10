import { codeCount, dequantize, quantize } from "../../ocean/layers";
import { clamp } from "../../util/math";
import { shadesOf } from "./colors";
import { FIRST_SHADE, MAX_SHADES } from "./indexedImage";
import type { LayerRenderer, Ramp, ValueRange } from "./layerRenderer";
import { oncePer } from "./table";
import type { GridRequest, ViewGrid } from "./viewGrid";

/** The share of a view that a fitted range leaves out at each end: a hot bay, a cloud's cold rim. */
const OUTLIERS = 0.01;
/**
 * The step between the pixels that a fitted range counts. It is a prime, so that they do not fall
 * in columns.
 */
const FIT_STRIDE = 23;

const fineShadesOf = oncePer((ramp: Ramp) => shadesOf(ramp, MAX_SHADES));

/**
 * Creates the renderer of one field. `range` is fixed, or is chosen from the range of the values in
 * view.
 */
export function fieldRenderer(
  request: Omit<GridRequest, "isSmooth">,
  ramp: Ramp,
  range: ValueRange | ((inView: ValueRange) => ValueRange),
): LayerRenderer {
  return {
    requests: [{ ...request, isSmooth: true }],
    isHatched: true,
    shade([grid]) {
      const { band, codes } = grid;
      const ends = typeof range === "function" ? range(rangeIn(grid)) : range;
      const [low, high] = [ends.low, ends.high].map((value) =>
        quantize(band, clamp(value, band.min, band.max)),
      );
      const indexOfCode = new Uint8Array(codeCount(band))
        .fill(FIRST_SHADE)
        .fill(FIRST_SHADE + MAX_SHADES - 1, high);
      for (let code = low; code < high; code++) {
        indexOfCode[code] += Math.round(((code - low) / (high - low)) * (MAX_SHADES - 1));
      }
      return { codes, indexOfCode, shades: fineShadesOf(ramp), range: ends };
    },
  };
}

function rangeIn({ band, codes }: ViewGrid): ValueRange {
  const counts = new Int32Array(codeCount(band));
  const stride = FIT_STRIDE;
  for (let pixel = 0, end = codes.length; pixel < end; pixel += stride) counts[codes[pixel]]++;
  const skipped = OUTLIERS * (Math.ceil(codes.length / stride) - counts[0]);
  let low = 1;
  let high = counts.length - 1;
  for (let seen = counts[low]; seen <= skipped && low < high;) seen += counts[++low];
  for (let seen = counts[high]; seen <= skipped && low < high;) seen += counts[--high];
  return { low: dequantize(band, low), high: dequantize(band, high) };
}
