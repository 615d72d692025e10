import { type OceanReading, readOcean } from "@/ocean/reading";
import { currentTime } from "@/services";
import {
  createGridOpener,
  type GridRequest,
  type GridScope,
  type RasterView,
  readGrids,
  type ViewGrid,
} from "@core/render/raster";

/**
 * The size of the view grid cache: a heatmap's six grids and two more, at a phone's full and half
 * size.
 */
const MAX_GRID_BYTES = 8 * 1024 * 1024;

export const openViewGrids = createGridOpener(MAX_GRID_BYTES);

export async function readGrid(scope: GridScope, request: GridRequest): Promise<ViewGrid> {
  const [grid] = await readGrids(openViewGrids, scope, [request]);
  return grid;
}

/** `readOcean` for a view of the map. */
export function readView<Value>(
  view: RasterView,
  read: (scope: GridScope) => Promise<Value>,
): Promise<OceanReading<Value>> {
  return readOcean(view.bounds, (ocean, isOffline) =>
    read({ ocean, view, now: currentTime(), isOffline }),
  );
}
