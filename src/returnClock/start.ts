import { positionState, watchFixes } from "@/map/position";
import { oceanState } from "@/ocean/manifest";
import { watchBoat } from "@/preferences/boat";
import { homePort } from "@/preferences/ports";
import { currentTime } from "@/services";
import { logUnlessOffline } from "@/services/api";
import { connectionState, isReachable } from "@/services/connection";
import { watchUid } from "@/services/session";
import { preferencesState, voyageState } from "@/services/storedStates";
import { nowState } from "@/services/useNow";
import { readStore } from "@/services/useStore";
import type { Port } from "@core/chart";
import { DAY_MS, startOfHour } from "@core/time";
import { isOut, portOf } from "@core/trips/returnClock";
import { isEqual } from "es-toolkit/predicate";
import { subscribe } from "valtio";
import { subscribeKey } from "valtio/utils";
import { followFixes, updateClock } from "./following";
import { downloadForecastAround, loadTidesAround } from "./surroundings";

/** Keeps the return clock in step with the fixes, the time, the boat and the forecast. */
export function startReturnClock(): () => void {
  const stockTides = createStocking(loadTidesAround);
  const stockForecast = createStocking(downloadForecastAround);

  function update() {
    void updateClock();
    const hour = startOfHour(currentTime());
    stockTides(hour);
    stockForecast(hour, oceanState.revision);
  }

  const { fix: known } = readStore(positionState);
  if (known) void followFixes([known]);
  const stops = [
    watchUid(update),
    watchBoat(update),
    subscribe(nowState, update),
    subscribe(connectionState, update),
    subscribeKey(oceanState, "revision", update),
    subscribeKey(preferencesState, "homePortId", update),
    watchFixes((fix) => void followFixes([fix])),
  ];
  return () => stops.forEach((stop) => stop());
}

/**
 * Creates a job that brings data aboard for the expected ports. It runs again only when they or its
 * arguments change, or the signal returns.
 */
function createStocking(fetchFor: (port: Port) => Promise<void>) {
  let fetchedFor: unknown[] | null = null;
  return (...version: number[]) => {
    const ports = expectedPorts();
    const wanted = isReachable(connectionState) ? [...ports.map(({ id }) => id), ...version] : null;
    if (isEqual(wanted, fetchedFor)) return;
    fetchedFor = wanted;
    if (wanted) void Promise.all(ports.map(fetchFor)).catch(logUnlessOffline).then(updateClock);
  };
}

/** The voyage's port or, ashore, those that the boat may leave from. */
function expectedPorts() {
  const { voyage, lastCall } = voyageState;
  const now = currentTime();
  if (voyage && isOut(voyage, now)) return [portOf(voyage)];
  const isVisiting = lastCall && lastCall.portId !== homePort().id && now - lastCall.time < DAY_MS;
  return isVisiting ? [portOf(lastCall), homePort()] : [homePort()];
}
