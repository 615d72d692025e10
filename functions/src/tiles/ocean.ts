import { type Bounds, boundsAround, type LatLon } from "@core/geo";
import { LAYER_IDS } from "@core/ocean/layers";
import { framesAt, type OceanSource } from "@core/ocean/sampling";
import { type Frame, regionIdsOver } from "@core/ocean/tiles";
import { MAX_RUN_NM } from "@core/trips/planner/request";
import type { Platform } from "@functions/platform";
import type { Firestore } from "firebase-admin/firestore";
import { listedFrames } from "./listings";
import { fetchTiles } from "./tileStore";

const EVERYWHERE: Bounds = { south: -90, west: -180, north: 90, east: 180 };
/** How far from a harbor's entrance a trip may read: its longest run, and the water around the end. */
const TRIP_REACH_NM = MAX_RUN_NM + 30;

/** The present ocean in the regions of an area, premium layers included. */
export async function openOcean({ db }: Platform, area = EVERYWHERE): Promise<OceanSource> {
  return oceanOf(db, await listedFrames(db, "manifests", regionIdsOver(area)));
}

/** `openOcean` for any trip out of a port. */
export function openOceanOff(platform: Platform, port: { entrance: LatLon }): Promise<OceanSource> {
  return openOcean(platform, boundsAround([port.entrance], TRIP_REACH_NM));
}

/** The layers of a snapshot at a time in the past seven days. Sample it with that time as `now`. */
export async function openOceanHistory(
  { db }: Platform,
  time: number,
  area = EVERYWHERE,
): Promise<OceanSource> {
  const history = await listedFrames(db, "oceanHistory", regionIdsOver(area));
  const frames = LAYER_IDS.flatMap((layerId) => framesAt(history, layerId, time, time));
  return oceanOf(db, frames);
}

export function oceanOf(db: Firestore, frames: Frame[]): OceanSource {
  return { frames, loadTiles: (ids) => fetchTiles(db, ids) };
}
