import { type Frame, frameId, frameSchema, type PackedFrame, tileIdsOf } from "@core/ocean/tiles";
import { instantSchema } from "@core/time";
import { FieldPath, type Firestore } from "firebase-admin/firestore";
import { z } from "zod";
import type { Platform } from "../platform";
import { forgetListings, leaseSchema } from "../tiles/listings";
import { deleteTiles, writeTiles } from "../tiles/tileStore";
import { openOwnedDoc, saveTogether } from "./ownedDoc";
import { currentFrames, historyFrames, leaseEnd } from "./retention";

const storedProductSchema = z.object({
  key: z.string(),
  source: z.string(),
  sourceTime: instantSchema,
  expiresAt: instantSchema.nullable(),
  /** By forecast layer, the share of its grid that held values. */
  coverage: z.record(z.string(), z.number()).optional(),
});
export type StoredProduct = z.infer<typeof storedProductSchema>;

/** Everything that one feed has stored for one region. */
export interface FeedStore {
  frames(): Frame[];
  products(): StoredProduct[];
  /** Stores a product, and lists its frames in place of those that they supersede. */
  add(product: StoredProduct, packed: PackedFrame[]): Promise<void>;
  /** Drops what has aged out. Adding does so too. */
  tidy(): Promise<void>;
  /** Unlists everything. A later call deletes the tiles, once their leases end, and then the store. */
  retire(): Promise<void>;
}

export const feedStoreId = (feedId: string, regionId: string) => `${feedId}.${regionId}`;

/** The ids of the regions for which a feed may have tiles. */
export async function storedRegionIds(db: Firestore, feedId: string): Promise<string[]> {
  const prefix = feedStoreId(feedId, "");
  const byId = db.collection("tileLeases").orderBy(FieldPath.documentId());
  const { docs } = await byId.startAt(prefix).endBefore(`${prefix}~`).select().get();
  return docs.map(({ id }) => id.slice(prefix.length));
}

export async function openFeedStore(
  { db, clock }: Platform,
  feedId: string,
  regionId: string,
): Promise<FeedStore> {
  const docIn = (collection: string) =>
    db.collection(collection).doc(feedStoreId(feedId, regionId));
  const [manifest, history, leaseDoc] = await Promise.all([
    openOwnedDoc(docIn("manifests"), regionId, {
      frames: frameSchema,
      products: storedProductSchema,
    }),
    openOwnedDoc(docIn("oceanHistory"), regionId, { frames: frameSchema }),
    openOwnedDoc(docIn("tileLeases"), regionId, { leases: leaseSchema }),
  ]);
  const listed = () => [...manifest.value.frames, ...history.value.frames];
  const products = () =>
    manifest.value.products.filter(({ expiresAt }) => (expiresAt ?? Infinity) >= clock.now());

  /**
   * Renews the leases of these frames, and deletes the tiles of unlisted frames whose leases have
   * ended.
   */
  async function lease(frames: Frame[], now: number) {
    const leases = new Map(leaseDoc.value.leases.map((held) => [frameId(held.frame), held]));
    for (const frame of frames) leases.set(frameId(frame), { frame, endsAt: leaseEnd(frame, now) });
    const inUse = new Set(listed().map(frameId));
    const ended = [...leases].filter(([name, { endsAt }]) => endsAt < now && !inUse.has(name));
    await deleteTiles(
      db,
      ended.flatMap(([, { frame }]) => tileIdsOf(frame)),
    );
    for (const [name] of ended) leases.delete(name);
    await saveTogether(db, leaseDoc.change({ leases: [...leases.values()] }));
  }

  // Leases, then tiles, then listings: wherever a run dies, no listing names a tile that is not
  // there, and no tile lacks the lease that will have it deleted.
  async function publish(stored: StoredProduct[], packed: PackedFrame[], keepsListed = true) {
    const now = clock.now();
    const candidates = ({ frames }: { frames: Frame[] }) => [
      ...packed.map(({ frame }) => frame),
      ...(keepsListed ? frames : []),
    ];
    const current = currentFrames(candidates(manifest.value), now);
    const past = historyFrames(candidates(history.value), now);
    const staying = new Set([...current, ...past].map(frameId));
    const wanted = packed.filter(({ frame }) => staying.has(frameId(frame)));
    const leaving = listed().filter((frame) => !staying.has(frameId(frame)));

    await lease([...wanted.map(({ frame }) => frame), ...leaving], now);
    await writeTiles(
      db,
      wanted.flatMap(({ tiles }) => [...tiles]),
    );
    await saveTogether(
      db,
      history.change({ frames: past }),
      manifest.change({ frames: current, products: stored }),
    );
    forgetListings(db);
  }

  return {
    frames: () => manifest.value.frames,
    products,
    add: (product, packed) =>
      publish([...products().filter(({ key }) => key !== product.key), product], packed),
    tidy: () => publish(products(), []),
    async retire() {
      await publish([], [], false);
      for (const doc of [manifest, history, leaseDoc]) await doc.deleteIfEmpty();
    },
  };
}
