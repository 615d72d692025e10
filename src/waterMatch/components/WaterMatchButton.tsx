// SEAM: not built yet.
import type { LatLon } from "@core/geo";
export function WaterMatchButton(_props: { point: LatLon }) {
  return null;
}
