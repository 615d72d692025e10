import { fetchEntitlement } from "@/access/entitlement";
import { getServices } from "@/services";
import { callApi, logUnlessOffline } from "@/services/api";
import { createLog } from "@/services/log";
import { currentUid } from "@/services/session";
import type { StorePurchase } from "@/services/storeBilling";
import { paymentsState } from "@/services/storedStates";
import { verifyPurchase } from "@core/api/billing";
import { ApiError } from "@core/api/errors";
import { shareInFlight } from "@core/util/inFlight";
import { uniq } from "es-toolkit/array";
import { askStore } from "./store";

const log = createLog("billing/receipts");

/** Whether the server refused a purchase because it belongs to another account. */
export function belongsToAnotherAccount(error: unknown): boolean {
  return error instanceof ApiError && error.code === "conflict";
}

/**
 * Has the server verify a paid purchase, and finishes it once the Entitlement has come back. Until
 * then it counts as an unconfirmed payment, and the store keeps it for another try. The store
 * reports a purchase both to the buyer and to its listeners, so calls for one receipt share a request.
 */
export const redeem = shareInFlight(verifyAndFinish, ({ receipt }) => receipt);

async function verifyAndFinish({ receipt, finish }: StorePurchase): Promise<void> {
  const settle = () =>
    finish()
      .catch(log.warn)
      .then(() => forgetReceipts([receipt]));
  paymentsState.storeReceipts = uniq([...paymentsState.storeReceipts, receipt]);
  const { store } = getServices().storeBilling;
  await callApi(verifyPurchase, { store, receipt }).catch(async (error) => {
    if (belongsToAnotherAccount(error)) await settle();
    throw error;
  });
  await fetchEntitlement();
  await settle();
}

function forgetReceipts(settled: readonly string[]): void {
  paymentsState.storeReceipts = paymentsState.storeReceipts.filter(
    (receipt) => !settled.includes(receipt),
  );
}

/** Redeems in the background. A guest's purchase waits in the store until someone signs in. */
export async function redeemQuietly(purchase: StorePurchase): Promise<void> {
  if (currentUid()) await redeem(purchase).catch(logUnlessOffline);
}

/** Redeems every purchase that the store lists as unfinished. Rejects if the store refuses. */
export async function redeemUnfinished(): Promise<void> {
  if (!currentUid()) return;
  const awaited = [...paymentsState.storeReceipts];
  const purchases = await askStore((store) => store.unfinished());
  await Promise.all(purchases.map(redeemQuietly));

  // The store stops listing one that it has refunded, or that our server has acknowledged.
  const unlisted = awaited.filter((receipt) => !purchases.some((each) => each.receipt === receipt));
  if (unlisted.length === 0) return;
  await fetchEntitlement();
  forgetReceipts(unlisted);
}
