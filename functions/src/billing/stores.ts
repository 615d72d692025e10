import { ApiError } from "@core/api/errors";
import type { Platform } from "@functions/platform";
import { chargeDailyLimit } from "@functions/quota";
import * as logger from "firebase-functions/logger";
import { listSubscriptions, saveStatement } from "./purchases";
import type { BillingServices, StoreServer, StoreStatement } from "./services";

/**
 * An account's daily limit on purchase checks. Each check is a call to a store and a few writes. A
 * phone that keeps failing makes 1,000 a day.
 */
const PURCHASE_CHECKS = { what: "purchase checks", limit: 2000 };
const RENEWAL_CHECKS = { what: "renewal checks", limit: 300 };

/** Asks a store about a receipt, and enters its subscription for the account that presents it. */
export async function claimReceipt(
  platform: Platform,
  store: StoreServer,
  receipt: string,
  uid: string,
): Promise<void> {
  await chargeDailyLimit(platform, { uid, ...PURCHASE_CHECKS });
  const reference = await store.referenceInReceipt(receipt);
  const statement = reference && (await store.lookUp(reference));
  if (!statement) throw new ApiError("invalid", "The store does not know this receipt.", "receipt");
  if ((await enterFromStore(platform, store, statement, uid)) !== uid) {
    throw new ApiError(
      "conflict",
      "This subscription belongs to another Blueseam account. Sign in to that one to use it.",
    );
  }
}

/**
 * Handles a store's webhook by asking the store for the present state, so that a repeated or late
 * notice does no harm.
 */
export async function handleStoreNotice(
  platform: Platform,
  store: StoreServer,
  ...notice: Parameters<StoreServer["referenceInNotice"]>
): Promise<void> {
  const reference = await store.referenceInNotice(...notice);
  const statement = reference && (await store.lookUp(reference));
  if (statement) await enterFromStore(platform, store, statement);
}

/**
 * Asks the stores about renewals whose notice is late or lost. Past the daily limit, or if a store
 * fails, the stored state is kept.
 */
export async function checkRenewals(
  platform: Platform,
  services: BillingServices,
  uid: string,
): Promise<void> {
  for (const held of await listSubscriptions(platform.db, uid)) {
    if (!held.seller || held.seller === "web" || !held.willRenew) continue;
    try {
      await chargeDailyLimit(platform, { uid, ...RENEWAL_CHECKS });
      const store = await services[held.seller]();
      const forgotten = { ...held, willRenew: false, buyerId: null, asOf: Date.now() };
      await enterFromStore(platform, store, (await store.lookUp(held.reference)) ?? forgotten);
    } catch (error) {
      logger.warn(`A renewal could not be checked with ${held.seller}`, error);
    }
  }
}

async function enterFromStore(
  platform: Platform,
  store: StoreServer,
  statement: StoreStatement,
  claimant?: string,
): Promise<string | null> {
  const replaced = statement.replaces ? await store.lookUp(statement.replaces) : null;
  const buyerId = statement.buyerId ?? replaced?.buyerId ?? null;
  const owner = await saveStatement(platform, { ...statement, buyerId }, claimant);
  if (replaced) await saveStatement(platform, replaced);
  // Google refunds a purchase that nobody acknowledges in three days. The phone tries too.
  if (owner) await statement.acknowledge?.().catch(logger.warn);
  return owner;
}
