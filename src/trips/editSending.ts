import { readBoat } from "@/preferences/boat";
import { readMyWater } from "@/preferences/myWater";
import { accountState } from "@/services/accountState";
import { callApi, explainError, logUnlessOffline } from "@/services/api";
import { keepFresh } from "@/services/connection";
import { layersState, preferencesState, tripEditsState } from "@/services/storedStates";
import { readStore } from "@/services/useStore";
import { loadRecords, readRecord, syncNow } from "@/sync";
import { showToast } from "@/ui/Toast";
import { ApiError } from "@core/api/errors";
import { syncRecords } from "@core/api/sync";
import { editTrip } from "@core/api/tripEdits";
import { MINUTE_MS } from "@core/time";
import { findReceipt } from "@core/trips/planner/tripEdit";
import pLimit from "p-limit";
import { findUnsentEdit } from "./unsentEdits";

const inTurn = pLimit(1);

/** Why each trip's edit did not get through at the last try, by trip id. */
export const editFailures = accountState<Record<string, string | undefined>>(() => ({}));

/** Sends edits that wait for a signal, as soon as there is one. */
export function keepSendingEdits(): () => void {
  return keepFresh(() => void sendEdits(), MINUTE_MS, [editTrip, syncRecords]);
}

/** Sends each unsent edit and fetches the result. It never rejects: what fails stays unsent. */
export function sendEdits(): Promise<void> {
  return inTurn(async () => {
    for (const tripId of Object.keys(readStore(tripEditsState).byTripId)) {
      await loadRecords();
      await sendEdit(tripId);
    }
  }).catch(logUnlessOffline);
}

export function forgetEdit(tripId: string): void {
  delete tripEditsState.byTripId[tripId];
  delete editFailures[tripId];
}

async function sendEdit(tripId: string): Promise<void> {
  const trip = readRecord("trips", tripId);
  if (!trip || trip.status === "discarded") return forgetEdit(tripId);
  const edit = findUnsentEdit(trip)?.edit;
  if (edit) {
    try {
      await callApi(editTrip, {
        tripId,
        edit,
        boat: readBoat(),
        myWater: readMyWater(),
        units: preferencesState.units,
        surface: layersState.surface,
      });
      delete editFailures[tripId];
    } catch (error) {
      editFailures[tripId] = explainError(error);
      // Only a trip that was deleted elsewhere is not found, and the sync brings that.
      if (!(error instanceof ApiError && error.code === "not-found")) return;
    }
    await syncNow();
  }

  const latest = readRecord("trips", tripId);
  const saved = tripEditsState.byTripId[tripId];
  const notes = latest && saved && findReceipt(latest, saved.edit)?.notes;
  // An edit with notes is kept until the skipper has read them.
  if (notes?.length === 0) forgetEdit(tripId);
  else if (notes && edit) showToast(notes.join(" "));
}
