import type { Endpoint } from "@core/api/endpoint";
import { ApiError, isServerFault } from "@core/api/errors";
import { ping } from "@core/api/ping";
import { shareInFlight } from "@core/util/inFlight";
import type { z } from "zod";
import { isFailing, recordAnswer, recordFailure, withBackoff } from "./backoff";
import { connectionState, OfflineError } from "./connection";
import { createLog } from "./log";
import { currentUid } from "./session";
import { sendHttpRequest, UnreadableReplyError } from "./transport";

const log = createLog("services/api");

/** How long a call may take before a ping checks whether the phone is offline. */
const SLOW_CALL_MS = 3000;

let replyCount = 0;

/**
 * Calls the server as the signed-in account. Throws its `ApiError`, or `OfflineError` if it does
 * not answer. While an endpoint is backing off, its last error is thrown with no request.
 */
export function callApi<Request extends z.ZodType, Reply extends z.ZodType>(
  endpoint: Endpoint<Request, Reply>,
  input: z.input<Request>,
): Promise<z.output<Reply>> {
  return callApiIfChanged(endpoint, input, null) as Promise<z.output<Reply>>;
}

/** `callApi` for a reply of which the phone may hold a version. Null if that is still the newest. */
export function callApiIfChanged<Request extends z.ZodType, Reply extends z.ZodType>(
  endpoint: Endpoint<Request, Reply>,
  input: z.input<Request>,
  heldVersion: string | null,
): Promise<z.output<Reply> | null> {
  const uid = currentUid();
  return withBackoff(endpoint, async () => {
    if (!connectionState.isOnline) await probe();
    const slowCall = setTimeout(() => probe().catch(logUnlessOffline), SLOW_CALL_MS);
    try {
      const reply = await sendHttpRequest(endpoint, input, uid, heldVersion);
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

/** The error for a call that our server did not answer. It also updates the online status. */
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

/** An error's message for the user. One that is not ours is logged, and gets a general message. */
export function explainError(error: unknown): string {
  if (error instanceof ApiError || error instanceof OfflineError) return error.message;
  log.error(error);
  return "Something went wrong. Try again.";
}

/** Logs an error of background work, where being offline is normal and not worth a line. */
export function logUnlessOffline(error: unknown): void {
  if (!(error instanceof OfflineError)) log.warn(error);
}

function noteReply(): void {
  replyCount++;
  Object.assign(connectionState, { isOnline: true, hasAnswered: true });
}

/**
 * Pings the server, and marks the phone offline if nothing answers. An answered ping does not mark
 * it online, because Firebase Auth may be the part that hangs.
 */
const probe = shareInFlight(async (): Promise<void> => {
  const countBefore = replyCount;
  try {
    await sendHttpRequest(ping, {}, null);
  } catch (error) {
    if (error instanceof ApiError || replyCount > countBefore) return;
    connectionState.isOnline = false;
    throw new OfflineError(error);
  }
});
