import { cachedMarineReport, cachedTides, loadMarineReport, loadTides } from "@/conditions/data";
import { OfflineError } from "@/services/connection";
import { getMarineReport, getTides } from "@core/api/conditions";
import { portById } from "@core/chart";
import { DAY_MS, HOUR_MS } from "@core/time";
import { quietReport } from "@tests/support/marine";
import { NOW } from "@tests/support/ocean";
import { newPhone, signInAs } from "@tests/support/phone";
import { requestsTo, server } from "@tests/support/phone/network";

const WESTPORT = portById("westport-wa");
const CANYON = { lat: 46.9123, lon: -124.9456 };
const TABLE = { source: "Test", fetchedAt: NOW, extremes: [], curve: null };

let phone;
beforeEach(() => {
  phone = newPhone();
  signInAs(null);
  server.handlers[getMarineReport.path] = () => quietReport(NOW);
});

test("with no signal and nothing kept, loading fails and says why", async () => {
  server.hasSignal = false;
  await expect(loadTides(WESTPORT)).rejects.toThrow(OfflineError);
  await expect(loadMarineReport(WESTPORT)).rejects.toThrow(OfflineError);
  expect([await cachedTides(WESTPORT), await cachedMarineReport(WESTPORT)]).toEqual([null, null]);
});

test("a tide table is fetched once, and outlasts both the signal and NOAA", async () => {
  server.handlers[getTides.path] = () => ({ table: TABLE });
  expect([await loadTides(WESTPORT), await loadTides(WESTPORT)]).toEqual([TABLE, TABLE]);
  expect(requestsTo(getTides)).toHaveLength(1);

  phone.now += 10 * DAY_MS;
  server.handlers[getTides.path] = () => ({ table: null });
  expect(await loadTides(WESTPORT)).toEqual(TABLE);
  server.hasSignal = false;
  expect(await loadTides(WESTPORT)).toEqual(TABLE);
  expect(requestsTo(getTides)).toHaveLength(3);
});

test("a table that came without its currents is asked for again soon, and then serves with no signal", async () => {
  server.handlers[getTides.path] = () => ({ table: TABLE });
  await loadTides(WESTPORT);
  const currents = { source: "Test", stationName: "Entrance", events: [{ time: NOW, knots: -2 }] };
  server.handlers[getTides.path] = () => ({ table: { ...TABLE, currents } });
  phone.now += 2 * HOUR_MS;
  await loadTides(WESTPORT);
  server.hasSignal = false;
  expect((await loadTides(WESTPORT)).currents).toEqual(currents);
  expect(requestsTo(getTides)).toHaveLength(2);
});

test("a kept report ages, and claims its alerts only for the waters that it was fetched for", async () => {
  await Promise.all([loadMarineReport(WESTPORT, CANYON), loadMarineReport(WESTPORT)]);
  phone.now += 8 * HOUR_MS;
  server.hasSignal = false;

  const places = [undefined, { ...CANYON, lat: 47 }, { lat: 46, lon: -126 }];
  expect(await Promise.all(places.map((point) => loadMarineReport(WESTPORT, point)))).toMatchObject(
    [true, true, false].map((isComplete) => ({
      alerts: { status: "stale", data: { isComplete } },
    })),
  );
  expect(Buffer.concat([...phone.files.stored.values()]).toString()).not.toContain("46.91");
});

test("a point's old report gives way to a later one from elsewhere, with its warnings", async () => {
  await loadMarineReport(WESTPORT, CANYON);
  phone.now += 2 * DAY_MS;
  const span = { start: phone.now, end: phone.now + DAY_MS };
  const gale = { event: "Gale Warning", area: "", zoneIds: [], description: "", ...span };
  server.handlers[getMarineReport.path] = () => quietReport(phone.now, { active: [gale] });
  await loadMarineReport(WESTPORT);
  expect((await cachedMarineReport(WESTPORT, CANYON)).alerts).toMatchObject({
    data: { active: [{ event: "Gale Warning" }], isComplete: false },
  });
});

test("the waters that one account looked up are kept for it alone", async () => {
  signInAs("ann");
  await loadMarineReport(WESTPORT, CANYON);
  expect(await cachedMarineReport(WESTPORT, CANYON)).not.toBeNull();
  signInAs(null);
  expect(await cachedMarineReport(WESTPORT, CANYON)).toBeNull();
});

test("a full disk costs the copy, not the answer", async () => {
  phone.files.write = () => Promise.reject(new Error("No space left"));
  expect(await loadMarineReport(WESTPORT)).toEqual(quietReport(NOW));
});
