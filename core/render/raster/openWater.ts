import { codeCount, dequantize, GAP } from "../../ocean/layers";
import { latticeOf, stepsToZero } from "./lattice";
import type { ValueRange } from "./layerRenderer";
import { oncePer } from "./table";
import type { RasterView } from "./view";
import type { ViewGrid } from "./viewGrid";

/** Water narrower than twice this is a bay, a river or a sound. */
const LEAST_SEA_ROOM_NM = 6;
/** The share of the water that a range leaves out at each end, such as a cloud's cold rim. */
const OUTLIERS = 0.002;
/** The fewest readings that describe a view. */
const LEAST_READINGS = 20;

/**
 * The lattice's pixels that are at sea, and those in open water: far from land, or as near to such
 * a point as the land is. That keeps an open coast up to its beach, and leaves out the bays.
 */
const waterPixelsOf = oncePer((view: RasterView) => {
  const { lats, lons, pixels, seaFlags } = latticeOf(view);
  const stepNm = (60 * (view.bounds.north - view.bounds.south)) / lats.length;
  const room = Math.min(lats.length, Math.ceil(LEAST_SEA_ROOM_NM / stepNm));
  const fromLand = stepsToZero(seaFlags(), lons.length);
  const fromOffing = stepsToZero(
    fromLand.map((steps) => (steps > room ? 0 : 1)),
    lons.length,
  );
  const sea: number[] = [];
  const open: number[] = [];
  for (let at = 0; at < pixels.length; at++) {
    if (!fromLand[at]) continue;
    sea.push(pixels[at]);
    if (fromOffing[at] <= room) open.push(pixels[at]);
  }
  return { sea, open };
});

function codesAt(codes: Uint16Array, pixels: readonly number[]): number[] {
  const found: number[] = [];
  for (let at = 0; at < pixels.length; at++) {
    const code = codes[pixels[at]];
    if (code) found.push(code);
  }
  return found;
}

/**
 * The least and greatest value of the open water in view. A view with little open water, such as
 * one of a bay, counts whatever it has. Null if it has nothing.
 */
export function openWaterRange(grid: ViewGrid, view: RasterView): ValueRange | null {
  if (grid.origins.length === 0) return null;
  const { open, sea } = waterPixelsOf(view);
  let found: ArrayLike<number> = codesAt(grid.codes, open);
  if (found.length < LEAST_READINGS) found = codesAt(grid.codes, sea);
  if (found.length === 0) found = grid.codes.filter((code) => code !== GAP);
  if (found.length === 0) return null;

  const counts = new Int32Array(codeCount(grid.band));
  let [low, high] = [found[0], found[0]];
  for (let at = 0; at < found.length; at++) {
    const code = found[at];
    counts[code]++;
    if (code < low) low = code;
    if (code > high) high = code;
  }
  const skipped = found.length < LEAST_READINGS ? 0 : Math.ceil(OUTLIERS * found.length);
  for (let seen = counts[low]; seen <= skipped;) seen += counts[++low];
  for (let seen = counts[high]; seen <= skipped;) seen += counts[--high];
  return { low: dequantize(grid.band, low), high: dequantize(grid.band, high) };
}

/** The share of the sea in view for which a grid has a value. */
export function coveredShare({ codes }: ViewGrid, view: RasterView): number {
  const { sea } = waterPixelsOf(view);
  return codesAt(codes, sea).length / Math.max(1, sea.length);
}
