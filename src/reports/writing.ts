import { readBoat } from "@/preferences/boat";
import { currentTime } from "@/services";
import { callApi, logUnlessOffline } from "@/services/api";
import { queryClient } from "@/services/queries";
import { layersState, preferencesState } from "@/services/storedStates";
import { adoptRecord, loadRecords, readRecord, readRecords, syncNow } from "@/sync";
import { isCheckDue, requestRecheck } from "@/trips/recheck";
import { writeReport } from "@core/api/reports";
import type { Trip } from "@core/records";
import { canReportOn, reportsForTrip } from "@core/trips/report/history";
import { queryOptions } from "@tanstack/react-query";

/**
 * The query that has the server write a trip's report; `edition` counts them from 1. Asking twice
 * gives the same report, so callers can share one request.
 */
export const reportQuery = ({ id: tripId, userId }: Trip, edition: number) =>
  queryOptions({
    queryKey: ["report", userId, tripId, edition],
    async queryFn() {
      // The trip's "charted" status may not have synced yet.
      await syncNow();
      const boat = readBoat();
      // The report uses the latest data, so the trip is brought to the same times first.
      const trip = readRecord("trips", tripId);
      if (trip && isCheckDue(trip, boat)) await requestRecheck(tripId).catch(logUnlessOffline);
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
  const hasReport = reportsForTrip(readRecords("reports"), tripId).length > 0;
  if (trip && !hasReport && canReportOn(trip, currentTime()))
    await queryClient.fetchQuery(reportQuery(trip, 1));
}
