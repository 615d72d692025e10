import { crossesLand } from "../../chart";
import type { LatLon } from "../../geo";
import { offsetBetween, offsetBy } from "./plane";

/**
 * The clearance that a long leg keeps from land. The shoreline is off by a few hundred meters in
 * places.
 */
const FULL_BERTH_NM = 0.25;
const BERTH_PER_NM = 1 / 8;
/** The length up to which a leg needs no clearance, because it is threading a channel. */
const CHANNEL_LEG_NM = 0.3;

/** Whether a leg stays on water, with a berth on both sides that grows with its length. */
export function hasSeaRoom(from: LatLon, to: LatLon): boolean {
  if (crossesLand(from, to)) return false;
  const { east, north } = offsetBetween(from, to);
  const lengthNm = Math.hypot(east, north);
  if (lengthNm <= CHANNEL_LEG_NM) return true;
  const share = Math.min(BERTH_PER_NM, FULL_BERTH_NM / lengthNm);
  return [share, -share].every((side) => {
    const abeam = (point: LatLon) => offsetBy(point, north * side, -east * side);
    return !crossesLand(abeam(from), abeam(to));
  });
}

/** Drops every turn that a longer leg can do without. */
export function straighten(path: readonly LatLon[]): LatLon[] {
  const turns = [path[0]];
  for (let at = 0; at < path.length - 1;) {
    let next = path.length - 1;
    while (next > at + 1 && !hasSeaRoom(path[at], path[next])) next--;
    turns.push(path[next]);
    at = next;
  }
  return turns;
}
