import { withMargin } from "@core/ocean/tiles";
import { DAY_MS, MINUTE_MS } from "@core/time";
import { keysOf, tabulate } from "@core/util/collections";
import type { MemoryOption } from "firebase-functions/options";
import { onSchedule } from "firebase-functions/scheduler";
import type { Platform } from "../platform";
import { servedRegions } from "../settings";
import { type RunLimits, takeTurns } from "./turns";

interface FeedSchedule extends Pick<RunLimits, "cpuMs" | "hostedBy"> {
  schedule: string;
  periodMinutes: number;
  timeoutSeconds: number;
  memory?: MemoryOption;
}

const every = (periodMinutes: number, timeoutSeconds: number): FeedSchedule => ({
  schedule: `*/${periodMinutes} * * * *`,
  periodMinutes,
  timeoutSeconds,
});
const hourlyAt = (minute: number, timeoutSeconds: number): FeedSchedule => ({
  schedule: `${minute} * * * *`,
  periodMinutes: 60,
  timeoutSeconds,
});

/**
 * The limit for feeds that fetch a box for each region. It leaves room under a minute for the
 * costliest product. Feeds that share files have none, or the next run would decode those again.
 */
const BY_BOX = { cpuMs: 35_000 };

/**
 * When each feed runs. Every time limit is shorter than its period, so a feed's manifests have one
 * writer at a time.
 */
const SCHEDULES: Record<string, FeedSchedule> = {
  // These six take turns, because the ERDDAP servers that they share want one request at a time.
  depth: { ...hourlyAt(0, 590), ...BY_BOX },
  sst: { ...hourlyAt(10, 830), ...BY_BOX, hostedBy: "goes" },
  chlorophyll: { ...hourlyAt(24, 710), ...BY_BOX, hostedBy: "color", memory: "2GiB" },
  clarity: { ...hourlyAt(36, 650), ...BY_BOX, hostedBy: "color" },
  sstAnalysis: { ...hourlyAt(47, 470), ...BY_BOX },
  seaHeight: { ...hourlyAt(55, 290), ...BY_BOX, memory: "512MiB" },

  hyperspectral: { ...hourlyAt(5, 900), ...BY_BOX, memory: "512MiB" },
  oceanModel: { ...hourlyAt(20, 1800), ...BY_BOX, hostedBy: "model" },
  wind: every(30, 1700),
  waves: { ...every(30, 1700), hostedBy: "waves" },
  windOutlook: hourlyAt(45, 850),
  waveOutlook: { ...hourlyAt(15, 1700), hostedBy: "waves" },
  radar: { ...every(5, 270), hostedBy: "radar" },
  lightning: { ...every(2, 100), hostedBy: "goes", memory: "512MiB" },
};

/** The share of a run's time limit that downloads may use. The rest is for storing. */
const DOWNLOAD_SHARE = 0.8;

export const runsPerDay = (feedId: string) =>
  DAY_MS / (SCHEDULES[feedId].periodMinutes * MINUTE_MS);

/** One scheduled function for each feed. Throws if SERVED_REGIONS is wrong, which fails a deployment. */
export function scheduleFeeds(platform: Platform) {
  const regions = servedRegions();
  return tabulate(keysOf(SCHEDULES), (feedId) => {
    const { schedule, timeoutSeconds, memory = "1GiB" } = SCHEDULES[feedId];
    return onSchedule(
      { schedule, timeoutSeconds, memory, maxInstances: 1, concurrency: 1, retryCount: 0 },
      () => runFeed(platform, feedId, regions),
    );
  });
}

/** One run of a feed: it stores what is new in each served region, and clears out any other. */
export async function runFeed(platform: Platform, feedId: string, regions = servedRegions()) {
  const { realFeeds } = await import("../feeds");
  const { ingestFeed, retireOtherRegions } = await import(".");
  const feed = realFeeds(regions.map(withMargin)).find(({ id }) => id === feedId);
  if (!feed) throw new Error(`There is no feed named ${feedId}.`);

  const { periodMinutes, timeoutSeconds, cpuMs, hostedBy } = SCHEDULES[feedId];
  const runNumber = Math.floor(platform.clock.now() / (periodMinutes * MINUTE_MS));
  const downloadMs = DOWNLOAD_SHARE * timeoutSeconds * 1000;
  await takeTurns(feed, regions, { runNumber, downloadMs, cpuMs, hostedBy }, (limited, region) =>
    ingestFeed(platform, limited, region),
  );
  await retireOtherRegions(platform, feedId, regions);
}
