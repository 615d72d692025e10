/** The taps from Welcome to the map, for a guest out of Westport with no boat. */
export const GUEST_SETUP = [
  "Continue as guest",
  "Pacific Northwest",
  "Westport, WA",
  "Continue",
  "Skip",
];
