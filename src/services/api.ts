import type { Endpoint } from "@core/api/endpoint";
import { ApiError, isServerFault } from "@core/api/errors";
import { ping } from "@core/api/ping";
import type { z } from "zod";
import { isFailing, recordAnswer, recordFailure, withBackoff } from "./backoff";
import { connectionState, OfflineError } from "./connection";
import { createLog } from "./log";
import { currentUid } from "./session";
import { sendHttpRequest, UnreadableReplyError } from "./transport";

const log = createLog("services/api");

/** A call that has taken this long sends a ping after it, to learn whether anything gets through. */
const SLOW_CALL_MS = 3000;

let replyCount = 0;
let probing: Promise<void> | undefined;

/**
 * Calls the server as the signed-in account. Throws its `ApiError`, or `OfflineError` if it does not
 * answer. An endpoint that keeps failing is given a rest, in which its last error is thrown at once.
 */
export function callApi<Request extends z.ZodType, Reply extends z.ZodType>(
  endpoint: Endpoint<Request, Reply>,
  input: z.input<Request>,
): Promise<z.output<Reply>> {
  const uid = currentUid();
  return withBackoff(endpoint, async () => {
    if (!connectionState.isOnline) await probe();
    const slowCall = setTimeout(() => probe().catch(logUnlessOffline), SLOW_CALL_MS);
    try {
      const reply = await sendHttpRequest(endpoint, input, uid);
      noteReply();
      recordAnswer(endpoint);
      return reply;
    } catch (cause) {
      if (cause instanceof ApiError) noteReply();
      const error = cause instanceof ApiError ? cause : await diagnose(endpoint, cause);
      if (error instanceof ApiError && !isServerFault(error)) recordAnswer(endpoint);
      else if (connectionState.isOnline) recordFailure(endpoint, error);
      throw error;
    } finally {
      clearTimeout(slowCall);
    }
  });
}

/** Finds out whether a call with no reply of ours means that the phone is offline, and gives its error. */
async function diagnose(endpoint: Endpoint, cause: unknown): Promise<Error> {
  if (cause instanceof OfflineError) {
    connectionState.isOnline = false;
    return cause;
  }
  const isUnreadable = cause instanceof UnreadableReplyError;
  // If a ping gets through, only this endpoint is failing, and the status holds steady.
  if (!(isUnreadable && isFailing(endpoint) && connectionState.isOnline))
    await probe().then(noteReply, logUnlessOffline);
  return isUnreadable && connectionState.isOnline
    ? new ApiError("unavailable", "The server is having trouble. Try again in a moment.")
    : new OfflineError(cause);
}

/** Words for the user. Only our own errors have such words; the rest go to the log. */
export function explainError(error: unknown): string {
  if (error instanceof ApiError || error instanceof OfflineError) return error.message;
  log.error(error);
  return "Something went wrong. Try again.";
}

/** For background work, where no signal is normal and anything else belongs in the log. */
export function logUnlessOffline(error: unknown): void {
  if (!(error instanceof OfflineError)) log.warn(error);
}

function noteReply(): void {
  replyCount++;
  Object.assign(connectionState, { isOnline: true, hasAnswered: true });
}

// A ping alone does not count as online: Firebase Auth may be the part that hangs.
function probe(): Promise<void> {
  const countBefore = replyCount;
  probing ??= sendHttpRequest(ping, {}, null)
    .then(
      () => {},
      (error) => {
        if (error instanceof ApiError || replyCount > countBefore) return;
        connectionState.isOnline = false;
        throw new OfflineError(error);
      },
    )
    .finally(() => (probing = undefined));
  return probing;
}
