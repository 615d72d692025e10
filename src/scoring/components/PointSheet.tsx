// SEAM: not built yet.
import type { LatLon } from "@core/geo";
import type { ReactNode } from "react";
export function PointSheet(_props: { actions(point: LatLon): ReactNode }) {
  return null;
}
