import { z } from "zod";
import { editionSchema, reportSchema } from "../records";
import { defineEndpoint } from "./endpoint";
import { recheckTrip } from "./trips";

export const MAX_REPORTS_PER_DAY = 20;

/**
 * Writes an edition of a trip's report. If the trip has that edition or a later one, the reply is its
 * newest and nothing is written, so a request can be repeated at no cost.
 */
export const writeReport = defineEndpoint({
  path: "/reports/write",
  access: "account",
  request: recheckTrip.request.extend({ edition: editionSchema.default(1) }),
  reply: z.object({ report: reportSchema }),
  maxRequestBytes: 2048,
  callsPerMinute: 40,
  timeoutMs: 120_000,
});
export type ReportOrder = z.infer<typeof writeReport.request>;
