import { readLegalAreas } from "@/chart/legalAreas";
import { preferencesState, tripEditsState } from "@/services/storedStates";
import { readStore, useStore } from "@/services/useStore";
import { useRecords } from "@/sync";
import type { Trip } from "@core/records";
import { editedTrip } from "@core/trips/planner/rerouting";
import { findReceipt, type SavedEdit } from "@core/trips/planner/tripEdit";
import { useMemo } from "react";

/** The last result for each stored trip, since the trip under way is read at every fix. */
const results = new WeakMap<Trip, { saved: SavedEdit; edited: Trip }>();

/** The user's trips as they left them: with this phone's edits that the server has yet to take. */
export function useEditedTrips(): readonly Trip[] {
  const trips = useRecords("trips");
  const { byTripId } = useStore(tripEditsState);
  return useMemo(() => trips.map((trip) => withUnsentEdit(trip, byTripId)), [trips, byTripId]);
}

/** One stored trip as `useEditedTrips` gives it. */
export function withUnsentEdit(trip: Trip, byTripId = readStore(tripEditsState).byTripId): Trip {
  const saved = findUnsentEdit(trip, byTripId);
  if (!saved) return trip;
  const known = results.get(trip);
  if (known?.saved === saved) return known.edited;
  const context = { legal: readLegalAreas(), units: preferencesState.units, now: saved.madeAt };
  const edited = editedTrip(trip, saved, context);
  results.set(trip, { saved, edited });
  return edited;
}

/** This phone's edit of a trip, until the trip has come back from the server with its receipt. */
export function findUnsentEdit(trip: Trip, byTripId = readStore(tripEditsState).byTripId) {
  const saved = byTripId[trip.id];
  return saved && !findReceipt(trip, saved.edit) ? saved : undefined;
}

export function useHasUnsentEdits(): boolean {
  const { byTripId } = useStore(tripEditsState);
  return useRecords("trips").some((trip) => findUnsentEdit(trip, byTripId));
}
