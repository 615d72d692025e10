import { useNow } from "@/services/useNow";
import { useRecords } from "@/sync";
import type { LatLon } from "@core/geo";
import { todaysCatches } from "@core/logbook";
import type { Catch } from "@core/records";
import { useMemo } from "react";

/** Today's catches, newest first. */
export function useTodaysCatches(): (Catch & LatLon)[] {
  const catches = useRecords("catches");
  const now = useNow();
  return useMemo(() => todaysCatches(catches, now), [catches, now]);
}
