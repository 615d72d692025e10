import { callApi } from "@/services/api";
import { createLog } from "@/services/log";
import { getTiles, MAX_TILES_PER_REQUEST, requestBatches } from "@core/api/tiles";
import { createTileOpener, isIntactTile, type Tile } from "@core/ocean/tiles";
import { uniq } from "es-toolkit/array";
import { unzipSync } from "fflate";
import { LRUCache } from "lru-cache";
import { proxy } from "valtio";
import { markUsed, readTileFile, writeTileFiles } from "./tileFiles";

const log = createLog("ocean/tileLoader");

const MEGABYTE = 1024 * 1024;
// With the view grids, these stay under 64 MB.
const MAX_DECODED_BYTES = 32 * MEGABYTE;
const MAX_PACKED_BYTES = 16 * MEGABYTE;
/** Android opens five connections to a host, and downloads that hang must leave one for other calls. */
const MAX_REQUESTS_AT_ONCE = 4;
/** A download that has taken this long is late: the user is told, and no screen waits for it. */
export const LATE_DOWNLOAD_MS = 5000;

export const downloadState = proxy({ lateCount: 0 });

const openTile = createTileOpener(MAX_DECODED_BYTES);
const packed = new LRUCache<string, Uint8Array>({
  maxSize: MAX_PACKED_BYTES,
  sizeCalculation: (bytes) => bytes.length,
});
/** By tile id. */
const downloads = new Map<string, Promise<string[]>>();
const requests = new Set<Promise<unknown>>();

/** The tiles that are on the phone. */
export async function readTiles(ids: readonly string[]): Promise<Map<string, Tile>> {
  const tiles = new Map<string, Tile>();
  await Promise.all(
    ids.map(async (id) => {
      markUsed(id);
      const bytes =
        packed.get(id) ?? (await readTileFile(id).catch((error) => void log.warn(error)));
      if (!bytes) return;
      packed.set(id, bytes);
      tiles.set(id, openTile(id, bytes));
    }),
  );
  return tiles;
}

/**
 * Brings tiles onto the phone. There is a promise for each request, which gives the ids that arrived
 * or rejects as `callApi` does. Callers that want the same tile share one request.
 */
export function downloadTiles(ids: readonly string[]): Promise<string[]>[] {
  const unasked = ids.filter((id) => !downloads.has(id));
  for (const batch of requestBatches(unasked, MAX_TILES_PER_REQUEST)) {
    const download = downloadBatch(batch).finally(() =>
      batch.forEach((id) => downloads.delete(id)),
    );
    for (const id of batch) downloads.set(id, download);
  }
  return uniq(ids.map((id) => downloads.get(id)!));
}

/** The intact tiles of a reply, by name. */
export function unzipTiles(reply: Uint8Array, names: readonly string[]): Map<string, Uint8Array> {
  const entries = unzipSync(reply);
  const intact = names.filter((name) => entries[name] && isIntactTile(entries[name]));
  return new Map(intact.map((name) => [name, entries[name]]));
}

async function downloadBatch(batch: readonly string[]): Promise<string[]> {
  while (requests.size >= MAX_REQUESTS_AT_ONCE) await Promise.race(requests).catch(() => {});
  const request = requestTiles(batch).finally(() => requests.delete(request));
  requests.add(request);
  const tiles = unzipTiles(await request, batch);
  for (const [id, bytes] of tiles) packed.set(id, bytes);
  // With a full disk the tiles are still drawn from memory.
  await writeTileFiles(tiles).catch(log.warn);
  return [...tiles.keys()];
}

async function requestTiles(batch: readonly string[]): Promise<Uint8Array> {
  let isLate = false;
  const timer = setTimeout(() => {
    isLate = true;
    downloadState.lateCount++;
  }, LATE_DOWNLOAD_MS);
  try {
    return await callApi(getTiles, { ids: batch.join(",") });
  } finally {
    clearTimeout(timer);
    if (isLate) downloadState.lateCount--;
  }
}
