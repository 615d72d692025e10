import { getServices } from "@/services";
import { callApi, logUnlessOffline } from "@/services/api";
import { log } from "@/services/log";
import { currentUid } from "@/services/session";
import type { StorePurchase } from "@/services/storeBilling";
import { verifyPurchase } from "@core/api/billing";
import { ApiError } from "@core/api/errors";
import { fetchEntitlement } from "./entitlement";

// The store reports one purchase both to the buyer and to its listeners.
const redemptions = new Map<string, Promise<void>>();

export function isAnotherAccounts(error: unknown): boolean {
  return error instanceof ApiError && error.code === "conflict";
}

/** Finishes a purchase only once the server holds it. Until then the store keeps it for another try. */
export function redeem(purchase: StorePurchase): Promise<void> {
  const { receipt } = purchase;
  const redemption =
    redemptions.get(receipt) ??
    verifyAndFinish(purchase).finally(() => redemptions.delete(receipt));
  redemptions.set(receipt, redemption);
  return redemption;
}

async function verifyAndFinish({ receipt, finish }: StorePurchase): Promise<void> {
  const { store } = getServices().storeBilling;
  await callApi(verifyPurchase, { store, receipt }).catch(async (error) => {
    if (isAnotherAccounts(error)) await finish().catch(log.warn);
    throw error;
  });
  await Promise.all([finish().catch(log.warn), fetchEntitlement()]);
}

/** A guest's purchase waits in the store until someone signs in. */
export function redeemQuietly(purchase: StorePurchase): void {
  if (currentUid()) redeem(purchase).catch(logUnlessOffline);
}

export function redeemUnfinished(): void {
  if (!currentUid()) return;
  getServices()
    .storeBilling.unfinished()
    .then((purchases) => purchases.forEach(redeemQuietly), log.info);
}
