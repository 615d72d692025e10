import { callApi, logUnlessOffline } from "@/services/api";
import { log } from "@/services/log";
import { getTiles, MAX_TILES_PER_REQUEST } from "@core/api/tiles";
import { createTileOpener, isIntactTile, type Tile } from "@core/tiles";
import { requestBatches } from "@core/tiles/batches";
import { unzipSync } from "fflate";
import { LRUCache } from "lru-cache";
import { markUsed, readTileFile, writeTileFiles } from "./tileFiles";

const MEGABYTE = 1024 * 1024;
// With the view grids, these stay under 64 MB.
const MAX_DECODED_BYTES = 32 * MEGABYTE;
const MAX_PACKED_BYTES = 16 * MEGABYTE;

const openTile = createTileOpener(MAX_DECODED_BYTES);
const packed = new LRUCache<string, Uint8Array>({
  maxSize: MAX_PACKED_BYTES,
  sizeCalculation: (bytes) => bytes.length,
});
const downloads = new Map<string, Promise<Map<string, Uint8Array>>>();

/** The tiles that are on the phone. */
export async function readTiles(ids: readonly string[]): Promise<Map<string, Tile>> {
  return collect(ids, async (id) => {
    markUsed(id);
    return packed.get(id) ?? readTileFile(id).catch((error) => void log.warn(error));
  });
}

/** The tiles that the server could supply. Callers that want the same tile share one request. */
export async function downloadTiles(ids: readonly string[]): Promise<Map<string, Tile>> {
  const unasked = ids.filter((id) => !downloads.has(id));
  for (const batch of requestBatches(unasked, MAX_TILES_PER_REQUEST)) {
    const download = fetchTiles(batch)
      .then(async (tiles) => {
        // A full disk costs the cache, not the map.
        await writeTileFiles(tiles).catch(log.warn);
        return tiles;
      })
      .catch((error) => {
        logUnlessOffline(error);
        return new Map<string, Uint8Array>();
      })
      .finally(() => batch.forEach((id) => downloads.delete(id)));
    for (const id of batch) downloads.set(id, download);
  }
  return collect(ids, async (id) => (await downloads.get(id))?.get(id));
}

async function fetchTiles(batch: readonly string[]): Promise<Map<string, Uint8Array>> {
  const entries = unzipSync(await callApi(getTiles, { ids: batch.join(",") }));
  return new Map(
    batch.filter((id) => entries[id] && isIntactTile(entries[id])).map((id) => [id, entries[id]]),
  );
}

async function collect(
  ids: readonly string[],
  find: (id: string) => Promise<Uint8Array | null | undefined>,
) {
  const tiles = new Map<string, Tile>();
  await Promise.all(
    ids.map(async (id) => {
      const bytes = await find(id);
      if (!bytes) return;
      packed.set(id, bytes);
      tiles.set(id, openTile(id, bytes));
    }),
  );
  return tiles;
}
