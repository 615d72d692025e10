import { currentTime } from "@/services";
import { tripProgressState, voyageState } from "@/services/storedStates";
import { useNow } from "@/services/useNow";
import { readStore, useStore } from "@/services/useStore";
import { updateRecord } from "@/sync";
import type { Trip } from "@core/records";
import { NO_PROGRESS, type TripProgress } from "@core/trips/helm/progress";
import { isTripsDay, tripUnderWayAt } from "@core/trips/planner";
import { isOut } from "@core/trips/returnClock";
import { readTimedTrips, useTimedTrips } from "./timedTrips";

export function tripUnderWay(): Trip | null {
  return tripUnderWayAt(readTimedTrips(), currentTime());
}

export function useTripUnderWay(): Trip | null {
  return tripUnderWayAt(useTimedTrips(), useNow());
}

/** How far this phone has seen the boat come on a trip. */
export function readProgress({ id }: Trip): TripProgress {
  return tripProgressState.tripId === id ? readStore(tripProgressState) : NO_PROGRESS;
}

export function useProgress(trip: Trip | null): TripProgress {
  return useStore(tripProgressState, (state) => (state.tripId === trip?.id ? state : NO_PROGRESS));
}

export function useIsBoatOut(): boolean {
  const now = useNow();
  return useStore(voyageState, ({ voyage }) => isOut(voyage, now));
}

/**
 * Whether the boat is at sea in a trip's hours. The plan's time to turn holds only at its stops, so
 * it then gives way to the return clock.
 */
export function useIsOnReturnClock(trip: Trip): boolean {
  const now = useNow();
  return useIsBoatOut() && isTripsDay(trip, now);
}

/** Marks a trip completed. With no signal, the change waits in the sync queue. */
export async function completeTrip(id: string): Promise<void> {
  await updateRecord("trips", id, { status: "completed" });
}
