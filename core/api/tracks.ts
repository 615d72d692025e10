import { z } from "zod";
import { latLonSchema } from "../geo";
import { stintWaterSchema } from "../records";
import { instantSchema } from "../time";
import { defineEndpoint } from "./endpoint";

/** The limit on stints in one request: a long day's. */
export const MAX_STINTS_PER_REQUEST = 100;
/** An account's daily limit on stints: a week's fishing, day and night. */
export const MAX_STINTS_PER_DAY = 1000;

/**
 * The water at places that a track has passed. Beyond the ocean's history, little but depth is known.
 * Premium layers give only the season's bin, since exact readings would be a way around Pro.
 */
export const getTrackWater = defineEndpoint({
  path: "/tracks/water",
  access: "account",
  request: z.strictObject({
    places: z
      .array(latLonSchema.extend({ time: instantSchema }))
      .min(1)
      .max(MAX_STINTS_PER_REQUEST),
  }),
  reply: z.object({
    /** In the order asked. They end before a place whose time is still to come. */
    waters: z.array(stintWaterSchema),
    /** How many of them, from the first, are final. For the next a source failed, so ask again later. */
    settled: z.int().min(0),
  }),
  callsPerMinute: 60,
  timeoutMs: 45_000,
});
