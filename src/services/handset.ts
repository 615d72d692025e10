/** The phone's screen and vibration, as the helm uses them. */
export interface HandsetService {
  /** Keeps the screen from dimming and locking. Returns the function that lets it sleep again. */
  keepAwake(): () => void;
  /** Vibrates for long enough to be noticed over an engine. */
  buzz(): void;
}
