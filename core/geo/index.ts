import { computeDestinationPoint, getDistance, getGreatCircleBearing } from "geolib";
import { z } from "zod";
import { RADIANS_PER_DEGREE } from "../util/math";

export const METERS_PER_NM = 1852;
export const KNOTS_PER_MPS = 3600 / METERS_PER_NM;

const LATITUDE_RANGE = "Latitude must be between 90°S and 90°N";
const LONGITUDE_RANGE = "Longitude must be between 180°W and 180°E";

export const latLonSchema = z.object({
  lat: z.number().min(-90, LATITUDE_RANGE).max(90, LATITUDE_RANGE),
  lon: z.number().min(-180, LONGITUDE_RANGE).max(180, LONGITUDE_RANGE),
});
export type LatLon = z.infer<typeof latLonSchema>;

export const boundsSchema = z.object({
  south: z.number(),
  west: z.number(),
  north: z.number(),
  east: z.number(),
});
export type Bounds = z.infer<typeof boundsSchema>;

/** Whether two positions are exactly equal. Two that are both missing are. */
export function isSamePoint(a?: Partial<LatLon> | null, b?: Partial<LatLon> | null): boolean {
  return a?.lat === b?.lat && a?.lon === b?.lon;
}

export function distanceNm(from: LatLon, to: LatLon): number {
  return getDistance(from, to, 0.01) / METERS_PER_NM;
}

/**
 * The place nearest to a point. It measures on a flat chart, which is quick and true to about 1% at
 * the ranges that matter.
 */
export function nearestOf<Place extends LatLon>(places: readonly Place[], { lat, lon }: LatLon) {
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  let nearest: Place | null = null;
  let least = Infinity;
  for (const place of places) {
    const north = place.lat - lat;
    const east = (((place.lon - lon + 540) % 360) - 180) * lonScale;
    const squared = north * north + east * east;
    if (squared > least) continue;
    least = squared;
    nearest = place;
  }
  return nearest;
}

/** Initial great-circle bearing in degrees true. */
export function bearingTo(from: LatLon, to: LatLon): number {
  return getGreatCircleBearing(from, to);
}

export function travel(from: LatLon, bearing: number, nm: number): LatLon {
  const { latitude, longitude } = computeDestinationPoint(from, nm * METERS_PER_NM, bearing);
  return { lat: latitude, lon: longitude };
}

/** The bearing that a vector points toward, from its east and north components. */
export function bearingOfVector(east: number, north: number): number {
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The smallest box around the points, widened by a margin on every side. */
export function boundsAround(points: readonly LatLon[], marginNm = 0): Bounds {
  const box = { south: 90, west: 180, north: -90, east: -180 };
  const latMargin = marginNm / 60;
  for (const { lat, lon } of points) {
    const lonMargin = latMargin && latMargin / Math.cos(lat * RADIANS_PER_DEGREE);
    if (lat - latMargin < box.south) box.south = lat - latMargin;
    if (lat + latMargin > box.north) box.north = lat + latMargin;
    if (lon - lonMargin < box.west) box.west = lon - lonMargin;
    if (lon + lonMargin > box.east) box.east = lon + lonMargin;
  }
  return box;
}

/** The smallest box around one or more others. */
export function joinBounds(boxes: readonly Bounds[]): Bounds {
  return boxes.reduce((a, b) => ({
    south: Math.min(a.south, b.south),
    west: Math.min(a.west, b.west),
    north: Math.max(a.north, b.north),
    east: Math.max(a.east, b.east),
  }));
}

export function centerOf({ south, west, north, east }: Bounds): LatLon {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function boundsContain(bounds: Bounds, { lat, lon }: LatLon): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

export function boundsOverlap(a: Bounds, b: Bounds): boolean {
  return a.south <= b.north && b.south <= a.north && a.west <= b.east && b.west <= a.east;
}
