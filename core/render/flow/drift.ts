import { RADIANS_PER_DEGREE } from "../../util/math";
import type { Spread } from "./flows";

// A drift is a heading and a strength in one small number, so that all that follows from the two
// can be looked up. As in every grid, 0 is a gap.
const HEADINGS = 120;
const DEGREES_PER_HEADING = 360 / HEADINGS;
const STRENGTH_STEPS = 32;

export const DRIFT_COUNT = 1 + HEADINGS * (STRENGTH_STEPS + 1);

export interface ParticleDrift {
  /** A unit vector on the screen, where y grows southward. */
  x: number;
  y: number;
  /** From 0 to 1. */
  strength: number;
}

export function encodeDrift(toward: number, strength: number): number {
  const heading = Math.round(toward / DEGREES_PER_HEADING) % HEADINGS;
  return 1 + heading + HEADINGS * Math.round(Math.min(1, strength) * STRENGTH_STEPS);
}

export function decodeDrift(code: number): ParticleDrift {
  "worklet";
  const radians = ((code - 1) % HEADINGS) * DEGREES_PER_HEADING * RADIANS_PER_DEGREE;
  const strength = Math.floor((code - 1) / HEADINGS) / STRENGTH_STEPS;
  return { x: Math.sin(radians), y: -Math.cos(radians), strength };
}

export function atStrength(spread: Spread, drift: ParticleDrift): number {
  "worklet";
  return spread[0] + (spread[1] - spread[0]) * drift.strength;
}

/** Which of so many equal steps of strength a drift falls in, counted from 0. */
export function tintOf(drift: ParticleDrift, tintCount: number): number {
  "worklet";
  return Math.min(tintCount - 1, Math.floor(drift.strength * tintCount));
}
