import { oceanOver } from "@/ocean";
import { currentTime } from "@/services";
import { connectionState } from "@/services/connection";
import { createGridOpener, type GridScope, type RasterView } from "@core/raster";

/** A heatmap's six grids and two more, on a phone, at full and at half size. */
const MAX_GRID_BYTES = 8 * 1024 * 1024;

export const openViewGrids = createGridOpener(MAX_GRID_BYTES);

export async function gridScope(view: RasterView): Promise<GridScope> {
  const ocean = await oceanOver(view.bounds);
  return { ocean, view, now: currentTime(), isOffline: !connectionState.isOnline };
}
