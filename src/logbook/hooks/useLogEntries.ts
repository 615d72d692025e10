import { useHomePort } from "@/chart/ports";
import { useRecords } from "@/sync";
import { entriesOf, type LogEntry } from "@core/logbook";
import { useMemo } from "react";

/** The whole logbook, newest first. */
export function useLogEntries(): LogEntry[] {
  const catches = useRecords("catches");
  const observations = useRecords("observations");
  const trips = useRecords("trips");
  const tracks = useRecords("tracks");
  const { timeZone } = useHomePort();
  return useMemo(
    () => entriesOf({ catches, observations, trips, tracks }, timeZone),
    [catches, observations, trips, tracks, timeZone],
  );
}
