import type { Units } from "../../format/units";
import { nearestRegion } from "../../geo/regions";
import {
  type Basin,
  OWN_FACTOR_IDS,
  OWN_RANGE_LIMITS,
  type OwnFactorId,
  type OwnRange,
  SPECIES,
  type SpeciesId,
} from "../../species";
import { clamp } from "../../util/math";
import { binsOf, breakDown, CIRCUMSTANCES } from "../effort";
import type { LogEntry } from "../entries";
import { findPatterns, type Pattern } from "./patterns";
import { selectSpecies } from "./selection";

const CIRCUMSTANCE_OF = { temperature: "sst", chlorophyll: "chlorophyll" } as const;

/** The ranges that a log supports for a species, each with the pattern behind it. */
export type SuggestedRanges = Partial<Record<OwnFactorId, OwnRange & { pattern: Pattern }>>;

/** The temperature and color in which a species has come faster, beyond chance, in one basin. */
export function suggestRanges(
  entries: readonly LogEntry[],
  speciesId: SpeciesId,
  basin: Basin,
  units: Units,
): SuggestedRanges {
  const { habitat, weights } = SPECIES[speciesId];
  // A track knows only the surface, which says nothing of the band of a fish that lives deeper.
  const factors = OWN_FACTOR_IDS.filter(
    (id) => weights[id] > 0 && (id !== "temperature" || habitat === "surface"),
  );
  const suggested: SuggestedRanges = {};
  if (factors.length === 0) return suggested;

  const isElsewhere = ({ kind, record }: LogEntry) =>
    kind === "tracks" && record.start && nearestRegion(record.start).basin !== basin;
  const { stints } = selectSpecies(
    entries.filter((entry) => !isElsewhere(entry)),
    speciesId,
  );
  const breakdowns = CIRCUMSTANCES.map((one) => breakDown(one, { stints, catches: [] }, units));
  const patterns = findPatterns(breakdowns, stints, units);
  for (const id of factors) {
    const pattern = patterns.find(({ circumstance }) => circumstance === CIRCUMSTANCE_OF[id]);
    if (!pattern) continue;
    const { edges } = binsOf(pattern.circumstance, units);
    const [low, high] = [
      edges[pattern.first - 1] ?? -Infinity,
      edges[pattern.last] ?? Infinity,
    ].map((end) => clamp(end, OWN_RANGE_LIMITS[id].low, OWN_RANGE_LIMITS[id].high));
    if (low < high) suggested[id] = { low, high, pattern };
  }
  return suggested;
}
