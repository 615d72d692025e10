// SEAM: not built yet.
import type { LatLon } from "@core/geo";
export function PlanTripHereButton(_props: { point: LatLon }) {
  return null;
}
