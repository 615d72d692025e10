import { type Bounds, boundsContain, boundsOverlap, type LatLon, nearestOf } from ".";
import { clamp } from "../util/math";
import { type Region, REGIONS } from "./regionTable";

export { type Region, REGIONS };

export function regionAt(point: LatLon): Region | undefined {
  return REGIONS.find((region) => boundsContain(region.bounds, point));
}

export function regionsOver(area: Bounds): Region[] {
  return REGIONS.filter(({ bounds }) => boundsOverlap(bounds, area));
}

/** The region that holds a point or, outside them all, the one whose edge is nearest. */
export function nearestRegion(point: LatLon): Region {
  const holder = regionAt(point);
  if (holder) return holder;
  const edges = REGIONS.map((region) => ({
    lat: clamp(point.lat, region.bounds.south, region.bounds.north),
    lon: clamp(point.lon, region.bounds.west, region.bounds.east),
    region,
  }));
  return nearestOf(edges, point)!.region;
}
