import { getServices } from "@/services";
import { createLog } from "@/services/log";
import { loadValue, saveValue } from "@/services/storedState";
import { isIntactTile } from "@core/ocean/tiles";
import { sum } from "es-toolkit/math";
import { z } from "zod";

const log = createLog("ocean/tileFiles");

/** Tiles saved for offshore are held on top of this. */
export const MAX_CACHE_BYTES = 100 * 1024 * 1024;
/** What the file system spends on even the smallest file. It also bounds the length of the index. */
const LEAST_FILE_BYTES = 8192;
const FOLDER = "tiles";
const INDEX_KEY = "tile-index";
const INDEX_DELAY_MS = 5000;

const indexSchema = z.array(z.tuple([z.string(), z.number()]));

/** Sizes by tile id, least recently used first. */
const sizes = new Map<string, number>();
let pinned: ReadonlySet<string> | null = null;
/** What the tiles that are not pinned take up. */
let cacheBytes = 0;
let opening: Promise<void> | undefined;
let indexTimer: ReturnType<typeof setTimeout> | undefined;

const pathOf = (id: string) => `${FOLDER}/${id}`;

function cacheBytesOf(id: string): number {
  const size = sizes.get(id);
  return size === undefined || pinned?.has(id) ? 0 : Math.max(size, LEAST_FILE_BYTES);
}

/** Lists a tile as the most recently used or, with no size, takes it off the list. */
function setSize(id: string, size?: number): void {
  cacheBytes -= cacheBytesOf(id);
  sizes.delete(id);
  if (size !== undefined) sizes.set(id, size);
  cacheBytes += cacheBytesOf(id);
}

/** The folder says what is cached; the saved index only restores sizes and the order of use. */
export function openTileFiles(): Promise<void> {
  opening ??= (async () => {
    const { files } = getServices();
    const unindexed = new Set(await files.list(FOLDER));
    const index = await loadValue(INDEX_KEY, indexSchema).catch((error) => void log.warn(error));
    for (const [id, size] of index ?? []) {
      if (unindexed.delete(id)) setSize(id, size);
    }
    for (const id of unindexed) markUsed(id, (await files.read(pathOf(id)))?.length);
  })().catch((error) => {
    opening = undefined;
    log.warn("The tile cache could not be listed", error);
  });
  return opening;
}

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

/** Null for a tile that is not cached. A corrupt one is dropped, so that it is fetched again. */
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
  return ids.reduce((total, id) => total + (sizes.get(id) ?? 0), 0);
}

/** Names every tile that must never be evicted. Nothing is evicted until this has been called. */
export function pinTiles(ids: Iterable<string>): void {
  pinned = new Set(ids);
  cacheBytes = sum([...sizes.keys()].map(cacheBytesOf));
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
