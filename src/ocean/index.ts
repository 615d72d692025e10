import { isPro, useIsPro } from "@/access/entitlement";
import { currentTime } from "@/services";
import { logUnlessOffline } from "@/services/api";
import { connectionState, isReachable } from "@/services/connection";
import { useStore } from "@/services/useStore";
import type { Bounds } from "@core/geo";
import type { LayerId, ServedIds } from "@core/ocean/layers";
import {
  bestCachedFrames,
  type FrameSet,
  frameSetsOf,
  freeLayersOf,
  type OceanSource,
  type SamplerScope,
  scopeTileIds,
} from "@core/ocean/sampling";
import { keepPreviousData, useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { isAreaListed, listArea, oceanState, openManifest, versionsOf } from "./manifest";
import { noteAreaInUse } from "./regionsInUse";
import { hasTileFile, markUsed } from "./tileFiles";
import { downloadTiles, readTiles } from "./tileLoader";

/**
 * The newest layers that this user may see or, with no signal, the cached ones. Reading it waits
 * for downloads, so it is for background jobs. Screens use `readOcean`.
 */
export async function openFreshOcean(area: Bounds): Promise<OceanSource> {
  noteAreaInUse(area);
  if (!isReachable(connectionState)) return openCachedOcean(area);
  await openManifest();
  await listArea(area).catch(logUnlessOffline);
  if (!isAreaListed(area)) return openCachedOcean(area);
  return permittedFrames({
    frames: oceanState.manifest.frames,
    async loadTiles(ids) {
      const cached = await readTiles(ids);
      await Promise.all(downloadMissing(ids.filter((id) => !cached.has(id))));
      return readTiles(ids);
    },
  });
}

/** Downloads the tiles of a scope that the phone lacks, for use offline. It reads none of them. */
export async function downloadScope(scope: SamplerScope): Promise<void> {
  const { frames } = await openFreshOcean(scope.area);
  const ids = scopeTileIds(frames, scope);
  // Those that it holds would otherwise be the first evicted, to make room for the rest.
  for (const id of ids) markUsed(id);
  if (isReachable(connectionState))
    await Promise.all(downloadMissing(ids.filter((id) => !hasTileFile(id))));
}

/** The best cached layers for an area. Reading it never waits for the network. */
export async function openCachedOcean(area: Bounds): Promise<OceanSource> {
  await openManifest();
  const frames = bestCachedFrames(knownFrameSets(), area, hasTileFile, currentTime());
  return permittedFrames({ frames, loadTiles: readTiles });
}

/** The ids of the regions that the server has data for. Null until it has said. */
export function servedRegionIds(): ServedIds {
  return oceanState.manifest.servedIds;
}

export function useServedRegionIds(): ServedIds {
  return useStore(oceanState, ({ manifest }) => manifest.servedIds);
}

/** Every frame set that may have tiles on the phone: the newest, those in packs, and older ones. */
export function knownFrameSets(): FrameSet[] {
  const { manifest, packFrameSets } = oceanState;
  const inPacks = packFrameSets.map(({ frameSet }) => frameSet);
  return [...frameSetsOf(manifest.frames), ...inPacks, ...manifest.superseded];
}

/** `downloadTiles` that never rejects. Tiles that do not arrive are requested again later. */
export function downloadMissing(ids: readonly string[]): Promise<string[]>[] {
  const downloads = downloadTiles(ids).map((download) =>
    download.catch((error): string[] => {
      logUnlessOffline(error);
      return [];
    }),
  );
  void Promise.all(downloads).then((batches) => {
    const arrived = new Set(batches.flat());
    if (!ids.every((id) => arrived.has(id))) oceanState.hasMissingTiles = true;
  });
  return downloads;
}

/** The ocean without the layers that this user's plan locks. */
export function permittedFrames(ocean: OceanSource): OceanSource {
  return isPro() ? ocean : freeLayersOf(ocean);
}

interface OceanQueryOptions<Value> extends UseQueryOptions<Value> {
  enabled?: boolean;
  /** Radar or lightning, if the query reads it. Their frequent frames rerun no other query. */
  liveLayerId?: LayerId;
}

/**
 * `useQuery` for anything that reads the ocean. It waits for the first manifest, and runs again
 * whenever the answer may have changed. The last answer stays on screen until the next is ready.
 */
export function useOceanQuery<Value>({
  queryKey,
  enabled = true,
  liveLayerId,
  ...options
}: OceanQueryOptions<Value>) {
  const revision = useOceanRevision(liveLayerId);
  return useQuery<Value>({
    placeholderData: keepPreviousData,
    gcTime: 0,
    ...options,
    queryKey: [...queryKey, revision],
    enabled: enabled && revision !== null,
  });
}

/**
 * A key that changes whenever `readOcean` may answer differently: with new data, a tile worth
 * another try, the signal or the plan. Null until the first manifest. Use `useOceanQuery` instead:
 * only the map image, which has its own cache of files, needs the key itself.
 */
export function useOceanRevision(liveLayerId?: LayerId): string | null {
  const revision = useStore(oceanState, (state) => (state.isReady ? state.revision : null));
  const live = useStore(
    oceanState,
    ({ manifest, liveRevision }) =>
      liveLayerId &&
      [
        liveRevision,
        versionsOf(manifest.frames.filter(({ layerId }) => layerId === liveLayerId)),
      ].join(),
  );
  const key = [revision, live, useStore(connectionState, isReachable), useIsPro()].join();
  return revision === null ? null : key;
}
