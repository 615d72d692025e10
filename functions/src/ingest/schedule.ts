import { REGIONS } from "@core/geo/regions";
import { keysOf, tabulate } from "@core/util/collections";
import { onSchedule, type ScheduleOptions } from "firebase-functions/scheduler";
import type { Platform } from "../platform";

/**
 * When each feed runs. Every time limit is shorter than its period, so a feed's manifests have one
 * writer at a time.
 */
const SCHEDULES = {
  // These five take turns, because the ERDDAP servers that they share want one request at a time.
  sst: { schedule: "12 * * * *", timeoutSeconds: 700, memory: "1GiB" },
  chlorophyll: { schedule: "24 * * * *", timeoutSeconds: 700, memory: "2GiB" },
  clarity: { schedule: "36 * * * *", timeoutSeconds: 700, memory: "1GiB" },
  sstAnalysis: { schedule: "48 * * * *", timeoutSeconds: 700, memory: "1GiB" },
  depth: { schedule: "0 * * * *", timeoutSeconds: 700, memory: "1GiB" },

  hyperspectral: { schedule: "5 * * * *", timeoutSeconds: 600, memory: "512MiB" },
  wind: { schedule: "*/30 * * * *", timeoutSeconds: 1700, memory: "1GiB" },
  waves: { schedule: "*/30 * * * *", timeoutSeconds: 900, memory: "1GiB" },
  windOutlook: { schedule: "45 * * * *", timeoutSeconds: 850, memory: "1GiB" },
  waveOutlook: { schedule: "15 * * * *", timeoutSeconds: 600, memory: "1GiB" },
  oceanModel: { schedule: "20 * * * *", timeoutSeconds: 1800, memory: "1GiB" },
  radar: { schedule: "*/5 * * * *", timeoutSeconds: 270, memory: "1GiB" },
  lightning: { schedule: "*/2 * * * *", timeoutSeconds: 100, memory: "512MiB" },
} satisfies Record<string, ScheduleOptions>;

/** The share of a run's time limit that downloads may use. The rest is for storing. */
const DOWNLOAD_SHARE = 0.8;

export function scheduleFeeds(platform: Platform) {
  return tabulate(keysOf(SCHEDULES), (feedId) => {
    const options = { ...SCHEDULES[feedId], maxInstances: 1, concurrency: 1, retryCount: 0 };
    const downloadMs = Math.round(DOWNLOAD_SHARE * options.timeoutSeconds * 1000);
    return onSchedule(options, () => runFeed(platform, feedId, AbortSignal.timeout(downloadMs)));
  });
}

export async function runFeed(platform: Platform, feedId: string, deadline?: AbortSignal) {
  const { realFeeds } = await import("../feeds");
  const { ingestFeed } = await import(".");
  const feed = realFeeds(deadline).find(({ id }) => id === feedId);
  if (!feed) throw new Error(`There is no feed named ${feedId}.`);
  for (const region of REGIONS) await ingestFeed(platform, feed, region);
}
