import type { Outline } from "@core/chart/view";
import { type Bounds, boundsContain, type LatLon } from "@core/geo";
import { toScreen, type Viewport, zoomOf } from "@core/geo/viewport";
import { lerp } from "@core/util/math";

/** How many contours get labels, largest first. A label would hide a small one. */
const LABELED_CONTOURS = 24;
/** The least distance between labels, in points on screen. */
const SPACING = { sameName: 300, otherName: 56 };
/** Degrees between the lines of a lattice at zoom 0: 50 to 100 points on screen at any zoom. */
const LATTICE_AT_ZOOM_0 = 70;

/** Points on the contours, well apart, at which to write their depths. */
export function depthLabelSpots(viewport: Viewport, outlines: Outline[]) {
  const contours = outlines
    .flatMap(({ fathoms, points }) => (fathoms === null ? [] : { fathoms, points }))
    .slice(0, LABELED_CONTOURS);
  return lineLabelSpots(viewport, contours, ({ fathoms }) => fathoms).map(({ point, line }) => ({
    point,
    fathoms: line.fathoms,
  }));
}

/** Points on lines at which to label them. Lines of one name get their labels farther apart. */
export function lineLabelSpots<Line extends { points: LatLon[] }>(
  viewport: Viewport,
  lines: Line[],
  nameOf: (line: Line) => string | number,
  fits: (point: LatLon, line: Line) => boolean = () => true,
): { point: LatLon; line: Line }[] {
  const step = LATTICE_AT_ZOOM_0 / 2 ** Math.floor(zoomOf(viewport));
  const candidates = lines.flatMap((line) =>
    latticeCrossings(line.points, step, viewport.bounds)
      .map((point) => ({ point, line, name: nameOf(line), ...toScreen(viewport, point) }))
      // The middle of the screen is the part that no control covers.
      .sort((a, b) => Math.abs(a.y - viewport.height / 2) - Math.abs(b.y - viewport.height / 2)),
  );

  const spots: typeof candidates = [];
  for (const spot of candidates) {
    const hasRoom = spots.every(
      ({ x, y, name }) =>
        Math.hypot(spot.x - x, spot.y - y) >
        (name === spot.name ? SPACING.sameName : SPACING.otherName),
    );
    if (hasRoom && fits(spot.point, spot.line)) spots.push(spot);
  }
  return spots;
}

/**
 * Where a line crosses a lattice of latitudes and longitudes within a view. The lattice is fixed, so
 * a short pan moves no label.
 */
function latticeCrossings(line: LatLon[], step: number, view: Bounds): LatLon[] {
  const crossings = [];
  const axes = [
    ["lat", view.south, view.north],
    ["lon", view.west, view.east],
  ] as const;
  for (const [axis, least, most] of axes) {
    for (let index = 1; index < line.length; index++) {
      const from = line[index - 1];
      const to = line[index];
      const start = Math.max(least, Math.min(from[axis], to[axis]));
      const end = Math.min(most, Math.max(from[axis], to[axis]));
      for (let crossed = Math.ceil(start / step); crossed * step < end; crossed++) {
        const share = (crossed * step - from[axis]) / (to[axis] - from[axis]);
        crossings.push({ lat: lerp(from.lat, to.lat, share), lon: lerp(from.lon, to.lon, share) });
      }
    }
  }
  return crossings.filter((point) => boundsContain(view, point));
}
