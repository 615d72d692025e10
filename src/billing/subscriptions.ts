import {
  cachedEntitlement,
  fetchEntitlement,
  isPro,
  refreshEntitlement,
} from "@/access/entitlement";
import { hasUnconfirmedPayment } from "@/access/payments";
import { currentTime, getServices } from "@/services";
import { callApi, logUnlessOffline } from "@/services/api";
import type { StoreAnswer, StoreBilling, StoreOffer } from "@/services/storeBilling";
import { entitlementState } from "@/services/storedStates";
import { confirm } from "@/ui/Confirm";
import { type Entitlement, isTrialUnused, secondTrialAt } from "@core/account/entitlement";
import type { BillingPeriod } from "@core/account/plans";
import { preparePurchase } from "@core/api/billing";
import { shareInFlight } from "@core/util/inFlight";
import pTimeout from "p-timeout";
import { subscribeKey } from "valtio/utils";
import { belongsToAnotherAccount, redeem, redeemUnfinished } from "./receipts";
import { askStore } from "./store";
import { warnOfNoTrial, warnOfSecondTrial } from "./wording";

const CHECK_TIMEOUT_MS = 4000;

/**
 * How a purchase or a restore ended. "pending" waits for the store to take payment, "unconfirmed"
 * is paid but has not reached our server, and "none" means that there was nothing to restore.
 */
export type Outcome = "subscribed" | "canceled" | "pending" | "unconfirmed" | "none";

/** Buys and restores Pro. A failure rejects with an error for `explainError`, and changes no access. */
export interface SubscriptionService {
  /** The server's answer or, if that is slow or does not come, the cached one. */
  getEntitlement(): Promise<Entitlement | null>;
  purchase(plan: BillingPeriod): Promise<Outcome>;
  restore(): Promise<Outcome>;
  onChange(listener: (entitlement: Entitlement | null) => void): () => void;
}

export const subscriptions: SubscriptionService = {
  async getEntitlement() {
    await pTimeout(refreshEntitlement(), { milliseconds: CHECK_TIMEOUT_MS, message: false });
    return cachedEntitlement();
  },

  // A second tap joins the purchase that is under way.
  purchase: shareInFlight(purchasePlan),

  async restore() {
    // A plan from the web or the other store comes back with the account.
    await fetchEntitlement();
    if (isPro()) return "subscribed";

    const purchases = await askStore((store) => store.restore());
    const results = await Promise.allSettled(purchases.map(redeem));
    if (isPro()) return "subscribed";
    for (const result of results) if (result.status === "rejected") throw result.reason;
    return "none";
  },

  onChange: (listener) =>
    subscribeKey(entitlementState, "entitlement", () => listener(cachedEntitlement())),
};

/**
 * Asks the server and the store what the account has bought already, on this phone or another. Null
 * means nothing, so that buying now would not be paying twice.
 */
export async function checkPurchases(): Promise<Outcome | null> {
  await fetchEntitlement();
  // A store that does not answer must not stop a purchase on the web.
  const redeeming = redeemUnfinished().catch(logUnlessOffline);
  if (!isPro()) await pTimeout(redeeming, { milliseconds: CHECK_TIMEOUT_MS, message: false });
  return knownOutcome();
}

function knownOutcome(): Outcome | null {
  if (isPro()) return "subscribed";
  if (hasUnconfirmedPayment()) return "unconfirmed";
  return secondTrialAt(cachedEntitlement(), currentTime()) ? "pending" : null;
}

async function purchasePlan(plan: BillingPeriod): Promise<Outcome> {
  const answer = (await checkPurchases()) ?? (await buy(plan));
  if (answer === "owned") return subscriptions.restore();
  if (typeof answer === "string") return answer;
  await redeem(answer).catch((error) => {
    if (belongsToAnotherAccount(error)) throw error;
    logUnlessOffline(error);
  });
  return knownOutcome() ?? "pending";
}

/** Opens the store's prompt. Unless that starts a real trial, it first says what will happen instead. */
async function buy(plan: BillingPeriod): Promise<StoreAnswer> {
  const withTrial = isTrialUnused(cachedEntitlement());
  const offer = await askStore((store) => findOffer(store, plan));
  const appTransactionId = withTrial ? null : await askStore((store) => store.appTransactionId());
  const order = await callApi(preparePurchase, { plan, appTransactionId });

  // Apple gives its trial unless there is a waiver, and that takes an id which may be missing.
  const canWaiveTrial = getServices().storeBilling.store !== "apple" || order.trialWaiver !== null;
  if (!withTrial || !offer.hasTrial) {
    const warning =
      offer.hasTrial && !canWaiveTrial ? warnOfSecondTrial(offer) : warnOfNoTrial(offer, withTrial);
    if (!(await confirm({ ...warning, confirmLabel: "Continue" }))) return "canceled";
  }
  return askStore((store) => store.buy({ ...order, plan, withTrial }));
}

async function findOffer(store: StoreBilling, plan: BillingPeriod): Promise<StoreOffer> {
  const offer = (await store.offers()).find((each) => each.plan === plan);
  if (!offer) throw new Error(`The store does not list the ${plan} plan.`);
  return offer;
}
