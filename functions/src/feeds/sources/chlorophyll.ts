import type { RealFeed } from "../feed";
import { observationFeed } from "../observations";
import type { FeedSettings } from "../settings";
import { chlorophyllGranules } from "./chlorophyllGranules";
import { VIIRS_LATE_MS, viirsSources } from "./viirs";

export function chlorophyllFeed({ hosts, datasets }: FeedSettings): RealFeed {
  const sources = viirsSources(
    hosts.COASTWATCH,
    { layerId: "chlorophyll", variable: "chlor_a" },
    { "NOAA-21": datasets.NOAA21_CHLOROPHYLL, "NOAA-20": datasets.NOAA20_CHLOROPHYLL },
  );
  const granules = chlorophyllGranules(hosts.NOAA21_BUCKET, datasets.NOAA21_GRANULES);
  const fallback = { source: granules, afterMs: VIIRS_LATE_MS };
  return observationFeed({ layerId: "chlorophyll", sources, fallback });
}
