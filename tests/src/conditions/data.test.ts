import { cachedMarineReport, cachedTides, loadMarineReport, loadTides } from "@/conditions/data";
import { provideServices } from "@/services";
import { callApi } from "@/services/api";
import { OfflineError } from "@/services/connection";
import { portById } from "@core/chart";
import { DAY_MS, HOUR_MS } from "@core/time";
import { quietReport } from "@tests/support/marine";
import { memoryFiles } from "@tests/support/memoryFiles";
import { NOW } from "@tests/support/ocean";
import { signInAs } from "@tests/support/signedInPhone";

jest.mock("@/services/api", () => ({ callApi: jest.fn(), logUnlessOffline: jest.fn() }));
jest.mock("firebase/auth", () => ({}));

const server = jest.mocked(callApi);
const WESTPORT = portById("westport-wa");
const CANYON = { lat: 46.9123, lon: -124.9456 };
const TABLE = { source: "Test", fetchedAt: NOW, extremes: [], curve: null };

let now, files;
beforeEach(() => {
  [now, files] = [NOW, memoryFiles()];
  provideServices({ clock: { now: () => now }, files } as any);
  server.mockReset().mockRejectedValue(new OfflineError());
});

test("with no signal and nothing kept, loading fails and says why", async () => {
  await expect(loadTides(WESTPORT)).rejects.toThrow(OfflineError);
  await expect(loadMarineReport(WESTPORT)).rejects.toThrow(OfflineError);
  expect([await cachedTides(WESTPORT), await cachedMarineReport(WESTPORT)]).toEqual([null, null]);
  expect(await loadTides(portById("tofino-bc"))).toBeNull();
});

test("a tide table is fetched once, and outlasts both the signal and NOAA", async () => {
  server.mockResolvedValueOnce({ table: TABLE });
  expect([await loadTides(WESTPORT), await loadTides(WESTPORT)]).toEqual([TABLE, TABLE]);
  expect(server).toHaveBeenCalledTimes(1);

  now += 10 * DAY_MS;
  server.mockResolvedValueOnce({ table: null });
  expect([await loadTides(WESTPORT), await loadTides(WESTPORT)]).toEqual([TABLE, TABLE]);
  expect(server).toHaveBeenCalledTimes(3);
});

test("a kept report ages, and claims its alerts only for the waters that it was fetched for", async () => {
  server.mockResolvedValueOnce(quietReport(NOW)).mockResolvedValueOnce(quietReport(NOW));
  await Promise.all([loadMarineReport(WESTPORT, CANYON), loadMarineReport(WESTPORT)]);
  now += 8 * HOUR_MS;

  const places = [undefined, { ...CANYON, lat: 47 }, { lat: 46, lon: -126 }];
  expect(await Promise.all(places.map((point) => loadMarineReport(WESTPORT, point)))).toMatchObject(
    [true, true, false].map((isComplete) => ({
      alerts: { status: "stale", data: { isComplete } },
    })),
  );
  expect(Buffer.concat([...files.stored.values()]).toString()).not.toContain("46.91");
});

test("the waters that one account looked up are kept for it alone", async () => {
  signInAs("ann");
  server.mockResolvedValueOnce(quietReport(NOW));
  await loadMarineReport(WESTPORT, CANYON);
  expect(await cachedMarineReport(WESTPORT, CANYON)).not.toBeNull();
  signInAs(null);
  expect(await cachedMarineReport(WESTPORT, CANYON)).toBeNull();
});

test("a full disk costs the copy, not the answer", async () => {
  files.write = () => Promise.reject(new Error("No space left"));
  server.mockResolvedValueOnce(quietReport(NOW));
  expect(await loadMarineReport(WESTPORT)).toEqual(quietReport(NOW));
});
