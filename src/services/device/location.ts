import type { Fix, LocationService } from "@/services/location";
import * as Location from "expo-location";

export function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  // iOS reports fractions of a millisecond, and instants are whole.
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    time: Math.round(timestamp),
    accuracyM: coords.accuracy,
  };
}

export const deviceLocation: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async watch(onFix) {
    // No minimum distance: a boat at anchor still needs a recent fix for its next catch.
    const options = { accuracy: Location.Accuracy.High, timeInterval: 3000, distanceInterval: 0 };
    const subscription = await Location.watchPositionAsync(options, (update) =>
      onFix(toFix(update)),
    );
    return () => subscription.remove();
  },
};
