import type { TideTable } from "@core/conditions/tides";
import { KNOTS_PER_MPS } from "@core/geo";
import { DAY_MS, localTime, type Span } from "@core/time";
import type { TideFeed } from "@functions/conditions/services";
import { failedBy, FeedError, type Host, logFailure } from "@functions/feeds/http";
import { z } from "zod";
import { CURVE_MINUTES, tidyEvents } from "./prediction";

/**
 * The longest span of one request. A month at a time keeps each request well inside NOAA's limits.
 */
const CURVE_REQUEST_MS = 30 * DAY_MS;
const MAX_HEIGHT_M = 20;
/** About 20 knots, in centimeters a second. */
const MAX_CURRENT = 1000;

// It has no zone marker, so `Date` alone would read it in the machine's zone.
const timeSchema = z
  .string()
  .transform((text) => Date.parse(`${text.replace(" ", "T")}Z`))
  .pipe(z.int());
const pointSchema = z.object({
  t: timeSchema,
  v: z.string().min(1).transform(Number).pipe(z.number().min(-MAX_HEIGHT_M).max(MAX_HEIGHT_M)),
});
const extremeSchema = pointSchema.extend({ type: z.enum(["H", "L"]) });
const currentRowSchema = z
  .object({
    Time: timeSchema,
    Type: z.enum(["flood", "ebb", "slack"]),
    Velocity_Major: z.number().min(-MAX_CURRENT).max(MAX_CURRENT),
  })
  // A slack is given to the minute, with the little speed that is left at that minute.
  .transform(({ Time, Type, Velocity_Major }) => ({
    time: Time,
    knots: Type === "slack" ? 0 : (Velocity_Major / 100) * KNOTS_PER_MPS,
  }));
const currentsSchema = z.object({
  current_predictions: z.object({
    units: z.string().endsWith("cm/s"),
    cp: z.array(currentRowSchema).min(2),
  }),
});
const refusalSchema = z.object({ error: z.object({ message: z.string() }) });

/** Tide and current predictions from NOAA's Center for Operational Oceanographic Products and Services. */
export function coopsTides(host: Host): TideFeed {
  async function request<Reply extends object>(
    schema: z.ZodType<Reply>,
    station: string,
    span: Span,
    product: Record<string, string>,
  ): Promise<Reply> {
    const dateOf = (time: number) => localTime(time, "utc").toFormat("yyyyLLdd");
    const query = new URLSearchParams({
      ...product,
      application: "Blueseam",
      station,
      begin_date: dateOf(span.start),
      end_date: dateOf(span.end - 1),
      time_zone: "gmt",
      units: "metric",
      format: "json",
    });
    const reply = await host.json(
      `/api/prod/datagetter?${query}`,
      z.union([schema, refusalSchema]),
    );
    // NOAA sends this with a 200.
    if ("error" in reply) throw new FeedError("not-found", `${station}: ${reply.error.message}`);
    return reply;
  }

  async function askHeights<Row extends { t: number }>(
    row: z.ZodType<Row>,
    station: string,
    interval: string,
    span: Span,
  ): Promise<Row[]> {
    const schema = z.object({ predictions: z.array(row).min(2) });
    const product = { product: "predictions", datum: "MLLW", interval };
    const reply = await request(schema, station, span, product);
    if (reply.predictions.some(({ t }, index, rows) => index > 0 && t <= rows[index - 1].t))
      throw new FeedError("changed-contract", `${station}: the predictions are out of order`);
    return reply.predictions;
  }

  async function curveOf(station: string, span: Span): Promise<TideTable["curve"]> {
    const points = [];
    for (let start = span.start; start < span.end; start += CURVE_REQUEST_MS) {
      const end = Math.min(span.end, start + CURVE_REQUEST_MS);
      points.push(
        ...(await askHeights(pointSchema, station, String(CURVE_MINUTES), { start, end })),
      );
    }
    const start = points[0].t;
    const stepMs = points[1].t - start;
    if (points.some(({ t }, index) => t !== start + index * stepMs))
      throw new FeedError("changed-contract", `${station}: the curve's steps are uneven`);
    return { start, stepMs, heightsM: points.map(({ v }) => v) };
  }

  return {
    source: "NOAA",
    async predict({ id, hasCurve }, span) {
      const rows = await askHeights(extremeSchema, id, "hilo", span);
      return {
        extremes: rows.map(({ t, v, type }) => ({
          kind: type === "H" ? "high" : "low",
          time: t,
          heightM: v,
        })),
        curve: hasCurve ? await curveOf(id, span).catch(unlessSubordinate) : null,
      };
    },
    // With no bin named, NOAA gives the one nearest the surface.
    async predictCurrents(id, span) {
      const product = { product: "currents_predictions", interval: "max_slack" };
      return tidyEvents((await request(currentsSchema, id, span, product)).current_predictions.cp);
    },
  };
}

/**
 * Turns "no such curve" into null. NOAA sometimes reclassifies a station as subordinate, and its
 * highs and lows are still good.
 */
function unlessSubordinate(error: unknown): null {
  if (!failedBy(error, "not-found")) throw error;
  logFailure("NOAA tide curve", error);
  return null;
}
