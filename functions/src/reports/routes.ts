import { ApiError } from "@core/api/errors";
import {
  MAX_REPORT_REQUESTS_PER_DAY,
  MAX_REPORT_TRIES,
  MAX_REPORTS_PER_DAY,
  type ReportOrder,
  writeReport,
} from "@core/api/reports";
import type { Report } from "@core/records";
import { HOUR_MS, startOfHour } from "@core/time";
import { canReportOn, reportsForTrip } from "@core/trips/report/history";
import { accountRoute, type Route } from "@functions/http/route";
import { type Platform, userDoc } from "@functions/platform";
import { chargeDailyLimit, chargeQuota, withinDailyLimit } from "@functions/quota";
import { fetchRecord, listRecords } from "@functions/records/store";
import { generateReport, type ReportServices } from "./generate";
import { workOrWait } from "./lease";

export function reportRoutes(platform: Platform, services: ReportServices): Route[] {
  const { db, clock } = platform;
  const slotsOf = (uid: string) => userDoc(db, uid).collection("slots");

  /** Counts a try at writing, since the model is paid for a draft whether or not it is used. */
  async function chargeTry(uid: string) {
    const { perHour, perDay } = MAX_REPORT_TRIES;
    const hour = startOfHour(clock.now());
    const thisHour = { key: `hourly report tries-${hour}`, limit: perHour, endsAt: hour + HOUR_MS };
    if (!(await chargeQuota({ slots: slotsOf(uid), ...thisHour })))
      throw new ApiError("too-many", "Too many reports were tried. Try again in an hour.");
    await chargeDailyLimit(platform, { uid, what: "tries at a report", limit: perDay });
  }

  async function findWritten(uid: string, { tripId, edition }: ReportOrder) {
    const reports = reportsForTrip(await listRecords(db, uid, "reports", { tripId }), tripId);
    return reports.find((report) => report.edition >= edition);
  }

  async function writeNew(uid: string, order: ReportOrder): Promise<Report> {
    const trip = await fetchRecord(db, uid, "trips", order.tripId);
    if (!trip) throw new ApiError("not-found", "This trip is not in your account.");
    if (!canReportOn(trip, clock.now()))
      throw new ApiError("conflict", "A report needs a charted trip whose day is not over.");

    const reports = { uid, what: "reports", limit: MAX_REPORTS_PER_DAY };
    return withinDailyLimit(platform, reports, async () => {
      await chargeTry(uid);
      return generateReport(platform, services, trip, order);
    });
  }

  return [
    accountRoute(writeReport, async ({ uid, input }) => {
      const requests = { uid, what: "report requests", limit: MAX_REPORT_REQUESTS_PER_DAY };
      await chargeDailyLimit(platform, requests);
      const lease = slotsOf(uid).doc(`writing-${input.tripId}`);
      const findOrWrite = async () => (await findWritten(uid, input)) ?? writeNew(uid, input);
      const report = (await workOrWait(lease, findOrWrite)) ?? (await findWritten(uid, input));
      if (!report) throw new ApiError("unavailable", "The report could not be finished.");
      return { report };
    }),
  ];
}
