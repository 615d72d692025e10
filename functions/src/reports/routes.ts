import { ApiError } from "@core/api/errors";
import { MAX_REPORTS_PER_DAY, type ReportOrder, writeReport } from "@core/api/reports";
import type { Report } from "@core/records";
import { canReportOn, editionsOf } from "@core/report/editions";
import { localDay, PACIFIC_ZONE } from "@core/time";
import { accountRoute, type Route } from "@functions/http/route";
import { type Platform, userDoc } from "@functions/platform";
import { claimSlot } from "@functions/quota";
import { listRecords, readRecord } from "@functions/records/store";
import { generateReport, type ReportServices } from "./generate";
import { workOrWait } from "./lease";

export function reportRoutes(platform: Platform, services: ReportServices): Route[] {
  const { db, clock } = platform;
  const slotsOf = (uid: string) => userDoc(db, uid).collection("slots");

  async function findWritten(uid: string, { tripId, edition }: ReportOrder) {
    const reports = editionsOf(await listRecords(db, uid, "reports", { tripId }), tripId);
    return reports.find((report) => report.edition >= edition);
  }

  async function writeNew(uid: string, order: ReportOrder): Promise<Report> {
    const trip = await readRecord(db, uid, "trips", order.tripId);
    if (!trip) throw new ApiError("not-found", "This trip is not in your account.");
    if (!canReportOn(trip, clock.now()))
      throw new ApiError("conflict", "A report needs a charted trip whose day is not over.");

    const slot = await claimReport(uid);
    return generateReport(platform, services, trip, order).catch(async (error) => {
      await slot.delete();
      throw error;
    });
  }

  async function claimReport(uid: string) {
    const day = localDay(clock.now(), PACIFIC_ZONE);
    const slot = await claimSlot({
      slots: slotsOf(uid),
      key: `reports-${day.start}`,
      limit: MAX_REPORTS_PER_DAY,
      endsAt: day.end,
    });
    if (slot) return slot;
    throw new ApiError(
      "too-many",
      `You have had today's ${MAX_REPORTS_PER_DAY} reports. More can be written after midnight, Pacific time.`,
    );
  }

  return [
    accountRoute(writeReport, async ({ uid, input }) => {
      const lease = slotsOf(uid).doc(`writing-${input.tripId}`);
      const findOrWrite = async () => (await findWritten(uid, input)) ?? writeNew(uid, input);
      const report = (await workOrWait(lease, findOrWrite)) ?? (await findWritten(uid, input));
      if (!report) throw new ApiError("unavailable", "The report could not be finished.");
      return { report };
    }),
  ];
}
