import type { TideTable } from "@core/conditions/tides";
import { DAY_MS, localTime, type Span } from "@core/time";
import type { TideFeed } from "@functions/conditions/services";
import { failedBy, FeedError, type Host, logFailure } from "@functions/feeds/http";
import { z } from "zod";

/**
 * The step of a tide curve. A straight line between heights this far apart is within a centimeter
 * of the curve.
 */
const CURVE_MINUTES = 15;
/**
 * The longest span of one request. A month at a time keeps each request well inside NOAA's limits.
 */
const CURVE_REQUEST_MS = 30 * DAY_MS;
const MAX_HEIGHT_M = 20;

const pointSchema = z.object({
  // It has no zone marker, so `Date` alone would read it in the machine's zone.
  t: z
    .string()
    .transform((text) => Date.parse(`${text.replace(" ", "T")}Z`))
    .pipe(z.int()),
  v: z.string().min(1).transform(Number).pipe(z.number().min(-MAX_HEIGHT_M).max(MAX_HEIGHT_M)),
});
const extremeSchema = pointSchema.extend({ type: z.enum(["H", "L"]) });
const refusalSchema = z.object({ error: z.object({ message: z.string() }) });

/** Tide predictions from NOAA's Center for Operational Oceanographic Products and Services. */
export function coopsTides(host: Host): TideFeed {
  async function ask<Row extends { t: number }>(
    row: z.ZodType<Row>,
    station: string,
    interval: string,
    span: Span,
  ): Promise<Row[]> {
    const dateOf = (time: number) => localTime(time, "utc").toFormat("yyyyLLdd");
    const query = new URLSearchParams({
      product: "predictions",
      application: "Blueseam",
      station,
      begin_date: dateOf(span.start),
      end_date: dateOf(span.end - 1),
      datum: "MLLW",
      time_zone: "gmt",
      units: "metric",
      interval,
      format: "json",
    });
    const schema = z.union([z.object({ predictions: z.array(row).min(2) }), refusalSchema]);
    const reply = await host.json(`/api/prod/datagetter?${query}`, schema);
    // NOAA sends this with a 200.
    if ("error" in reply) throw new FeedError("not-found", `${station}: ${reply.error.message}`);
    if (reply.predictions.some(({ t }, index, rows) => index > 0 && t <= rows[index - 1].t))
      throw new FeedError("changed-contract", `${station}: the predictions are out of order`);
    return reply.predictions;
  }

  async function curveOf(station: string, span: Span): Promise<TideTable["curve"]> {
    const points = [];
    for (let start = span.start; start < span.end; start += CURVE_REQUEST_MS) {
      const end = Math.min(span.end, start + CURVE_REQUEST_MS);
      points.push(...(await ask(pointSchema, station, String(CURVE_MINUTES), { start, end })));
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
      const rows = await ask(extremeSchema, id, "hilo", span);
      return {
        extremes: rows.map(({ t, v, type }) => ({
          kind: type === "H" ? "high" : "low",
          time: t,
          heightM: v,
        })),
        curve: hasCurve ? await curveOf(id, span).catch(unlessSubordinate) : null,
      };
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
