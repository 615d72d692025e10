import { getServices } from "@/services";
import { callApi, explainError } from "@/services/api";
import { skipBackoff } from "@/services/backoff";
import { OfflineError } from "@/services/connection";
import { createLog } from "@/services/log";
import { ApiError } from "@core/api/errors";
import { syncRecords, type SyncRequest } from "@core/api/sync";
import { synchronize } from "@core/sync";
import pLimit from "p-limit";
import { type AccountStore, announceChange, currentStore, loadRecords } from "./openStore";

const log = createLog("sync/syncing");

const inTurn = pLimit(1);
let waiting: Promise<void> | undefined;

/**
 * Resolves after a whole sync that began no earlier than this call. It never rejects: what could
 * not be sent stays in the queue.
 */
export function syncNow(): Promise<void> {
  skipBackoff(syncRecords);
  return syncInBackground();
}

/** As `syncNow`, but it sends nothing while sync is backing off. */
export function syncInBackground(): Promise<void> {
  return (waiting ??= inTurn(async () => {
    waiting = undefined;
    const store = currentStore();
    if (store) await sync(store);
  }));
}

async function sync(store: AccountStore): Promise<void> {
  // One account's records must not go out under the next one's token, nor be written once erased.
  function checkAccount() {
    if (currentStore() !== store) throw new OfflineError("The account has signed out.");
  }
  async function send(request: SyncRequest) {
    checkAccount();
    const reply = await callApi(syncRecords, request);
    checkAccount();
    return reply;
  }

  try {
    await loadRecords();
    await synchronize(store.replica, send);
    store.syncFailure = null;
  } catch (error) {
    store.syncFailure = error instanceof OfflineError ? null : explainError(error);
    if (error instanceof ApiError && error.code === "sign-in-required") recheckSignIn();
  }
  announceChange();
}

/** Has Firebase look the user up, which signs them out if the account is gone or its tokens revoked. */
function recheckSignIn(): void {
  getServices().auth.currentUser?.reload().catch(log.info);
}
