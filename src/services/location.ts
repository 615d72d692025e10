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

/** Location that goes on with the screen off. Only a track uses it. */
export interface BackgroundLocationService {
  /** "Always". Without it, updates that were started on screen go on until the app is closed. */
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Call at launch: the system may wake the app only for this, and keeps it awake until the promise settles. */
  onFixes(receive: (fixes: Fix[]) => Promise<void>): void;
  /** Updates outlast the app until they are stopped. Either call can be repeated. */
  start(): Promise<void>;
  stop(): Promise<void>;
}
