import { colAt, rowAt } from "../../geo/grid";
import { ownBoundsOf } from "../../ocean/tiles";
import type { RasterView } from "./view";
import type { CellWindow } from "./window";

type Test = (degrees: number) => boolean;

/**
 * Joins windows that were resampled to one view, best first. As in the sampler, a pixel comes from
 * its own region if that has a value, and otherwise from the first that has.
 */
export function joinRegions(
  parts: readonly { window: CellWindow; pixels: Uint16Array }[],
  view: RasterView,
): Uint16Array {
  if (parts.length === 1) return parts[0].pixels;
  const codes = new Uint16Array(view.width * view.height);
  for (const { window, pixels } of parts) {
    const own = ownBoundsOf(window.frame.regionId);
    if (!own) continue;
    const hasLat: Test = (lat) => lat >= own.south && lat < own.north;
    fillGaps(codes, pixels, view, hasLat, (lon) => lon >= own.west && lon < own.east);
  }
  for (const { window, pixels } of parts) {
    const { lattice } = window;
    const hasLat: Test = (lat) => rowAt(lattice, lat) >= 0 && rowAt(lattice, lat) < lattice.rows;
    const hasLon: Test = (lon) => colAt(lattice, lon) >= 0 && colAt(lattice, lon) < lattice.cols;
    fillGaps(codes, pixels, view, hasLat, hasLon);
  }
  return codes;
}

/** Fills the gaps in the rows and the run of columns that pass their tests. */
function fillGaps(
  codes: Uint16Array,
  others: Uint16Array,
  { width, height, latitudes, longitudes }: RasterView,
  hasLat: Test,
  hasLon: Test,
): void {
  const left = longitudes.findIndex(hasLon);
  const count = longitudes.filter(hasLon).length;
  for (let y = 0; y < height; y++) {
    if (!hasLat(latitudes[y])) continue;
    for (let pixel = y * width + left, end = pixel + count; pixel < end; pixel++) {
      if (!codes[pixel]) codes[pixel] = others[pixel];
    }
  }
}
