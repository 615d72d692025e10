/** Has the system wake the closed app now and then. It chooses when, and may never do so. */
export interface BackgroundCheckService {
  /** Sets the job for each wake. Call it as the bundle loads, since a wake mounts no screen. */
  onWake(check: () => Promise<void>): void;
  start(): Promise<void>;
  stop(): Promise<void>;
}
