import { isAtSea, type Port } from "../chart";
import { distanceNm, type LatLon } from "../geo";

const NEAR_NM = 1.5;
const OUT_NM = 2.5;

/** About how far a point lies from the channel between the dock and the harbor entrance. */
function offHarborNm(point: LatLon, port: Port): number {
  const { entrance } = port;
  return (distanceNm(port, point) + distanceNm(point, entrance) - distanceNm(port, entrance)) / 2;
}

/** Whether a track went out to sea and ends at the port. Towing the boat to the ramp does not count. */
export function wentOutAndReturned(points: readonly LatLon[], port: Port): boolean {
  const end = points.at(-1);
  if (!end || offHarborNm(end, port) > NEAR_NM) return false;
  const away = points.filter((point) => offHarborNm(point, port) >= OUT_NM);
  return away.filter(isAtSea).length > away.length / 2;
}
