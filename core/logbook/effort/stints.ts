import type { Catch, Effort, StintWater, Track } from "../../records";
import { DAY_MS, HOUR_MS, MINUTE_MS, type Span } from "../../time";
import { countUpTo } from "./bins";

/** How long after the boat has stopped fishing a fish may still be logged, as on the run back up a drift. */
const LOGGING_MS = 5 * MINUTE_MS;

/** Up to ten minutes of fishing: its water, and the fish that it gave. */
export interface Stint extends Span, StintWater {
  /** The local day, counted from 1970, and the local hour. */
  day: number;
  hour: number;
  fish: number;
}

/** The `day` of a stint for a date such as "2027-08-14". */
export const dayNumberOf = (day: string) => Date.parse(day) / DAY_MS;

/**
 * The stints of some tracks in order of time, each with its fish. A fish takes the water of its
 * stint, not of its own snapshot, so fish and hours always fall in the same bin. One that was
 * caught in no stint is left out.
 */
export function listStints(
  tracks: readonly Pick<Track, "effort">[],
  catches: readonly Pick<Catch, "time" | "count" | "isUntimed">[],
): Stint[] {
  const efforts = tracks.flatMap(({ effort }) => effort ?? []).sort((a, b) => a.start - b.start);
  const stints: Stint[] = [];
  for (const effort of efforts) addStints(stints, unpackEffort(effort));

  const starts = stints.map(({ start }) => start);
  for (const { time, count, isUntimed } of catches) {
    const stint = isUntimed ? undefined : stints[countUpTo(starts, time) - 1];
    if (stint && time < stint.end + LOGGING_MS) stint.fish += count;
  }
  return stints;
}

/** The local days on which a track fished, counted as a stint's `day` is. */
export function daysFished({ start, after, utcOffsetMinutes }: Effort): Set<number> {
  const days = new Set<number>();
  for (let index = 0; index < after.length; index++) {
    days.add(Math.floor((start + (after[index] + utcOffsetMinutes[index]) * MINUTE_MS) / DAY_MS));
  }
  return days;
}

function unpackEffort(effort: Effort): Stint[] {
  return effort.after.map((after, index) => {
    const start = effort.start + after * MINUTE_MS;
    const clock = start + effort.utcOffsetMinutes[index] * MINUTE_MS;
    return {
      start,
      end: start + effort.minutes[index] * MINUTE_MS,
      day: Math.floor(clock / DAY_MS),
      hour: Math.floor(clock / HOUR_MS) % 24,
      sst: effort.sst[index] ?? null,
      chlorophyll: effort.chlorophyll[index] ?? null,
      depthM: effort.depthM[index] ?? null,
      breakDistanceKm: effort.breakDistanceKm[index] ?? null,
      tidePhase: effort.tidePhase[index] ?? null,
      solunarPhase: effort.solunarPhase[index] ?? null,
      fish: 0,
    };
  });
}

/** Adds a track's stints. Time that two tracks cover, as the phone's and the plotter's do, counts once. */
function addStints(stints: Stint[], added: Stint[]): void {
  if (added.length === 0) return;
  let clear = stints.length;
  while (clear > 0 && stints[clear - 1].end > added[0].start) clear--;
  const rivals = stints.splice(clear);
  const ordered = rivals.length > 0 ? [...rivals, ...added].sort(byStartThenWater) : added;
  let covered = -Infinity;
  for (const stint of ordered) {
    if (stint.end <= covered) continue;
    stints.push(stint.start < covered ? { ...stint, start: covered } : stint);
    covered = stint.end;
  }
}

const countGaps = (stint: Stint) => Object.values(stint).filter((value) => value === null).length;
const byStartThenWater = (a: Stint, b: Stint) => a.start - b.start || countGaps(a) - countGaps(b);
