import { z } from "zod";
import type { Bounds } from "../geo";
import { boundsOfGrid } from "../geo/grid";
import { cellsOver, type TemperatureGrid } from "../ocean/sampling/temperatureGrid";
import type { DayWater } from "../records/day";

const STEPS = 254;
/** How far an edge may be off, as a share of the picture. It is less than the picture's margin. */
const AREA_TOLERANCE = 0.06;

/** Packs a grid into about 2 kB, for the day's record. */
export function packDayWater(grid: TemperatureGrid): DayWater {
  const { rows, cols, values, source, sourceTime, isEstimate } = grid;
  const known = values.filter((value) => !Number.isNaN(value));
  const [lowC, highC] = [Math.min(...known), Math.max(...known)];
  const bytes = Uint8Array.from(values, (value) =>
    Number.isNaN(value) ? 0 : 1 + Math.round((STEPS * (value - lowC)) / (highC - lowC || 1)),
  );
  const [area, cells] = [boundsOfGrid(grid), z.util.uint8ArrayToBase64(bytes)];
  return { area, rows, cols, cells, lowC, highC, source, sourceTime, isEstimate };
}

export function unpackDayWater(water: DayWater): TemperatureGrid {
  const { area, cells, lowC, highC, source, sourceTime, isEstimate } = water;
  const values = Float32Array.from(z.util.base64ToUint8Array(cells), (byte) =>
    byte === 0 ? NaN : lowC + ((byte - 1) * (highC - lowC)) / STEPS,
  );
  return { ...cellsOver(area, water), values, source, sourceTime, isEstimate };
}

/** Whether kept water frames nearly the same area, so that one more catch does not replace it. */
export function framesArea({ area: kept }: DayWater, area: Bounds): boolean {
  const isNear = (edge: keyof Bounds, size: number) =>
    Math.abs(kept[edge] - area[edge]) <= AREA_TOLERANCE * size;
  const [width, height] = [area.east - area.west, area.north - area.south];
  return (
    isNear("west", width) &&
    isNear("east", width) &&
    isNear("south", height) &&
    isNear("north", height)
  );
}
