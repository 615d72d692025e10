import { NO_BREAK_NEAR_KM } from "../../ocean/layers";
import type { FactorId, Preference, Species } from "../../species";
import { ramp } from "../../util/math";

const TEMPERATURE_MARGIN_C = 3;
const ON_THE_BREAK_KM = 1;

/** How much current still lets the gear fish; a sinker loses the bottom long before a troll fails. */
const CURRENT_LIMITS_KT = {
  troll: { easy: 1, unfishable: 2.5 },
  drift: { easy: 0.5, unfishable: 1.5 },
};

/** How well a value suits a species, from 0 to 1. Points and heatmaps both score with these. */
export const FITS: Record<FactorId, (species: Species, value: number) => number> = {
  temperature: ({ prefTempMinC: low, prefTempMaxC: high }, celsius) =>
    fitPreference(
      { rise: [low - TEMPERATURE_MARGIN_C, low], fall: [high, high + TEMPERATURE_MARGIN_C] },
      celsius,
    ),
  breakDistance: (_, km) => ramp(km, NO_BREAK_NEAR_KM, ON_THE_BREAK_KM),
  chlorophyll: ({ chlorophyll }, value) => fitPreference(chlorophyll, value, Math.log10),
  depth: ({ seabedDepthM }, meters) => fitPreference(seabedDepthM, meters),
  current: ({ method }, knots) =>
    ramp(knots, CURRENT_LIMITS_KT[method].unfishable, CURRENT_LIMITS_KT[method].easy),
};

function fitPreference(
  preference: Preference | undefined,
  value: number,
  scale = (x: number) => x,
): number {
  if (!preference) return 0;
  const { rise, fall } = preference;
  const rising = ramp(scale(value), scale(rise[0]), scale(rise[1]));
  return fall ? Math.min(rising, ramp(scale(value), scale(fall[1]), scale(fall[0]))) : rising;
}
