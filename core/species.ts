import { z } from "zod";
import { lerp, ramp } from "./util/math";

export const SPECIES_IDS = [
  "albacore",
  "coho",
  "chinook",
  "halibut",
  "lingcod",
  "rockfish",
  "shelfRockfish",
  "bluefin",
  "yellowfin",
  "yellowtail",
  "dorado",
] as const;
export const speciesIdSchema = z.enum(SPECIES_IDS);
export type SpeciesId = z.infer<typeof speciesIdSchema>;

export const FACTOR_IDS = [
  "temperature",
  "breakDistance",
  "chlorophyll",
  "depth",
  "current",
] as const;
export const factorIdSchema = z.enum(FACTOR_IDS);
export type FactorId = z.infer<typeof factorIdSchema>;

/**
 * A fit that climbs over `rise`, is best at `peak` and, where there is an upper limit, drops to 0
 * over `fall`. The preferred range lies between `rise` and `fall`.
 */
const preferenceSchema = z.object({
  rise: z.tuple([z.number(), z.number()]),
  peak: z.number(),
  fall: z.tuple([z.number(), z.number()]).optional(),
});
export type Preference = z.infer<typeof preferenceSchema>;

/** The fit at both ends of a preferred range. */
const EDGE_FIT = 0.8;
/** With no upper limit, the fit eases back to `EDGE_FIT` by this many times the peak. */
const OPEN_END_PEAKS = 3;

/** How well a value suits a preference, from 0 to 1. */
export function fitPreference(
  { rise, peak, fall }: Preference,
  value: number,
  scale = (x: number) => x,
): number {
  const between = (from: number, to: number) => ramp(scale(value), scale(from), scale(to));
  if (value < rise[1]) return EDGE_FIT * between(rise[0], rise[1]);
  if (fall && value > fall[0]) return EDGE_FIT * between(fall[1], fall[0]);
  const edge = value < peak ? rise[1] : (fall?.[0] ?? OPEN_END_PEAKS * peak);
  return lerp(EDGE_FIT, 1, between(edge, peak));
}

export const speciesSchema = z.object({
  id: speciesIdSchema,
  name: z.string(),
  /** Which fish it stands for, where the name alone does not say. */
  detail: z.string().optional(),
  /** The species whose closures apply to it, where the law does not tell the two apart. */
  regulatedAs: speciesIdSchema.optional(),
  /** Whether its score is fitted to catches, a rule of thumb checked against them, or only a rule. */
  basis: z.enum(["fitted", "checked", "rule"]),
  prefTempMinC: z.number(),
  prefTempMaxC: z.number(),
  /** Where the temperature band applies. In midwater that is `prefDepthM`, or a shallower seabed. */
  habitat: z.enum(["surface", "midwater", "seabed"]),
  prefDepthM: z.literal([10, 30, 50, 100, 200]).optional(),
  /** In mg/m³. */
  chlorophyll: preferenceSchema.required().optional(),
  seabedDepthM: preferenceSchema.optional(),
  method: z.enum(["troll", "drift"]),
  weights: z.record(factorIdSchema, z.number().min(0)),
});
export type Species = z.infer<typeof speciesSchema> & {
  /** Set when any of its ranges is the angler's own. A score from it must say so. */
  isMyWater?: true;
};

/** What every species' weights add up to, so that a weight is the points that its factor can earn. */
export const TOTAL_WEIGHT = 100;

const weights = (
  temperature: number,
  breakDistance: number,
  chlorophyll: number,
  depth: number,
  current: number,
) => ({ temperature, breakDistance, chlorophyll, depth, current });

/**
 * Each species' preferences. They are model-labelled, and corrected where real catches contradict
 * them (see docs/fishscore.md). The fitted numbers are in `core/ocean/bottom`.
 */
export const SPECIES: Record<SpeciesId, Species> = {
  albacore: {
    id: "albacore",
    name: "Albacore",
    basis: "rule",
    prefTempMinC: 14.5,
    prefTempMaxC: 18,
    habitat: "surface",
    chlorophyll: { rise: [0.03, 0.1], peak: 0.25, fall: [0.4, 1.2] },
    seabedDepthM: { rise: [100, 500], peak: 1200 },
    method: "troll",
    weights: weights(35, 25, 25, 10, 5),
  },
  coho: {
    id: "coho",
    name: "Coho",
    basis: "rule",
    prefTempMinC: 11,
    prefTempMaxC: 14.5,
    habitat: "surface",
    chlorophyll: { rise: [0.2, 1], peak: 3, fall: [8, 30] },
    seabedDepthM: { rise: [10, 40], peak: 90, fall: [180, 600] },
    method: "troll",
    weights: weights(30, 20, 20, 20, 10),
  },
  chinook: {
    id: "chinook",
    name: "Chinook",
    basis: "checked",
    prefTempMinC: 9,
    prefTempMaxC: 12,
    habitat: "midwater",
    prefDepthM: 30,
    chlorophyll: { rise: [0.3, 1.5], peak: 3, fall: [10, 40] },
    seabedDepthM: { rise: [5, 20], peak: 60, fall: [100, 250] },
    method: "troll",
    weights: weights(30, 10, 20, 30, 10),
  },
  halibut: {
    id: "halibut",
    name: "Halibut",
    basis: "fitted",
    prefTempMinC: 3,
    prefTempMaxC: 8,
    habitat: "seabed",
    seabedDepthM: { rise: [15, 40], peak: 110, fall: [275, 500] },
    method: "drift",
    weights: weights(5, 0, 0, 70, 25),
  },
  lingcod: {
    id: "lingcod",
    name: "Lingcod",
    basis: "fitted",
    prefTempMinC: 6,
    prefTempMaxC: 12,
    habitat: "seabed",
    seabedDepthM: { rise: [3, 10], peak: 110, fall: [220, 420] },
    method: "drift",
    weights: weights(5, 0, 0, 70, 25),
  },
  rockfish: {
    id: "rockfish",
    name: "Rockfish",
    detail: "Nearshore, such as black and blue",
    basis: "rule",
    prefTempMinC: 7,
    prefTempMaxC: 13,
    habitat: "seabed",
    seabedDepthM: { rise: [2, 8], peak: 22, fall: [55, 150] },
    method: "drift",
    weights: weights(5, 0, 0, 70, 25),
  },
  shelfRockfish: {
    id: "shelfRockfish",
    name: "Shelf rockfish",
    detail: "Canary, yellowtail and widow",
    regulatedAs: "rockfish",
    basis: "fitted",
    prefTempMinC: 6,
    prefTempMaxC: 10,
    habitat: "seabed",
    seabedDepthM: { rise: [25, 55], peak: 160, fall: [250, 420] },
    method: "drift",
    weights: weights(5, 0, 0, 70, 25),
  },
  bluefin: {
    id: "bluefin",
    name: "Bluefin",
    basis: "checked",
    prefTempMinC: 15.5,
    prefTempMaxC: 21,
    habitat: "surface",
    chlorophyll: { rise: [0.05, 0.15], peak: 0.4, fall: [1, 3] },
    seabedDepthM: { rise: [50, 200], peak: 800 },
    method: "troll",
    weights: weights(30, 25, 25, 10, 10),
  },
  yellowfin: {
    id: "yellowfin",
    name: "Yellowfin",
    basis: "checked",
    prefTempMinC: 21,
    prefTempMaxC: 29,
    habitat: "surface",
    chlorophyll: { rise: [0.02, 0.08], peak: 0.18, fall: [0.4, 1] },
    seabedDepthM: { rise: [100, 500], peak: 1200 },
    method: "troll",
    weights: weights(40, 20, 25, 10, 5),
  },
  yellowtail: {
    id: "yellowtail",
    name: "Yellowtail",
    basis: "rule",
    prefTempMinC: 17,
    prefTempMaxC: 22,
    habitat: "surface",
    chlorophyll: { rise: [0.05, 0.2], peak: 0.6, fall: [2, 6] },
    method: "troll",
    weights: weights(45, 20, 20, 0, 15),
  },
  dorado: {
    id: "dorado",
    name: "Dorado",
    basis: "rule",
    prefTempMinC: 19,
    prefTempMaxC: 28,
    habitat: "surface",
    chlorophyll: { rise: [0.01, 0.03], peak: 0.1, fall: [0.2, 0.6] },
    seabedDepthM: { rise: [30, 100], peak: 800 },
    method: "troll",
    weights: weights(45, 20, 25, 5, 5),
  },
};

/** The factors that an angler can give a range of their own. */
export const OWN_FACTOR_IDS = ["temperature", "chlorophyll"] as const;
export type OwnFactorId = (typeof OWN_FACTOR_IDS)[number];

/** The widest range that an angler can set: in °C, and in mg/m³. */
export const OWN_RANGE_LIMITS: Record<OwnFactorId, OwnRange> = {
  temperature: { low: 0, high: 35 },
  chlorophyll: { low: 0.01, high: 50 },
};

export interface OwnRange {
  low: number;
  high: number;
}

function ownRangeSchema(id: OwnFactorId) {
  const end = z.number().min(OWN_RANGE_LIMITS[id].low).max(OWN_RANGE_LIMITS[id].high);
  return z
    .object({ low: end, high: end })
    .refine(({ low, high }) => low < high, "A range must end above its start");
}

/** An angler's own ranges for one species. One that is left out stays standard. */
export const ownRangesSchema = z.object({
  temperature: ownRangeSchema("temperature").optional(),
  chlorophyll: ownRangeSchema("chlorophyll").optional(),
});
export type OwnRanges = z.infer<typeof ownRangesSchema>;

const MAX_MY_WATER_SPECIES = 60;

/**
 * My water: an angler's own ranges, by species id. Any id is allowed, so that this version keeps
 * the ranges of a species that only a later one knows.
 */
export const myWaterSchema = z
  .record(z.string().regex(/^[a-z][a-zA-Z]{0,39}$/), ownRangesSchema)
  .refine((all) => Object.keys(all).length <= MAX_MY_WATER_SPECIES, "Too many species");
export type MyWater = z.infer<typeof myWaterSchema>;

/** The label on every score that uses the angler's own ranges. */
export const MY_WATER = "My water";

/** What makes one species score differently for different anglers. */
export interface SpeciesContext {
  /** Leave it out for anyone without Pro. */
  myWater?: MyWater;
}

/** The parameters that score a species. Whatever scores, or shows a range, gets them from here. */
export function resolveSpecies(id: SpeciesId, { myWater }: SpeciesContext = {}): Species {
  const standard = SPECIES[id];
  const { temperature, chlorophyll } = myWater?.[id] ?? {};
  const color = chlorophyll && standard.chlorophyll && moveOnto(chlorophyll, standard.chlorophyll);
  if (!temperature && !color) return standard;
  return {
    ...standard,
    ...(temperature && { prefTempMinC: temperature.low, prefTempMaxC: temperature.high }),
    ...(color && { chlorophyll: color }),
    isMyWater: true,
  };
}

/** A preference with another preferred range, and the same shape on a log scale. */
function moveOnto({ low, high }: OwnRange, { rise, peak, fall }: Required<Preference>) {
  const peakShare = ramp(Math.log(peak), Math.log(rise[1]), Math.log(fall[0]));
  return {
    rise: [(low * rise[0]) / rise[1], low],
    peak: low * (high / low) ** peakShare,
    fall: [high, (high * fall[1]) / fall[0]],
  } satisfies Preference;
}
