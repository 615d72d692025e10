import { isPro, useIsPro } from "@/access/entitlement";
import { withPro } from "@/access/proGate";
import { accountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import { showToast } from "@/ui/Toast";
import { canBeMatched, type WaterMatchRef } from "@core/scoring/waterMatch";
import { ref } from "valtio";

const matchState = accountState<{ reference: WaterMatchRef | null }>(() => ({ reference: null }));

/**
 * Starts WaterMatch and returns true, or else opens the Paywall or tells the user why it cannot.
 */
export function startWaterMatch(reference: WaterMatchRef): boolean {
  if (!isPro()) {
    withPro(() => startWaterMatch(reference), "waterMatch");
    return false;
  }
  if (!canBeMatched(reference.vector)) {
    showToast("Too little is known of this water to match it. Try another spot.");
    return false;
  }
  matchState.reference = ref(reference);
  return true;
}

export function clearWaterMatch(): void {
  matchState.reference = null;
}

/** The water being matched. Null when there is none, or once Pro has ended. */
export function useWaterMatchRef(): WaterMatchRef | null {
  const { reference } = useStore(matchState);
  return useIsPro() ? reference : null;
}
