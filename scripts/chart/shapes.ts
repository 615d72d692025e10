import type { Shape } from "@core/chart/legalSchemas";
import { asPacked, FULL_DETAIL_ZOOM, packPaths, type PathPoint } from "@core/chart/paths";
import { boundsAround, type LatLon } from "@core/geo";
import { gradeByZoom, simplifyFor } from "./lines";

/** The zoom for which a legal line keeps its detail: to about a meter, before packing rounds it. */
const LEGAL_DETAIL_ZOOM = 16;

function toPath(line: LatLon[], zoom = LEGAL_DETAIL_ZOOM): PathPoint[] {
  return gradeByZoom(simplifyFor(zoom, line).map(asPacked));
}

function toShape(paths: PathPoint[][]): Shape {
  return { bounds: boundsAround(paths.flat()), paths: packPaths(paths) };
}

export function packLineShape(lines: LatLon[][]): Shape {
  return toShape(lines.map((line) => toPath(line)));
}

export function packAreaShape(polygons: LatLon[][][]): Shape {
  const holes = polygons.flatMap((rings) => rings.slice(1).map((ring) => toPath(ring)));
  const outlines = packLineShape(polygons.map(([outline]) => outline));
  return holes.length > 0 ? { ...outlines, holes: packPaths(holes) } : outlines;
}

/**
 * Packs each polygon as one ring, which visits every hole and comes back the same way. The map's
 * polygons have no holes, and a fill of this ring leaves them empty.
 */
export function packFillShape(polygons: LatLon[][][]): Shape {
  return toShape(
    polygons.map((rings) => {
      const [outline, ...holes] = rings.map((ring) => toPath(ring, FULL_DETAIL_ZOOM));
      return [...outline, ...holes.flatMap((hole) => visitHole(hole, outline[0]))];
    }),
  );
}

/** A hole and the way back from it, which show only from the zoom at which the hole has an area. */
function visitHole(hole: PathPoint[], start: PathPoint): PathPoint[] {
  const zooms = hole.map(({ minZoom }) => minZoom).sort((a, b) => a - b);
  const firstZoom = zooms[3] ?? FULL_DETAIL_ZOOM;
  return [...hole, start].map((point) => ({
    ...point,
    minZoom: Math.max(point.minZoom, firstZoom),
  }));
}
