import { decode, sign } from "jsonwebtoken";
import { z } from "zod";
import type { AppleSignIn } from "./services";

/** Where Apple serves its REST API, and the audience of the client secret. */
export const APPLE_ID_URL = "https://appleid.apple.com";

const TIMEOUT_MS = 5000;

const tokensSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const identitySchema = z.object({ sub: z.string().min(1) });

interface Settings {
  url: string;
  /** The Services ID, and the return address, with which the app asks for a code. */
  clientId: string;
  redirectUri: string;
  teamId: string;
  keyId: string;
  privateKey: string;
}

/** A client of the Sign in with Apple REST API. */
export function appleSignIn(settings: Settings): AppleSignIn {
  const { url, clientId, redirectUri, teamId, keyId, privateKey } = settings;

  async function post(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = sign({}, privateKey, {
      algorithm: "ES256",
      keyid: keyId,
      issuer: teamId,
      subject: clientId,
      audience: APPLE_ID_URL,
      expiresIn: "5m",
    });
    const response = await fetch(url + path, {
      method: "POST",
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      redirect: "error",
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.ok) return response;
    throw new Error(`Apple answered ${path} with ${response.status}: ${await response.text()}`);
  }

  return {
    async redeemCode(code) {
      const fields = { grant_type: "authorization_code", code, redirect_uri: redirectUri };
      const tokens = tokensSchema.parse(await (await post("/auth/token", fields)).json());
      // It came straight from Apple over TLS, so its signature needs no check.
      const { sub } = identitySchema.parse(decode(tokens.id_token));
      return { appleUserId: sub, refreshToken: tokens.refresh_token };
    },

    async revoke(refreshToken) {
      await post("/auth/revoke", { token: refreshToken, token_type_hint: "refresh_token" });
    },
  };
}
