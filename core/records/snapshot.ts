import { z } from "zod";
import { solunarPhaseSchema } from "../conditions/almanac";
import { tidePhaseSchema } from "../conditions/tides";
import { latLonSchema } from "../geo";
import { instantSchema } from "../time";

const amount = z.number().nullable();
const direction = z.int().min(0).max(359).nullable();

/** The ocean and weather readings of a snapshot. Null is a gap. */
const readingsSchema = z.object({
  sst: amount,
  chlorophyll: amount,
  clarity: amount,
  windKt: amount,
  windDir: direction,
  waveM: amount,
  swellPeriodS: amount,
  currentKt: amount,
  currentDir: direction,
  salinity: amount,
  depthM: amount,
  tideHeightFt: amount,
  tidePhase: tidePhaseSchema.nullable(),
});
export type ReadingName = keyof z.infer<typeof readingsSchema>;
export const READING_NAMES = readingsSchema.keyof().options;

/** A reading from an old log has no source time. */
const datedAmount = z
  .object({ value: z.number(), sourceTime: instantSchema.optional() })
  .optional();

/**
 * Readings that carry their own source time, and are left out where there is a gap. Any new reading
 * belongs here, because installed apps refuse a record with a name in `sourceTimes` that they do not know.
 */
const extraReadingsSchema = z.object({
  breakDistanceKm: datedAmount,
  temperature30C: datedAmount,
  seabedTemperatureC: datedAmount,
});
export type ExtraReadingName = keyof z.infer<typeof extraReadingsSchema>;
export const EXTRA_READING_NAMES = extraReadingsSchema.keyof().options;

export const envSnapshotSchema = readingsSchema.extend({
  /** Null for an old catch that lacks its position or its time of day. */
  solunarPhase: solunarPhaseSchema.nullable(),
  /** The time that the snapshot describes. */
  capturedAt: instantSchema,
  /** When each reading's satellite passed or its model ran. */
  sourceTimes: z.partialRecord(readingsSchema.keyof(), instantSchema),
  extraReadings: extraReadingsSchema.optional(),
});
export type EnvSnapshot = z.infer<typeof envSnapshotSchema>;

/** A time, a place and the ocean there and then. They change only together. */
export const momentSchema = latLonSchema.extend({
  time: instantSchema,
  snapshot: envSnapshotSchema,
});
export type Moment = z.infer<typeof momentSchema>;
