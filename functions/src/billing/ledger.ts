import { entitlementFrom, type Subscription, subscriptionSchema } from "@core/entitlement";
import { FORMAT_VERSION } from "@core/formatVersion";
import { instantSchema } from "@core/time";
import { isAccountDeleted } from "@functions/auth/deletion";
import type { Platform } from "@functions/platform";
import type { Firestore, QuerySnapshot, Transaction } from "firebase-admin/firestore";
import { createHash } from "node:crypto";
import { z } from "zod";
import { uidOfBuyer } from "./buyers";
import { entitlementDoc } from "./entitlements";
import type { Statement } from "./services";

const entrySchema = subscriptionSchema.extend({
  userId: z.string(),
  reference: z.string(),
  asOf: instantSchema,
});

const ledger = (db: Firestore) => db.collection("subscriptions");
const toEntries = ({ docs }: QuerySnapshot) => docs.map((doc) => entrySchema.parse(doc.data()));

export const subscriptionsQuery = (db: Firestore, uid: string) =>
  ledger(db).where("userId", "==", uid);

export async function listSubscriptions(db: Firestore, uid: string) {
  return toEntries(await subscriptionsQuery(db, uid).get());
}

// A reference may hold a slash, or be too long for an id.
function idOf({ seller, reference }: Pick<Statement, "seller" | "reference">): string {
  return `${seller}-${createHash("sha256").update(reference).digest("hex")}`;
}

/**
 * Binds a verified subscription to one account and rewrites that account's Entitlement. It goes to
 * the account that bought it, or else to the one that holds it, or else to the claimant. Resolves
 * to that account, or to null, having written nothing, if none of them exists.
 */
export async function enterStatement(
  platform: Platform,
  statement: Statement,
  claimant: string | null = null,
): Promise<string | null> {
  const { db, clock } = platform;
  const doc = ledger(db).doc(idOf(statement));
  const buyer = await uidOfBuyer(db, statement.buyerId);

  return db.runTransaction(async (transaction) => {
    const held = entrySchema.optional().parse((await transaction.get(doc)).data());
    const ifLiving = async (uid?: string | null) =>
      uid && !(await isAccountDeleted(platform, uid, transaction)) ? uid : null;
    const holder = await ifLiving(held?.userId);
    const isLate = held !== undefined && statement.asOf <= held.asOf;
    const owner = (isLate ? null : await ifLiving(buyer)) ?? holder ?? (await ifLiving(claimant));
    if (!owner) return null;

    const entry = entrySchema.parse({ ...(isLate ? held : statement), userId: owner });
    const entitleOwner = await openAccount(db, transaction, owner, doc.id);
    // Apple keeps the reference when the same Apple ID subscribes again for another account.
    if (held && holder && holder !== owner) {
      const entitleHolder = await openAccount(db, transaction, holder, doc.id);
      const expiresAt = Math.min(held.expiresAt, clock.now());
      entitleHolder({ ...held, expiresAt, willRenew: false }, null);
    }
    // Even a late statement shows that the trial has been used.
    const usesTrial = statement.isTrial && !statement.isSandbox;
    entitleOwner(entry, usesTrial ? statement.expiresAt : null);
    transaction.set(doc, { ...entry, formatVersion: FORMAT_VERSION });
    return owner;
  });
}

/** A transaction reads before it writes, so this reads an account and returns the write. */
async function openAccount(db: Firestore, transaction: Transaction, userId: string, id: string) {
  const doc = entitlementDoc(db, userId);
  const earlier = await transaction.get(doc);
  const entries = toEntries(await transaction.get(subscriptionsQuery(db, userId)));
  const others = entries.filter((entry) => idOf(entry) !== id);
  return (changed: Subscription, trialEnd: number | null) => {
    const trialEndsAt = earlier.get("trialEndsAt") ?? trialEnd;
    const entitlement = entitlementFrom({ userId, trialEndsAt }, [changed, ...others]);
    transaction.set(doc, { ...entitlement, formatVersion: FORMAT_VERSION });
  };
}
