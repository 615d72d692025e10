import type { Fix, LocationService } from "@/services/location";
import { createLog } from "@/services/log";
import { KNOTS_PER_MPS } from "@core/geo";
import * as Location from "expo-location";
import { Platform } from "react-native";

const log = createLog("services/device/location");

const IS_ANDROID = Platform.OS === "android";
/** The worst accuracy accepted. Fixes from cell towers or "approximate location" can be miles off. */
const VAGUEST_FIX_M = 500;

const OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 3000,
  // A boat at anchor still needs a recent fix for its next catch.
  distanceInterval: 0,
  // Closing Android's dialog counts as a return to the app, which would start a watch and reopen it.
  mayShowUserSettingsDialog: false,
};

export function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  // An unknown speed or course is negative on iOS, and zero on Android.
  const [speed, course] = [coords.speed ?? -1, coords.heading ?? -1];
  const hasCourse = speed > 0 && (IS_ANDROID ? course > 0 : course >= 0);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // iOS reports fractions of a millisecond, and instants are whole.
    time: Math.round(timestamp),
    accuracyM: coords.accuracy,
    ...(speed >= 0 && { speedKt: speed * KNOTS_PER_MPS }),
    ...(hasCourse && { course }),
  };
}

export const deviceLocation: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  async requestPermission() {
    const { status, granted } = await Location.requestForegroundPermissionsAsync();
    if (IS_ANDROID && granted && !(await Location.hasServicesEnabledAsync())) {
      await Location.enableNetworkProviderAsync().catch(log.info);
    }
    return status;
  },
  async watch(onFix, onEnd) {
    function receive(update: Location.LocationObject) {
      const fix = toFix(update);
      if ((fix.accuracyM ?? 0) > VAGUEST_FIX_M) return;
      // Android sends only fresh fixes, but by the satellites' clock, which the phone's may not match.
      onFix(IS_ANDROID ? { ...fix, time: Date.now() } : fix);
    }
    const subscription = await Location.watchPositionAsync(OPTIONS, receive, onEnd);
    return () => subscription.remove();
  },
};
