import { type Part, UNAVAILABLE } from "@core/conditions";
import { FORMAT_VERSION } from "@core/records/formatVersion";
import { MINUTE_MS } from "@core/time";
import { shareInFlight } from "@core/util/inFlight";
import { logFailure } from "@functions/feeds/http";
import { perDatabase, type Platform } from "@functions/platform";
import { type Firestore, Timestamp } from "firebase-admin/firestore";
import pTimeout from "p-timeout";

export const CACHE_COLLECTION = "conditions";

/** How long one reply waits for all of its feeds. The app gives up after 15 seconds. */
const WAIT_MS = 8000;
/** A feed that has failed is left alone for this long. */
const REST_MS = MINUTE_MS;

export interface CacheEntry<Data> {
  key: string;
  source: string;
  /** The age at which the feed is asked again. */
  refreshMs: number;
  /** How long the last good data stands in for a feed that fails. */
  keepMs: number;
  fetch(): Promise<Data>;
}

export type CacheReader = <Data>(entry: CacheEntry<Data>) => Promise<Part<Data>>;

/**
 * A feed's cached reply. The data is JSON text, so that Firestore does not index every height in a
 * tide curve.
 */
interface Fetched {
  json: string;
  source: string;
  fetchedAt: number;
}

const docOf = (db: Firestore, key: string) => db.collection(CACHE_COLLECTION).doc(key);

/**
 * Opens a reader of feeds that caches in Firestore. Its reads share one deadline, after which each
 * answers from the cache.
 */
export function openCache(platform: Platform): CacheReader {
  const deadline = performance.now() + WAIT_MS;
  return async (entry) => {
    const kept: { good?: Fetched; failedAt?: number } =
      (await docOf(platform.db, entry.key).get()).data() ?? {};
    const { good, failedAt = -Infinity } = kept;
    const ageOf = (time: number) => Math.abs(platform.clock.now() - time);
    if (good && ageOf(good.fetchedAt) < entry.refreshMs) return partFrom(good, "current");

    if (ageOf(failedAt) >= REST_MS) {
      const milliseconds = Math.max(1, deadline - performance.now());
      const fresh = await pTimeout(refresh(platform, entry), { milliseconds, message: false });
      if (fresh) return partFrom(fresh, "current");
    }
    return good && ageOf(good.fetchedAt) <= entry.keepMs ? partFrom(good, "stale") : UNAVAILABLE;
  };
}

function partFrom({ json, source, fetchedAt }: Fetched, status: "current" | "stale") {
  return { status, data: JSON.parse(json), source, fetchedAt };
}

const sharedFetchOf = perDatabase(() => shareInFlight(fetchAndKeep, (_, entry) => entry.key));

/**
 * Fetches an entry and caches it; null if the feed fails. Concurrent callers in one instance share
 * a request.
 */
export function refresh(platform: Platform, entry: CacheEntry<unknown>): Promise<Fetched | null> {
  return sharedFetchOf(platform.db)(platform, entry);
}

async function fetchAndKeep({ db, clock }: Platform, entry: CacheEntry<unknown>) {
  const { key, source, keepMs } = entry;
  let good: Fetched | null = null;
  try {
    good = { json: JSON.stringify(await entry.fetch()), source, fetchedAt: clock.now() };
  } catch (error) {
    logFailure(`${source} ${key}`, error);
  }
  // Merged, so that a failure never erases what another instance has just fetched.
  await docOf(db, key).set(
    {
      ...(good ? { good } : { failedAt: clock.now() }),
      deleteAt: Timestamp.fromMillis(clock.now() + keepMs),
      formatVersion: FORMAT_VERSION,
    },
    { merge: true },
  );
  return good;
}
