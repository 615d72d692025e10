// SEAM: not built yet.
import type { LatLon } from "@core/geo";
export function selectPoint(_point: LatLon): void {}
