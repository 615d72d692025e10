import { getServices } from "@/services";
import { createLog } from "@/services/log";
import { currentUid } from "@/services/session";
import { accountPath } from "@/services/storedState";
import { ApiError } from "@core/api/errors";
import { createEditor, type Editor, openRecordStorage, Replica } from "@core/sync";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { proxy } from "valtio";

const log = createLog("sync/openStore");

export interface AccountStore {
  uid: string;
  replica: Replica;
  editor: Editor;
  hasLoadFailed: boolean;
  /** Why the last sync failed. Null if it worked, or only had no signal. */
  syncFailure: string | null;
}

/**
 * A counter that rises with each change to the records. They stay outside Valtio, whose snapshots
 * would cost more with every record.
 */
export const storeState = proxy({ revision: 0 });

let open: AccountStore | null = null;

export function announceChange(): void {
  storeState.revision++;
}

type RestoreListener = (uid: string) => Promise<void> | void;
const restoreListeners = new Set<RestoreListener>();

/**
 * Calls `listener` when the server turns out to have been restored from a backup, once the account's
 * records are queued to go again. If it fails or the app dies first, the next sync calls it again.
 */
export function onServerRestored(listener: RestoreListener): () => void {
  restoreListeners.add(listener);
  return () => void restoreListeners.delete(listener);
}

/** The signed-in account's store, or null for a guest. It needs no screen, so a background task can use it. */
export function currentStore(): AccountStore | null {
  const uid = currentUid();
  if (uid === null) return (open = null);
  if (open?.uid === uid) return open;
  const device = { storage: AsyncStorage, files: getServices().files, newId: randomUUID };
  const replica = new Replica(
    openRecordStorage(device, accountPath(uid)),
    announceChange,
    async () => {
      for (const listener of restoreListeners) await listener(uid);
    },
  );
  const editor = createEditor(replica, uid, randomUUID);
  return (open = { uid, replica, editor, hasLoadFailed: false, syncFailure: null });
}

export function requireStore(): AccountStore {
  const store = currentStore();
  if (!store) throw new ApiError("sign-in-required", "Sign in to continue.");
  return store;
}

/** Resolves once every record on the phone has been read, and rejects if they could not be. */
export async function loadRecords(): Promise<void> {
  const store = currentStore();
  await store?.replica.load().catch((error) => {
    log.error("The records could not be read", error);
    store.hasLoadFailed = true;
    announceChange();
    throw new ApiError("unavailable", "Your records could not be read. Nothing was changed.");
  });
}
