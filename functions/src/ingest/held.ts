import type { LayerId } from "@core/ocean/layers";
import type { OceanSource } from "@core/ocean/sampling";
import {
  type Features,
  finestTiles,
  type Mosaic,
  tileId,
  tileIdsOf,
  unpackFeatures,
  unpackMosaic,
} from "@core/ocean/tiles";

/** A layer's stored mosaic, into which a new pass is merged. Null if there is none. */
export async function heldMosaic(held: OceanSource, layerId: LayerId): Promise<Mosaic | null> {
  const mosaics = held.frames.filter((frame) => frame.form === "mosaic");
  const frame = mosaics.find((mosaic) => mosaic.layerId === layerId);
  if (!frame) return null;
  const ids = finestTiles(frame).map((address) => tileId(frame, address));
  return unpackMosaic(frame, await held.loadTiles(ids));
}

/** A layer's stored lines or points, to which new ones are joined. Null if there are none. */
export async function heldFeatures<L extends keyof Features>(
  held: OceanSource,
  layerId: L,
): Promise<Features[L] | null> {
  const ids = held.frames.filter((frame) => frame.layerId === layerId).flatMap(tileIdsOf);
  const [tile] = (await held.loadTiles(ids)).values();
  return tile ? unpackFeatures<L>(tile) : null;
}
