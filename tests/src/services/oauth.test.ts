import { askProvider } from "@/account/providers";
import { provideServices } from "@/services";
import { deviceOAuth } from "@/services/device/oauth";
import { AuthRequest } from "expo-auth-session";
import { createHash } from "node:crypto";

jest.mock("expo-linking", () => ({ createURL: (path) => `blueseam://${path}` }));
jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (name, text) => crypto.createHash(name).update(text).digest("hex"),
  };
});

const prompt = jest.spyOn(AuthRequest.prototype, "promptAsync");

/** Answers the next page as a provider and the relay would, and resolves to what was asked. */
async function signInWith(provider) {
  provideServices({ apiUrl: "https://api.blueseam.test", oauth: deviceOAuth } as any);
  let asked;
  prompt.mockImplementationOnce(async function (this: AuthRequest, _discovery, { url }) {
    const [page, query] = url.split("?");
    asked = {
      page,
      query,
      waitsFor: this.redirectUri,
      ...Object.fromEntries(new URLSearchParams(query)),
    };
    const claims = Buffer.from(JSON.stringify({ nonce: asked.nonce })).toString("base64url");
    const reply = new URLSearchParams({ state: asked.state, id_token: `e30.${claims}.` });
    return this.parseReturnUrl(`${this.redirectUri}#${reply}`);
  });
  const credential: any = (await askProvider(provider)).toJSON();
  return { asked, credential };
}

const BY_RELAY = {
  redirect_uri: "https://api.blueseam.test/sign-in/relay",
  response_mode: "form_post",
  waitsFor: "blueseam://provider-reply",
};

test("Apple gets the hash of a nonce that only Firebase is told", async () => {
  const { asked, credential } = await signInWith("apple");
  expect(asked).toMatchObject({
    ...BY_RELAY,
    page: "https://appleid.apple.com/auth/authorize",
    client_id: "apple-client",
    response_type: "code id_token",
    nonce: createHash("sha256").update(credential.nonce).digest("hex"),
  });
  expect(credential.providerId).toBe("apple.com");
});

test("Apple's address writes a space as %20", async () => {
  const { query } = (await signInWith("apple")).asked;
  expect(query).toContain("response_type=code%20id_token");
  expect(query).not.toContain("+");
});

test("Google is asked for an ID token, with a new state and nonce each time", async () => {
  const [first, second] = [await signInWith("google"), await signInWith("google")];
  expect(first.asked).toMatchObject({
    ...BY_RELAY,
    page: "https://accounts.google.com/o/oauth2/v2/auth",
    client_id: "google-client",
    response_type: "id_token",
  });
  expect(first.credential.providerId).toBe("google.com");
  expect(second.asked.state).not.toBe(first.asked.state);
  expect(second.asked.nonce).not.toBe(first.asked.nonce);
});
