import { orderBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import type { Units } from "../../format/units";
import type { DayRange } from "../dayRange";
import {
  binsOf,
  type BinYield,
  type Breakdown,
  breakDown,
  CIRCUMSTANCES,
  countInBins,
} from "../effort";
import type { LogEntry, LogFilter } from "../entries";
import { countBySpecies, hookUnits, luresByUse, type SpeciesCount } from "../catches";
import { findPatterns, type Pattern } from "./patterns";
import { selectDays, selectSpecies } from "./selection";
import {
  compareYears,
  daysWithin,
  type DayTotal,
  rangeOfDays,
  sumDays,
  totalByDay,
  type Totals,
  type YearComparison,
} from "./totals";

const BEST_DAYS = 3;
const MOST_LURES = 6;

/** One species' fish, and the catches that are its personal bests. */
interface SpeciesTotal extends SpeciesCount {
  /** How many of its catches have a weight or a length. */
  measured: number;
  heaviest?: LogEntry<"catches">;
  longest?: LogEntry<"catches">;
}

export interface Season {
  catches: LogEntry<"catches">[];
  /** Its first and last day on the water. */
  dates: DayRange | null;
  totals: Totals;
  /** Most fish first. */
  species: SpeciesTotal[];
  bestDays: DayTotal[];
  years: YearComparison;
  breakdowns: Breakdown[];
  patterns: Pattern[];
  /** Always counts, since a track does not know what was on the line, or how deep. */
  lures: BinYield[];
  hookDepths: BinYield[];
}

export function summarizeSeason(
  entries: readonly LogEntry[],
  { speciesId, days: dates }: LogFilter,
  { units, today }: { units: Units; today: string },
): Season {
  const ever = selectSpecies(entries, speciesId);
  const fishing = dates ? selectDays(ever, dates) : ever;
  const { catches, stints } = fishing;
  const everyDay = totalByDay(ever);
  const days = dates ? daysWithin(everyDay, dates) : everyDay;
  const breakdowns = CIRCUMSTANCES.map((circumstance) => breakDown(circumstance, fishing, units));
  const withFish = days.filter(({ fish }) => fish > 0);
  const hookBins = binsOf("depthM", hookUnits(units));
  return {
    catches,
    dates: rangeOfDays(days),
    totals: sumDays(days),
    species: countBySpecies(catches).map(withPersonalBests),
    bestDays: orderBy(withFish, ["fish", "day"], ["desc", "desc"]).slice(0, BEST_DAYS),
    years: compareYears(everyDay, today, dates),
    breakdowns,
    patterns: findPatterns(breakdowns, stints, units),
    lures: countByLure(catches),
    hookDepths: countInBins(hookBins, catches, ({ record }) => record.depthM ?? null),
  };
}

function withPersonalBests(species: SpeciesCount): SpeciesTotal {
  const total: SpeciesTotal = { ...species, measured: 0 };
  for (const entry of species.catches) {
    const { weightKg = 0, lengthCm = 0 } = entry.record;
    if (weightKg + lengthCm > 0) total.measured++;
    if (weightKg > (total.heaviest?.record.weightKg ?? 0)) total.heaviest = entry;
    if (lengthCm > (total.longest?.record.lengthCm ?? 0)) total.longest = entry;
  }
  return total;
}

function countByLure(catches: readonly LogEntry<"catches">[]): BinYield[] {
  const lures = luresByUse(catches.map(({ record }) => record));
  if (lures.length > MOST_LURES) {
    const rest = lures.splice(MOST_LURES - 1);
    lures.push({ label: "All others", count: sumBy(rest, ({ count }) => count) });
  }
  return lures.map(({ label, count }, index) => ({ index, label, fish: count, hours: 0 }));
}
