import type { Platform } from "@functions/platform";
import { onSchedule } from "firebase-functions/scheduler";
import { sweepDeletions } from "./deletion";

export function scheduleDeletions(platform: Platform) {
  return onSchedule({ schedule: "17 * * * *", timeoutSeconds: 540 }, () =>
    sweepDeletions(platform),
  );
}
