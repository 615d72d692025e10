import { useUnits } from "@/preferences";
import { readBoat, useBoat } from "@/preferences/boat";
import { currentTime } from "@/services";
import { preferencesState } from "@/services/storedStates";
import { useNow } from "@/services/useNow";
import { readRecords } from "@/sync";
import type { Units } from "@core/format/units";
import type { Trip } from "@core/records";
import type { Boat } from "@core/records/boat";
import { startOfHour } from "@core/time";
import { canEditTrip, retimeTrip } from "@core/trips/planner";
import { useMemo } from "react";
import { useEditedTrips, withUnsentEdit } from "./unsentEdits";

/**
 * The user's trips, with those still to be run timed for the boat as it is now. Read times and fuel
 * from here: a stored trip has them only as of its last check, which needs a signal.
 */
export function useTimedTrips(): readonly Trip[] {
  const trips = useEditedTrips();
  const boat = useBoat();
  const units = useUnits();
  const hour = startOfHour(useNow());
  return useMemo(
    () => trips.map((trip) => retimeUnlessOver(trip, boat, units, hour)),
    [trips, boat, units, hour],
  );
}

export function useTimedTrip(id: string): Trip | null {
  return useTimedTrips().find((trip) => trip.id === id) ?? null;
}

/** The same as `useTimedTrips`, for use outside a component. */
export function readTimedTrips(): Trip[] {
  return readRecords("trips").map((trip) => toTimedTrip(trip));
}

/** One stored trip as `useTimedTrips` gives it. */
export function toTimedTrip(trip: Trip, boat = readBoat()): Trip {
  return retimeUnlessOver(withUnsentEdit(trip), boat, preferencesState.units, currentTime());
}

function retimeUnlessOver(trip: Trip, boat: Boat | null, units: Units, now: number): Trip {
  return canEditTrip(trip, now) ? retimeTrip(trip, boat, units) : trip;
}
