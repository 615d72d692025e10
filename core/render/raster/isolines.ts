import type { ScreenPoint } from "../../geo/viewport";
import { dequantize, quantize } from "../../ocean/layers";
import { clamp, lerp } from "../../util/math";
import type { RasterView } from "./view";
import type { ViewGrid } from "./viewGrid";

/** A line along which a field has one value, in the pixels of its view. */
export interface Isoline {
  value: number;
  points: ScreenPoint[];
}

/**
 * The crossing that follows each along a line. A crossing lies between two neighboring pixels, and is
 * numbered `lower * pixelCount + higher`.
 */
type Links = Map<number, number>;

const NO_RANK = -1;

/**
 * Traces the lines of some values, which must ascend, through a grid. A line ends at a gap and at the
 * view's edge. d3-contour knows no gaps, and takes a pass over the grid for each value.
 */
export function traceIsolines(
  grid: ViewGrid,
  { width }: RasterView,
  values: readonly number[],
): Isoline[] {
  const { band, codes } = grid;
  function pointAt(crossing: number, value: number): ScreenPoint {
    const lower = Math.floor(crossing / codes.length);
    const higher = crossing % codes.length;
    const low = dequantize(band, codes[lower]);
    const share = (value - low) / (dequantize(band, codes[higher]) - low);
    return {
      x: lerp(lower % width, higher % width, share) + 0.5,
      y: lerp(Math.floor(lower / width), Math.floor(higher / width), share) + 0.5,
    };
  }

  const links = linkCrossings(rankPixels(grid, values), width, values.length);
  return values.flatMap((value, index) =>
    followLinks(links[index]).map((crossings) => ({
      value,
      points: crossings.map((crossing) => pointAt(crossing, value)),
    })),
  );
}

/** How many of the values each pixel reaches. */
function rankPixels({ band, codes }: ViewGrid, values: readonly number[]): Int16Array {
  const leastCodes = values.map((value) => {
    const code = quantize(band, clamp(value, band.min, band.max));
    return dequantize(band, code) < value ? code + 1 : code;
  });
  const ranks = new Int16Array(codes.length).fill(NO_RANK);
  for (let pixel = 0, rank = 0; pixel < codes.length; pixel++) {
    const code = codes[pixel];
    if (!code) continue;
    while (code >= leastCodes[rank]) rank++;
    while (code < leastCodes[rank - 1]) rank--;
    ranks[pixel] = rank;
  }
  return ranks;
}

/** Marching squares: going clockwise round four pixels, each rise past a value links to the next fall. */
function linkCrossings(ranks: Int16Array, width: number, valueCount: number): Links[] {
  const links = Array.from({ length: valueCount }, (): Links => new Map());
  for (let pixel = 0, end = ranks.length - width - 1; pixel < end; pixel++) {
    const a = ranks[pixel];
    const b = ranks[pixel + 1];
    const c = ranks[pixel + width + 1];
    const d = ranks[pixel + width];
    if ((a === b && a === c && a === d) || (pixel + 1) % width === 0) continue;
    const least = Math.min(a, b, c, d);
    if (least === NO_RANK) continue;

    const corners = [pixel, pixel + 1, pixel + width + 1, pixel + width];
    for (let index = least, most = Math.max(a, b, c, d); index < most; index++) {
      for (let rise = 0; rise < 4; rise++) {
        if (ranks[corners[rise]] > index || ranks[corners[(rise + 1) % 4]] <= index) continue;
        let fall = rise + 2;
        while (ranks[corners[fall % 4]] > index) fall++;
        links[index].set(
          corners[rise] * ranks.length + corners[(rise + 1) % 4],
          corners[fall % 4] * ranks.length + corners[(fall - 1) % 4],
        );
      }
    }
  }
  return links;
}

/** Uses up the links to make lines: first those with two ends, then the rings. */
function followLinks(links: Links): number[][] {
  const reached = new Set(links.values());
  const crossings = [...links.keys()];
  const lines = [];
  for (const start of crossings.filter((one) => !reached.has(one)).concat(crossings)) {
    if (!links.has(start)) continue;
    const line = [start];
    for (let at = start; links.has(at); at = line[line.length - 1]) {
      line.push(links.get(at)!);
      links.delete(at);
    }
    lines.push(line);
  }
  return lines;
}
