import { slowTick } from "@/layers/scene";
import { useOceanQuery } from "@/ocean";
import { useShownLayers } from "@/ocean/layerSettings";
import { readOcean } from "@/ocean/reading";
import { currentTime } from "@/services";
import { useNow } from "@/services/useNow";
import { boundsAround, type LatLon } from "@core/geo";
import { nearestRegion, regionsOver } from "@core/geo/regions";
import { type HeightSurvey, MAX_EDDY_RADIUS_NM, surveyHeights } from "@core/ocean/eddies";
import { skipToken } from "@tanstack/react-query";

/**
 * The eddies and range of heights of the region at a point. Null while the layer is off, loading or
 * without data.
 */
export function useHeightSurvey(point: LatLon | null): HeightSurvey | null {
  const middle = useShownLayers().includes("seaHeight") ? point : null;
  const regionIds = middle && [nearestRegion(middle), ...regionsNear(middle)].map(({ id }) => id);
  const { data } = useOceanQuery({
    queryKey: ["height survey", regionIds, slowTick(useNow())],
    queryFn: middle ? () => loadSurvey(middle) : skipToken,
    staleTime: Infinity,
  });
  return (middle && data) ?? null;
}

const reachOf = (point: LatLon) => boundsAround([point], MAX_EDDY_RADIUS_NM);

/** The regions that an eddy at a point could reach into. No other's tiles are downloaded. */
const regionsNear = (point: LatLon) => regionsOver(reachOf(point));

async function loadSurvey(point: LatLon): Promise<HeightSurvey | null> {
  const nearIds = regionsNear(point).map(({ id }) => id);
  const reading = await readOcean(reachOf(point), (ocean) => {
    const frames = ocean.frames.filter(({ regionId }) => nearIds.includes(regionId));
    return surveyHeights({ ...ocean, frames }, nearestRegion(point), currentTime());
  });
  return reading.value;
}
