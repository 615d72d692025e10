import { maxBy, minBy } from "es-toolkit/array";
import { sum, sumBy } from "es-toolkit/math";
import { type DisplayUnit, displayUnit, formatNumber, type Units } from "../format/units";
import type { Catch } from "../records";
import { SPECIES_IDS, type SpeciesId } from "../species";
import { keysOf } from "../util/collections";
import { SOLUNAR_NAMES, TIDE_NAMES } from "./names";

const MAX_BARS = 6;
const BAND_WIDTHS = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000];
const WIDEST_BAND = 10_000;

export interface Bar {
  label: string;
  /** The number of fish, not of entries. */
  count: number;
}

/** One bar chart. A catch that lacks its value is in none of the bars. */
export interface Tally {
  title: string;
  bars: Bar[];
}

type Reader<Value> = (one: Catch) => Value | null | undefined;

export function countFish(catches: readonly Pick<Catch, "count">[]): number {
  return sumBy(catches, ({ count }) => count);
}

/** The species that have been caught, the one with the most fish first. */
export function caughtSpecies(catches: readonly Catch[]): SpeciesId[] {
  return SPECIES_IDS.map((id) => ({
    id,
    count: countFish(catches.filter((one) => one.speciesId === id)),
  }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .map(({ id }) => id);
}

export function whatWorked(catches: readonly Catch[], units: Units): Tally[] {
  const degrees = displayUnit("temperatureC", units);
  const depth = displayUnit("depthM", units);
  const bars = {
    "Water temperature": inBands(catches, degrees, ({ snapshot }) => snapshot.sst),
    "Water depth": inBands(catches, depth, ({ snapshot }) => snapshot.depthM),
    "Hooked at": inBands(catches, hookDepthUnit(units), ({ depthM }) => depthM),
    Tide: byName(catches, TIDE_NAMES, ({ snapshot }) => snapshot.tidePhase),
    "Solunar period": byName(catches, SOLUNAR_NAMES, ({ snapshot }) => snapshot.solunarPhase),
    Lure: withRestTogether(luresByUse(catches)),
  };
  return keysOf(bars).map((title) => ({ title, bars: bars[title] }));
}

/**
 * The units for a hook's depth. Line counters and downriggers read in feet, even on a boat that
 * sounds in fathoms.
 */
export function hookUnits(units: Units): Units {
  return units.depth === "fathoms" ? { ...units, depth: "feet" } : units;
}

export function hookDepthUnit(units: Units): DisplayUnit {
  return displayUnit("depthM", hookUnits(units));
}

/** What identifies a lure. Spellings that differ only in case or spacing are one lure. */
export function lureKey(lure: string): string {
  return lure.toLowerCase().replace(/\s+/g, " ");
}

/** Counts fish by lure, most first. */
export function luresByUse(catches: readonly Catch[]): Bar[] {
  const bars = new Map<string, Bar>();
  for (const { lure, count } of catches) {
    if (!lure) continue;
    const key = lureKey(lure);
    const bar = bars.get(key) ?? { label: lure, count: 0 };
    bar.count += count;
    bars.set(key, bar);
  }
  return [...bars.values()].sort((a, b) => b.count - a.count);
}

function withRestTogether(bars: Bar[]): Bar[] {
  if (bars.length <= MAX_BARS) return bars;
  const rest = sum(bars.slice(MAX_BARS - 1).map(({ count }) => count));
  return [...bars.slice(0, MAX_BARS - 1), { label: "All others", count: rest }];
}

function byName<Key extends string>(
  catches: readonly Catch[],
  names: Record<Key, string>,
  read: Reader<Key>,
): Bar[] {
  if (!catches.some(read)) return [];
  return keysOf(names).map((key) => ({
    label: names[key],
    count: countFish(catches.filter((one) => read(one) === key)),
  }));
}

/**
 * Counts fish in even bands with round edges. A value counts as it is shown, so 59.96° lies in the
 * band from 60°.
 */
function inBands(catches: readonly Catch[], unit: DisplayUnit, read: Reader<number>): Bar[] {
  const known = catches.flatMap((one) => {
    const stored = read(one) ?? null;
    if (stored === null) return [];
    return { value: Number(unit.fromStored(stored).toFixed(unit.decimals)), count: one.count };
  });
  if (known.length === 0) return [];
  const least = minBy(known, ({ value }) => value)!.value;
  const most = maxBy(known, ({ value }) => value)!.value;
  const bandsAt = (width: number) => Math.floor(most / width) - Math.floor(least / width) + 1;
  const width = BAND_WIDTHS.find((candidate) => bandsAt(candidate) <= MAX_BARS) ?? WIDEST_BAND;

  return Array.from({ length: Math.min(bandsAt(width), MAX_BARS) }, (_, index) => {
    const from = (Math.floor(least / width) + index) * width;
    return {
      label: `${formatNumber(from, 0)}–${formatNumber(from + width, 0)} ${unit.symbol}`,
      count: countFish(known.filter(({ value }) => value >= from && value < from + width)),
    };
  });
}
