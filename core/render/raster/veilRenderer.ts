import { quantize } from "../../ocean/layers";
import { clamp } from "../../util/math";
import { bandOf } from "./cells";
import type { Color } from "./colors";
import { FIRST_SHADE } from "./indexedImage";
import type { LayerRenderer, ValueRange } from "./layerRenderer";
import type { GridRequest } from "./viewGrid";

/** The values of one field that "Show only" keeps. */
export type WaterLimit = Pick<GridRequest, "field" | "passTime"> & { range: ValueRange };

const INSIDE = 1;
const OUTSIDE = 2;
const INDEX_OF_CODE = Uint8Array.of(0, FIRST_SHADE, FIRST_SHADE + 1);
const SHADES: Color[] = [
  [0, 0, 0, 0],
  [176, 185, 196, 0.92],
];

/**
 * Creates the gray veil over all water that is outside any of the limits. Water with a gap is not
 * known to be inside, so it is veiled too, and hatched.
 */
export function veilRenderer(limits: readonly WaterLimit[]): LayerRenderer {
  return {
    requests: limits.map(({ field, passTime }) => ({ field, passTime, isSmooth: true })),
    isHatched: true,
    hatchedFields: limits.map(({ field }) => field),
    merge: {
      keyIn: () => JSON.stringify(limits),
      apply(grids, view) {
        const veil = new Uint16Array(view.width * view.height).fill(INSIDE);
        limits.forEach(({ field, range }, at) => {
          const band = bandOf(field);
          const codeOf = (value: number) => quantize(band, clamp(value, band.min, band.max));
          veilOutside(veil, grids[at], codeOf(range.low), codeOf(range.high));
        });
        return veil;
      },
    },
    shade: () => ({ indexOfCode: INDEX_OF_CODE, shades: SHADES, range: { low: 0, high: 1 } }),
  };
}

function veilOutside(veil: Uint16Array, codes: Uint16Array, low: number, high: number): void {
  for (let pixel = 0, count = veil.length, outside = OUTSIDE; pixel < count; pixel++) {
    const code = codes[pixel];
    if (code < low || code > high) veil[pixel] = outside;
  }
}
