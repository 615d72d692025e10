import { scoringFields, type SurfaceField } from "../fishScore";
import { codeCount, dequantize, quantize } from "../layers";
import { clamp } from "../math";
import type { Species } from "../species";
import { WATER_VARIABLES, waterFields, type WaterVector } from "../waterMatch";
import { type Color, mixColors, shadesOf } from "./colors";
import { bonusRuns } from "./feeding";
import { matchView } from "./matchView";
import { FIRST_SHADE, MAX_SHADES } from "./plate";
import { scoreView } from "./scoreView";
import { oncePer } from "./table";
import type { RasterView } from "./view";
import type { GridRequest, ViewGrid } from "./viewGrid";

export interface Range {
  low: number;
  high: number;
}

/** Something that can be drawn: the grids that it needs, and how they become colors. */
export interface Subject {
  requests: GridRequest[];
  /** Whether a pixel with no code is hatched, or just left blank. */
  isHatched: boolean;
  shade(grids: ViewGrid[], view: RasterView): Shading;
}

interface Shading {
  codes: Uint8Array | Uint16Array;
  indexOfCode: Uint8Array;
  shades: Color[];
  /** The values at the two ends of the ramp. */
  range: Range;
}

type Ramp = readonly string[];

const PERCENT: Range = { low: 0, high: 100 };
/** What a doubtful score fades toward, and how far. */
const FADED: Color = [226, 230, 235, 1];
const FADE = 0.78;
/** The share of a view that a fitted range leaves out at each end: a hot bay, a cloud's cold rim. */
const OUTLIERS = 0.01;
/** Every so many pixels are counted. A prime, so that they do not fall in columns. */
const FIT_STRIDE = 23;

const fineShadesOf = oncePer((ramp: Ramp) => shadesOf(ramp, MAX_SHADES));
const percentShadesOf = oncePer((ramp: Ramp) => {
  const shades = shadesOf(ramp, 101);
  return [...shades, ...shades.map((shade) => mixColors(shade, FADED, FADE))];
});
const INDEX_OF_PERCENT_CODE = new Uint8Array(MAX_SHADES).map((_, code) => FIRST_SHADE + code - 1);

/** `range` is fixed, or is chosen from the range of the values in view. */
export function fieldSubject(
  request: Omit<GridRequest, "isSmooth">,
  ramp: Ramp,
  range: Range | ((inView: Range) => Range),
): Subject {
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

function rangeIn({ band, codes }: ViewGrid): Range {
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

export function heatmapSubject(
  { species, surface, time }: { species: Species; surface: SurfaceField; time: number },
  ramp: Ramp,
): Subject {
  const fields = scoringFields(species, surface);
  return {
    requests: fields.map((field) => ({ field, time })),
    isHatched: true,
    shade(grids, view) {
      const byField = Object.fromEntries(fields.map((field, at) => [field, grids[at].codes]));
      return percentShading(scoreView(species, surface, byField, bonusRuns(view, time)), ramp);
    },
  };
}

export function matchSubject(
  { vector, surface, time }: { vector: WaterVector; surface: SurfaceField; time: number },
  ramp: Ramp,
): Subject {
  return {
    requests: WATER_VARIABLES.map((id) => ({ field: waterFields(surface)[id], time })),
    isHatched: false,
    shade(grids) {
      const codes = grids.map((grid) => grid.codes);
      return percentShading(matchView(vector, codes), ramp);
    },
  };
}

function percentShading(codes: Uint8Array, ramp: Ramp): Shading {
  const shades = percentShadesOf(ramp);
  return { codes, indexOfCode: INDEX_OF_PERCENT_CODE, shades, range: PERCENT };
}
