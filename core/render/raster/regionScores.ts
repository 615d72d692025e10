import { groupBy } from "es-toolkit/array";
import { type Bounds, centerOf } from "../../geo";
import { nearestRegion, type Region, regionsOver } from "../../geo/regions";
import { isInRange, type SpeciesId, stockIdOf } from "../../species";
import type { RasterView } from "./view";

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
  const middle = nearestRegion(centerOf(view.bounds));
  const scores = scoreAs(middle);
  const unlike = regionsOver(view.bounds).filter((region) => kindOf(region) !== kindOf(middle));
  for (const alike of Object.values(groupBy(unlike, kindOf))) {
    const theirs = scoreAs(alike[0]);
    for (const { bounds } of alike) copyWithin(bounds, view, theirs, scores);
  }
  return scores;
}

function copyWithin(bounds: Bounds, view: RasterView, from: Uint16Array, to: Uint16Array): void {
  const [left, right] = [bounds.west, bounds.east].map(
    (edge) => view.longitudes.filter((lon) => lon < edge).length,
  );
  view.latitudes.forEach((lat, y) => {
    const row = y * view.width;
    if (lat >= bounds.south && lat < bounds.north)
      to.set(from.subarray(row + left, row + right), row + left);
  });
}
