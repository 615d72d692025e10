import { cachedMarineReport, cachedTides, loadMarineReport, loadTides } from "@/conditions/data";
import type { Place } from "@/conditions/place";
import { openCachedOcean, useOceanQuery } from "@/ocean";
import { readOcean } from "@/ocean/reading";
import { currentTime } from "@/services";
import { keepFresh } from "@/services/connection";
import { getMarineReport, getTides } from "@core/api/conditions";
import type { Endpoint } from "@core/api/endpoint";
import { approachesTo, forecastNear, type ForecastScope } from "@core/conditions";
import { boundsAround } from "@core/geo";
import type { OceanSource } from "@core/ocean/sampling";
import { MINUTE_MS } from "@core/time";
import { hashKey, type QueryKey, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

const REFRESH_MS = 5 * MINUTE_MS;

/** A value that is undefined while loading, and null when unavailable. */
export type Loaded<Value> = Value | null | undefined;

/** Options for a query that runs while the tab shows, and never shows another place's answer. */
function useFreshOptions<Value>(key: QueryKey, load: () => Promise<Value>) {
  const keyHash = hashKey(key);
  return {
    queryKey: ["conditions", keyHash, "fresh"],
    queryFn: load,
    enabled: useIsFocused(),
    placeholderData: <Last>(last: Last, lastQuery?: { queryKey: QueryKey }) =>
      lastQuery?.queryKey[1] === keyHash ? last : undefined,
  };
}

/**
 * The cached value at once, then the answer of the `fresh` query. That query reruns every few
 * minutes, and when a failed call to `endpoint` is due for another try.
 */
function useCachedFirst<Value>(
  key: QueryKey,
  readCached: () => Promise<Value | null>,
  fresh: UseQueryResult<Value | null>,
  endpoint?: Endpoint,
): Loaded<Value> {
  const cached = useQuery({
    queryKey: ["conditions", hashKey(key), "cached"],
    queryFn: readCached,
  });
  const { data, isPending, isEnabled, refetch } = fresh;
  useEffect(() => {
    if (!isEnabled) return;
    const load = () => void refetch({ cancelRefetch: false });
    return keepFresh(load, REFRESH_MS, endpoint && [endpoint]);
  }, [isEnabled, endpoint, refetch]);
  return data ?? cached.data ?? (isPending || cached.isPending ? undefined : null);
}

export function useTides({ port }: Place) {
  const key = ["tides", port?.id];
  const fresh = useQuery(useFreshOptions(key, async () => port && loadTides(port)));
  return useCachedFirst(key, async () => port && cachedTides(port), fresh, getTides);
}

export function useMarineReport({ port, point }: Place) {
  const key = ["report", port?.id, point];
  const readCached = async () => port && cachedMarineReport(port, point);
  const fresh = useQuery(useFreshOptions(key, async () => port && loadMarineReport(port, point)));
  return useCachedFirst(key, readCached, fresh, getMarineReport);
}

export function useForecast({ port, point, position }: Place, scope: ForecastScope) {
  const key = ["forecast", port?.id, point, scope];
  const points = () => (port && !point ? approachesTo(port) : [position]);
  const read = (ocean: OceanSource) => forecastNear(ocean, points(), currentTime(), scope);
  const readCached = async () => read(await openCachedOcean(boundsAround(points())));
  const load = async () => (await readOcean(boundsAround(points()), read)).value;
  const fresh = useOceanQuery(useFreshOptions(key, load));
  return useCachedFirst(key, readCached, fresh);
}
