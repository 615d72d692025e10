import type { Region } from "@core/geo/regions";
import { groupBy } from "es-toolkit/array";
import type { Feed } from "../feeds/feed";

/** How the regions share one run of a feed. */
export interface RunLimits {
  /** Rises by one with each run, and decides which region goes first. */
  runNumber: number;
  downloadMs: number;
  /** The processor time after which no further product is started. */
  cpuMs?: number;
  /** The source whose edition decides which host a region is read from. */
  hostedBy?: keyof Region["sources"];
}

/** The share of the time left that a region may use while others wait. */
const TURN_SHARE = 2 / 3;
/** With less than this share of the run left, a download would only be cut short. */
const LEAST_SHARE = 0.1;

/**
 * Calls `ingest` for each region, with the feed held to that region's own deadline. Regions on one
 * host take turns, and those on different hosts go side by side. What a run has no time for is left
 * to the next, which starts with another region.
 */
export async function takeTurns(
  feed: Feed,
  regions: readonly Region[],
  { runNumber, downloadMs, cpuMs = Infinity, hostedBy }: RunLimits,
  ingest: (feed: Feed, region: Region) => Promise<unknown>,
): Promise<void> {
  const endsAt = performance.now() + downloadMs;
  const cpuAtStart = process.cpuUsage();
  const msLeft = () => endsAt - performance.now();
  function isSpent() {
    const { user, system } = process.cpuUsage(cpuAtStart);
    return (user + system) / 1000 > cpuMs || msLeft() < LEAST_SHARE * downloadMs;
  }

  const limitedTo = (share: number): Feed => ({
    id: feed.id,
    async *read(request) {
      if (isSpent()) return;
      const deadline = new AbortController();
      const timer = setTimeout(() => deadline.abort(), share * msLeft());
      try {
        for await (const product of feed.read({ ...request, signal: deadline.signal })) {
          yield product;
          if (isSpent()) return;
        }
      } finally {
        clearTimeout(timer);
      }
    },
  });

  async function serve(queue: Region[]) {
    for (const turn of queue.keys()) {
      const share = turn === queue.length - 1 ? 1 : TURN_SHARE;
      await ingest(limitedTo(share), queue[(runNumber + turn) % queue.length]);
    }
  }
  const byHost = groupBy(regions, ({ sources }) => String(hostedBy && sources[hostedBy]));
  await Promise.all(Object.values(byHost).map(serve));
}
