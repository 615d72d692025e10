import { callerAt, serveInProcess } from "@dev/stack/calls";
import { URLS } from "@dev/stack/place";
import { emulatedPlatform } from "@dev/stack/platform";
import { createTestAccount } from "@dev/stack/testAccounts";
import { deleteApp, getApps } from "firebase-admin/app";
import { randomUUID } from "node:crypto";

/** The running stack's Firestore and Auth, with its ocean in it. */
export const platform = emulatedPlatform();

const cleanUps: (() => unknown)[] = [() => platform.db.terminate()];
afterAll(async () => {
  await Promise.all(cleanUps.map((cleanUp) => cleanUp()));
  await Promise.all(getApps().map(deleteApp));
});

/** A clock that moves only when the test sets `time`. */
export function settableClock(time = Date.now()) {
  const clock = { time, now: () => clock.time };
  return clock;
}

/** An empty Firestore, beside the stack's accounts. */
export function emptyPlatform(clock = platform.clock) {
  const { db } = emulatedPlatform(`demo-${randomUUID().slice(0, 13)}`);
  cleanUps.push(() => db.terminate());
  return { ...platform, db, clock };
}

export const newAccount = (plan = "free", on = platform) => createTestAccount(on, plan as any);

export { callerAt };

/** Calls the Functions emulator. */
export const call = callerAt(URLS.api);

/** Serves routes in this process, for a test that needs its own clock or services, and returns their caller. */
export async function serveRoutes(routes) {
  const server = await serveInProcess(platform.auth, routes);
  cleanUps.push(server.close);
  return callerAt(server.url);
}
