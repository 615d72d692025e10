import { keepFresh } from "@/services/connection";
import { watchUid } from "@/services/session";
import { syncRecords } from "@core/api/sync";
import { MINUTE_MS } from "@core/time";
import { subscribe } from "valtio";
import { loadRecords } from "./openStore";
import { syncInBackground } from "./syncing";
import { editState } from "./writing";

const POLL_MS = 2 * MINUTE_MS;

/** Syncs after each change, on each sign-in, when the app or the signal returns, and on a timer. */
export function startSync(): () => void {
  const sync = () => void syncInBackground();
  const stops = [
    // Reading does not queue behind a call that the account before left hanging.
    watchUid(() => void loadRecords().then(sync, sync)),
    subscribe(editState, sync),
    keepFresh(sync, POLL_MS, [syncRecords]),
  ];
  return () => stops.forEach((stop) => stop());
}
