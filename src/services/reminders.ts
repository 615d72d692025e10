import { createQueue } from "@core/queue";
import { useEffect } from "react";
import { Linking, Platform } from "react-native";
import { proxy } from "valtio";
import { currentTime, getServices } from ".";
import { watchReturns } from "./connection";
import { log } from "./log";
import type { Reminder } from "./push";
import { showTab } from "./showTab";

export const remindersState = proxy({ isBlocked: false });

/** From Android 14 on, alarms are exact only once the user has allowed it. */
export const mayRemindLate = Platform.OS === "android" && Platform.Version >= 34;

export function openAlarmSettings(): void {
  Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM").catch(log.warn);
}

const groups = new Map<string, readonly Reminder[]>();
const inTurn = createQueue();

/** Makes these the only reminders of their group. Any that is already past is left out. */
export function setReminders(group: string, reminders: readonly Reminder[]): Promise<unknown> {
  groups.set(group, reminders);
  return queueGroup(group, "register");
}

/** A permission given in Settings applies only to reminders that are scheduled after it. */
export function renewRemindersOnReturn(): () => void {
  return watchReturns(() => groups.forEach((_, group) => queueGroup(group, "isAllowed")));
}

type PermissionStep = "register" | "isAllowed";

// One change at a time, so that an earlier list cannot finish last.
function queueGroup(group: string, permit: PermissionStep): Promise<unknown> {
  return inTurn(() => scheduleGroup(group, permit)).catch(log.warn);
}

async function scheduleGroup(group: string, permit: PermissionStep): Promise<void> {
  const { push } = getServices();
  const prefix = `${group}/`;
  const due = (groups.get(group) ?? [])
    .filter(({ time }) => time > currentTime())
    .map((reminder) => ({ ...reminder, id: prefix + reminder.id }));
  for (const id of await push.scheduledIds()) {
    if (id.startsWith(prefix) && !due.some((reminder) => reminder.id === id)) await push.cancel(id);
  }
  if (due.length === 0) return;
  remindersState.isBlocked = !(await push[permit]());
  for (const reminder of due) await push.schedule(reminder);
}

/** Opens the screen of a tapped notification. For a layout, since it needs the navigator. */
export function useNotificationTaps(): void {
  useEffect(
    () => getServices().push.onMessage(({ path }, wasTapped) => wasTapped && showTab(path)),
    [],
  );
}
