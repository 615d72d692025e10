import { currentTime } from "@/services";
import type { Reminder } from "@/services/push";
import { setReminders } from "@/services/reminders";
import { reminderChoicesState, voyageState } from "@/services/storedStates";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { useLoadState } from "@/sync";
import { timeZoneAt } from "@core/chart";
import { solunarPeriods } from "@core/conditions/almanac";
import type { Trip } from "@core/records";
import { formatSpan, MINUTE_MS } from "@core/time";
import { describeTurn, formatPlannedTurn, isTripsDay } from "@core/trips/planner";
import { isOut, TURN_NOTICE_MS, type Voyage } from "@core/trips/returnClock";
import { useEffect } from "react";
import { readTimedTrips, useTimedTrips } from "./timedTrips";

/** How early a feeding period's reminder comes: time enough to get the gear in the water. */
const NOTICE_MINUTES = 15;

export function remindOfFeedingPeriods(isWanted: boolean): void {
  reminderChoicesState.feedingPeriods = isWanted;
}

/** Keeps the phone's scheduled reminders in step with the charted trips. */
export function useTripReminders(): void {
  const trips = useTimedTrips();
  const isLoaded = useLoadState() === "loaded";
  const { feedingPeriods } = useStore(reminderChoicesState);
  const now = useNow();
  const onClock = useStore(voyageState, ({ voyage }) =>
    trips.map((trip) => isLeftToClock(trip, voyage, now)).join(),
  );
  useEffect(() => {
    if (isLoaded) void remindOfTrips();
  }, [trips, isLoaded, feedingPeriods, onClock]);
}

/** Schedules the reminders of the charted trips as they are now. It needs no screen. */
export function remindOfTrips(): Promise<unknown> {
  const now = currentTime();
  const ahead = readTimedTrips().filter(
    ({ status, departure, turnForHome }) =>
      status === "charted" && turnForHome.time > Math.max(departure, now),
  );
  return setReminders("trips", [
    ...ahead.filter((trip) => !isLeftToClock(trip, voyageState.voyage, now)).flatMap(turnReminders),
    ...(reminderChoicesState.feedingPeriods ? ahead.flatMap(feedingReminders) : []),
  ]);
}

/**
 * Whether the return clock has taken over a trip's reminders to turn, as it does once the boat is at
 * sea. A boat that is home early needs none, but one that only turned back near the dock keeps them.
 */
function isLeftToClock(trip: Trip, voyage: Voyage | null, now: number): boolean {
  const isHomeEarly = voyage !== null && voyage.isIn && voyage.fix.time > trip.stops[0].arrival;
  return isTripsDay(trip, now) && (isOut(voyage, now) || isHomeEarly);
}

/**
 * A trip's two reminders to turn for home: one before the turn and one at it. Each names the time,
 * since it may be shown early or late.
 */
function turnReminders(trip: Trip): Reminder[] {
  const { lead, text } = describeTurn(trip);
  const { time, limit } = trip.turnForHome;
  const title = `Turn for home ${formatPlannedTurn(trip)}`;
  const message = { title, body: `${lead} ${text}`, path: "/", isUrgent: true } as const;
  const soon = { ...message, id: `${trip.id}/turn/soon`, time: time - TURN_NOTICE_MS };
  const now = {
    ...message,
    id: `${trip.id}/turn/now`,
    title: "Time to turn for home",
    earlyTitle: title,
    time,
  };
  // A boat that waits out the ebb must not be hurried onto it.
  return limit === "ebbEnd" ? [now] : [soon, now];
}

function feedingReminders({ id, stops: [first], turnForHome }: Trip): Reminder[] {
  return solunarPeriods(first, { start: first.arrival, end: turnForHome.time }).map((period) => ({
    id: `${id}/${period.start}`,
    title: `Feeding period in ${NOTICE_MINUTES} minutes`,
    body: `A ${period.phase} period runs ${formatSpan(period, timeZoneAt(first))}.`,
    path: "/conditions",
    time: period.start - NOTICE_MINUTES * MINUTE_MS,
  }));
}
