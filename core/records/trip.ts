import { z } from "zod";
import { lineLimitSchema } from "../chart/fathomLines";
import { portById } from "../chart/ports";
import { cautionSchema } from "../conditions";
import { latLonSchema } from "../geo";
import { speciesIdSchema } from "../species";
import { instantSchema } from "../time";
import { ownedSchema } from "./common";
import { tripTimingSchema } from "./tripTiming";

export const tripStatusSchema = z.enum(["proposed", "charted", "completed", "discarded"]);
export type TripStatus = z.infer<typeof tripStatusSchema>;

const NEXT_STATUSES: Record<TripStatus, TripStatus[]> = {
  proposed: ["charted", "discarded"],
  charted: ["completed"],
  completed: [],
  discarded: [],
};

/**
 * Whether a trip may go from one status to another. The same status is allowed, so a repeated
 * request does no harm.
 */
export function canBecome(from: TripStatus, to: TripStatus): boolean {
  return from === to || NEXT_STATUSES[from].includes(to);
}

const stopSchema = latLonSchema.extend({
  /** A few words, such as "Warm side of the break". */
  label: z.string(),
  reason: z.string(),
  speciesId: speciesIdSchema,
  /** FishScore at the time of arrival, as first scored. Null while the data gives none. */
  score: z.int().min(0).max(100).nullable(),
  /** Why that score should not be trusted, such as "Too cold for albacore". */
  doubt: z.string().optional(),
  /** Whether that score used the angler's own ranges. */
  isMyWater: z.boolean().optional(),
  arrival: instantSchema,
  depthM: z.number().nullable(),
  /** Whether the skipper placed it. Its label may then be their own text. */
  isOwn: z.boolean().optional(),
});
export type Stop = z.infer<typeof stopSchema>;

/** What the planner works out. */
export const tripPlanSchema = z.object({
  speciesIds: z.array(speciesIdSchema).min(1),
  /** A trip from a port that only a newer version knows waits, unread, for the update. */
  originPortId: z.string().refine(portById, "There is no such port"),
  destination: latLonSchema,
  /** The ground or waypoint that the trip is bound for, or near. */
  destinationName: z.string().nullable(),
  departure: instantSchema,
  stops: z.array(stopSchema).min(1),
  /** When the skipper last changed the stops. */
  stopsChangedAt: instantSchema.optional(),
  /** The side of a legal fathom line to which the stops keep. */
  lineLimit: lineLimitSchema.optional(),
  /** From the harbor entrance through every stop and back. */
  route: z.array(latLonSchema).min(2),
  ...tripTimingSchema.shape,
  /** Most pressing first. */
  cautions: z.array(cautionSchema),
});
export type TripPlan = z.infer<typeof tripPlanSchema>;

/** The server's receipt for a skipper's edit, with whatever it did otherwise than asked. */
const receiptSchema = z.object({ editId: z.string(), notes: z.array(z.string()) });

export const tripSchema = tripPlanSchema.extend({
  ...ownedSchema.shape,
  status: tripStatusSchema,
  createdAt: instantSchema,
  /** When its times and cautions were last worked out again. */
  checkedAt: instantSchema.optional(),
  /** For its latest edits, so that a phone whose reply was lost still learns the outcome. */
  receipts: z.array(receiptSchema).optional(),
});
export type Trip = z.infer<typeof tripSchema>;

/** Whether the user has accepted the trip. Only such trips are drawn on the map. */
export function isConfirmed({ status }: Trip): boolean {
  return status === "charted" || status === "completed";
}
