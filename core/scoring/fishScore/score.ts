import { sum, sumBy } from "es-toolkit/math";
import { z } from "zod";
import type { SolunarPhase } from "../../conditions/almanac";
import {
  describeOutOfRange,
  FACTOR_IDS,
  type FactorId,
  type Species,
  TOTAL_WEIGHT,
} from "../../species";
import { FITS } from "./fits";

const MIN_FACTORS = 2;
/** What stands in place of a score that has too few factors. */
export const NO_SCORE = "Insufficient data";
/** The least share of the factors' weight that must have data for a score to be trusted. */
export const MIN_WEIGHT_SHARE = 0.6;
export const SOLUNAR_BONUS: Record<SolunarPhase, number> = { major: 10, minor: 5, none: 0 };

/** What every user may see of a score. */
export const scoreSummarySchema = z.object({
  /** Null is "Insufficient data", or a species outside its range. */
  score: z.int().min(0).max(100).nullable(),
  /**
   * The score if every missing factor earned nothing. Verdicts, colors and rankings go by this, so
   * that missing data never makes the best water.
   */
  lowScore: z.int().min(0).max(100).nullable(),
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

/** What a score says besides its number. */
export interface Verdict extends Pick<ScoreSummary, "factorsUsed" | "doubt"> {
  /** The share of the factors' weight that has data. */
  knownShare: number;
}

export interface FishScore extends ScoreSummary, Verdict {
  factors: FactorScore[];
}

/** Each factor's value. `bottom` is the bottom's rating, which is a bottom fish's depth fit. */
export type FactorValues = Partial<Record<FactorId | "bottom", number | null>>;

export function weightedFactors(species: Species): FactorId[] {
  return FACTOR_IDS.filter((id) => species.weights[id] > 0);
}

/** The factor without which the others mean little. */
export function leadingFactor(species: Species): FactorId {
  return species.habitat === "surface" ? "temperature" : "depth";
}

function fitOf(species: Species, id: FactorId, values: FactorValues): number | null {
  const value = values[id] ?? null;
  if (value === null) return null;
  return (id === "depth" ? values.bottom : null) ?? FITS[id](species, value);
}

export function scoreWater(species: Species, values: FactorValues, phase: SolunarPhase): FishScore {
  const factors = weightedFactors(species).map((id): FactorScore => ({
    id,
    weight: species.weights[id],
    value: values[id] ?? null,
    fit: fitOf(species, id, values),
  }));
  const known = factors.filter(({ fit }) => fit !== null);
  const knownWeight = sumBy(known, ({ weight }) => weight);
  const verdict = verdictOn(known.length, knownWeight, leadingDoubt(species, values));
  const { factorsUsed, knownShare, doubt } = verdict;
  const solunarBonus = SOLUNAR_BONUS[phase];
  const { score, lowScore } = finalScores(weightedPoints(factors), verdict, solunarBonus);
  const factorsTotal = factors.length;
  // Spreading the parts would take longer than scoring them, and a survey scores thousands of points.
  return { score, lowScore, factorsUsed, knownShare, doubt, factorsTotal, solunarBonus, factors };
}

/** The verdict on a score with so many known factors of this total weight, given its leading factor's doubt. */
export function verdictOn(factorsUsed: number, knownWeight: number, doubt: string | null): Verdict {
  const knownShare = knownWeight / TOTAL_WEIGHT;
  const isThin = knownShare < MIN_WEIGHT_SHARE;
  return { factorsUsed, knownShare, doubt: doubt ?? (isThin ? "Too little data here" : null) };
}

/** The weighted mean of the fits that are known, in whole points. */
function weightedPoints(factors: readonly Pick<FactorScore, "weight" | "fit">[]): number {
  let total = 0;
  let knownWeight = 0;
  for (const { weight, fit } of factors) {
    if (fit === null) continue;
    total += weight * fit;
    knownWeight += weight;
  }
  return meanPoints(total, knownWeight);
}

/** `weightedPoints`, from the sum of the known factors' weighted fits and the sum of their weights. */
export function meanPoints(total: number, knownWeight: number): number {
  return knownWeight === 0 ? 0 : Math.round(100 * (total / knownWeight));
}

/** The score and its low end, from the weighted mean of the known factors. */
export function finalScores(
  points: number,
  { factorsUsed, knownShare }: Omit<Verdict, "doubt">,
  solunarBonus: number,
): Pick<ScoreSummary, "score" | "lowScore"> {
  if (factorsUsed < MIN_FACTORS) return { score: null, lowScore: null };
  return {
    score: Math.min(100, points + solunarBonus),
    lowScore: Math.min(100, Math.round(points * knownShare) + solunarBonus),
  };
}

/** The least share of the weight that so many factors hold, for a saved score that names no share. */
export function leastKnownShare(species: Species, factorsUsed: number): number {
  const weights = weightedFactors(species).map((id) => species.weights[id]);
  return sum(weights.sort((a, b) => a - b).slice(0, factorsUsed)) / TOTAL_WEIGHT;
}

/** Each factor's whole points, null for a gap. They add up to the low end before its bonus. */
export function factorPoints(factors: readonly FactorScore[]): (number | null)[] {
  const exact = factors.map(({ weight, fit }) => weight * (fit ?? 0));
  const points = exact.map(Math.floor);
  const known = [...factors.keys()].filter((at) => factors[at].fit !== null);
  const knownShare = sumBy(known, (at) => factors[at].weight) / TOTAL_WEIGHT;
  const spare = Math.round(weightedPoints(factors) * knownShare) - sum(points);
  const remainderOf = (at: number) => exact[at] - points[at];
  const roundedUp = known.sort((a, b) => remainderOf(b) - remainderOf(a)).slice(0, spare);
  return factors.map(({ fit }, at) =>
    fit === null ? null : points[at] + Number(roundedUp.includes(at)),
  );
}

/** Why the species' range or its leading factor makes a score doubtful, if either does. */
export function leadingDoubt(species: Species, values: FactorValues): string | null {
  if (species.scarcity === "absent") return describeOutOfRange(species);
  const factor = leadingFactor(species);
  const value = values[factor] ?? null;
  if (value === null) return `No ${factor} here`;
  if (fitOf(species, factor, values) !== 0) return null;
  const name = species.name.toLowerCase();
  if (factor === "temperature")
    return `Too ${value < species.prefTempMinC ? "cold" : "warm"} for ${name}`;
  const isShallow = species.seabedDepthM && value < species.seabedDepthM.peak;
  return `Too ${isShallow ? "shallow" : "deep"} for ${name}`;
}
