import { currentTime } from "@/services";
import { AT_ONCE_MS, setReminders } from "@/services/reminders";
import { voyageState } from "@/services/storedStates";
import { readRecords } from "@/sync";
import { storeState } from "@/sync/openStore";
import { showToast } from "@/ui/Toast";
import type { Trip } from "@core/records";
import type { Boat } from "@core/records/boat";
import {
  canRecheck,
  currentTripAt,
  describeNews,
  isTripsDay,
  tripTitle,
  tripUnderWayAt,
} from "@core/trips/planner";
import { isOut } from "@core/trips/returnClock";
import { router } from "expo-router";
import { subscribe } from "valtio";
import { toTimedTrip } from "./timedTrips";

/** Tells the user if a change of boat has moved the current trip's turn for home. */
export function announceRetiming(before: Boat | null, after: Boat): void {
  const trip = currentTripAt(readRecords("trips"), currentTime());
  const news = trip && findNews(toTimedTrip(trip, before), toTimedTrip(trip, after));
  if (news) announce(trip, news);
}

/**
 * Tells the user when a recheck changes a trip. It watches the records, since another phone may
 * have asked for the recheck.
 */
export function watchForNews(): () => void {
  let known = readRecords("trips");
  return subscribe(storeState, () => {
    const earlier = known;
    known = readRecords("trips");
    if (known === earlier) return;
    for (const trip of known.filter(({ status }) => status === "charted")) {
      const before = earlier.find(({ id }) => id === trip.id);
      const news = before && findNews(toTimedTrip(before), toTimedTrip(trip));
      if (news && canRecheck(trip, currentTime())) announce(trip, news);
    }
  });
}

function findNews(before: Trip, after: Trip): string {
  const now = currentTime();
  return describeNews(before, after, isOut(voyageState.voyage, now) && isTripsDay(after, now));
}

function announce(trip: Trip, news: string): void {
  const [title, now] = [tripTitle(trip), currentTime()];
  showToast(`${title}: ${news}`, { label: "View", onPress: () => router.push(`/trip/${trip.id}`) });
  if (!tripUnderWayAt([trip], now)) return;
  // At the helm a toast is easily missed, and the new time may be too near for its own reminders.
  const message = { id: trip.id, title, body: news, path: "/", isUrgent: true } as const;
  void setReminders("trip-news", [{ ...message, time: now + AT_ONCE_MS }]);
}
