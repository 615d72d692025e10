import type { Bounds, LatLon } from "@core/geo";
import { nearestRegion, type Region, regionAt, REGIONS } from "@core/geo/regions";
import { memoize } from "es-toolkit/function";

/** The region that holds the landmarks. Many tests rest on its water, and it has the finest grids. */
export const [NORTHWEST] = REGIONS;
export const isNorthwest = ({ id }: Region) => id === NORTHWEST.id;

export const SATELLITE_STEP = 0.02;

/** A region's cell size, given the Northwest's. The others are coarser, so that the stack starts soon. */
export function stepIn(region: Region, northwestStep: number): number {
  if (isNorthwest(region)) return northwestStep;
  return [1 / 24, 1 / 8].find((step) => step > 1.2 * northwestStep) ?? 1 / 2;
}

/** The map on which a region's coast and eddies are worked out. */
export interface Sheet {
  bounds: Bounds;
  step: number;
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

/** A sheet reaches past its region, so that neighbors see the same shores and agree at their border. */
export const sheetOf = memoize((region: Region): Sheet =>
  isNorthwest(region)
    ? NORTHWEST_SHEET
    : { bounds: widen(region.bounds, 1), step: stepIn(region, SATELLITE_STEP) },
);

export const regionOf = (point: LatLon) => regionAt(point) ?? nearestRegion(point);

export const sheetAt = (point: LatLon) => sheetOf(regionOf(point));
