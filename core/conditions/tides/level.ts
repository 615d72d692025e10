import { z } from "zod";
import { lerp } from "../../util/math";
import { SLACK_MS, type TideExtreme, type TideTable } from "./table";

export const tidePhaseSchema = z.enum(["rising", "falling", "slack"]);
export type TidePhase = z.infer<typeof tidePhaseSchema>;

export interface TideLevel {
  heightM: number;
  phase: TidePhase;
  /** True if the height is estimated from the highs and lows alone. */
  isEstimated: boolean;
}

/** The tide at a time. Null before the table's first high or low and after its last. */
export function tideAt({ extremes, curve }: TideTable, time: number): TideLevel | null {
  const next = extremes.findIndex((extreme, index) => index > 0 && extreme.time >= time);
  if (next < 0 || time < extremes[0].time) return null;
  const [before, after] = [extremes[next - 1], extremes[next]];
  const heightM = curve ? heightOnCurve(curve, time) : heightBetween(before, after, time);
  if (heightM === null) return null;
  return { heightM, phase: phaseBetween(before, after, time), isEstimated: !curve };
}

function heightOnCurve({ start, stepMs, heightsM }: NonNullable<TideTable["curve"]>, time: number) {
  const steps = (time - start) / stepMs;
  if (steps < 0 || steps > heightsM.length - 1) return null;
  return lerp(heightsM[Math.floor(steps)], heightsM[Math.ceil(steps)], steps % 1);
}

/**
 * Estimates the height between a high and a low as half a cosine wave, which the mariner's rule of
 * twelfths approximates.
 */
function heightBetween(before: TideExtreme, after: TideExtreme, time: number): number {
  const share = (time - before.time) / (after.time - before.time);
  return lerp(before.heightM, after.heightM, (1 - Math.cos(Math.PI * share)) / 2);
}

function phaseBetween(before: TideExtreme, after: TideExtreme, time: number): TidePhase {
  if (Math.min(time - before.time, after.time - time) < SLACK_MS) return "slack";
  return after.heightM < before.heightM ? "falling" : "rising";
}
