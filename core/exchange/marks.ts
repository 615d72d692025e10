import type { LatLon } from "../geo";

export interface MarkPoint extends LatLon {
  name?: string;
  note?: string;
  time?: number;
}

/** What a plotter's file holds. */
export interface Marks {
  waypoints: MarkPoint[];
  routes: { name?: string; note?: string; points: MarkPoint[] }[];
  tracks: { name?: string; segments: MarkPoint[][] }[];
  zones: { name?: string; polygon: LatLon[] }[];
}
