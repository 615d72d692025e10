import { LAYER_IDS } from "@core/layers";
import { framesAt, type OceanSource } from "@core/sampling";
import type { Platform } from "@functions/platform";
import { listedFrames } from "./listings";
import { readTiles } from "./tileStore";

/** The present ocean, premium layers included. */
export async function openOcean({ db }: Platform): Promise<OceanSource> {
  return { frames: await listedFrames(db, "manifests"), loadTiles: (ids) => readTiles(db, ids) };
}

/** The layers of a snapshot at a time in the past seven days. Sample it with that time as `now`. */
export async function openOceanHistory({ db }: Platform, time: number): Promise<OceanSource> {
  const frames = await listedFrames(db, "oceanHistory");
  return {
    frames: LAYER_IDS.flatMap((layerId) => framesAt(frames, layerId, time, time)),
    loadTiles: (ids) => readTiles(db, ids),
  };
}
