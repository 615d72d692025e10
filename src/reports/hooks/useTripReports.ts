import { reportQuery } from "@/reports/writing";
import { useNow } from "@/services/useNow";
import { useLoadState, useRecords } from "@/sync";
import type { Trip } from "@core/records";
import { canReportOn, reportsForTrip } from "@core/trips/report/history";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

/** A trip's reports, newest first. The first is written as soon as it is missed, later ones on request. */
export function useTripReports(trip: Trip) {
  const editions = reportsForTrip(useRecords("reports"), trip.id);
  const held = editions[0]?.edition ?? 0;
  const [wanted, setWanted] = useState(1);
  const isLoaded = useLoadState() === "loaded";
  const canWrite = canReportOn(trip, useNow());
  const isDue = isLoaded && canWrite && held < wanted;
  const { isFetching, error, refetch } = useQuery({
    ...reportQuery(trip, wanted),
    enabled: isDue,
  });

  return {
    editions,
    canWrite,
    isWriting: isDue && (isFetching || !error),
    failure: isDue && !isFetching ? error : null,
    /** Asks for the next edition, or again for the one that failed. */
    write: () => (isDue ? void refetch({ cancelRefetch: false }) : setWanted(held + 1)),
  };
}
