import { uniq } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";
import type { Track } from "../../records";
import type { SpeciesId } from "../../species";
import { isFromTheWater } from "../dayLog";
import type { DayRange } from "../dayRange";
import { dayNumberOf, daysFished, listStints, type Stint } from "../effort";
import type { LogEntry } from "../entries";

/** What the logbook has of one day. */
interface DayOut {
  number: number;
  catches: LogEntry<"catches">[];
  /** The tracks that were logged on it or fished on into it. */
  tracks: Track[];
  /** Its date, if an entry puts the angler on the water. */
  dayOut?: string;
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
  const days = new Map<number, DayOut>();
  function dayNumbered(number: number): DayOut {
    let out = days.get(number);
    if (!out) days.set(number, (out = { number, catches: [], tracks: [], targets: new Set() }));
    return out;
  }
  const dayDated = memoize((day: string) => dayNumbered(dayNumberOf(day)));
  const voyages: DayOut[][] = [];
  for (const entry of entries) {
    const out = dayDated(entry.day);
    for (const id of entry.speciesIds) out.targets.add(id);
    if (isFromTheWater(entry)) out.dayOut = entry.day;
    if (entry.kind === "tracks") {
      const { effort } = entry.record;
      const voyage = uniq([out.number, ...(effort ? daysFished(effort) : [])]).map(dayNumbered);
      for (const { tracks } of voyage) tracks.push(entry.record);
      voyages.push(voyage);
    } else if (entry.kind === "catches") {
      out.catches.push(entry);
      if (entry.record.otherSpecies) out.targets.add(entry.record.otherSpecies);
    }
  }
  voyages.forEach(shareTargets);
  return [...days.values()];
}

/** A blank day of an overnight track was spent on the species of its other days. */
function shareTargets(voyage: readonly DayOut[]): void {
  for (const blank of voyage.filter(({ targets }) => targets.size === 0)) {
    blank.targets = new Set(voyage.flatMap(({ targets }) => [...targets]));
  }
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
  const tracks = uniq(counted.flatMap((out) => out.tracks));
  return {
    catches,
    stints: listStints(
      tracks,
      catches.map(({ record }) => record),
    ).filter(({ day }) => !skipped.has(day)),
    daysOut: counted.flatMap(({ dayOut }) => dayOut ?? []),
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
