import { loadTides } from "@/conditions/data";
import { oceanState, refreshManifest } from "@/ocean/manifest";
import { hasTileFile } from "@/ocean/tileFiles";
import { useTripReminders } from "@/trips/reminders";
import { saveBoat } from "@/preferences/boat";
import { clockState } from "@/returnClock/clock";
import {
  correctionsSchema,
  correctVoyage,
  endVoyage,
  setSpareBoat,
} from "@/returnClock/corrections";
import { updateClock } from "@/returnClock/following";
import { downloadForecastAround, readHarbor } from "@/returnClock/surroundings";
import { resetAccountState } from "@/services/accountState";
import { connectionState } from "@/services/connection";
import { refreshNow } from "@/services/useNow";
import { adoptRecord, loadRecords } from "@/sync";
import { receiveTrackFixes } from "@/tracks/background";
import { TripCard } from "@/trips/components/TripCard";
import { getTides } from "@core/api/conditions";
import { portById } from "@core/chart";
import { DEFAULT_UNITS } from "@core/format/units";
import { boundsAround, travel } from "@core/geo";
import { formatClock, HOUR_MS, MINUTE_MS, PACIFIC_ZONE } from "@core/time";
import { scopeTileIds } from "@core/ocean/sampling";
import { areaForecastScope } from "@core/trips/returnClock";
import { act, render, renderHook, screen, waitFor } from "@testing-library/react-native";
import { tidesWithEbbAt } from "@tests/support/currents";
import { frameOf, NOW } from "@tests/support/ocean";
import { newPhone, signInAs } from "@tests/support/phone";
import { publishOcean, server, tripOf } from "@tests/support/phone/network";
import { BOAT, tidesWithHighAt } from "@tests/support/planning";
import { AppState } from "react-native";

jest.mock("expo-router", () => ({}));

const WESTPORT = portById("westport-wa");
const at = (hour) => Math.round(NOW + (hour - 6) * HOUR_MS);
const offshore = (nm) => travel(WESTPORT.entrance, 270, nm);

let phone, receive, planned;

beforeAll(async () => {
  planned = await tripOf();
  const grid = {
    times: [at(0), at(30)],
    step: 0.25,
    bounds: { south: 45, west: -127, north: 49, east: -123 },
  };
  publishOcean(frameOf("wind", [8, 0, 10], grid), frameOf("waves", [1, 9, 270], grid));
});

// The ebb starts at 14:30. No screen is open, and the signal is lost at the dock.
beforeEach(async () => {
  phone = newPhone({
    backgroundLocation: { onFixes: (listener) => (receive = listener), stop: async () => {} },
  });
  resetAccountState();
  server.handlers[getTides.path] = () => ({ table: tidesWithHighAt(at(14)) });
  await Promise.all([loadTides(WESTPORT), refreshManifest(), loadRecords(), updateClock()]);
  await saveBoat(BOAT);
  server.hasSignal = false;
  receiveTrackFixes();
});

/** Lets the phone show the reminders that are due, and then wakes the app with a fix. */
function wakeAt(point, hour) {
  phone.now = at(hour);
  for (const { id, time } of phone.reminders.values())
    if (time <= phone.now) phone.reminders.delete(id);
  return receive([{ ...point, time: phone.now, accuracyM: 5 }]);
}
const reminder = (id) => phone.reminders.get(`return-clock/${id}`);
const timesOf = (...ids) =>
  ids.map((id) => reminder(id) && formatClock(reminder(id).time, PACIFIC_ZONE));

test("reminders follow a track's fixes with no screen, and end at the dock", async () => {
  await wakeAt(offshore(11.9), 7);
  expect(timesOf("soon", "now")).toEqual(["12:35", "12:50"]);
  await wakeAt(offshore(61.9), 9.5);
  expect(timesOf("soon", "now")).toEqual(["10:05", "10:20"]);
  await wakeAt(WESTPORT, 10);
  expect([clockState.clock, phone.reminders.size]).toEqual([null, 0]);
});

test("a phone that gets no more fixes rings before a boat running out would be too far", async () => {
  await wakeAt(offshore(11.9), 7);
  // At 20 kt it would reach the point of return at 09:55.
  expect(timesOf("check-0")).toEqual(["09:50"]);
});

test("a time that jumps into the past rings at once, and only once", async () => {
  await wakeAt(offshore(34.9), 11);
  await correctVoyage({ todayKt: 8 });
  expect(timesOf("soon", "now", "missed")).toEqual([undefined, undefined, "11:00"]);
  expect(reminder("missed").body).toMatch(/Next chance at the bar: 21:12/);
  await wakeAt(offshore(35), 11.1);
  expect(phone.reminders.size).toBe(0);
});

test("a boat on its way in is left in peace", async () => {
  await wakeAt(offshore(34.9), 11.68);
  for (let minute = 1; minute < 10; minute++) {
    await wakeAt(offshore(34.9 - minute / 3), 11.68 + minute / 60);
    expect(
      [...phone.reminders.values()].filter(({ time }) => time < phone.now + HOUR_MS / 4),
    ).toEqual([]);
  }
});

const ringingNow = () =>
  [...phone.reminders.values()]
    .filter(({ time }) => time <= phone.now + MINUTE_MS)
    .map(({ title }) => title);

test("a boat that heads in too slowly to beat the ebb is called, and told once that it has missed it", async () => {
  const rung = [];
  for (let minute = 0; minute < 190; minute++) {
    await wakeAt(offshore(44.9 - (minute * 12.5) / 60), 11.1 + minute / 60);
    if (minute > 0) rung.push(...ringingNow());
  }
  expect(rung).toContain("Last call to turn for home");
  expect(rung.filter((title) => title === "The time to turn has passed")).toHaveLength(1);
});

test("a boat that comes home early, into an ebb to avoid, is called once as it nears the bar", async () => {
  phone.files.stored.clear();
  server.hasSignal = true;
  server.handlers[getTides.path] = () => ({ table: tidesWithEbbAt(at(11), 4) });
  await loadTides(WESTPORT);
  server.hasSignal = false;
  const rungAtNm = [];
  for (let nm = 30; nm > 2; nm--) {
    await wakeAt(offshore(nm), 11 - nm / 20);
    if (ringingNow().includes("Ebb to avoid ahead")) rungAtNm.push(nm);
  }
  expect(rungAtNm).toEqual([expect.closeTo(14.5, -0.1)]);
});

test("a clock that starts late with the screen off rings at once", async () => {
  server.hasSignal = true;
  await downloadForecastAround(WESTPORT);
  const { currentState } = AppState;
  AppState.currentState = "background";
  await saveBoat({ ...BOAT, windLimitKt: 5 });
  await wakeAt(offshore(20), 9);
  AppState.currentState = currentState;
  expect(ringingNow()).toEqual(["The time to turn has passed"]);
});

test("hours in a pocket are not forgotten once there are more than six", async () => {
  async function fuelAfter(hours) {
    resetAccountState();
    await wakeAt(WESTPORT, 6);
    await wakeAt(offshore(30), 6 + hours);
    return clockState.clock.fuelLeftL;
  }
  expect(await fuelAfter(6.1)).toBeLessThan(await fuelAfter(5.9));
});

test("a boat that is home early is not reminded to turn", async () => {
  const trip = { ...planned, userId: phone.uid, status: "charted" };
  await adoptRecord("trips", trip);
  refreshNow();
  renderHook(useTripReminders);
  await waitFor(() => expect(phone.reminders.size).toBeGreaterThan(0));
  const onGrounds = 6.1 + (trip.stops[0].arrival - NOW) / HOUR_MS;
  await act(() => wakeAt(offshore(10), onGrounds));
  await act(() => wakeAt(WESTPORT, onGrounds + 0.7));
  await act(updateClock);
  expect(phone.reminders.size).toBe(0);
});

test("a trip's own tides serve when the phone's table has run out", async () => {
  phone.files.stored.clear();
  server.hasSignal = true;
  server.handlers[getTides.path] = () => ({ table: tidesWithHighAt(at(-40 * 24)) });
  await loadTides(WESTPORT);
  const timingInputs = { ...planned.timingInputs, tides: tidesWithHighAt(at(14)) };
  await adoptRecord("trips", { ...planned, timingInputs, userId: phone.uid, status: "charted" });
  phone.now = planned.departure + HOUR_MS;
  expect((await readHarbor(WESTPORT)).tides.extremes.map(({ time }) => time)).toContain(at(14));
});

test("at sea the plan's fixed time leaves the trip's card and the reminders", async () => {
  const trip = { ...planned, userId: phone.uid, status: "charted", fishingMs: HOUR_MS };
  await adoptRecord("trips", trip);
  const fixed = { id: `trips/${trip.id}/turn/now`, time: at(18) };
  phone.reminders.set(fixed.id, fixed);
  refreshNow();
  render(<TripCard title="Your trip" trip={trip} />);
  expect(screen.getByText("Turn by")).toBeVisible();

  await act(() => wakeAt(offshore(20), 7));
  expect(screen.queryByText("Turn by")).toBeNull();
  expect(screen.getByText("Open the return clock")).toBeVisible();
  expect(phone.reminders.has(fixed.id)).toBe(false);
  await act(endVoyage);
  expect(screen.queryByText("Open the return clock")).toBeNull();
});

test("a guest's fuel is counted once the tank and burn are typed in", async () => {
  signInAs(null);
  await wakeAt(offshore(29.9), 9);
  expect([clockState.clock.turn.limit, clockState.clock.fuelLeftL]).toEqual(["ebb", null]);
  await setSpareBoat({ cruiseKt: 20, tankL: 270, cruiseLPerHour: 40, trollLPerHour: 10 });
  expect(clockState.clock.turn.limit).toBe("fuel");
});

test.each([
  [{ leftL: "300", todayKt: "" }, "The tank holds 238 gal"],
  [{ leftL: "-1", todayKt: "" }, "Enter what is left in the tank"],
  [{ leftL: "", todayKt: "0" }, "That is too small for a boat"],
])("the correction %j is refused", (texts, message) => {
  expect(correctionsSchema(DEFAULT_UNITS, BOAT.tankL).safeParse(texts).error.issues).toMatchObject([
    { message },
  ]);
});

test("ashore, the forecast is brought aboard without being read", async () => {
  server.hasSignal = true;
  const read = jest.spyOn(phone.files, "read");
  await downloadForecastAround(WESTPORT);
  await downloadForecastAround(WESTPORT);
  const scope = areaForecastScope(boundsAround([offshore(30)]), NOW);
  const ids = scopeTileIds(oceanState.manifest.frames, scope);
  expect(new Set(ids.map(hasTileFile))).toEqual(new Set([true]));
  expect(read).not.toHaveBeenCalledWith(expect.stringMatching(/^tiles\//));
});

test("a boat first seen off a bar whose tides are a call away is not told that it is late", async () => {
  server.hasSignal = connectionState.isOnline = true;
  await wakeAt(travel(portById("newport-or").entrance, 270, 10), 11);
  expect(clockState.clock).toMatchObject({ phase: "open", turn: { limit: "ebb" } });
});
