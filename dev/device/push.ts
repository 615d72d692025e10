import { PUSH_PATHS, type PushService } from "@/services/push";
import { storedState } from "@/services/storedState";
import { readStore } from "@/services/useStore";
import { showToast, toastState } from "@/ui/Toast";
import { exposeToTests } from "@dev/testHooks";
import { z } from "zod";
import { shiftedClock } from "./clock";

const CHECK_EVERY_MS = 1000;

const reminderSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  path: z.enum(PUSH_PATHS),
  time: z.number(),
});
const pushState = storedState(
  "dev-push",
  z.object({ scheduled: z.array(reminderSchema).default(() => []) }),
);

const scheduled = () => readStore(pushState).scheduled;

function cancel(id: string): void {
  pushState.scheduled = scheduled().filter((reminder) => reminder.id !== id);
}

/** Shows each reminder as a toast once the dev clock reaches it. */
export const fakePush: PushService = {
  register: async () => true,
  isAllowed: async () => true,
  onMessage(listener) {
    let lastTitle = "";
    const timer = setInterval(() => {
      const due = scheduled().find(({ time }) => time <= shiftedClock.now());
      const { toast } = toastState;
      // A phone's notification replaces none of the app's own toasts.
      if (!due || (toast && toast.message !== lastTitle)) return;
      lastTitle = due.title;
      cancel(due.id);
      showToast(due.title, { label: "Open", onPress: () => listener(due, true) });
      listener(due, false);
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  },
  async schedule(reminder) {
    cancel(reminder.id);
    pushState.scheduled.push(reminder);
  },
  cancel: async (id) => cancel(id),
  scheduledIds: async () => scheduled().map(({ id }) => id),
};

exposeToTests({ reminders: scheduled });
