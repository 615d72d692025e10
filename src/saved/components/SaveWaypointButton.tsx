// SEAM: not built yet.
import type { LatLon } from "@core/geo";
export function SaveWaypointButton(_props: { point: LatLon }) {
  return null;
}
