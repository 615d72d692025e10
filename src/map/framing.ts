import type { Bounds, LatLon } from "@core/geo";
import { latitudeAt, mercatorY, type ScreenPoint, type Viewport } from "@core/geo/viewport";

export type Size = Pick<Viewport, "width" | "height">;

/** The part of the chart that the floating controls leave clear, in shares of its size. */
const CLEAR = { middle: { x: 0.43, y: 0.43 }, width: 0.68, height: 0.5 };
/**
 * Limits of scale, in degrees of longitude per point: on a phone, about 5 and 65 nautical miles
 * across.
 */
const SCALE = { closestFrame: 0.0003, widestForPoint: 0.004 };

/**
 * The bounds that put a point at a spot on screen. `spot` is in shares of `size`, and `scale` in
 * degrees per point.
 */
export function viewWith(point: LatLon, spot: ScreenPoint, scale: number, size: Size): Bounds {
  const west = point.lon - spot.x * size.width * scale;
  const top = mercatorY(point.lat) + spot.y * size.height * scale;
  return {
    south: latitudeAt(top - size.height * scale),
    west,
    north: latitudeAt(top),
    east: west + size.width * scale,
  };
}

export function frameBounds(
  { south, west, north, east }: Bounds,
  size: Size,
  closest = SCALE.closestFrame,
): Bounds {
  const [bottom, top] = [mercatorY(south), mercatorY(north)];
  const scale = Math.max(
    (east - west) / (CLEAR.width * size.width),
    (top - bottom) / (CLEAR.height * size.height),
    closest,
  );
  const middle = { lat: latitudeAt((bottom + top) / 2), lon: (west + east) / 2 };
  return viewWith(middle, CLEAR.middle, scale, size);
}

export function framePoint(point: LatLon, viewport: Viewport): Bounds {
  const scale = (viewport.bounds.east - viewport.bounds.west) / viewport.width;
  return viewWith(point, CLEAR.middle, Math.min(scale, SCALE.widestForPoint), viewport);
}
