import { positionState } from "@/map/position";
import { oceanState } from "@/ocean/manifest";
import { watchBoat } from "@/preferences/boat";
import { homePort } from "@/preferences/ports";
import { currentTime } from "@/services";
import { connectionState, isReachable } from "@/services/connection";
import { watchUid } from "@/services/session";
import { preferencesState, voyageState } from "@/services/storedStates";
import { nowState } from "@/services/useNow";
import { readStore } from "@/services/useStore";
import { DAY_MS, startOfHour } from "@core/time";
import { isOut, portOf } from "@core/trips/returnClock";
import { subscribe } from "valtio";
import { subscribeKey } from "valtio/utils";
import { followFixes, updateClock } from "./following";
import { fetchSurroundings } from "./surroundings";

/** Keeps the return clock in step with the fixes, the time, the boat and the forecast. */
export function startReturnClock(): () => void {
  let fetchedFor = "";

  function update() {
    void updateClock();
    const ports = expectedPorts();
    const key = [
      ...ports.map(({ id }) => id),
      oceanState.revision,
      startOfHour(currentTime()),
    ].join();
    if (!isReachable(connectionState)) fetchedFor = "";
    else if (key !== fetchedFor) {
      fetchedFor = key;
      void Promise.all(ports.map(fetchSurroundings)).then(updateClock);
    }
  }

  function takeFix() {
    const { fix } = readStore(positionState);
    if (fix) void followFixes([fix]);
  }

  takeFix();
  const stops = [
    watchUid(update),
    watchBoat(update),
    subscribe(nowState, update),
    subscribe(connectionState, update),
    subscribeKey(oceanState, "revision", update),
    subscribeKey(preferencesState, "homePortId", update),
    subscribeKey(positionState, "fix", takeFix),
  ];
  return () => stops.forEach((stop) => stop());
}

/** The voyage's port or, ashore, those that the boat may leave from. */
function expectedPorts() {
  const { voyage, lastCall } = voyageState;
  const now = currentTime();
  if (voyage && isOut(voyage, now)) return [portOf(voyage)];
  const isVisiting = lastCall && lastCall.portId !== homePort().id && now - lastCall.time < DAY_MS;
  return isVisiting ? [portOf(lastCall), homePort()] : [homePort()];
}
