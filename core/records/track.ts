import { z } from "zod";
import { latLonSchema } from "../geo";
import { instantSchema } from "../time";
import { nameSchema, ownedSchema, recordIdSchema } from "./common";

export const MAX_CHUNK_POINTS = 500;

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
