import { boundsAround, boundsContain, type LatLon } from "@core/geo";
import { buildGrid, geometryOver } from "@core/geo/grid";
import { clamp, lerp, ramp } from "@core/util/math";
import { once } from "es-toolkit/function";
import { bell, edge, interpolate, KM_PER_LAT, kmPerLonAt, noise, trueKm } from "./shapes";

/** Its cold edge, from Yucatán around the Loop and past Hatteras, where it is the north wall. */
// prettier-ignore
const WALL = [
  [21, -86.6], [22.5, -86.9], [24, -87.7], [25.5, -88.4], [26.9, -88], [27.6, -86.9], [27.1, -85.6],
  [25.9, -84.9], [24.6, -84.4], [23.8, -83.5], [24.1, -82.2], [24.4, -81], [24.9, -80.25],
  [25.7, -80], [26.8, -79.92], [28.4, -80.05], [30, -80.25], [31.3, -79.7], [32.1, -78.6],
  [33, -77.4], [34.2, -76.1], [35, -75.25], [35.8, -74.6], [36.7, -73.4], [37.7, -71.7],
  [37.5, -70], [38.6, -68.3], [38, -66.4], [39, -64.5], [39.5, -62],
];
const BASIN = boundsAround(
  WALL.map(([lat, lon]) => ({ lat, lon })),
  150,
);
const LOOP: LatLon = { lat: 26.2, lon: -86.7 };
/** How much higher the sea stands on its warm side. */
const RISE_M = 0.8;

const meanders = noise(30, 110);

/** Kilometers to the right of the wall, looking downstream. */
const offsets = once(() => {
  // Each corner is cut, which rounds the path.
  const path = WALL.slice(1).flatMap(([lat, lon], at) =>
    [0.25, 0.75].map((share) => ({
      lat: lerp(WALL[at][0], lat, share),
      lon: lerp(WALL[at][1], lon, share),
    })),
  );
  return buildGrid(geometryOver(BASIN, 1 / 8), (point) => kmRightOf(path, point));
});

function kmRightOf(path: LatLon[], { lat, lon }: LatLon): number {
  const kmPerLon = kmPerLonAt(lat);
  let [leastSquare, side] = [Infinity, 0];
  for (let at = 1; at < path.length; at++) {
    const from = path[at - 1];
    const legEast = (path[at].lon - from.lon) * kmPerLon;
    const legNorth = (path[at].lat - from.lat) * KM_PER_LAT;
    const east = (lon - from.lon) * kmPerLon;
    const north = (lat - from.lat) * KM_PER_LAT;
    const along = clamp((east * legEast + north * legNorth) / (legEast ** 2 + legNorth ** 2), 0, 1);
    const square = (east - along * legEast) ** 2 + (north - along * legNorth) ** 2;
    if (square >= leastSquare) continue;
    leastSquare = square;
    side = Math.sign(east * legNorth - north * legEast);
  }
  return side * Math.sqrt(leastSquare);
}

/** Kilometers past the wall into the Stream, negative on its cold side. It meanders more as it goes north. */
export function kmIntoStream(point: LatLon): number {
  if (!boundsContain(BASIN, point)) return -Infinity;
  return interpolate(offsets(), point) + lerp(5, 22, ramp(point.lat, 33, 38)) * meanders(point);
}

/** The height of the sea that drives the Stream. */
export function streamHeightM(point: LatLon): number {
  return RISE_M * edge(kmIntoStream(point), 32, 34);
}

/** Its long-term mean: blurred by the meanders, and lower in the Loop, which comes and goes. */
export function meanStreamHeightM(point: LatLon): number {
  if (!boundsContain(BASIN, point)) return 0;
  const presence = 1 - 0.7 * bell(trueKm(point, LOOP), 260);
  return RISE_M * presence * edge(interpolate(offsets(), point), 32, 42);
}
