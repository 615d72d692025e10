import { useHomePort } from "@/chart/ports";
import { useRecords } from "@/sync";
import { entriesOf, type LogEntry } from "@core/logbook";
import { useIsFocused } from "expo-router";
import { useMemo, useState } from "react";

/** The whole logbook, newest first. */
export function useLogEntries(): LogEntry[] {
  const catches = useRecords("catches");
  const observations = useRecords("observations");
  const trips = useRecords("trips");
  const tracks = useRecords("tracks");
  const { timeZone } = useHomePort();
  const latest = useMemo(
    () => ({ catches, observations, trips, tracks }),
    [catches, observations, trips, tracks],
  );

  // A tab stays mounted behind the map, where sorting years of records would slow each new catch.
  const [shown, setShown] = useState(latest);
  if (useIsFocused() && shown !== latest) setShown(latest);
  return useMemo(() => entriesOf(shown, timeZone), [shown, timeZone]);
}
