import { seaMask } from "@core/chart";
import type { LatLon } from "@core/geo";
import { geometryOver, type Grid } from "@core/geo/grid";
import { memoize } from "es-toolkit/function";
import { interpolate, KM_PER_LAT, KM_PER_LON } from "./shapes";
import { type Sheet, sheetAt } from "./sheets";

/** How far inland counts as mainland. Land narrower than twice this drives no upwelling. */
const INLAND_KM = 9;

export const seaOf = memoize(({ bounds, step }: Sheet) => seaMask(geometryOver(bounds, step)));

const fromMainland = memoize((sheet: Sheet) => {
  const fromSea = distancesTo(sheet, seaOf(sheet)).values;
  return distancesTo(
    sheet,
    seaOf(sheet).map((_, cell) => Number(fromSea[cell] >= INLAND_KM)),
  );
});

const fromAnyLand = memoize((sheet: Sheet) =>
  distancesTo(
    sheet,
    seaOf(sheet).map((isSea) => 1 - isSea),
  ),
);

/** Kilometers from the mainland's open coast; about zero in its bays. */
export function offshoreKm(point: LatLon, sheet = sheetAt(point)): number {
  return Math.max(0, interpolate(fromMainland(sheet), point) - INLAND_KM);
}

/** Kilometers from any shore, be it only a key's. */
export function shoreKm(point: LatLon, sheet = sheetAt(point)): number {
  return interpolate(fromAnyLand(sheet), point);
}

/** Kilometers to the nearest marked cell, by one sweep from each end of the sheet. */
export function distancesTo({ bounds, step }: Sheet, isMarked: Uint8Array): Grid {
  const geometry = geometryOver(bounds, step);
  const { rows, cols } = geometry;
  const [height, width] = [step * KM_PER_LAT, step * KM_PER_LON];
  const diagonal = Math.hypot(height, width);
  const km = new Float32Array(isMarked).map((marked) => (marked ? 0 : 1e4));
  for (let sweep = 0; sweep < 2; sweep++) {
    for (let row = 1; row < rows; row++) {
      for (let col = 0, cell = row * cols; col < cols; col++, cell++) {
        const left = col > 0 ? cell - 1 : cell;
        const right = col < cols - 1 ? cell + 1 : cell;
        const corner = Math.min(km[left - cols], km[right - cols]) + diagonal;
        km[cell] = Math.min(km[cell], km[left] + width, km[cell - cols] + height, corner);
      }
    }
    km.reverse();
  }
  return { ...geometry, values: km };
}
