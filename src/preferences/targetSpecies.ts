import { lastViewState, targetSpeciesState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { centerOf, type LatLon } from "@core/geo";
import { nearestRegion, type Region } from "@core/geo/regions";
import { defaultSpeciesId, resolveSpecies, type Species, type SpeciesId } from "@core/species";
import { useMyWater } from "./myWater";
import { homePort, useHomePort } from "./ports";

/** The region whose fish to offer: a place's or, with none, that of the middle of the map. */
export function useFishingRegion(place?: LatLon | null): Region {
  const inView = useStore(lastViewState, ({ bounds }) => bounds && nearestRegion(centerOf(bounds)));
  const port = useHomePort();
  return place ? nearestRegion(place) : (inView ?? nearestRegion(port));
}

/** The species chosen on the map, as it scores for this angler at a place, or else in view. */
export function useTargetSpecies(place?: LatLon | null): Species {
  const chosen = useStore(targetSpeciesState, ({ speciesId }) => speciesId);
  const usual = defaultSpeciesId(nearestRegion(useHomePort()));
  return resolveSpecies(chosen ?? usual, {
    region: useFishingRegion(place),
    myWater: useMyWater(),
  });
}

/** The chosen species, or else the home region's default. */
export function targetSpeciesId(): SpeciesId {
  return targetSpeciesState.speciesId ?? defaultSpeciesId(nearestRegion(homePort()));
}

export function chooseSpecies(speciesId: SpeciesId): void {
  targetSpeciesState.speciesId = speciesId;
}
