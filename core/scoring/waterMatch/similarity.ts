import { sum } from "es-toolkit/math";
import { WATER_VARIABLES, type WaterVariable, type WaterVector } from "./reference";

export const MIN_SHARED_VARIABLES = 3;

const byDifference = (unlike: number) => (a: number, b: number) => (a - b) / unlike;
const byRatio = (unlike: number) => (a: number, b: number) => Math.log(a / b) / Math.log(unlike);

/**
 * The difference at which two waters count as wholly unlike. They are fixed, so that a cell scores
 * the same in every view. Model-labelled, not fitted to catches.
 */
const SCALES: Record<WaterVariable, (a: number, b: number) => number> = {
  sst: byDifference(3),
  chl: byRatio(5),
  clarity: byRatio(3),
  salinity: byDifference(1.5),
  depth: byRatio(10),
};

/** One variable's term of the squared distance, from 0 to 1. Points and maps both compare with it. */
export function squaredDistance(variable: WaterVariable, a: number, b: number): number {
  return Math.min(1, SCALES[variable](a, b) ** 2);
}

export function similarityOf(meanSquaredDistance: number): number {
  return Math.round(100 * (1 - Math.sqrt(meanSquaredDistance)));
}

/**
 * How alike two waters are, from 0 to 100, or null where the two waters share too few variables.
 */
export function waterSimilarity(a: WaterVector, b: WaterVector): number | null {
  const terms = WATER_VARIABLES.flatMap((id) => {
    const [first, second] = [a[id], b[id]];
    return first === null || second === null ? [] : [squaredDistance(id, first, second)];
  });
  return terms.length < MIN_SHARED_VARIABLES ? null : similarityOf(sum(terms) / terms.length);
}

export function canBeMatched(vector: WaterVector): boolean {
  return WATER_VARIABLES.filter((id) => vector[id] !== null).length >= MIN_SHARED_VARIABLES;
}
