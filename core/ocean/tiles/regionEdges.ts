import { type Bounds, boundsOverlap, type LatLon } from "../../geo";
import { boundsOfGrid } from "../../geo/grid";
import { type Region, REGIONS } from "../../geo/regions";
import type { Frame, GridFrame } from "./frame";

/**
 * How far a region's data may reach into its neighbors: a cell of the coarsest layer, and enough to
 * find a break that is near but over the edge.
 */
const MARGIN_DEGREES = 0.25;

/** A region widened on each side that it shares with another. */
export function widenRegion(region: Region): Region {
  const { south, west, north, east } = region.bounds;
  const all = REGIONS.map(({ bounds }) => bounds);
  const aboveOrBelow = all.filter((other) => other.west < east && west < other.east);
  const beside = all.filter((other) => other.south < north && south < other.north);
  const marginAt = (others: Bounds[], side: keyof Bounds, edge: number) =>
    others.some((other) => other[side] === edge) ? MARGIN_DEGREES : 0;
  const bounds = {
    south: south - marginAt(aboveOrBelow, "north", south),
    west: west - marginAt(beside, "east", west),
    north: north + marginAt(aboveOrBelow, "south", north),
    east: east + marginAt(beside, "west", east),
  };
  return { ...region, bounds };
}

const WIDENED = REGIONS.map(widenRegion);
const BOUNDS_BY_ID = new Map(REGIONS.map(({ id, bounds }) => [id, bounds]));

/** The ids of the regions that may have data for an area. */
export function regionIdsOver(area: Bounds): string[] {
  return WIDENED.filter(({ bounds }) => boundsOverlap(bounds, area)).map(({ id }) => id);
}

/** Those of the frames that have cells in an area. */
export function gridsOver(frames: readonly Frame[], area: Bounds): GridFrame[] {
  return frames
    .filter((frame) => frame.form !== "features")
    .filter(({ geometry }) => boundsOverlap(boundsOfGrid(geometry), area));
}

/** Where a region's frames outrank its neighbors'. Undefined if only a newer server knows it. */
export const ownBoundsOf = (regionId: string) => BOUNDS_BY_ID.get(regionId);

/** Whether a point is a region's own. One on an edge belongs to the north or east, as with cells. */
export function isOwnedBy(regionId: string, { lat, lon }: LatLon): boolean {
  const own = ownBoundsOf(regionId);
  return !!own && lat >= own.south && lat < own.north && lon >= own.west && lon < own.east;
}
