import { getServices } from "@/services";
import { createLog } from "@/services/log";
import type { StoreBilling } from "@/services/storeBilling";
import { ApiError } from "@core/api/errors";

const log = createLog("billing/store");

/** Calls the phone's app store, and replaces its errors with a message that is fit for the user. */
export async function askStore<Answer>(
  ask: (store: StoreBilling) => Promise<Answer>,
): Promise<Answer> {
  try {
    return await ask(getServices().storeBilling);
  } catch (error) {
    log.warn("The store refused", error);
    throw new ApiError(
      "unavailable",
      "The store could not complete this. Your plan has not changed. Try again.",
    );
  }
}
