import { memoize } from "es-toolkit/function";
import { sumBy } from "es-toolkit/math";
import { type DisplayUnit, displayUnit, type Units } from "../format/units";
import type { Catch } from "../records";
import type { SpeciesId } from "../species";
import type { LogEntry } from "./entries";
import { fishName } from "./names";

export function countFish(catches: readonly Pick<Catch, "count">[]): number {
  return sumBy(catches, ({ count }) => count);
}

export interface SpeciesCount {
  speciesId?: SpeciesId;
  /** Undefined for fish that were given no species. */
  name?: string;
  count: number;
  kept: number;
  released: number;
  catches: LogEntry<"catches">[];
}

export const nameSpecies = ({ name }: SpeciesCount) => name ?? "No species";

/** Counts fish by species, most first. A fish with no outcome is neither kept nor released. */
export function countBySpecies(catches: readonly LogEntry<"catches">[]): SpeciesCount[] {
  const counts = new Map<string | undefined, SpeciesCount>();
  for (const entry of catches) {
    const { speciesId, otherSpecies, count, outcome } = entry.record;
    const key = speciesId ?? otherSpecies?.toLowerCase();
    let row = counts.get(key);
    if (!row) {
      const name = fishName(entry.record);
      counts.set(key, (row = { speciesId, name, count: 0, kept: 0, released: 0, catches: [] }));
    }
    row.catches.push(entry);
    row.count += count;
    if (outcome) row[outcome] += count;
  }
  return [...counts.values()].sort((a, b) => b.count - a.count);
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
export function luresByUse(catches: readonly Catch[]) {
  const lures = new Map<string, { label: string; count: number }>();
  const keyOf = memoize(lureKey);
  for (const { lure, count } of catches) {
    if (!lure) continue;
    const total = lures.get(keyOf(lure)) ?? { label: lure, count: 0 };
    total.count += count;
    lures.set(keyOf(lure), total);
  }
  return [...lures.values()].sort((a, b) => b.count - a.count);
}
