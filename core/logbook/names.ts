import type { SolunarPhase } from "../conditions/almanac";
import type { TidePhase } from "../conditions/tides";
import { counted } from "../format/units";
import type { Catch } from "../records";
import { SPECIES } from "../species";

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

/** A catch's title: "Albacore × 3", or "Catch" until it has a species. */
export function catchTitle({ speciesId, count }: Catch): string {
  const name = speciesId ? SPECIES[speciesId].name : "Catch";
  return count > 1 ? `${name} × ${count}` : name;
}

export function countCatches(count: number): string {
  return counted(count, "catch", "catches");
}
