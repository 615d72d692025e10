import { packState } from "@core/account/signIn";
import { deleteAccount, relayProviderReply } from "@core/api/account";
import { appleTokenServer } from "@dev/auth/appleTokens";
import { DEV_APPLE, devAuthServices } from "@dev/auth/services";
import { listen } from "@dev/stack/listen";
import { sweepAppleGrants } from "@functions/auth/appleGrants";
import { appleSignIn } from "@functions/auth/appleSignIn";
import { authRoutes } from "@functions/auth/routes";
import { emptyPlatform, newAccount, serveRoutes } from "@tests/support/stack";
import express from "express";
import { randomUUID } from "node:crypto";

jest.mock("firebase-functions/logger");

const state = packState("abc", "blueseam-dev://provider-reply");
const apple = appleTokenServer(DEV_APPLE);

let host, isAppleDown, platform, services, ask, user;
const clientWith = (settings = {}) =>
  appleSignIn({ ...DEV_APPLE, url: host.url, privateKey: apple.privateKey, ...settings });

beforeAll(async () => {
  const outage = (_request, response, next) => (isAppleDown ? response.sendStatus(503) : next());
  host = await listen(express().use(outage, apple.router));
  services = { ...devAuthServices, appleSignIn: async () => clientWith() };
});
beforeEach(async () => {
  [isAppleDown, platform, user] = [false, emptyPlatform(), `000123.${randomUUID()}.0456`];
  ask = await serveRoutes(authRoutes(platform, services));
});
afterAll(() => host.close());

const storedGrants = async () => (await platform.db.collection("appleGrants").get()).size;

async function signInWithApple() {
  const form = new URLSearchParams({ state, id_token: "a.b.c", code: apple.issueCode(user) });
  expect((await ask(relayProviderReply, form)).status).toBe(303);
  const account = await newAccount("free", platform);
  const providerToLink = { providerId: "apple.com", uid: user };
  await platform.auth.updateUser(account.uid, { providerToLink });
  return account;
}

test("deleting an account revokes its grant at Apple, and keeps no token", async () => {
  const account = await signInWithApple();
  expect(apple.hasGrant(user)).toBe(true);
  expect((await ask(deleteAccount, {}, account)).data).toEqual({ isAppleGrantLeft: false });
  expect([apple.hasGrant(user), await storedGrants()]).toEqual([false, 0]);
});

test("a deletion does not wait for Apple, and the sweep revokes the grant later", async () => {
  const account = await signInWithApple();
  isAppleDown = true;
  expect((await ask(deleteAccount, {}, account)).status).toBe(200);
  await sweepAppleGrants(platform, services);
  expect(apple.hasGrant(user)).toBe(true);

  isAppleDown = false;
  await sweepAppleGrants(platform, services);
  expect([apple.hasGrant(user), await storedGrants()]).toEqual([false, 0]);
});

test("the sweep spares a user who has signed up again since", async () => {
  const account = await signInWithApple();
  isAppleDown = true;
  await ask(deleteAccount, {}, account);
  isAppleDown = false;
  await signInWithApple();
  await sweepAppleGrants(platform, services);
  expect(apple.hasGrant(user)).toBe(true);
});

test("a sign-in works without a token, and its deletion says that the grant is left", async () => {
  isAppleDown = true;
  const account = await signInWithApple();
  expect((await ask(deleteAccount, {}, account)).data).toEqual({ isAppleGrantLeft: true });
});

test.each([
  ["teamId", "invalid_client"],
  ["keyId", "invalid_client"],
  ["clientId", "invalid_client"],
  ["redirectUri", "invalid_grant"],
])("a wrong %s fails with Apple's %s", async (setting, cause) => {
  const client = clientWith({ [setting]: "other" });
  await expect(client.redeemCode(apple.issueCode(user))).rejects.toThrow(cause);
});
