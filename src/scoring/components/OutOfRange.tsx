import { chooseSpecies, useFishingRegion, useTargetSpecies } from "@/preferences/targetSpecies";
import { Notice } from "@/ui/Notice";
import type { LatLon } from "@core/geo";
import { defaultSpeciesId, describeOutOfRange, speciesName } from "@core/species";

/** Says that the chosen species has no score at a place, or else in view, and offers the region's own. */
export function OutOfRange({ place }: { place?: LatLon }) {
  const region = useFishingRegion(place);
  const usual = defaultSpeciesId(region);
  return (
    <Notice
      tone="info"
      lead={`${describeOutOfRange(useTargetSpecies(place))}.`}
      action={{ label: speciesName(usual, region), onPress: () => chooseSpecies(usual) }}
    >
      Choose a local fish.
    </Notice>
  );
}
