import { currentTime } from "@/services";
import { isFailing, useIsFailing } from "@/services/backoff";
import { connectionState, isReachable } from "@/services/connection";
import { useStore } from "@/services/useStore";
import { getTiles } from "@core/api/tiles";
import type { Bounds } from "@core/geo";
import { LAYERS } from "@core/ocean/layers";
import { frameSetKey, frameSetsOf, type OceanSource, spareFrameSets } from "@core/ocean/sampling";
import { type Frame, parseTileId } from "@core/ocean/tiles";
import pTimeout from "p-timeout";
import { downloadMissing, knownFrameSets, openCachedOcean, permittedFrames } from ".";
import { frameSetTime, oceanState, openManifest } from "./manifest";
import { hasTileFile } from "./tileFiles";
import { downloadState, LATE_DOWNLOAD_MS, readTiles } from "./tileLoader";

/** How long a reading with holes waits for its tiles, so that a good signal shows no flash of gaps. */
const FILL_WAIT_MS = 700;

/** How a reading stands against the newest data that the phone has heard of. */
export interface Freshness {
  /** Whether some of the newest tiles were not on the phone. */
  isBehind: boolean;
  /** When the oldest data that stood in for them was saved. */
  savedAt?: number;
}

export interface OceanReading<Value> extends Freshness {
  value: Value;
}

type Reader<Value> = (ocean: OceanSource, isBehind: boolean) => Promise<Value>;

/**
 * Reads an area from what the phone holds: the newest data where it has that, and otherwise the best
 * that it saved. Missing tiles download meanwhile, and `useOceanRevision` changes when they arrive.
 * `read` may run more than once.
 */
export async function readOcean<Value>(
  area: Bounds,
  read: Reader<Value>,
): Promise<OceanReading<Value>> {
  await openManifest();
  const listed = permittedFrames({ frames: oceanState.manifest.frames, loadTiles: readTiles });
  const canDownload = isReachable(connectionState);
  const newest = canDownload ? listed : await withUnlistedLayers(listed, area);
  const first = await tryReading(newest, read, false);
  if (first.missing.length === 0) return { value: first.value, isBehind: false };

  const downloads = canDownload ? downloadMissing(first.missing) : [];
  const { ocean, savedAt } = await substituteSaved(newest, first.missing, area);
  const held = await tryReading(ocean, read, true);

  const isStalled = isFailing(getTiles) || downloadState.lateCount > 0;
  if (canDownload && !isStalled && held.missing.length > 0) {
    const milliseconds = held.foundCount > 0 ? FILL_WAIT_MS : LATE_DOWNLOAD_MS;
    await pTimeout(Promise.all(downloads), { milliseconds, message: false });
    const second = await tryReading(newest, read, false);
    if (second.missing.length === 0) return { value: second.value, isBehind: false };
  }
  for (const download of downloads) void download.then(announceArrival);
  return { value: held.value, isBehind: true, savedAt };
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

/** Adds the saved layers that the manifest lacks. Their tiles read as missing, since none is the newest. */
async function withUnlistedLayers(listed: OceanSource, area: Bounds): Promise<OceanSource> {
  const shelves = new Set(listed.frames.map(frameSetKey));
  const { frames } = await openCachedOcean(area);
  return {
    frames: [...listed.frames, ...frames.filter((frame) => !shelves.has(frameSetKey(frame)))],
    loadTiles: (ids) => readTiles(ids.filter((id) => shelves.has(frameSetKeyOfTile(id)))),
  };
}

/** Replaces each layer that has missing tiles with the best editions of it that the phone holds. */
async function substituteSaved(newest: OceanSource, missing: readonly string[], area: Bounds) {
  const shelves = new Set(missing.map(frameSetKeyOfTile));
  const isLacking = (frame: Frame) => shelves.has(frameSetKey(frame));
  const best = (await openCachedOcean(area)).frames.filter(isLacking);
  const editions = knownFrameSets().filter(([frame]) => isLacking(frame));
  const spares = spareFrameSets(editions, best, area, hasTileFile, currentTime());
  const frames = [...newest.frames.filter((frame) => !isLacking(frame)), ...best];
  const dates = [...frameSetsOf(best), ...spares].flatMap((edition) => frameSetTime(edition) ?? []);
  return {
    ocean: { frames, spares, loadTiles: readTiles },
    savedAt: dates.length > 0 ? Math.min(...dates) : undefined,
  };
}

function announceArrival(ids: readonly string[]): void {
  const kinds = ids.map((id) => LAYERS[parseTileId(id)!.layerId].kind);
  if (kinds.some((kind) => kind !== "live")) oceanState.revision++;
  else if (kinds.length > 0) oceanState.liveRevision++;
}
