import { getServices } from "@/services";
import { log } from "@/services/log";
import { queryClient } from "@/services/queries";
import { watchUid } from "@/services/session";
import { ApiError } from "@core/api/errors";

export function isSignInRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.code === "sign-in-required";
}

/** Has Firebase look the user up, which signs them out if the account is gone or its tokens revoked. */
export async function recheckSignIn(): Promise<void> {
  await getServices().auth.currentUser?.reload().catch(log.info);
}

/** Drops from memory whatever was fetched for an account once it has left, however it left. */
export function forgetQueriesOnSignOut(): () => void {
  let present: string | null = null;
  return watchUid((uid) => {
    const gone = present;
    present = uid;
    if (gone) queryClient.removeQueries({ predicate: ({ queryHash }) => queryHash.includes(gone) });
  });
}
