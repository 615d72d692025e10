import type { Bounds } from "../../geo";
import { latitudeAt, mercatorY, type Viewport } from "../../geo/viewport";
import { lerp } from "../../util/math";

const MAX_SIDE_PX = 768;
/** An anchored pixel has one of so many sizes per zoom level, so that a map's rounding changes nothing. */
const SIZES_PER_ZOOM = 256;

/** The pixels of the one image on the map: north row first, rows evenly spaced in Mercator. */
export interface RasterView extends Viewport {
  isHalfSize: boolean;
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

export function rasterView(viewport: Viewport): RasterView {
  const [cols, rows] = fullSize(viewport);
  return coarseView(viewport, cols, rows);
}

/** The same view in a quarter of the pixels, read from the same cells. */
export function atHalfSize(view: RasterView): RasterView {
  const { anchor, width, height } = view;
  return {
    ...coarseView(view, width / 2, height / 2),
    isHalfSize: true,
    anchor: anchor && { scale: `half ${anchor.scale}`, row: anchor.row / 2, col: anchor.col / 2 },
  };
}

/**
 * The view of the map's image. It reaches a few pixels past the viewport, so that its pixels keep
 * their places on the world and a pan can reuse them.
 */
export function anchoredView(viewport: Viewport): RasterView {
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
  const scale = [cols, rows, across.size, down.size].join();
  const anchor = { scale, row: down.first, col: across.first };
  return { ...rasterView({ ...viewport, bounds }), anchor };
}

/** It starts at an even pixel, so that a half-size view is anchored too. */
function anchorAxis(start: number, end: number, count: number) {
  const leastSize = (end - start) / (count - 2);
  const size = 2 ** (Math.ceil(Math.log2(leastSize) * SIZES_PER_ZOOM) / SIZES_PER_ZOOM);
  const first = 2 * Math.floor(start / size / 2);
  return { size, first, from: first * size, to: (first + count) * size };
}

/** A view with fewer pixels than the image, read from the same cells. */
export function coarseView(viewport: Viewport, cols: number, rows: number): RasterView {
  const { bounds } = viewport;
  return {
    bounds,
    width: cols,
    height: rows,
    isHalfSize: false,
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

/** The full image's width and height. Both are even, so that it can be halved. */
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
