export const EXPO_CLI = require.resolve("expo/bin/cli");

/** Without these, Expo sends telemetry, checks packages online and downloads a debugger. */
export const EXPO_OFFLINE = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: "1",
  EXPO_NO_DEPENDENCY_VALIDATION: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};
