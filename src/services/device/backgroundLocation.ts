import type { BackgroundLocationService } from "@/services/location";
import { createLog } from "@/services/log";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { toFix } from "./location";

const log = createLog("services/device/backgroundLocation");

/** The background task's name. The system remembers it between versions, so it must not change. */
const TASK = "blueseam-track";

const OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 5000,
  // A boat at anchor has to go on reporting, or its wait would look like a gap.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  // iOS ignores the interval above, and would otherwise wake the app every second.
  deferredUpdatesInterval: 10_000,
  activityType: Location.ActivityType.OtherNavigation,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "Recording your track",
    notificationBody: "Open Blueseam to stop.",
    killServiceOnDestroy: false,
  },
};

export const deviceBackgroundLocation: BackgroundLocationService = {
  getPermission: async () => (await Location.getBackgroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestBackgroundPermissionsAsync()).status,
  onFixes(receive) {
    defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
      if (error) log.warn("No fix for the track", error.message);
      else await receive(data.locations.map(toFix));
    });
  },
  start: () => Location.startLocationUpdatesAsync(TASK, OPTIONS),
  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  },
};
