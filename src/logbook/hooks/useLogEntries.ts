import { useHomePort } from "@/preferences/ports";
import { useRecords } from "@/sync";
import { useWhileFocused } from "@/ui/useWhileFocused";
import { entriesOf, type LogEntry } from "@core/logbook";
import { useMemo } from "react";

/** The whole logbook, newest first. */
export function useLogEntries(): LogEntry[] {
  const catches = useRecords("catches");
  const observations = useRecords("observations");
  const trips = useRecords("trips");
  const tracks = useRecords("tracks");
  const days = useRecords("days");
  const { timeZone } = useHomePort();
  const latest = useMemo(
    () => ({ catches, observations, trips, tracks, days }),
    [catches, observations, trips, tracks, days],
  );

  // Sorting years of records while the screen is hidden would slow each new catch on the map.
  const shown = useWhileFocused(latest);
  return useMemo(() => entriesOf(shown, timeZone), [shown, timeZone]);
}
