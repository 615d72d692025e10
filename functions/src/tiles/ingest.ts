import type { Region } from "@core/regions";
import type { Feed, Product } from "@functions/feeds/feed";
import type { Platform } from "@functions/platform";
import * as logger from "firebase-functions/logger";
import { layersOf, packProduct } from "./products";
import { productExpiry } from "./retention";
import { BadProduct } from "./screening";
import { openShelf, type Shelf, shelfId } from "./shelf";
import { readTiles } from "./tileStore";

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
  const outcome: IngestOutcome = { stored: [], failures: [] };
  function report(error: unknown, productKey?: string) {
    const cause = error instanceof Error ? error.message : String(error);
    outcome.failures.push(cause);
    const context = { feedId: feed.id, regionId: region.id, productKey, cause };
    logger.error(`The ${feed.id} feed failed for ${region.id}:`, error, context);
  }

  try {
    const shelf = await openShelf(platform, shelfId(feed.id, region.id));
    const request = { region, now: platform.clock.now(), stored: shelf.products() };
    try {
      for await (const product of feed.read(request)) {
        try {
          await storeProduct(platform, shelf, region, product);
          outcome.stored.push(product.key);
        } catch (error) {
          if (!(error instanceof BadProduct)) throw error;
          report(error, product.key);
        }
      }
    } catch (error) {
      report(error);
    }
    if (outcome.stored.length === 0) await shelf.tidy();
  } catch (error) {
    report(error);
  }
  return outcome;
}

async function storeProduct(
  { db, clock }: Platform,
  shelf: Shelf,
  region: Region,
  product: Product,
) {
  const { key, source, sourceTime } = product;
  const packed = await packProduct(product, {
    regionId: region.id,
    held: { frames: shelf.frames(), loadTiles: (ids) => readTiles(db, ids) },
    now: clock.now(),
  });
  const expiresAt = productExpiry(layersOf(product), sourceTime);
  await shelf.add({ key, source, sourceTime, expiresAt }, packed);
}
