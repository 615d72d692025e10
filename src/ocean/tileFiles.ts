import { getServices } from "@/services";
import { createLog } from "@/services/log";
import { loadValue, saveValue } from "@/services/storedState";
import { useStore } from "@/services/useStore";
import { isIntactTile } from "@core/ocean/tiles";
import { shareInFlight } from "@core/util/inFlight";
import { sumBy } from "es-toolkit/math";
import { proxy } from "valtio";
import { z } from "zod";

const log = createLog("ocean/tileFiles");

/** The size limit of the tile cache. Tiles in packs do not count toward it. */
export const MAX_CACHE_BYTES = 100 * 1024 * 1024;
/**
 * The disk space that even the smallest file takes. Counting it also limits the length of the
 * index.
 */
const LEAST_FILE_BYTES = 8192;
const FOLDER = "tiles";
const INDEX_KEY = "tile-index";
const INDEX_DELAY_MS = 5000;

const indexSchema = z.array(z.tuple([z.string(), z.number()]));

/** Sizes by tile id, least recently used first. */
const sizes = new Map<string, number>();
/** Counts the times that files were added or removed, so that screens can follow `sizes`. */
const changes = proxy({ count: 0 });
let pinned: ReadonlySet<string> | null = null;
/** The disk space taken by tiles that are not pinned. */
let cacheBytes = 0;
let isListed = false;
let indexTimer: ReturnType<typeof setTimeout> | undefined;

const pathOf = (id: string) => `${FOLDER}/${id}`;

function cacheBytesOf(id: string): number {
  const size = sizes.get(id);
  return size === undefined || pinned?.has(id) ? 0 : Math.max(size, LEAST_FILE_BYTES);
}

/** Lists a tile as the most recently used or, with no size, takes it off the list. */
function setSize(id: string, size?: number): void {
  if (size !== sizes.get(id)) changes.count++;
  cacheBytes -= cacheBytesOf(id);
  sizes.delete(id);
  if (size !== undefined) sizes.set(id, size);
  cacheBytes += cacheBytesOf(id);
}

/**
 * Lists the cached tiles, once. The folder decides what is cached, and the stored index only
 * restores sizes and the order of use. After a failure, the next call tries again.
 */
export const openTileFiles = shareInFlight(async () => {
  if (isListed) return;
  try {
    const { files } = getServices();
    const unindexed = new Set(await files.list(FOLDER));
    const index = await loadValue(INDEX_KEY, indexSchema).catch((error) => void log.warn(error));
    for (const [id, size] of index ?? []) {
      if (unindexed.delete(id)) setSize(id, size);
    }
    for (const id of unindexed) markUsed(id, (await files.read(pathOf(id)))?.length);
    isListed = true;
  } catch (error) {
    log.warn("The tile cache could not be listed", error);
  }
});

export function hasTileFile(id: string): boolean {
  return sizes.has(id);
}

export function markUsed(id: string, size = sizes.get(id)): void {
  if (size === undefined) return;
  setSize(id, size);
  indexTimer ??= setTimeout(() => {
    indexTimer = undefined;
    saveValue(INDEX_KEY, [...sizes]).catch(log.warn);
  }, INDEX_DELAY_MS);
}

/** A cached tile's bytes, or null. A corrupt tile is deleted, so that it is fetched again. */
export async function readTileFile(id: string): Promise<Uint8Array | null> {
  await openTileFiles();
  if (!sizes.has(id)) return null;
  const bytes = await getServices().files.read(pathOf(id));
  if (bytes && isIntactTile(bytes)) return bytes;
  await removeTileFile(id);
  return null;
}

export async function writeTileFiles(tiles: ReadonlyMap<string, Uint8Array>): Promise<void> {
  await openTileFiles();
  for (const [id, bytes] of tiles) {
    await getServices().files.write(pathOf(id), bytes);
    markUsed(id, bytes.length);
  }
  await evictOverflow();
}

export function bytesOnFile(ids: readonly string[]): number {
  return sumBy(ids, (id) => sizes.get(id) ?? 0);
}

export function useBytesOnFile(ids: readonly string[]): number {
  return useStore(changes, () => bytesOnFile(ids));
}

/** Sets the tiles that must never be evicted. Nothing is evicted until this has been called. */
export function pinTiles(ids: Iterable<string>): void {
  pinned = new Set(ids);
  cacheBytes = sumBy([...sizes.keys()], cacheBytesOf);
}

async function evictOverflow(): Promise<void> {
  if (!pinned) return;
  for (const id of sizes.keys()) {
    if (cacheBytes <= MAX_CACHE_BYTES) return;
    if (!pinned.has(id)) await removeTileFile(id);
  }
}

async function removeTileFile(id: string): Promise<void> {
  setSize(id);
  await getServices().files.remove(pathOf(id));
}
