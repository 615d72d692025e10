import { latitudeAt, mercatorY, type Viewport } from "../../geo/viewport";
import { lerp } from "../../util/math";

const MAX_SIDE_PX = 768;

/** The pixels of the one image on the map: north row first, rows evenly spaced in Mercator. */
export interface RasterView extends Viewport {
  /** Whether the view is half size, for speed while a slider is dragged. */
  isDraft: boolean;
  /** The width of the full-size image, which decides the tiles that a view of any size reads. */
  fullWidth: number;
  /** The center of each row and of each column. */
  latitudes: Float64Array;
  longitudes: Float64Array;
}

export function rasterView(viewport: Viewport, isDraft = false): RasterView {
  const [cols, rows] = fullSize(viewport).map((pixels) => (isDraft ? pixels / 2 : pixels));
  return { ...coarseView(viewport, cols, rows), isDraft };
}

/** A view with fewer pixels than the image, read from the same cells. */
export function coarseView(viewport: Viewport, cols: number, rows: number): RasterView {
  const { bounds } = viewport;
  return {
    bounds,
    width: cols,
    height: rows,
    isDraft: false,
    fullWidth: fullSize(viewport)[0],
    latitudes: centers(mercatorY(bounds.north), mercatorY(bounds.south), rows).map(latitudeAt),
    longitudes: centers(bounds.west, bounds.east, cols),
  };
}

/** A coarse view whose pixels are squares of about so many points. */
export function viewInCellsOf(viewport: Viewport, cellPt: number): RasterView {
  const cells = (points: number) => Math.max(1, Math.floor(points / cellPt));
  return coarseView(viewport, cells(viewport.width), cells(viewport.height));
}

/** The full image's width and height. Both are even, so that a draft is exactly half. */
function fullSize({ width, height }: Viewport): number[] {
  const scale = MAX_SIDE_PX / Math.max(width, height, MAX_SIDE_PX);
  return [width, height].map((points) => 2 * Math.max(1, Math.round((points * scale) / 2)));
}

/** How many pixels of the full-size image a span of longitude covers. */
export function pixelsAcross({ bounds, fullWidth }: RasterView, degrees: number): number {
  return (degrees * fullWidth) / (bounds.east - bounds.west);
}

function centers(from: number, to: number, count: number): Float64Array {
  return new Float64Array(count).map((_, index) => lerp(from, to, (index + 0.5) / count));
}
