import { z } from "zod";
import { ramp } from "../util/math";
import type { Preference } from "./preference";
import type { Species } from "./schema";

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
 * My water: an angler's own ranges, by stock id. Any id is allowed, so that this version keeps
 * the ranges of a species that only a later one knows.
 */
export const myWaterSchema = z
  .record(z.string().regex(/^[a-z][a-zA-Z]{0,39}$/), ownRangesSchema)
  .refine((all) => Object.keys(all).length <= MAX_MY_WATER_SPECIES, "Too many species");
export type MyWater = z.infer<typeof myWaterSchema>;

/** The label on every score that uses the angler's own ranges. */
export const MY_WATER = "My water";

export function withOwnRanges(standard: Species, ranges: OwnRanges = {}): Species {
  const { temperature, chlorophyll } = ranges;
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
