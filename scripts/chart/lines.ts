import {
  FULL_DETAIL_ZOOM,
  OVERVIEW_ZOOM,
  type PackedPaths,
  packPaths,
  type PathPoint,
} from "@core/chart/paths";
import type { LatLon } from "@core/geo";
import { mercatorY } from "@core/geo/viewport";
import simplify from "simplify-js";

/** How far a line may stray at zoom 0, in degrees of longitude: about half a point on screen. */
const TOLERANCE_AT_ZOOM_0 = 0.7;

/** The points of a line that are needed to draw it at a zoom. */
export function simplifyFor<Point extends LatLon>(zoom: number, line: readonly Point[]): Point[] {
  const projected = line.map(({ lat, lon }) => ({ x: lon, y: mercatorY(lat) }));
  const kept = new Set(simplify(projected, TOLERANCE_AT_ZOOM_0 / 2 ** zoom, true));
  return line.filter((_, index) => kept.has(projected[index]));
}

export function gradeByZoom(line: readonly LatLon[]): PathPoint[] {
  const points = line.map((point) => ({ ...point, minZoom: FULL_DETAIL_ZOOM }));
  for (let zoom = FULL_DETAIL_ZOOM - 1, kept = points; zoom >= 0; zoom--) {
    kept = simplifyFor(zoom, kept);
    for (const point of kept) point.minZoom = zoom;
  }
  return points;
}

export function packLines(lines: readonly LatLon[][]): PackedPaths {
  const graded = lines.map(gradeByZoom);
  const overview = graded
    .map((line) => line.filter(({ minZoom }) => minZoom <= OVERVIEW_ZOOM))
    .filter((line) => line.length > 3);
  return { detail: packPaths(graded), overview: packPaths(overview) };
}

export function isRing(line: readonly LatLon[]): boolean {
  const last = line[line.length - 1];
  return line[0].lat === last.lat && line[0].lon === last.lon;
}

/** The stretches of a line that are left when some of its edges are taken out. */
export function cutLine(
  line: readonly LatLon[],
  isCut: (from: LatLon, to: LatLon) => boolean,
): LatLon[][] {
  const stretches = [[line[0]]];
  for (let index = 1; index < line.length; index++) {
    if (isCut(line[index - 1], line[index])) stretches.push([]);
    stretches[stretches.length - 1].push(line[index]);
  }
  // Where a ring happens to start is no place for a break.
  if (isRing(line) && stretches.length > 1)
    stretches[0] = [...stretches.pop()!, ...stretches[0].slice(1)];
  return stretches.filter((stretch) => stretch.length > 1);
}
