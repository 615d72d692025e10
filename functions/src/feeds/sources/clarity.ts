import type { RealFeed } from "../feed";
import { observationFeed } from "../observations";
import { erddapPasses } from "../servers/erddap";
import type { FeedSettings } from "../settings";
import { VIIRS_LATE_MS, viirsSources } from "./viirs";

/** The water clarity feed. It reads Kd490: how fast blue-green light fades with depth. */
export function clarityFeed({ hosts, datasets }: FeedSettings): RealFeed {
  const sources = viirsSources(
    hosts.COASTWATCH,
    { layerId: "clarity", variable: "kd_490" },
    { "NOAA-21": datasets.NOAA21_CLARITY, "NOAA-20": datasets.NOAA20_CLARITY },
  );
  const modis = {
    id: "modis-clarity",
    name: "NASA Aqua MODIS",
    list: erddapPasses({
      layerId: "clarity",
      variable: "Kd_490",
      host: hosts.PFEG,
      dataset: datasets.MODIS_CLARITY,
      step: 1 / 24,
      axes: { northFirst: true },
    }),
  };
  const fallback = { source: modis, afterMs: VIIRS_LATE_MS };
  return observationFeed({ layerId: "clarity", sources, fallback });
}
