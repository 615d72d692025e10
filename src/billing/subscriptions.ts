import { callApi, logUnlessOffline } from "@/services/api";
import { preparePurchase } from "@core/api/billing";
import { type Entitlement, isTrialUnused } from "@core/entitlement";
import type { Plan } from "@core/plans";
import pTimeout from "p-timeout";
import { subscribeKey } from "valtio/utils";
import {
  cachedEntitlement,
  entitlementState,
  fetchEntitlement,
  isPro,
  refreshEntitlement,
} from "./entitlement";
import { isAnotherAccounts, redeem } from "./receipts";
import { askStore } from "./store";

const PATIENCE_MS = 4000;

/**
 * "pending" waits for the store to take payment, "unconfirmed" is paid but has not reached our
 * server, and "none" means that there was nothing to restore.
 */
export type Outcome = "subscribed" | "canceled" | "pending" | "unconfirmed" | "none";

/** A refusal rejects with words for `explainError`, and leaves access as it was. */
export interface SubscriptionService {
  /** The server's answer or, if that is slow or does not come, the cached one. */
  getEntitlement(): Promise<Entitlement | null>;
  purchase(plan: Plan): Promise<Outcome>;
  restore(): Promise<Outcome>;
  onChange(listener: (entitlement: Entitlement | null) => void): () => void;
}

export const subscriptions: SubscriptionService = {
  async getEntitlement() {
    await pTimeout(refreshEntitlement(), { milliseconds: PATIENCE_MS, message: false });
    return cachedEntitlement();
  },

  async purchase(plan) {
    // The account may have subscribed on another phone, and must not pay twice.
    await fetchEntitlement();
    if (isPro()) return "subscribed";

    const answer = await buy(plan, isTrialUnused(cachedEntitlement()));
    if (answer === "owned") return subscriptions.restore();
    if (typeof answer === "string") return answer;
    try {
      await redeem(answer);
      return isPro() ? "subscribed" : "pending";
    } catch (error) {
      if (isAnotherAccounts(error)) throw error;
      logUnlessOffline(error);
      return "unconfirmed";
    }
  },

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

async function buy(plan: Plan, withTrial: boolean) {
  const appTransactionId = withTrial ? null : await askStore((store) => store.appTransactionId());
  const order = await callApi(preparePurchase, { plan, appTransactionId });
  return askStore((store) => store.buy({ ...order, plan, withTrial }));
}
