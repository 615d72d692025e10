import { tripProgressState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import type { LatLon } from "@core/geo";
import { stopsReached } from "@core/offline";
import type { Trip } from "@core/records";
import { useEffect } from "react";

/** How many of the trip's stops the boat has been to. */
export function useStopsReached({ id, stops }: Trip, boat: LatLon | null): number {
  const before = useStore(tripProgressState, ({ tripId, reached }) =>
    tripId === id ? reached : 0,
  );
  const reached = boat ? stopsReached(stops, before, boat) : before;
  useEffect(() => void Object.assign(tripProgressState, { tripId: id, reached }), [id, reached]);
  return reached;
}
