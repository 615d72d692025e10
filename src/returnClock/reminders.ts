import type { Reminder } from "@/services/push";
import { dropReminders, rearmReminders, setReminders } from "@/services/reminders";
import { preferencesState } from "@/services/storedStates";
import { tripUnderWay } from "@/trips/underWay";
import type { Trip } from "@core/records";
import { MINUTE_MS } from "@core/time";
import {
  describeEbbAhead,
  describeNextChance,
  explainTurn,
  formatTurnTime,
  type ReturnClock,
  TURN_NOTICE_MS,
  unseenNm,
} from "@core/trips/returnClock";
import { compact } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";

/** A reminder that recedes with each fix is dropped once it is this near, or it would ring again and again. */
const LEAST_LEAD_MS = 5 * MINUTE_MS;
/** How long before the bar slips out of reach the last call comes. */
const LAST_CALL_MS = 15 * MINUTE_MS;
/** How long a receiver may take to find itself when the app comes back, before reminders go without it. */
const FIRST_FIX_MS = MINUTE_MS;
/** Any farther out, a boat that runs toward its port may only be changing grounds. */
const EBB_NOTICE_MS = 45 * MINUTE_MS;
const GROUP = "return-clock";
const URGENT = { path: "/", isUrgent: true } as const;

/** The reminders last set, or null if that was for no clock. */
let scheduled: Reminder[] | null | undefined;
let staleSince: number | null = null;

/** Moves the reminders with the clock. At sea they replace the fixed ones of the trip's plan. */
export async function remindOfTurn(clock: ReturnClock | null): Promise<void> {
  staleSince = clock && unseenNm(clock.inputs) > 0 ? (staleSince ?? clock.inputs.now) : null;
  if (clock && staleSince !== null && clock.inputs.now - staleSince < FIRST_FIX_MS) return;

  if (clock?.phase === "open") rearmReminders(`${GROUP}/missed`);
  if (clock && !clock.leaveNow.crossing.isAvoided && !clock.ebbAhead)
    rearmReminders(`${GROUP}/ebb`);
  const trip = clock && tripUnderWay();
  const reminders = clock
    ? [...checkReminders(clock, trip), ...turnReminders(clock), ...ebbReminders(clock)]
    : [];
  if (isEqual(clock && reminders, scheduled)) return;
  scheduled = clock && reminders;
  const setting = setReminders(GROUP, reminders);
  if (!clock) rearmReminders(GROUP);
  await Promise.all([setting, trip && dropReminders(`trips/${trip.id}/turn`)]);
}

const roundDown = (time: number, stepMs: number) => time - (time % stepMs);

/** A notice, the time itself and a last call. Each names its time, since it may show early or late. */
function turnReminders(clock: ReturnClock): Reminder[] {
  const { inputs, turn, phase, leaveNow, slowCrossing } = clock;
  const title = `Turn for home ${formatTurnTime(inputs, turn)}`;
  const why = explainTurn(clock);
  const message = { ...URGENT, isOwedIfPassed: true };
  const soon = {
    ...message,
    id: "soon",
    title,
    body: `${why} Running farther out would pass the point of return.`,
    time: turn.time - TURN_NOTICE_MS,
  };
  const now = {
    ...message,
    id: "now",
    title: "Time to turn for home",
    body: `${title}. ${why}`,
    time: turn.time,
  };
  // A boat that waits out the ebb has no limit ahead of it to miss.
  if (turn.limit === "ebbEnd") return phase === "homeward" ? [] : [{ ...now, earlyTitle: title }];
  const toBarMs = leaveNow.crossing.time - inputs.now;
  const last = {
    ...message,
    id: "last",
    title: "Last call to turn for home",
    body: `If you have not turned, go now. ${why}`,
    time: roundDown(turn.limitTime - toBarMs - LAST_CALL_MS, MINUTE_MS),
  };
  switch (phase) {
    case "open":
      return [last, soon, { ...now, earlyTitle: title }];
    case "due":
      return [last, now];
    case "homeward":
      // A boat that is too slow to be in before the limit is not left in peace.
      if (slowCrossing && slowCrossing.time >= turn.limitTime) return [last, now];
      return [last, now].filter(({ time }) => time > inputs.now + LEAST_LEAD_MS);
    case "missed": {
      const body = compact([why, describeNextChance(clock, preferencesState.units)]).join(" ");
      return [{ ...now, id: "missed", title: "The time to turn has passed", body }];
    }
  }
}

/** One call for a boat that comes home early, into an ebb that the time to turn was set to outlast. */
function ebbReminders(clock: ReturnClock): Reminder[] {
  const { inputs, phase, ebbAhead } = clock;
  if (!ebbAhead || phase === "missed" || ebbAhead.time - inputs.now > EBB_NOTICE_MS) return [];
  const advice = [describeEbbAhead(clock), describeNextChance(clock, preferencesState.units)];
  const message = { title: "Ebb to avoid ahead", body: `${compact(advice).join(". ")}.` };
  return [
    { ...URGENT, ...message, id: "ebb", time: inputs.voyage.departure, isOwedIfPassed: true },
  ];
}

/**
 * Reminders for a phone that stops getting fixes, as one in a pocket does with no track recording.
 * They come when a boat that ran straight out would have to turn, and at the plan's own time.
 */
function checkReminders(
  { inputs, turn, pointOfReturn }: ReturnClock,
  trip: Trip | null,
): Reminder[] {
  return compact([pointOfReturn.time, trip?.turnForHome.time])
    .map((time, index) => ({
      ...URGENT,
      id: `check-${index}`,
      title: "Check your time to turn",
      body: "Blueseam has lost track of the boat. If you have run farther out, it may be time to turn for home.",
      time: roundDown(time - LEAST_LEAD_MS, LEAST_LEAD_MS),
    }))
    .filter(({ time }) => time > inputs.now + LEAST_LEAD_MS && time < turn.time - TURN_NOTICE_MS);
}
