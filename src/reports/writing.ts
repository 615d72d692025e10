import { readBoat } from "@/preferences/boat";
import { readMyWater } from "@/preferences/myWater";
import { currentTime } from "@/services";
import { callApi, logUnlessOffline } from "@/services/api";
import { connectionState, OfflineError } from "@/services/connection";
import { queryClient } from "@/services/queries";
import { layersState, preferencesState } from "@/services/storedStates";
import { adoptRecord, loadRecords, readRecord, readRecords, syncNow } from "@/sync";
import { sendEdits } from "@/trips/editSending";
import { isCheckDue, requestRecheck } from "@/trips/recheck";
import { findUnsentEdit } from "@/trips/unsentEdits";
import { ApiError } from "@core/api/errors";
import { writeReport } from "@core/api/reports";
import { FORECAST_HOURS } from "@core/ocean/sampling";
import type { Trip } from "@core/records";
import { HOUR_MS, startOfHour } from "@core/time";
import { exposedSpan, knownPort } from "@core/trips/planner";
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
      await sendEdits();
      const trip = readRecord("trips", tripId);
      if (trip && findUnsentEdit(trip)) {
        const message = "Your change to this trip has not been sent yet.";
        throw connectionState.isOnline ? new ApiError("unavailable", message) : new OfflineError();
      }
      const boat = readBoat();
      // The report uses the latest data, so the trip is brought to the same times first.
      if (trip && isCheckDue(trip, boat)) await requestRecheck(tripId).catch(logUnlessOffline);
      const { report } = await callApi(writeReport, {
        tripId,
        edition,
        boat,
        myWater: readMyWater(),
        units: preferencesState.units,
        surface: layersState.surface,
      });
      await adoptRecord("reports", report);
      return report.id;
    },
  });

/** When the hourly forecast first covers a trip's whole day. An earlier report would lack the run home. */
export function reportableFrom(trip: Trip): number {
  const { end } = exposedSpan(trip, knownPort(trip.originPortId));
  return startOfHour(end) - (FORECAST_HOURS - 1) * HOUR_MS;
}

/** Writes a report unless the trip has one or cannot get one now. Rejects as `callApi` does. */
export async function ensureReport(tripId: string): Promise<void> {
  await loadRecords();
  const trip = readRecord("trips", tripId);
  const hasReport = reportsForTrip(readRecords("reports"), tripId).length > 0;
  const now = currentTime();
  if (trip && !hasReport && canReportOn(trip, now) && now >= reportableFrom(trip))
    await queryClient.fetchQuery(reportQuery(trip, 1));
}
