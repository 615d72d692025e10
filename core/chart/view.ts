import { sumBy } from "es-toolkit/math";
import { type Bounds, boundsOverlap, joinBounds, type LatLon } from "../geo";
import { fromScreen, mercatorY, type Viewport, zoomOf } from "../geo/viewport";
import { DEPTH_LEVELS, landAt } from "./outlines";
import { FULL_DETAIL_ZOOM, type Path, type PathSection, pointsOf } from "./paths";

/**
 * The limits on what one view draws. With the labels, a view comes to at most 250 shapes and 10,000
 * points.
 */
const MOST = { shapes: 200, points: 9900 };
/** In points on screen: how far past each edge the chart is drawn, and what is too small to draw. */
export const MARGIN = 200;
const LEAST_SIZE = { island: 2, contour: 14 };

/** The zoom from which each depth, in fathoms, is drawn. Any sooner and the lines run together. */
const CONTOUR_MIN_ZOOM: Record<number, number> = {
  10: 8.5,
  20: 7.5,
  30: 6.5,
  40: 8.5,
  50: 7.5,
  100: 4.5,
  200: 7.5,
  500: 5.5,
  1000: 4.5,
};

interface Drawn {
  points: LatLon[];
}

export interface Outline extends Drawn {
  /** An id that stays the same while the view pans. */
  key: string;
  /** The depth of a contour; null for a ring of land. */
  fathoms: number | null;
}

interface Candidate extends Omit<Outline, "points"> {
  bounds: Bounds;
  pointsAt(zoom: number): LatLon[];
}

export function withMargin(viewport: Viewport, margin: number): Bounds {
  const { lat: north, lon: west } = fromScreen(viewport, { x: -margin, y: -margin });
  const corner = { x: viewport.width + margin, y: viewport.height + margin };
  const { lat: south, lon: east } = fromScreen(viewport, corner);
  return { south, west, north, east };
}

/**
 * The land and contours for a view, largest first, in as much detail as the limits allow beside the
 * chart's other shapes.
 */
export function outlinesIn(viewport: Viewport, others: readonly Drawn[] = []): Outline[] {
  const area = withMargin(viewport, MARGIN);
  const zoom = zoomOf(viewport);
  const chosen = [...landIn(area, zoom), ...contoursIn(area, zoom)]
    .map((candidate) => ({ candidate, weight: weigh(candidate, viewport) }))
    .filter(({ weight }) => weight >= 1)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST.shapes - others.length);

  return drawWithin(MOST.points - countPoints(others), zoom, (detail) =>
    chosen.map(({ candidate: { key, fathoms, pointsAt } }) => ({
      key,
      fathoms,
      points: pointsAt(detail),
    })),
  );
}

const countPoints = (shapes: readonly Drawn[]) => sumBy(shapes, ({ points }) => points.length);

/** Draws shapes in the detail of a zoom, or in less until their points fit a limit. */
export function drawWithin<Shape extends Drawn>(
  mostPoints: number,
  zoom: number,
  drawAt: (detail: number) => Shape[],
): Shape[] {
  for (let detail = Math.min(Math.round(zoom), FULL_DETAIL_ZOOM); ; detail--) {
    const shapes = drawAt(detail);
    if (countPoints(shapes) <= mostPoints || detail <= 0) return shapes;
  }
}

/** The longer side of a box, in points on screen. */
export function sizeOnScreen({ south, west, north, east }: Bounds, viewport: Viewport): number {
  const extent = Math.max(east - west, mercatorY(north) - mercatorY(south));
  return (extent / (viewport.bounds.east - viewport.bounds.west)) * viewport.width;
}

/** A shape's size as a multiple of the least worth drawing. In the margin it counts for half. */
function weigh({ bounds, fathoms }: Candidate, viewport: Viewport): number {
  const size = sizeOnScreen(bounds, viewport);
  const weight = size / (fathoms === null ? LEAST_SIZE.island : LEAST_SIZE.contour);
  return boundsOverlap(bounds, viewport.bounds) ? weight : weight / 2;
}

/** Splits a path wherever it comes into an area or leaves it. */
export function stretchesOf(path: Path, area: Bounds) {
  const stretches: { isNear: boolean; runs: PathSection[] }[] = [];
  for (const run of path.runs) {
    const isNear = boundsOverlap(run.bounds, area);
    if (isNear !== stretches[stretches.length - 1]?.isNear) stretches.push({ isNear, runs: [] });
    stretches[stretches.length - 1].runs.push(run);
  }
  return stretches;
}

/**
 * The rings of land in an area. Beyond the area a ring keeps one point per section, because a
 * straight cut would show in a fast pan.
 */
function landIn(area: Bounds, zoom: number): Candidate[] {
  return landAt(Math.round(zoom)).flatMap((ring, index) => {
    if (!boundsOverlap(ring.bounds, area)) return [];
    const pointsAt = (detail: number) =>
      stretchesOf(ring, area).flatMap(({ isNear, runs }) =>
        isNear
          ? pointsOf(runs, detail).slice(0, -1)
          : runs.map(({ ends }) => ({ lat: ends[0], lon: ends[1] })),
      );
    return { key: `land ${index}`, fathoms: null, bounds: ring.bounds, pointsAt };
  });
}

function contoursIn(area: Bounds, zoom: number): Candidate[] {
  const levels = DEPTH_LEVELS.filter(({ fathoms }) => zoom >= CONTOUR_MIN_ZOOM[fathoms]);
  return levels.flatMap(({ fathoms, pathsAt }) =>
    pathsAt(Math.round(zoom)).flatMap((path, index) =>
      (boundsOverlap(path.bounds, area) ? stretchesOf(path, area) : [])
        .filter(({ isNear }) => isNear)
        .map(({ runs }, part) => ({
          key: `${fathoms} ${index} ${part}`,
          fathoms,
          bounds: joinBounds(runs.map((run) => run.bounds)),
          pointsAt: (detail: number) => pointsOf(runs, detail),
        })),
    ),
  );
}
