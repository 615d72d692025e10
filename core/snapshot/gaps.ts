import type { Moment } from "../records";
import { DAY_MS, HOUR_MS } from "../time";
import { hasGaps } from "./readings";

/** The server keeps the ocean's history for this long. */
export const HISTORY_MS = 7 * DAY_MS;
/** A record this little ahead of the server's clock counts as made now. */
const CLOCK_SLACK_MS = HOUR_MS;

/** Whether the server can look up the ocean at a time: now, or once that time has come. */
export function isWithinHistory(time: number, now: number): boolean {
  return Math.abs(time - now) <= HISTORY_MS;
}

/** True of a time from a clock that runs fast. Looking it up now would hand out a forecast. */
export function isStillToCome(time: number, now: number): boolean {
  return time > now + CLOCK_SLACK_MS;
}

export function canStillBeCompleted({ time, snapshot }: Moment, now: number): boolean {
  return isWithinHistory(time, now) && hasGaps(snapshot);
}
