import { grantPlan } from "@dev/billing/grant";
import { emulatorToken, type TestPlan } from "@dev/logins";
import type { Platform } from "@functions/platform";
import axios from "axios";
import { randomUUID } from "node:crypto";
import { URLS } from "./place";

export interface TestAccount {
  uid: string;
  email: string;
  idToken: string;
}

export async function createTestAccount(
  platform: Platform,
  plan: TestPlan,
  uid: string = randomUUID(),
): Promise<TestAccount> {
  const email = `${uid}@blueseam.test`;
  await platform.auth.createUser({ uid, email, emailVerified: true });
  await grantPlan(platform, uid, plan);
  return { uid, email, idToken: await idTokenFor(emulatorToken(uid)) };
}

/** Signs in at the Auth emulator. */
export async function idTokenFor(customToken: string): Promise<string> {
  const address = `${URLS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`;
  return (await axios.post(address, { token: customToken, returnSecureToken: true })).data.idToken;
}
