import { z } from "zod";
import { instantSchema, MINUTE_MS, type Span, spanContains } from "../../time";
import { listOfKnown } from "../../util/collections";
import { currentTableSchema } from "./currents";

/** The tide counts as slack this long either side of a high or a low. */
export const SLACK_MS = 30 * MINUTE_MS;

const tideExtremeSchema = z.object({
  kind: z.enum(["high", "low"]),
  time: instantSchema,
  heightM: z.number(),
});
export type TideExtreme = z.infer<typeof tideExtremeSchema>;

/** A port's predictions: heights in meters above the chart's datum, and the current at its entrance. */
export const tideTableSchema = z.object({
  source: z.string(),
  fetchedAt: instantSchema,
  /** The station of heights that are not NOAA's own, with the notice that its license asks for. */
  station: z.object({ name: z.string(), datum: z.string(), credit: z.string() }).optional(),
  /** In order of time. */
  extremes: listOfKnown(tideExtremeSchema),
  /** Null for a station that has only highs and lows, between which heights are estimated. */
  curve: z
    .object({ start: instantSchema, stepMs: z.int().positive(), heightsM: z.array(z.number()) })
    .nullable(),
  /** Absent where no station stands for the entrance, and while its predictions are unavailable. */
  currents: currentTableSchema.optional(),
});
export type TideTable = z.infer<typeof tideTableSchema>;

export function extremesIn({ extremes }: TideTable, span: Span): TideExtreme[] {
  return extremes.filter(({ time }) => spanContains(span, time));
}
