import { preferencesState } from "@/account/preferences";
import { layersState } from "@/layers/settings";
import { callApi } from "@/services/api";
import { readRecord, syncNow } from "@/sync";
import { recheckTrip } from "@core/api/trips";
import { loadBoat } from "./boat";

/** Has the server check a trip against the latest data, and fetches the result. Rejects as `callApi` does. */
export async function recheck(tripId: string): Promise<void> {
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
