import { onAuthStateChanged } from "firebase/auth";
import { subscribe } from "valtio";
import { z } from "zod";
import { getServices } from ".";
import { savedState } from "./savedState";
import { useStore } from "./useStore";

const accountSchema = z.object({ uid: z.string(), email: z.string().nullable() });
export type Account = z.infer<typeof accountSchema>;

// Firebase Auth reports a stored user only after a reload that can hang for a minute with no
// signal, so the app opens from its own copy.
export const sessionState = savedState(
  "session",
  z.object({ account: accountSchema.nullable().default(null) }),
);

/** Null for a guest. */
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

export function followSession(): () => void {
  return onAuthStateChanged(getServices().auth, (user) => {
    sessionState.account = user && { uid: user.uid, email: user.email };
  });
}
