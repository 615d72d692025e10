import type { Bounds, LatLon } from ".";
import { clamp, lerp, RADIANS_PER_DEGREE } from "../util/math";

const MERCATOR_LIMIT = 85.0511;
const WORLD_WIDTH_AT_ZOOM_0 = 256;

/** A north-up Mercator view: what it shows, and its size in points or pixels. */
export interface Viewport {
  bounds: Bounds;
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

/** Mercator northing, scaled so that a unit is as long as a degree of longitude. */
export function mercatorY(lat: number): number {
  const radians = clamp(lat, -MERCATOR_LIMIT, MERCATOR_LIMIT) * RADIANS_PER_DEGREE;
  return Math.asinh(Math.tan(radians)) / RADIANS_PER_DEGREE;
}

export function latitudeAt(northing: number): number {
  return Math.atan(Math.sinh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** The web-map zoom level, where 0 fits the world into 256 points. */
export function zoomOf({ bounds, width }: Viewport): number {
  return Math.log2((360 * width) / ((bounds.east - bounds.west) * WORLD_WIDTH_AT_ZOOM_0));
}

export function toScreen({ bounds, width, height }: Viewport, { lat, lon }: LatLon): ScreenPoint {
  const top = mercatorY(bounds.north);
  return {
    x: ((lon - bounds.west) / (bounds.east - bounds.west)) * width,
    y: ((top - mercatorY(lat)) / (top - mercatorY(bounds.south))) * height,
  };
}

export function fromScreen({ bounds, width, height }: Viewport, { x, y }: ScreenPoint): LatLon {
  return {
    lat: latitudeAt(lerp(mercatorY(bounds.north), mercatorY(bounds.south), y / height)),
    lon: lerp(bounds.west, bounds.east, x / width),
  };
}

/** The longer side of a box on the map, in degrees of longitude. */
export function extentOnMap({ south, west, north, east }: Bounds): number {
  return Math.max(east - west, mercatorY(north) - mercatorY(south));
}
