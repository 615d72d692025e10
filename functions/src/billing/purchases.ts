import { entitlementFrom, type Subscription, subscriptionSchema } from "@core/account/entitlement";
import { FORMAT_VERSION } from "@core/records/formatVersion";
import { instantSchema } from "@core/time";
import type { Firestore, QuerySnapshot, Transaction } from "firebase-admin/firestore";
import { createHash, randomUUID } from "node:crypto";
import { z } from "zod";
import { isAccountDeleted } from "../auth/deletion";
import type { Platform } from "../platform";
import { entitlementDoc } from "./entitlements";
import type { Statement } from "./services";

const entrySchema = subscriptionSchema.extend({
  userId: z.string(),
  reference: z.string(),
  asOf: instantSchema,
});

const purchases = (db: Firestore) => db.collection("subscriptions");
const toEntries = ({ docs }: QuerySnapshot) => docs.map((doc) => entrySchema.parse(doc.data()));

export const subscriptionsQuery = (db: Firestore, uid: string) =>
  purchases(db).where("userId", "==", uid);

export async function listSubscriptions(db: Firestore, uid: string) {
  return toEntries(await subscriptionsQuery(db, uid).get());
}

/**
 * A purchase's document id. It is derived from the reference, which may itself hold a slash or be
 * too long for an id.
 */
function idOf({ seller, reference }: Pick<Statement, "seller" | "reference">): string {
  return `${seller}-${createHash("sha256").update(reference).digest("hex")}`;
}

/**
 * Binds a verified subscription to one account and rewrites that account's Entitlement. It goes to
 * the account that bought it, or else to the one that holds it, or else to the claimant. Resolves
 * to that account, or to null, having written nothing, if none of them exists.
 */
export async function saveStatement(
  platform: Platform,
  statement: Statement,
  claimant: string | null = null,
): Promise<string | null> {
  const { db, clock } = platform;
  const doc = purchases(db).doc(idOf(statement));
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

/**
 * Reads an account's purchases and returns the function that writes its entitlement, because a
 * transaction must do all its reads first.
 */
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

const buyers = (db: Firestore) => db.collection("buyers");

/**
 * The random id by which sellers know an account. Apple takes only a UUID, and no seller needs the
 * uid.
 */
export function buyerIdOf(db: Firestore, userId: string): Promise<string> {
  return db.runTransaction(async (transaction) => {
    const known = await transaction.get(buyers(db).where("userId", "==", userId));
    if (!known.empty) return known.docs[0].id;
    const buyerId = randomUUID();
    transaction.create(buyers(db).doc(buyerId), { userId, formatVersion: FORMAT_VERSION });
    return buyerId;
  });
}

export async function uidOfBuyer(db: Firestore, buyerId: string | null): Promise<string | null> {
  // A store passes on whatever text the phone gave it.
  const { data: id } = z.uuid().toLowerCase().safeParse(buyerId);
  return id ? ((await buyers(db).doc(id).get()).get("userId") ?? null) : null;
}
