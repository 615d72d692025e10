import { LRUCache } from "lru-cache";
import type { Bounds } from "../geo";
import { REGIONS } from "../geo/regions";
import { isPassCurrent, type OceanSource } from "../ocean/sampling";
import {
  type BreakLine,
  type Frame,
  gridsOver,
  regionIdsOver,
  SOLE_TILE,
  type Tile,
  tileId,
  unpackFeatures,
} from "../ocean/tiles";
import { joinBreaks } from "./join";

export type SourcedLine = BreakLine & { source: string };

/** The layer whose passes each kind of break is found in. */
const FOUND_IN = { temperatureBreaks: "sst", colorBreaks: "chlorophyll" } as const;

const unpacked = new LRUCache<string, SourcedLine[]>({ max: 2 * REGIONS.length });

/** The current break lines of an area's regions, joined where those meet. Null if none can be had. */
export async function readBreakLines(
  ocean: OceanSource,
  layerId: keyof typeof FOUND_IN,
  area: Bounds,
  now: number,
): Promise<readonly SourcedLine[] | null> {
  const grids = ocean.frames.filter((frame) => frame.layerId === FOUND_IN[layerId]);
  // Its grid also places a region, since a pack may date from when the region had other bounds.
  const regionIds = [
    ...regionIdsOver(area),
    ...gridsOver(grids, area).map((grid) => grid.regionId),
  ];
  const frames = ocean.frames
    .filter((frame) => frame.layerId === layerId && isPassCurrent(frame.sourceTime, now))
    .filter((frame) => regionIds.includes(frame.regionId));
  const tiles = await ocean.loadTiles(frames.map((frame) => tileId(frame, SOLE_TILE)));

  const regions = frames.flatMap((frame) => {
    const id = tileId(frame, SOLE_TILE);
    const tile = tiles.get(id);
    if (!tile) return [];
    const lines = unpacked.get(id) ?? unpackLines(frame, tile, grids);
    unpacked.set(id, lines);
    return { regionId: frame.regionId, lines };
  });
  return regions.length > 0 ? joinBreaks(regions) : null;
}

/** A tile's lines, each with the source of its own pass. The frame names only the newest pass's. */
function unpackLines({ regionId, source }: Frame, tile: Tile, grids: Frame[]): SourcedLine[] {
  const passes = grids.flatMap((grid) =>
    grid.form === "mosaic" && grid.regionId === regionId ? grid.passes : [],
  );
  return unpackFeatures<keyof typeof FOUND_IN>(tile).map((line) => ({
    ...line,
    source: passes.find(({ time }) => time === line.time)?.source ?? source,
  }));
}
