import { loadBoat } from "@/preferences/boat";
import { currentTime } from "@/services";
import { callApi } from "@/services/api";
import { layersState, preferencesState } from "@/services/storedStates";
import { readRecord, syncNow } from "@/sync";
import { recheckTrip } from "@core/api/trips";
import type { Trip } from "@core/records";
import type { Boat } from "@core/records/boat";
import { MINUTE_MS } from "@core/time";
import { canRecheck, isTimedFor, lastCheckedAt } from "@core/trips/planner";

/** Spares a weak signal a check each time that it, or the app, comes back. */
const REST_MS = 10 * MINUTE_MS;

/** Whether a trip should be checked: it was not just now, or it was for another boat. */
export function isCheckDue(trip: Trip, boat: Boat | null): boolean {
  const now = currentTime();
  return canRecheck(trip, now) && (now - lastCheckedAt(trip) >= REST_MS || !isTimedFor(trip, boat));
}

/** Has the server check a trip against the latest data, and fetches the result. Rejects as `callApi` does. */
export async function requestRecheck(tripId: string): Promise<void> {
  // The Yes that charted the trip may still be in the queue.
  if (readRecord("trips", tripId)?.syncState === "local") await syncNow();
  await callApi(recheckTrip, {
    tripId,
    boat: await loadBoat(),
    units: preferencesState.units,
    surface: layersState.surface,
  });
  await syncNow();
}
