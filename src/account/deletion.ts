import { getServices } from "@/services";
import { callApi, logUnlessOffline } from "@/services/api";
import { keepFresh } from "@/services/connection";
import { createLog } from "@/services/log";
import { currentUid, signOut, watchSignOuts, watchUid } from "@/services/session";
import { accountPath } from "@/services/storedState";
import { knownAccountsState } from "@/services/storedStates";
import { sendHttpRequest } from "@/services/transport";
import { showToast } from "@/ui/Toast";
import { checkDeletion, deleteAccount } from "@core/api/account";
import { DAY_MS } from "@core/time";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { uniq } from "es-toolkit/array";
import { Linking } from "react-native";

const log = createLog("account/deletion");

const DELETED = "Your account has been deleted";
const APPLE_GRANT_HELP = {
  label: "How",
  onPress: () => void Linking.openURL("https://support.apple.com/102571").catch(log.warn),
};

/** Erases the signed-in account from the server and then from the phone. Safe to run again. */
export async function deleteMyAccount(uid: string): Promise<void> {
  const reply = await callApi(deleteAccount, {}).catch((error) => requireDeleted(uid, error));
  signOut();
  await eraseFromPhone(uid);
  if (reply?.isAppleGrantLeft)
    showToast(`${DELETED}. Also remove Blueseam from Sign in with Apple.`, APPLE_GRANT_HELP);
  else showToast(DELETED);
}

/** Rethrows a deletion's error, unless the server confirms that the account is deleted after all. */
async function requireDeleted(uid: string, error: unknown): Promise<undefined> {
  // As a guest, since a deleted account's token is refused.
  const reply = await sendHttpRequest(checkDeletion, { accountId: uid }, null).catch(() => null);
  if (!reply?.isDeleted) throw error;
}

/** Erases accounts that were deleted on another phone, or here without the reply arriving. */
export function followDeletions(): () => void {
  const stops = [
    keepFresh(() => void eraseDeletedAccounts().catch(logUnlessOffline), DAY_MS, [checkDeletion]),
    watchUid((uid) => uid && (knownAccountsState.uids = uniq([...knownAccountsState.uids, uid]))),
    watchSignOuts((uid) =>
      eraseIfDeleted(uid).then((isNews) => isNews && showToast(DELETED), logUnlessOffline),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}

async function eraseDeletedAccounts(): Promise<void> {
  for (const uid of knownAccountsState.uids) if (uid !== currentUid()) await eraseIfDeleted(uid);
}

/**
 * Erases an account from the phone if the server has deleted it. Resolves to true if it was still
 * here.
 */
async function eraseIfDeleted(uid: string): Promise<boolean> {
  const { isDeleted } = await callApi(checkDeletion, { accountId: uid });
  if (!isDeleted) return false;
  const isNews = knownAccountsState.uids.includes(uid);
  await eraseFromPhone(uid);
  return isNews;
}

async function eraseFromPhone(uid: string): Promise<void> {
  const folder = accountPath(uid);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(folder)));
  await getServices().files.removeFolder(folder);
  knownAccountsState.uids = knownAccountsState.uids.filter((other) => other !== uid);
}
