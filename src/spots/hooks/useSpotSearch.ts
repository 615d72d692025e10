import { useLegalAreas } from "@/chart/legalAreas";
import { useOceanQuery } from "@/ocean";
import { useSurfaceField } from "@/ocean/layerSettings";
import { readOcean } from "@/ocean/reading";
import { currentTime } from "@/services";
import type { Country } from "@core/chart";
import type { Bounds } from "@core/geo";
import { openSampler } from "@core/ocean/sampling";
import type { SpeciesId } from "@core/species";
import { type Ranking, type FoundSpots, type SpotRequest, spotScope } from "@core/trips/spots";
import { yieldToScreen } from "@core/util/steps";
import { AbortError } from "es-toolkit/error";

interface SpotQuery {
  /** Whatever else should start the search again when it changes. */
  key: readonly unknown[];
  ranking: Ranking;
  area: Bounds;
  time: number;
  country: Country;
  /** Every species whose closures count. */
  speciesIds: readonly SpeciesId[];
  find(request: SpotRequest): Promise<FoundSpots>;
}

/** Runs a search for spots on the tiles that the phone holds, in steps between which taps are handled. */
export function useSpotSearch({ key, ranking, area, time, country, speciesIds, find }: SpotQuery) {
  const surface = useSurfaceField();
  const legal = useLegalAreas();
  const { species, like } = ranking;
  return useOceanQuery({
    queryKey: ["spots", key, species, like, surface, time, country, speciesIds, legal.version],
    staleTime: Infinity,
    async queryFn({ signal }) {
      const span = { start: time, end: time };
      const scope = { ...spotScope(ranking, surface, area), span, now: currentTime() };
      const { value: sampler, isBehind } = await readOcean(scope.area, (ocean) =>
        openSampler(ocean, scope),
      );
      const found = await find({
        ...ranking,
        water: { sampler, surface },
        time,
        rules: { legal, speciesIds, countries: [country] },
        async beforeStep() {
          await yieldToScreen();
          if (signal.aborted) throw new AbortError();
        },
      });
      return { ...found, isBehind };
    },
  });
}
