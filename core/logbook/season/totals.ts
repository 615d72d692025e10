import { sumBy } from "es-toolkit/math";
import { DateTime } from "luxon";
import { DAY_MS, HOUR_MS } from "../../time";
import type { DayRange } from "../dayRange";
import { sumYields, type Yield } from "../effort";
import type { Fishing } from "./selection";

export interface DayTotal {
  day: string;
  fish: number;
  kept: number;
  released: number;
  /** The hours of fishing on a track, and the fish caught in them. */
  tracked: Yield;
}

export type Totals = Omit<DayTotal, "day"> & { days: number };

/** Some dates of one year against the same dates of the year before. */
export interface YearComparison {
  dates: DayRange;
  year: number;
  current: Totals;
  previous: Totals;
  /** The earlier year with the dates that are still to come in this one. Null if they add nothing. */
  previousInFull: Totals | null;
}

/** Each day on the water, with or without a fish. */
export function totalByDay({ catches, stints, daysOut }: Fishing): DayTotal[] {
  const days = new Map<string, DayTotal>();
  function totalOf(day: string): DayTotal {
    if (!days.has(day)) {
      days.set(day, { day, fish: 0, kept: 0, released: 0, tracked: { fish: 0, hours: 0 } });
    }
    return days.get(day)!;
  }
  daysOut.forEach(totalOf);
  for (const { day, record } of catches) {
    const total = totalOf(day);
    total.fish += record.count;
    if (record.outcome) total[record.outcome] += record.count;
  }
  let tracked: Yield;
  stints.forEach(({ day, fish, start, end }, index) => {
    if (day !== stints[index - 1]?.day) {
      ({ tracked } = totalOf(new Date(day * DAY_MS).toISOString().slice(0, 10)));
    }
    tracked.fish += fish;
    tracked.hours += (end - start) / HOUR_MS;
  });
  return [...days.values()];
}

export function sumDays(days: readonly DayTotal[]): Totals {
  return {
    days: days.length,
    fish: sumBy(days, ({ fish }) => fish),
    kept: sumBy(days, ({ kept }) => kept),
    released: sumBy(days, ({ released }) => released),
    tracked: sumYields(days.map(({ tracked }) => tracked)),
  };
}

export function daysWithin(days: readonly DayTotal[], { first, last }: DayRange): DayTotal[] {
  return days.filter(({ day }) => day >= first && day <= last);
}

export function rangeOfDays(days: readonly DayTotal[]): DayRange | null {
  const sorted = days.map(({ day }) => day).sort();
  return sorted.length > 0 ? { first: sorted[0], last: sorted[sorted.length - 1] } : null;
}

/** The year of the latest day out. All winter that is last year, which has more to tell than this one. */
function latestYear(days: readonly DayTotal[], today: string): DayRange {
  const year = (rangeOfDays(days)?.last ?? today).slice(0, 4);
  return { first: `${year}-01-01`, last: `${year}-12-31` };
}

const yearBefore = (day: string) =>
  DateTime.fromISO(day, { zone: "utc", locale: "en-US" }).minus({ years: 1 }).toISODate()!;

/**
 * Compares the filter's dates, or else the latest year, with a year earlier. Both stop at today's date, so
 * half a season is not held against a whole one. Of dates that span over a year, the last year counts.
 */
export function compareYears(
  days: readonly DayTotal[],
  today: string,
  wanted: DayRange = latestYear(days, today),
): YearComparison {
  const last = wanted.first <= today && today < wanted.last ? today : wanted.last;
  const year = Number(last.slice(0, 4));
  const first = wanted.first > yearBefore(last) ? wanted.first : `${year}-01-01`;
  const earlierUntil = (day: string) =>
    sumDays(daysWithin(days, { first: yearBefore(first), last: yearBefore(day) }));
  const [previous, inFull] = [earlierUntil(last), earlierUntil(wanted.last)];
  return {
    dates: { first, last },
    year,
    current: sumDays(daysWithin(days, { first, last })),
    previous,
    previousInFull: inFull.days > previous.days ? inFull : null,
  };
}
