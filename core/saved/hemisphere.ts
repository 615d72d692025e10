import { nearestPort } from "../chart";
import { distanceNm, type LatLon } from "../geo";

const FISHING_RANGE_NM = 200;

export function mirrored<Point extends LatLon>(point: Point): Point {
  return { ...point, lon: -point.lon };
}

/** Whether a position in Asia would be off one of our ports if its longitude had a W or a minus sign. */
export function seemsToLackWest(point: LatLon): boolean {
  if (point.lon <= 0) return false;
  const west = mirrored(point);
  return distanceNm(west, nearestPort(west)) <= FISHING_RANGE_NM;
}
