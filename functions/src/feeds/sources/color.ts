import type { Bounds } from "@core/geo";
import { HOUR_MS } from "@core/time";
import type { Host } from "../http";
import type { MeasuredVariable } from "../measure";
import type { GridSource } from "../observations";
import { erddapPasses } from "../servers/erddap";

type ColorVariable = Pick<MeasuredVariable, "layerId" | "variable">;

export const VIIRS_STEP = 0.0075;
/** The centers of the outer cells of CoastWatch's 750 m sector. */
const SECTOR: Bounds = { south: 0.00375, west: -142.38375, north: 59.99625, east: -52.39125 };
/**
 * The age at which the newest daily pass counts as late. A color layer is then within a day of
 * being empty.
 */
export const COLOR_LATE_MS = 48 * HOUR_MS;

/** One variable's daily passes over the sector, from the dataset of each satellite. */
export function viirsSources(
  host: Host,
  measure: ColorVariable,
  datasets: Record<"NOAA-21" | "NOAA-20", string>,
): GridSource[] {
  const axes = { hasAltitude: true, northFirst: true };
  return Object.entries(datasets).map(([satellite, dataset]) => ({
    id: `${satellite.toLowerCase()}-${measure.layerId}`,
    name: `${satellite} VIIRS`,
    list: erddapPasses({ ...measure, host, dataset, axes, step: VIIRS_STEP, extent: SECTOR }),
  }));
}

/** One variable's daily map of the world from Aqua MODIS, in 4 km cells. */
export function modisSource(host: Host, measure: ColorVariable, dataset: string): GridSource {
  return {
    id: `modis-${measure.layerId}`,
    name: "NASA Aqua MODIS",
    list: erddapPasses({ ...measure, host, dataset, step: 1 / 24, axes: { northFirst: true } }),
  };
}
