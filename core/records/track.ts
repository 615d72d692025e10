import { z } from "zod";
import { solunarPhaseSchema } from "../conditions/almanac";
import { tidePhaseSchema } from "../conditions/tides";
import { latLonSchema } from "../geo";
import { instantSchema } from "../time";
import { nameSchema, ownedSchema, recordIdSchema } from "./common";

export const MAX_CHUNK_POINTS = 500;
/** The longest stint: about a mile of trolling, which is a cell or two of the temperature layer. */
export const STINT_MINUTES = 10;
/** The limit on a track's stints: twice those of a week's fishing without a pause. */
export const MAX_STINTS = 2016;

const amount = z.number().nullable();

/** The water in which one stint was fished. Null is a gap. */
export const stintWaterSchema = z.object({
  sst: amount,
  chlorophyll: amount,
  depthM: amount,
  breakDistanceKm: amount,
  tidePhase: tidePhaseSchema.nullable(),
  solunarPhase: solunarPhaseSchema.nullable(),
});
export type StintWater = z.infer<typeof stintWaterSchema>;
export const WATER_NAMES = stintWaterSchema.keyof().options;

const column = <Cell extends z.ZodType>(cell: Cell) => z.array(cell).max(MAX_STINTS);

/**
 * A track's time at fishing speed, cut into stints, and the water of each. It is kept because the
 * ocean's history is not. Each column has a cell per stint.
 */
const effortSchema = z
  .object({
    start: instantSchema,
    /** When each stint began, in minutes after `start`. */
    after: column(z.int().min(0)),
    minutes: column(z.int().min(1).max(STINT_MINUTES)),
    /** How far the boat's clock was ahead of UTC. The clocks may change during a track. */
    utcOffsetMinutes: column(z.int().min(-720).max(840)),
    sst: column(amount),
    chlorophyll: column(amount),
    depthM: column(amount),
    breakDistanceKm: column(amount),
    tidePhase: column(stintWaterSchema.shape.tidePhase),
    solunarPhase: column(stintWaterSchema.shape.solunarPhase),
    /** For how many of the stints, from the first, the server has filled what gaps it could. */
    lookedUp: z.int().min(0),
  })
  .refine(
    ({ after, minutes, utcOffsetMinutes }) =>
      after.length === minutes.length && after.length === utcOffsetMinutes.length,
    "Each stint needs its length and its clock",
  );
export type Effort = z.infer<typeof effortSchema>;

/** A recorded or imported track. Its points are stored separately, in chunks. */
export const trackSchema = ownedSchema.extend({
  name: nameSchema,
  startedAt: instantSchema,
  endedAt: instantSchema.optional(),
  /** The first point, whose time zone the logbook shows the track in. */
  start: latLonSchema.optional(),
  distanceNm: z.number().min(0),
  tripId: z.uuid().optional(),
  /** Set if its file had no times. It then starts and ends at the time of the import. */
  isUntimed: z.literal(true).optional(),
  /** When it was last put on the map. A hidden track has none. */
  shownAt: instantSchema.optional(),
  /** Absent until a phone has measured the finished track. */
  effort: effortSchema.optional(),
});
export type Track = z.infer<typeof trackSchema>;

export const trackPointSchema = latLonSchema.extend({
  /** Null in a track imported without times. */
  t: instantSchema.nullable(),
  /** No line joins this point to the one before. */
  startsSegment: z.literal(true).optional(),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

/**
 * A run of a track's points. It never changes once written, so a long track syncs a piece at a
 * time.
 */
export const trackChunkSchema = ownedSchema.extend({
  id: recordIdSchema,
  trackId: z.uuid(),
  index: z.int().min(0),
  points: z.array(trackPointSchema).max(MAX_CHUNK_POINTS),
});
