import { currentUid, useAccount } from "@/services/session";
import { phoneBoatState } from "@/services/storedStates";
import { readStore, useStore } from "@/services/useStore";
import { useRecord } from "@/sync";
import { storeState } from "@/sync/openStore";
import type { Boat } from "@core/records/boat";
import { isEqual } from "es-toolkit/predicate";
import { subscribe } from "valtio";
import { mayLackSettings, readSettings, saveSettings } from "./settings";

/** The user's boat, or null if none has been entered. It is read from storage before any trip is. */
export function useBoat(): Boat | null {
  const phoneBoat = useStore(phoneBoatState, ({ boat }) => boat);
  return useRecord("settings", useAccount()?.uid)?.boat ?? phoneBoat;
}

/** As `useBoat`, for use outside a component. */
export function readBoat(): Boat | null {
  return readSettings()?.boat ?? readStore(phoneBoatState).boat;
}

/** Replaces the boat as a whole. It needs no signal, and rejects with words for the user. */
export async function saveBoat(boat: Boat): Promise<void> {
  if (currentUid()) await saveSettings({ boat });
  else phoneBoatState.boat = boat;
}

/** As `saveBoat`, but it gives way to a boat of the account's that has yet to reach this phone. */
export async function offerBoat(boat: Boat): Promise<void> {
  if (mayLackSettings()) phoneBoatState.boat = boat;
  else await saveBoat(boat);
}

/** Calls the listener whenever the boat changes, on this phone or by a sync. */
export function watchBoat(listener: () => void): () => void {
  let known = readBoat();
  function check() {
    if (isEqual(known, readBoat())) return;
    known = readBoat();
    listener();
  }
  const stops = [subscribe(storeState, check), subscribe(phoneBoatState, check)];
  return () => stops.forEach((stop) => stop());
}
