import { boundsAround, boundsContain, boundsOverlap, type LatLon } from "../geo";
import { RADIANS_PER_DEGREE } from "../util/math";
import type { Shape } from "./legalSchemas";
import { type Path, STRIDE, unpackPaths } from "./paths";

const NM_PER_DEGREE = 60;

const unpacked = new WeakMap<Shape, { paths: Path[]; holes: Path[] }>();

/** A shape's paths and holes, which are unpacked when a question first reaches its box. */
export function unpackShape(shape: Shape) {
  let parts = unpacked.get(shape);
  if (!parts) {
    parts = { paths: unpackPaths(shape.paths), holes: unpackPaths(shape.holes ?? "") };
    unpacked.set(shape, parts);
  }
  return parts;
}

/** How often a path passes southward to the west of a point, less how often it passes northward. */
export function windingAt({ runs }: Path, { lat, lon }: LatLon): number {
  const stride = STRIDE;
  let winding = 0;
  for (const { bounds, ends, points } of runs) {
    if (lat < bounds.south || lat > bounds.north || lon < bounds.west) continue;
    const line = lon > bounds.east ? ends : points();
    for (let at = stride, length = line.length; at < length; at += stride) {
      const from = line[at - stride];
      const to = line[at];
      if (from > lat === to > lat) continue;
      const slope = (line[at + 1] - line[at + 1 - stride]) / (to - from);
      if (line[at + 1] + (lat - to) * slope < lon) winding += from > to ? 1 : -1;
    }
  }
  return winding;
}

/** Whether a point lies within a shape's rings, and not in one of their holes. */
export function shapeContains(shape: Shape, point: LatLon): boolean {
  if (!boundsContain(shape.bounds, point)) return false;
  const { paths, holes } = unpackShape(shape);
  const encloses = (ring: Path) =>
    boundsContain(ring.bounds, point) && windingAt(ring, point) % 2 !== 0;
  return paths.filter(encloses).length > holes.filter(encloses).length;
}

export interface NearestEdge {
  distanceNm: number;
  /** How far the point lies to the right of the edge, or of its extension. Negative to the left. */
  rightNm: number;
}

/** The edge of a shape that is nearest to a point, if one is within reach. It measures on a flat chart. */
export function nearestEdge(shape: Shape, point: LatLon, withinNm: number): NearestEdge | null {
  const reach = boundsAround([point], withinNm);
  if (!boundsOverlap(shape.bounds, reach)) return null;
  const { paths, holes } = unpackShape(shape);
  const nearest = { distanceNm: Infinity, rightNm: 0 };
  for (const { runs } of paths.concat(holes)) {
    for (const run of runs) {
      if (boundsOverlap(run.bounds, reach)) findNearerEdge(run.points(), point, nearest);
    }
  }
  return nearest.distanceNm <= withinNm ? nearest : null;
}

function findNearerEdge(line: readonly number[], { lat, lon }: LatLon, nearest: NearestEdge): void {
  const { abs, sqrt } = Math;
  const stride = STRIDE;
  const northScale = NM_PER_DEGREE;
  const eastScale = northScale * Math.cos(lat * RADIANS_PER_DEGREE);
  const tieNm = 1e-9;
  let limit = (nearest.distanceNm + tieNm) ** 2;
  let y = (line[0] - lat) * northScale;
  let x = (line[1] - lon) * eastScale;
  for (let at = stride, length = line.length; at < length; at += stride) {
    const north = (line[at] - lat) * northScale - y;
    const east = (line[at + 1] - lon) * eastScale - x;
    const lengthSquared = north * north + east * east;
    const along = -(x * east + y * north) / lengthSquared;
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const nearX = x + share * east;
    const nearY = y + share * north;
    const squared = nearX * nearX + nearY * nearY;
    if (squared <= limit && lengthSquared > tieNm) {
      const distanceNm = sqrt(squared);
      const rightNm = (y * east - x * north) / sqrt(lengthSquared);
      // Two edges tie at their corner, and the one that faces the point tells its side.
      if (distanceNm < nearest.distanceNm - tieNm || abs(rightNm) > abs(nearest.rightNm)) {
        nearest.distanceNm = distanceNm;
        nearest.rightNm = rightNm;
        limit = (distanceNm + tieNm) * (distanceNm + tieNm);
      }
    }
    x += east;
    y += north;
  }
}
