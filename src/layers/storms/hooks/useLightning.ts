import { useViewport } from "@/map/camera";
import { useOceanQuery } from "@/ocean";
import { readOcean } from "@/ocean/reading";
import { useVantage } from "@/preferences/vantage";
import { useNow } from "@/services/useNow";
import { boundsAround, boundsOverlap, centerOf, nearestOf } from "@core/geo";
import { type Region, REGIONS } from "@core/geo/regions";
import { layerReaches } from "@core/ocean/layers";
import { loadWatches, recentStrikes, WATCH_RANGE_NM } from "@core/ocean/storms";
import { useMemo } from "react";

/** The lightning around the boat and in view. Each new manifest refreshes it, and the clock ages it. */
export function useLightning() {
  const from = useVantage();
  const now = useNow();
  const areas = [boundsAround([from], WATCH_RANGE_NM), useViewport()?.bounds];
  const regions = REGIONS.filter(
    (region) =>
      layerReaches("lightning", region) &&
      areas.some((area) => area && boundsOverlap(area, region.bounds)),
  );
  const { data, isPending } = useOceanQuery({
    queryKey: ["lightning", regions.map(({ id }) => id)],
    liveLayerId: "lightning",
    queryFn: async () => (await Promise.all(regions.map(readWatch))).flat(),
    structuralSharing: false,
  });

  const { lat, lon } = from;
  const strikes = useMemo(
    () => data?.flatMap((watch) => recentStrikes(watch.strikes, now)) ?? [],
    [data, now],
  );
  const nearest = useMemo(() => nearestOf(strikes, { lat, lon }), [strikes, lat, lon]);
  return { isLoading: isPending, watches: data ?? [], strikes, nearest, from, now };
}

/** Reads a region by its middle, since its bounds would also list the regions that it touches. */
async function readWatch(region: Region) {
  const middle = boundsAround([centerOf(region.bounds)]);
  return (await readOcean(middle, (ocean) => loadWatches(ocean, [region]))).value;
}
