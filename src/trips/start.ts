import { logUnlessOffline } from "@/services/api";
import { connectionState, keepFresh } from "@/services/connection";
import { watchUid } from "@/services/session";
import { loadRecords, readRecords } from "@/sync";
import { createQueue } from "@core/queue";
import { HOUR_MS } from "@core/time";
import { subscribe } from "valtio";
import { boatEdits, loadBoat } from "./boat";
import { watchForNews } from "./news";
import { isCheckDue, recheck } from "./recheck";

const inTurn = createQueue();

/** Keeps charted trips in step with the forecast, and says when that changes one. */
export function startTrips(): () => void {
  const check = () => void inTurn(recheckOpenTrips).catch(logUnlessOffline);
  const stops = [
    watchForNews(),
    watchUid(check),
    subscribe(boatEdits, check),
    keepFresh(check, HOUR_MS),
  ];
  return () => stops.forEach((stop) => stop());
}

async function recheckOpenTrips(): Promise<void> {
  await loadRecords();
  const boat = await loadBoat();
  for (const trip of readRecords("trips")) {
    if (isCheckDue(trip, boat) && connectionState.isOnline)
      await recheck(trip.id).catch(logUnlessOffline);
  }
}
