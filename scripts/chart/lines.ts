import { FULL_DETAIL_ZOOM, type PathPoint } from "@core/chart/paths";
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

/** Joins each line to the one that starts where it ends. */
export function joinLines(lines: readonly LatLon[][]): LatLon[][] {
  const keyOf = ({ lat, lon }: LatLon) => `${lat.toFixed(6)} ${lon.toFixed(6)}`;
  const open = lines.filter((line) => !isRing(line));
  const unused = new Map(open.map((line) => [keyOf(line[0]), line]));
  const ends = new Set(open.map((line) => keyOf(line[line.length - 1])));
  // What is left once every loose start has been followed lies on rings.
  const starts = [...unused.keys()].sort((a, b) => Number(ends.has(a)) - Number(ends.has(b)));
  const joined = starts.flatMap((start) => {
    let points: LatLon[] = [];
    let key = start;
    for (let next; (next = unused.get(key)); key = keyOf(next[next.length - 1])) {
      unused.delete(key);
      points = points.slice(0, -1).concat(next);
    }
    if (points.length === 0) return [];
    return [key === start ? [...points.slice(0, -1), points[0]] : points];
  });
  return [...lines.filter(isRing), ...joined];
}
