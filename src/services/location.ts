import type { LatLon } from "@core/geo";

export interface Fix extends LatLon {
  time: number;
  accuracyM: number | null;
}

export type Permission = "granted" | "denied" | "undetermined";

/** Location while the app is on screen. */
export interface LocationService {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Resolves to the function that stops the updates. iOS ends them when location is switched off. */
  watch(onFix: (fix: Fix) => void, onEnd: () => void): Promise<() => void>;
}
