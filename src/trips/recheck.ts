import { readBoat } from "@/preferences/boat";
import { readMyWater } from "@/preferences/myWater";
import { currentTime } from "@/services";
import { callApi } from "@/services/api";
import { layersState, preferencesState } from "@/services/storedStates";
import { readRecord, syncNow } from "@/sync";
import { recheckTrip } from "@core/api/trips";
import type { Trip } from "@core/records";
import type { Boat } from "@core/records/boat";
import { MINUTE_MS } from "@core/time";
import { canRecheck, isTimedFor, lastCheckedAt } from "@core/trips/planner";

/** The least time between checks, so that a signal that comes and goes does not repeat them. */
const MIN_INTERVAL_MS = 10 * MINUTE_MS;

/** Whether an open trip needs a check: its last one is no longer recent, or was for another boat. */
export function isCheckDue(trip: Trip, boat: Boat | null): boolean {
  const now = currentTime();
  return (
    canRecheck(trip, now) &&
    (now - lastCheckedAt(trip) >= MIN_INTERVAL_MS || !isTimedFor(trip, boat))
  );
}

/** Has the server check a trip against the latest data, and fetches the result. Rejects as `callApi` does. */
export async function requestRecheck(tripId: string): Promise<void> {
  // The trip's "charted" status may not have synced yet.
  if (readRecord("trips", tripId)?.syncState === "local") await syncNow();
  await callApi(recheckTrip, {
    tripId,
    boat: readBoat(),
    myWater: readMyWater(),
    units: preferencesState.units,
    surface: layersState.surface,
  });
  await syncNow();
}
