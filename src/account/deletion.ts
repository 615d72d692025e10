import { getServices } from "@/services";
import { callApi, logUnlessOffline } from "@/services/api";
import { keepFresh } from "@/services/connection";
import { accountPath, savedState } from "@/services/savedState";
import { currentUid, signOut, watchUid } from "@/services/session";
import { checkDeletion, deleteAccount } from "@core/api/account";
import { unique } from "@core/collections";
import { DAY_MS } from "@core/time";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { isSignInRefusal } from "./sessionEnd";

/** Every account that may have keys or files on this phone. */
const residentsState = savedState("residents", z.object({ uids: z.array(z.string()).default([]) }));

/** Erases the signed-in account from the server and then from the phone. Safe to run again. */
export async function deleteMyAccount(uid: string): Promise<void> {
  try {
    await callApi(deleteAccount, {});
    signOut();
  } catch (error) {
    if (!isSignInRefusal(error)) throw error;
    // Either an earlier try worked and its reply was lost, or only the sign-in has ended.
    signOut();
    if (!(await isDeleted(uid))) throw error;
  }
  await eraseFromPhone(uid);
}

/** Erases accounts that were deleted on another phone, or here just before the app was closed. */
export function followDeletions(): () => void {
  const check = () => void eraseDeletedAccounts().catch(logUnlessOffline);
  const stopChecking = keepFresh(check, DAY_MS);
  const stopWatching = watchUid((uid) => {
    if (uid) residentsState.uids = unique([...residentsState.uids, uid]);
    else check();
  });
  return () => {
    stopChecking();
    stopWatching();
  };
}

async function eraseDeletedAccounts(): Promise<void> {
  for (const uid of residentsState.uids) {
    if (uid === currentUid() || !(await isDeleted(uid))) continue;
    await eraseFromPhone(uid);
    residentsState.uids = residentsState.uids.filter((other) => other !== uid);
  }
}

async function isDeleted(accountId: string): Promise<boolean> {
  return (await callApi(checkDeletion, { accountId })).isDeleted;
}

async function eraseFromPhone(uid: string): Promise<void> {
  const folder = accountPath(uid);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(folder)));
  await getServices().files.removeFolder(folder);
}
