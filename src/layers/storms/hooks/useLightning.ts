import { useViewport } from "@/map/camera";
import { useOceanQuery } from "@/ocean";
import { readOcean } from "@/ocean/reading";
import { useVantage } from "@/preferences/vantage";
import { useNow } from "@/services/useNow";
import { boundsAround, boundsOverlap, nearestOf } from "@core/geo";
import { REGIONS } from "@core/geo/regions";
import { loadWatches, recentStrikes, WATCH_RANGE_NM } from "@core/ocean/storms";
import { useMemo } from "react";

/** The lightning around the boat and in view. Each new manifest refreshes it, and the clock ages it. */
export function useLightning() {
  const from = useVantage();
  const now = useNow();
  const areas = [boundsAround([from], WATCH_RANGE_NM), useViewport()?.bounds];
  const regions = REGIONS.filter(({ bounds }) =>
    areas.some((area) => area && boundsOverlap(area, bounds)),
  );
  const { data, isPending } = useOceanQuery({
    queryKey: ["lightning", regions],
    liveLayerId: "lightning",
    queryFn: async () =>
      regions.length === 0
        ? []
        : (await readOcean(regions[0].bounds, (ocean) => loadWatches(ocean, regions))).value,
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
