import { HOUR_MS } from "@core/time";
import pLimit from "p-limit";
import { useEffect } from "react";
import { AppState, Linking, Platform } from "react-native";
import { proxy } from "valtio";
import { currentTime, getServices } from ".";
import { watchReturns } from "./connection";
import { createLog } from "./log";
import type { PushMessage, Reminder } from "./push";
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
/** The time for which each reminder was last set, by its full id. One that is past has been shown. */
const setTimes = new Map<string, number>();
const inTurn = pLimit(1);

/** Makes these the only reminders of their group. Any that is past is left out, unless it is owed. */
export function setReminders(group: string, reminders: readonly Reminder[]): Promise<unknown> {
  const isOnScreen = AppState.currentState !== "background";
  // What has already passed when a group begins is on the screen, and need not ring as well.
  if (isOnScreen && !groups.has(group))
    void inTurn(() => reminders.forEach(({ id, time }) => setTimes.set(`${group}/${id}`, time)));
  groups.set(group, reminders);
  return queueGroup(group, isOnScreen ? "register" : "isAllowed");
}

/** Forgets that a reminder, or every one of a group, has been shown, so that it may be owed again. */
export function rearmReminders(path: string): void {
  groups.delete(path);
  void inTurn(() => {
    for (const id of setTimes.keys()) if (`${id}/`.startsWith(`${path}/`)) setTimes.delete(id);
  });
}

/** Asks for permission now, for notifications that will be sent with no screen to ask on. */
export async function askToNotify(): Promise<void> {
  remindersState.isBlocked = !(await getServices().push.register());
}

/** Shows a notification at once. It never asks for permission, since there may be no screen. */
export function showNotification(message: PushMessage & Pick<Reminder, "isUrgent">) {
  const { push } = getServices();
  return push.schedule({ ...message, time: currentTime() + AT_ONCE_MS }).catch(log.warn);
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
  const due = (groups.get(group) ?? [])
    .map((reminder) => ({ ...reminder, id: prefix + reminder.id }))
    .map((reminder) => ({ ...reminder, time: findRingTime(reminder, waitingIds, now) }))
    .filter(({ time }) => time > now)
    .flatMap(addEarlyCopy);
  for (const id of waitingIds) {
    if (id.startsWith(prefix) && !due.some((reminder) => reminder.id === id)) await push.cancel(id);
  }
  if (due.length === 0) return;
  remindersState.isBlocked = !(await push[permit]());
  for (const reminder of due) {
    await push.schedule(reminder);
    setTimes.set(reminder.id, reminder.time);
  }
}

/** A reminder's own time or, if that has passed and it is still owed, a moment from now. */
function findRingTime(reminder: Reminder, waitingIds: readonly string[], now: number): number {
  const { id, time, isOwedIfPassed } = reminder;
  const setTime = setTimes.get(id);
  const wasShown = setTime !== undefined && !waitingIds.includes(id);
  if (time > now || !isOwedIfPassed || wasShown) return time;
  // One that is about to ring keeps its time, or a stream of changes would put it off forever.
  return Math.min(now + AT_ONCE_MS, setTime !== undefined && setTime > now ? setTime : Infinity);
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
