import { currentTime } from "@/services";
import { paymentsState } from "@/services/storedStates";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { DAY_MS } from "@core/time";

/** The checkout cannot be asked about a payment, so one that it has not confirmed by then has failed. */
const WEB_PAYMENT_WAIT_MS = DAY_MS;

function isUnconfirmedAt({ storeReceipts, paidOnWebAt }: typeof paymentsState, now: number) {
  return (
    storeReceipts.length > 0 || (paidOnWebAt !== null && now - paidOnWebAt < WEB_PAYMENT_WAIT_MS)
  );
}

/** While this is true, nothing more is sold. */
export function hasUnconfirmedPayment(): boolean {
  return isUnconfirmedAt(paymentsState, currentTime());
}

export function useHasUnconfirmedPayment(): boolean {
  return isUnconfirmedAt(useStore(paymentsState), useNow());
}
