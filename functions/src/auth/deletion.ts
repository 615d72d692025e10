import { deleteAccount } from "@core/api/account";
import { ApiError } from "@core/api/errors";
import { FORMAT_VERSION } from "@core/records/formatVersion";
import { HOUR_MS } from "@core/time";
import type { Route } from "@functions/http/route";
import { type Platform, userDoc } from "@functions/platform";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { isAuthError } from "./emailAccounts";

/**
 * How long a deletion's mark is kept: longer than a custom token, which could recreate the auth
 * user.
 */
const MARK_LIFETIME_MS = 2 * HOUR_MS;

const marks = (db: Firestore) => db.collection("deletions");

async function isMarked(db: Firestore, uid: string, transaction?: Transaction): Promise<boolean> {
  const mark = marks(db).doc(uid);
  return (await (transaction ? transaction.get(mark) : mark.get())).exists;
}

/** Deletes an account. It is marked first, so that it counts as deleted even if a later step fails. */
export async function removeAccount(platform: Platform, uid: string): Promise<void> {
  const mark = { askedAt: platform.clock.now(), formatVersion: FORMAT_VERSION };
  await marks(platform.db).doc(uid).set(mark);
  await erase(platform, uid);
}

/**
 * Whether an account is deleted. Within a transaction, a deletion cannot slip in before the commit.
 */
export async function isAccountDeleted(
  { db, auth }: Platform,
  uid: string,
  transaction?: Transaction,
): Promise<boolean> {
  if (await isMarked(db, uid, transaction)) return true;
  return (await auth.getUser(uid).catch(nullIfNoUser)) === null;
}

/**
 * Makes every account's route check for a deletion after its work, and erase again if there was
 * one. A call that began before a deletion could otherwise leave data behind.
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

/**
 * Erases an account's data and then its auth user, so that after a failure the same token can ask
 * again.
 */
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
