export const EXPO_CLI = require.resolve("expo/bin/cli");

/** Settings that stop Expo from sending telemetry, checking packages online or fetching a debugger. */
export const EXPO_OFFLINE = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: "1",
  EXPO_NO_DEPENDENCY_VALIDATION: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};
