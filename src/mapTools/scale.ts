import { type Bounds, distanceNm, type LatLon, travel } from "@core/geo";
import { fromScreen, type Viewport } from "@core/geo/viewport";
import { clamp, RADIANS_PER_DEGREE } from "@core/util/math";
import { range } from "es-toolkit/math";

/** In points: the longest scale bar, and the widest space between range rings. */
const WIDEST = { bar: 110, ringSpace: 150 };
/** Well beyond a day's run. */
const FARTHEST_RING_NM = 200;
const RING_STEP_DEGREES = 1;

export interface RangeRing {
  nm: number;
  points: LatLon[];
}

/** The point in the middle of the screen. */
export const middleOf = (viewport: Viewport): LatLon =>
  fromScreen(viewport, { x: viewport.width / 2, y: viewport.height / 2 });

/** The longest round distance, such as 0.5, 2 or 10 nm, that fits a width, and its own width. */
function roundDistanceIn(viewport: Viewport, mostWidth: number): { nm: number; width: number } {
  const { bounds, width } = viewport;
  const nmPerDegree = 60 * Math.cos(middleOf(viewport).lat * RADIANS_PER_DEGREE);
  const nmPerPoint = ((bounds.east - bounds.west) * nmPerDegree) / width;
  const [digits, exponent] = (mostWidth * nmPerPoint).toExponential().split("e");
  const nm = Number(`${[5, 2, 1].find((round) => round <= Number(digits))}e${exponent}`);
  return { nm, width: nm / nmPerPoint };
}

/** The scale bar's distance and its width in points, true in the middle of the screen. */
export const scaleBarOf = (viewport: Viewport) => roundDistanceIn(viewport, WIDEST.bar);

/** The rings around a point that cross the view, a round number of whole miles apart. */
export function rangeRingsIn(viewport: Viewport, center: LatLon): RangeRing[] {
  const step = Math.max(1, roundDistanceIn(viewport, WIDEST.ringSpace).nm);
  const { nearest, farthest } = rangesTo(viewport.bounds, center);
  return range(step, FARTHEST_RING_NM + 1, step)
    .filter((nm) => nm >= nearest && nm <= farthest)
    .map((nm) => ({
      nm,
      points: range(0, 361, RING_STEP_DEGREES).map((bearing) => travel(center, bearing, nm)),
    }));
}

function rangesTo({ south, west, north, east }: Bounds, from: LatLon) {
  const corners = [south, north].flatMap((lat) => [west, east].map((lon) => ({ lat, lon })));
  const closest = { lat: clamp(from.lat, south, north), lon: clamp(from.lon, west, east) };
  return {
    nearest: distanceNm(from, closest),
    farthest: Math.max(...corners.map((corner) => distanceNm(from, corner))),
  };
}
