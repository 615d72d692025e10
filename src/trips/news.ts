import { currentTime } from "@/services";
import { showNotification } from "@/services/reminders";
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
import { AppState } from "react-native";
import { subscribe } from "valtio";
import { readSharedDueBack } from "./sharedPlans";
import { toTimedTrip } from "./timedTrips";

/** Tells the user if a change of boat has moved the current trip's turn for home. */
export function announceRetiming(before: Boat | null, after: Boat): void {
  const trip = currentTripAt(readRecords("trips"), currentTime());
  const news = trip && findNews(toTimedTrip(trip, before), toTimedTrip(trip, after));
  if (news) void announce(trip, news);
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
    if (known !== earlier) void announceChanges(earlier, known);
  });
}

/** Tells the user what has changed in the charted trips between two readings of them. */
export async function announceChanges(earlier: readonly Trip[], latest: readonly Trip[]) {
  for (const trip of latest.filter((one) => canRecheck(one, currentTime()))) {
    const before = earlier.find(({ id }) => id === trip.id);
    const news = before && findNews(toTimedTrip(before), toTimedTrip(trip));
    if (news) await announce(trip, news);
  }
}

function findNews(before: Trip, after: Trip): string {
  const now = currentTime();
  return describeNews(before, after, {
    isAtSea: isOut(voyageState.voyage, now) && isTripsDay(after, now),
    sharedDueBack: readSharedDueBack(after),
  });
}

async function announce(trip: Trip, news: string): Promise<void> {
  const title = tripTitle(trip);
  showToast(`${title}: ${news}`, { label: "View", onPress: () => router.push(`/trip/${trip.id}`) });
  // At the helm a toast is easily missed, and the new time may be too near for its own reminders.
  const isUrgent = tripUnderWayAt([trip], currentTime()) !== null;
  if (isUrgent || AppState.currentState === "background")
    await showNotification({ id: `trip-news/${trip.id}`, title, body: news, path: "/", isUrgent });
}
