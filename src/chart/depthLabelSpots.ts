import type { Outline } from "@core/chart/view";
import { boundsContain, type LatLon } from "@core/geo";
import { toScreen, type Viewport, zoomOf } from "@core/geo/viewport";
import { lerp } from "@core/util/math";

/** How many contours get labels, largest first. A label would hide a small one. */
const LABELED_CONTOURS = 24;
/** The least distance between depth labels, in points on screen. */
const SPACING = { sameDepth: 300, otherDepth: 56 };
/** Degrees between the lines of a lattice at zoom 0: 50 to 100 points on screen at any zoom. */
const LATTICE_AT_ZOOM_0 = 70;

interface Spot {
  point: LatLon;
  fathoms: number;
}

/** Points on the contours, well apart, at which to write their depths. */
export function depthLabelSpots(viewport: Viewport, outlines: Outline[]): Spot[] {
  const step = LATTICE_AT_ZOOM_0 / 2 ** Math.floor(zoomOf(viewport));
  const candidates = outlines
    .flatMap(({ fathoms, points }) => (fathoms === null ? [] : { fathoms, points }))
    .slice(0, LABELED_CONTOURS)
    .flatMap(({ fathoms, points }) =>
      latticeCrossings(points, step)
        .filter((point) => boundsContain(viewport.bounds, point))
        .map((point) => ({ point, fathoms, ...toScreen(viewport, point) }))
        // The middle of the screen is the part that no control covers.
        .sort((a, b) => Math.abs(a.y - viewport.height / 2) - Math.abs(b.y - viewport.height / 2)),
    );

  const spots: typeof candidates = [];
  for (const spot of candidates) {
    const hasRoom = spots.every(
      ({ x, y, fathoms }) =>
        Math.hypot(spot.x - x, spot.y - y) >
        (fathoms === spot.fathoms ? SPACING.sameDepth : SPACING.otherDepth),
    );
    if (hasRoom) spots.push(spot);
  }
  return spots;
}

/**
 * Where a line crosses a lattice of latitudes and longitudes. The lattice is fixed, so a short pan
 * moves no label.
 */
function latticeCrossings(line: LatLon[], step: number): LatLon[] {
  const crossings = [];
  for (const axis of ["lat", "lon"] as const) {
    for (let index = 1; index < line.length; index++) {
      const from = line[index - 1];
      const to = line[index];
      const crossed = Math.floor(Math.max(from[axis], to[axis]) / step) * step;
      const share = (crossed - from[axis]) / (to[axis] - from[axis]);
      if (share >= 0 && share < 1)
        crossings.push({ lat: lerp(from.lat, to.lat, share), lon: lerp(from.lon, to.lon, share) });
    }
  }
  return crossings;
}
