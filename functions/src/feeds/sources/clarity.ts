import type { RealFeed } from "../feed";
import { observationFeed } from "../observations";
import type { FeedSettings } from "../settings";
import { COLOR_LATE_MS, modisSource, viirsSources } from "./color";

/** The water clarity feed. It reads Kd490: how fast blue-green light fades with depth. */
export function clarityFeed({ hosts, datasets, region }: FeedSettings): RealFeed {
  const layerId = "clarity";
  const modis = modisSource(hosts.PFEG, { layerId, variable: "Kd_490" }, datasets.MODIS_CLARITY);
  if (region.sources.color === "global") return observationFeed({ layerId, sources: [modis] });

  const sources = viirsSources(
    hosts.COASTWATCH,
    { layerId, variable: "kd_490" },
    { "NOAA-21": datasets.NOAA21_CLARITY, "NOAA-20": datasets.NOAA20_CLARITY },
  );
  return observationFeed({ layerId, sources, fallback: { source: modis, afterMs: COLOR_LATE_MS } });
}
