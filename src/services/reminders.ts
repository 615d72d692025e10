import { HOUR_MS } from "@core/time";
import pLimit from "p-limit";
import { useEffect } from "react";
import { Linking, Platform } from "react-native";
import { proxy } from "valtio";
import { currentTime, getServices } from ".";
import { watchReturns } from "./connection";
import { createLog } from "./log";
import type { Reminder } from "./push";
import { showTab } from "./showTab";
import { exactAlarmsState } from "./storedStates";

const log = createLog("services/reminders");

/** The delay of a reminder that is to show at once, since one can only be scheduled for the future. */
export const AT_ONCE_MS = 2000;

export const remindersState = proxy({ isBlocked: false });

// Without "Alarms & reminders", expo-notifications sets an inexact alarm, and it never says which
// kind it set. Android may delay such an alarm by three quarters of the wait for it, up to an hour.
const DELAY_SHARE = 0.75;
const LONGEST_DELAY_MS = HOUR_MS;
const ANDROID_12 = 31;
const ANDROID_14 = 34;

const isAndroidFrom = (apiLevel: number) =>
  Platform.OS === "android" && Platform.Version >= apiLevel;

/** Whether reminders may be late, because exact alarms need a permission on this phone. */
export function mayRemindLate(): boolean {
  return isAndroidFrom(ANDROID_12);
}

/** Whether to ask for exact alarms. From Android 14 on, they are refused until allowed in Settings. */
export function shouldAskForExactAlarms(): boolean {
  return isAndroidFrom(ANDROID_14) && !exactAlarmsState.hasOpenedSettings;
}

export function openAlarmSettings(): void {
  exactAlarmsState.hasOpenedSettings = true;
  Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM").catch(log.warn);
}

const groups = new Map<string, readonly Reminder[]>();
const inTurn = pLimit(1);

/** Makes these the only reminders of their group. Any that is already past is left out. */
export function setReminders(group: string, reminders: readonly Reminder[]): Promise<unknown> {
  groups.set(group, reminders);
  return queueGroup(group, "register");
}

/** Cancels the reminders under a path, such as "trips/ID/turn", even those set before this launch. */
export function dropReminders(path: string): Promise<unknown> {
  return queueGroup(path, "isAllowed");
}

/**
 * Schedules the reminders again whenever the user returns to the app, because a permission given in
 * Settings applies only to those scheduled after it.
 */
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
  const waitingIds = await push.scheduledIds();
  const now = currentTime();
  const isOwed = ({ id, time, isOwedIfPassed }: Reminder) =>
    isOwedIfPassed && time <= now && waitingIds.includes(prefix + id);
  const due = (groups.get(group) ?? [])
    .map((reminder) => (isOwed(reminder) ? { ...reminder, time: now + AT_ONCE_MS } : reminder))
    .filter(({ time }) => time > now)
    .flatMap(addEarlyCopy)
    .map((reminder) => ({ ...reminder, id: prefix + reminder.id }));
  for (const id of waitingIds) {
    if (id.startsWith(prefix) && !due.some((reminder) => reminder.id === id)) await push.cancel(id);
  }
  if (due.length === 0) return;
  remindersState.isBlocked = !(await push[permit]());
  for (const reminder of due) await push.schedule(reminder);
}

/** A reminder and, if it must not be late, a copy that the longest delay still delivers by its time. */
function addEarlyCopy(reminder: Reminder): Reminder[] {
  if (!reminder.earlyTitle || !mayRemindLate()) return [reminder];
  const now = currentTime();
  const time = Math.max(
    reminder.time - LONGEST_DELAY_MS,
    now + Math.floor((reminder.time - now) / (1 + DELAY_SHARE)),
  );
  return [{ ...reminder, id: `${reminder.id}/early`, title: reminder.earlyTitle, time }, reminder];
}

/** Opens the screen of a tapped notification. For a layout, since it needs the navigator. */
export function useNotificationTaps(): void {
  useEffect(
    () => getServices().push.onMessage(({ path }, wasTapped) => wasTapped && showTab(path)),
    [],
  );
}
