import { formatMeasure, measure, type Quantity, type Units } from "../../format/units";
import type { FactorId, Species } from "../../species";
import { preferredRange } from "./fits";

export const FACTOR_QUANTITIES: Record<FactorId, Quantity> = {
  temperature: "temperatureC",
  breakDistance: "shortDistanceKm",
  chlorophyll: "chlorophyll",
  depth: "depthM",
  current: "currentKt",
};

/** A factor's preferred range, such as "58.1–64.4 °F" or "over 273 fm". */
export function formatPreferred(species: Species, id: FactorId, units: Units): string {
  const quantity = FACTOR_QUANTITIES[id];
  const { from, to } = preferredRange(species, id);
  if (to === null) return `over ${formatMeasure(quantity, from, units)}`;
  const upper = formatMeasure(quantity, to, units);
  return from === 0 ? `up to ${upper}` : `${measure(quantity, from, units).figure}–${upper}`;
}

/** The water that a species keeps to: its temperatures and, for a bottom fish, its depths. */
export function describeBand(species: Species, units: Units): string {
  const band = formatPreferred(species, "temperature", units);
  if (species.habitat === "surface") return band;
  if (species.habitat === "midwater") return `${band} at depth`;
  return `${band} in ${formatPreferred(species, "depth", units)}`;
}
