import { ApiError } from "@core/api/errors";
import { getManifest, getTiles } from "@core/api/tiles";
import { LAYERS } from "@core/layers";
import { REGIONS } from "@core/regions";
import { type Frame, frameId, isOnGrid, MAX_GRID_SIDE, parseTileId } from "@core/tiles";
import { hasPro } from "@functions/billing/entitlements";
import { route, type Route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
import { zipSync } from "fflate";
import { listedFrames } from "./listings";
import { readTileBytes } from "./tileStore";

/** A fixed date, so that the same tiles always make the same reply. */
const ZIP_OPTIONS = { level: 0, mtime: "2000-01-01" } as const;

export function tileRoutes(platform: Platform): Route[] {
  const { db } = platform;
  return [
    route(getManifest, async ({ response }) => {
      // Never from a cache alone: the app also asks for it to learn whether it has a signal.
      response.set("Cache-Control", "public, no-cache");
      return { frames: await listedFrames(db, "manifests") };
    }),

    route(getTiles, async ({ input: { ids }, uid, response }) => {
      const listed = await listedFrames(db, "manifests");
      const frames = new Map(listed.map((frame) => [frameId(frame), frame]));
      const layers = ids.map((id) => LAYERS[parseOrRefuseTile(id, frames).layerId]);
      const isPremium = layers.some((layer) => layer.isPremium);
      if (isPremium && !(await hasPro(platform, uid))) {
        throw new ApiError("pro-required", "This layer is part of Blueseam Pro.");
      }

      const tiles = await readTileBytes(db, ids);
      if (!isPremium && ids.every((id) => tiles.has(id))) {
        response.set("Cache-Control", "public, max-age=86400, immutable");
      }
      const inOrder = [...tiles].sort(([a], [b]) => ids.indexOf(a) - ids.indexOf(b));
      return zipSync(Object.fromEntries(inOrder), ZIP_OPTIONS);
    }),
  ];
}

function parseOrRefuseTile(id: string, frames: ReadonlyMap<string, Frame>) {
  const tile = parseTileId(id);
  if (!tile || !REGIONS.some((region) => region.id === tile.regionId)) {
    throw new ApiError("invalid", "ids: One of these is not a tile id.", "ids");
  }
  // A frame that has left the manifest may still have tiles, on any grid that could be stored.
  const frame = frames.get(frameId(tile));
  const side = LAYERS[tile.layerId].bands.length > 0 ? MAX_GRID_SIDE : 1;
  const geometry = frame && frame.form !== "features" ? frame.geometry : { rows: side, cols: side };
  if (!isOnGrid({ layerId: tile.layerId, geometry }, tile)) {
    throw new ApiError("invalid", `ids: ${id} is off the grid.`, "ids");
  }
  return tile;
}
