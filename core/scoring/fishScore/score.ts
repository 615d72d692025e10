import { sumBy } from "es-toolkit/math";
import { z } from "zod";
import type { SolunarPhase } from "../../conditions/almanac";
import { FACTOR_IDS, type FactorId, type Species } from "../../species";
import { FITS } from "./fits";

export const MIN_FACTORS = 2;
/** The least share of the factors' weight that must have data for a score to be trusted. */
export const MIN_WEIGHT_SHARE = 0.6;
export const SOLUNAR_BONUS: Record<SolunarPhase, number> = { major: 10, minor: 5, none: 0 };

/** What every user may see of a score. */
export const scoreSummarySchema = z.object({
  /** Null is "Insufficient data". */
  score: z.int().min(0).max(100).nullable(),
  factorsUsed: z.int(),
  factorsTotal: z.int(),
  solunarBonus: z.int(),
  /** Why the number should not be trusted, such as "Too cold for albacore". */
  doubt: z.string().nullable(),
});
export type ScoreSummary = z.infer<typeof scoreSummarySchema>;

export interface FactorScore {
  id: FactorId;
  weight: number;
  value: number | null;
  fit: number | null;
}

export interface FishScore extends ScoreSummary {
  factors: FactorScore[];
}

export type FactorValues = Partial<Record<FactorId, number | null>>;

export function weightedFactors(species: Species): FactorId[] {
  return FACTOR_IDS.filter((id) => species.weights[id] > 0);
}

/** The factor without which the others mean little. */
export function leadingFactor(species: Species): FactorId {
  return species.habitat === "surface" ? "temperature" : "depth";
}

export function scoreWater(species: Species, values: FactorValues, phase: SolunarPhase): FishScore {
  const factors = weightedFactors(species).map((id): FactorScore => {
    const value = values[id] ?? null;
    return {
      id,
      weight: species.weights[id],
      value,
      fit: value === null ? null : FITS[id](species, value),
    };
  });
  const known = factors.filter(({ fit }) => fit !== null);
  const knownWeight = sumBy(known, ({ weight }) => weight);
  const isThin = knownWeight < MIN_WEIGHT_SHARE * sumBy(factors, ({ weight }) => weight);
  const solunarBonus = SOLUNAR_BONUS[phase];

  return {
    score: finalScore(weightedPoints(factors), known.length, solunarBonus),
    factorsUsed: known.length,
    factorsTotal: factors.length,
    solunarBonus,
    doubt: leadingDoubt(species, values) ?? (isThin ? "Too little data here" : null),
    factors,
  };
}

/** The weighted mean of the fits that are known, in whole points. */
export function weightedPoints(factors: readonly Pick<FactorScore, "weight" | "fit">[]): number {
  let total = 0;
  let knownWeight = 0;
  for (const { weight, fit } of factors) {
    if (fit === null) continue;
    total += weight * fit;
    knownWeight += weight;
  }
  return knownWeight === 0 ? 0 : Math.round(100 * (total / knownWeight));
}

/** The number that is shown, or null for "Insufficient data". */
export function finalScore(
  points: number,
  factorsUsed: number,
  solunarBonus: number,
): number | null {
  return factorsUsed < MIN_FACTORS ? null : Math.min(100, points + solunarBonus);
}

/** Why the leading factor makes a score doubtful, if it does. */
export function leadingDoubt(species: Species, values: FactorValues): string | null {
  const factor = leadingFactor(species);
  const value = values[factor] ?? null;
  if (value === null) return `No ${factor} here`;
  if (FITS[factor](species, value) > 0) return null;
  const name = species.name.toLowerCase();
  if (factor === "temperature")
    return `Too ${value < species.prefTempMinC ? "cold" : "warm"} for ${name}`;
  const isShallow = species.seabedDepthM && value <= species.seabedDepthM.rise[0];
  return `Too ${isShallow ? "shallow" : "deep"} for ${name}`;
}
