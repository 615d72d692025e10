import { cachedMarineReport, cachedTides, loadMarineReport, loadTides } from "@/conditions/data";
import type { Place } from "@/conditions/place";
import { openCachedOcean, useOceanRevision } from "@/ocean";
import { readOcean } from "@/ocean/reading";
import { currentTime } from "@/services";
import { keepFresh } from "@/services/connection";
import { getMarineReport, getTides } from "@core/api/conditions";
import type { Endpoint } from "@core/api/endpoint";
import { approachesTo, forecastNear } from "@core/conditions";
import { boundsAround } from "@core/geo";
import type { OceanSource } from "@core/ocean/sampling";
import { MINUTE_MS } from "@core/time";
import { hashKey, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

const REFRESH_MS = 5 * MINUTE_MS;

/** Undefined while loading, and null when there is nothing to be had. */
export type Loaded<Value> = Value | null | undefined;

interface Readers<Value> {
  cached(): Promise<Value | null>;
  load(): Promise<Value | null>;
  /** What `load` calls, so that it is tried again after a failure. */
  endpoint?: Endpoint;
}

/**
 * Shows what the phone holds at once, and the server's answer when it comes. It loads again when
 * `revision` changes, and not at all while that is null.
 */
function useCachedFirst<Value>(
  key: unknown[],
  { endpoint, ...readers }: Readers<Value>,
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
    if (!enabled) return;
    const load = () => void refetch({ cancelRefetch: false });
    return keepFresh(load, REFRESH_MS, endpoint && [endpoint]);
  }, [enabled, endpoint, refetch]);
  return data ?? cached.data ?? (isPending || cached.isPending ? undefined : null);
}

export function useTides({ port }: Place) {
  return useCachedFirst(["tides", port?.id], {
    cached: async () => port && cachedTides(port),
    load: async () => port && loadTides(port),
    endpoint: getTides,
  });
}

export function useMarineReport({ port, point }: Place) {
  return useCachedFirst(["report", port?.id, point], {
    cached: async () => port && cachedMarineReport(port, point),
    load: async () => port && loadMarineReport(port, point),
    endpoint: getMarineReport,
  });
}

export function useForecast({ port, point, position }: Place) {
  const points = () => (port && !point ? approachesTo(port) : [position]);
  const read = (ocean: OceanSource) => forecastNear(ocean, points(), currentTime());
  const readers = {
    cached: async () => read(await openCachedOcean(boundsAround(points()))),
    load: async () => (await readOcean(boundsAround(points()), read)).value,
  };
  return useCachedFirst(["forecast", port?.id, point], readers, useOceanRevision());
}
