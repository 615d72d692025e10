import { z } from "zod";
import { lineLimitSchema } from "../chart/fathomLines";
import { cautionSchema } from "../conditions";
import { tidePhaseSchema, tideTableSchema } from "../conditions/tides";
import { latLonSchema } from "../geo";
import { speciesIdSchema } from "../species";
import { instantSchema } from "../time";
import { boatSchema } from "./boat";
import { ownedSchema } from "./common";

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
  /** FishScore at the time of arrival, as first planned. */
  score: z.int().min(0).max(100),
  arrival: instantSchema,
  depthM: z.number().nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

/** The strongest wind and the highest sea anywhere on the route, in one hour. */
const forecastHourSchema = z.object({
  time: instantSchema,
  windSpeed: z.number().nullable(),
  gust: z.number().nullable(),
  waveHeight: z.number().nullable(),
  wavePeriod: z.number().nullable(),
});
export type ForecastHour = z.infer<typeof forecastHourSchema>;

const crossingSchema = z.object({
  time: instantSchema,
  tide: z.object({ heightM: z.number(), phase: tidePhaseSchema }).nullable(),
});

/** A run at cruising speed: from the dock to the first stop, or from the farthest stop to the dock. */
const runSchema = z.object({
  start: instantSchema,
  end: instantSchema,
  distanceNm: z.number(),
  /** Null where there is no forecast. */
  worstHour: forecastHourSchema.nullable(),
  /** The time and the tide at the harbor entrance. */
  crossing: crossingSchema,
});
export type Run = z.infer<typeof runSchema>;

const turnForHomeSchema = z.object({
  time: instantSchema,
  /** The limit that binds, and when it is reached. */
  limit: z.enum(["weather", "ebb", "sunset", "fuel"]),
  limitTime: instantSchema,
});
export type TurnForHome = z.infer<typeof turnForHomeSchema>;

/** What a trip's times were worked out from, kept so that a phone can re-time it with no signal. */
const timingInputsSchema = z.object({
  boat: boatSchema.strip().nullable(),
  tides: tideTableSchema.nullable(),
  hours: z.array(forecastHourSchema),
  /** From the harbor entrance to each stop. */
  approachesNm: z.array(z.number()),
  /** From each stop to the next. */
  hopsNm: z.array(z.number()),
});
export type TimingInputs = z.infer<typeof timingInputsSchema>;

/** What the planner works out. */
export const tripPlanSchema = z.object({
  speciesIds: z.array(speciesIdSchema).min(1),
  originPortId: z.string(),
  destination: latLonSchema,
  /** The ground or waypoint that the trip is bound for, or near. */
  destinationName: z.string().nullable(),
  departure: instantSchema,
  stops: z.array(stopSchema).min(1),
  /** The side of a legal fathom line to which the stops keep. */
  lineLimit: lineLimitSchema.optional(),
  /** From the harbor entrance through every stop and back. */
  route: z.array(latLonSchema).min(2),
  cruiseKt: z.number(),
  /** Dock to dock, without the reserve. Null when no boat was entered. */
  fuelL: z.number().nullable(),
  runOut: runSchema,
  runHome: runSchema,
  turnForHome: turnForHomeSchema,
  /** Time at the stops. Zero when the limits leave none. */
  fishingMs: z.int().min(0),
  betterDeparture: instantSchema.nullable(),
  /** Most pressing first. */
  cautions: z.array(cautionSchema),
  /** Absent from a trip that an earlier version stored, until its next check. */
  timingInputs: timingInputsSchema.optional(),
});
export type TripPlan = z.infer<typeof tripPlanSchema>;

export const tripSchema = tripPlanSchema.extend({
  ...ownedSchema.shape,
  status: tripStatusSchema,
  createdAt: instantSchema,
  /** When its times and cautions were last worked out again. */
  checkedAt: instantSchema.optional(),
});
export type Trip = z.infer<typeof tripSchema>;

/** Whether the user has accepted the trip. Only such trips are drawn on the map. */
export function isConfirmed({ status }: Trip): boolean {
  return status === "charted" || status === "completed";
}
