import { getServices } from "@/services";
import { createLog } from "@/services/log";
import type { OAuthProviderName } from "@/services/oauth";
import { APP_PATHS, packState } from "@core/account/signIn";
import { relayProviderReply } from "@core/api/account";
import { ApiError } from "@core/api/errors";
import { AuthRequest, Prompt } from "expo-auth-session";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { createURL } from "expo-linking";
import { type AuthCredential, GoogleAuthProvider, OAuthProvider } from "firebase/auth";
import { jwtDecode } from "jwt-decode";

const log = createLog("account/providers");

export const PROVIDERS = {
  apple: {
    name: "Apple",
    // Apple does not answer with an ID token alone.
    asks: { responseType: "code id_token", scopes: ["email"] },
    declined: "user_cancelled_authorize",
    credential: (idToken: string, rawNonce: string) =>
      new OAuthProvider("apple.com").credential({ idToken, rawNonce }),
  },
  google: {
    name: "Google",
    asks: {
      responseType: "id_token",
      scopes: ["openid", "email", "profile"],
      prompt: Prompt.SelectAccount,
    },
    declined: "access_denied",
    credential: (idToken: string) => GoogleAuthProvider.credential(idToken),
  },
};

/** Gets a sign-in credential from Apple or Google. Null if the user backs out. */
export async function askProvider(provider: OAuthProviderName): Promise<AuthCredential | null> {
  const { name, declined, credential } = PROVIDERS[provider];
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);

  const reply = await visitProvider(provider, nonce);
  if (!("params" in reply) || reply.error?.code === declined) return null;

  const idToken = reply.params.id_token;
  // The request has compared the state, and reports a mismatch as an error.
  if (reply.error || jwtDecode<{ nonce?: string }>(idToken).nonce !== nonce) {
    log.warn(`${name}'s reply was refused`, reply.error?.code ?? "nonce_mismatch");
    throw new ApiError("forbidden", `${name} could not confirm the sign-in. Try again.`);
  }
  return credential(idToken, rawNonce);
}

/**
 * Shows the provider's page and returns its reply. Providers reply only to an HTTPS address, so the
 * page is given our relay, which redirects to the app's link.
 */
async function visitProvider(provider: OAuthProviderName, nonce: string) {
  const { oauth, apiUrl } = getServices();
  const { clientId, authorizationEndpoint } = oauth.clientAt(provider);
  const appLink = createURL(APP_PATHS.providerReply);
  const config = {
    ...PROVIDERS[provider].asks,
    clientId,
    state: packState(randomUUID(), appLink),
    usePKCE: false,
    extraParams: { nonce, response_mode: "form_post" },
  };
  const outbound = new AuthRequest({ ...config, redirectUri: apiUrl + relayProviderReply.path });
  const url = await outbound.makeAuthUrlAsync({ authorizationEndpoint });
  const inbound = new AuthRequest({ ...config, redirectUri: appLink });
  // The library writes a space as "+", and Apple takes it only as "%20". A real plus is "%2B".
  return oauth.showPage(inbound, url.replace(/\+/g, "%20"));
}
