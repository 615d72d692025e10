import { maxBy } from "es-toolkit/array";
import type { Bounds } from "../../geo";
import { buildGrid, type Geometry, type Grid } from "../../geo/grid";
import { type OceanSource, openSampler, type Sampler } from "./sampler";

/** The cells of a temperature grid: about one for every seven points of a picture on a phone. */
const GRID_SIZE = { cols: 56, rows: 30 };
/** How much of the estimate's water a satellite must have seen for its passes to be used. */
const LEAST_SEEN_SHARE = 0.8;

/** The sea's surface temperature over an area, in °C, with the source of most of its cells. */
export interface TemperatureGrid extends Grid {
  source: string;
  sourceTime: number;
  /** Whether it is the cloud-free estimate, and not what a satellite saw. */
  isEstimate: boolean;
}

/**
 * Reads a small grid of surface temperature for a picture. Under cloud it is the cloud-free
 * estimate, and never a mix of the two. The grid is null if neither has a value.
 */
export async function readTemperatureGrid(ocean: OceanSource, area: Bounds, time: number) {
  const span = { start: time, end: time };
  const fields = ["sst", "sstAnalysis"] as const;
  const sampler = await openSampler(ocean, { fields, area, span, now: time });
  const cells = cellsOver(area, GRID_SIZE);
  const [seen, estimated] = fields.map((field) => readField(sampler, field, cells, time));
  const { grid } = seen.count >= LEAST_SEEN_SHARE * estimated.count ? seen : estimated;
  return { grid, lacksTiles: sampler.unloaded.length > 0 };
}

/** So many rows and columns of cells that tile an area. */
export function cellsOver(area: Bounds, { rows, cols }: typeof GRID_SIZE): Geometry {
  const { south, west, north, east } = area;
  const [latStep, lonStep] = [(north - south) / rows, (east - west) / cols];
  return { south: south + latStep / 2, west: west + lonStep / 2, latStep, lonStep, rows, cols };
}

function readField(sampler: Sampler, field: "sst" | "sstAnalysis", cells: Geometry, time: number) {
  const sources = new Map<number, { source: string; sourceTime: number; count: number }>();
  let count = 0;
  const values = buildGrid(cells, (center) => {
    const { value, source, sourceTime } = sampler.sample(field, center, time);
    if (value === null || source === null || sourceTime === null) return NaN;
    if (!sources.has(sourceTime)) sources.set(sourceTime, { source, sourceTime, count: 0 });
    sources.get(sourceTime)!.count++;
    count++;
    return value;
  });
  const main = maxBy([...sources.values()], (one) => one.count);
  const grid: TemperatureGrid | null = main
    ? { ...values, source: main.source, sourceTime: main.sourceTime, isEstimate: field !== "sst" }
    : null;
  return { grid, count };
}
