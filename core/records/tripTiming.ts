import { z } from "zod";
import { tidePhaseSchema, tideTableSchema } from "../conditions/tides";
import { instantSchema } from "../time";
import { boatSchema } from "./boat";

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
  betterDeparture: instantSchema.nullable(),
  /** Absent from a trip that an earlier version stored, until its next check. */
  timingInputs: timingInputsSchema.optional(),
});
