import type { LatLon } from "@core/geo";
import { buildGrid, geometryOver } from "@core/geo/grid";
import { lerp } from "@core/util/math";
import { memoize } from "es-toolkit/function";
import { awayFromWestCoast } from "./climate";
import { offshoreKm } from "./coast";
import { eddyHeightM } from "./eddies";
import { meanStreamHeightM, streamHeightM } from "./gulfStream";
import {
  bell,
  edge,
  interpolate,
  KM_PER_LAT,
  KM_PER_LON,
  kmBetween,
  kmPerLonAt,
  noise,
} from "./shapes";
import { type Sheet, sheetAt } from "./sheets";

// The water runs clockwise around the highs of the sea, which are warm. A height is reckoned in
// knot-kilometers, so that its slope is the current.

const KM_PER_NM = 1.852;
const METERS_PER_KNOT_KM = 0.0035;
/** How far summer's warmth lifts the whole sea above its mean. */
const SUMMER_RISE_M = 0.05;
/** An eddy that draws blue water in toward the canyons off the Columbia. */
export const WARM_EDDY: LatLon = { lat: 46.2, lon: -125.3 };

const [eddies, swirls] = [noise(2, 85), noise(3, 30)];

/** The height of the gentle eddies that fill every sea, so many kilometers offshore. */
function gentleEddies(point: LatLon, km: number): number {
  const nearEddy = kmBetween(point, WARM_EDDY);
  const eddying = 17 * eddies(point) * (1 - bell(nearEddy, 70)) + 30 * bell(nearEddy, 42);
  return (1 - bell(km, 48)) * eddying;
}

/** The gentle currents, which stir the water. */
const stirringOf = memoize((sheet: Sheet) => {
  const height = buildGrid(geometryOver(sheet.bounds, 2.5 * sheet.step), (point) => {
    const km = offshoreKm(point, sheet);
    // Upwelling drives a jet with the shore on its left. Other coastal currents have it on their right.
    const coastalJet = lerp(16, -10, awayFromWestCoast(point)) * edge(km, 30, 28);
    return coastalJet + gentleEddies(point, km) + (1 - bell(km, 28)) * 2.2 * swirls(point);
  });
  const slope = (north: number, east: number) =>
    buildGrid(height, ({ lat, lon }) => {
      const ahead = interpolate(height, { lat: lat + north, lon: lon + east });
      const behind = interpolate(height, { lat: lat - north, lon: lon - east });
      return (ahead - behind) / (2 * Math.abs(north * KM_PER_LAT + east * KM_PER_LON));
    });
  return { east: slope(-0.05, 0), north: slope(0, 0.05) };
});

const strongHeightM = (point: LatLon) => streamHeightM(point) + eddyHeightM(point);

/** The current in knots, toward east and toward north, without the wind's drift. */
export function steadyCurrent(point: LatLon): [east: number, north: number] {
  const { lat, lon } = point;
  const { east, north } = stirringOf(sheetAt(point));
  const rise = (up: number, right: number) =>
    (strongHeightM({ lat: lat + up, lon: lon + right }) -
      strongHeightM({ lat: lat - up, lon: lon - right })) /
    METERS_PER_KNOT_KM;
  return [
    interpolate(east, point) - rise(0.5 / KM_PER_LAT, 0),
    interpolate(north, point) + rise(0, 0.5 / kmPerLonAt(lat)),
  ];
}

/** How far the sea stands above its long-term mean, as an altimeter tells it. */
export function seaHeightM(point: LatLon): number {
  const gentleM = METERS_PER_KNOT_KM * gentleEddies(point, offshoreKm(point));
  return SUMMER_RISE_M + gentleM + strongHeightM(point) - meanStreamHeightM(point);
}

/** Where the water at a point was so many hours before. The eddies wind its properties into filaments. */
export function upstreamOf({ lat, lon }: LatLon, hours: number, sheet: Sheet): LatLon {
  const { east, north } = stirringOf(sheet);
  const steps = Math.ceil(hours / 12);
  const kmPerKnot = (KM_PER_NM * hours) / steps;
  const point = { lat, lon };
  for (let step = 0; step < steps; step++) {
    point.lon -= (interpolate(east, point) * kmPerKnot) / KM_PER_LON;
    point.lat -= (interpolate(north, point) * kmPerKnot) / KM_PER_LAT;
  }
  return point;
}
