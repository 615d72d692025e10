import type { RealFeed } from "./feed";
import { feedSettings } from "./settings";
import { chlorophyllFeed } from "./sources/chlorophyll";
import { clarityFeed } from "./sources/clarity";
import { depthFeed } from "./sources/depth";
import { hyperspectralFeed } from "./sources/hyperspectral";
import { lightningFeed } from "./sources/lightning";
import { oceanModelFeed } from "./sources/oceanModel";
import { radarFeed } from "./sources/radar";
import { sstFeed } from "./sources/sst";
import { sstAnalysisFeed } from "./sources/sstAnalysis";
import { waveOutlookFeed, wavesFeed } from "./sources/waves";
import { windFeed, windOutlookFeed } from "./sources/wind";

const FEEDS = [
  depthFeed,
  sstFeed,
  sstAnalysisFeed,
  chlorophyllFeed,
  clarityFeed,
  hyperspectralFeed,
  windFeed,
  wavesFeed,
  windOutlookFeed,
  waveOutlookFeed,
  oceanModelFeed,
  radarFeed,
  lightningFeed,
];

/** Use one feed for every region of a run: it remembers the files that they share. */
export function realFeeds(deadline?: AbortSignal): RealFeed[] {
  const settings = feedSettings(deadline);
  return FEEDS.map((create) => create(settings));
}
