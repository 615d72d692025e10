import { boundsContain, type LatLon } from "@core/geo";
import { fromScreen, toScreen, type Viewport } from "@core/geo/viewport";
import { isPassCurrent } from "@core/ocean/sampling";
import type { BreakLine } from "@core/ocean/tiles";
import simplify from "simplify-js";

/**
 * The most break lines drawn for a layer. Each takes two native shapes, and more would be clutter.
 */
export const MAX_BREAKS_IN_VIEW = 30;
const TOLERANCE_PT = 0.6;

/** The breaks worth drawing: current, in view, and the longest and sharpest first. */
export function breaksInView<Line extends BreakLine>(
  lines: readonly Line[],
  viewport: Viewport,
  now: number,
): Line[] {
  const isInView = (point: LatLon) => boundsContain(viewport.bounds, point);
  return lines
    .filter(({ time }) => isPassCurrent(time, now))
    .map((line) => ({ line, merit: (0.5 + line.strength) * lengthOf(line.points, isInView) }))
    .filter(({ merit }) => merit > 0)
    .sort((a, b) => b.merit - a.merit)
    .slice(0, MAX_BREAKS_IN_VIEW)
    .map(({ line }) => ({ ...line, points: simplifyLine(line.points, viewport) }));
}

/** The length of the part of a line that counts, in degrees, which is exact enough for ranking. */
function lengthOf(points: readonly LatLon[], counts: (point: LatLon) => boolean): number {
  let length = 0;
  for (let at = 1; at < points.length; at++) {
    const from = points[at - 1];
    const to = points[at];
    if (counts(from) || counts(to)) length += Math.hypot(to.lat - from.lat, to.lon - from.lon);
  }
  return length;
}

function simplifyLine(points: readonly LatLon[], viewport: Viewport): LatLon[] {
  const onScreen = points.map((point) => toScreen(viewport, point));
  return simplify(onScreen, TOLERANCE_PT).map((kept) => fromScreen(viewport, kept));
}
