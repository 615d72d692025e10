import type { FieldId } from "../../ocean/layers";
import { keysOf } from "../../util/collections";

/** A pair of values: one for a calm, and one for full strength. */
export type Spread = readonly [calm: number, full: number];

/** How a layer's values become moving marks. Lengths are in points. */
export interface Flow {
  strengthField: FieldId;
  directionField: FieldId;
  /** Whether the direction is where the flow comes from, as for wind and waves but not currents. */
  isNamedBySource: boolean;
  /** In points a second, at any zoom. */
  speed: Spread;
  /** The width of a crest that lies across the flow. With none, a particle leaves a streak. */
  crest: Spread | null;
  /** A particle is drawn where it is and where it was: this many times, this many steps apart. */
  echoes: number;
  echoSteps: number;
  /** How many steps a mark takes to reach its size. A streak is whole only if this is `echoSteps`. */
  growthSteps: number;
  lifeSteps: number;
  /** Square points of chart for each particle, when no other flow is on. */
  room: number;
}

/** How each flow is drawn, bottom layer first. */
export const FLOWS = {
  currents: {
    strengthField: "currentSpeed",
    directionField: "currentDirection",
    isNamedBySource: false,
    speed: [3, 60],
    crest: null,
    echoes: 4,
    echoSteps: 12,
    growthSteps: 12,
    lifeSteps: 150,
    room: 480,
  },
  swell: {
    strengthField: "swellHeight",
    directionField: "swellDirection",
    isNamedBySource: true,
    speed: [12, 20],
    crest: [16, 30],
    echoes: 3,
    echoSteps: 10,
    growthSteps: 16,
    lifeSteps: 120,
    room: 2600,
  },
  waves: {
    strengthField: "waveHeight",
    directionField: "waveDirection",
    isNamedBySource: true,
    speed: [12, 32],
    crest: [7, 18],
    echoes: 1,
    echoSteps: 1,
    growthSteps: 12,
    lifeSteps: 66,
    room: 820,
  },
  wind: {
    strengthField: "windSpeed",
    directionField: "windDirection",
    isNamedBySource: true,
    speed: [8, 120],
    crest: null,
    echoes: 4,
    echoSteps: 8,
    growthSteps: 8,
    lifeSteps: 84,
    room: 560,
  },
} satisfies Record<string, Flow>;

export type FlowId = keyof typeof FLOWS;

export const FLOW_IDS = keysOf(FLOWS);

/**
 * The colors of marks over another layer, for equal steps of strength, weakest first. They darken
 * in order, and none is a color of the water.
 */
export const FLOW_TINTS = ["#FFFFFF", "#C9A2FF", "#E0149E", "#2E0854"];

/** The limit on particles over all the layers, on any screen. */
export const MAX_PARTICLES = 2000;

/**
 * How many particles a layer gets. Each layer thins out as others join it, so that the chart still
 * shows.
 */
export function particleCount(flow: Flow, area: number, layerCount: number): number {
  return Math.floor(Math.min(area / flow.room / layerCount ** 0.7, MAX_PARTICLES / layerCount));
}
