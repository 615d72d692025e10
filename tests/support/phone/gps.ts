import native from "expo-location/build/ExpoLocation";

export const gps: any = native;

export function allowLocation() {
  const granted = { status: "granted", granted: true };
  for (const name of Object.keys(gps).filter((key) => key.endsWith("PermissionsAsync")))
    gps[name].mockResolvedValue(granted);
  gps.hasServicesEnabledAsync.mockResolvedValue(true);
}

export const nativeFix = ({ lat, lon, accuracy = 5, timestamp = Date.now(), ...motion }) => ({
  coords: { latitude: lat, longitude: lon, accuracy, ...motion },
  timestamp,
});

/** Sends an event to the latest watch, as the native module does. */
const emit = (name, event) =>
  gps.emit(name, { watchId: gps.watchPositionImplAsync.mock.lastCall[0], ...event });

export const reportFix = (fix) => emit("Expo.locationChanged", { location: nativeFix(fix) });
export const endUpdates = () => emit("Expo.locationError", { reason: "Location is off" });

export const tasks = jest.requireMock("expo-task-manager/build/ExpoTaskManager");

/** Runs the app's background task with one fix, as the phone does, on fake timers. */
export function wakeWithFix(point) {
  const executionInfo = { taskName: "blueseam-track" };
  tasks.emit("execute", { data: { locations: [nativeFix(point)] }, executionInfo });
  return jest.advanceTimersByTimeAsync(20_000);
}
