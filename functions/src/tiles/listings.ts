import { type Frame, frameListSchema, frameSchema } from "@core/ocean/tiles";
import { instantSchema } from "@core/time";
import { listOfKnown } from "@core/util/collections";
import type { Firestore } from "firebase-admin/firestore";
import { LRUCache } from "lru-cache";
import { z } from "zod";
import { perDatabase } from "../platform";

/** The collections that list frames. Each has one document per feed and region. */
export const LISTINGS = ["manifests", "oceanHistory"] as const;
type Listing = (typeof LISTINGS)[number];

/**
 * A lease records a frame that may have tiles in Firestore, listed or not, so that they are deleted
 * in the end.
 */
export const leaseSchema = z.object({ frame: frameSchema, endsAt: instantSchema });

/** How long an instance caches a listing. */
export const LISTING_CACHE_MS = 5000;
/**
 * How long it caches the leases: less, because a phone may ask for the tiles of a manifest that
 * this instance has yet to read.
 */
const LEASE_CACHE_MS = 1000;

const LISTED = { field: "frames", schema: frameListSchema };
const LEASED = {
  field: "leases",
  schema: listOfKnown(leaseSchema.transform(({ frame }) => frame)),
};

const cacheOf = perDatabase(
  (db) =>
    new LRUCache<Listing | "tileLeases", Frame[]>({
      max: LISTINGS.length + 1,
      ttl: LISTING_CACHE_MS,
      ignoreFetchAbort: true,
      async fetchMethod(collection) {
        const { field, schema } = collection === "tileLeases" ? LEASED : LISTED;
        const { docs } = await db.collection(collection).select(field).get();
        return docs.flatMap((doc) => schema.parse(doc.get(field) ?? []));
      },
    }),
);

/** The frames of every feed and region. */
export function listedFrames(db: Firestore, listing: Listing): Promise<Frame[]> {
  return cacheOf(db).forceFetch(listing);
}

/** Every frame that may have tiles, with those that are about to be listed or have just left. */
export function leasedFrames(db: Firestore): Promise<Frame[]> {
  return cacheOf(db).forceFetch("tileLeases", { ttl: LEASE_CACHE_MS });
}

/** Clears the cached listings, so that a process reads its own write at once. */
export function forgetListings(db: Firestore): void {
  cacheOf(db).clear();
}
