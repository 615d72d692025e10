import { sumBy } from "es-toolkit/math";
import { areaOf, overlapOf, type Patch, type Reach, wholeOf, widen } from "./patches";
import type { RasterView } from "./view";

/** The codes behind an image, kept for the next. A key names all that decides them but the view. */
export interface KeptCodes {
  view: RasterView;
  byKey: Map<string, Uint16Array>;
}

/**
 * Starts a view's codes from an earlier view's, and lists the patches that are left to draw. Pixels
 * within reach of either view's edge are among them, since the edge had a say in those.
 */
export function carryOver(
  earlier: KeptCodes | undefined,
  key: string,
  view: RasterView,
  reach: Reach,
): { codes: Uint16Array; missing: Patch[] } {
  const whole = wholeOf(view);
  const codes = new Uint16Array(areaOf(whole));
  const [held, from, to] = [earlier?.byKey.get(key), earlier?.view.anchor, view.anchor];
  if (!held || !from || from.scale !== to?.scale) return { codes, missing: [whole] };

  const [down, across] = [from.row - to.row, from.col - to.col];
  const shared = overlapOf(whole, { ...whole, firstRow: down, firstCol: across });
  const kept = widen(shared, { rows: down && -reach.rows, cols: across && -reach.cols });
  if (kept.rows <= 0 || kept.cols <= 0) return { codes, missing: [whole] };
  const missing = frameAround(kept, whole);
  if (sumBy(missing, (patch) => areaOf(overlapOf(whole, widen(patch, reach)))) >= codes.length)
    return { codes, missing: [whole] };

  // One copy moves every row. What wraps round from one row to the next lands in a missing patch.
  const shift = down * view.width + across;
  codes.set(
    shift < 0 ? held.subarray(-shift) : held.subarray(0, held.length - shift),
    Math.max(0, shift),
  );
  return { codes, missing };
}

function frameAround(hole: Patch, whole: Patch): Patch[] {
  const [endRow, endCol] = [hole.firstRow + hole.rows, hole.firstCol + hole.cols];
  return [
    { ...whole, rows: hole.firstRow },
    { ...hole, firstCol: 0, cols: hole.firstCol },
    { ...hole, firstCol: endCol, cols: whole.cols - endCol },
    { ...whole, firstRow: endRow, rows: whole.rows - endRow },
  ].filter((patch) => areaOf(patch) > 0);
}
