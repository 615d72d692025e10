import { useIsPro } from "@/access/entitlement";
import { slowTick } from "@/layers/scene";
import { useOceanQuery } from "@/ocean";
import { useSurfaceField } from "@/ocean/layerSettings";
import { oceanState, waterVersionsOf } from "@/ocean/manifest";
import { readOcean } from "@/ocean/reading";
import { useMyWater } from "@/preferences/myWater";
import { useTargetSpecies } from "@/preferences/targetSpecies";
import { type PointOutlook, readOutlook, scoreAt } from "@/scoring/outlook";
import { POINT_FIELDS } from "@/scoring/readings";
import { callApi } from "@/services/api";
import { skipBackoff, useIsFailing, watchRetries } from "@/services/backoff";
import { useIsOnline } from "@/services/connection";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { getScores } from "@core/api/scoring";
import { boundsAround, type LatLon } from "@core/geo";
import { openSampler } from "@core/ocean/sampling";
import { tabulate } from "@core/util/collections";
import { hashKey, type QueryKey, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

/** How long a partial score is held back, so that with a good signal it never flashes before the whole one. */
const SERVER_WAIT_MS = 1500;

/**
 * A point's FishScore now and at every hour, so that moving the slider needs no request. The
 * phone's own scores show first. Without Pro, the server's then replace them.
 */
export function useOutlook(point: LatLon) {
  const serverRevision = useStore(oceanState, ({ manifest }) => waterVersionsOf(manifest.frames));
  const spot = { point, speciesId: useTargetSpecies().id, surface: useSurfaceField() };
  const query = { ...spot, time: slowTick(useNow()) };
  const isPro = useIsPro();
  const asksServer = useIsOnline() && !isPro;
  const myWater = useMyWater();
  const spotKey = hashKey([spot, isPro, myWater]);

  // The last answer stays on screen while the next loads, but never for another spot or species.
  const placeholderData = (last?: PointOutlook, lastQuery?: { queryKey: QueryKey }) =>
    lastQuery?.queryKey[1] === spotKey ? last : undefined;
  const phone = useOceanQuery<PointOutlook>({
    queryKey: ["outlook", spotKey, query.time, "phone"],
    queryFn: () => readOutlook({ ...query, myWater }),
    staleTime: Infinity,
    placeholderData,
  });
  const { data, error, isFetching, refetch } = useQuery<PointOutlook>({
    queryKey: ["outlook", spotKey, query.time, "server", serverRevision],
    queryFn: async () => ({ ...(await callApi(getScores, query)), isPartial: false }),
    enabled: asksServer,
    staleTime: Infinity,
    gcTime: 0,
    placeholderData,
  });
  useEffect(() => {
    if (asksServer) return watchRetries([getScores], () => void refetch({ cancelRefetch: false }));
  }, [asksServer, refetch]);

  const hasWaited = useIsUnchangedFor(spotKey, SERVER_WAIT_MS);
  const isServerLate = useIsFailing(getScores) || hasWaited || error !== null;
  const isHeldBack = phone.data?.isPartial && asksServer && !isServerLate;
  // The last answer stands in while the next is on its way, but only for as long as it covers now.
  const answer = data && scoreAt(data, query.time) ? data : undefined;
  const outlook = answer ?? (isHeldBack ? undefined : phone.data);
  return {
    outlook,
    /** Whether the server's whole score is on its way. */
    isAsking: isFetching,
    error: outlook && !outlook.isPartial ? null : (error ?? phone.error),
    retry() {
      skipBackoff(getScores);
      void (asksServer ? refetch() : phone.refetch());
    },
  };
}

/** Whether a key has stayed the same for this long. */
function useIsUnchangedFor(key: string, ms: number): boolean {
  const [settledKey, setSettledKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(key), ms);
    return () => clearTimeout(timer);
  }, [key, ms]);
  return settledKey === key;
}

/** Every field's value at a point and time. Undefined until first read. */
export function usePointSamples(point: LatLon, time: number) {
  const now = useNow();
  return useOceanQuery({
    queryKey: ["point-samples", point, time, now],
    staleTime: Infinity,
    async queryFn() {
      const area = boundsAround([point]);
      const scope = { fields: POINT_FIELDS, area, span: { start: time, end: time }, now };
      const { value: sampler } = await readOcean(area, (ocean) => openSampler(ocean, scope));
      return tabulate(POINT_FIELDS, (field) => sampler.sample(field, point, time));
    },
  }).data;
}
