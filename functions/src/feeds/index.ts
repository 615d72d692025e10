import { type Region, REGIONS } from "@core/geo/regions";
import { widenRegion } from "@core/ocean/tiles";
import { uniqBy } from "es-toolkit/array";
import type { Feed } from "./feed";
import { settingsOfRun } from "./settings";
import { chlorophyllFeed } from "./sources/chlorophyll";
import { clarityFeed } from "./sources/clarity";
import { depthFeed } from "./sources/depth";
import { hyperspectralFeed } from "./sources/hyperspectral";
import { lightningFeed } from "./sources/lightning";
import { oceanModelFeed } from "./sources/oceanModel";
import { radarFeed } from "./sources/radar";
import { seaHeightFeed } from "./sources/seaHeight";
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
  seaHeightFeed,
  radarFeed,
  lightningFeed,
];

/**
 * The real feeds, each of which reads a region from the sources that its row names. Use one feed
 * for all the regions of a run, since it crops each file that they share to these regions.
 */
export function realFeeds(regions: readonly Region[] = REGIONS.map(widenRegion)): Feed[] {
  return FEEDS.map((create) => {
    let settingsFor = settingsOfRun(regions);
    const regionsRead = new Set<string>();
    return {
      id: create(settingsFor(regions[0])).id,
      read(request) {
        // A region that comes round again begins a new run, which needs new lists.
        if (regionsRead.has(request.region.id)) {
          settingsFor = settingsOfRun(regions);
          regionsRead.clear();
        }
        regionsRead.add(request.region.id);
        return create(settingsFor(request.region, request.signal)).read(request);
      },
    };
  });
}

/** A probe of each source that the regions use, with the first region that uses it. */
export function realProbes(regions: readonly Region[] = REGIONS) {
  const settingsFor = settingsOfRun([]);
  const probes = FEEDS.flatMap((create) =>
    regions.flatMap((region) => {
      const { id: feedId, probes } = create(settingsFor(region));
      return probes.map((probe) => ({ ...probe, feedId, region }));
    }),
  );
  return uniqBy(probes, ({ sourceId }) => sourceId);
}
