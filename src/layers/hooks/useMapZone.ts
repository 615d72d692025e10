import { useViewport } from "@/map/camera";
import { timeZoneAt } from "@core/chart";
import { PACIFIC_ZONE } from "@core/time";
import { fromScreen } from "@core/viewport";
import { useMemo } from "react";

/** The time zone at the middle of the map. */
export function useMapZone(): string {
  const viewport = useViewport();
  return useMemo(() => {
    if (!viewport) return PACIFIC_ZONE;
    return timeZoneAt(fromScreen(viewport, { x: viewport.width / 2, y: viewport.height / 2 }));
  }, [viewport]);
}
