import { cachedEntitlement, isPro, refreshEntitlement, watchAccess } from "@/access/entitlement";
import { runWaitingAction } from "@/access/proGate";
import { currentTime, getServices } from "@/services";
import { logUnlessOffline } from "@/services/api";
import { keepFresh } from "@/services/connection";
import { setReminders } from "@/services/reminders";
import { watchUid } from "@/services/session";
import { paymentsState } from "@/services/storedStates";
import { nowState } from "@/services/useNow";
import type { Entitlement } from "@core/account/entitlement";
import { isRenewalCheckDue } from "@core/account/entitlement";
import { getEntitlement, verifyPurchase } from "@core/api/billing";
import { DAY_MS, MINUTE_MS } from "@core/time";
import { subscribeKey } from "valtio/utils";
import { redeemQuietly, redeemUnfinished } from "./receipts";
import { subscriptions } from "./subscriptions";
import { describeNextStep } from "./wording";

const NOTICE_DAYS = 2;

/** Keeps the Entitlement fresh, redeems the store's purchases and schedules the trial reminder. */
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

function remindOfTrialEnd(entitlement: Entitlement | null): void {
  const trials = entitlement?.tier === "trial" ? [entitlement] : [];
  void setReminders(
    "trial",
    trials.map((trial) => ({
      id: "end",
      title: `Your Pro trial ends in ${NOTICE_DAYS} days`,
      body: describeNextStep(trial),
      path: "/account",
      time: trial.expiresAt - NOTICE_DAYS * DAY_MS,
    })),
  );
}
