import { isPro } from "@/access/entitlement";
import { refreshLegalAreas } from "@/chart/legalAreas";
import { loadMarineReport, loadTides } from "@/conditions/data";
import { openFreshOcean } from "@/ocean";
import { listArea, oceanState, refreshManifest, versionsOf } from "@/ocean/manifest";
import { noteAreaInUse } from "@/ocean/regionsInUse";
import { hasTileFile, markUsed, readTileFile, writeTileFiles } from "@/ocean/tileFiles";
import { downloadTiles, unzipTiles } from "@/ocean/tileLoader";
import { homePort } from "@/preferences/ports";
import { ensureReport } from "@/reports/writing";
import { type ScoreSet, scoreTileId } from "@/scoring/packScores";
import { currentTime } from "@/services";
import { callApi, logUnlessOffline } from "@/services/api";
import { connectionState, OfflineError } from "@/services/connection";
import { layersState } from "@/services/storedStates";
import { loadRecords, readRecord } from "@/sync";
import { syncInBackground } from "@/sync/syncing";
import { requestRecheck } from "@/trips/recheck";
import { ApiError } from "@core/api/errors";
import { getScores, getScoreTiles, MAX_SCORE_TILES_PER_REQUEST } from "@core/api/scoring";
import { requestBatches } from "@core/api/tiles";
import { portById } from "@core/chart";
import { type Bounds, centerOf } from "@core/geo";
import { FIELDS } from "@core/ocean/layers";
import { type Frame, regionIdsOver } from "@core/ocean/tiles";
import {
  PACK_TILES_PER_REQUEST,
  packFrames,
  packTileIds,
  portsServing,
  squareName,
  squaresCovering,
  withWaysIn,
} from "@core/offline";
import type { Trip } from "@core/records";
import { scoringFields } from "@core/scoring/fishScore";
import { SPECIES, type SpeciesId } from "@core/species";
import { startOfHour } from "@core/time";
import { canRecheck } from "@core/trips/planner";
import CRC32 from "crc-32";
import { chunk } from "es-toolkit/array";
import { currentSpeciesDefaults, type OfflinePack, type PackContents, speciesOf } from "./packs";

/** The share of the progress bar given to tiles, which take most of the time. */
const TILE_SHARE = 0.85;

/** One request for tiles, which also stores them. */
type Download = () => Promise<void>;

/** Downloads everything for a pack, except the tiles that the phone already has. */
export async function downloadPack(
  pack: OfflinePack,
  onProgress: (share: number) => void,
): Promise<PackContents> {
  const { area, portId, tripId } = pack;
  const listed = await fetchFramesFor(area);
  const savedAt = currentTime();
  const frames = packFrames((await openFreshOcean(area)).frames, area, savedAt);
  const speciesIds = isPro() ? [] : speciesOf(pack, currentSpeciesDefaults());
  const scoreSets = speciesIds.map((id) => scoreSetOf(id, listed, savedAt));
  const downloads = await layerDownloads(packTileIds(frames, area));
  for (const set of scoreSets) downloads.push(...(await scoreDownloads(set, area)));
  for (const [index, download] of downloads.entries()) {
    onProgress((TILE_SHARE * index) / downloads.length);
    await download();
  }
  await refreshLegalAreas();
  onProgress(TILE_SHARE);

  if (tripId) await Promise.all([loadRecords(), syncInBackground()]);
  const trip = readRecord("trips", tripId);
  if (trip && canRecheck(trip, savedAt)) await requestRecheck(trip.id).catch(logUnlessOffline);
  const port = portById(portId) ?? homePort();
  const grounds = trip?.stops[0] ?? centerOf(area);
  const tides = await loadTides(port);
  for (const refuge of portsServing(area)) if (refuge.hasBar) await loadTides(refuge);
  const { zones } = await loadMarineReport(port, grounds);
  const stops = trip ? await scoreStops(trip, savedAt) : [];
  // A pack is still useful without the trip's report, and its card shows that the report is
  // missing.
  if (trip) await ensureReport(trip.id).catch(logUnlessOffline);
  // The calls above fall back to cached data, which must not count as a fresh download.
  if (!connectionState.isOnline) throw new OfflineError();

  const [forecastFetchedAt = null] = zones.flatMap(({ forecast }) =>
    forecast.status === "unavailable" ? [] : forecast.fetchedAt,
  );
  return {
    savedAt,
    frames,
    tidesUntil: tides?.extremes.at(-1)?.time ?? null,
    forecastFetchedAt,
    stops,
    scoreSets,
  };
}

/** Brings the manifest up to date for an area and its ways in, and returns the area's frames. */
async function fetchFramesFor(area: Bounds): Promise<Frame[]> {
  noteAreaInUse(withWaysIn(area));
  await refreshManifest();
  await listArea(withWaysIn(area));
  const regionIds = regionIdsOver(area);
  return oceanState.manifest.frames.filter(({ regionId }) => regionIds.includes(regionId));
}

/**
 * The items that have no intact tile file. Each file is read, to find a corrupt one while there is
 * still a signal. Those that are held are marked as used, or the rest could push them out of the cache.
 */
async function missingOf<Item>(
  items: readonly Item[],
  idOf: (item: Item) => string,
): Promise<Item[]> {
  const missing = [];
  for (const item of items) {
    if (await readTileFile(idOf(item))) markUsed(idOf(item));
    else missing.push(item);
  }
  return missing;
}

async function layerDownloads(ids: readonly string[]): Promise<Download[]> {
  const missing = await missingOf(ids, (id) => id);
  return requestBatches(missing, PACK_TILES_PER_REQUEST).map((batch) => async () => {
    await Promise.all(downloadTiles(batch.filter((id) => !hasTileFile(id))));
    requireTileFiles(batch);
  });
}

async function scoreDownloads(set: ScoreSet, area: Bounds): Promise<Download[]> {
  const { speciesId, surface } = set;
  const missing = await missingOf(squaresCovering(area), (square) => scoreTileId(set, square));
  return chunk(missing, MAX_SCORE_TILES_PER_REQUEST).map((squares) => async () => {
    const ids = new Map(squares.map((square) => [squareName(square), scoreTileId(set, square)]));
    const tiles = unzipTiles(await callApi(getScoreTiles, { speciesId, surface, squares }), [
      ...ids.keys(),
    ]);
    await writeTileFiles(new Map([...tiles].map(([name, bytes]) => [ids.get(name)!, bytes])));
    requireTileFiles([...ids.values()]);
  });
}

function requireTileFiles(ids: readonly string[]): void {
  if (ids.every(hasTileFile)) return;
  const message = "Some layers were not saved. Check this phone’s free space, and try again.";
  throw new ApiError("not-found", message);
}

/**
 * A species' score set. Its version comes from the hour and the input layers, so a refresh with
 * nothing new downloads nothing.
 */
function scoreSetOf(speciesId: SpeciesId, listed: readonly Frame[], savedAt: number): ScoreSet {
  const { surface } = layersState;
  const layerIds = scoringFields(SPECIES[speciesId], surface).map((field) => FIELDS[field].layerId);
  const inputs = versionsOf(listed.filter(({ layerId }) => layerIds.includes(layerId)));
  const version = startOfHour(savedAt).toString(36) + (CRC32.str(inputs) >>> 0).toString(36);
  return { speciesId, surface, version, savedAt };
}

// The server scores the stops even for Pro, so that the scores remain if the plan ends at sea.
async function scoreStops({ stops }: Trip, time: number): Promise<PackContents["stops"]> {
  const scored = [];
  for (const { lat, lon, speciesId, label } of stops) {
    const query = { point: { lat, lon }, speciesId, surface: layersState.surface, time };
    scored.push({ label, query, ...(await callApi(getScores, query)) });
  }
  return scored;
}
