import type { LatLon } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import { RADIANS_PER_DEGREE } from "@core/util/math";
import { seededRandom } from "@dev/seededRandom";
import { createNoise2D } from "simplex-noise";

// One flat map for all regions, true at 45°N, so that patterns run on across their borders.
export const KM_PER_LAT = 111;
export const KM_PER_LON = 79;

/** Smooth noise from −1 to 1, in patches about so many kilometers across. */
export function noise(seed: number, acrossKm: number): (point: LatLon) => number {
  const at = createNoise2D(seededRandom(seed));
  return ({ lat, lon }) => at((lon * KM_PER_LON) / acrossKm / 2, (lat * KM_PER_LAT) / acrossKm / 2);
}

/** A bell curve: 1 at no distance, and about a third at the radius. */
export function bell(distance: number, radius: number): number {
  const share = distance / radius;
  return Math.abs(share) > 3 ? 0 : Math.exp(-share * share);
}

export function kmBetween(a: LatLon, b: LatLon): number {
  const north = (a.lat - b.lat) * KM_PER_LAT;
  const east = (a.lon - b.lon) * KM_PER_LON;
  return Math.sqrt(north * north + east * east);
}

export const kmPerLonAt = (lat: number) => KM_PER_LAT * Math.cos(lat * RADIANS_PER_DEGREE);

/** The distance on the globe and not on the flat map, for what must look round far from 45°N. */
export function trueKm(point: LatLon, center: LatLon): number {
  const north = (point.lat - center.lat) * KM_PER_LAT;
  const east = (point.lon - center.lon) * kmPerLonAt(center.lat);
  return Math.sqrt(north * north + east * east);
}

/** Climbs from 0 to 1 across an edge. */
export function edge(value: number, at: number, halfWidth: number): number {
  return 1 / (1 + Math.exp((2 * (at - value)) / halfWidth));
}

/** A grid's value between its cells, and its edge's value beyond them. */
export function interpolate(grid: Grid, { lat, lon }: LatLon): number {
  const { values, cols } = grid;
  const row = Math.max(0, Math.min(grid.rows - 1.001, (lat - grid.south) / grid.latStep));
  const col = Math.max(0, Math.min(cols - 1.001, (lon - grid.west) / grid.lonStep));
  const below = Math.floor(row) * cols + Math.floor(col);
  const above = below + cols;
  const east = col - Math.floor(col);
  const north = row - Math.floor(row);
  return (
    (1 - north) * ((1 - east) * values[below] + east * values[below + 1]) +
    north * ((1 - east) * values[above] + east * values[above + 1])
  );
}
