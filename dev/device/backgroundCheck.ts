import type { BackgroundCheckService } from "@/services/backgroundCheck";
import { exposeToTests } from "@dev/testHooks";

let job: (() => Promise<void>) | undefined;
let isStarted = false;

/** Wakes the app only when the dev panel or a test says so, since a closed page cannot run. */
export const manualBackgroundCheck: BackgroundCheckService = {
  onWake: (check) => void (job = check),
  start: async () => void (isStarted = true),
  stop: async () => void (isStarted = false),
};

/** Runs the check as the system would. Resolves to false if the app has not asked to be woken. */
export async function wakeForCheck(): Promise<boolean> {
  if (isStarted) await job?.();
  return isStarted;
}

exposeToTests({ wakeForCheck });
