import { z } from "zod";
import { tidePhaseSchema, tideTableSchema } from "../conditions/tides";
import { instantSchema, spanSchema } from "../time";
import { boatSchema } from "./boat";

/** The strongest wind and the highest sea anywhere on the route, in one hour. */
const forecastHourSchema = z.object({
  time: instantSchema,
  windSpeed: z.number().nullable(),
  gust: z.number().nullable(),
  waveHeight: z.number().nullable(),
  wavePeriod: z.number().nullable(),
  /** The sea just off the harbor entrance. Where it is absent, the route's highest stands for it. */
  entranceWaveHeight: z.number().optional(),
  /** What a stretch of the route lacks, though the rest has it. Absent if nothing. */
  partialFields: z.array(z.enum(["windSpeed", "waveHeight"])).optional(),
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
  /**
   * The limit that binds, and when it is reached. The boat is in before each of them but "ebbEnd",
   * which it stays out past sunset to wait for.
   */
  limit: z.enum(["weather", "ebb", "sunset", "fuel", "ebbEnd"]),
  limitTime: instantSchema,
});
export type TurnForHome = z.infer<typeof turnForHomeSchema>;

/** Whether the boat comes home before or after an ebb that cuts its day. */
export const ebbSideSchema = z.enum(["before", "after"]);
export type EbbSide = z.infer<typeof ebbSideSchema>;

/** What the day comes to on one side of the ebb. */
const homecomingSchema = z.object({
  turnTime: instantSchema,
  crossingTime: instantSchema,
  dockTime: instantSchema,
  /** Whether the crossing is after sunset. */
  isDark: z.boolean(),
  fishingMs: z.int().min(0),
  fuelL: z.number().nullable(),
});
export type Homecoming = z.infer<typeof homecomingSchema>;

/** Both ways home around an ebb, and the one that the trip's times are for. */
const ebbChoiceSchema = z.object({
  avoid: spanSchema,
  side: ebbSideSchema,
  before: homecomingSchema,
  after: homecomingSchema,
});
export type EbbChoice = z.infer<typeof ebbChoiceSchema>;

/** What a trip's times were worked out from, kept so that a phone can re-time it with no signal. */
const timingInputsSchema = z.object({
  boat: boatSchema.strip().nullable(),
  tides: tideTableSchema.nullable(),
  hours: z.array(forecastHourSchema),
  /** From the harbor entrance to each stop. */
  approachesNm: z.array(z.number()),
  /** From each stop to the next. */
  hopsNm: z.array(z.number()),
  /** The skipper's choice. Without one, the boat stays as long as a crossing by daylight allows. */
  ebbSide: ebbSideSchema.optional(),
});
export type TimingInputs = z.infer<typeof timingInputsSchema>;

/** A trip's times and fuel. */
export const tripTimingSchema = z.object({
  cruiseKt: z.number(),
  /** Dock to dock, without the reserve. Null when no boat was entered. */
  fuelL: z.number().nullable(),
  runOut: runSchema,
  runHome: runSchema,
  turnForHome: turnForHomeSchema,
  /** Time at the stops. Zero when the limits leave none. */
  fishingMs: z.int().min(0),
  /** Null unless an ebb cuts the day and the boat can come home on either side of it. */
  ebbChoice: ebbChoiceSchema.nullish(),
  betterDeparture: instantSchema.nullable(),
  /** Absent from a trip that an earlier version stored, until its next check. */
  timingInputs: timingInputsSchema.optional(),
});
