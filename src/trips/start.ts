import { readBoat, watchBoat } from "@/preferences/boat";
import { logUnlessOffline } from "@/services/api";
import { connectionState, keepFresh } from "@/services/connection";
import { watchUid } from "@/services/session";
import { loadRecords, readRecords } from "@/sync";
import { recheckTrip } from "@core/api/trips";
import { HOUR_MS } from "@core/time";
import pLimit from "p-limit";
import { sendEdits } from "./editSending";
import { announceChanges, watchForNews } from "./news";
import { isCheckDue, requestRecheck } from "./recheck";
import { remindOfTrips } from "./reminders";

const inTurn = pLimit(1);

/** Rechecks charted trips against the forecast, and tells the user when one changes. */
export function startTrips(): () => void {
  const check = () => void inTurn(recheckOpenTrips).catch(logUnlessOffline);
  const stops = [
    watchForNews(),
    watchUid(check),
    watchBoat(check),
    keepFresh(check, HOUR_MS, [recheckTrip]),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Does one round of that work, for an app that the system has woken with no screen. */
export async function recheckTripsOnce(): Promise<void> {
  await loadRecords();
  const earlier = readRecords("trips");
  await inTurn(recheckOpenTrips);
  await Promise.all([remindOfTrips(), announceChanges(earlier, readRecords("trips"))]);
}

async function recheckOpenTrips(): Promise<void> {
  await loadRecords();
  // The server must check the stops that the skipper has, and only a call tells if the signal is back.
  await sendEdits();
  const boat = readBoat();
  for (const trip of readRecords("trips").filter((one) => isCheckDue(one, boat))) {
    await requestRecheck(trip.id).catch(logUnlessOffline);
    if (!connectionState.isOnline) return;
  }
}
