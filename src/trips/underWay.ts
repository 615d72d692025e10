import { currentTime } from "@/services";
import { useNow } from "@/services/useNow";
import { readRecords, updateRecord } from "@/sync";
import type { Trip } from "@core/records";
import { tripUnderWayAt } from "@core/trips/planner";
import { toTimedTrip, useTimedTrips } from "./timedTrips";

export function tripUnderWay(): Trip | null {
  const trips = readRecords("trips").map((trip) => toTimedTrip(trip));
  return tripUnderWayAt(trips, currentTime());
}

export function useTripUnderWay(): Trip | null {
  return tripUnderWayAt(useTimedTrips(), useNow());
}

/** Marks a trip completed. With no signal, the change waits in the sync queue. */
export async function completeTrip(id: string): Promise<void> {
  await updateRecord("trips", id, { status: "completed" });
}
