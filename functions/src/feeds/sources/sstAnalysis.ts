import { HOUR_MS } from "@core/time";
import type { RealFeed } from "../feed";
import { observationFeed } from "../observations";
import { erddapPasses } from "../servers/erddap";
import type { FeedSettings } from "../settings";

const ANALYSIS = { layerId: "sstAnalysis", variable: "analysed_sst" } as const;
const MUR_LAND_BIT = 2;

/** The feed of sea temperature analyses, which estimate the temperature under cloud. */
export function sstAnalysisFeed({ hosts, datasets }: FeedSettings): RealFeed {
  const mur = {
    id: "mur",
    name: "NASA JPL MUR",
    list: erddapPasses({
      ...ANALYSIS,
      host: hosts.PFEG,
      dataset: datasets.MUR,
      step: 0.01,
      // Some land cells carry a temperature.
      flag: { variable: "mask", isGood: (mask) => (mask & MUR_LAND_BIT) === 0 },
    }),
  };
  const blended = {
    id: "blended",
    name: "NOAA Blended SST",
    list: erddapPasses({
      ...ANALYSIS,
      host: hosts.COASTWATCH,
      dataset: datasets.BLENDED,
      step: 0.05,
    }),
  };
  // MUR is posted 29 hours or more after its stamp, so its newest day reaches 53 hours.
  const fallback = { source: blended, afterMs: 56 * HOUR_MS };
  return observationFeed({ layerId: "sstAnalysis", sources: [mur], fallback });
}
