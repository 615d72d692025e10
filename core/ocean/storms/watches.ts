import { LRUCache } from "lru-cache";
import type { Bounds } from "../../geo";
import { type Region, REGIONS } from "../../geo/regions";
import type { OceanSource } from "../sampling";
import { type Lightning, SOLE_TILE, tileId, unpackFeatures } from "../tiles";

/** The newest lightning report of one region. */
export interface Watch extends Lightning {
  bounds: Bounds;
  source: string;
}

const unpacked = new LRUCache<string, Lightning>({ max: REGIONS.length });

/**
 * Loads each region's lightning report. A region whose report is unavailable is left out, and reads
 * as not watched.
 */
export async function loadWatches(
  ocean: OceanSource,
  regions: readonly Region[],
): Promise<Watch[]> {
  const newestFirst = ocean.frames
    .filter(({ layerId }) => layerId === "lightning")
    .sort((a, b) => b.sourceTime - a.sourceTime);
  const reports = regions.flatMap(({ id, bounds }) => {
    const frame = newestFirst.find(({ regionId }) => regionId === id);
    return frame ? { id: tileId(frame, SOLE_TILE), source: frame.source, bounds } : [];
  });
  const tiles = await ocean.loadTiles(reports.map(({ id }) => id));

  return reports.flatMap(({ id, source, bounds }) => {
    const tile = tiles.get(id);
    if (!tile) return [];
    const lightning = unpacked.get(id) ?? unpackFeatures<"lightning">(tile);
    unpacked.set(id, lightning);
    return { ...lightning, source, bounds };
  });
}
