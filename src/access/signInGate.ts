import { accountState } from "@/services/accountState";
import { currentUid, useAccount } from "@/services/session";
import { useStore } from "@/services/useStore";
import { closeSheet } from "@/ui/Screen";
import { router } from "expo-router";
import { useEffect } from "react";

const gateState = accountState<{ waiting: { reason: string; action(): void } | null }>(() => ({
  waiting: null,
}));
let openSheets = 0;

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

/**
 * Closes the sign-in sheet once the user is signed in. When the sheet has gone, the action that
 * opened it runs, or is dropped if nobody signed in.
 */
export function useCloseOnSignIn(): void {
  const isSignedIn = useAccount() !== null;
  useEffect(() => {
    if (isSignedIn) closeSheet();
  }, [isSignedIn]);

  useEffect(() => {
    openSheets++;
    return () => {
      openSheets--;
      // A second tap, or the mail's link, makes the router swap the sheet for a new one.
      setTimeout(() => openSheets === 0 && settleWaitingAction());
    };
  }, []);
}

function settleWaitingAction(): void {
  const { waiting } = gateState;
  gateState.waiting = null;
  if (currentUid()) waiting?.action();
}
