import type { RealFeed } from "../feed";
import { type GridSource, observationFeed } from "../observations";
import { erddapPasses } from "../servers/erddap";
import type { FeedSettings } from "../settings";
import { COLOR_LATE_MS, modisSource, viirsSources } from "./color";
import { chlorophyllGranules } from "./granules";

const layerId = "chlorophyll";

export function chlorophyllFeed(settings: FeedSettings): RealFeed {
  const { hosts, datasets, region } = settings;
  const sector = viirsSources(
    hosts.COASTWATCH,
    { layerId, variable: "chlor_a" },
    { "NOAA-21": datasets.NOAA21_CHLOROPHYLL, "NOAA-20": datasets.NOAA20_CHLOROPHYLL },
  );
  const modis = modisSource(
    hosts.PFEG,
    { layerId, variable: "chlorophyll" },
    datasets.MODIS_CHLOROPHYLL,
  );
  const [sources, second] =
    region.sources.color === "sector"
      ? [sector, chlorophyllGranules(settings) ?? modis]
      : [[modis], globalViirs(settings)];
  return observationFeed({
    layerId,
    sources,
    fallback: { source: second, afterMs: COLOR_LATE_MS },
  });
}

/** NOAA-20's 4 km map of the world. It comes second, because it is often posted too late to use. */
function globalViirs({ hosts, datasets }: FeedSettings): GridSource {
  return {
    id: "noaa-20-global",
    name: "NOAA-20 VIIRS",
    list: erddapPasses({
      layerId,
      variable: "chlor_a",
      host: hosts.COASTWATCH,
      dataset: datasets.NOAA20_GLOBAL_CHLOROPHYLL,
      step: 0.0375,
      axes: { hasAltitude: true, northFirst: true },
    }),
  };
}
