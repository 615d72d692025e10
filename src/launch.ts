import { startAccount } from "@/account/start";
import { startBilling } from "@/billing/start";
import { followLegalAreas } from "@/chart/legalAreas";
import { startConditions } from "@/conditions/start";
import { startHelm } from "@/helm/start";
import { startLogbook } from "@/logbook/start";
import { followPosition } from "@/map/position";
import { followManifest } from "@/ocean/manifest";
import { startOffline } from "@/offline/start";
import { startKeepingWater } from "@/recap/keepWater";
import { startReturnClock } from "@/returnClock/start";
import { followEffort } from "@/season/effort";
import { provideServices, type Services } from "@/services";
import { retryQueriesOnReconnect } from "@/services/queries";
import { renewRemindersOnReturn } from "@/services/reminders";
import { followSession } from "@/services/session";
import { storedStatesLoaded } from "@/services/storedState";
import { followClock } from "@/services/useNow";
import { startSync } from "@/sync/start";
import { receiveTrackFixes } from "@/tracks/background";
import { startTracks } from "@/tracks/start";
import { keepSendingEdits } from "@/trips/editSending";
import { startTrips } from "@/trips/start";
import { receiveCheckWakes, startWeek } from "@/week/start";
import { useEffect, useState } from "react";

/**
 * The jobs that run while the app does. Each returns its stop function, and none may wait for the
 * network.
 */
const JOBS = [
  followClock,
  followSession,
  followPosition,
  followManifest,
  followLegalAreas,
  renewRemindersOnReturn,
  retryQueriesOnReconnect,
  startAccount,
  startBilling,
  startConditions,
  startSync,
  startLogbook,
  startTracks,
  followEffort,
  startWeek,
  startTrips,
  keepSendingEdits,
  startKeepingWater,
  startReturnClock,
  startOffline,
  startHelm,
];

/**
 * Installs the services. It also runs when the system wakes the app, with no screen, to deliver a
 * track's fixes or to check the forecast.
 */
export function launch(services: Services): void {
  provideServices(services);
  receiveTrackFixes();
  receiveCheckWakes();
}

/** Loads the stored state and starts `JOBS`. True once the first screen can show. */
export function useJobs(): boolean {
  const [isRunning, setIsRunning] = useState(false);
  useEffect(() => {
    const running = storedStatesLoaded().then(() => {
      const stops = JOBS.map((start) => start());
      setIsRunning(true);
      return stops;
    });
    return () => void running.then((stops) => stops.forEach((stop) => stop()));
  }, []);
  return isRunning;
}
