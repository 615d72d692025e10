import { sumBy } from "es-toolkit/math";
import simplify from "simplify-js";
import { withMargin } from "../chart/view";
import { type Bounds, boundsAround, boundsOverlap, type LatLon } from "../geo";
import { mercatorY, type Viewport, zoomOf } from "../geo/viewport";
import { type LinePoint, segmentsOf } from "./points";

/** The limits on what is drawn for each track in a view. */
const MOST = { lines: 30, points: 1500 };
/** How far past the view's edges a track is drawn, in points on screen. */
const MARGIN = 200;
const EDGES_PER_STRETCH = 256;
/** The degrees of longitude in half a point of the screen at zoom 0. */
const TOLERANCE_AT_ZOOM_0 = 0.7;

/** A piece of a track. It ends on the point where the next begins. */
interface Stretch {
  points: LatLon[];
  bounds: Bounds;
  byZoom: LatLon[][];
}

/**
 * A cache of stretches by their first points, so that a growing track works out only its newest
 * stretch again.
 */
const knownStretches = new WeakMap<LatLon, Stretch>();

/** Leaves out the points that would not show at a zoom. */
function simplifyLine(points: readonly LatLon[], zoom: number): LatLon[] {
  const projected = points.map(({ lat, lon }) => ({ x: lon, y: mercatorY(lat), lat }));
  const kept = simplify(projected, TOLERANCE_AT_ZOOM_0 / 2 ** zoom) as typeof projected;
  return kept.map(({ lat, x }) => ({ lat, lon: x }));
}

/** The parts of a track in a view, largest first, in as much detail as the limits allow. */
export function linesIn(points: readonly LinePoint[], viewport: Viewport): LatLon[][] {
  const area = withMargin(viewport, MARGIN);
  const chosen = segmentsOf(points)
    .flatMap((segment) => partsIn(stretchesOf(segment), area))
    .map((part) => ({ part, extent: sumBy(part, extentOf) }))
    .sort((a, b) => b.extent - a.extent)
    .slice(0, MOST.lines);

  for (let zoom = Math.max(0, Math.round(zoomOf(viewport))); ; zoom--) {
    const lines = chosen.map(({ part }) =>
      part.flatMap((stretch, index) =>
        (stretch.byZoom[zoom] ??= simplifyLine(stretch.points, zoom)).slice(index === 0 ? 0 : 1),
      ),
    );
    if (sumBy(lines, (line) => line.length) <= MOST.points || zoom === 0) return lines;
  }
}

function stretchesOf(segment: LatLon[]): Stretch[] {
  const stretches = [];
  for (let start = 0; start < segment.length - 1; start += EDGES_PER_STRETCH) {
    const points = segment.slice(start, start + EDGES_PER_STRETCH + 1);
    let stretch = knownStretches.get(points[0]);
    if (stretch?.points.length !== points.length) {
      stretch = { points, bounds: boundsAround(points), byZoom: [] };
      knownStretches.set(points[0], stretch);
    }
    stretches.push(stretch);
  }
  return stretches;
}

function partsIn(stretches: Stretch[], area: Bounds): Stretch[][] {
  const parts: Stretch[][] = [[]];
  for (const stretch of stretches) {
    if (boundsOverlap(stretch.bounds, area)) parts[parts.length - 1].push(stretch);
    else parts.push([]);
  }
  return parts.filter((part) => part.length > 0);
}

function extentOf({ bounds: { south, west, north, east } }: Stretch): number {
  return north - south + east - west;
}
