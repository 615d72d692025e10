import { z } from "zod";
import { preferenceSchema } from "./preference";

/** Records hold these, so an id never changes. One id serves a fish in every ocean. */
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
  "bigeye",
  "blackfin",
  "wahoo",
  "blueMarlin",
  "whiteMarlin",
  "stripedMarlin",
  "sailfish",
  "swordfish",
  "redSnapper",
  "grouper",
  "blackSeaBass",
  "cod",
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
 * A body of water throughout which a species scores alike. Regions that touch share one, so no
 * score jumps where they meet.
 */
const basinSchema = z.enum(["pacific", "hawaii", "atlantic"]);
export type Basin = z.infer<typeof basinSchema>;

export const speciesSchema = z.object({
  id: speciesIdSchema,
  name: z.string(),
  /** Which fish it stands for, where the name alone does not say. */
  detail: z.string().optional(),
  /** The species whose closures apply to it, where no legal area tells the two apart. */
  regulatedAs: speciesIdSchema.optional(),
  /** Where it is fished at all. */
  basins: z.array(basinSchema),
  /**
   * What its score rests on: a bottom fitted to surveys, or that same bottom beyond their reach; a
   * band fitted to catches, or one that then did about as well as chance; a rule of thumb, checked
   * against catches or not.
   */
  basis: z.enum(["surveyed", "unsurveyed", "fitted", "chance", "checked", "rule"]),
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
  /** Set where it is not one of the region's fish. "absent" is outside its range, where no factor has weight. */
  scarcity?: "rare" | "absent";
};

/** What every species' weights add up to, so that a weight is the points that its factor can earn. */
export const TOTAL_WEIGHT = 100;
