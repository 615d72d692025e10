import { isPro, useIsPro } from "@/access/entitlement";
import { useSurfaceField } from "@/ocean/layerSettings";
import { oceanState } from "@/ocean/manifest";
import { isScoredAlike, type ScoreSet } from "@/scoring/savedScores";
import { currentTime } from "@/services";
import { layersState } from "@/services/storedStates";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { REPORT_KEEP_MS } from "@core/conditions";
import { type LayerId, LAYERS } from "@core/ocean/layers";
import { forecastWindow } from "@core/ocean/sampling";
import type { Frame } from "@core/ocean/tiles";
import { lifeOf, PACK_LAYER_IDS, packFrames } from "@core/offline";
import type { SurfaceField } from "@core/scoring/fishScore";
import type { SpeciesId } from "@core/species";
import { startOfHour } from "@core/time";
import { type OfflinePack, speciesOf } from "./packs";

/** All that decides what a pack should hold. */
export interface Situation {
  isPro: boolean;
  surface: SurfaceField;
  /** The newest frames that the phone has heard of. */
  listed: readonly Frame[];
  now: number;
}

/** What a pack should hold and does not, because it has aged out or was never saved. */
export interface Staleness {
  layerIds: LayerId[];
  /** Those of the layers that the server has data for. */
  offeredIds: LayerId[];
  speciesIds: SpeciesId[];
  hasStaleText: boolean;
  /** False when the server has nothing better, so that a refresh would be wasted. */
  canImprove: boolean;
}

export function currentSituation(): Situation {
  const { surface } = layersState;
  return { isPro: isPro(), surface, listed: oceanState.manifest.frames, now: currentTime() };
}

export function useSituation(): Situation {
  const listed = useStore(oceanState, ({ manifest }) => manifest.frames);
  return { isPro: useIsPro(), surface: useSurfaceField(), listed, now: useNow() };
}

/** The last hour that a set of score tiles covers. */
export function lastScoredHour({ savedAt }: ScoreSet): number {
  return startOfHour(forecastWindow(savedAt).end);
}

export function stalenessOf(
  pack: OfflinePack,
  { isPro, surface, listed, now }: Situation,
): Staleness {
  const { frames = [], scoreSets = [], forecastFetchedAt = null } = pack.contents ?? {};
  const offered = new Set(packFrames(listed, pack.area, now).map(({ layerId }) => layerId));
  const layerIds = PACK_LAYER_IDS.filter((id) => isPro || !LAYERS[id].isPremium).filter((id) => {
    const life = lifeOf(frames, id);
    // A pack without sea temperature is worth a warning even when the server has none.
    return life ? life.agesOutAt < now : offered.has(id) || id === surface;
  });

  const current = scoreSets.filter((set) => lastScoredHour(set) >= now);
  const speciesIds = (isPro ? [] : speciesOf(pack)).filter(
    (speciesId) => !current.some((set) => isScoredAlike(set, { speciesId, surface })),
  );
  const hasStaleText = forecastFetchedAt !== null && forecastFetchedAt + REPORT_KEEP_MS < now;
  const offeredIds = layerIds.filter((id) => offered.has(id));
  const canImprove = offeredIds.length > 0 || speciesIds.length > 0 || hasStaleText;
  return { layerIds, offeredIds, speciesIds, hasStaleText, canImprove };
}
