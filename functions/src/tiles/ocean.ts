import { LAYER_IDS } from "@core/ocean/layers";
import { framesAt, type OceanSource } from "@core/ocean/sampling";
import type { Frame } from "@core/ocean/tiles";
import type { Platform } from "@functions/platform";
import type { Firestore } from "firebase-admin/firestore";
import { listedFrames } from "./listings";
import { fetchTiles } from "./tileStore";

/** The present ocean, premium layers included. */
export async function openOcean({ db }: Platform): Promise<OceanSource> {
  return oceanOf(db, await listedFrames(db, "manifests"));
}

/** The layers of a snapshot at a time in the past seven days. Sample it with that time as `now`. */
export async function openOceanHistory({ db }: Platform, time: number): Promise<OceanSource> {
  const history = await listedFrames(db, "oceanHistory");
  const frames = LAYER_IDS.flatMap((layerId) => framesAt(history, layerId, time, time));
  return oceanOf(db, frames);
}

export function oceanOf(db: Firestore, frames: Frame[]): OceanSource {
  return { frames, loadTiles: (ids) => fetchTiles(db, ids) };
}
