import type { SolunarPhase } from "../conditions/almanac";
import type { TidePhase } from "../conditions/tides";
import { counted } from "../format/units";
import { type Catch, OBSERVATION_NAMES } from "../records";
import { SPECIES } from "../species";
import { tripTitle } from "../trips/planner";
import type { LogEntry } from "./entries";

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

/** The name of a catch's species, ours or the angler's own. */
export function fishName({ speciesId, otherSpecies }: Catch): string | undefined {
  return speciesId ? SPECIES[speciesId].name : otherSpecies;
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
      return "Crew and notes";
  }
}

export function countCatches(count: number): string {
  return counted(count, "catch", "catches");
}
