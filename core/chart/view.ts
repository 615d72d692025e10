import { range, sumBy } from "es-toolkit/math";
import { type Bounds, boundsOverlap, joinBounds, type LatLon } from "../geo";
import { extentOnMap, fromScreen, type Viewport, zoomOf } from "../geo/viewport";
import { DEPTH_LEVELS, landAt } from "./outlines";
import type { Parcel } from "./parcels";
import {
  type Detail,
  FULL_DETAIL_ZOOM,
  type Path,
  type PathSection,
  pointsOf,
  STRIDE,
} from "./paths";

/**
 * The limits on what one view draws. With the labels, a view comes to at most 250 shapes and 10,000
 * points.
 */
const MOST = { shapes: 200, points: 9900 };
/**
 * How far past each edge land and legal areas are drawn, in points. Contours end with the water's
 * colors. The mainland is sketched further, for a fling or a pinch, and beyond that each parcel is one edge.
 */
export const MARGIN = { shapes: 200, sketch: 1000 };
/** In points on screen, what is too small to draw. */
const LEAST_SIZE = { island: 2, contour: 14 };
/**
 * What lies off screen shows only during a pan, so it is drawn roughly: in the detail of a wider zoom,
 * and without the islands and the bends of shore that are under a size in points.
 */
const OFF_SCREEN = { zoomsOut: 2, leastSize: 16 };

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
  pointsAt(detail: Detail): LatLon[];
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
  const area = withMargin(viewport, MARGIN.shapes);
  const zoom = zoomOf(viewport);
  const scale = degreesPerPointIn(viewport);
  const chosen = [...landIn(viewport, area, scale), ...contoursIn(viewport.bounds, zoom, scale)]
    .map((candidate) => ({ candidate, weight: weigh(candidate, viewport) }))
    .filter(({ weight }) => weight >= 1)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST.shapes - others.length);

  return drawWithin(MOST.points - countPoints(others), zoom, (finest) => {
    const detail = detailIn(viewport, area, finest);
    return chosen.map(({ candidate: { key, fathoms, pointsAt } }) => ({
      key,
      fathoms,
      points: pointsAt(detail),
    }));
  });
}

/**
 * A zoom's detail on screen, and less in the area around. Beyond that a shore still keeps one point per
 * section, because a straight cut would show in a fast pan.
 */
function detailIn(viewport: Viewport, area: Bounds, zoom: number): Detail {
  return ({ bounds }) => {
    if (!boundsOverlap(bounds, area)) return null;
    if (boundsOverlap(bounds, viewport.bounds)) return zoom;
    const isSmall = sizeOnScreen(bounds, viewport) < OFF_SCREEN.leastSize;
    return isSmall ? null : Math.max(0, zoom - OFF_SCREEN.zoomsOut);
  };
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

const degreesPerPointIn = ({ bounds, width }: Viewport) => (bounds.east - bounds.west) / width;

/** The longer side of a box, in points on screen. */
export function sizeOnScreen(box: Bounds, viewport: Viewport): number {
  return extentOnMap(box) / degreesPerPointIn(viewport);
}

/** A shape's size as a multiple of the least worth drawing. In the margin it counts for half. */
function weigh({ bounds, fathoms }: Candidate, viewport: Viewport): number {
  const size = sizeOnScreen(bounds, viewport);
  const weight = size / (fathoms === null ? LEAST_SIZE.island : LEAST_SIZE.contour);
  if (boundsOverlap(bounds, viewport.bounds)) return weight;
  return size < OFF_SCREEN.leastSize ? 0 : weight / 2;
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

/** The paths that reach an area, less any in a parcel whose largest has under this extent. */
function pathsIn(parcels: Parcel[], area: Bounds, leastExtent: number) {
  return parcels.flatMap(({ bounds, extent, paths }, parcel) =>
    extent >= leastExtent && boundsOverlap(bounds, area)
      ? paths().flatMap((path, index) =>
          boundsOverlap(path.bounds, area) ? { id: `${parcel} ${index}`, path } : [],
        )
      : [],
  );
}

/** A shore's points but the last, on which the next begins. */
function shorePoints({ runs }: Path, detail: Detail): LatLon[] {
  return pointsOf(runs, detail).slice(0, -1);
}

function sketchPoints(sketch: number[], isFar: boolean): LatLon[] {
  return range(0, isFar ? STRIDE : sketch.length - STRIDE, STRIDE).map((at) => ({
    lat: sketch[at],
    lon: sketch[at + 1],
  }));
}

function landIn(viewport: Viewport, area: Bounds, degreesPerPoint: number): Candidate[] {
  const { mainland, islands } = landAt(Math.round(zoomOf(viewport)));
  const sketched = withMargin(viewport, MARGIN.sketch);
  const continent: Candidate = {
    key: "mainland",
    fathoms: null,
    bounds: joinBounds(mainland.map(({ bounds }) => bounds)),
    pointsAt: (detail) =>
      mainland.flatMap(({ bounds, sketch, paths }) =>
        boundsOverlap(bounds, area)
          ? shorePoints(paths()[0], detail)
          : sketchPoints(sketch, !boundsOverlap(bounds, sketched)),
      ),
  };
  return [
    ...(boundsOverlap(continent.bounds, area) ? [continent] : []),
    ...pathsIn(islands, area, LEAST_SIZE.island * degreesPerPoint).map(({ id, path }) => ({
      key: `land ${id}`,
      fathoms: null,
      bounds: path.bounds,
      pointsAt: (detail: Detail) => shorePoints(path, detail),
    })),
  ];
}

function contoursIn(area: Bounds, zoom: number, degreesPerPoint: number): Candidate[] {
  const levels = DEPTH_LEVELS.filter(({ fathoms }) => zoom >= CONTOUR_MIN_ZOOM[fathoms]);
  return levels.flatMap(({ fathoms, parcelsAt }) =>
    pathsIn(parcelsAt(Math.round(zoom)), area, LEAST_SIZE.contour * degreesPerPoint).flatMap(
      ({ id, path }) =>
        stretchesOf(path, area)
          .filter(({ isNear }) => isNear)
          .map(({ runs }, part) => ({
            key: `${fathoms} ${id} ${part}`,
            fathoms,
            bounds: joinBounds(runs.map((run) => run.bounds)),
            pointsAt: (detail: Detail) => pointsOf(runs, detail),
          })),
    ),
  );
}
