import type { Region } from "@core/geo/regions";
import { widenRegion } from "@core/ocean/tiles";
import { HOUR_MS } from "@core/time";
import { FeedError, logFailure } from "../feeds/failure";
import type { Feed, Product } from "../feeds/feed";
import { isAllGaps } from "../feeds/plausibility";
import type { Platform } from "../platform";
import { oceanOf } from "../tiles/ocean";
import { expectUsualCoverage, prepareProduct } from "./checks";
import { type FeedStore, feedStoreId, openFeedStore, storedRegionIds } from "./feedStore";
import { forecastCoverage, layersOf, packProduct } from "./products";
import { productExpiry } from "./retention";

const EMPTY_PASS_REST_MS = 12 * HOUR_MS;

interface IngestOutcome {
  /** The keys of the products that this run stored. */
  stored: string[];
  /** The cause of each failure, as logged. */
  failures: string[];
}

/**
 * Stores what is new in a feed, one product at a time, so that a run that dies keeps its progress.
 * It never throws: a failure is logged, and the last good data stays until it ages out.
 */
export async function ingestFeed(
  platform: Platform,
  feed: Feed,
  region: Region,
): Promise<IngestOutcome> {
  const { db, clock } = platform;
  const id = feedStoreId(feed.id, region.id);
  const outcome: IngestOutcome = { stored: [], failures: [] };
  const emptyPasses: Pick<Product, "source" | "sourceTime">[] = [];

  function report(error: unknown) {
    logFailure(id, error);
    outcome.failures.push(error instanceof Error ? error.message : String(error));
  }

  /**
   * Solid cloud or winter darkness looks like a pass that its source has yet to fill. So the next run
   * fetches a source's newest pass again, and an earlier one is given a rest.
   */
  async function restEmptyPass(
    feedStore: FeedStore,
    { key, source, sourceTime }: Product,
    now: number,
  ) {
    emptyPasses.push({ source, sourceTime });
    const known = [...emptyPasses, ...feedStore.products()];
    if (!known.some((pass) => pass.source === source && pass.sourceTime > sourceTime)) return;
    // Undated, so that it never passes for recent data and keeps a second source from being read.
    await feedStore.add({ key, source, sourceTime: 0, expiresAt: now + EMPTY_PASS_REST_MS }, []);
  }

  async function store(feedStore: FeedStore, offered: Product) {
    const now = clock.now();
    const product = prepareProduct(offered, id, now);
    if ("layers" in product) {
      if (isAllGaps(product) && !product.isFinal) return restEmptyPass(feedStore, product, now);
      expectUsualCoverage(product, feedStore.products());
    }
    const held = oceanOf(db, feedStore.frames());
    const packed = await packProduct(product, { regionId: region.id, held, now });
    const { key, source, sourceTime } = product;
    const expiresAt = productExpiry(layersOf(product), sourceTime);
    const coverage = forecastCoverage(product);
    await feedStore.add({ key, source, sourceTime, expiresAt, coverage }, packed);
    outcome.stored.push(key);
  }

  async function storeAll(feedStore: FeedStore) {
    for await (const product of feed.read({
      region: widenRegion(region),
      now: clock.now(),
      stored: feedStore.products(),
    })) {
      await store(feedStore, product).catch((error) => {
        // A bad product says nothing about the next one, but a failed write does.
        if (!(error instanceof FeedError)) throw error;
        report(error);
      });
    }
  }

  try {
    const feedStore = await openFeedStore(platform, feed.id, region.id);
    await storeAll(feedStore).catch(report);
    if (outcome.stored.length === 0) await feedStore.tidy();
  } catch (error) {
    report(error);
  }
  return outcome;
}

/** Clears out what a feed has stored for regions that are no longer served. */
export async function retireOtherRegions(
  platform: Platform,
  feedId: string,
  served: readonly Region[],
): Promise<void> {
  for (const regionId of await storedRegionIds(platform.db, feedId)) {
    if (served.some(({ id }) => id === regionId)) continue;
    await (await openFeedStore(platform, feedId, regionId)).retire();
  }
}
