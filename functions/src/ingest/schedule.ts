import type { Region } from "@core/geo/regions";
import { widenRegion } from "@core/ocean/tiles";
import { DAY_MS, MINUTE_MS } from "@core/time";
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
  /** Set where the function runs the waves feed for the regions on one grid. */
  waveGrid?: Region["sources"]["waves"];
}

/** What one scheduled function does. */
interface Job extends FeedSchedule {
  name: string;
  feedId: string;
  regions: Region[];
}

const every = (periodMinutes: number, timeoutSeconds: number): FeedSchedule => ({
  schedule: `*/${periodMinutes} * * * *`,
  periodMinutes,
  timeoutSeconds,
});
const halfHourlyAt = (minute: number, timeoutSeconds: number): FeedSchedule => ({
  schedule: `${minute},${minute + 30} * * * *`,
  periodMinutes: 30,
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
 * When each function runs, by name. Every time limit is shorter than its period, and no two functions
 * have the same feed and region, so a manifest has one writer at a time.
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
  windOutlook: hourlyAt(45, 850),
  waveOutlook: { ...hourlyAt(15, 1700), hostedBy: "waves" },
  radar: { ...every(5, 270), hostedBy: "radar" },
  lightning: { ...every(2, 100), hostedBy: "goes", memory: "512MiB" },

  // One run cannot decode every wave grid in a minute. The first three take turns, because they
  // share NOMADS as their second source.
  waves: { ...halfHourlyAt(0, 590), waveGrid: "wcoast.0p16" },
  wavesAtlantic: { ...halfHourlyAt(10, 590), waveGrid: "atlocn.0p16" },
  wavesPacific: { ...halfHourlyAt(20, 590), waveGrid: "epacif.0p16" },
  wavesGlobal: { ...halfHourlyAt(0, 1700), waveGrid: "global.0p25" },
};

/** The share of a run's time limit that downloads may use. The rest is for storing. */
const DOWNLOAD_SHARE = 0.8;

export const runsPerDay = (feedId: string) =>
  DAY_MS / (SCHEDULES[feedId].periodMinutes * MINUTE_MS);

/** A job for each feed, and for each wave grid that a served region is on. */
export function jobsFor(served: readonly Region[]): Job[] {
  return Object.entries(SCHEDULES)
    .map(([name, schedule]) => {
      const { waveGrid } = schedule;
      const regions = served.filter(({ sources }) => !waveGrid || sources.waves === waveGrid);
      return { ...schedule, name, feedId: waveGrid ? "waves" : name, regions };
    })
    .filter(({ regions }) => regions.length > 0);
}

/** One scheduled function for each job. Throws if SERVED_REGIONS is wrong, which fails a deployment. */
export function scheduleFeeds(platform: Platform) {
  const served = servedRegions();
  return Object.fromEntries(
    jobsFor(served).map(({ name, schedule, timeoutSeconds, memory = "1GiB" }) => [
      name,
      onSchedule(
        { schedule, timeoutSeconds, memory, maxInstances: 1, concurrency: 1, retryCount: 0 },
        () => runJob(platform, name, served),
      ),
    ]),
  );
}

/**
 * Stores what is new in each of a job's regions. A feed's first job also clears out the regions that
 * are not served.
 */
export async function runJob(platform: Platform, name: string, served = servedRegions()) {
  const jobs = jobsFor(served);
  const job = jobs.find((other) => other.name === name);
  if (!job) throw new Error(`No served region has a job named ${name}.`);
  const { feedId, regions, periodMinutes, timeoutSeconds, cpuMs, hostedBy } = job;

  const { realFeeds } = await import("../feeds");
  const { ingestFeed, retireOtherRegions } = await import(".");
  const feed = realFeeds(regions.map(widenRegion)).find(({ id }) => id === feedId);
  if (!feed) throw new Error(`There is no feed named ${feedId}.`);

  const runNumber = Math.floor(platform.clock.now() / (periodMinutes * MINUTE_MS));
  const downloadMs = DOWNLOAD_SHARE * timeoutSeconds * 1000;
  await takeTurns(feed, regions, { runNumber, downloadMs, cpuMs, hostedBy }, (limited, region) =>
    ingestFeed(platform, limited, region),
  );
  if (job === jobs.find((other) => other.feedId === feedId))
    await retireOtherRegions(platform, feedId, served);
}
