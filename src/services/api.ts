import type { Endpoint } from "@core/api/endpoint";
import { ApiError, refusalSchema } from "@core/api/errors";
import axios, { type AxiosResponse } from "axios";
import { strFromU8 } from "fflate";
import pTimeout from "p-timeout";
import type { z } from "zod";
import { getServices } from ".";
import { connectionState, OfflineError } from "./connection";
import { log } from "./log";
import { currentUid } from "./session";

const TOKEN_TIMEOUT_MS = 8000;

/** Calls the server as the signed-in account. Throws its `ApiError`, or `OfflineError` if it does not answer. */
export async function callApi<Request extends z.ZodType, Reply extends z.ZodType>(
  endpoint: Endpoint<Request, Reply>,
  input: z.input<Request>,
): Promise<z.output<Reply>> {
  try {
    const reply = await exchange(endpoint, input);
    connectionState.isOnline = true;
    return reply;
  } catch (error) {
    // A marina's login page or a gateway's error is no more use than silence.
    connectionState.isOnline = error instanceof ApiError;
    throw error instanceof ApiError ? error : new OfflineError(error);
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

async function exchange<Reply extends z.ZodType>(
  endpoint: Endpoint<z.ZodType, Reply>,
  input: unknown,
) {
  const uid = currentUid();
  const token = uid && (await pTimeout(idTokenOf(uid), { milliseconds: TOKEN_TIMEOUT_MS }));
  const response = await axios({
    baseURL: getServices().apiUrl,
    url: endpoint.path,
    method: endpoint.method,
    [endpoint.method === "GET" ? "params" : "data"]: input,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    responseType: endpoint.replyType === "bytes" ? "arraybuffer" : "json",
    timeout: endpoint.timeoutMs,
    validateStatus: null,
  });
  return readReply(endpoint, response);
}

function readReply<Reply extends z.ZodType>(
  endpoint: Endpoint<z.ZodType, Reply>,
  { status, data }: AxiosResponse,
) {
  const bytes = endpoint.replyType === "bytes" ? new Uint8Array(data) : null;
  if (status === 200) return endpoint.reply.parse(bytes ?? data);
  const { error } = refusalSchema.parse(bytes ? JSON.parse(strFromU8(bytes)) : data);
  throw new ApiError(error.code, error.message, error.field);
}

// A call that one account began must never go out under the next account's token.
async function idTokenOf(uid: string): Promise<string> {
  const { auth } = getServices();
  await auth.authStateReady();
  if (auth.currentUser?.uid !== uid) throw new ApiError("sign-in-required", "Sign in to continue.");
  return auth.currentUser.getIdToken();
}
