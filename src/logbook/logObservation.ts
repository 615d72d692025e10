import { withAccount } from "@/access/signInGate";
import { recentFix } from "@/map/position";
import { currentTime } from "@/services";
import { accountState } from "@/services/accountState";
import { explainError } from "@/services/api";
import { useStore } from "@/services/useStore";
import { createRecord, deleteRecord, type NewRecord } from "@/sync";
import { showToast } from "@/ui/Toast";
import type { LatLon } from "@core/geo";
import { router } from "expo-router";
import { askForLocationOnce, forgetJustLogged } from "./logCatch";

const observingState = accountState<{ unplacedTime: number | null }>(() => ({
  unplacedTime: null,
}));

export function logObservation(): void {
  const time = currentTime();
  const fix = recentFix();
  withAccount("Sign in to log an observation.", () => {
    if (fix) return placeObservation(time, fix);
    observingState.unplacedTime = time;
    askForLocationOnce();
  });
}

export function placeObservation(time: number, { lat, lon }: LatLon): void {
  cancelObservation();
  // The chips' Undo would seem to be about the observation.
  forgetJustLogged();
  router.navigate({ pathname: "/observation/new", params: { time, lat, lon } });
}

/** Saves a new observation, and offers to undo that. */
export async function saveObservation(draft: NewRecord<"observations">): Promise<void> {
  const { id } = await createRecord("observations", draft);
  const undo = () =>
    deleteRecord("observations", id).catch((error) => showToast(explainError(error)));
  showToast("Observation saved", { label: "Undo", onPress: () => void undo() });
}

export function cancelObservation(): void {
  observingState.unplacedTime = null;
}

/** The time of an observation that waits for a tap on the map. */
export function useUnplacedObservation(): number | null {
  return useStore(observingState, ({ unplacedTime }) => unplacedTime);
}
