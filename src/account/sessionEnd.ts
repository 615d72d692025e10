import { returnToWelcome } from "@/access/onboarding";
import { getServices } from "@/services";
import { resetAccountState } from "@/services/accountState";
import { SCRATCH_FOLDER } from "@/services/files";
import { createLog } from "@/services/log";
import { queryClient } from "@/services/queries";
import { watchSignOuts } from "@/services/session";

const log = createLog("account/sessionEnd");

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
