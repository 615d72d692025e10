import type { Fix, Permission } from "./location";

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
