import { listen } from "@dev/stack/listen";
import { URLS } from "@dev/stack/place";
import { emulatedPlatform } from "@dev/stack/platform";
import { createTestAccount } from "@dev/stack/testAccounts";
import { createServer } from "@functions/http/server";
import axios from "axios";
import express, { json, urlencoded } from "express";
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

/** Resolves to `{ status, data, headers }` whatever the status. A guest has no account. */
export const callerAt =
  (baseURL) =>
  (endpoint, input = {}, account?, headers = {}) =>
    axios({
      baseURL,
      url: endpoint.path,
      method: endpoint.method,
      [endpoint.method === "GET" ? "params" : "data"]: input,
      headers: { ...(account && { Authorization: `Bearer ${account.idToken}` }), ...headers },
      responseType: endpoint.replyType === "bytes" ? "arraybuffer" : "json",
      maxRedirects: 0,
      validateStatus: null,
    });

/** Calls the Functions emulator. */
export const call = callerAt(URLS.api);

/** Serves routes in this process, for a test that needs its own clock or services, and returns their caller. */
export async function serveRoutes(routes) {
  // Cloud Functions parses bodies, and keeps the raw bytes, before our server sees a request.
  const parsing = {
    limit: "32mb",
    verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
  };
  const server = await listen(
    express().use(json(parsing), urlencoded(parsing), createServer(platform.auth, routes)),
  );
  cleanUps.push(server.close);
  return callerAt(server.url);
}
