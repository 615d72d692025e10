import { currentUid } from "@/services/session";
import { useStore } from "@/services/useStore";
import { router } from "expo-router";
import { proxy } from "valtio";

const gateState = proxy<{ waiting: { reason: string; action(): void } | null }>({ waiting: null });

/**
 * Runs the action now or, for a guest, once they have signed in and the sheet has closed. The reason
 * is a whole sentence, such as "Sign in to log a catch."
 */
export function withAccount(reason: string, action: () => void): void {
  if (currentUid()) return action();
  gateState.waiting = { reason, action };
  router.navigate("/sign-in");
}

export function useSignInReason(): string | undefined {
  return useStore(gateState, ({ waiting }) => waiting?.reason);
}

/** Finishes what the guest was doing, or drops it if they are still a guest. */
export function settleWaitingAction(): void {
  const { waiting } = gateState;
  gateState.waiting = null;
  if (currentUid()) waiting?.action();
}
