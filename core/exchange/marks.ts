import type { LatLon } from "../geo";
import { PositionError } from "../position";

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

/** Its message is for the user. */
export class MarksError extends Error {}

export const MAX_FILE_MB = 50;
/** For one file. A route's points count as waypoints. */
export const MAX_WAYPOINTS = 100_000;
export const MAX_SHAPES = 5000;

export const noMarks = (): Marks => ({ waypoints: [], routes: [], tracks: [], zones: [] });

/** A ring in a file ends on its first corner, and a zone does not. */
export function cornersOf(ring: readonly LatLon[]): LatLon[] {
  const corners = ring.map(({ lat, lon }) => ({ lat, lon }));
  const [first, last] = [corners.at(0), corners.at(-1)];
  return first?.lat === last?.lat && first?.lon === last?.lon ? corners.slice(0, -1) : corners;
}

/** Reads a position, and adds its place in the file to any refusal. */
export function positionAt(place: () => string, read: () => LatLon): LatLon {
  try {
    return read();
  } catch (error) {
    throw error instanceof PositionError ? new MarksError(`${place()}: ${error.message}`) : error;
  }
}

/** A value from a file, short enough for a message. */
export function quoted(text: string): string {
  return `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;
}
