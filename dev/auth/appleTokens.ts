import { MINUTE_MS } from "@core/time";
import { type Response, Router, urlencoded } from "express";
import { sign, verify } from "jsonwebtoken";
import { generateKeyPairSync, randomUUID } from "node:crypto";

const CODE_LIFETIME_MS = 5 * MINUTE_MS;

/** What a developer account has registered with Apple. */
interface Registration {
  clientId: string;
  redirectUri: string;
  teamId: string;
  keyId: string;
}

const refuse = (response: Response, error: string) => response.status(400).json({ error });

/** Plays the token and revocation endpoints of the Sign in with Apple REST API. */
export function appleTokenServer({ clientId, redirectUri, teamId, keyId }: Registration) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const codes = new Map<string, { user: string; issuedAt: number }>();
  const usersByRefreshToken = new Map<string, string>();

  function isClientSecret(secret: string): boolean {
    try {
      const { header, payload } = verify(secret, publicKey, {
        algorithms: ["ES256"],
        audience: "https://appleid.apple.com",
        issuer: teamId,
        subject: clientId,
        complete: true,
      });
      return header.kid === keyId && typeof payload === "object" && payload.exp !== undefined;
    } catch {
      return false;
    }
  }

  const router = Router().use("/auth", urlencoded(), ({ body }, response, next) => {
    if (!body) return refuse(response, "invalid_request");
    const isClient = body.client_id === clientId && isClientSecret(body.client_secret);
    return isClient ? next() : refuse(response, "invalid_client");
  });

  router.post("/auth/token", ({ body }, response) => {
    if (body.grant_type !== "authorization_code") return refuse(response, "unsupported_grant_type");
    const code = codes.get(body.code);
    codes.delete(body.code);
    const isLive = code && Date.now() - code.issuedAt < CODE_LIFETIME_MS;
    if (!isLive || body.redirect_uri !== redirectUri) return refuse(response, "invalid_grant");
    const refreshToken = randomUUID();
    usersByRefreshToken.set(refreshToken, code.user);
    response.json({
      access_token: randomUUID(),
      token_type: "Bearer",
      expires_in: 3600,
      refresh_token: refreshToken,
      id_token: sign({ sub: code.user, aud: clientId }, privateKey, { algorithm: "ES256" }),
    });
  });

  // One token ends the user's whole grant, and a token that is already invalid is no error.
  router.post("/auth/revoke", ({ body }, response) => {
    if (!body.token) return refuse(response, "invalid_request");
    const user = usersByRefreshToken.get(body.token);
    for (const [token, holder] of usersByRefreshToken) {
      if (holder === user) usersByRefreshToken.delete(token);
    }
    response.end();
  });

  return {
    router,
    /** The text of the .p8 file that the developer downloads. */
    privateKey: privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
    /** The single-use code that Apple's page hands out once a user has agreed. */
    issueCode(user: string): string {
      const code = randomUUID();
      codes.set(code, { user, issuedAt: Date.now() });
      return code;
    },
    hasGrant: (user: string) => [...usersByRefreshToken.values()].includes(user),
  };
}
