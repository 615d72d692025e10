import type { Platform } from "@functions/platform";
import { onSchedule } from "firebase-functions/scheduler";
import { sweepAppleGrants } from "./appleGrants";
import { sweepDeletions } from "./deletion";
import { APPLE_SIGN_IN_SECRET, realAuthServices } from "./production";

/** The deployed function that finishes, each hour, whatever a deletion left undone. */
export function scheduleDeletions(platform: Platform) {
  const options = { schedule: "17 * * * *", timeoutSeconds: 540, secrets: [APPLE_SIGN_IN_SECRET] };
  return onSchedule(options, async () => {
    await sweepDeletions(platform);
    await sweepAppleGrants(platform, realAuthServices);
  });
}
