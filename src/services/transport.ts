import type { Endpoint } from "@core/api/endpoint";
import { ApiError, refusalSchema } from "@core/api/errors";
import axios from "axios";
import { strFromU8 } from "fflate";
import pTimeout from "p-timeout";
import type { z } from "zod";
import { getServices } from ".";

const TOKEN_TIMEOUT_MS = 8000;

/** One request, as an account or as a guest. A refusal is an `ApiError`; any other error is the connection's. */
export async function exchange<Reply extends z.ZodType>(
  endpoint: Endpoint<z.ZodType, Reply>,
  input: unknown,
  uid: string | null,
): Promise<z.output<Reply>> {
  const token = uid && (await pTimeout(idTokenOf(uid), { milliseconds: TOKEN_TIMEOUT_MS }));
  const { status, data } = await axios({
    baseURL: getServices().apiUrl,
    url: endpoint.path,
    method: endpoint.method,
    [endpoint.method === "GET" ? "params" : "data"]: input,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    responseType: endpoint.replyType === "bytes" ? "arraybuffer" : "json",
    timeout: endpoint.timeoutMs,
    validateStatus: null,
  });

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
