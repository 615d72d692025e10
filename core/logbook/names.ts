import { countBy } from "es-toolkit/array";
import type { SolunarPhase } from "../conditions/almanac";
import type { TidePhase } from "../conditions/tides";
import { counted } from "../format/units";
import { regionAt } from "../geo/regions";
import { type Catch, hasPosition, OBSERVATION_NAMES } from "../records";
import { speciesName } from "../species";
import { tripTitle } from "../trips/planner";
import { keysOf } from "../util/collections";
import type { LogEntry, LogKind } from "./entries";

export const TIDE_NAMES: Record<TidePhase, string> = {
  rising: "Rising",
  slack: "Slack",
  falling: "Falling",
};

export const SOLUNAR_NAMES: Record<SolunarPhase, string> = {
  major: "Major",
  minor: "Minor",
  none: "None",
};

export const OUTCOME_NAMES = { kept: "Kept", released: "Released" };

/** The name of a catch's species: ours where it was caught, or the angler's own. */
export function fishName(fish: Catch): string | undefined {
  if (!fish.speciesId) return fish.otherSpecies;
  return speciesName(fish.speciesId, hasPosition(fish) ? regionAt(fish) : undefined);
}

/** A catch's title: "Albacore × 3", or "Catch" until it has a species. */
export function catchTitle(record: Catch): string {
  const name = fishName(record) ?? "Catch";
  return record.count > 1 ? `${name} × ${record.count}` : name;
}

export function entryTitle({ kind, record }: LogEntry): string {
  switch (kind) {
    case "catches":
      return catchTitle(record);
    case "observations":
      return OBSERVATION_NAMES[record.type];
    case "trips":
      return tripTitle(record);
    case "tracks":
      return record.name;
    case "days":
      return (record.crew ?? record.note) ? "Crew and notes" : "Day on the water";
  }
}

export function countCatches(count: number): string {
  return counted(count, "catch", "catches");
}

const KIND_COUNTERS: Record<LogKind, (count: number) => string> = {
  catches: countCatches,
  observations: (count) => counted(count, "observation"),
  trips: (count) => counted(count, "trip"),
  tracks: (count) => counted(count, "track"),
  days: (count) => counted(count, "note"),
};

/** Counts entries by kind, such as "3 catches" and "1 track". */
export function countEntries(entries: readonly LogEntry[]): string[] {
  const counts = countBy(entries, ({ kind }) => kind);
  return keysOf(KIND_COUNTERS).flatMap((kind) =>
    counts[kind] ? KIND_COUNTERS[kind](counts[kind]) : [],
  );
}
