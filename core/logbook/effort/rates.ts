import { range, sumBy } from "es-toolkit/math";
import type { Units } from "../../format/units";
import type { Catch } from "../../records";
import { HOUR_MS, MINUTE_MS, offsetAt } from "../../time";
import { type Bins, binsOf, type Circumstance } from "./bins";
import { waterOfSnapshot } from "./measure";
import type { Stint } from "./stints";

/** The least time over which a rate tells. One fish in five minutes is only luck. */
export const LEAST_TELLING_HOURS = 1;

/** Some fish, and the hours of fishing that gave them. */
export interface Yield {
  fish: number;
  hours: number;
}

export interface BinYield extends Yield {
  /** The bin's number, which for an hour is the hour. */
  index: number;
  label: string;
}

/** Fish by one circumstance. With no hours to divide by it has only counts, and its `hours` are 0. */
export interface Breakdown {
  circumstance: Circumstance;
  basis: "rate" | "count";
  bins: BinYield[];
}

/** A catch with its time zone, as the logbook's entries have them. */
interface DatedCatch {
  record: Catch;
  zone: string;
}

/** Null with no hours. */
export function fishPerHour({ fish, hours }: Yield): number | null {
  return hours > 0 ? fish / hours : null;
}

/** The bins that paid best, which are several in a tie. A short stay's fish count as if they took an hour. */
export function bestBins(bins: readonly BinYield[]): BinYield[] {
  const rankOf = ({ fish, hours }: Yield) => fish / Math.max(hours, LEAST_TELLING_HOURS);
  const best = Math.max(...bins.map(rankOf));
  return bins.filter((bin) => bin.fish > 0 && rankOf(bin) === best);
}

export function sumYields(yields: readonly Yield[]): Yield {
  return { fish: sumBy(yields, ({ fish }) => fish), hours: sumBy(yields, ({ hours }) => hours) };
}

export function sumStints(stints: readonly Stint[]): Yield {
  let [fish, ms] = [0, 0];
  for (const stint of stints) {
    fish += stint.fish;
    ms += stint.end - stint.start;
  }
  return { fish, hours: ms / HOUR_MS };
}

/** Fish and hours in each bin that was fished or, if no stint knows the circumstance, fish by their snapshots. */
export function breakDown(
  circumstance: Circumstance,
  { stints, catches }: { stints: readonly Stint[]; catches: readonly DatedCatch[] },
  units: Units,
): Breakdown {
  const bins = binsOf(circumstance, units);
  const sorted = range(bins.count).map((): Stint[] => []);
  for (const stint of stints) sorted[bins.indexOf(stint[circumstance])]?.push(stint);
  const fished = sorted.flatMap((inBin, index) =>
    inBin.length > 0 ? { index, label: bins.labelOf(index, index), ...sumStints(inBin) } : [],
  );
  if (fished.length > 0) return { circumstance, basis: "rate", bins: fished };

  const read =
    circumstance === "hour"
      ? hourOf
      : ({ record }: DatedCatch) => waterOfSnapshot(record.snapshot)[circumstance];
  return { circumstance, basis: "count", bins: countInBins(bins, catches, read) };
}

/** The fish in each bin that has any. A catch that lacks its value is in none. */
export function countInBins(
  bins: Bins,
  catches: readonly DatedCatch[],
  read: (one: DatedCatch) => number | string | null,
): BinYield[] {
  const counts = range(bins.count).fill(0);
  for (const one of catches) {
    const index = bins.indexOf(read(one));
    if (index >= 0) counts[index] += one.record.count;
  }
  return counts.flatMap((fish, index) =>
    fish > 0 ? { index, label: bins.labelOf(index, index), fish, hours: 0 } : [],
  );
}

function hourOf({ record: { time, isUntimed }, zone }: DatedCatch): number | null {
  return isUntimed ? null : Math.floor((time + offsetAt(time, zone) * MINUTE_MS) / HOUR_MS) % 24;
}
