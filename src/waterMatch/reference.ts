import { isPro, useIsPro } from "@/billing/entitlement";
import { currentUid, useAccount } from "@/services/session";
import { useStore } from "@/services/useStore";
import { showToast } from "@/ui/Toast";
import { canBeMatched, type WaterMatchRef } from "@core/waterMatch";
import { router } from "expo-router";
import { proxy, ref } from "valtio";

const matchState = proxy<{ chosen: { reference: WaterMatchRef; uid: string | null } | null }>({
  chosen: null,
});

/** Returns whether it started. If not, it has opened the Paywall or said why. */
export function startWaterMatch(reference: WaterMatchRef): boolean {
  if (!isPro()) {
    router.push("/paywall");
    return false;
  }
  if (!canBeMatched(reference.vector)) {
    showToast("Too little is known of this water to match it. Try another spot.");
    return false;
  }
  matchState.chosen = ref({ reference, uid: currentUid() });
  return true;
}

export function clearWaterMatch(): void {
  matchState.chosen = null;
}

/** Null once Pro has ended, and for the next account on the phone. */
export function useWaterMatchRef(): WaterMatchRef | null {
  const { chosen } = useStore(matchState);
  const uid = useAccount()?.uid;
  return useIsPro() && chosen && chosen.uid === uid ? chosen.reference : null;
}
