import { slowTick } from "@/layers/scene";
import { useOceanQuery } from "@/ocean";
import { useShownLayers } from "@/ocean/layerSettings";
import { readOcean } from "@/ocean/reading";
import { currentTime } from "@/services";
import { useNow } from "@/services/useNow";
import type { Region } from "@core/geo/regions";
import { type HeightSurvey, surveyArea, surveyHeights } from "@core/ocean/eddies";
import { skipToken } from "@tanstack/react-query";

/** A region's eddies and range of heights. Null while the layer is off, loading or without data. */
export function useHeightSurvey(region: Region | null): HeightSurvey | null {
  const surveyed = useShownLayers().includes("seaHeight") ? region : null;
  const { data } = useOceanQuery({
    queryKey: ["height survey", surveyed?.id, slowTick(useNow())],
    queryFn: surveyed ? () => loadSurvey(surveyed) : skipToken,
    staleTime: Infinity,
  });
  return (surveyed && data) ?? null;
}

async function loadSurvey(region: Region): Promise<HeightSurvey | null> {
  const reading = await readOcean(surveyArea(region), (ocean) =>
    surveyHeights(ocean, region, currentTime()),
  );
  return reading.value;
}
