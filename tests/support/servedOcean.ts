import { getManifest, getTiles, MAX_TILES_PER_REQUEST } from "@core/api/tiles";
import { REGIONS } from "@core/geo/regions";
import { createTileOpener } from "@core/ocean/tiles";
import { chunk } from "es-toolkit/array";
import { unzipSync } from "fflate";

const EVERY_REGION = { regions: REGIONS.map(({ id }) => id).join() };

/** The ocean as a phone gets it: through the manifest and tile endpoints. */
export async function servedOcean(call, account?) {
  const openTile = createTileOpener(64e6);
  return {
    frames: (await call(getManifest, EVERY_REGION)).data.frames,
    async loadTiles(ids) {
      const tiles = new Map();
      for (const batch of chunk(ids, MAX_TILES_PER_REQUEST)) {
        const { data } = await call(getTiles, { ids: batch.join() }, account);
        for (const [id, bytes] of Object.entries(unzipSync(data)))
          tiles.set(id, openTile(id, bytes));
      }
      return tiles;
    },
  };
}
