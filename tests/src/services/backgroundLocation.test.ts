import { deviceBackgroundLocation } from "@/services/device/backgroundLocation";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));

test("updates go to the task that was defined, never pause, and run as a foreground service", async () => {
  const receive = jest.fn();
  deviceBackgroundLocation.onFixes(receive);
  await deviceBackgroundLocation.start();
  const [name, task]: any = jest.mocked(defineTask).mock.lastCall;
  expect(jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall).toMatchObject([
    name,
    {
      pausesUpdatesAutomatically: false,
      distanceInterval: 0,
      foregroundService: { killServiceOnDestroy: false },
    },
  ]);

  const coords = { latitude: 46.7, longitude: -124.9, accuracy: 4 };
  await task({ data: null, error: { message: "kCLErrorDomain 0" } });
  await task({ data: { locations: [{ coords, timestamp: 1000.4 }] }, error: null });
  expect(receive.mock.calls).toEqual([[[{ lat: 46.7, lon: -124.9, time: 1000, accuracyM: 4 }]]]);
});

test("stopping spares the library a call that it would reject", async () => {
  jest
    .mocked(Location.hasStartedLocationUpdatesAsync)
    .mockResolvedValueOnce(true)
    .mockResolvedValue(false);
  await deviceBackgroundLocation.stop();
  await deviceBackgroundLocation.stop();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});
