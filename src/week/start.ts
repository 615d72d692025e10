import { watchBoat } from "@/preferences/boat";
import { currentTime, getServices } from "@/services";
import { logUnlessOffline } from "@/services/api";
import { keepFresh } from "@/services/connection";
import { createLog } from "@/services/log";
import type { Reminder } from "@/services/push";
import { setReminders } from "@/services/reminders";
import { watchUid } from "@/services/session";
import { storedStatesLoaded, storedStatesSaved } from "@/services/storedState";
import { weekState } from "@/services/storedStates";
import { readStore } from "@/services/useStore";
import { loadRecords, readRecords } from "@/sync";
import { storeState } from "@/sync/openStore";
import { recheckTripsOnce } from "@/trips/start";
import { getManifest } from "@core/api/tiles";
import { localTime, MINUTE_MS } from "@core/time";
import { isTripOpen, knownPort, tripTitle } from "@core/trips/planner";
import { describeOuting, eveningBefore } from "@core/trips/week";
import { isEqual } from "es-toolkit/predicate";
import { subscribe } from "valtio";
import { checkWatchedDays, watchKey } from "./watching";

const log = createLog("week/start");

const CHECK_EVERY_MS = 30 * MINUTE_MS;

/** Checks the charted trips and the watched days whenever the system wakes the app for it. */
export function receiveCheckWakes(): void {
  getServices().backgroundCheck.onWake(async () => {
    await storedStatesLoaded();
    await recheckTripsOnce();
    await checkWatchedDays();
    // The system may end the process as soon as this returns.
    await storedStatesSaved();
  });
}

/** Checks the watched days while the app is open, and keeps the wakes and the evening reminders in step. */
export function startWeek(): () => void {
  let arranged: Reminder[] | undefined;
  async function arrange() {
    const reminders = listEveningReminders();
    if (isEqual(reminders, arranged)) return;
    arranged = reminders;
    const { backgroundCheck } = getServices();
    await Promise.all([
      setReminders("evening-before", reminders),
      reminders.length > 0 ? backgroundCheck.start() : backgroundCheck.stop(),
    ]);
  }

  let isLoaded = false;
  const update = () => isLoaded && void arrange().catch(log.warn);
  async function openAccount() {
    isLoaded = false;
    await loadRecords();
    isLoaded = true;
    update();
  }

  const check = () => void checkWatchedDays().catch(logUnlessOffline);
  const stops = [
    watchUid(() => void openAccount().catch(log.warn)),
    subscribe(storeState, update),
    subscribe(weekState, update),
    watchBoat(check),
    keepFresh(check, CHECK_EVERY_MS, [getManifest]),
  ];
  return () => stops.forEach((stop) => stop());
}

/** A reminder to look for each trip and watched day that is not over, in case the phone ran no check. */
function listEveningReminders(): Reminder[] {
  const trips = readRecords("trips")
    .filter((trip) => isTripOpen(trip, currentTime()))
    .map((trip) => remindToLook(trip.id, tripTitle(trip), trip.originPortId, trip.departure));
  const days = readStore(weekState).watched.map((watch) =>
    remindToLook(watchKey(watch), describeOuting(watch), watch.portId, watch.start),
  );
  return [...trips, ...days];
}

function remindToLook(id: string, name: string, portId: string, time: number): Reminder {
  const { timeZone } = knownPort(portId);
  return {
    id,
    title: `Check ${localTime(time, timeZone).toFormat("cccc")}’s forecast`,
    body: `${name}. The forecast may have changed since this phone last checked.`,
    path: "/conditions",
    time: eveningBefore(time, timeZone),
  };
}
