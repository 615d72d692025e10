import { type Stored, useRecords } from "@/sync";
import { useWhileFocused } from "@/ui/useWhileFocused";
import { useEffect, useRef, useState } from "react";

const FEW = 1000;
const REST_MS_PER_WAYPOINT = 0.05;

/**
 * The waypoints, throttled in proportion to their number once there are many. An import or a first
 * sync changes the list hundreds of times, and each change costs a pass over all of it.
 */
export function useWaypoints(): readonly Stored<"waypoints">[] {
  const latest = useWhileFocused(useRecords("waypoints"));
  const [rested, setRested] = useState(latest);
  const restsUntil = useRef(0);
  useEffect(() => {
    const timer = setTimeout(
      () => {
        restsUntil.current = performance.now() + latest.length * REST_MS_PER_WAYPOINT;
        setRested(latest);
      },
      Math.max(0, restsUntil.current - performance.now()),
    );
    return () => clearTimeout(timer);
  }, [latest]);
  return latest.length > FEW && rested.at(0)?.userId === latest[0].userId ? rested : latest;
}
