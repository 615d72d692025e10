import { useEntitlement } from "@/access/entitlement";
import { useHasUnconfirmedPayment } from "@/access/payments";
import { describeSecondTrial } from "@/billing/wording";
import { useNow } from "@/services/useNow";
import { secondTrialAt } from "@core/account/entitlement";

const UNCONFIRMED = {
  title: "Confirming your purchase",
  text: "Your purchase went through, but we could not confirm it yet. Blueseam keeps trying, so there is no need to pay again.",
};

/** The title and text for a purchase that has not unlocked Pro yet. Null if there is none. */
export function useOpenPurchase(): { title: string; text: string } | null {
  const secondTrial = secondTrialAt(useEntitlement(), useNow());
  if (useHasUnconfirmedPayment()) return UNCONFIRMED;
  return secondTrial ? describeSecondTrial(secondTrial) : null;
}
