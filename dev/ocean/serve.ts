import { REGIONS } from "@core/geo/regions";
import { HOUR_MS, MINUTE_MS, systemClock } from "@core/time";
import type { StandIn } from "@dev/stack/standIn";
import { FeedError } from "@functions/feeds/failure";
import type { Feed } from "@functions/feeds/feed";
import { ingestFeed } from "@functions/ingest";
import { feedStoreId } from "@functions/ingest/feedStore";
import { writeEdition } from "@functions/legal/store";
import type { Platform } from "@functions/platform";
import { LISTING_CACHE_MS, LISTINGS } from "@functions/tiles/listings";
import { delay } from "es-toolkit/promise";
import { existsSync } from "node:fs";
import path from "node:path";
import pLimit from "p-limit";
import { z } from "zod";
import { readAreaFolder } from "../../scripts/chart/areaFolder";
import { isStormFeed } from "./feeds";

/** Fills the ocean through the real ingest, keeps it coming, and lets feeds be broken. */
export const serveOcean: StandIn = async ({ server, platform: stack, ocean, feeds }) => {
  // The feeds keep real time, so that moving the dev clock makes their data age.
  const platform = { ...stack, clock: systemClock };
  const areas = ocean.recordings && path.join(ocean.recordings, "areas");
  if (areas && existsSync(areas)) await writeEdition(platform, readAreaFolder(areas));
  const state = { feeds: feeds.map(({ id }) => id), failing: [] as string[] };
  const switchSchema = z.strictObject({ failing: z.array(z.enum(state.feeds)) });

  // A manifest has one writer, so each run of a feed waits for the one before.
  const queues = new Map(feeds.map((feed) => [feed, pLimit(1)]));
  function run(feed: Feed): Promise<void> {
    return queues.get(feed)!(async () => {
      const isFailing = state.failing.includes(feed.id);
      if (isFailing) await withdraw(platform, feed);
      for (const region of REGIONS)
        await ingestFeed(platform, isFailing ? broken(feed) : feed, region);
    });
  }

  server.get("/ocean", (_request, response) => response.json(state));
  server.post("/ocean", async ({ body }, response) => {
    const { data, error } = switchSchema.safeParse(body);
    if (error) return response.status(400).json({ error: z.prettifyError(error) });
    const changed = feeds.filter(
      ({ id }) => data.failing.includes(id) !== state.failing.includes(id),
    );
    state.failing = data.failing;
    await Promise.all(changed.map((feed) => run(feed).then(() => delay(LISTING_CACHE_MS))));
    return response.json(state);
  });

  for (const feed of feeds) {
    setInterval(() => run(feed), isStormFeed(feed) ? 2 * MINUTE_MS : HOUR_MS).unref();
  }
  const filled = Promise.all(feeds.map(run));
  // The real feeds take minutes, and the map fills as they arrive.
  if (!ocean.live) await filled;
};

function broken({ id }: Feed): Feed {
  return {
    id,
    read() {
      throw new FeedError("unavailable", "switched off for testing");
    },
  };
}

/**
 * Removes a feed's data, as if it had been down for so long that its last good data had aged out.
 */
async function withdraw({ db }: Platform, feed: Feed): Promise<void> {
  const docs = LISTINGS.flatMap((listing) =>
    REGIONS.map((region) => db.collection(listing).doc(feedStoreId(feed.id, region.id))),
  );
  await Promise.all(docs.map((doc) => doc.delete()));
}
