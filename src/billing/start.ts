import { currentTime, getServices } from "@/services";
import { logUnlessOffline } from "@/services/api";
import { keepFresh } from "@/services/connection";
import { watchUid } from "@/services/session";
import { nowState } from "@/services/useNow";
import { getEntitlement, verifyPurchase } from "@core/api/billing";
import { isRenewalCheckDue } from "@core/entitlement";
import { MINUTE_MS } from "@core/time";
import { subscribeKey } from "valtio/utils";
import { cachedEntitlement, isPro, refreshEntitlement, watchAccess } from "./entitlement";
import { paymentsState } from "./payments";
import { runWaitingAction } from "./proGate";
import { redeemQuietly, redeemUnfinished } from "./receipts";
import { subscriptions } from "./subscriptions";
import { remindOfTrialEnd } from "./trialReminder";

export function startBilling(): () => void {
  let askedAt = 0;
  function catchUp() {
    askedAt = currentTime();
    void refreshEntitlement();
    redeemUnfinished().catch(logUnlessOffline);
  }

  remindOfTrialEnd(cachedEntitlement());
  const stops = [
    subscriptions.onChange(remindOfTrialEnd),
    getServices().storeBilling.onPurchase(redeemQuietly),
    watchAccess(() => {
      if (!isPro()) return;
      paymentsState.paidOnWebAt = null;
      runWaitingAction();
    }),
    watchUid(catchUp),
    keepFresh(catchUp, 15 * MINUTE_MS, [getEntitlement, verifyPurchase]),
    subscribeKey(nowState, "now", (now) => {
      const entitlement = cachedEntitlement();
      if (entitlement && isRenewalCheckDue(entitlement, askedAt, now)) catchUp();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
