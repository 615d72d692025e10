import { formatMeasure, MISSING, type Units } from "@core/format/units";
import {
  FACTOR_QUANTITIES,
  factorPoints,
  type FactorScore,
  formatPreferred,
  type ScoreSummary,
} from "@core/scoring/fishScore";
import { type FactorId, type Species, TOTAL_WEIGHT } from "@core/species";
import { sumBy } from "es-toolkit/math";
import { formatBreakDistance } from "./readings";

const FACTOR_NAMES: Record<FactorId, string> = {
  temperature: "Temperature",
  breakDistance: "Nearest break",
  chlorophyll: "Chlorophyll",
  depth: "Depth",
  current: "Current",
};

const NAMES_BY_HABITAT: Record<Species["habitat"], Partial<Record<FactorId, string>>> = {
  surface: {},
  midwater: { temperature: "Temp. at depth" },
  seabed: { temperature: "Seabed temp." },
};

/** Each factor of a score in words: its value, the preferred range and its points. */
export function describeFactors(factors: readonly FactorScore[], species: Species, units: Units) {
  const points = factorPoints(factors);
  const bestBottom = species.basis === "surveyed" ? "rough, near survey catches" : "rough";
  return factors.map(({ id, value, fit, weight }, at) => {
    const isBottom = id === "depth" && species.habitat === "seabed";
    const range = `Best ${formatPreferred(species, id, units)}`;
    return {
      name: NAMES_BY_HABITAT[species.habitat][id] ?? FACTOR_NAMES[id],
      fit: fit ?? 0,
      value:
        id === "breakDistance"
          ? formatBreakDistance(value, units)
          : formatMeasure(FACTOR_QUANTITIES[id], value, units),
      preferred: isBottom ? `${range}, ${bestBottom}` : range,
      points: `${points[at] ?? MISSING} of ${weight}`,
    };
  });
}

/** The sum under the factors, as in "72 + 10 for feeding = 82 of 100". */
export function describeTotal(
  factors: readonly FactorScore[],
  { lowScore, solunarBonus }: ScoreSummary,
): string {
  const total = `${lowScore} of ${TOTAL_WEIGHT}`;
  if (solunarBonus === 0) return total;
  const earned = sumBy(factorPoints(factors), (points) => points ?? 0);
  const sum = `${earned} + ${solunarBonus} for feeding`;
  return earned + solunarBonus > TOTAL_WEIGHT
    ? `${sum}, capped at ${lowScore}`
    : `${sum} = ${total}`;
}
