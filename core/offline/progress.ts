import { distanceNm, type LatLon } from "../geo";

/** How near a stop counts as reaching it. A stop is a patch of water to work, not a mark to hit. */
const AT_STOP_NM = 1;

/** How many stops are behind the boat. Reaching a later one skips any that were left out. */
export function stopsReached(stops: readonly LatLon[], before: number, boat: LatLon): number {
  const reached = stops.findIndex(
    (stop, index) => index >= before && distanceNm(boat, stop) <= AT_STOP_NM,
  );
  return reached < 0 ? before : reached + 1;
}
