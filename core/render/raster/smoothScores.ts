import { range } from "es-toolkit/math";
import { RADIANS_PER_DEGREE } from "../../util/math";
import { type BeforeStep, forEachInSteps } from "../../util/steps";
import { NO_REACH, PIXELS_PER_STEP, type Reach } from "./patches";
import { SCORE_KINDS } from "./scoreView";
import { pixelsAcross, type RasterView } from "./view";

/** A layer's cell in degrees, for each kilometer of its nominal resolution. */
const DEGREES_PER_KM = 0.01;
/** The narrowest cell that shows as a block. The map's own scaling softens smaller ones. */
const LEAST_BLOCK_PX = 3;

/** Half a cell in pixels, if cells are large enough to need smoothing. */
export function smoothingReach(view: RasterView, cellKm: number): Reach {
  const { width, height, fullWidth, latitudes } = view;
  const cellWidth = (pixelsAcross(view, cellKm * DEGREES_PER_KM) * width) / fullWidth;
  if (cellWidth < LEAST_BLOCK_PX) return NO_REACH;
  const cellHeight = cellWidth / Math.cos(latitudes[height >> 1] * RADIANS_PER_DEGREE);
  return { rows: cellHeight >> 1, cols: cellWidth >> 1 };
}

/**
 * Blends scored pixels between cells, in place and for display only. A mean over one cell's width
 * keeps the score at each cell's center and runs straight between centers. Gaps stay gaps, and
 * doubtful scores never mix with trusted ones.
 */
export async function smoothScores(
  scores: Uint16Array,
  { width, height }: RasterView,
  { rows, cols }: Reach,
  beforeStep: BeforeStep,
): Promise<void> {
  if (cols === 0) return;
  const across = new Uint16Array(scores.length);
  const linesPerStep = Math.ceil(PIXELS_PER_STEP / Math.max(width + cols, height + rows));
  await forEachInSteps(range(height), linesPerStep, beforeStep, (y) =>
    smoothLine(scores, across, y * width, 1, width, cols),
  );
  await forEachInSteps(range(width), linesPerStep, beforeStep, (x) =>
    smoothLine(across, scores, x, width, height, rows),
  );
}

/** A running mean along a row or column, over each run of one kind of score by itself. */
function smoothLine(
  source: Uint16Array,
  target: Uint16Array,
  start: number,
  stride: number,
  count: number,
  reach: number,
): void {
  const { doubtful } = SCORE_KINDS;
  const step = stride | 0;
  const end = (start + count * step) | 0;
  const span = (reach * step) | 0;
  const behind = span + step;
  const share = 1 / (2 * reach + 1);
  for (let first = start | 0; first < end; first += step) {
    const firstCode = source[first];
    if (!firstCode) continue;
    const least = firstCode < doubtful ? 1 : doubtful;
    const most = least + 100;
    // The window's head runs ahead of the pixel that it writes. Past either end, the run's end repeats.
    let total = firstCode * (2 * reach + 1) + reach + 0.5;
    let last = end - step;
    for (let at = first - span, code = firstCode; at <= last; at += step) {
      // Most pixels have their whole window inside the run, and need no other test.
      if (at - behind > first && at + span <= last) {
        for (const stop = last - span; at <= stop; at += step) {
          const next = source[at + span];
          if (next < least || next > most) break;
          total += next - source[at - behind];
          target[at] = total * share;
        }
        code = source[at + span - step];
      }
      const head = at + span;
      if (head <= last) {
        const next = source[head];
        if (next >= least && next <= most) code = next;
        else last = head - step;
      }
      const tail = at - behind;
      total += code - (tail > first ? source[tail] : firstCode);
      if (at >= first) target[at] = total * share;
    }
    first = last;
  }
}
