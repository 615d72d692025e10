import { accountState } from "@/services/accountState";
import type { SwitchId } from "@core/ocean/layers";
import { router } from "expo-router";
import { isPro } from "./entitlement";
import { hasUnconfirmedPayment } from "./payments";

export type ProLayerId = SwitchId | "waterMatch";

const gateState = accountState<{ waiting: { action(): void; layerId?: ProLayerId } | null }>(
  () => ({ waiting: null }),
);

/** Runs the action now or, without Pro, opens the Paywall and runs it once Pro has been bought. */
export function withPro(action: () => void, layerId?: ProLayerId): void {
  if (isPro()) return action();
  gateState.waiting = { action, layerId };
  router.navigate("/paywall");
}

/** The locked layer that opened the Paywall, if one did. */
export function waitingLayerId(): ProLayerId | undefined {
  return gateState.waiting?.layerId;
}

/** Runs the action that opened the Paywall, if there is one. Call it when Pro has begun. */
export function runWaitingAction(): void {
  const { waiting } = gateState;
  gateState.waiting = null;
  waiting?.action();
}

/** Drops that action as the Paywall closes, unless a payment for it is still being confirmed. */
export function dropWaitingAction(): void {
  if (!hasUnconfirmedPayment()) gateState.waiting = null;
}
