import { z } from "zod";
import { instantSchema, MINUTE_MS, type Span, spanContains } from "../../time";
import { listOfKnown } from "../../util/collections";

/** The tide counts as slack this long either side of a high or a low. */
export const SLACK_MS = 30 * MINUTE_MS;

const tideExtremeSchema = z.object({
  kind: z.enum(["high", "low"]),
  time: instantSchema,
  heightM: z.number(),
});
export type TideExtreme = z.infer<typeof tideExtremeSchema>;

/** One station's predictions, in meters above mean lower low water. */
export const tideTableSchema = z.object({
  source: z.string(),
  fetchedAt: instantSchema,
  /** In order of time. */
  extremes: listOfKnown(tideExtremeSchema),
  /** Null for a station that has only highs and lows, between which heights are estimated. */
  curve: z
    .object({ start: instantSchema, stepMs: z.int().positive(), heightsM: z.array(z.number()) })
    .nullable(),
});
export type TideTable = z.infer<typeof tideTableSchema>;

export function extremesIn({ extremes }: TideTable, span: Span): TideExtreme[] {
  return extremes.filter(({ time }) => spanContains(span, time));
}

/**
 * The falling tides that touch a span, each from the slack at high water to the one at low. They are
 * estimated from heights: the current on a bar can turn an hour or more later.
 */
export function ebbsIn({ extremes }: TideTable, span: Span): Span[] {
  return extremes
    .flatMap((high, index) => {
      const low = extremes[index + 1];
      if (!low || low.heightM >= high.heightM) return [];
      return { start: high.time + SLACK_MS, end: low.time - SLACK_MS };
    })
    .filter(({ start, end }) => start < end && end >= span.start && start <= span.end);
}
