import type { HandsetService } from "@/services/handset";
import { createLog } from "@/services/log";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform, Vibration } from "react-native";

const log = createLog("services/device/handset");

/** Two pulses. Android's list alternates waits and pulses, and iOS's has only the waits. */
const BUZZ_MS = Platform.OS === "android" ? [0, 400, 200, 400] : [0, 600];

export const deviceHandset: HandsetService = {
  keepAwake() {
    const activation = activateKeepAwakeAsync().catch(log.warn);
    return () => void activation.then(() => deactivateKeepAwake()).catch(log.warn);
  },
  buzz: () => Vibration.vibrate(BUZZ_MS),
};
