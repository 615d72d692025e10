import { slowTick } from "@/layers/scene";
import { useSurfaceField } from "@/layers/settings";
import { oceanOver, useOceanRevision } from "@/ocean";
import { loadOutlook } from "@/scoring/outlook";
import { POINT_FIELDS } from "@/scoring/readings";
import { useTargetSpecies } from "@/scoring/targetSpecies";
import { useNow } from "@/services/useNow";
import { tabulate } from "@core/collections";
import { boundsAround, type LatLon } from "@core/geo";
import { openSampler } from "@core/sampling";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

// Each answer is for one moment, so none is worth keeping once it is off screen.
const WHILE_SHOWN = { gcTime: 0, staleTime: Infinity, placeholderData: keepPreviousData };

/** The score now and at every hour, so that moving through time asks for nothing more. */
export function useOutlook(point: LatLon) {
  const revision = useOceanRevision();
  const query = {
    point,
    speciesId: useTargetSpecies().id,
    surface: useSurfaceField(),
    time: slowTick(useNow()),
  };
  return useQuery({
    ...WHILE_SHOWN,
    queryKey: ["outlook", query, revision],
    queryFn: () => loadOutlook(query),
    enabled: revision !== null,
  });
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
      const { sample } = await openSampler(await oceanOver(area), {
        fields: POINT_FIELDS,
        area,
        span: { start: time, end: time },
        now,
      });
      return tabulate(POINT_FIELDS, (field) => sample(field, point, time));
    },
  }).data;
}
