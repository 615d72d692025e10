import { callApi } from "@/services/api";
import { createLog } from "@/services/log";
import { getTiles, MAX_TILES_PER_REQUEST, requestBatches } from "@core/api/tiles";
import { createTileOpener, isIntactTile, type Tile } from "@core/ocean/tiles";
import { shareInFlight } from "@core/util/inFlight";
import { uniq } from "es-toolkit/array";
import { unzipSync } from "fflate";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import { proxy } from "valtio";
import { markUsed, readTileFile, writeTileFiles } from "./tileFiles";

const log = createLog("ocean/tileLoader");

const MEGABYTE = 1024 * 1024;
// Limits of the two caches in memory. With the view grids, they stay under 64 MB.
const MAX_DECODED_BYTES = 32 * MEGABYTE;
const MAX_COMPRESSED_BYTES = 16 * MEGABYTE;
/**
 * The limit on parallel tile requests. Android opens five connections to a host, and one is left
 * for other calls.
 */
const MAX_REQUESTS_AT_ONCE = 4;
/** How long a download may take before the user is told and screens stop waiting for it. */
export const LATE_DOWNLOAD_MS = 5000;

export const downloadState = proxy({ lateCount: 0 });

const openTile = createTileOpener(MAX_DECODED_BYTES);
const compressed = new LRUCache<string, Uint8Array>({
  maxSize: MAX_COMPRESSED_BYTES,
  sizeCalculation: (bytes) => bytes.length,
});
/**
 * The request in flight for each tile id. A request carries a batch of tiles, and batches differ
 * between callers, so `shareInFlight` has no key to share them by.
 */
const downloads = new Map<string, Promise<string[]>>();
const limitRequests = pLimit(MAX_REQUESTS_AT_ONCE);

/** The image, its lines and the readout ask for the same tiles at once, and each read checks every byte. */
const readOnce = shareInFlight(readTileFile, (id) => id);

/** Reads those of the tiles that are on the phone, from memory or from their files. */
export async function readTiles(ids: readonly string[]): Promise<Map<string, Tile>> {
  const tiles = new Map<string, Tile>();
  await Promise.all(
    ids.map(async (id) => {
      markUsed(id);
      const bytes =
        compressed.get(id) ?? (await readOnce(id).catch((error) => void log.warn(error)));
      if (!bytes) return;
      compressed.set(id, bytes);
      tiles.set(id, openTile(id, bytes));
    }),
  );
  return tiles;
}

/**
 * Downloads and stores tiles. It returns a promise for each request, which gives the ids that
 * arrived or rejects as `callApi` does. Callers that want the same tile share one request.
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
  const tiles = unzipTiles(await limitRequests(requestTiles, batch), batch);
  for (const [id, bytes] of tiles) compressed.set(id, bytes);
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
