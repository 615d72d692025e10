import { allowPosition, followPosition, recentFix } from "@/map/position";
import { provideServices } from "@/services";
import { deviceLocation } from "@/services/device/location";
import { MINUTE_MS, systemClock } from "@core/time";
import { allowLocation, endUpdates, gps, reportFix } from "@tests/support/phone/gps";
import { Platform } from "react-native";

const SPOT = { lat: 46.72, lon: -124.95 };
const isAndroid = Platform.OS === "android";

jest.useFakeTimers();
provideServices({ clock: systemClock, location: deviceLocation } as any);

let stop;
beforeEach(async () => {
  jest.clearAllMocks();
  allowLocation();
  stop = followPosition();
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => stop());

test("a fix stands for a minute, at a whole millisecond", () => {
  reportFix({ ...SPOT, timestamp: Date.now() + 0.25 });
  expect(recentFix()).toEqual({ ...SPOT, time: Date.now(), accuracyM: 5 });
  jest.advanceTimersByTime(MINUTE_MS + 1);
  expect(recentFix()).toBeNull();
});

test("a fix has its speed in knots and its course, unless the phone does not know them", () => {
  reportFix({ ...SPOT, speed: 3.5, heading: 238 });
  expect(recentFix()).toMatchObject({ speedKt: expect.closeTo(6.8, 1), course: 238 });
  reportFix({ ...SPOT, speed: 3.5, heading: isAndroid ? 0 : -1 });
  expect(recentFix()).not.toHaveProperty("course");
  reportFix({ ...SPOT, speed: -1, heading: -1 });
  expect(recentFix()).not.toHaveProperty("speedKt");
});

test("a fix that may be miles off places nothing", () => {
  reportFix({ ...SPOT, accuracy: 3000 });
  expect(recentFix()).toBeNull();
});

test("an early timestamp is a fast phone clock on Android, and a remembered fix on iOS", () => {
  reportFix({ ...SPOT, timestamp: Date.now() - 5 * MINUTE_MS });
  expect(recentFix() !== null).toBe(isAndroid);
});

test("updates start again after the phone has ended them", async () => {
  endUpdates();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(gps.watchPositionImplAsync).toHaveBeenCalledTimes(2);
  reportFix(SPOT);
  expect(recentFix()).toMatchObject(SPOT);
});

test("Android offers to switch location on only when the user asks for a position", async () => {
  expect(gps.watchPositionImplAsync.mock.lastCall[1].mayShowUserSettingsDialog).toBe(false);
  gps.hasServicesEnabledAsync.mockResolvedValue(false);
  gps.enableNetworkProviderAsync = jest.fn();
  await allowPosition();
  expect(gps.enableNetworkProviderAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
