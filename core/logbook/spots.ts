import {
  type Bounds,
  boundsAround,
  boundsContain,
  distanceNm,
  joinBounds,
  type LatLon,
} from "../geo";
import { mercatorY, type Viewport } from "../geo/viewport";
import type { TimeAndPlace } from "./forms";

/** How near a waypoint counts as at it: about the length of a drift over one piece of structure. */
const WAYPOINT_RANGE_NM = 0.25;
const MARKER_POINTS = 52;
const CELLS_PER_VIEW = 60;
/** More rows of cells than any view has. */
const MOST_ROWS = 1024;

/**
 * The places that lie at a spot, such as a waypoint's catches. It goes by position, so it follows
 * any move.
 */
export function atSpot<Place extends LatLon>(places: readonly Place[], spot: LatLon): Place[] {
  const near = boundsAround([spot], WAYPOINT_RANGE_NM);
  return places.filter(
    (place) => boundsContain(near, place) && distanceNm(place, spot) <= WAYPOINT_RANGE_NM,
  );
}

export function waypointNear<Mark extends LatLon>(marks: readonly Mark[], point: LatLon) {
  return atSpot(marks, point)
    .sort((a, b) => distanceNm(a, point) - distanceNm(b, point))
    .at(0);
}

export interface Cluster<Member> {
  /** The member on which the marker stands. */
  newest: Member;
  members: Member[];
  count: number;
  bounds: Bounds;
}

/**
 * Clusters what is in view by the cells of a grid, which limits the markers without hiding any
 * record. The grid is fixed to the earth, so panning does not reshuffle them.
 */
export function clustersIn<Member extends TimeAndPlace>(
  members: readonly Member[],
  { bounds, width, height }: Viewport,
): Cluster<Member>[] {
  const cellPoints = Math.max(MARKER_POINTS, Math.sqrt((width * height) / CELLS_PER_VIEW));
  const degreesPerPoint = (bounds.east - bounds.west) / width;
  const cell = 2 ** Math.ceil(Math.log2(cellPoints * degreesPerPoint));
  const cells = new Map<number, Pick<Cluster<Member>, "newest" | "members">>();
  for (const member of members) {
    if (!boundsContain(bounds, member)) continue;
    const key =
      Math.floor(member.lon / cell) * MOST_ROWS + Math.floor(mercatorY(member.lat) / cell);
    const together = cells.get(key);
    if (together) {
      together.members.push(member);
      if (member.time > together.newest.time) together.newest = member;
    } else cells.set(key, { newest: member, members: [member] });
  }
  const clusters = [...cells.values()].map((together) => ({
    ...together,
    count: together.members.length,
    bounds: boundsAround(together.members),
  }));
  return withoutOverlaps(clusters, MARKER_POINTS * degreesPerPoint);
}

/** Merges clusters whose markers would touch across a cell's edge. The newer absorbs the older. */
function withoutOverlaps<Member extends TimeAndPlace>(clusters: Cluster<Member>[], reach: number) {
  const kept: Cluster<Member>[] = [];
  for (const cluster of clusters.sort((a, b) => b.newest.time - a.newest.time)) {
    const { lat, lon } = cluster.newest;
    const host = kept.find(
      ({ newest }) => Math.hypot(newest.lon - lon, mercatorY(newest.lat) - mercatorY(lat)) < reach,
    );
    if (host) {
      host.members = host.members.concat(cluster.members);
      host.count += cluster.count;
      host.bounds = joinBounds([host.bounds, cluster.bounds]);
    } else kept.push(cluster);
  }
  return kept;
}
