import type { Bounds, LatLon } from "@core/geo";
import { geometryOver, type Grid } from "@core/geo/grid";
import { withoutLand } from "@functions/feeds/landMask";

/** One grid for each number that a cell yields. No time is spent on land, which stays a gap. */
export function survey(bounds: Bounds, step: number, valuesAt: (at: LatLon) => number[]): Grid[] {
  const geometry = geometryOver(bounds, step);
  const { south, west, rows, cols } = geometry;
  const sea = withoutLand({ ...geometry, values: new Float32Array(rows * cols) }).values;

  const planes: Float32Array[] = [];
  for (let row = 0, cell = 0; row < rows; row++) {
    for (let col = 0; col < cols; col++, cell++) {
      if (Number.isNaN(sea[cell])) continue;
      const values = valuesAt({ lat: south + row * step, lon: west + col * step });
      for (let at = 0; at < values.length; at++) (planes[at] ??= sea.slice())[cell] = values[at];
    }
  }
  return planes.map((values) => ({ ...geometry, values }));
}

export function gridAtSea(bounds: Bounds, step: number, valueAt: (at: LatLon) => number): Grid {
  return survey(bounds, step, (at) => [valueAt(at)])[0];
}
