import { homePort } from "@/chart/ports";
import { loadMarineReport, loadTides } from "@/conditions/data";
import { layersState } from "@/layers/settings";
import { oceanOver } from "@/ocean";
import { refreshManifest } from "@/ocean/manifest";
import { hasTileFile, readTileFile } from "@/ocean/tileFiles";
import { downloadTiles } from "@/ocean/tileLoader";
import { ensureReport } from "@/reports/writing";
import { currentTime } from "@/services";
import { callApi, logUnlessOffline } from "@/services/api";
import { connectionState, OfflineError } from "@/services/connection";
import { loadRecords, readRecord, syncNow } from "@/sync";
import { recheck } from "@/trips/recheck";
import { ApiError } from "@core/api/errors";
import { getScores } from "@core/api/scoring";
import { portById } from "@core/chart";
import { centerOf } from "@core/geo";
import { PACK_TILES_PER_REQUEST, packFrames, packTileIds } from "@core/offshore";
import { canRecheck } from "@core/planner";
import type { Trip } from "@core/records";
import { requestBatches } from "@core/tiles/batches";
import type { Pack, PackContents } from "./packs";

/** The tiles are most of the wait. */
const TILE_SHARE = 0.85;

/** Brings everything for a pack onto the phone, fetching only what it does not hold yet. */
export async function gather(
  { area, portId, tripId }: Pack,
  onProgress: (share: number) => void,
): Promise<PackContents> {
  await refreshManifest();
  const savedAt = currentTime();
  const frames = packFrames((await oceanOver(area)).frames, area, savedAt);
  await gatherTiles(packTileIds(frames, area), (share) => onProgress(share * TILE_SHARE));

  await Promise.all([loadRecords(), syncNow()]);
  const trip = readRecord("trips", tripId);
  if (trip && canRecheck(trip, savedAt)) await recheck(trip.id).catch(logUnlessOffline);
  const port = portById(portId) ?? homePort();
  const grounds = trip?.stops[0] ?? centerOf(area);
  const tides = await loadTides(port);
  const { zones } = await loadMarineReport(port, grounds);
  const stops = trip ? await scoreStops(trip, savedAt) : [];
  // The ocean is worth having without a report, and the list of what is aboard shows its lack.
  if (trip) await ensureReport(trip.id).catch(logUnlessOffline);
  // Those calls fall back to what the phone holds, which must not pass for a fresh save.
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
  };
}

async function gatherTiles(
  ids: readonly string[],
  onProgress: (share: number) => void,
): Promise<void> {
  // Reading each one finds a corrupt file now, while it can still be fetched again.
  const missing = [];
  for (const id of ids) if (!(await readTileFile(id))) missing.push(id);

  let held = ids.length - missing.length;
  for (const batch of requestBatches(missing, PACK_TILES_PER_REQUEST)) {
    onProgress(held / ids.length);
    await downloadTiles(batch.filter((id) => !hasTileFile(id)));
    if (!batch.every(hasTileFile)) {
      if (!connectionState.isOnline) throw new OfflineError();
      throw new ApiError(
        "unavailable",
        "Some layers were not saved. Check this phone's free space, and try again.",
      );
    }
    held += batch.length;
  }
  onProgress(1);
}

// From the server for Pro too, so that they outlast a plan that ends at sea.
async function scoreStops({ stops }: Trip, time: number): Promise<PackContents["stops"]> {
  const scored = [];
  for (const { lat, lon, speciesId, label } of stops) {
    const query = { point: { lat, lon }, speciesId, surface: layersState.surface, time };
    scored.push({ label, query, ...(await callApi(getScores, query)) });
  }
  return scored;
}
