import { z } from "zod";
import { boundsSchema } from "../geo";
import { dayWaterSchema } from "../records/day";
import { instantSchema } from "../time";
import { defineEndpoint } from "./endpoint";

/** The largest area, in degrees: the picture of a run of 300 nm. */
const MAX_AREA = { width: 20, height: 10 };
/** An account's daily limit. A day on the water takes a few, as its picture grows. */
export const MAX_DAY_WATERS_PER_DAY = 100;

const isWithin = (size: number, most: number) => size >= 0.01 && size <= most;

/** Gets the sea temperature over an area at a time in the past week. Null where there is none. */
export const getDayWater = defineEndpoint({
  path: "/days/water",
  access: "account",
  request: z.strictObject({
    area: boundsSchema.refine(
      ({ south, west, north, east }) =>
        isWithin(east - west, MAX_AREA.width) && isWithin(north - south, MAX_AREA.height),
      `The area must be at most ${MAX_AREA.width}° wide and ${MAX_AREA.height}° high`,
    ),
    time: instantSchema,
  }),
  reply: z.object({ water: dayWaterSchema.nullable() }),
  maxRequestBytes: 1024,
  callsPerMinute: 30,
});
