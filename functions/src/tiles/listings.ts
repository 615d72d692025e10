import { type Frame, frameSchema } from "@core/tiles";
import type { Firestore } from "firebase-admin/firestore";
import { LRUCache } from "lru-cache";
import { z } from "zod";
import { perDatabase } from "./perDatabase";

/** Each of these collections has one document of frames per feed and region. */
export const LISTINGS = ["manifests", "oceanHistory"] as const;
type Listing = (typeof LISTINGS)[number];

export const listingSchema = z.object({ frames: z.array(frameSchema).default([]) });

/** An instance reads a listing at most this often, however many requests it serves. */
export const LISTING_CACHE_MS = 5000;

const cacheOf = perDatabase(
  (db) =>
    new LRUCache<Listing, Frame[]>({
      max: LISTINGS.length,
      ttl: LISTING_CACHE_MS,
      ignoreFetchAbort: true,
      async fetchMethod(listing) {
        const { docs } = await db.collection(listing).select("frames").get();
        return docs.flatMap((doc) => listingSchema.parse(doc.data()).frames);
      },
    }),
);

/** The frames of every feed and region. */
export function listedFrames(db: Firestore, listing: Listing): Promise<Frame[]> {
  return cacheOf(db).forceFetch(listing);
}

/** Lets a process read its own write at once. */
export function forgetListings(db: Firestore): void {
  cacheOf(db).clear();
}
