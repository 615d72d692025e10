import { onAuthStateChanged } from "firebase/auth";
import { subscribe } from "valtio";
import { getServices } from ".";
import { createLog } from "./log";
import { type Account, sessionState } from "./storedStates";
import { useStore } from "./useStore";

const log = createLog("services/session");

/** The signed-in account, or null for a guest. */
export function useAccount(): Account | null {
  return useStore(sessionState, ({ account }) => account);
}

export function currentUid(): string | null {
  return sessionState.account?.uid ?? null;
}

/** Calls the listener now, and again whenever another account, or none, is signed in. */
export function watchUid(listener: (uid: string | null) => void): () => void {
  let uid = currentUid();
  listener(uid);
  return subscribe(
    sessionState,
    () => {
      if (uid !== currentUid()) listener((uid = currentUid()));
    },
    true,
  );
}

/** Calls the listener with the uid of each account that leaves, however it left. */
export function watchSignOuts(listener: (uid: string) => void): () => void {
  let present: string | null = null;
  return watchUid((uid) => {
    const gone = present;
    present = uid;
    if (gone) listener(gone);
  });
}

/** Signs out at once, with or without a signal. The account's records stay on the phone. */
export function signOut(): void {
  Object.assign(sessionState, { isSigningOut: true, account: null });
  void getServices()
    .auth.signOut()
    .catch(log.error)
    .finally(() => (sessionState.isSigningOut = false));
}

export function followSession(): () => void {
  if (sessionState.isSigningOut) signOut();
  return onAuthStateChanged(getServices().auth, (user) => {
    if (sessionState.isSigningOut) return;
    sessionState.account = user && { uid: user.uid, email: user.email };
  });
}
