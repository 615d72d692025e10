import type { Bounds, LatLon } from "@core/geo";
import { nearestRegion, type Region, regionAt, REGIONS } from "@core/geo/regions";
import { memoize } from "es-toolkit/function";

/** The region that holds the landmarks. Many tests rest on its water, and it has the finest grids. */
export const [NORTHWEST] = REGIONS;
export const isNorthwest = ({ id }: Region) => id === NORTHWEST.id;

export const SATELLITE_STEP = 0.02;

/** An area cut into square cells. */
export interface Sheet {
  bounds: Bounds;
  step: number;
}

/**
 * The cells of a region's grid, given their size in the Northwest. The others' are larger, so that
 * the stack starts soon.
 */
export function cellsOver(region: Region, northwestStep: number): Sheet {
  const larger = [1 / 24, 1 / 8].find((size) => size > 1.2 * northwestStep) ?? 1 / 2;
  return alignedCells(region.bounds, isNorthwest(region) ? northwestStep : larger);
}

/** Cells that lie in the same places whatever margin the bounds have. */
export function alignedCells({ south, west, north, east }: Bounds, step: number): Sheet {
  const up = (degrees: number) => Math.ceil(degrees / step - 1e-6) * step;
  return {
    bounds: { south: -up(-south), west: -up(-west), north: up(north), east: up(east) },
    step,
  };
}

export const NORTHWEST_SHEET: Sheet = {
  bounds: { south: 32, west: -130, north: 50, east: -117 },
  step: SATELLITE_STEP,
};

export function widen({ south, west, north, east }: Bounds, degrees: number): Bounds {
  return {
    south: south - degrees,
    west: west - degrees,
    north: north + degrees,
    east: east + degrees,
  };
}

/**
 * The sheet on which a region's coast and eddies are worked out. It reaches past the region, so that
 * neighbors see the same shores and agree at their border.
 */
export const sheetOf = memoize((region: Region): Sheet =>
  isNorthwest(region)
    ? NORTHWEST_SHEET
    : { bounds: widen(region.bounds, 1), step: cellsOver(region, SATELLITE_STEP).step },
);

export const regionOf = (point: LatLon) => regionAt(point) ?? nearestRegion(point);

export const sheetAt = (point: LatLon) => sheetOf(regionOf(point));
