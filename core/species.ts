import { z } from "zod";

export const SPECIES_IDS = [
  "albacore",
  "coho",
  "chinook",
  "halibut",
  "lingcod",
  "rockfish",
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

/** A fit that climbs from 0 to 1 over `rise` and, where there is an upper limit, drops over `fall`. */
const preferenceSchema = z.object({
  rise: z.tuple([z.number(), z.number()]),
  fall: z.tuple([z.number(), z.number()]).optional(),
});
export type Preference = z.infer<typeof preferenceSchema>;

export const speciesSchema = z.object({
  id: speciesIdSchema,
  name: z.string(),
  prefTempMinC: z.number(),
  prefTempMaxC: z.number(),
  /** Where the temperature band applies. In midwater that is `prefDepthM`, or a shallower seabed. */
  habitat: z.enum(["surface", "midwater", "seabed"]),
  prefDepthM: z.literal([10, 30, 50, 100, 200]).optional(),
  /** In mg/m³. */
  chlorophyll: preferenceSchema.optional(),
  seabedDepthM: preferenceSchema.optional(),
  method: z.enum(["troll", "drift"]),
  weights: z.record(factorIdSchema, z.number().min(0)),
});
export type Species = z.infer<typeof speciesSchema>;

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
 * Each species' preferences. Model-labelled starting values: neither fitted to catches nor reviewed
 * by a biologist.
 */
export const SPECIES: Record<SpeciesId, Species> = {
  albacore: {
    id: "albacore",
    name: "Albacore",
    prefTempMinC: 14.5,
    prefTempMaxC: 18,
    habitat: "surface",
    chlorophyll: { rise: [0.03, 0.1], fall: [0.4, 1.2] },
    seabedDepthM: { rise: [100, 500] },
    method: "troll",
    weights: weights(35, 25, 25, 10, 5),
  },
  coho: {
    id: "coho",
    name: "Coho",
    prefTempMinC: 11,
    prefTempMaxC: 14.5,
    habitat: "surface",
    chlorophyll: { rise: [0.2, 1], fall: [8, 30] },
    seabedDepthM: { rise: [10, 40], fall: [180, 600] },
    method: "troll",
    weights: weights(30, 20, 20, 20, 10),
  },
  chinook: {
    id: "chinook",
    name: "Chinook",
    prefTempMinC: 9,
    prefTempMaxC: 12,
    habitat: "midwater",
    prefDepthM: 30,
    chlorophyll: { rise: [0.3, 1.5], fall: [10, 40] },
    seabedDepthM: { rise: [5, 20], fall: [120, 300] },
    method: "troll",
    weights: weights(30, 10, 20, 30, 10),
  },
  halibut: {
    id: "halibut",
    name: "Halibut",
    prefTempMinC: 3,
    prefTempMaxC: 8,
    habitat: "seabed",
    seabedDepthM: { rise: [15, 55], fall: [275, 500] },
    method: "drift",
    weights: weights(15, 0, 0, 60, 25),
  },
  lingcod: {
    id: "lingcod",
    name: "Lingcod",
    prefTempMinC: 6,
    prefTempMaxC: 12,
    habitat: "seabed",
    seabedDepthM: { rise: [3, 10], fall: [100, 250] },
    method: "drift",
    weights: weights(10, 0, 0, 65, 25),
  },
  rockfish: {
    id: "rockfish",
    name: "Rockfish",
    prefTempMinC: 7,
    prefTempMaxC: 13,
    habitat: "seabed",
    seabedDepthM: { rise: [2, 8], fall: [55, 150] },
    method: "drift",
    weights: weights(10, 0, 0, 65, 25),
  },
  bluefin: {
    id: "bluefin",
    name: "Bluefin",
    prefTempMinC: 15.5,
    prefTempMaxC: 21,
    habitat: "surface",
    chlorophyll: { rise: [0.05, 0.15], fall: [1, 3] },
    seabedDepthM: { rise: [50, 200] },
    method: "troll",
    weights: weights(30, 25, 25, 10, 10),
  },
  yellowfin: {
    id: "yellowfin",
    name: "Yellowfin",
    prefTempMinC: 20,
    prefTempMaxC: 28,
    habitat: "surface",
    chlorophyll: { rise: [0.02, 0.08], fall: [0.4, 1] },
    seabedDepthM: { rise: [100, 500] },
    method: "troll",
    weights: weights(40, 20, 25, 10, 5),
  },
  yellowtail: {
    id: "yellowtail",
    name: "Yellowtail",
    prefTempMinC: 17,
    prefTempMaxC: 22,
    habitat: "surface",
    chlorophyll: { rise: [0.05, 0.2], fall: [2, 6] },
    method: "troll",
    weights: weights(45, 20, 20, 0, 15),
  },
  dorado: {
    id: "dorado",
    name: "Dorado",
    prefTempMinC: 22,
    prefTempMaxC: 28,
    habitat: "surface",
    chlorophyll: { rise: [0.01, 0.03], fall: [0.2, 0.6] },
    seabedDepthM: { rise: [30, 100] },
    method: "troll",
    weights: weights(45, 20, 25, 5, 5),
  },
};
