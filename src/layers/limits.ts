import type { LayerSettings } from "@/ocean/layerSettings";
import { layersState } from "@/services/storedStates";
import { displayUnit, formatNumber, type Units } from "@core/format/units";
import { WATER_COLORS } from "@core/ocean/waterColors";
import type { ValueRange, WaterLimit } from "@core/render/raster";
import type { Species } from "@core/species";
import { range as numbersFrom } from "es-toolkit/math";

/** What "Show only" keeps. Water has to be inside every limit that is set. */
export type Limits = Pick<LayerSettings, "surfaceRange" | "waterColor" | "depthRange">;

export type LimitedQuantity = "temperatureC" | "depthM";

/** The name of the panel that sets the limits, and of its button. */
export const SHOW_ONLY = "Show only";

export const NO_LIMITS: Limits = { surfaceRange: null, waterColor: null, depthRange: null };

/** The values that a limit can end at, in each unit. */
const STOPS: Record<Units["temperature" | "depth"], number[]> = {
  fahrenheit: numbersFrom(32, 94),
  celsius: numbersFrom(0, 69).map((halves) => halves / 2),
  fathoms: [0, 10, 20, 30, 40, 50, 60, 75, 100, 125, 150, 200, 300, 500, 1000, 1500, 3000],
  feet: [0, 60, 120, 180, 240, 300, 360, 450, 600, 750, 900, 1200, 1800, 3000, 6000, 9000, 18000],
  meters: [0, 20, 40, 60, 80, 100, 125, 150, 200, 250, 300, 400, 600, 1000, 2000, 3000, 6000],
};

export function stopsOf(quantity: LimitedQuantity, units: Units): number[] {
  return STOPS[quantity === "depthM" ? units.depth : units.temperature];
}

export function setLimits(limits: Partial<Limits>): void {
  Object.assign(layersState, limits);
}

/** The limits that are set, each with the field that it applies to. */
export function limitsOf(settings: LayerSettings): WaterLimit[] {
  const { surface, surfaceRange, waterColor, depthRange } = settings;
  const limits: (WaterLimit | null)[] = [
    surfaceRange && { field: surface, range: surfaceRange },
    waterColor && { field: "chlorophyll", range: WATER_COLORS[waterColor] },
    depthRange && { field: "depth", range: depthRange },
  ];
  return limits.filter((limit) => limit !== null);
}

/**
 * A species' own band: its temperature if it lives at the surface, and otherwise its depth, since
 * the surface says nothing of the water that it is in.
 */
export function speciesLimits(species: Species): Limits {
  const { habitat, prefTempMinC, prefTempMaxC, seabedDepthM } = species;
  return habitat !== "surface" && seabedDepthM?.fall
    ? { ...NO_LIMITS, depthRange: { low: seabedDepthM.rise[1], high: seabedDepthM.fall[0] } }
    : { ...NO_LIMITS, surfaceRange: { low: prefTempMinC, high: prefTempMaxC } };
}

/** A range's ends in the user's units, to the half degree Celsius or else the whole unit. */
export function limitEnds({ low, high }: ValueRange, quantity: LimitedQuantity, units: Units) {
  const step = quantity === "temperatureC" && units.temperature === "celsius" ? 0.5 : 1;
  const { fromStored } = displayUnit(quantity, units);
  return [low, high].map((end) => Math.round(fromStored(end) / step) * step);
}

/** "58–62 °F" */
export function describeLimitRange(
  range: ValueRange,
  quantity: LimitedQuantity,
  units: Units,
): string {
  const figures = limitEnds(range, quantity, units).map((end) =>
    formatNumber(end, end % 1 ? 1 : 0),
  );
  return `${figures.join("–")} ${displayUnit(quantity, units).symbol}`;
}

/** "58–62 °F, blue", or nothing when no limit is set. */
export function describeLimits({ surfaceRange, waterColor, depthRange }: Limits, units: Units) {
  return [
    surfaceRange && describeLimitRange(surfaceRange, "temperatureC", units),
    waterColor,
    depthRange && describeLimitRange(depthRange, "depthM", units),
  ]
    .filter(Boolean)
    .join(", ");
}
