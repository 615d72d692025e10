import type { ParticleDrift } from "./drift";

// Each mark is SVG path data that starts where the pen is, so one string serves at any position.

/** How far a crest's middle runs ahead of its ends, as a share of its width. */
const CREST_BOW = 0.17;
const ARROW_HEAD_PT = 4.5;

/** A move so far along the drift and so far to its right. */
function offset(drift: ParticleDrift, ahead: number, right: number): string {
  "worklet";
  const x = drift.x * ahead - drift.y * right;
  const y = drift.y * ahead + drift.x * right;
  return `${Math.round(10 * x) / 10} ${Math.round(10 * y) / 10}`;
}

/** A streak that runs back from the pen. */
export function streakMark(drift: ParticleDrift, length: number): string {
  "worklet";
  return `l${offset(drift, -length, 0)}`;
}

/** A crest that has its middle at the pen, and bows the way that it travels. */
export function crestMark(drift: ParticleDrift, width: number): string {
  "worklet";
  const bow = CREST_BOW * width;
  const control = offset(drift, 2 * bow, width / 2);
  return `m${offset(drift, -bow, -width / 2)}q${control} ${offset(drift, 0, width)}`;
}

/** An arrow that runs ahead from the pen. */
export function arrowMark(drift: ParticleDrift, length: number): string {
  const [back, side] = [ARROW_HEAD_PT, 0.7 * ARROW_HEAD_PT];
  const head = `m${offset(drift, -back, -side)}l${offset(drift, back, side)}l${offset(drift, -back, side)}`;
  return `l${offset(drift, length, 0)}${head}`;
}
