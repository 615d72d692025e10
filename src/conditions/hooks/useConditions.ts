import { cachedMarineReport, cachedTides, loadMarineReport, loadTides } from "@/conditions/data";
import type { Place } from "@/conditions/place";
import { oceanAboard, oceanOver, useOceanRevision } from "@/ocean";
import { currentTime } from "@/services";
import { keepFresh } from "@/services/connection";
import { approachesTo, forecastNear } from "@core/conditions";
import { boundsAround } from "@core/geo";
import { MINUTE_MS } from "@core/time";
import { hashKey, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

const REFRESH_MS = 5 * MINUTE_MS;

/** Undefined while loading, and null when there is nothing to be had. */
export type Loaded<Value> = Value | null | undefined;

/**
 * Shows what the phone holds at once, and the server's answer when it comes. It loads again when
 * `revision` changes, and not at all while that is null.
 */
function useCachedFirst<Value>(
  key: unknown[],
  readers: Record<"cached" | "load", () => Promise<Value | null>>,
  revision: string | null = "",
): Loaded<Value> {
  const place = hashKey(key);
  const enabled = useIsFocused() && revision !== null;
  const cached = useQuery({ queryKey: ["conditions", place, "cached"], queryFn: readers.cached });
  const { data, isPending, refetch } = useQuery({
    queryKey: ["conditions", place, revision],
    queryFn: readers.load,
    enabled,
    placeholderData: (last, query) => (query?.queryKey[1] === place ? last : undefined),
  });
  useEffect(() => {
    if (enabled) return keepFresh(() => void refetch({ cancelRefetch: false }), REFRESH_MS);
  }, [enabled, refetch]);
  return data ?? cached.data ?? (isPending || cached.isPending ? undefined : null);
}

export function useTides({ port }: Place) {
  return useCachedFirst(["tides", port?.id], {
    cached: async () => port && cachedTides(port),
    load: async () => port && loadTides(port),
  });
}

export function useMarineReport({ port, point }: Place) {
  return useCachedFirst(["report", port?.id, point], {
    cached: async () => port && cachedMarineReport(port, point),
    load: async () => port && loadMarineReport(port, point),
  });
}

export function useForecast({ port, point, position }: Place) {
  const readFrom = (open: typeof oceanOver) => async () => {
    const points = port && !point ? approachesTo(port) : [position];
    return forecastNear(await open(boundsAround(points)), points, currentTime());
  };
  const readers = { cached: readFrom(oceanAboard), load: readFrom(oceanOver) };
  return useCachedFirst(["forecast", port?.id, point], readers, useOceanRevision());
}
