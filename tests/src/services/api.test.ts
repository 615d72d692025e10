import { callApi } from "@/services/api";
import { connectionState, OfflineError } from "@/services/connection";
import { exchange } from "@/services/transport";
import { ApiError } from "@core/api/errors";
import { ping } from "@core/api/ping";
import { getManifest, getTiles } from "@core/api/tiles";

jest.mock("@/services/transport");
jest.mock("@/services/session", () => ({ currentUid: () => "skipper" }));
jest.useFakeTimers();

const after = (ms, settle) => new Promise((resolve) => setTimeout(resolve, ms)).then(settle);
const hang = (endpoint) => after(endpoint.timeoutMs, () => Promise.reject(new Error("timeout")));

beforeEach(() => void (connectionState.isOnline = true));

test("a hanging connection reads as offline long before a download gives up", async () => {
  jest.mocked(exchange).mockImplementation(hang);
  const outcome = callApi(getTiles, { ids: "a" }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(connectionState.isOnline).toBe(false);
  await jest.runAllTimersAsync();
  expect(await outcome).toBeInstanceOf(OfflineError);
});

test("a slow reply on a working connection does not", async () => {
  jest
    .mocked(exchange)
    .mockImplementation((endpoint) => after(endpoint === ping ? 100 : 14_000, () => "reply"));
  const outcome = callApi(getManifest, {});
  await jest.advanceTimersByTimeAsync(13_000);
  expect(connectionState.isOnline).toBe(true);
  await jest.runAllTimersAsync();
  expect(await outcome).toBe("reply");
});

test("once offline, a call waits no longer than a ping", async () => {
  connectionState.isOnline = false;
  jest.mocked(exchange).mockImplementation(hang);
  const outcome = callApi(getTiles, { ids: "a" }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(ping.timeoutMs);
  expect(await outcome).toBeInstanceOf(OfflineError);
});

test("a refusal shows that the server is there", async () => {
  connectionState.isOnline = false;
  jest.mocked(exchange).mockRejectedValue(new ApiError("too-many", "Slow down."));
  await expect(callApi(getManifest, {})).rejects.toThrow("Slow down.");
  expect(connectionState.isOnline).toBe(true);
});
