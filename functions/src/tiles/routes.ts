import { ApiError } from "@core/api/errors";
import { getTiles } from "@core/api/tiles";
import { REGIONS } from "@core/geo/regions";
import { LAYERS } from "@core/ocean/layers";
import { type Frame, frameId, isOnGrid, MAX_GRID_SIDE, parseTileId } from "@core/ocean/tiles";
import { hasPro } from "@functions/billing/entitlements";
import { callerOf, createCallerLimit } from "@functions/http/callerLimit";
import { route, type Route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
import { zipSync } from "fflate";
import type { Firestore } from "firebase-admin/firestore";
import { assembleTiles, storedIdsOf } from "./firstRelease";
import { listedFrames } from "./listings";
import { manifestRoute } from "./manifest";
import { fetchTileBytes } from "./tileStore";

/** No compression and a fixed date, so that the same tiles always make the same reply. */
const ZIP_OPTIONS = { level: 0, mtime: "2000-01-01" } as const;
/**
 * A caller's daily limit on tiles. A visit takes a megabyte or two, but many guests can share one
 * network address.
 */
const MAX_MEGABYTES_PER_DAY = 1000;
const NOT_A_TILE = "One of these is not a tile id.";

export function tileRoutes(platform: Platform, megabytesPerDay = MAX_MEGABYTES_PER_DAY): Route[] {
  const { db } = platform;
  const downloads = createCallerLimit(megabytesPerDay, "MB of ocean data");
  return [
    manifestRoute(platform),
    route(getTiles, async ({ input: { ids }, uid, request, response }) => {
      const caller = callerOf(uid, request);
      downloads.refuseIfReached(caller);
      const asked = await findFrames(db, ids.flatMap(storedIdsOf));
      const isPremium = asked.some(({ tile }) => LAYERS[tile.layerId].isPremium);
      if (isPremium && !(await hasPro(platform, uid))) {
        throw new ApiError("pro-required", "This layer is part of Blueseam Pro.");
      }

      // Firestore bills a read for a document that is not there, so no other id is looked up.
      const stored = asked.filter(({ frame }) => frame).map(({ id }) => id);
      const tiles = assembleTiles(ids, await fetchTileBytes(db, stored));
      if (!isPremium && ids.every((id) => tiles.has(id))) {
        response.set("Cache-Control", "public, max-age=86400, immutable");
      }
      const zip = zipSync(Object.fromEntries(tiles), ZIP_OPTIONS);
      downloads.add(caller, zip.length / 1e6);
      return zip;
    }),
  ];
}

/** Pairs each id with its frame, if that is stored. Refuses an id that no frame could have. */
async function findFrames(db: Firestore, ids: readonly string[]) {
  const tiles = ids.map((id) => ({ id, tile: parseTileId(id) ?? refuseTile(NOT_A_TILE) }));
  const byId = (frames: Frame[]) => new Map(frames.map((frame) => [frameId(frame), frame]));
  const regionIds = tiles.map(({ tile }) => tile.regionId);
  const listed = byId(await listedFrames(db, "manifests", regionIds));
  const areAllListed = tiles.every(({ tile }) => listed.has(frameId(tile)));
  const leased = byId(areAllListed ? [] : await listedFrames(db, "tileLeases", regionIds));

  return tiles.map(({ id, tile }) => {
    const frame = listed.get(frameId(tile)) ?? leased.get(frameId(tile));
    if (!REGIONS.some((region) => region.id === tile.regionId)) refuseTile(NOT_A_TILE);
    // A frame that is gone may have been on any grid that can be stored.
    const side = LAYERS[tile.layerId].bands.length > 0 ? MAX_GRID_SIDE : 1;
    const geometry =
      frame && frame.form !== "features" ? frame.geometry : { rows: side, cols: side };
    if (!isOnGrid({ layerId: tile.layerId, geometry }, tile)) refuseTile(`${id} is off the grid.`);
    return { id, tile, frame };
  });
}

function refuseTile(reason: string): never {
  throw new ApiError("invalid", `ids: ${reason}`, "ids");
}
