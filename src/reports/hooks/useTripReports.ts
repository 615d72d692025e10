import { reportableFrom, reportQuery } from "@/reports/writing";
import { useNow } from "@/services/useNow";
import { useLoadState, useRecords } from "@/sync";
import type { Trip } from "@core/records";
import { canReportOn, reportsForTrip } from "@core/trips/report/history";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

/** A trip's reports, newest first. The first is requested automatically, later ones by `write`. */
export function useTripReports(trip: Trip) {
  const reports = reportsForTrip(useRecords("reports"), trip.id);
  const latest = reports[0]?.edition ?? 0;
  const [wanted, setWanted] = useState(1);
  const isLoaded = useLoadState() === "loaded";
  const now = useNow();
  const isTooEarly = canReportOn(trip, now) && now < reportableFrom(trip);
  const canWrite = canReportOn(trip, now) && !isTooEarly;
  const isDue = isLoaded && canWrite && latest < wanted;
  const { isFetching, error, refetch } = useQuery({
    ...reportQuery(trip, wanted),
    enabled: isDue,
  });

  return {
    reports,
    isTooEarly,
    canWrite,
    isWriting: isDue && (isFetching || !error),
    failure: isDue && !isFetching ? error : null,
    /** Requests the next report, or retries the one that failed. */
    write: () => (isDue ? void refetch({ cancelRefetch: false }) : setWanted(latest + 1)),
  };
}
