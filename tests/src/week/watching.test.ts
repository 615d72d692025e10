import { resetAccountState } from "@/services/accountState";
import { connectionState } from "@/services/connection";
import { weekState } from "@/services/storedStates";
import { syncNow } from "@/sync";
import { receiveCheckWakes, startWeek } from "@/week/start";
import { stopWatchingDay, watchDay } from "@/week/watching";
import { getTides } from "@core/api/conditions";
import { recheckTrip } from "@core/api/trips";
import { HOUR_MS } from "@core/time";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { NOW } from "@tests/support/ocean";
import { newPhone, signInAs } from "@tests/support/phone";
import { publishOcean, server, tripOf, writeOnServer } from "@tests/support/phone/network";
import { tidesWithHighAt } from "@tests/support/planning";
import { GUIDE_CANYON, onDay, weekLayers, WESTPORT } from "@tests/support/week";
import { AppState } from "react-native";

jest.mock("expo-router", () => ({}));

const THURSDAY: any = { start: onDay(5, 0), end: onDay(6, 0), verdict: "window" };

let phone, planned, wake, isWakeAsked;

beforeAll(async () => (planned = await tripOf()));
beforeEach(() => {
  phone = newPhone({
    backgroundCheck: {
      onWake: (check) => (wake = check),
      start: async () => void (isWakeAsked = true),
      stop: async () => void (isWakeAsked = false),
    },
  });
  resetAccountState();
  server.handlers[getTides.path] = () => ({ table: tidesWithHighAt(onDay(0, 6)) });
  AppState.currentState = "background";
  receiveCheckWakes();
});

/** Wakes the app an hour later with this forecast on the server, and gives what it notified. */
async function wakeWith(layers: object) {
  publishOcean(...Object.values(layers));
  phone.now += HOUR_MS;
  phone.reminders.clear();
  await wake();
  const news = [...phone.reminders.values()].filter(({ id }) => id.includes("-news/"));
  return news.map(({ title, body }) => `${title}. ${body}`);
}

async function chartTrip(changes) {
  const trip = {
    ...planned,
    userId: phone.uid,
    status: "charted",
    departure: onDay(2, 6),
    ...changes,
  };
  await writeOnServer("trips", trip);
  await syncNow();
  return trip;
}

test("woken with no screen, it tells a guest once that a window has closed, and once that it has opened", async () => {
  signInAs(null);
  watchDay(WESTPORT, GUIDE_CANYON, THURSDAY, NOW);
  expect(await wakeWith(weekLayers())).toEqual([]);
  expect(await wakeWith(weekLayers(() => 26))).toEqual([
    "Thursday’s window has closed. Guide Canyon from Westport. Past your limits: wind 26 kt gusting 29, seas 3 ft at 10 s. An outlook, less certain.",
  ]);
  expect(await AsyncStorage.getItem("week")).toContain(`{"time":${phone.now},"hasWindow":false}`);
  expect(await wakeWith(weekLayers(() => 28))).toEqual([]);
  expect(await wakeWith(weekLayers())).toEqual([
    expect.stringMatching(/^A window has opened on Thursday.* h on the grounds/),
  ]);
});

test("a failed feed or a lost signal is no news, and does not count as a check", async () => {
  watchDay(WESTPORT, GUIDE_CANYON, THURSDAY, NOW);
  const { wind, waves, windOutlook } = weekLayers();
  expect(await wakeWith({ wind, waves, windOutlook })).toEqual([]);
  server.hasSignal = false;
  await expect(wakeWith(weekLayers())).rejects.toThrow("No signal");
  expect(weekState.watched[0].lastCheck).toEqual({ time: NOW, hasWindow: true });
});

test("a charted trip's window is checked too", async () => {
  const trip = await chartTrip({ fishingMs: 5 * HOUR_MS, cautions: [] });
  function answerWith(fishingMs) {
    server.handlers[recheckTrip.path] = () =>
      writeOnServer("trips", { ...trip, fishingMs }).then(() => ({}));
    return wakeWith(weekLayers());
  }
  expect(await answerWith(0)).toEqual([
    expect.stringContaining("Albacore from Westport. No time is left to fish"),
  ]);
  expect(await answerWith(0)).toEqual([]);
  expect(await answerWith(HOUR_MS)).toEqual([expect.stringContaining("A window has opened.")]);
});

test("a wake moves the alarms with the turn, even if the last call before it found no signal", async () => {
  const turnAt = (hour) => ({ ...planned.turnForHome, time: onDay(2, hour) });
  const trip = await chartTrip({ turnForHome: turnAt(15) });
  server.handlers[recheckTrip.path] = () =>
    writeOnServer("trips", { ...trip, turnForHome: turnAt(12) }).then(() => ({}));
  connectionState.isOnline = false;
  await wakeWith(weekLayers());
  expect(phone.reminders.get(`trips/${trip.id}/turn/now`).time).toBe(onDay(2, 12));
});

test("wakes and evening reminders last as long as something is watched", async () => {
  const stop = startWeek();
  const state = () => [
    isWakeAsked,
    ...[...phone.reminders.values()].map(({ time }) => time).sort(),
  ];
  watchDay(WESTPORT, GUIDE_CANYON, THURSDAY, NOW);
  await chartTrip({});
  await waitFor(() => expect(state()).toEqual([true, onDay(1, 18), onDay(4, 18)]));
  stopWatchingDay(weekState.watched[0]);
  await chartTrip({ status: "discarded" });
  await waitFor(() => expect(state()).toEqual([false]));
  stop();
});

test("a day that is over is no longer watched", async () => {
  watchDay(WESTPORT, GUIDE_CANYON, THURSDAY, NOW);
  phone.now = THURSDAY.end;
  expect([await wakeWith({}), weekState.watched, server.requests]).toEqual([[], [], []]);
});
