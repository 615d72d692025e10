import { groupBy } from "es-toolkit/array";
import { sum } from "es-toolkit/math";

const NEWTON_STEPS = 10;
/** The pull of each weight toward 0, which keeps a fit steady when its terms are much alike. */
const RIDGE = 1;

export const weightedSum = (terms: number[], weights: number[]) =>
  sum(terms.map((term, at) => term * weights[at]));

export const chanceOf = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));

/** Logistic regression: the weights under which each row's terms best give its outcome's log odds. */
export function fitLogistic(rows: number[][], outcomes: boolean[]): number[] {
  let weights = rows[0].map(() => 0);
  for (let step = 0; step < NEWTON_STEPS; step++) {
    const slope = weights.map((weight) => -RIDGE * weight);
    const curvature = weights.map((_, i) => weights.map((__, j): number => (i === j ? RIDGE : 0)));
    for (const [row, terms] of rows.entries()) {
      const chance = chanceOf(weightedSum(terms, weights));
      terms.forEach((term, i) => {
        slope[i] += term * (Number(outcomes[row]) - chance);
        terms.forEach((other, j) => (curvature[i][j] += term * other * chance * (1 - chance)));
      });
    }
    const change = solve(curvature, slope);
    weights = weights.map((weight, at) => weight + change[at]);
  }
  return weights;
}

/** Solves a positive definite system by elimination. */
function solve(matrix: number[][], totals: number[]): number[] {
  let rows = matrix.map((row, at) => [...row, totals[at]]);
  for (let pivot = 0; pivot < rows.length; pivot++) {
    const unit = rows[pivot].map((value, _, row) => value / row[pivot]);
    rows = rows.map((row, at) =>
      at === pivot ? unit : row.map((value, col) => value - row[pivot] * unit[col]),
    );
  }
  return rows.map((row) => row[totals.length]);
}

/** AUC: the chance that a place with the fish outscores one without. A tie counts as half. */
export function aucOf(places: readonly { score: number; isCaught: boolean }[]): number {
  const ties = Object.values(groupBy(places, ({ score }) => score));
  let [wins, missedBelow] = [0, 0];
  for (const tie of ties.sort(([a], [b]) => a.score - b.score)) {
    const missed = tie.filter(({ isCaught }) => !isCaught).length;
    wins += (tie.length - missed) * (missedBelow + missed / 2);
    missedBelow += missed;
  }
  return wins / ((places.length - missedBelow) * missedBelow);
}
