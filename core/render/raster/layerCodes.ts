import { copyShared } from "../../ocean/tiles/blocks";
import type { BeforeStep } from "../../util/steps";
import type { LayerRenderer } from "./layerRenderer";
import { carryOver, type KeptCodes } from "./panning";
import {
  areaOf,
  cutOut,
  NO_REACH,
  overlapOf,
  type Patch,
  stripsOf,
  viewOfPatch,
  wholeOf,
  widen,
} from "./patches";
import type { OpenGrid } from "./viewGrid";

/** An image that is being drawn. Its codes are added as each is finished. */
export interface Drawing extends KeptCodes {
  earlier?: KeptCodes;
  beforeStep: BeforeStep;
}

/** A grid's codes over the whole view. */
export function gridCodes(drawing: Drawing, grid: OpenGrid): Promise<Uint16Array> {
  return inStrips(drawing, grid.key, (strip) => grid.codesIn(strip, drawing.beforeStep));
}

/** A layer's codes over the whole view. Only those that the earlier image lacks are worked out. */
export async function layerCodes(
  drawing: Drawing,
  { merge, retouch }: LayerRenderer,
  grids: readonly OpenGrid[],
): Promise<Uint16Array> {
  if (!merge) return gridCodes(drawing, grids[0]);
  const { view, beforeStep } = drawing;
  const mergedKey = [merge.keyIn(view), ...grids.map(({ key }) => key)].join();
  const merged = await inStrips(drawing, mergedKey, async (strip) => {
    const parts = [];
    for (const grid of grids) parts.push(await grid.codesIn(strip, beforeStep));
    await beforeStep(0);
    return merge.apply(parts, viewOfPatch(view, strip));
  });
  if (!retouch) return merged;

  const whole = wholeOf(view);
  const reach = retouch.reachIn(view);
  const key = [mergedKey, retouch.key, reach.rows, reach.cols].join();
  const { codes, missing } = carryOver(drawing.earlier, key, view, reach);
  for (const patch of missing) {
    const around = overlapOf(whole, widen(patch, reach));
    const part = cutOut(whole, merged, around);
    await retouch.apply(part, viewOfPatch(view, around), reach, beforeStep);
    copyShared(
      patch,
      part.length > areaOf(patch) ? cutOut(around, part, patch) : part,
      whole,
      codes,
    );
  }
  drawing.byKey.set(key, codes);
  return codes;
}

async function inStrips(
  { view, byKey, earlier }: Drawing,
  key: string,
  codesIn: (strip: Patch) => Promise<Uint16Array>,
): Promise<Uint16Array> {
  const { codes, missing } = carryOver(earlier, key, view, NO_REACH);
  for (const strip of missing.flatMap((patch) => stripsOf(patch)))
    copyShared(strip, await codesIn(strip), wholeOf(view), codes);
  byKey.set(key, codes);
  return codes;
}
