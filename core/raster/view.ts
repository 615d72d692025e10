import { lerp } from "../math";
import { latitudeAt, mercatorY, type Viewport } from "../viewport";

const MAX_SIDE_PX = 768;

/** The pixels of the one image on the map: north row first, rows evenly spaced in Mercator. */
export interface RasterView extends Viewport {
  /** Half size, for speed while a slider is dragged. */
  isDraft: boolean;
  /** The center of each row and of each column. */
  latitudes: Float64Array;
  longitudes: Float64Array;
}

export function rasterView({ bounds, width, height }: Viewport, isDraft = false): RasterView {
  const scale = MAX_SIDE_PX / Math.max(width, height, MAX_SIDE_PX);
  // A draft is exactly half, so that it reads the same tiles as the full image.
  const pixels = (points: number) =>
    Math.max(1, Math.round((points * scale) / 2)) * (isDraft ? 1 : 2);
  const [cols, rows] = [pixels(width), pixels(height)];
  return {
    bounds,
    width: cols,
    height: rows,
    isDraft,
    latitudes: centers(mercatorY(bounds.north), mercatorY(bounds.south), rows).map(latitudeAt),
    longitudes: centers(bounds.west, bounds.east, cols),
  };
}

/** How many pixels of the full-size image a span of longitude covers. */
export function pixelsAcross({ bounds, width, isDraft }: RasterView, degrees: number): number {
  return (degrees * width * (isDraft ? 2 : 1)) / (bounds.east - bounds.west);
}

function centers(from: number, to: number, count: number): Float64Array {
  return new Float64Array(count).map((_, index) => lerp(from, to, (index + 0.5) / count));
}
