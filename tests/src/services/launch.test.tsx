import { getServices } from "@/services";
import { currentUid, signOut } from "@/services/session";
import { createRecord, syncNow } from "@/sync";
import { catchOf, SPOT } from "@tests/support/memorySync";
import { NOW } from "@tests/support/ocean";
import { GUEST_SETUP } from "@tests/support/phone/firstLaunch";
import { allowLocation, reportFix, wakeWithFix } from "@tests/support/phone/gps";
import { EMAIL, server } from "@tests/support/phone/network";
import { onMap, renderApp, see, settle, tap, type, withProp } from "@tests/support/phone/wholeApp";
import { File } from "expo-file-system";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { signInWithCustomToken } from "firebase/auth";
import "../../../index";

const scheduler = jest.requireMock("expo-notifications/build/NotificationScheduler");
const notifications = jest.requireMock("expo-notifications/build/NotificationsEmitterModule");
const lateStores = jest.spyOn(jest.requireActual("@/services/storedState"), "storedState");

async function openMapAs(who: "guest" | "skipper") {
  await renderApp();
  if (who === "guest" && currentUid()) {
    await act(async () => signOut());
    await settle();
  }
  if (screen.queryByText("I understand and accept")) await tap("I understand and accept");
  if (screen.queryByText("Continue as guest")) await tap(...GUEST_SETUP);
  if (who === "skipper" && !currentUid())
    await act(() => signInWithCustomToken(getServices().auth, "token"));
  await onMap("onMapReady");
  await act(async () => reportFix(SPOT));
}

const catchesOnServer = () => [...server.records.values()].filter(({ kind }) => kind === "catches");

// One clock serves every test, since the app and its timers outlast each of them.
jest.useFakeTimers({ now: NOW });
allowLocation();
beforeEach(() => void (server.hasSignal = true));
// The entry has to load each stored store, or a release would show its screen before it is read.
afterEach(() => expect(lateStores.mock.calls.map(([key]) => key)).toEqual([]));

test("the production entry leads from the first launch to a map with the ocean on it", async () => {
  await openMapAs("guest");
  await settle();
  expect(new File(withProp("image").at(-1).props.image).exists).toBe(true);
}, 240_000);

test("a guest logs a catch, signs in by mail and adds its details", async () => {
  await openMapAs("guest");
  const earlier = catchesOnServer().length;
  await tap("Log catch");
  type("Email address", EMAIL);
  await tap("Email me a code");
  type("Code", "123456");
  await tap("Sign in");
  await settle();
  await tap("Details");
  type("Lure", "Cedar plug");
  await tap("Close", "Keep editing", "Save");
  expect(catchesOnServer().slice(earlier)).toMatchObject([
    { fields: { ...SPOT, lure: "Cedar plug", snapshot: { sst: expect.closeTo(16, 1) } } },
  ]);
});

test("the map opens a point, the layers, the paywall and an observation", async () => {
  await openMapAs("skipper");
  await onMap("onLongPress", { coordinate: { latitude: SPOT.lat, longitude: SPOT.lon } });
  see(/^FishScore ·/);
  await tap("Close", "Layers");
  for (const layer of ["Wind", "Lightning", "Chlorophyll"]) {
    fireEvent(screen.getAllByLabelText(layer).at(-1)!, "valueChange", true);
    await settle();
  }
  see("Blueseam Pro");
  await tap("Close", "Close", "Observation", "Birds working", "Save");
  see("Observation saved");
});

test("a charted trip gets its report and reminders, and a tapped reminder opens its tab", async () => {
  await openMapAs("skipper");
  await tap("Plan trip", "Find stops", "Yes");
  await settle();
  see("calm");
  expect(scheduler.scheduleNotificationAsync.mock.lastCall[1].title).toBe("Time to turn for home");
  await tap("Save for offshore", "See what is aboard");

  // A reminder is tapped while two sheets are open.
  const request = { identifier: "feeding", content: { data: { path: "/conditions" } } };
  act(() => notifications.emit("onDidReceiveNotificationResponse", { notification: { request } }));
  await settle();
  await settle();
  expect(router.canDismiss()).toBe(false);
  see("Sun and feeding periods");
});

test("with no signal, a catch and a waypoint are saved on the phone", async () => {
  await openMapAs("skipper");
  await act(() => createRecord("catches", catchOf({ lure: "Tuna clone" })).then(syncNow));
  server.hasSignal = false;
  await tap("Map", "Log catch", "Logbook");
  see("1 change saved on this phone.");
  await tap(/Tuna clone/);
  see("Conditions at the time");
  await tap("Close", "Saved", "Add waypoint");
  type("Position", "46 54.3N 124 45.2W");
  await tap("Save");
  see("Waypoint 1");
});

test("with no signal, a track is recorded from the fixes of the background task", async () => {
  await openMapAs("skipper");
  server.hasSignal = false;
  await tap("Saved", "Tracks", "Record track");
  for (const lat of [46.72, 46.722]) await act(() => wakeWithFix({ ...SPOT, lat }));
  await tap("Stop track", "Stop and save", "View");
  expect(screen.getByLabelText("Distance: 0.1 nm")).toBeTruthy();
});

test("with no signal, the Account tab opens the boat and signs out", async () => {
  await openMapAs("skipper");
  server.hasSignal = false;
  await tap("Log catch", "Account", "Your boat", "Close", "Sign out", "Sign out");
  see("Continue as guest");
});
