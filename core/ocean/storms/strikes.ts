import { boundsContain } from "../../geo";
import type { Viewport } from "../../geo/viewport";
import { MINUTE_MS } from "../../time";
import type { Strike } from "../tiles";

/** A strike fades a step as it passes each of these ages, and is gone after the last. */
export const FADE_MINUTES = [5, 10, 20, 30];
export const LIGHTNING_WINDOW_MS = FADE_MINUTES[FADE_MINUTES.length - 1] * MINUTE_MS;

/** The limit on strikes drawn, since each is a native marker. */
export const MAX_STRIKES_IN_VIEW = 60;
const LEAST_SQUARE_PT = 12;
/** The ratio of latitude to longitude that looks square on the chart in the middle latitudes. */
const SQUARE_LAT_PER_LON = 0.75;

export function recentStrikes(strikes: readonly Strike[], now: number): Strike[] {
  return strikes.filter(({ time }) => now - time <= LIGHTNING_WINDOW_MS);
}

/** How far a recent strike has faded, as an index into `FADE_MINUTES`. */
export function fadeOf({ time }: Strike, now: number): number {
  return FADE_MINUTES.findIndex((minutes) => now - time <= minutes * MINUTE_MS);
}

/**
 * The newest strike in each square of the view. The squares grow until few enough are left, so a
 * busy storm never hides a lone strike elsewhere. They are fixed to the earth, so a pan moves none.
 */
export function strikesInView(strikes: readonly Strike[], { bounds, width }: Viewport): Strike[] {
  let degrees = 2 ** Math.ceil(Math.log2((LEAST_SQUARE_PT * (bounds.east - bounds.west)) / width));
  let kept = strikes.filter((strike) => boundsContain(bounds, strike));
  do {
    kept = newestPerSquare(kept, degrees);
    degrees *= 2;
  } while (kept.length > MAX_STRIKES_IN_VIEW);
  return kept;
}

function newestPerSquare(strikes: readonly Strike[], lonStep: number): Strike[] {
  const latStep = lonStep * SQUARE_LAT_PER_LON;
  const cols = Math.ceil(360 / lonStep);
  const newest = new Map<number, Strike>();
  for (const strike of strikes) {
    const square = Math.floor(strike.lat / latStep) * cols + Math.floor(strike.lon / lonStep);
    if (strike.time >= (newest.get(square)?.time ?? 0)) newest.set(square, strike);
  }
  return [...newest.values()];
}
