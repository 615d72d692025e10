import { useAccount } from "@/services/session";
import { useRecord } from "@/sync";
import { storeState } from "@/sync/openStore";
import type { Boat } from "@core/records/boat";
import { isEqual } from "es-toolkit/predicate";
import { subscribe } from "valtio";
import { readSettings, saveSettings } from "./settings";

export const SIGN_IN_FOR_BOAT = "Sign in to add your boat.";

/** The account's boat, or null if none has been entered. It is read from storage before any trip is. */
export function useBoat(): Boat | null {
  return useRecord("settings", useAccount()?.uid)?.boat ?? null;
}

/** As `useBoat`, for use outside a component. */
export function readBoat(): Boat | null {
  return readSettings()?.boat ?? null;
}

/** Replaces the boat as a whole. It needs no signal, and rejects with words for the user. */
export function saveBoat(boat: Boat): Promise<void> {
  return saveSettings({ boat });
}

/** Calls the listener whenever the boat changes, on this phone or by a sync. */
export function watchBoat(listener: () => void): () => void {
  let known = readBoat();
  return subscribe(storeState, () => {
    if (isEqual(known, readBoat())) return;
    known = readBoat();
    listener();
  });
}
