import { type Bounds, boundsAround, boundsContain, distanceNm, type LatLon } from "../geo";
import { mercatorY, type Viewport } from "../viewport";

/** About the length of a drift over one piece of structure. */
export const WAYPOINT_RANGE_NM = 0.25;
const LEAST_CELL_POINTS = 44;
const CELLS_PER_VIEW = 60;

export function waypointNear<Mark extends LatLon>(marks: readonly Mark[], point: LatLon) {
  const near = boundsAround([point], WAYPOINT_RANGE_NM);
  return marks
    .filter((mark) => boundsContain(near, mark) && distanceNm(mark, point) <= WAYPOINT_RANGE_NM)
    .sort((a, b) => distanceNm(a, point) - distanceNm(b, point))
    .at(0);
}

export interface Cluster<Member> {
  /** The marker stands on it. */
  newest: Member;
  count: number;
  bounds: Bounds;
}

/**
 * Gathers what is in view by the cells of a grid, which bounds the markers without hiding any
 * record. The grid is fixed to the earth, so panning does not reshuffle them.
 */
export function clustersIn<Member extends LatLon & { time: number }>(
  members: readonly Member[],
  { bounds, width, height }: Viewport,
): Cluster<Member>[] {
  const cellPoints = Math.max(LEAST_CELL_POINTS, Math.sqrt((width * height) / CELLS_PER_VIEW));
  const cell = 2 ** Math.ceil(Math.log2((cellPoints * (bounds.east - bounds.west)) / width));
  const cells = new Map<string, Member[]>();
  for (const member of members) {
    if (!boundsContain(bounds, member)) continue;
    const key = `${Math.floor(member.lon / cell)} ${Math.floor(mercatorY(member.lat) / cell)}`;
    const together = cells.get(key) ?? [];
    together.push(member);
    cells.set(key, together);
  }
  return [...cells.values()].map((together) => ({
    newest: together.reduce((a, b) => (b.time > a.time ? b : a)),
    count: together.length,
    bounds: boundsAround(together),
  }));
}
