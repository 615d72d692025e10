import { savedAccountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import type { LatLon } from "@core/geo";
import { stopsReached } from "@core/offshore";
import type { Trip } from "@core/records";
import { useEffect } from "react";
import { z } from "zod";

const progressState = savedAccountState(
  "trip-progress",
  z.object({ tripId: z.string().default(""), reached: z.int().default(0) }),
);

/** How many of the trip's stops the boat has been to. */
export function useStopsReached({ id, stops }: Trip, boat: LatLon | null): number {
  const before = useStore(progressState, ({ tripId, reached }) => (tripId === id ? reached : 0));
  const reached = boat ? stopsReached(stops, before, boat) : before;
  useEffect(() => void Object.assign(progressState, { tripId: id, reached }), [id, reached]);
  return reached;
}
