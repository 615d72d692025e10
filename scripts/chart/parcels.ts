import type { CoastHeading, ParcelHeading } from "@core/chart/parcels";
import { asPacked, OVERVIEW_ZOOM, packPaths, type PathPoint } from "@core/chart/paths";
import { boundsAround, centerOf, joinBounds, type LatLon } from "@core/geo";
import { extentOnMap } from "@core/geo/viewport";
import { groupBy } from "es-toolkit/array";
import { range, round } from "es-toolkit/math";
import { gradeByZoom } from "./lines";

/** The side of the square whose paths share a parcel, in degrees. */
const SQUARE_DEGREES = { detail: 3, overview: 24 };
/** Islands under this extent have parcels of their own, which only a close view reads. */
const ROCK_EXTENT = 0.015;
const EDGES_PER_COAST = 1536;
const EDGES_PER_SKETCH_POINT = 384;

export type PackedParcel<Heading = ParcelHeading> = Heading & { text: string };

/** Packs lines twice: in full detail, and with few points, so that a wide view need not decode them all. */
export function packByZoom<Packed>(
  lines: readonly LatLon[][],
  pack: (paths: PathPoint[][], squareDegrees: number) => Packed,
) {
  const detail = lines.map((line) => gradeByZoom(line.map(asPacked)));
  const overview = detail
    .map((line) => line.filter(({ minZoom }) => minZoom <= OVERVIEW_ZOOM))
    .filter((line) => line.length > 3);
  return {
    detail: pack(detail, SQUARE_DEGREES.detail),
    overview: pack(overview, SQUARE_DEGREES.overview),
  };
}

/** Groups paths by the square that holds their middle. One that is larger than a square is alone. */
export function packBySquare(paths: PathPoint[][], squareDegrees: number): PackedParcel[] {
  const groups = groupBy(paths, (path, index) => {
    const bounds = boundsAround(path);
    const extent = extentOnMap(bounds);
    if (extent > squareDegrees) return `path ${index}`;
    const square = Object.values(centerOf(bounds)).map((axis) => Math.floor(axis / squareDegrees));
    return `${square} ${extent < ROCK_EXTENT}`;
  });
  return Object.values(groups).map(packParcel);
}

/** Cuts the mainland's ring into consecutive stretches. */
export function packCoasts(ring: PathPoint[]): PackedParcel<CoastHeading>[] {
  return range(0, ring.length - 1, EDGES_PER_COAST).map((start) => {
    const coast = ring.slice(start, start + EDGES_PER_COAST + 1);
    const sketch = coast
      .filter((_, index) => index % EDGES_PER_SKETCH_POINT === 0 || index === coast.length - 1)
      .flatMap(({ lat, lon }) => [lat, lon, 0]);
    return { ...packParcel([coast]), sketch };
  });
}

function packParcel(paths: PathPoint[][]): PackedParcel {
  const boxes = paths.map((path) => boundsAround(path));
  const extent = round(Math.max(...boxes.map(extentOnMap)), 4);
  return { bounds: joinBounds(boxes), extent, text: packPaths(paths) };
}
