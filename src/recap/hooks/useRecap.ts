import { useLogEntries } from "@/logbook/hooks/useLogEntries";
import { useUnits } from "@/preferences";
import { useBoat } from "@/preferences/boat";
import { useHomePort } from "@/preferences/ports";
import { type DayMap, dayMapOf } from "@/recap/dayMap";
import { loadDayTrack } from "@/recap/dayTrack";
import { keepWater } from "@/recap/keepWater";
import { logUnlessOffline } from "@/services/api";
import { useIsOnline } from "@/services/connection";
import { useLoadState, useRecord } from "@/sync";
import { type DayLog, dayLogOf } from "@core/logbook/dayLog";
import { type Recap, recapOf } from "@core/logbook/recap";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

const GROWING_TRACK_MS = 15_000;

export interface ShownRecap {
  /** Its tracks are as far as they have got, so each has an end. */
  log: DayLog;
  recap: Recap;
  /** Null if nothing that day has a position. */
  map: DayMap | null;
}

/** A day's recap from the records on the phone. `shown` is undefined until they have been read. */
export function useRecap(day: string) {
  const entries = useLogEntries();
  const { timeZone } = useHomePort();
  const log = useMemo(() => dayLogOf(entries, day, timeZone), [entries, day, timeZone]);
  const water = useRecord("days", day)?.water;
  const boat = useBoat();
  const units = useUnits();
  const isLoaded = useLoadState() === "loaded";
  const isOnline = useIsOnline();

  const {
    data: track,
    error,
    refetch,
  } = useQuery({
    queryKey: ["dayTrack", day, log.tracks],
    queryFn: () => loadDayTrack(log),
    enabled: isLoaded,
    gcTime: 0,
    structuralSharing: false,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => (state.data?.isGrowing ? GROWING_TRACK_MS : false),
  });
  useEffect(() => {
    if (isLoaded) keepWater(log).catch(logUnlessOffline);
  }, [log, isLoaded, isOnline]);

  const shown = useMemo(
    (): ShownRecap | undefined =>
      track && {
        log: { ...log, tracks: track.tracks },
        recap: recapOf(log, track, boat, units),
        map: dayMapOf(log, track.line, water),
      },
    [log, track, boat, units, water],
  );
  return { shown, error, refetch };
}
