import { callApi } from "@/services/api";
import { recordAnswer, recordFailure, skipBackoff, watchRetries } from "@/services/backoff";
import { connectionState, keepFresh, OfflineError } from "@/services/connection";
import { getTides } from "@core/api/conditions";
import { ping } from "@core/api/ping";
import { getManifest, getTiles } from "@core/api/tiles";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { connectPhone, signInAs } from "@tests/support/phone";
import { EVERY_FAULT, server } from "@tests/support/phone/network";
import { subscribeKey } from "valtio/utils";

const { auth } = connectPhone();

const askForTiles = () => callApi(getTiles, { ids: "a" }).catch((error) => error);
const askForTides = () => callApi(getTides, { portId: "westport-wa" }).catch((error) => error);
const hangEverything = () => (server.faults = { [ping.path]: "hangs", [getTiles.path]: "hangs" });

test("a hanging connection reads as offline long before a download gives up", async () => {
  hangEverything();
  const outcome = askForTiles();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(connectionState.isOnline).toBe(false);
  await jest.runAllTimersAsync();
  expect(await outcome).toBeInstanceOf(OfflineError);
});

test("a slow reply on a working connection does not", async () => {
  server.faults[getTiles.path] = "hangs";
  void askForTiles();
  await jest.advanceTimersByTimeAsync(getTiles.timeoutMs - 1);
  expect(connectionState.isOnline).toBe(true);
});

test("once offline, a call waits no longer than a ping", async () => {
  connectionState.isOnline = false;
  hangEverything();
  const outcome = askForTiles();
  await jest.advanceTimersByTimeAsync(ping.timeoutMs);
  expect(await outcome).toBeInstanceOf(OfflineError);
});

test("a refusal shows that the server is there", async () => {
  connectionState.isOnline = false;
  server.faults[getManifest.path] = "answers 500";
  await expect(callApi(getManifest, {})).rejects.toThrow("Broken.");
  expect(connectionState.isOnline).toBe(true);
});

test("a page that is not ours, in place of every reply, reads as offline", async () => {
  server.faults[ping.path] = server.faults[getTides.path] = "answers a gateway's 503";
  expect(await askForTides()).toBeInstanceOf(OfflineError);
  expect(connectionState.isOnline).toBe(false);
});

test("so does an ID token that cannot be had, though pings get through", async () => {
  signInAs("skipper");
  jest.spyOn(auth, "authStateReady").mockReturnValueOnce(new Promise(() => {}));
  const outcome = askForTides();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await outcome).toBeInstanceOf(OfflineError);
  expect(connectionState.isOnline).toBe(false);
});

test.each(EVERY_FAULT)(
  "weak signal: a job whose endpoint %s backs off, leaves the status alone, and recovers",
  async (fault) => {
    await askForTides();
    server.faults[getTides.path] = fault;
    server.requests = [];
    const statuses = [];
    let outcome;
    const stops = [
      subscribeKey(connectionState, "isOnline", (isOnline) => statuses.push(isOnline), true),
      keepFresh(async () => (outcome = await askForTides()), HOUR_MS, [getTides]),
    ];
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(server.requests.length).toBeLessThanOrEqual(20);
    expect(outcome).toBeInstanceOf(Error);
    await expect(callApi(getManifest, {})).resolves.toHaveProperty("frames");

    server.faults = {};
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    stops.forEach((stop) => stop());
    expect(outcome).toHaveProperty("table");
    expect(statuses).toEqual([]);
  },
);

test("weak signal: a job that asks ten times a second is held back too, but the user's retry is not", async () => {
  server.faults[getTides.path] = "drops the connection";
  const stop = keepFresh(askForTides, 100);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  stop();
  expect(server.requests.length).toBeLessThanOrEqual(20);

  server.faults = {};
  expect(await askForTides()).toBeInstanceOf(OfflineError);
  skipBackoff();
  expect(await askForTides()).toHaveProperty("table");
});

test("weak signal: waits double up to two minutes, and differ from phone to phone", async () => {
  const endpoint = { ...ping, path: "/jitter" as const };
  function waits() {
    let retriedAt;
    const stop = watchRetries([endpoint], () => (retriedAt = Date.now()));
    const all = Array.from({ length: 7 }, () => {
      const failedAt = Date.now();
      recordFailure(endpoint, new Error());
      jest.advanceTimersByTime(2 * MINUTE_MS);
      return retriedAt - failedAt;
    });
    stop();
    recordAnswer(endpoint);
    return all;
  }
  const first = waits();
  [4, 8, 16, 32, 64, 120, 120].forEach((seconds, index) => {
    expect(first[index]).toBeGreaterThanOrEqual(seconds * 500);
    expect(first[index]).toBeLessThanOrEqual(seconds * 1000);
  });
  expect(waits()).not.toEqual(first);
});
