import { isPro, useIsPro } from "@/billing/entitlement";
import { currentTime } from "@/services";
import { connectionState, isReachable } from "@/services/connection";
import { useStore } from "@/services/useStore";
import type { Bounds } from "@core/geo";
import type { LayerId } from "@core/layers";
import { bestCachedFrames, editionsOf, freeLayersOf, type OceanSource } from "@core/sampling";
import { oceanState, openManifest, versionsOf } from "./manifest";
import { hasTileFile } from "./tileFiles";
import { downloadTiles, readTiles } from "./tileLoader";

/** The layers that this user may see. With no signal it is what the phone holds of the area. */
export async function oceanOver(area: Bounds): Promise<OceanSource> {
  if (!isReachable(connectionState)) return oceanAboard(area);
  await openManifest();
  return permitted({
    frames: oceanState.manifest.frames,
    async loadTiles(ids) {
      const cached = await readTiles(ids);
      const missing = ids.filter((id) => !cached.has(id));
      const downloaded = await downloadTiles(missing);
      if (!missing.every((id) => downloaded.has(id))) oceanState.hasMissingTiles = true;
      return new Map([...cached, ...downloaded]);
    },
  });
}

/** The best that the phone holds of an area. It never waits for the network. */
export async function oceanAboard(area: Bounds): Promise<OceanSource> {
  await openManifest();
  const { manifest, aboard } = oceanState;
  const editions = [...editionsOf(manifest.frames), ...aboard, ...manifest.superseded];
  const frames = bestCachedFrames(editions, area, hasTileFile, currentTime());
  return permitted({ frames, loadTiles: readTiles });
}

/**
 * Changes whenever `oceanOver` may answer differently: new data, a tile worth another try, the
 * signal or the plan. Put it in the key of whatever reads the ocean. Null until the first manifest.
 * Radar and lightning change every few minutes, so their frames count only for a reader that names them.
 */
export function useOceanRevision(liveLayerId?: LayerId): string | null {
  const revision = useStore(oceanState, (state) => (state.isReady ? state.revision : null));
  const live = useStore(oceanState, ({ manifest }) =>
    versionsOf(manifest.frames.filter(({ layerId }) => layerId === liveLayerId)),
  );
  const key = [revision, live, useStore(connectionState, isReachable), useIsPro()].join();
  return revision === null ? null : key;
}

function permitted(ocean: OceanSource): OceanSource {
  return isPro() ? ocean : freeLayersOf(ocean);
}
