import { REGIONS } from "@core/regions";
import { MINUTE_MS, systemClock } from "@core/time";
import type { OceanChoice, StandIn } from "@dev/stack/standIn";
import type { Feed } from "@functions/feeds/feed";
import type { Platform } from "@functions/platform";
import { ingestFeed } from "@functions/tiles/ingest";
import { LISTING_CACHE_MS, LISTINGS } from "@functions/tiles/listings";
import { shelfId } from "@functions/tiles/shelf";
import { setTimeout as pause } from "node:timers/promises";
import { z } from "zod";
import { sampleFeeds } from "./sample";

const REFRESH_MS = 2 * MINUTE_MS;
const STORM_FEEDS = ["radar", "lightning"];

/** Fills the ocean through the real ingest, keeps its storms coming, and lets feeds be broken. */
export const serveOcean: StandIn = async ({ server, platform: stack, ocean }) => {
  // The feeds keep real time, so that moving the dev clock makes their data age.
  const platform = { ...stack, clock: systemClock };
  const feeds = chooseFeeds(ocean, systemClock.now());
  const switchSchema = z.strictObject({ failing: z.array(z.enum(feeds.map(({ id }) => id))) });
  let failing: string[] = [];

  // A manifest has one writer at a time.
  let turn: Promise<unknown> = Promise.resolve();
  function run(chosen: Feed[]) {
    const runOne = (feed: Feed) => (failing.includes(feed.id) ? fail : ingest)(platform, feed);
    const runAll = () => Promise.all(chosen.map(runOne));
    return (turn = turn.then(runAll, runAll));
  }

  server.get("/ocean", (_request, response) => response.json({ failing }));
  server.post("/ocean", async ({ body }, response) => {
    const { data, error } = switchSchema.safeParse(body);
    if (error) return response.status(400).json({ error: z.prettifyError(error) });
    const changed = feeds.filter(({ id }) => data.failing.includes(id) !== failing.includes(id));
    failing = data.failing;
    await run(changed);
    if (changed.length > 0) await pause(LISTING_CACHE_MS);
    return response.json({ failing });
  });

  await run(feeds);
  const storms = feeds.filter(({ id }) => STORM_FEEDS.includes(id));
  setInterval(() => run(storms.filter(({ id }) => !failing.includes(id))), REFRESH_MS).unref();
};

function chooseFeeds(_choice: OceanChoice, start: number): Feed[] {
  return sampleFeeds(start);
}

async function ingest(platform: Platform, feed: Feed): Promise<void> {
  await Promise.all(REGIONS.map((region) => ingestFeed(platform, feed, region)));
}

/** Leaves things as they are once a feed has been down for so long that its last data has aged out. */
async function fail(platform: Platform, { id }: Feed): Promise<void> {
  const docs = LISTINGS.flatMap((listing) =>
    REGIONS.map((region) => platform.db.collection(listing).doc(shelfId(id, region.id))),
  );
  await Promise.all(docs.map((doc) => doc.delete()));
}
