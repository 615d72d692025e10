import { deleteAccount } from "@core/api/account";
import { ApiError } from "@core/api/errors";
import { FORMAT_VERSION } from "@core/records/formatVersion";
import { HOUR_MS } from "@core/time";
import type { Route } from "@functions/http/route";
import { type Platform, userDoc } from "@functions/platform";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { isAuthError } from "./emailAccounts";

/** Outlasts a custom token, which could bring the auth user back for an hour. */
const MARK_LIFETIME_MS = 2 * HOUR_MS;

const marks = (db: Firestore) => db.collection("deletions");

async function isMarked(db: Firestore, uid: string, transaction?: Transaction): Promise<boolean> {
  const mark = marks(db).doc(uid);
  return (await (transaction ? transaction.get(mark) : mark.get())).exists;
}

/** The mark comes first: from then on the account is gone, whichever later step fails. */
export async function removeAccount(platform: Platform, uid: string): Promise<void> {
  const mark = { askedAt: platform.clock.now(), formatVersion: FORMAT_VERSION };
  await marks(platform.db).doc(uid).set(mark);
  await erase(platform, uid);
}

/** In a transaction, a "no" holds until the commit, so a later deletion finds what it wrote. */
export async function isAccountDeleted(
  { db, auth }: Platform,
  uid: string,
  transaction?: Transaction,
): Promise<boolean> {
  if (await isMarked(db, uid, transaction)) return true;
  return (await auth.getUser(uid).catch(nullIfNoUser)) === null;
}

/**
 * A call that was let in before a deletion can write after it. So every account's call looks for the
 * mark once its work is done: either the deletion comes later and finds the write, or this does.
 */
export function guardDeletions(platform: Platform, routes: Route[]): Route[] {
  async function undoIfDeleted(uid: string | null) {
    if (!uid || !(await isMarked(platform.db, uid))) return;
    await erase(platform, uid);
    throw new ApiError("sign-in-required", "This account has been deleted.");
  }
  return routes.map((route) =>
    route.endpoint.access === "account" && route.endpoint !== deleteAccount
      ? { ...route, handle: (call) => route.handle(call).finally(() => undoIfDeleted(call.uid)) }
      : route,
  );
}

/** Finishes deletions that broke off, and drops each mark once nothing can bring its account back. */
export async function sweepDeletions(platform: Platform): Promise<void> {
  for (const mark of (await marks(platform.db).get()).docs) {
    try {
      await erase(platform, mark.id);
      if (platform.clock.now() - mark.get("askedAt") >= MARK_LIFETIME_MS) await mark.ref.delete();
    } catch (error) {
      logger.error("An account's deletion is unfinished", error);
    }
  }
}

// The auth user goes last, so that after a failure the same token can ask again.
async function erase({ db, auth }: Platform, uid: string): Promise<void> {
  await db.recursiveDelete(userDoc(db, uid));
  // What must be found without a uid, such as a purchase's binding, lies outside and names its owner.
  const collections = await db.listCollections();
  const found = await Promise.all(
    collections.map((collection) => collection.where("userId", "==", uid).select().get()),
  );
  await Promise.all(found.flatMap(({ docs }) => docs.map(({ ref }) => db.recursiveDelete(ref))));
  await auth.deleteUser(uid).catch(nullIfNoUser);
}

function nullIfNoUser(error: unknown): null {
  if (isAuthError(error, "user-not-found")) return null;
  throw error;
}
