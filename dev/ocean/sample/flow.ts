import type { LatLon } from "@core/geo";
import { buildGrid, geometryOver } from "@core/geo/grid";
import { once } from "es-toolkit/function";
import { offshoreKm, WORLD_BOUNDS } from "./coast";
import { bell, edge, interpolate, KM_PER_LAT, KM_PER_LON, kmBetween, noise } from "./shapes";

const KM_PER_NM = 1.852;
/** An eddy that draws blue water in toward the canyons off the Columbia. */
export const WARM_EDDY: LatLon = { lat: 46.2, lon: -125.3 };

const [eddies, swirls] = [noise(2, 85), noise(3, 30)];

/** The stream function in knot-kilometers. The water runs clockwise around its highs, which are warm. */
export function heightOfSea(point: LatLon): number {
  const km = offshoreKm(point);
  const nearEddy = kmBetween(point, WARM_EDDY);
  const eddying = 17 * eddies(point) * (1 - bell(nearEddy, 70)) + 30 * bell(nearEddy, 42);
  const coastalJet = 16 * edge(km, 30, 28);
  return coastalJet + (1 - bell(km, 48)) * eddying + (1 - bell(km, 28)) * 2.2 * swirls(point);
}

const flow = once(() => {
  const height = buildGrid(geometryOver(WORLD_BOUNDS, 0.05), heightOfSea);
  const slope = (north: number, east: number) =>
    buildGrid(height, ({ lat, lon }) => {
      const ahead = interpolate(height, { lat: lat + north, lon: lon + east });
      const behind = interpolate(height, { lat: lat - north, lon: lon - east });
      return (ahead - behind) / (2 * Math.abs(north * KM_PER_LAT + east * KM_PER_LON));
    });
  return { east: slope(-0.05, 0), north: slope(0, 0.05) };
});

/** The eddies' current in knots, toward east and toward north. */
export function steadyCurrent(point: LatLon): [east: number, north: number] {
  return [interpolate(flow().east, point), interpolate(flow().north, point)];
}

/** Where the water at a point was so many hours before. The eddies wind its properties into filaments. */
export function upstreamOf({ lat, lon }: LatLon, hours: number): LatLon {
  const { east, north } = flow();
  const steps = Math.ceil(hours / 12);
  const kmPerKnot = (KM_PER_NM * hours) / steps;
  const point = { lat, lon };
  for (let step = 0; step < steps; step++) {
    point.lon -= (interpolate(east, point) * kmPerKnot) / KM_PER_LON;
    point.lat -= (interpolate(north, point) * kmPerKnot) / KM_PER_LAT;
  }
  return point;
}
