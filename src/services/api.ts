import type { Endpoint } from "@core/api/endpoint";
import { ApiError } from "@core/api/errors";
import { ping } from "@core/api/ping";
import { z } from "zod";
import { connectionState, OfflineError } from "./connection";
import { log } from "./log";
import { currentUid } from "./session";
import { exchange } from "./transport";

/** A call that has taken this long sends a ping after it, to learn whether anything gets through. */
const SLOW_CALL_MS = 3000;

let replyCount = 0;
let probing: Promise<void> | undefined;

/** Calls the server as the signed-in account. Throws its `ApiError`, or `OfflineError` if it does not answer. */
export async function callApi<Request extends z.ZodType, Reply extends z.ZodType>(
  endpoint: Endpoint<Request, Reply>,
  input: z.input<Request>,
): Promise<z.output<Reply>> {
  const uid = currentUid();
  if (!connectionState.isOnline) await probe();
  const slowCall = setTimeout(() => probe().catch(logUnlessOffline), SLOW_CALL_MS);
  try {
    const reply = await exchange(endpoint, input, uid);
    noteReply();
    return reply;
  } catch (error) {
    if (error instanceof ApiError) {
      noteReply();
      throw error;
    }
    // A marina's login page or a gateway's error is no more use than silence.
    if (error instanceof z.ZodError) log.warn(`The reply of ${endpoint.path} is unreadable`, error);
    connectionState.isOnline = false;
    throw new OfflineError(error);
  } finally {
    clearTimeout(slowCall);
  }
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

// A ping that succeeds does not count as online: Firebase Auth may be the part that hangs.
function probe(): Promise<void> {
  const countBefore = replyCount;
  probing ??= exchange(ping, {}, null)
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
