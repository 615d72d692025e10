import { ApiError } from "@core/api/errors";
import { MAX_REPORTS_PER_DAY, type ReportOrder, writeReport } from "@core/api/reports";
import type { Report } from "@core/records";
import { canReportOn, editionsOf } from "@core/report/editions";
import { accountRoute, type Route } from "@functions/http/route";
import { type Platform, userDoc } from "@functions/platform";
import { withinDailyLimit } from "@functions/quota";
import { listRecords, readRecord } from "@functions/records/store";
import { generateReport, type ReportServices } from "./generate";
import { workOrWait } from "./lease";

export function reportRoutes(platform: Platform, services: ReportServices): Route[] {
  const { db, clock } = platform;

  async function findWritten(uid: string, { tripId, edition }: ReportOrder) {
    const reports = editionsOf(await listRecords(db, uid, "reports", { tripId }), tripId);
    return reports.find((report) => report.edition >= edition);
  }

  async function writeNew(uid: string, order: ReportOrder): Promise<Report> {
    const trip = await readRecord(db, uid, "trips", order.tripId);
    if (!trip) throw new ApiError("not-found", "This trip is not in your account.");
    if (!canReportOn(trip, clock.now()))
      throw new ApiError("conflict", "A report needs a charted trip whose day is not over.");

    return withinDailyLimit(platform, { uid, what: "reports", limit: MAX_REPORTS_PER_DAY }, () =>
      generateReport(platform, services, trip, order),
    );
  }

  return [
    accountRoute(writeReport, async ({ uid, input }) => {
      const lease = userDoc(db, uid).collection("slots").doc(`writing-${input.tripId}`);
      const findOrWrite = async () => (await findWritten(uid, input)) ?? writeNew(uid, input);
      const report = (await workOrWait(lease, findOrWrite)) ?? (await findWritten(uid, input));
      if (!report) throw new ApiError("unavailable", "The report could not be finished.");
      return { report };
    }),
  ];
}
