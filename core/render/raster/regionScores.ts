import { groupBy } from "es-toolkit/array";
import { centerOf } from "../../geo";
import { nearestRegion, type Region, regionsOver } from "../../geo/regions";
import { copyShared } from "../../ocean/tiles/blocks";
import { isInRange, type SpeciesId, stockIdOf } from "../../species";
import { cutOut, patchWithin, wholeOf } from "./patches";
import type { RasterView } from "./view";

export function middleRegionOf(view: RasterView): Region {
  return nearestRegion(centerOf(view.wholeBounds ?? view.bounds));
}

/**
 * Scores a view as the region at its middle would, and again for any region in it where the species
 * has another band or is out of its range.
 */
export function scoreByRegion(
  view: RasterView,
  id: SpeciesId,
  scoreAs: (region: Region) => Uint16Array,
): Uint16Array {
  const kindOf = (region: Region) => (isInRange(id, region) ? stockIdOf(id, region) : "");
  const middle = middleRegionOf(view);
  const scores = scoreAs(middle);
  const unlike = regionsOver(view.bounds).filter((region) => kindOf(region) !== kindOf(middle));
  for (const alike of Object.values(groupBy(unlike, kindOf))) {
    const theirs = scoreAs(alike[0]);
    for (const { bounds } of alike) {
      const patch = patchWithin(view, bounds);
      copyShared(patch, cutOut(wholeOf(view), theirs, patch), wholeOf(view), scores);
    }
  }
  return scores;
}
