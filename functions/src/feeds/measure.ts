import type { Bounds } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import type { LayerId } from "@core/ocean/layers";
import { expectGrid, expectTime } from "./checks";
import { type Dataset, slicesOf } from "./formats/dataset";
import { mapGrid } from "./formats/plane";
import { inLayerUnits } from "./units";

/** Which variable of a dataset feeds a layer. */
export interface MeasuredVariable {
  layerId: LayerId;
  variable: string;
  /** Its units, for a dataset whose replies name none. */
  impliedUnits?: string;
  /** The cell size, in degrees. */
  step: number;
  /** A second variable that says which cells to keep. */
  flag?: { variable: string; isGood(flag: number): boolean };
}

/**
 * Extracts a layer's grid from a reply. Throws unless the reply is for the requested box and time.
 */
export function measureOf(
  reply: Dataset,
  measure: MeasuredVariable,
  bounds: Bounds,
  time?: number,
): Grid {
  const { layerId, variable, step, flag, impliedUnits = "" } = measure;
  const [slice] = slicesOf(reply, variable);
  if (time !== undefined) expectTime(slice.time, time);
  const units = slice.units || impliedUnits;
  const grid = expectGrid(inLayerUnits(layerId, { ...slice, units }), bounds, step);
  if (!flag) return grid;
  const flags = slicesOf(reply, flag.variable)[0].grid.values;
  return mapGrid(grid, (value, cell) => (flag.isGood(flags[cell]) ? value : NaN));
}
