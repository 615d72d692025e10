import type { Endpoint } from "@core/api/endpoint";
import { ApiError, refusalSchema } from "@core/api/errors";
import axios from "axios";
import { strFromU8 } from "fflate";
import pTimeout from "p-timeout";
import type { z } from "zod";
import { getServices } from ".";
import { OfflineError } from "./connection";
import { createLog } from "./log";

const log = createLog("services/transport");

const TOKEN_TIMEOUT_MS = 8000;

/** A reply that is not our server's, such as a gateway's error or a marina's login page. */
export class UnreadableReplyError extends Error {}

/**
 * Sends one request, as an account or as a guest. Throws an `ApiError` if the server refuses, and
 * an `OfflineError` if no ID token can be had, since no call works without one. Resolves to null if
 * the reply would be the one whose ETag is `heldVersion`.
 */
export async function sendHttpRequest<Reply extends z.ZodType>(
  endpoint: Endpoint<z.ZodType, Reply>,
  input: unknown,
  uid: string | null,
  heldVersion: string | null = null,
): Promise<z.output<Reply> | null> {
  const token =
    uid &&
    (await pTimeout(idTokenOf(uid), { milliseconds: TOKEN_TIMEOUT_MS }).catch((error) => {
      throw error instanceof ApiError ? error : new OfflineError(error);
    }));
  const { status, data } = await axios({
    baseURL: endpoint.servedBy === "tiles" ? getServices().tilesUrl : getServices().apiUrl,
    url: endpoint.path,
    method: endpoint.method,
    [endpoint.method === "GET" ? "params" : "data"]: input,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(heldVersion && { "If-None-Match": `W/"${heldVersion}"` }),
    },
    responseType: endpoint.replyType === "bytes" ? "arraybuffer" : "json",
    timeout: endpoint.timeoutMs,
    validateStatus: null,
  });
  if (heldVersion && status === 304) return null;

  const bytes = endpoint.replyType === "bytes" ? new Uint8Array(data) : null;
  let refusal;
  try {
    if (status === 200) return endpoint.reply.parse(bytes ?? data);
    refusal = refusalSchema.parse(bytes ? JSON.parse(strFromU8(bytes)) : data).error;
  } catch (cause) {
    if (status === 200) log.warn(`The reply of ${endpoint.path} is unreadable`, cause);
    throw new UnreadableReplyError(`${endpoint.path} answered ${status}.`, { cause });
  }
  throw new ApiError(refusal.code, refusal.message, refusal.field);
}

// A call that one account began must never go out under the next account's token.
async function idTokenOf(uid: string): Promise<string> {
  const { auth } = getServices();
  await auth.authStateReady();
  if (auth.currentUser?.uid !== uid) throw new ApiError("sign-in-required", "Sign in to continue.");
  return auth.currentUser.getIdToken();
}
