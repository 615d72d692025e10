import { returnToWelcome } from "@/access/onboarding";
import { getServices } from "@/services";
import { resetAccountState } from "@/services/accountState";
import { SCRATCH_FOLDER } from "@/services/files";
import { createLog } from "@/services/log";
import { queryClient } from "@/services/queries";
import { watchSignOuts } from "@/services/session";
import { ApiError } from "@core/api/errors";

const log = createLog("account/sessionEnd");

export function isSignInRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.code === "sign-in-required";
}

/** Has Firebase look the user up, which signs them out if the account is gone or its tokens revoked. */
export async function recheckSignIn(): Promise<void> {
  await getServices().auth.currentUser?.reload().catch(log.info);
}

/** Clears what an account saw, typed and chose as soon as it has left, so the next one finds none of it. */
export function forgetAccountOnSignOut(): () => void {
  return watchSignOuts(() => {
    returnToWelcome();
    resetAccountState();
    queryClient.clear();
    // It holds pictures of the last view, and exported files.
    getServices().files.removeFolder(SCRATCH_FOLDER).catch(log.warn);
  });
}
