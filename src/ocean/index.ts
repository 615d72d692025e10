import { isPro, useIsPro } from "@/access/entitlement";
import { currentTime } from "@/services";
import { logUnlessOffline } from "@/services/api";
import { connectionState, isReachable } from "@/services/connection";
import { useStore } from "@/services/useStore";
import type { Bounds } from "@core/geo";
import type { LayerId } from "@core/ocean/layers";
import {
  bestCachedFrames,
  type FrameSet,
  frameSetsOf,
  freeLayersOf,
  type OceanSource,
} from "@core/ocean/sampling";
import { oceanState, openManifest, versionsOf } from "./manifest";
import { hasTileFile } from "./tileFiles";
import { downloadTiles, readTiles } from "./tileLoader";

/**
 * The newest layers that this user may see, or with no signal what the phone holds of the area.
 * It waits for downloads, so it is for jobs that stock the phone. Screens use `readOcean`.
 */
export async function openFreshOcean(area: Bounds): Promise<OceanSource> {
  if (!isReachable(connectionState)) return openCachedOcean(area);
  await openManifest();
  return permittedFrames({
    frames: oceanState.manifest.frames,
    async loadTiles(ids) {
      const held = await readTiles(ids);
      await Promise.all(downloadMissing(ids.filter((id) => !held.has(id))));
      return readTiles(ids);
    },
  });
}

/** The best that the phone holds of an area. It never waits for the network. */
export async function openCachedOcean(area: Bounds): Promise<OceanSource> {
  await openManifest();
  const frames = bestCachedFrames(knownFrameSets(), area, hasTileFile, currentTime());
  return permittedFrames({ frames, loadTiles: readTiles });
}

/** Every edition of which the phone may hold tiles. */
export function knownFrameSets(): FrameSet[] {
  const { manifest, aboard } = oceanState;
  const saved = aboard.map(({ edition }) => edition);
  return [...frameSetsOf(manifest.frames), ...saved, ...manifest.superseded];
}

/** As `downloadTiles`, but it never rejects. What does not arrive is asked for again later. */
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

/**
 * Changes whenever `readOcean` may answer differently: new data, a tile worth another try, the
 * signal or the plan. Put it in the key of whatever reads the ocean. Null until the first manifest.
 * Radar and lightning change every few minutes, so their frames count only for a reader that names them.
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

/** The ocean less the layers that this user's plan locks. */
export function permittedFrames(ocean: OceanSource): OceanSource {
  return isPro() ? ocean : freeLayersOf(ocean);
}
