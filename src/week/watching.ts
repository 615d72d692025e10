import { loadTides } from "@/conditions/data";
import { openFreshOcean } from "@/ocean";
import { refreshManifest } from "@/ocean/manifest";
import { readBoat } from "@/preferences/boat";
import { currentTime } from "@/services";
import { logUnlessOffline } from "@/services/api";
import { createLog } from "@/services/log";
import { askToNotify, showNotification } from "@/services/reminders";
import { preferencesState, weekState } from "@/services/storedStates";
import { readStore } from "@/services/useStore";
import { loadRecords } from "@/sync";
import type { Port } from "@core/chart";
import { boundsAround } from "@core/geo";
import { knownPort, type NamedPlace } from "@core/trips/planner";
import {
  describeWindowChange,
  findWindowChange,
  hasWindow,
  readWeek,
  type WatchedDay,
  type WeekDay,
} from "@core/trips/week";
import { groupBy } from "es-toolkit/array";
import pLimit from "p-limit";

const log = createLog("week/watching");

/** Two whole weeks' worth. Each has a reminder, and iOS keeps only 64 of those. */
export const MAX_WATCHED_DAYS = 14;

type WatchName = Pick<WatchedDay, "portId" | "grounds" | "start">;

const outingKey = ({ portId, grounds }: WatchName) => `${portId},${grounds.lat},${grounds.lon}`;
export const watchKey = (watch: WatchName) => `${outingKey(watch)},${watch.start}`;

export function watchDay(port: Port, grounds: NamedPlace, day: WeekDay, checkedAt: number | null) {
  const has = hasWindow(day);
  const lastCheck = has === null || checkedAt === null ? null : { time: checkedAt, hasWindow: has };
  const watch = { portId: port.id, grounds: { ...grounds }, start: day.start, end: day.end };
  stopWatchingDay(watch);
  weekState.watched.push({ ...watch, lastCheck });
  askToNotify().catch(log.warn);
}

export function stopWatchingDay(watch: WatchName): void {
  weekState.watched = weekState.watched.filter((other) => watchKey(other) !== watchKey(watch));
}

const inTurn = pLimit(1);

/**
 * Checks the watched days against the newest forecast, and notifies of each window that has opened or
 * closed. Rejects as `callApi` does.
 */
export function checkWatchedDays(): Promise<void> {
  return inTurn(async () => {
    readStore(weekState)
      .watched.filter(({ end }) => end <= currentTime())
      .forEach(stopWatchingDay);
    if (weekState.watched.length === 0) return;
    await Promise.all([refreshManifest(), loadRecords()]);
    for (const watches of Object.values(groupBy(readStore(weekState).watched, outingKey)))
      await checkOuting(watches[0]).catch(logUnlessOffline);
  });
}

/** Checks every watched day that shares this one's port and grounds. */
async function checkOuting({ portId, grounds }: WatchedDay): Promise<void> {
  const port = knownPort(portId);
  const ocean = await openFreshOcean(boundsAround([port.entrance, grounds]));
  const tides = await loadTides(port);
  const now = currentTime();
  const week = await readWeek(ocean, { port, grounds, boat: readBoat(), tides, now });
  for (const day of week?.days ?? []) {
    const key = watchKey({ portId, grounds, start: day.start });
    const watch = weekState.watched.find((other) => watchKey(other) === key);
    const has = hasWindow(day);
    if (!watch || has === null) continue;
    const change = findWindowChange(watch, day, now);
    watch.lastCheck = { time: now, hasWindow: has };
    if (!change) continue;
    const message = describeWindowChange(change, watch, day, preferencesState.units);
    await showNotification({ ...message, id: `window-news/${key}`, path: "/conditions" });
  }
}
