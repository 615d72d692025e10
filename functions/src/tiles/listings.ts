import { REGIONS } from "@core/geo/regions";
import { type Frame, frameListSchema, frameSchema } from "@core/ocean/tiles";
import { instantSchema } from "@core/time";
import { listOfKnown } from "@core/util/collections";
import type { CollectionReference, Firestore } from "firebase-admin/firestore";
import { LRUCache } from "lru-cache";
import { z } from "zod";
import { perDatabase } from "../platform";
import { servedRegions } from "../settings";

/** The collections that list frames. Each has one document per feed and region. */
export const LISTINGS = ["manifests", "oceanHistory"] as const;
/** With the leases, which also name frames that are about to be listed or have just left. */
type FrameCollection = (typeof LISTINGS)[number] | "tileLeases";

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

const LISTED = { field: "frames", schema: frameListSchema, ttl: LISTING_CACHE_MS };
const LEASED = {
  field: "leases",
  schema: listOfKnown(leaseSchema.transform(({ frame }) => frame)),
  ttl: LEASE_CACHE_MS,
};

/**
 * The ids of the documents that lack `regionId`, by collection. The first release wrote none, and a
 * feed adds it to its own at its next run.
 */
const bareIdsOf = perDatabase(
  (db) =>
    new LRUCache<string, string[]>({
      max: LISTINGS.length + 1,
      fetchMethod: (collection) => findBareIds(db.collection(collection)),
    }),
);

async function findBareIds(collection: CollectionReference): Promise<string[]> {
  const [all, labelled] = await Promise.all(
    [collection, collection.orderBy("regionId")].map((query) => query.count().get()),
  );
  if (all.data().count === labelled.data().count) return [];
  const { docs } = await collection.select("regionId").get();
  return docs.filter((doc) => !doc.get("regionId")).map(({ id }) => id);
}

/** One field of each of a region's documents. */
async function readRegion(db: Firestore, name: string, regionId: string, field: string) {
  const collection = db.collection(name);
  const bareIds = await bareIdsOf(db).forceFetch(name);
  const { docs } = await collection.where("regionId", "==", regionId).select(field).get();
  const missed = bareIds
    .filter((id) => id.endsWith(`.${regionId}`) && docs.every((doc) => doc.id !== id))
    .map((id) => collection.doc(id).get());
  return [...docs, ...(await Promise.all(missed))].map((doc) => doc.get(field) ?? []);
}

const cacheOf = perDatabase(
  (db) =>
    new LRUCache<`${FrameCollection}/${string}`, Frame[]>({
      max: (LISTINGS.length + 1) * REGIONS.length,
      ttl: LISTING_CACHE_MS,
      ignoreFetchAbort: true,
      async fetchMethod(key, _stale, { options }) {
        const [collection, regionId] = key.split("/");
        const { field, schema, ttl } = collection === "tileLeases" ? LEASED : LISTED;
        options.ttl = ttl;
        const lists = await readRegion(db, collection, regionId, field);
        return lists.flatMap((list) => schema.parse(list));
      },
    }),
);

/** Every feed's frames in some regions. A region that is not served has none. */
export async function listedFrames(
  db: Firestore,
  collection: FrameCollection,
  regionIds: readonly string[],
): Promise<Frame[]> {
  const lists = servedRegions()
    .filter(({ id }) => regionIds.includes(id))
    .map(({ id }) => cacheOf(db).forceFetch(`${collection}/${id}`));
  return (await Promise.all(lists)).flat();
}

/** Clears the cached listings, so that a process reads its own write at once. */
export function forgetListings(db: Firestore): void {
  cacheOf(db).clear();
}
