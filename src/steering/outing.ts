import { watchFixes } from "@/map/position";
import { currentTime } from "@/services";
import { keepFresh } from "@/services/connection";
import type { Fix } from "@/services/location";
import { steeringState, voyageState } from "@/services/storedStates";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { isUnderWaySpeed, type Presence, updatePresence } from "@core/trips/helm/aboard";
import { isOut } from "@core/trips/returnClock";
import { openHelm } from ".";

/** With no sign of the boat for this long, the next fix belongs to another outing. */
const OUTING_GAP_MS = 12 * HOUR_MS;

/** Follows whether the phone is aboard. It opens the helm view under way, and closes it back ashore. */
export function followOuting(): () => void {
  let presence: Presence = {
    isAboard: steeringState.isAboard,
    afloatAt: steeringState.activeAt,
    afloatSince: null,
  };
  let wasUnderWay = false;

  function takeFix(fix: Fix) {
    endLapsedOuting();
    presence = updatePresence({ ...presence, isAboard: steeringState.isAboard }, fix);
    // On the water, an open helm or a running return clock settles it without the wait.
    const isVouchedFor = steeringState.helm === "on" || isOut(voyageState.voyage, currentTime());
    const isBoarding = !steeringState.isAboard && isVouchedFor && presence.afloatSince !== null;
    if (presence.isAboard || isBoarding) continueOuting();
    else if (steeringState.isAboard) endOuting();

    // One fix alone may be the receiver's noise.
    const isUnderWay = steeringState.isAboard && isUnderWaySpeed(fix.speedKt);
    if (isUnderWay && wasUnderWay && steeringState.helm === "off") openHelm();
    wasUnderWay = isUnderWay;
  }

  const stops = [keepFresh(endLapsedOuting, HOUR_MS), watchFixes(takeFix)];
  return () => stops.forEach((stop) => stop());
}

function continueOuting(): void {
  const now = currentTime();
  steeringState.isAboard = true;
  // To the minute, so that not every fix is a write to storage.
  steeringState.activeAt = now - (now % MINUTE_MS);
}

function endOuting(): void {
  Object.assign(steeringState, { isAboard: false, helm: "off", target: null });
}

function endLapsedOuting(): void {
  if (currentTime() - steeringState.activeAt > OUTING_GAP_MS) endOuting();
}
