import type { ReportOrder } from "@core/api/reports";
import type { Report, Trip } from "@core/records";
import { buildFactSheet, composeReport } from "@core/trips/report";
import { hasPro } from "@functions/billing/entitlements";
import type { ConditionsServices } from "@functions/conditions";
import type { Platform } from "@functions/platform";
import { writeRecord } from "@functions/records/store";
import { servedRegions } from "@functions/settings";
import { fetchWaters } from "@functions/trips/recheck";
import { randomUUID } from "node:crypto";
import type { Model } from "../model/ask";
import { draftReport } from "./draft";

export interface ReportServices {
  conditions: ConditionsServices;
  model: Model;
}

/** Fetches the trip's data, has the model put it into words, and saves the report for the trip's owner. */
export async function generateReport(
  platform: Platform,
  { conditions, model }: ReportServices,
  trip: Trip,
  { tripId, edition, ...preferences }: ReportOrder,
): Promise<Report> {
  const now = platform.clock.now();
  const [full, fetched] = await Promise.all([
    hasPro(platform, trip.userId),
    fetchWaters(platform, conditions, trip),
  ]);
  const servedIds = servedRegions().map(({ id }) => id);
  const sheet = await buildFactSheet({ trip, full, now, servedIds, ...fetched, ...preferences });

  const report: Report = {
    ...composeReport(await draftReport(model, sheet), sheet),
    id: randomUUID(),
    userId: trip.userId,
    tripId,
    edition,
    generatedAt: now,
    full,
  };
  await writeRecord(platform.db, "reports", report);
  return report;
}
