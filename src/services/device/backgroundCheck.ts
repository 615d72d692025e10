import { logUnlessOffline } from "@/services/api";
import type { BackgroundCheckService } from "@/services/backgroundCheck";
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

/** The background task's name. The system remembers it between versions, so it must not change. */
const TASK = "blueseam-check";
/** The least wait between wakes. The models run every six hours, but a warning can come at any. */
const INTERVAL_MINUTES = 120;

export const deviceBackgroundCheck: BackgroundCheckService = {
  onWake(check) {
    defineTask(TASK, async () => {
      try {
        await check();
        return BackgroundTaskResult.Success;
      } catch (error) {
        logUnlessOffline(error);
        return BackgroundTaskResult.Failed;
      }
    });
  },
  start: () => registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }),
  stop: () => unregisterTaskAsync(TASK),
};
