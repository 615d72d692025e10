import { NO_BREAK_NEAR_KM } from "../../ocean/layers";
import {
  type FactorId,
  fitPreference,
  fitTemperature,
  type Preference,
  type Species,
} from "../../species";
import { ramp } from "../../util/math";

const ON_THE_BREAK_KM = 1;
/** The step in which a heatmap holds speeds. A point rounds to it too, so that both earn alike. */
const CURRENT_STEP_KT = 0.005;

/**
 * The current in which the gear fishes well. A little covers more ground than none, and a sinker
 * loses the bottom long before a troll fails.
 */
const CURRENT_KT: Record<Species["method"], Preference> = {
  troll: { rise: [0, 0], peak: 0.4, fall: [1, 2.5] },
  drift: { rise: [0, 0], peak: 0.3, fall: [0.6, 1.5] },
};

const PREFERENCES = {
  chlorophyll: ({ chlorophyll }: Species) => chlorophyll,
  depth: ({ seabedDepthM }: Species) => seabedDepthM,
  current: ({ method }: Species) => CURRENT_KT[method],
};

const fitCurrent = peakedFit("current");

/**
 * How well a value suits a species, from 0 to 1. Points and heatmaps both score with these. For a
 * bottom fish, the bottom's rating takes the place of the depth fit.
 */
export const FITS: Record<FactorId, (species: Species, value: number) => number> = {
  temperature: fitTemperature,
  breakDistance: (_, km) => ramp(km, NO_BREAK_NEAR_KM, ON_THE_BREAK_KM),
  chlorophyll: peakedFit("chlorophyll", Math.log10),
  depth: peakedFit("depth"),
  current: (species, knots) =>
    fitCurrent(species, Math.round(knots / CURRENT_STEP_KT) * CURRENT_STEP_KT),
};

/** A fit that moves in whole points of the score, which keeps score tiles small. */
function peakedFit(id: keyof typeof PREFERENCES, scale?: (x: number) => number) {
  return (species: Species, value: number) => {
    const preference = PREFERENCES[id](species);
    const weight = species.weights[id];
    return preference ? Math.round(weight * fitPreference(preference, value, scale)) / weight : 0;
  };
}

/** The values of a weighted factor that a species prefers. `to` is null if there is no upper limit. */
export function preferredRange(
  species: Species,
  id: FactorId,
): { from: number; to: number | null } {
  if (id === "temperature") return { from: species.prefTempMinC, to: species.prefTempMaxC };
  if (id === "breakDistance") return { from: 0, to: ON_THE_BREAK_KM };
  const { rise, fall } = PREFERENCES[id](species)!;
  return { from: rise[1], to: fall?.[0] ?? null };
}
