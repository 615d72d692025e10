import { REGIONS } from "@core/geo/regions";
import { widenRegion } from "@core/ocean/tiles";
import { systemClock } from "@core/time";
import type { OceanChoice } from "@dev/stack/standIn";
import { realFeeds } from "@functions/feeds";
import type { Feed, FeedRequest, Product } from "@functions/feeds/feed";
import { setImmediate as nextTurn } from "node:timers/promises";
import { CommandError } from "../../scripts/command";
import { recordedFeeds } from "./replay";
import { sampleFeeds } from "./sample";

export const isStormFeed = ({ id }: Feed) => id === "radar" || id === "lightning";

/** The chosen ocean's feeds. A local ocean's grids are made now, which needs no emulator. */
export async function prepareFeeds({ live, recordings }: OceanChoice): Promise<Feed[]> {
  if (live && recordings) throw new CommandError("Choose --live or --recordings, not both.");
  if (live) return realFeeds();
  const start = systemClock.now();
  const feeds = recordings === undefined ? sampleFeeds(start) : recordedFeeds(recordings, start);
  const prepared = [];
  for (const feed of feeds) prepared.push(isStormFeed(feed) ? feed : await readAhead(feed, start));
  return prepared;
}

/** The same feed, with what its first run yields in each region read already. */
async function readAhead(feed: Feed, now: number): Promise<Feed> {
  const ready = new Map<string, Product[] | null>();
  for (const region of REGIONS.map(widenRegion)) {
    // After a failure, the first run reads for itself and logs the cause.
    ready.set(region.id, await productsOf(feed, { region, now, stored: [] }).catch(() => null));
    await nextTurn();
  }
  return {
    id: feed.id,
    async *read(request) {
      const products = ready.get(request.region.id);
      ready.delete(request.region.id);
      yield* products ?? feed.read(request);
    },
  };
}

async function productsOf(feed: Feed, request: FeedRequest): Promise<Product[]> {
  const products = [];
  for await (const product of feed.read(request)) products.push(product);
  return products;
}
