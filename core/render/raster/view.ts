import type { Bounds } from "../../geo";
import { latitudeAt, mercatorY, type Viewport } from "../../geo/viewport";
import { lerp } from "../../util/math";

const MAX_SIDE_PX = 768;
/** An anchored pixel has one of so many sizes per zoom level, so that a map's rounding changes nothing. */
const SIZES_PER_ZOOM = 256;

/** The pixels of the one image on the map: north row first, rows evenly spaced in Mercator. */
export interface RasterView extends Viewport {
  /** Whether the view is half size, for speed while a slider is dragged. */
  isDraft: boolean;
  /** The width of the full-size image, which decides the tiles that a view of any size reads. */
  fullWidth: number;
  /** The center of each row and of each column. */
  latitudes: Float64Array;
  longitudes: Float64Array;
  /** The first pixel's place on the world. Views of one scale have the same pixels where they overlap. */
  anchor?: { scale: string; row: number; col: number };
  /** Set on a patch of a larger view. */
  wholeBounds?: Bounds;
}

export function rasterView(viewport: Viewport, isDraft = false): RasterView {
  const [cols, rows] = fullSize(viewport).map((pixels) => (isDraft ? pixels / 2 : pixels));
  return { ...coarseView(viewport, cols, rows), isDraft };
}

/**
 * The view of the map's image. It reaches a few pixels past the viewport, so that its pixels keep
 * their places on the world and a pan can reuse them.
 */
export function anchoredView(viewport: Viewport, isDraft = false): RasterView {
  const { south, west, north, east } = viewport.bounds;
  const [cols, rows] = fullSize(viewport);
  const across = anchorAxis(west, east, cols);
  const down = anchorAxis(-mercatorY(north), -mercatorY(south), rows);
  const bounds = {
    south: latitudeAt(-down.to),
    west: across.from,
    north: latitudeAt(-down.from),
    east: across.to,
  };
  const view = rasterView({ ...viewport, bounds }, isDraft);
  const scale = [cols, rows, across.size, down.size].join();
  return isDraft ? view : { ...view, anchor: { scale, row: down.first, col: across.first } };
}

function anchorAxis(start: number, end: number, count: number) {
  const leastSize = (end - start) / (count - 1);
  const size = 2 ** (Math.ceil(Math.log2(leastSize) * SIZES_PER_ZOOM) / SIZES_PER_ZOOM);
  const first = Math.floor(start / size);
  return { size, first, from: first * size, to: (first + count) * size };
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
