import { viewWith } from "@/map/framing";
import { type Bounds, boundsAround, type LatLon } from "@core/geo";
import { latitudeAt, mercatorY, type Viewport } from "@core/geo/viewport";

/** A picture's width over its height. It is fixed, so a picture shows the same water at any size. */
export const PICTURE_ASPECT = 15 / 8;
/** The shares of the picture that its subject may fill. */
const FILL = { width: 0.84, height: 0.76 };
/** The least width, in degrees of longitude: about 15 nm, which is enough to show the water. */
const LEAST_WIDTH = 0.35;

/** The area that a picture of some points shows. */
export function pictureArea(points: readonly LatLon[], leastWidth = LEAST_WIDTH): Bounds {
  const { south, west, north, east } = boundsAround(points);
  const [bottom, top] = [mercatorY(south), mercatorY(north)];
  const across = Math.max(
    (east - west) / FILL.width,
    ((top - bottom) * PICTURE_ASPECT) / FILL.height,
    leastWidth,
  );
  const middle = { lat: latitudeAt((bottom + top) / 2), lon: (west + east) / 2 };
  return viewWith(middle, { x: 0.5, y: 0.5 }, across, { width: 1, height: 1 / PICTURE_ASPECT });
}

export function pictureView(bounds: Bounds, width: number): Viewport {
  return { bounds, width, height: width / PICTURE_ASPECT };
}
