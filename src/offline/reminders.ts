import { currentTime } from "@/services";
import type { Reminder } from "@/services/push";
import { setReminders } from "@/services/reminders";
import { reminderChoicesState, voyageState } from "@/services/storedStates";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { useLoadState } from "@/sync";
import { useTimedTrips } from "@/trips/timedTrips";
import { useIsBoatOut } from "@/trips/underWay";
import { timeZoneAt } from "@core/chart";
import { solunarPeriods } from "@core/conditions/almanac";
import type { Trip } from "@core/records";
import { formatSpan, MINUTE_MS } from "@core/time";
import { describeTurn, formatTripTime, isTripsDay } from "@core/trips/planner";
import { TURN_NOTICE_MS } from "@core/trips/returnClock";
import { useEffect } from "react";

/** How early a feeding period's reminder comes: time enough to get the gear in the water. */
const NOTICE_MINUTES = 15;

export function remindOfFeedingPeriods(isWanted: boolean): void {
  reminderChoicesState.feedingPeriods = isWanted;
}

/**
 * Keeps the phone's scheduled reminders in step with the charted trips. Those to turn for home stand
 * only until the phone sees the boat at sea, when the return clock's take over.
 */
export function useTripReminders(): void {
  const trips = useTimedTrips();
  const isLoaded = useLoadState() === "loaded";
  const { feedingPeriods } = useStore(reminderChoicesState);
  const now = useNow();
  const isOut = useIsBoatOut();
  const cameInAt = useStore(voyageState, ({ voyage }) => (voyage?.isIn ? voyage.fix.time : 0));
  // A boat that is home early needs none, but one that only turned back near the dock keeps them.
  const onClock = trips.filter(
    (trip) => isTripsDay(trip, now) && (isOut || cameInAt > trip.stops[0].arrival),
  );
  const onClockIds = onClock.map(({ id }) => id).join();
  useEffect(() => {
    if (!isLoaded) return;
    const ahead = trips.filter(
      ({ status, departure, turnForHome }) =>
        status === "charted" && turnForHome.time > Math.max(departure, currentTime()),
    );
    void setReminders("trips", [
      ...ahead.filter(({ id }) => !onClockIds.includes(id)).flatMap(turnReminders),
      ...(feedingPeriods ? ahead.flatMap(feedingReminders) : []),
    ]);
  }, [trips, isLoaded, feedingPeriods, onClockIds]);
}

/**
 * A trip's two reminders to turn for home: one before the turn and one at it. Each names the time,
 * since it may be shown early or late.
 */
function turnReminders(trip: Trip): Reminder[] {
  const { lead, text } = describeTurn(trip);
  const { time } = trip.turnForHome;
  const title = `Turn for home by ${formatTripTime(trip, time)}`;
  const message = { title, body: `${lead} ${text}`, path: "/", isUrgent: true } as const;
  const soon = time - TURN_NOTICE_MS;
  return [
    { ...message, id: `${trip.id}/turn/soon`, time: soon },
    {
      ...message,
      id: `${trip.id}/turn/now`,
      title: "Time to turn for home",
      earlyTitle: title,
      time,
    },
  ];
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
