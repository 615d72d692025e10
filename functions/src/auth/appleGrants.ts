import { FORMAT_VERSION } from "@core/records/formatVersion";
import type { Platform } from "@functions/platform";
import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { createHash } from "node:crypto";
import type { AuthServices } from "./services";

/** The most grants that one sweep revokes, so that it ends in time even if Apple does not answer. */
const MAX_REVOCATIONS_PER_SWEEP = 50;

const grants = (db: Firestore) => db.collection("appleGrants");

/**
 * A grant's document. It is keyed by Apple's id for the user, because a first sign-in has no
 * account yet.
 */
const grantDoc = (db: Firestore, appleUserId: string) =>
  grants(db).doc(createHash("sha256").update(appleUserId).digest("hex"));

/**
 * Trades a sign-in's code for the token with which its grant can be revoked, and stores that. A
 * failure is only logged, so that it stops nobody from signing in.
 */
export async function storeAppleGrant(
  { db }: Platform,
  services: AuthServices,
  code: string,
): Promise<void> {
  try {
    const { appleUserId, refreshToken } = await (await services.appleSignIn()).redeemCode(code);
    await grantDoc(db, appleUserId).set({ refreshToken, formatVersion: FORMAT_VERSION });
  } catch (error) {
    logger.error("A Sign in with Apple grant was not stored", error);
  }
}

/**
 * Revokes an account's Sign in with Apple grant, now or else in a later sweep. Resolves to false if
 * the account has a grant whose token was never stored, which only its user can then revoke.
 */
export async function revokeAppleGrant(
  { db, auth }: Platform,
  services: AuthServices,
  uid: string,
): Promise<boolean> {
  const { providerData } = await auth.getUser(uid);
  const appleUser = providerData.find(({ providerId }) => providerId === "apple.com");
  if (!appleUser) return true;
  const grant = grantDoc(db, appleUser.uid);
  if (!(await grant.get()).exists) return false;
  await grant.update({ mustRevoke: true });
  await tryToRevoke(services, grant);
  return true;
}

/** Tries again to revoke the grants of accounts that were deleted while Apple did not answer. */
export async function sweepAppleGrants({ db }: Platform, services: AuthServices): Promise<void> {
  const due = grants(db).where("mustRevoke", "==", true).limit(MAX_REVOCATIONS_PER_SWEEP);
  for (const { ref } of (await due.select().get()).docs) await tryToRevoke(services, ref);
}

async function tryToRevoke(services: AuthServices, doc: DocumentReference): Promise<void> {
  try {
    const grant = await doc.get();
    // Signing in again replaces the document, and that new grant must stand.
    if (!grant.get("mustRevoke")) return;
    await (await services.appleSignIn()).revoke(grant.get("refreshToken"));
    await doc.delete({ lastUpdateTime: grant.updateTime });
  } catch (error) {
    logger.error("A Sign in with Apple grant is not revoked yet", error);
  }
}
