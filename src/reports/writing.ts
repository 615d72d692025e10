import { preferencesState } from "@/account/preferences";
import { layersState } from "@/layers/settings";
import { currentTime } from "@/services";
import { callApi, logUnlessOffline } from "@/services/api";
import { queryClient } from "@/services/queries";
import { adoptRecord, loadRecords, readRecord, readRecords, syncNow } from "@/sync";
import { loadBoat } from "@/trips/boat";
import { isCheckDue, recheck } from "@/trips/recheck";
import { writeReport } from "@core/api/reports";
import type { Trip } from "@core/records";
import { canReportOn, editionsOf } from "@core/report/editions";
import { queryOptions } from "@tanstack/react-query";

/** A query, because asking for an edition twice gives the same report. Callers share one request. */
export const editionQuery = ({ id: tripId, userId }: Trip, edition: number) =>
  queryOptions({
    queryKey: ["report", userId, tripId, edition],
    async queryFn() {
      // The Yes that charted the trip may still be in the queue.
      const [boat] = await Promise.all([loadBoat(), syncNow()]);
      // The report uses the latest data, so the trip is brought to the same times first.
      const trip = readRecord("trips", tripId);
      if (trip && isCheckDue(trip, boat)) await recheck(tripId).catch(logUnlessOffline);
      const { report } = await callApi(writeReport, {
        tripId,
        edition,
        boat,
        units: preferencesState.units,
        surface: layersState.surface,
      });
      await adoptRecord("reports", report);
      return report.id;
    },
  });

/** Writes a report unless the trip has one or can no longer get one. Rejects as `callApi` does. */
export async function ensureReport(tripId: string): Promise<void> {
  await loadRecords();
  const trip = readRecord("trips", tripId);
  const hasReport = editionsOf(readRecords("reports"), tripId).length > 0;
  if (trip && !hasReport && canReportOn(trip, currentTime()))
    await queryClient.fetchQuery(editionQuery(trip, 1));
}
