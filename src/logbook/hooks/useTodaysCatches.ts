import { useNow } from "@/services/useNow";
import { useRecords } from "@/sync";
import { todaysCatches } from "@core/logbook";
import type { Catch } from "@core/records";
import { useMemo } from "react";

/** Today's catches, newest first. */
export function useTodaysCatches(): Catch[] {
  const catches = useRecords("catches");
  const now = useNow();
  return useMemo(() => todaysCatches(catches, now), [catches, now]);
}
