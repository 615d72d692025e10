import { displayUnit, type Quantity, type Units } from "@core/format/units";
import { centerOf } from "@core/geo";
import { nearestRegion, type Region } from "@core/geo/regions";
import type { Viewport } from "@core/geo/viewport";
import type { FieldId, SwitchId } from "@core/ocean/layers";
import type { Ramp, ValueRange } from "@core/render/raster";
import { clamp } from "@core/util/math";
import { scaleLinear } from "d3-scale";
import { interpolateRdBu, schemeBrBG, schemeRdYlBu, schemeSpectral } from "d3-scale-chromatic";

export type RegionScales = Region["scales"];

/** The scales of the region in the middle of a view. They color all of it, so that no seam shows. */
export const scalesInView = ({ bounds }: Viewport) => nearestRegion(centerOf(bounds)).scales;

/** How a layer's values become colors. */
export interface ColorScale {
  /** The field to draw, or the default one if the layer offers a choice. */
  field: FieldId;
  quantity: Quantity;
  ramp: Ramp;
  /** The values at the ramp's ends, in the stored unit. Without it, the colors fit the view. */
  range?: ValueRange | ((scales: RegionScales) => ValueRange);
  /** What the two ends mean, where their figures would not say. The legend then shows both. */
  endNames?: { low: string; high: string };
}

const reversed = (stops: readonly string[]) => [...stops].reverse();

// Wind, waves and currents are washes: nearly clear where it is calm, so the water shows through.
// They end in vivid colors rather than dark ones, which a night chart would swallow.
export const SCALES = {
  sst: { field: "sst", quantity: "temperatureC", ramp: reversed(schemeRdYlBu[11]) },
  subsurface: {
    field: "temperature30",
    quantity: "temperatureC",
    ramp: reversed(schemeSpectral[11]),
  },
  chlorophyll: {
    field: "chlorophyll",
    quantity: "chlorophyll",
    ramp: [
      "#2A1668",
      "#24308F",
      "#2563C9",
      "#3FA7DC",
      "#5CCBB0",
      "#7CC65A",
      "#D9DB4A",
      "#E89A32",
      "#9C4A1C",
    ],
    range: { low: 0.02, high: 20 },
  },
  clarity: {
    field: "clarity",
    quantity: "clarity",
    ramp: ["#1B49B0", "#2F8FDB", "#7FD0DE", "#BFE0B0", "#D8C07A", "#9A6B3A"],
    range: { low: 0.02, high: 1 },
  },
  hyperspectral: {
    field: "hyperspectral",
    quantity: "wavelength",
    ramp: ["#4A1580", "#4B36B8", "#2A6FE0", "#22B5DD", "#2CC79A", "#6CCB45", "#D3D63A"],
    range: { low: 430, high: 560 },
  },
  salinity: {
    field: "salinity",
    quantity: "salinity",
    ramp: schemeBrBG[9],
    range: (scales: RegionScales) => scales.salinity,
  },
  seaHeight: {
    field: "seaHeight",
    quantity: "seaHeightM",
    // The colors change fastest near the middle, so that a small eddy shows beside a large one. They
    // stop short of the darkest, over which lines and labels would not show.
    ramp: [0.9, 0.84, 0.77, 0.67, 0.5, 0.33, 0.23, 0.16, 0.1].map(interpolateRdBu),
    // The region's survey gives the range. This one lasts only until that has been read.
    range: { low: -0.3, high: 0.3 },
    endNames: { low: "Cold", high: "Warm" },
  },
  depth: {
    field: "depth",
    quantity: "depthM",
    ramp: [
      "#FBF3C0",
      "#C4F2D0",
      "#7FDDE0",
      "#58BFE4",
      "#47A2DF",
      "#3B88D5",
      "#3272C9",
      "#2B60B8",
      "#254FA2",
      "#1E3F88",
    ],
  },
  wind: {
    field: "windSpeed",
    quantity: "speedKt",
    ramp: ["#8FA6E00D", "#6F7FDB38", "#8A4FE099", "#C72BB5E6", "#F01F5A"],
    range: { low: 0, high: 40 },
  },
  waves: {
    field: "waveHeight",
    quantity: "waveM",
    ramp: ["#6FD3E00D", "#2A9BD159", "#2763E6BF", "#7B36E0F2", "#DB24B0"],
    range: { low: 0, high: 5 },
  },
  swell: {
    field: "swellHeight",
    quantity: "waveM",
    ramp: ["#F2A9C80D", "#E06FAE59", "#D13A9CBF", "#A02BD1F2", "#5B35F0"],
    range: { low: 0, high: 5 },
  },
  currents: {
    field: "currentSpeed",
    quantity: "currentKt",
    ramp: ["#7FE0C80D", "#25B09B80", "#0A93ABD9", "#146BD6", "#3F3DE6"],
    range: (scales: RegionScales) => scales.currents,
  },
  radar: {
    field: "radar",
    quantity: "reflectivity",
    // No echo is clear. An alpha of exactly 0 would make d3 drop the color that it fades from.
    ramp: ["#7BD88F01", "#5CCB7380", "#1E9E46CC", "#F5DC2A", "#F5871F", "#DB1F26", "#C224C9"],
    range: { low: 5, high: 65 },
  },
} satisfies Partial<Record<SwitchId, ColorScale>>;

export type ScaleId = keyof typeof SCALES;

export const isScaled = (id: string): id is ScaleId => id in SCALES;

/** The values at the ends of a layer's colors in a region. Undefined if they fit the view. */
export function fixedRange(id: ScaleId, scales: RegionScales): ValueRange | undefined {
  const { range }: ColorScale = SCALES[id];
  return typeof range === "function" ? range(scales) : range;
}

/**
 * The colors for FishScore 0 to 100. They change most above 50, where most fishable water scores.
 */
export const HEATMAP_RAMP = [
  "#E8EDF5",
  "#DFE7F2",
  "#D3DFEF",
  "#C3D6EC",
  "#B0CDE8",
  "#A9D3DD",
  "#EEF0B4",
  "#C6E288",
  "#7CC768",
  "#2B9E55",
  "#056039",
];

export const MATCH_RAMP = [
  "#8E9BB8",
  "#8590B8",
  "#8279B5",
  "#9663B0",
  "#C4549B",
  "#EE6F6E",
  "#FDA94F",
  "#FFE95C",
];

/** The narrowest fitted range, in the stored unit. A narrower one would color noise. */
const LEAST_SPANS: Partial<Record<Quantity, number>> = {
  temperatureC: 1,
  depthM: 8,
  salinity: 0.5,
};
/** About how many round steps a fitted range is cut into. Each end moves to the nearest. */
const FITTED_STEPS = 12;

/** Rounds a range in the user's units, so that the legend is exact and a small pan changes no color. */
export function roundRange(range: ValueRange, quantity: Quantity, units: Units): ValueRange {
  const { fromStored, toStored, decimals } = displayUnit(quantity, units);
  const lacking = Math.max(0, (LEAST_SPANS[quantity] ?? 0) - (range.high - range.low));
  const least = quantity === "depthM" ? 0 : -Infinity;
  const ends = [Math.max(least, range.low - lacking / 2), range.high + lacking / 2].map(fromStored);
  const [first, second] = scaleLinear(ends, [0, 1]).ticks(FITTED_STEPS);
  const [low, high] = ends.map((end) => {
    // Never so coarse that an end loses its second figure.
    const coarsest = Math.max(1, 10 ** (Math.floor(Math.log10(Math.abs(end))) - 1));
    const step = clamp(second - first, 10 ** -decimals, coarsest);
    return toStored(Math.round(end / step) * step);
  });
  return { low, high };
}
