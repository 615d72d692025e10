import { isPro, useIsPro } from "@/access/entitlement";
import { servedRegionIds, useServedRegionIds } from "@/ocean";
import { useSurfaceField } from "@/ocean/layerSettings";
import { oceanState } from "@/ocean/manifest";
import { useTargetSpecies } from "@/preferences/targetSpecies";
import { isScoredAlike, type ScoreSet } from "@/scoring/packScores";
import { currentTime } from "@/services";
import { layersState } from "@/services/storedStates";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { useRecords } from "@/sync";
import { REPORT_KEEP_MS } from "@core/conditions";
import { type LayerId, LAYERS, type ServedIds } from "@core/ocean/layers";
import { forecastWindow } from "@core/ocean/sampling";
import type { Frame } from "@core/ocean/tiles";
import { lifeOf, PACK_LAYER_IDS, packFrames, wholeLayersOf } from "@core/offline";
import type { SurfaceField } from "@core/scoring/fishScore";
import type { SpeciesId } from "@core/species";
import { startOfHour } from "@core/time";
import { currentSpeciesDefaults, type OfflinePack, type SpeciesDefaults, speciesOf } from "./packs";

/** Everything outside a pack that decides what it should hold. */
export interface Situation extends SpeciesDefaults {
  isPro: boolean;
  surface: SurfaceField;
  /** The frames in the manifest. */
  listed: readonly Frame[];
  servedIds: ServedIds;
  now: number;
}

/** What a pack should hold and does not, because it has aged out or was never saved. */
export interface Staleness {
  layerIds: LayerId[];
  /** Those of the layers that the server has data for. */
  offeredIds: LayerId[];
  speciesIds: SpeciesId[];
  hasStaleText: boolean;
  /** Whether a refresh would help. False when the server has nothing better. */
  canImprove: boolean;
}

export function currentSituation(): Situation {
  const { surface } = layersState;
  return {
    ...currentSpeciesDefaults(),
    isPro: isPro(),
    surface,
    listed: oceanState.manifest.frames,
    servedIds: servedRegionIds(),
    now: currentTime(),
  };
}

export function useSituation(): Situation {
  const listed = useStore(oceanState, ({ manifest }) => manifest.frames);
  return {
    trips: useRecords("trips"),
    targetId: useTargetSpecies().id,
    isPro: useIsPro(),
    surface: useSurfaceField(),
    listed,
    servedIds: useServedRegionIds(),
    now: useNow(),
  };
}

/** The last hour that a set of score tiles covers. */
export function lastScoredHour({ savedAt }: ScoreSet): number {
  return startOfHour(forecastWindow(savedAt).end);
}

export function stalenessOf(pack: OfflinePack, situation: Situation): Staleness {
  const { isPro, surface, listed, servedIds, now } = situation;
  const { frames = [], scoreSets = [], forecastFetchedAt = null } = pack.contents ?? {};
  const [held, available] = [frames, packFrames(listed, pack.area, now)].map((some) =>
    wholeLayersOf(some, pack.area, servedIds),
  );
  const offered = new Set(available.map(({ layerId }) => layerId));
  const layerIds = PACK_LAYER_IDS.filter((id) => isPro || !LAYERS[id].isPremium).filter((id) => {
    const life = lifeOf(held, id);
    // A pack without sea temperature is worth a warning even when the server has none.
    return life ? life.agesOutAt < now : offered.has(id) || id === surface;
  });

  const current = scoreSets.filter((set) => lastScoredHour(set) >= now);
  const speciesIds = (isPro ? [] : speciesOf(pack, situation)).filter(
    (speciesId) => !current.some((set) => isScoredAlike(set, { speciesId, surface })),
  );
  const hasStaleText = forecastFetchedAt !== null && forecastFetchedAt + REPORT_KEEP_MS < now;
  const offeredIds = layerIds.filter((id) => offered.has(id));
  const canImprove = offeredIds.length > 0 || speciesIds.length > 0 || hasStaleText;
  return { layerIds, offeredIds, speciesIds, hasStaleText, canImprove };
}
