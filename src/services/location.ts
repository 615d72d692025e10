import type { LatLon } from "@core/geo";

export interface Fix extends LatLon {
  time: number;
  accuracyM: number | null;
  /** Speed over the ground, if the receiver knows it. */
  speedKt?: number;
  /** Course over the ground in degrees true. A still boat has none. */
  course?: number;
}

export type Permission = "granted" | "denied" | "undetermined";

/** Location while the app is on screen. */
export interface LocationService {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Starts updates, and resolves to their stop function. iOS ends them if location is turned off. */
  watch(onFix: (fix: Fix) => void, onEnd: () => void): Promise<() => void>;
}

/** Location that goes on with the screen off. Only a track uses it. */
export interface BackgroundLocationService {
  /** The "Always" permission. Without it, updates go on only until the app is closed. */
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /**
   * Sets the receiver of fixes. Call it at launch: the system may wake the app only to deliver
   * them, and keeps it awake until the promise settles.
   */
  onFixes(receive: (fixes: Fix[]) => Promise<void>): void;
  /** Starts updates, which outlast the app until `stop`. Both are safe to repeat. */
  start(): Promise<void>;
  stop(): Promise<void>;
}
