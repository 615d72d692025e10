import { accountState } from "@/services/accountState";
import { router } from "expo-router";
import { isPro } from "./entitlement";
import { hasUnconfirmedPayment } from "./payments";

const gateState = accountState<{ waiting: (() => void) | null }>(() => ({ waiting: null }));

/** Runs the action now or, without Pro, opens the Paywall and runs it once Pro has been bought. */
export function withPro(action: () => void): void {
  if (isPro()) return action();
  gateState.waiting = action;
  router.navigate("/paywall");
}

/** Runs the action that opened the Paywall, if there is one. Call it when Pro has begun. */
export function runWaitingAction(): void {
  const { waiting } = gateState;
  gateState.waiting = null;
  waiting?.();
}

/** Drops that action as the Paywall closes, unless a payment for it is still being confirmed. */
export function dropWaitingAction(): void {
  if (!hasUnconfirmedPayment()) gateState.waiting = null;
}
