import { useViewport } from "@/map/camera";
import { timeZoneAt } from "@core/chart";
import { centerOf } from "@core/geo";
import { PACIFIC_ZONE } from "@core/time";
import { useMemo } from "react";

/** The time zone at the middle of the map. */
export function useMapZone(): string {
  const bounds = useViewport()?.bounds;
  return useMemo(() => (bounds ? timeZoneAt(centerOf(bounds)) : PACIFIC_ZONE), [bounds]);
}
