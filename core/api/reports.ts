import { z } from "zod";
import { editionSchema, reportSchema } from "../records";
import { defineEndpoint } from "./endpoint";
import { recheckTrip } from "./trips";

export const MAX_REPORTS_PER_DAY = 20;
/**
 * The limits on tries at writing a report, failures included. One bad hour leaves enough for the
 * day's reports.
 */
export const MAX_REPORT_TRIES = { perHour: 30, perDay: 60 };
/** The daily limit on requests of any outcome, each of which costs reads and writes. */
export const MAX_REPORT_REQUESTS_PER_DAY = 500;

/**
 * Writes a trip's report. `edition` is its revision number: if the trip has that one or a later
 * one, the reply is the newest and nothing is written, so a repeated request uses up no report.
 */
export const writeReport = defineEndpoint({
  path: "/reports/write",
  access: "account",
  request: recheckTrip.request.extend({ edition: editionSchema.default(1) }),
  reply: z.object({ report: reportSchema }),
  maxRequestBytes: 16_384,
  callsPerMinute: 40,
  timeoutMs: 120_000,
});
export type ReportOrder = z.infer<typeof writeReport.request>;
