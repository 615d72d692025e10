import { ownBoundsOf } from "../../ocean/tiles";
import { copyShared } from "../../ocean/tiles/blocks";
import { areaOf, cutOut, overlapOf, type Patch, patchWithin, wholeOf } from "./patches";
import { pixelsOver } from "./resample";
import type { RasterView } from "./view";
import type { CellWindow } from "./window";

/**
 * Joins windows that were resampled to one view, best first. As in the sampler, a pixel comes from
 * its own region if that has a value, and otherwise from the first that has.
 */
export function joinRegions(
  parts: readonly { window: CellWindow; pixels: Uint16Array }[],
  view: RasterView,
): Uint16Array {
  if (parts.length === 1) return parts[0].pixels;
  const whole = wholeOf(view);
  const codes = new Uint16Array(areaOf(whole));
  const placed = parts.map((part) => ({ ...part, patch: pixelsOver(part.window, view) }));
  for (const { patch, pixels } of [...placed].reverse())
    copyShared(patch, cutOut(whole, pixels, patch), whole, codes);

  // Only where windows overlap is there a choice to make, pixel by pixel.
  const overlaps = placed
    .flatMap((part, rank) =>
      placed.flatMap(({ patch }, otherRank) =>
        rank === otherRank
          ? []
          : { ...part, patch: overlapOf(part.patch, patch), isUnder: rank > otherRank },
      ),
    )
    .filter(({ patch }) => areaOf(patch) > 0);
  for (const { patch, pixels, isUnder } of overlaps) {
    if (isUnder) copyValues(pixels, codes, patch, view.width, "intoGaps");
  }
  for (const { patch, pixels, window } of overlaps.reverse()) {
    const own = ownBoundsOf(window.frame.regionId);
    if (own)
      copyValues(pixels, codes, overlapOf(patch, patchWithin(view, own)), view.width, "overAll");
  }
  return codes;
}

/** Copies a patch, all but its gaps. */
function copyValues(
  from: Uint16Array,
  to: Uint16Array,
  patch: Patch,
  width: number,
  where: "intoGaps" | "overAll",
): void {
  const keepsValues = where === "intoGaps";
  for (let y = patch.firstRow; y < patch.firstRow + patch.rows; y++) {
    for (let pixel = y * width + patch.firstCol, end = pixel + patch.cols; pixel < end; pixel++) {
      if (keepsValues && to[pixel]) continue;
      const code = from[pixel];
      if (code) to[pixel] = code;
    }
  }
}
