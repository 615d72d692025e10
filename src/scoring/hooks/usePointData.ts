import { useIsPro } from "@/access/entitlement";
import { slowTick } from "@/layers/scene";
import { useOceanRevision } from "@/ocean";
import { useSurfaceField } from "@/ocean/layerSettings";
import { oceanState, waterVersionsOf } from "@/ocean/manifest";
import { readOcean } from "@/ocean/reading";
import { useTargetSpecies } from "@/preferences/targetSpecies";
import { type Outlook, readOutlook, scoreAt } from "@/scoring/outlook";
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
import { hashKey, keepPreviousData, queryOptions, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

// Each answer is for one moment, so none is worth keeping once it is off screen.
const WHILE_SHOWN = { gcTime: 0, staleTime: Infinity, placeholderData: keepPreviousData };

/** How long a partial score is held back, so that with a good signal it never flashes before the whole one. */
const SERVER_WAIT_MS = 1500;

/**
 * The score now and at every hour, so that moving through time asks for nothing more. It is what the
 * phone holds until, for those without Pro, the server's answer replaces it.
 */
export function useOutlook(point: LatLon) {
  const revision = useOceanRevision();
  const serverRevision = useStore(oceanState, ({ manifest }) => waterVersionsOf(manifest.frames));
  const spot = { point, speciesId: useTargetSpecies().id, surface: useSurfaceField() };
  const query = { ...spot, time: slowTick(useNow()) };
  const isPro = useIsPro();
  const asksServer = useIsOnline() && !isPro;
  const subject = hashKey([spot, isPro]);

  const outlookFrom = (source: unknown[], load: () => Promise<Outlook>) =>
    queryOptions({
      ...WHILE_SHOWN,
      queryKey: ["outlook", subject, source, query.time],
      queryFn: load,
      placeholderData: (last, lastQuery) => (lastQuery?.queryKey[1] === subject ? last : undefined),
    });
  const phone = useQuery(outlookFrom(["phone", revision], () => readOutlook(query)));
  const { data, error, refetch } = useQuery({
    ...outlookFrom(["server", serverRevision], async () => ({
      ...(await callApi(getScores, query)),
      isPartial: false,
    })),
    enabled: asksServer,
  });
  useEffect(() => {
    if (asksServer) return watchRetries([getScores], () => void refetch({ cancelRefetch: false }));
  }, [asksServer, refetch]);

  const hasWaited = useHasLasted(subject, SERVER_WAIT_MS);
  const isServerLate = useIsFailing(getScores) || hasWaited || error !== null;
  const isHeldBack = phone.data?.isPartial && asksServer && !isServerLate;
  // The last answer stands in while the next is on its way, but only for as long as it covers now.
  const answer = data && scoreAt(data, query.time) ? data : undefined;
  const outlook = answer ?? (isHeldBack || revision === null ? undefined : phone.data);
  return {
    outlook,
    error: outlook && !outlook.isPartial ? null : (error ?? phone.error),
    retry() {
      skipBackoff(getScores);
      void (asksServer ? refetch() : phone.refetch());
    },
  };
}

/** Whether a key has stayed the same for this long. */
function useHasLasted(key: string, ms: number): boolean {
  const [lasting, setLasting] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setLasting(key), ms);
    return () => clearTimeout(timer);
  }, [key, ms]);
  return lasting === key;
}

export function usePointSamples(point: LatLon, time: number) {
  const revision = useOceanRevision();
  const now = useNow();
  return useQuery({
    ...WHILE_SHOWN,
    queryKey: ["point-samples", point, time, now, revision],
    enabled: revision !== null,
    async queryFn() {
      const area = boundsAround([point]);
      const scope = { fields: POINT_FIELDS, area, span: { start: time, end: time }, now };
      const { value: sampler } = await readOcean(area, (ocean) => openSampler(ocean, scope));
      return tabulate(POINT_FIELDS, (field) => sampler.sample(field, point, time));
    },
  }).data;
}
