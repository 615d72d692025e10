import { currentTime } from "@/services";
import { paymentsState } from "@/services/storedStates";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { DAY_MS } from "@core/time";

/**
 * How long a web payment counts as unconfirmed. The checkout cannot be asked about it, so after
 * this it is taken to have failed.
 */
const WEB_PAYMENT_WAIT_MS = DAY_MS;

function isUnconfirmedAt({ storeReceipts, paidOnWebAt }: typeof paymentsState, now: number) {
  return (
    storeReceipts.length > 0 || (paidOnWebAt !== null && now - paidOnWebAt < WEB_PAYMENT_WAIT_MS)
  );
}

/** Whether a payment was made that the server has not confirmed. Nothing is sold meanwhile. */
export function hasUnconfirmedPayment(): boolean {
  return isUnconfirmedAt(paymentsState, currentTime());
}

export function useHasUnconfirmedPayment(): boolean {
  return isUnconfirmedAt(useStore(paymentsState), useNow());
}
