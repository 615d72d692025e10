import type { RealFeed } from "../feed";
import { observationFeed } from "../observations";
import { erddapPasses } from "../servers/erddap";
import type { FeedSettings } from "../settings";

/**
 * The sea-surface height feed: a daily map, blended from several altimeters, of how far the sea
 * stands above its long-term mean. The ocean models' heights would not do, since they include tides.
 */
export function seaHeightFeed({ hosts, datasets }: FeedSettings): RealFeed {
  const altimetry = {
    id: "altimetry",
    name: "NOAA altimetry",
    list: erddapPasses({
      layerId: "seaHeight",
      variable: "sla",
      host: hosts.COASTWATCH,
      dataset: datasets.SEA_HEIGHT,
      step: 0.25,
    }),
  };
  return observationFeed({ layerId: "seaHeight", sources: [altimetry] });
}
