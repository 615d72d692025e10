import { rootLog } from "@/services/log";
import { SPOT } from "@tests/support/memorySync";
import { NOW } from "@tests/support/ocean";
import { allowLocation, gps, nativeFix, reportFix } from "@tests/support/phone/gps";
import "@tests/support/phone/nativeModules";
import { EMAIL, server } from "@tests/support/phone/network";
import { PHONE } from "@tests/support/views";
import { File } from "expo-file-system";
import { router } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import "../../../index";

const scheduler = jest.requireMock("expo-notifications/build/NotificationScheduler");
const notifications = jest.requireMock("expo-notifications/build/NotificationsEmitterModule");
const tasks = jest.requireMock("expo-task-manager/build/ExpoTaskManager");

const natives = (matches) =>
  screen.UNSAFE_root.findAll((view) => typeof view.type === "string" && matches(view));
const withProp = (name) => natives(({ props }) => props[name] !== undefined);
const isText = (child) => typeof child === "string";
const laidOut = new WeakSet();

/** Lets the app finish what it began, and holds the screen to what only a phone insists on. */
async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(200));
  await act(async () => {
    for (const view of withProp("onLayout").filter((one) => !laidOut.has(one))) {
      laidOut.add(view);
      view.props.onLayout({ persist() {}, nativeEvent: { layout: { x: 0, y: 0, ...PHONE } } });
    }
    await jest.advanceTimersByTimeAsync(200);
  });
  const bareText = natives(({ type, children }) => type !== "Text" && children.some(isText));
  expect(bareText.map(({ children }) => children.filter(isText))).toEqual([]);
  expect(troubles.flatMap((spy) => spy.mock.calls)).toEqual([]);
}

function see(text: string | RegExp) {
  const found = screen.queryAllByText(text).at(-1);
  if (found) return found;
  const shown = screen.queryAllByText(/\w/).flatMap(({ children }) => children.filter(isText));
  throw new Error(`"${text}" is not among: ${shown.join(" | ")}`);
}

async function tap(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(screen.queryAllByLabelText(name).at(-1) ?? see(name));
    await settle();
  }
}

async function onMap(event, nativeEvent = {}) {
  await act(async () => withProp("initialRegion")[0].props[event]({ nativeEvent }));
  await settle();
}

function wakeWithFix(point) {
  const executionInfo = { taskName: "blueseam-track" };
  tasks.emit("execute", { data: { locations: [nativeFix(point)] }, executionInfo });
  return jest.advanceTimersByTimeAsync(20_000);
}

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

rootLog.enable();
rootLog.setSeverity("warn");
const troubles = [jest.spyOn(console, "log"), jest.spyOn(console, "error")];
jest.spyOn(console, "debug").mockImplementation();
const lateStores = jest.spyOn(jest.requireActual("@/services/storedState"), "storedState");

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  allowLocation();
});

test("woken with no screen and no track to add to, the app switches the GPS off", async () => {
  gps.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(true);
  await wakeWithFix(SPOT);
  expect(gps.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  expect(tasks.notifyTaskFinishedAsync).toHaveBeenCalledTimes(1);
});

test("the production entry runs from first launch through every tab and the main sheets", async () => {
  renderRouter("./src/app");
  await settle();
  await tap("I understand and accept", "Continue as guest", "Westport, WA");
  await onMap("onMapReady");
  await settle();
  expect(new File(withProp("image").at(-1).props.image).exists).toBe(true);

  act(() => reportFix(SPOT));
  await tap("Log catch");
  type("Email address", EMAIL);
  await tap("Email me a code");
  type("Code", "123456");
  await tap("Sign in");
  await settle();
  await tap("Details");
  type("Lure", "Cedar plug");
  await tap("Close", "Keep editing", "Save");
  expect([...server.records.values()]).toMatchObject([
    { fields: { ...SPOT, lure: "Cedar plug", snapshot: { sst: expect.closeTo(16, 1) } } },
  ]);

  await onMap("onLongPress", { coordinate: { latitude: SPOT.lat, longitude: SPOT.lon } });
  see(/^FishScore ·/);
  await tap("Close", "Layers");
  for (const layer of ["Wind", "Lightning", "Chlorophyll"]) {
    fireEvent(screen.getAllByLabelText(layer).at(-1)!, "valueChange", true);
    await settle();
  }
  see("Blueseam Pro");
  await tap("Close", "Close", "Observation", "Birds working", "Save");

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

  server.hasSignal = false;
  await tap("Map", "Log catch", "Logbook");
  see("1 change saved on this phone.");
  await tap(/Cedar plug/);
  see("Conditions at the time");
  await tap("Close", "Saved", "Add waypoint");
  type("Position", "46 54.3N 124 45.2W");
  await tap("Save");
  see("Waypoint 1");

  await tap("Tracks", "Start recording");
  for (const lat of [46.72, 46.722]) await act(() => wakeWithFix({ ...SPOT, lat }));
  await tap("Stop recording", "Stop and save", "View");
  expect(screen.getByLabelText("Distance: 0.1 nm")).toBeTruthy();

  await tap("Close", "Account", "Your boat", "Close", "Sign out", "Sign out");
  see("Continue as guest");

  // The entry has to load each saved store, or a release would show its screen before it is read.
  expect(lateStores.mock.calls.map(([key]) => key)).toEqual([]);
}, 240_000);
