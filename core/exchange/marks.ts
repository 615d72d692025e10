import { isSamePoint, type LatLon } from "../geo";
import { PositionError } from "../position";
import { ImportError } from "./refusals";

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
  /** A spreadsheet's rows that have no position, such as the title of a section. */
  skippedRows?: { number: number; text: string }[];
}

/** The limit on waypoints for one file. A route's points count as waypoints. */
export const MAX_WAYPOINTS = 100_000;
export const MAX_SHAPES = 5000;

export const noMarks = (): Marks => ({ waypoints: [], routes: [], tracks: [], zones: [] });

/** A zone's corners from a file's ring, without the last point if that repeats the first. */
export function cornersOf(ring: readonly LatLon[]): LatLon[] {
  const corners = ring.map(({ lat, lon }) => ({ lat, lon }));
  return isSamePoint(corners.at(0), corners.at(-1)) ? corners.slice(0, -1) : corners;
}

/** Adds its place in the file to the refusal of a position. Any other error stays as it is. */
export function placeRefusal(error: unknown, place: string): unknown {
  return error instanceof PositionError ? new ImportError(`${place}: ${error.message}`) : error;
}
