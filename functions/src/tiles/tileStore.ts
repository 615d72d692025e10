import { createTileOpener, isIntactTile, type Tile } from "@core/ocean/tiles";
import { FORMAT_VERSION } from "@core/records/formatVersion";
import { chunk, uniq } from "es-toolkit/array";
import type { Firestore } from "firebase-admin/firestore";
import { LRUCache } from "lru-cache";
import { perDatabase } from "../platform";

const MEGABYTE = 1024 * 1024;
/**
 * Size limits for writes. Firestore allows 1 MiB in a document, its name included, and 10 MiB in a
 * commit.
 */
const MAX_TILE_BYTES = 1_000_000;
const MAX_COMMIT_BYTES = 3 * MEGABYTE;
const MAX_COMMIT_WRITES = 500;

// A tile never changes, so neither cache can go stale.
export const openTile = createTileOpener(64 * MEGABYTE);
const cacheOf = perDatabase(
  () =>
    new LRUCache<string, Uint8Array>({
      maxSize: 128 * MEGABYTE,
      sizeCalculation: (bytes) => bytes.length,
    }),
);

const tileDoc = (db: Firestore, id: string) => db.collection("gridSamples").doc(id);

/** Reads tiles through the cache. A tile that is not stored is left out. */
export async function fetchTileBytes(
  db: Firestore,
  ids: readonly string[],
): Promise<Map<string, Uint8Array>> {
  const cache = cacheOf(db);
  const tiles = new Map<string, Uint8Array>();
  for (const id of ids) {
    const cached = cache.get(id);
    if (cached) tiles.set(id, cached);
  }
  const uncached = uniq(ids).filter((id) => !tiles.has(id));
  if (uncached.length === 0) return tiles;

  for (const doc of await db.getAll(...uncached.map((id) => tileDoc(db, id)))) {
    // A copy, because the SDK's bytes are a view that keeps its whole reply in memory.
    const bytes = new Uint8Array(doc.get("bytes") ?? []);
    if (!isIntactTile(bytes)) continue;
    cache.set(doc.id, bytes);
    tiles.set(doc.id, bytes);
  }
  return tiles;
}

export async function fetchTiles(
  db: Firestore,
  ids: readonly string[],
): Promise<Map<string, Tile>> {
  const tiles = await fetchTileBytes(db, ids);
  return new Map([...tiles].map(([id, bytes]) => [id, openTile(id, bytes)]));
}

export async function writeTiles(db: Firestore, tiles: [string, Uint8Array][]): Promise<void> {
  for (const group of chunk(tiles, MAX_COMMIT_WRITES)) {
    let batch = db.batch();
    let batchBytes = 0;
    for (const [id, bytes] of group) {
      if (bytes.length > MAX_TILE_BYTES) {
        throw new Error(`Tile ${id} has ${bytes.length} bytes; the limit is ${MAX_TILE_BYTES}.`);
      }
      if (batchBytes + bytes.length > MAX_COMMIT_BYTES) {
        await batch.commit();
        batch = db.batch();
        batchBytes = 0;
      }
      batch.set(tileDoc(db, id), { formatVersion: FORMAT_VERSION, bytes });
      batchBytes += bytes.length;
    }
    await batch.commit();
  }
}

export async function deleteTiles(db: Firestore, ids: readonly string[]): Promise<void> {
  for (const group of chunk(ids, MAX_COMMIT_WRITES)) {
    const batch = db.batch();
    for (const id of group) {
      batch.delete(tileDoc(db, id));
      cacheOf(db).delete(id);
    }
    await batch.commit();
  }
}
