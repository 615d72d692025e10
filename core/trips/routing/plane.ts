import type { LatLon } from "../../geo";
import { lerp, RADIANS_PER_DEGREE } from "../../util/math";

// A search measures thousands of short legs, over which the earth is flat enough.
const NM_PER_DEGREE = 60;

const nmPerDegreeEast = (lat: number) => NM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);

/** How far east and north one point is from another, in nautical miles. */
export function offsetBetween(from: LatLon, to: LatLon) {
  return {
    east: (to.lon - from.lon) * nmPerDegreeEast((from.lat + to.lat) / 2),
    north: (to.lat - from.lat) * NM_PER_DEGREE,
  };
}

export function offsetBy({ lat, lon }: LatLon, eastNm: number, northNm: number): LatLon {
  return { lat: lat + northNm / NM_PER_DEGREE, lon: lon + eastNm / nmPerDegreeEast(lat) };
}

export function flatDistanceNm(from: LatLon, to: LatLon): number {
  const { east, north } = offsetBetween(from, to);
  return Math.sqrt(east * east + north * north);
}

/** The start of each leg of a path, and points along it no farther apart than a step. */
export function pointsAlong(path: readonly LatLon[], stepNm: number): LatLon[] {
  return path.slice(1).flatMap((to, leg) => {
    const from = path[leg];
    const count = Math.max(1, Math.ceil(flatDistanceNm(from, to) / stepNm));
    return Array.from({ length: count }, (_, index) => ({
      lat: lerp(from.lat, to.lat, index / count),
      lon: lerp(from.lon, to.lon, index / count),
    }));
  });
}
