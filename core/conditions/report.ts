import { z } from "zod";
import { neighborSchema } from "../chart/legalSchemas";
import { latLonSchema } from "../geo";
import { instantSchema } from "../time";
import { listOfKnown } from "../util/collections";

export const UNAVAILABLE = { status: "unavailable" } as const;

/** One feed's part of a marine report. "stale" is its last good data, which may no longer hold. */
export type Part<Data> =
  | { status: "current" | "stale"; data: Data; source: string; fetchedAt: number }
  | typeof UNAVAILABLE;

/**
 * The schema of a part. One that cannot be read, as from a newer server, becomes unavailable and
 * leaves the others intact.
 */
const partOf = <Data extends z.ZodType>(data: Data) =>
  z
    .discriminatedUnion("status", [
      z.object({
        status: z.enum(["current", "stale"]),
        data,
        source: z.string(),
        fetchedAt: instantSchema,
      }),
      z.object({ status: z.literal("unavailable") }),
    ])
    .catch(UNAVAILABLE);

const alertSchema = z.object({
  /** Such as "Small Craft Advisory". */
  event: z.string(),
  area: z.string(),
  zoneIds: z.array(z.string()),
  description: z.string(),
  start: instantSchema,
  /** When the hazard ends, not when the message expires. Null until further notice. */
  end: instantSchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

/** The alerts in force. One that cannot be read is left out, and makes the list incomplete. */
const alertListSchema = z
  .object({
    active: z.array(z.custom<Alert>()),
    /** False when the list is known to be whole only for the port's waters. */
    isComplete: z.boolean(),
    /** Set when a list that is not complete is whole for the US part of the waters. */
    lacksOnlyAbroad: z.boolean().optional(),
  })
  .transform((listed): typeof listed => {
    const active = listOfKnown(alertSchema).parse(listed.active);
    return active.length === listed.active.length
      ? { ...listed, active }
      : { active, isComplete: false };
  });

const zoneForecastSchema = z.object({
  issuedAt: instantSchema,
  /**
   * The forecast's headlines. Beyond 60 nm a warning may come only as one of these, with no alert.
   */
  headlines: z.array(z.string()),
  /** The Service's own words, in knots and feet. A bar forecast's text may have no name. */
  periods: z.array(z.object({ name: z.string().nullable(), text: z.string() })),
});
export type ZoneForecast = z.infer<typeof zoneForecastSchema>;

const barReportSchema = z.object({
  name: z.string(),
  reportedAt: instantSchema,
  /** "unknown" also covers a station that is not manned. */
  status: z.enum(["restricted", "unrestricted", "unknown"]).catch("unknown"),
  restrictions: z.string(),
  conditions: z.string(),
});
export type BarReport = z.infer<typeof barReportSchema>;

const readingSchema = z.object({ value: z.number(), time: instantSchema }).nullable();

/**
 * A buoy's newest reading of each kind, each with its own time. Directions are where wind and waves
 * come from.
 */
const buoyReadingsSchema = z.object({
  windKt: readingSchema,
  windDirection: readingSchema,
  gustKt: readingSchema,
  waveM: readingSchema,
  wavePeriodS: readingSchema,
  waterC: readingSchema,
  /** The wave height about three hours before the newest, which gives the trend. */
  earlierWaveM: readingSchema.optional(),
});
export type BuoyReadings = z.infer<typeof buoyReadingsSchema>;

const buoySchema = z.object({
  /** The number by which skippers know it, such as "46041". */
  station: z.string(),
  /** Such as "Cape Elizabeth". Absent while the list of names is unavailable. */
  name: z.string().optional(),
  position: latLonSchema.nullable(),
  readings: buoyReadingsSchema,
});
export type Buoy = z.infer<typeof buoySchema>;

/**
 * The official alerts, forecasts and observations for a port's waters and, where one was named, for
 * a point off it.
 */
export const marineReportSchema = z.object({
  alerts: partOf(alertListSchema),
  /** Set where some of these waters, or all, are another country's, and so beyond the alerts' reach. */
  abroad: z.object({ country: neighborSchema, isAll: z.boolean() }).optional().catch(undefined),
  /** The point's zone first, then the port's from the shore outward, then a route's. May be empty. */
  zones: z.array(
    z.object({ id: z.string(), name: z.string(), forecast: partOf(zoneForecastSchema) }),
  ),
  /** Null where the Weather Service writes no bar forecast. */
  barForecast: partOf(zoneForecastSchema).nullable(),
  /** Null for a port with no regulated bar. */
  bar: partOf(barReportSchema).nullable(),
  /** The nearest weather buoy, then any closer one that measures only waves. Empty if none is near. */
  buoys: z.array(partOf(buoySchema)),
});
export type MarineReport = z.infer<typeof marineReportSchema>;
