// SEAM: not built yet.
import type { LatLon } from "@core/geo";
import type { ReactNode } from "react";
export function HomeChart(_props: { onLongPress(point: LatLon): void; children: ReactNode }) {
  return null;
}
