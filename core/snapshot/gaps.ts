import { tabulate } from "../collections";
import { type EnvSnapshot, type Moment, READING_NAMES } from "../records";
import { DAY_MS, HOUR_MS } from "../time";

/** The server keeps the ocean's history for this long. */
export const HISTORY_MS = 7 * DAY_MS;
/** Allows for a phone whose clock runs fast, without handing out forecasts. */
const CLOCK_SLACK_MS = HOUR_MS;

export function canStillBeCompleted({ time, snapshot }: Moment, now: number): boolean {
  const isInHistory = time >= now - HISTORY_MS && time <= now + CLOCK_SLACK_MS;
  return isInHistory && READING_NAMES.some((name) => snapshot[name] === null);
}

/** Takes from `other` only the readings that `snapshot` lacks, each with its source time. */
export function fillGaps(snapshot: EnvSnapshot, other: EnvSnapshot): EnvSnapshot {
  const filled = READING_NAMES.filter((name) => snapshot[name] === null && other[name] !== null);
  const dated = filled.filter((name) => name in other.sourceTimes);
  return {
    ...snapshot,
    ...Object.fromEntries(filled.map((name) => [name, other[name]])),
    sourceTimes: { ...snapshot.sourceTimes, ...tabulate(dated, (name) => other.sourceTimes[name]) },
  };
}
