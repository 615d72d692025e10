import { currentTime } from "@/services";
import { logUnlessOffline } from "@/services/api";
import { isFailing, useIsFailing } from "@/services/backoff";
import { connectionState, isReachable } from "@/services/connection";
import { useStore } from "@/services/useStore";
import { getManifest, getTiles } from "@core/api/tiles";
import { type Bounds, boundsAround, centerOf } from "@core/geo";
import { LAYERS } from "@core/ocean/layers";
import { frameSetKey, frameSetsOf, type OceanSource, spareFrameSets } from "@core/ocean/sampling";
import { type Frame, gridsOver, parseTileId, regionIdsOver } from "@core/ocean/tiles";
import { difference } from "es-toolkit/array";
import pTimeout from "p-timeout";
import { downloadMissing, knownFrameSets, openCachedOcean, permittedFrames } from ".";
import {
  frameSetTime,
  isAreaListed,
  isRegionListed,
  listArea,
  oceanState,
  openManifest,
} from "./manifest";
import { noteAreaInUse } from "./regionsInUse";
import { hasTileFile } from "./tileFiles";
import { downloadState, LATE_DOWNLOAD_MS, readTiles } from "./tileLoader";

/** How long a reading with holes waits for its tiles, so that a good signal shows no flash of gaps. */
const FILL_WAIT_MS = 700;

/** How current a reading is, compared with the manifest. */
export interface Freshness {
  /** Whether some of the newest tiles, or the list of them, were not on the phone. */
  isBehind: boolean;
  /** When the oldest data used in their place was saved. */
  savedAt?: number;
}

export interface OceanReading<Value> extends Freshness {
  value: Value;
}

type Reader<Value> = (ocean: OceanSource, isBehind: boolean) => Promise<Value>;

/**
 * Reads an area from the phone's tiles: the newest where it has them, and otherwise the best older
 * ones. Missing tiles download meanwhile, and `useOceanQuery` reruns when they arrive. `read` may
 * run more than once.
 */
export async function readOcean<Value>(
  area: Bounds,
  read: Reader<Value>,
): Promise<OceanReading<Value>> {
  noteAreaInUse(area);
  await openManifest();
  if (!isAreaListed(area) && isReachable(connectionState)) await requestListing(area);
  const isListed = isAreaListed(area);
  const listed = permittedFrames({ frames: oceanState.manifest.frames, loadTiles: readTiles });
  const canDownload = isReachable(connectionState);
  const newest = canDownload && isListed ? listed : await withUnlistedLayers(listed, area);
  const first = await tryReading(newest, read, false);
  if (first.missing.length === 0) return { value: first.value, isBehind: !isListed };

  const wanted = first.missing.filter((id) => isRegionListed(parseTileId(id)!.regionId));
  const downloads = canDownload ? downloadMissing(wanted) : [];
  const { ocean, savedAt } = await substituteCached(newest, first.missing, area);
  const fallback = await tryReading(ocean, read, true);

  const isStalled = isFailing(getTiles) || downloadState.lateCount > 0;
  if (canDownload && !isStalled && fallback.missing.length > 0) {
    const milliseconds = fallback.foundCount > 0 ? FILL_WAIT_MS : LATE_DOWNLOAD_MS;
    await pTimeout(Promise.all(downloads), { milliseconds, message: false });
    const second = await tryReading(newest, read, false);
    if (second.missing.length === 0) return { value: second.value, isBehind: !isListed };
  }
  for (const download of downloads) void download.then(notifyReaders);
  return { value: fallback.value, isBehind: true, savedAt };
}

/** Asks for the manifest of an area's regions, and waits for it as a reading would for its tiles. */
async function requestListing(area: Bounds): Promise<void> {
  if (isFailing(getManifest)) return;
  const listing = listArea(area).catch(logUnlessOffline);
  const heldIds = new Set(knownFrameSets().map(([{ regionId }]) => regionId));
  const areKnown = regionIdsOver(area).map((id) => isRegionListed(id) || heldIds.has(id));
  if (areKnown.every(Boolean)) return;
  const milliseconds = areKnown.some(Boolean) ? FILL_WAIT_MS : LATE_DOWNLOAD_MS;
  await pTimeout(listing, { milliseconds, message: false });
}

/** Whether tile downloads are failing or late. */
export function useAreDownloadsStalled(): boolean {
  const isLate = useStore(downloadState, ({ lateCount }) => lateCount > 0);
  return useIsFailing(getTiles) || isLate;
}

/** Runs a reader, and notes which of the tiles that it asked for were there. */
async function tryReading<Value>(ocean: OceanSource, read: Reader<Value>, isBehind: boolean) {
  const missing = new Set<string>();
  let foundCount = 0;
  async function loadTiles(ids: readonly string[]) {
    const tiles = await ocean.loadTiles(ids);
    for (const id of ids) if (!tiles.has(id)) missing.add(id);
    foundCount += tiles.size;
    return tiles;
  }
  const value = await read({ ...ocean, loadTiles }, isBehind);
  return { value, missing: [...missing], foundCount };
}

const frameSetKeyOfTile = (id: string) => frameSetKey(parseTileId(id)!);

/**
 * Adds the cached layers that the manifest lacks. Their tiles read as missing, since none is the
 * newest.
 */
async function withUnlistedLayers(listed: OceanSource, area: Bounds): Promise<OceanSource> {
  const frameSetKeys = new Set(listed.frames.map(frameSetKey));
  const { frames } = await openCachedOcean(area);
  return {
    frames: [...listed.frames, ...frames.filter((frame) => !frameSetKeys.has(frameSetKey(frame)))],
    loadTiles: (ids) => readTiles(ids.filter((id) => frameSetKeys.has(frameSetKeyOfTile(id)))),
  };
}

/** Replaces each layer that has missing tiles with its best cached frame sets. */
async function substituteCached(newest: OceanSource, missing: readonly string[], area: Bounds) {
  const frameSetKeys = new Set(missing.map(frameSetKeyOfTile));
  const formerIds = formerRegionIds(area);
  const isLacking = (frame: Frame) =>
    frameSetKeys.has(frameSetKey(frame)) || formerIds.includes(frame.regionId);
  const best = (await openCachedOcean(area)).frames.filter(isLacking);
  const frameSets = knownFrameSets().filter(([frame]) => isLacking(frame));
  const spares = spareFrameSets(frameSets, best, area, hasTileFile, currentTime());
  const frames = [...newest.frames.filter((frame) => !isLacking(frame)), ...best];
  const dates = [...frameSetsOf(best), ...spares].flatMap(
    (frameSet) => frameSetTime(frameSet) ?? [],
  );
  return {
    ocean: { frames, spares, loadTiles: readTiles },
    savedAt: dates.length > 0 ? Math.min(...dates) : undefined,
  };
}

/** The regions that no longer reach an area's middle, but have saved grids that do. */
function formerRegionIds(area: Bounds): string[] {
  const middle = boundsAround([centerOf(area)]);
  const saved = gridsOver(knownFrameSets().flat(), middle).map(({ regionId }) => regionId);
  return difference(saved, regionIdsOver(middle));
}

function notifyReaders(ids: readonly string[]): void {
  const kinds = ids.map((id) => LAYERS[parseTileId(id)!.layerId].kind);
  if (kinds.some((kind) => kind !== "live")) oceanState.revision++;
  else if (kinds.length > 0) oceanState.liveRevision++;
}
