import { isPro, refreshEntitlement, useIsPro } from "@/access/entitlement";
import { checkPurchases } from "@/billing/subscriptions";
import { currentTime } from "@/services";
import { callApi } from "@/services/api";
import { useAccount } from "@/services/session";
import { paymentsState } from "@/services/storedStates";
import { closeSheet } from "@/ui/Screen";
import { type Errand, openCheckout } from "@core/api/billing";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

/** Pauses between checks for Pro. The checkout's webhook may arrive after its page says "done". */
const PAUSES_S = [0, 1, 2, 3, 5, 8, 13];

/** The checkout's address. Null if the account has bought Pro already, and must not pay twice. */
async function fetchAddress(errand: Errand) {
  if (errand !== "manage" && (await checkPurchases())) return null;
  return callApi(openCheckout, { errand });
}

async function awaitPro(): Promise<void> {
  if (!isPro()) paymentsState.paidOnWebAt = currentTime();
  for (const pause of PAUSES_S) {
    await new Promise((wake) => setTimeout(wake, pause * 1000));
    await refreshEntitlement();
    if (isPro()) return;
  }
}

/** Runs a visit to the web checkout, and closes its sheet once the errand is done. */
export function useCheckout(errand: Errand) {
  const address = useQuery({
    queryKey: ["checkout", useAccount()?.uid, errand],
    queryFn: () => fetchAddress(errand),
    // A new address would reload the page under the user's hands.
    staleTime: Infinity,
    gcTime: 0,
  });
  const confirmation = useMutation({ mutationFn: awaitPro });

  const isBought = (useIsPro() && errand !== "manage") || address.data === null;
  useEffect(() => {
    if (isBought) closeSheet();
  }, [isBought]);
  useEffect(() => () => void refreshEntitlement(), []);

  const finish = () => (errand === "manage" ? closeSheet() : confirmation.mutate());
  return { address, confirmation, finish };
}
