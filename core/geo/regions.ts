import { type Bounds, boundsContain, type LatLon } from ".";

export interface Region {
  id: string;
  name: string;
  bounds: Bounds;
}

/** Where ocean data is ingested. Everywhere else reads "No data". */
export const REGIONS: readonly Region[] = [
  {
    id: "pnw",
    name: "Pacific Northwest",
    bounds: { south: 40, west: -130, north: 50, east: -122 },
  },
  {
    id: "california",
    name: "California",
    bounds: { south: 32, west: -126, north: 40, east: -117 },
  },
];

export function regionAt(point: LatLon): Region | undefined {
  return REGIONS.find((region) => boundsContain(region.bounds, point));
}
