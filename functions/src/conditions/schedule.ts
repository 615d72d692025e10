import { PACIFIC_ZONE } from "@core/time";
import type { Platform } from "@functions/platform";
import { onSchedule } from "firebase-functions/scheduler";
import type { ConditionsServices } from "./services";
import { refreshTides } from "./tides";

export function scheduleTides(platform: Platform, services: ConditionsServices) {
  return onSchedule({ schedule: "40 0 * * *", timeZone: PACIFIC_ZONE, timeoutSeconds: 900 }, () =>
    refreshTides(platform, services),
  );
}
