import { router } from "expo-router";
import { useEffect } from "react";
import { proxy } from "valtio";
import { currentTime, getServices } from ".";
import { log } from "./log";
import type { Reminder } from "./push";

export const remindersState = proxy({ isBlocked: false });

let lastChange: Promise<unknown> = Promise.resolve();

/** Makes these the only reminders of their group. Any that is already past is left out. */
export function setReminders(group: string, reminders: readonly Reminder[]): Promise<unknown> {
  // One change at a time, so that an earlier list cannot finish last.
  lastChange = lastChange.then(() => replaceGroup(`${group}/`, reminders)).catch(log.warn);
  return lastChange;
}

async function replaceGroup(prefix: string, reminders: readonly Reminder[]): Promise<void> {
  const { push } = getServices();
  const due = reminders
    .filter(({ time }) => time > currentTime())
    .map((reminder) => ({ ...reminder, id: prefix + reminder.id }));
  for (const id of await push.scheduledIds()) {
    if (id.startsWith(prefix) && !due.some((reminder) => reminder.id === id)) await push.cancel(id);
  }
  if (due.length === 0) return;
  remindersState.isBlocked = !(await push.register());
  for (const reminder of due) await push.schedule(reminder);
}

/** Opens the screen of a tapped notification. For a layout, since it needs the navigator. */
export function useNotificationTaps(): void {
  useEffect(
    () => getServices().push.onMessage(({ path }, wasTapped) => wasTapped && router.navigate(path)),
    [],
  );
}
