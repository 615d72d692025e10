import { currentTime } from "@/services";
import { logUnlessOffline } from "@/services/api";
import { connectionState, keepFresh } from "@/services/connection";
import { setReminders } from "@/services/reminders";
import { watchUid } from "@/services/session";
import { loadRecords, readRecords } from "@/sync";
import { storeState } from "@/sync/openStore";
import { showToast } from "@/ui/Toast";
import { canRecheck, describeNews, lastCheckedAt, tripTitle, tripUnderWayAt } from "@core/planner";
import { createQueue } from "@core/queue";
import type { Trip } from "@core/records";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { router } from "expo-router";
import { subscribe } from "valtio";
import { recheck } from "./recheck";

/** Spares a weak signal a check each time that it, or the app, comes back. */
const REST_MS = 10 * MINUTE_MS;
/** A notification can only be scheduled ahead. */
const NOTIFY_AFTER_MS = 5000;

const inTurn = createQueue();

/** Keeps charted trips in step with the forecast, and says when that changes one. */
export function startTrips(): () => void {
  const check = () => void inTurn(recheckOpenTrips).catch(logUnlessOffline);
  const stops = [watchForNews(), watchUid(check), keepFresh(check, HOUR_MS)];
  return () => stops.forEach((stop) => stop());
}

async function recheckOpenTrips(): Promise<void> {
  await loadRecords();
  const now = currentTime();
  for (const trip of readRecords("trips")) {
    const isDue = now - lastCheckedAt(trip) >= REST_MS && canRecheck(trip, now);
    if (isDue && connectionState.isOnline) await recheck(trip.id).catch(logUnlessOffline);
  }
}

// The records are watched, not the replies, since another phone may have asked for the check.
function watchForNews(): () => void {
  let known = readRecords("trips");
  return subscribe(storeState, () => {
    const earlier = known;
    known = readRecords("trips");
    if (known === earlier) return;
    for (const trip of known.filter(({ status }) => status === "charted")) {
      const before = earlier.find(({ id }) => id === trip.id);
      const news = before && describeNews(before, trip);
      if (news && canRecheck(trip, currentTime())) announce(trip, news);
    }
  });
}

function announce(trip: Trip, news: string): void {
  const [title, now] = [tripTitle(trip), currentTime()];
  showToast(`${title}: ${news}`, { label: "View", onPress: () => router.push(`/trip/${trip.id}`) });
  if (!tripUnderWayAt([trip], now)) return;
  // At the helm a toast is easily missed, and the new time may be too near for its own reminders.
  const message = { id: trip.id, title, body: news, path: "/", isUrgent: true };
  void setReminders("trip-news", [{ ...message, time: now + NOTIFY_AFTER_MS }]);
}
