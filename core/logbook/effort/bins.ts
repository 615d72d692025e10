import { range } from "es-toolkit/math";
import { capitalize } from "es-toolkit/string";
import { DEFAULT_UNITS, displayUnit, type Quantity, type Units } from "../../format/units";
import { WATER_COLORS } from "../../ocean/waterColors";
import type { StintWater } from "../../records";
import { keysOf, tabulate } from "../../util/collections";

/** What fish and hours are sorted by: the water and the local hour. */
export type Circumstances = StintWater & { hour: number | null };
export type Circumstance = keyof Circumstances;

export const CIRCUMSTANCE_NAMES: Record<Circumstance, string> = {
  sst: "Temperature",
  chlorophyll: "Color",
  depthM: "Depth",
  breakDistanceKm: "Distance to a break",
  tidePhase: "Tide",
  hour: "Hour",
  solunarPhase: "Feeding period",
};
export const CIRCUMSTANCES = keysOf(CIRCUMSTANCE_NAMES);

// The edges are fixed, in the units shown, so that any two days or years can be compared.
const TEMPERATURE_EDGES = { fahrenheit: range(28, 102, 2), celsius: range(-2, 39) };
const DEPTH_EDGES = {
  fathoms: [10, 20, 30, 50, 100, 200, 500, 1000],
  feet: [25, 50, 100, 200, 300, 600, 1000, 3000, 6000],
  meters: [10, 20, 40, 60, 100, 200, 500, 1000, 2000],
};
const CHLOROPHYLL_EDGES = [
  0.1,
  0.2,
  0.3,
  WATER_COLORS.blue.high,
  0.6,
  WATER_COLORS.green.low,
  2,
  5,
];
const BREAK_EDGES_NM = [1, 2, 5];

/** A row of bins, numbered from 0. */
export interface Bins {
  count: number;
  /** The bin that a value falls in, or −1 for a gap. */
  indexOf(value: number | string | null): number;
  /** The name of a run of bins, both ends included. */
  labelOf(first: number, last: number): string;
  /** Where each bin but the last ends, in stored units. Bins of names have none. */
  edges: readonly number[];
}

export function binsOf(circumstance: Circumstance, units: Units): Bins {
  switch (circumstance) {
    case "sst":
      return roundBins("temperatureC", TEMPERATURE_EDGES[units.temperature], units);
    case "chlorophyll":
      return roundBins("chlorophyll", CHLOROPHYLL_EDGES, units);
    case "depthM":
      return roundBins("depthM", DEPTH_EDGES[units.depth], units);
    case "breakDistanceKm":
      return roundBins("shortDistanceKm", BREAK_EDGES_NM, units);
    case "tidePhase":
      return namedBins(["rising", "slack", "falling"]);
    case "solunarPhase":
      return namedBins(["major", "minor", "none"]);
    case "hour":
      return HOUR_BINS;
  }
}

/**
 * Lowers each reading of a premium layer to the start of its bin, which is all that a season needs.
 * These bins are the same in any units.
 */
export function roundPremiumWater(water: StintWater): StintWater {
  const rounded = tabulate(["chlorophyll", "breakDistanceKm"] as const, (name) => {
    const { indexOf, edges } = binsOf(name, DEFAULT_UNITS);
    return [0, ...edges][indexOf(water[name])] ?? null;
  });
  return { ...water, ...rounded };
}

/** How many of some ascending values are at or under a limit. */
export function countUpTo(ascending: readonly number[], limit: number): number {
  let low = 0;
  for (let high = ascending.length; low < high;) {
    const middle = (low + high) >> 1;
    if (ascending[middle] <= limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Bins between edges. A value counts as it is shown, so 59.96° lies in the bin from 60°. */
function roundBins(quantity: Quantity, edges: number[], units: Units): Bins {
  const { symbol, decimals, toStored } = displayUnit(quantity, units);
  const starts = edges.map((edge) => toStored(edge - 0.5 / 10 ** decimals));
  return {
    count: edges.length + 1,
    indexOf: (value) => (typeof value === "number" ? countUpTo(starts, value) : -1),
    labelOf(first, last) {
      if (first === 0) return `Under ${edges[last]} ${symbol}`;
      if (last === edges.length) return `Over ${edges[first - 1]} ${symbol}`;
      return `${edges[first - 1]}–${edges[last]} ${symbol}`;
    },
    edges: edges.map(toStored),
  };
}

function namedBins(names: string[]): Bins {
  return {
    count: names.length,
    indexOf: (value) => (typeof value === "string" ? names.indexOf(value) : -1),
    labelOf: (first, last) => capitalize(names.slice(first, last + 1).join(" or ")),
    edges: [],
  };
}

const onTheHour = (hour: number) => `${String(hour).padStart(2, "0")}:00`;

const HOUR_BINS: Bins = {
  count: 24,
  indexOf: (value) => (typeof value === "number" ? value : -1),
  labelOf: (first, last) => `${onTheHour(first)}–${onTheHour(last + 1)}`,
  edges: range(1, 24),
};
