import { currentTime } from "@/services";
import { savedAccountState } from "@/services/accountState";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { DAY_MS, instantSchema } from "@core/time";
import { z } from "zod";

/** The checkout cannot be asked about a payment, so one that it has not confirmed by then has failed. */
const WEB_PAYMENT_WAIT_MS = DAY_MS;

/** Payments that this phone has made and that the server has not confirmed yet. */
export const paymentsState = savedAccountState(
  "payments",
  z.object({
    storeReceipts: z.array(z.string()).default(() => []),
    paidOnWebAt: instantSchema.nullable().default(null),
  }),
);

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
