import type { LayerId } from "@core/ocean/layers";
import { HOUR_MS } from "@core/time";
import type { Host } from "../http";
import type { GridSource } from "../observations";
import { erddapPasses } from "../servers/erddap";

export const VIIRS_STEP = 0.0075;
/**
 * The age at which the newest daily pass counts as late. A color layer is then within a day of
 * being empty.
 */
export const VIIRS_LATE_MS = 48 * HOUR_MS;

/** One variable's daily passes, from the dataset of each satellite. */
export function viirsSources(
  host: Host,
  measure: { layerId: LayerId; variable: string },
  datasets: Record<"NOAA-21" | "NOAA-20", string>,
): GridSource[] {
  const axes = { hasAltitude: true, northFirst: true };
  return Object.entries(datasets).map(([satellite, dataset]) => ({
    id: `${satellite.toLowerCase()}-${measure.layerId}`,
    name: `${satellite} VIIRS`,
    list: erddapPasses({ ...measure, host, dataset, axes, step: VIIRS_STEP }),
  }));
}
