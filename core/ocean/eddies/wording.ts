import { minBy } from "es-toolkit/array";
import { compassPoint, formatRange } from "../../format/navigation";
import { bearingTo, distanceNm, type LatLon, nearestOf } from "../../geo";
import type { Eddy } from "./find";

/** How near to an edge counts as on it: half a cell of the altimetry. */
const ON_EDGE_NM = 8;
/** The range within which an eddy is worth a mention. */
const NEAR_EDDY_NM = 60;

/** Where a point lies from an eddy. */
export interface EddyFix {
  kind: Eddy["kind"];
  /** The range from the nearest point of the edge, negative inside the eddy. */
  outsideNm: number;
  /** The bearing from that point. */
  bearing: number;
}

/** Fixes a point by the eddy that it is in, or else by the nearest. Null if none is near. */
export function fixByEddy(eddies: readonly Eddy[], point: LatLon): EddyFix | null {
  const fixes = eddies.map((eddy) => {
    const edge = nearestOf(eddy.edge, point)!;
    const side = distanceNm(eddy, point) < distanceNm(eddy, edge) ? -1 : 1;
    const outsideNm = side * distanceNm(edge, point);
    return { kind: eddy.kind, outsideNm, bearing: bearingTo(edge, point) };
  });
  const nearest = minBy(fixes, ({ outsideNm }) => outsideNm);
  return nearest && nearest.outsideNm <= NEAR_EDDY_NM ? nearest : null;
}

/** "on a warm eddy’s edge", "inside a cold eddy" or "22 nm NE of a warm eddy" */
export function describeEddyFix({ kind, outsideNm, bearing }: EddyFix): string {
  if (Math.abs(outsideNm) <= ON_EDGE_NM) return `on a ${kind} eddy’s edge`;
  if (outsideNm < 0) return `inside a ${kind} eddy`;
  return `${formatRange(outsideNm)} ${compassPoint(bearing)} of a ${kind} eddy`;
}
