import { range } from "es-toolkit/math";
import type { SpeciesId } from "../../species";
import { DAY_MS } from "../../time";
import { isFromTheWater } from "../dayLog";
import type { DayRange } from "../dayRange";
import { dayNumberOf, listStints, type Stint } from "../effort";
import type { LogEntry } from "../entries";

/** What the logbook has of one day. */
interface DayOut {
  day: string;
  number: number;
  catches: LogEntry<"catches">[];
  tracks: LogEntry<"tracks">[];
  wasOnTheWater: boolean;
  /** The species that were caught or planned for. */
  targets: Set<string>;
}

/** A part of the logbook: its catches, its time at fishing speed, and its days on the water. */
export interface Fishing {
  catches: LogEntry<"catches">[];
  stints: Stint[];
  daysOut: string[];
}

function listDaysOut(entries: readonly LogEntry[]): DayOut[] {
  const days = new Map<string, DayOut>();
  for (const entry of entries) {
    let out = days.get(entry.day);
    if (!out) days.set(entry.day, (out = blankDay(entry.day)));
    for (const id of entry.speciesIds) out.targets.add(id);
    out.wasOnTheWater ||= isFromTheWater(entry);
    if (entry.kind === "tracks") out.tracks.push(entry);
    else if (entry.kind === "catches") {
      out.catches.push(entry);
      if (entry.record.otherSpecies) out.targets.add(entry.record.otherSpecies);
    }
  }
  return [...days.values()];
}

function blankDay(day: string): DayOut {
  const number = dayNumberOf(day);
  return { day, number, catches: [], tracks: [], wasOnTheWater: false, targets: new Set() };
}

/**
 * The fishing for one species, or for all. A day spent on other species gives it nothing. A blank day
 * with no plan counts, or its rates would be those of the good days alone. But a blank track gives no
 * hours to a species that was never fished for on one.
 */
export function selectSpecies(entries: readonly LogEntry[], speciesId?: SpeciesId): Fishing {
  const days = listDaysOut(entries);
  const isFor = ({ targets }: DayOut) => !speciesId || targets.has(speciesId);
  const isTracked = ({ tracks }: DayOut) => tracks.length > 0;
  const own = days.filter(isFor);
  const isEverTracked = own.some(isTracked);
  const isSharedBlank = (out: DayOut) =>
    out.targets.size === 0 && (isTracked(out) ? isEverTracked : own.length > 0);
  const isForOthers = (out: DayOut) => !isFor(out) && !isSharedBlank(out);
  const skipped = new Set(days.filter(isForOthers).map(({ number }) => number));
  const counted = days.filter(({ number }) => !skipped.has(number));
  const catches = counted.flatMap((out) =>
    speciesId ? out.catches.filter(({ record }) => record.speciesId === speciesId) : out.catches,
  );
  // A track can run on into later days.
  const tracks = days.flatMap(({ number, tracks: begun }) =>
    begun.flatMap(({ record }) => {
      const later = Math.ceil(((record.endedAt ?? record.startedAt) - record.startedAt) / DAY_MS);
      return range(number, number + later + 1).every((day) => skipped.has(day)) ? [] : record;
    }),
  );
  return {
    catches,
    stints: listStints(
      tracks,
      catches.map(({ record }) => record),
    ).filter(({ day }) => !skipped.has(day)),
    daysOut: counted.filter(({ wasOnTheWater }) => wasOnTheWater).map(({ day }) => day),
  };
}

export function selectDays({ catches, stints, daysOut }: Fishing, days: DayRange): Fishing {
  const [first, last] = [days.first, days.last].map(dayNumberOf);
  const isWithin = (day: string) => day >= days.first && day <= days.last;
  return {
    catches: catches.filter(({ day }) => isWithin(day)),
    stints: stints.filter(({ day }) => day >= first && day <= last),
    daysOut: daysOut.filter(isWithin),
  };
}
