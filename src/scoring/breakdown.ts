import { formatMeasure, measure, MISSING, type Quantity, type Units } from "@core/format/units";
import {
  factorPoints,
  type FactorScore,
  preferredRange,
  type ScoreSummary,
} from "@core/scoring/fishScore";
import { type FactorId, type Species, TOTAL_WEIGHT } from "@core/species";
import { sumBy } from "es-toolkit/math";
import { formatBreakDistance } from "./readings";

const FACTORS: Record<FactorId, { name: string; quantity: Quantity }> = {
  temperature: { name: "Temperature", quantity: "temperatureC" },
  breakDistance: { name: "Nearest break", quantity: "shortDistanceKm" },
  chlorophyll: { name: "Chlorophyll", quantity: "chlorophyll" },
  depth: { name: "Depth", quantity: "depthM" },
  current: { name: "Current", quantity: "currentKt" },
};

const NAMES_BY_HABITAT: Record<Species["habitat"], Partial<Record<FactorId, string>>> = {
  surface: {},
  midwater: { temperature: "Temp. at depth" },
  seabed: { temperature: "Seabed temp." },
};

/** Each factor of a score in words: its value, the preferred range and its points. */
export function describeFactors(factors: readonly FactorScore[], species: Species, units: Units) {
  const points = factorPoints(factors);
  const bestBottom = species.basis === "fitted" ? "rough, near survey catches" : "rough";
  return factors.map(({ id, value, fit, weight }, at) => {
    const { name, quantity } = FACTORS[id];
    const isBottom = id === "depth" && species.habitat === "seabed";
    const range = `Best ${formatPreferred(species, id, units)}`;
    return {
      name: NAMES_BY_HABITAT[species.habitat][id] ?? name,
      fit: fit ?? 0,
      value:
        id === "breakDistance"
          ? formatBreakDistance(value, units)
          : formatMeasure(quantity, value, units),
      preferred: isBottom ? `${range}, ${bestBottom}` : range,
      points: `${points[at] ?? MISSING} of ${weight}`,
    };
  });
}

function formatPreferred(species: Species, id: FactorId, units: Units): string {
  const { quantity } = FACTORS[id];
  const { from, to } = preferredRange(species, id);
  if (to === null) return `over ${formatMeasure(quantity, from, units)}`;
  const upper = formatMeasure(quantity, to, units);
  return from === 0 ? `up to ${upper}` : `${measure(quantity, from, units).figure}–${upper}`;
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
