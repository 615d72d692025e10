import { bearingOfVector } from "../../geo";
import { DAY_MS, HOUR_MS, MINUTE_MS, type Span, startOfHour } from "../../time";
import { lerp, RADIANS_PER_DEGREE } from "../../util/math";
import { type Band, dequantize, isOutlookLayer, type LayerId, LAYERS } from "../layers";
import type { Frame, GridFrame } from "../tiles";

export const PAST_HOURS = 24;
export const FORECAST_HOURS = 72;
/** How many days the outlook of wind and waves reaches, today included. */
export const WEEK_DAYS = 7;
export const PASS_LIFETIME_MS = 72 * HOUR_MS;
/** A radar scan older than this no longer describes the present. */
export const LIVE_LIFETIME_MS = 20 * MINUTE_MS;

export function forecastWindow(now: number): Span {
  return { start: startOfHour(now) - PAST_HOURS * HOUR_MS, end: now + FORECAST_HOURS * HOUR_MS };
}

/** The forecast's window together with the outlook that follows it. */
export function weekWindow(now: number): Span {
  return { ...forecastWindow(now), end: now + WEEK_DAYS * DAY_MS };
}

/** Whether a pass is recent enough to use. It ages from now, wherever the time slider stands. */
export function isPassCurrent(passTime: number, now: number): boolean {
  return passTime <= now && now - passTime <= PASS_LIFETIME_MS;
}

/**
 * The frames that answer for a layer at a time, best first: one per region, except that a region
 * with no mosaic, as in history, offers each of its current passes.
 */
export function framesAt(
  frames: readonly Frame[],
  layerId: LayerId,
  time: number,
  now: number,
): GridFrame[] {
  const valid = frames
    .filter((frame): frame is GridFrame => frame.layerId === layerId && frame.form !== "features")
    .filter((frame) => isValidAt(frame, time, now))
    .sort((a, b) => b.sourceTime - a.sourceTime);

  const isSatellite = LAYERS[layerId].kind === "satellite";
  const leading = isSatellite ? valid.filter(({ form }) => form === "mosaic") : valid;
  return valid.filter(
    (frame) => frame === (leading.find(({ regionId }) => regionId === frame.regionId) ?? frame),
  );
}

function isValidAt(frame: GridFrame, time: number, now: number): boolean {
  if (frame.form === "mosaic") return frame.passes.some((pass) => isPassCurrent(pass.time, now));
  const first = frame.times[0];
  const last = frame.times[frame.times.length - 1];
  switch (LAYERS[frame.layerId].kind) {
    case "static":
      return true;
    case "satellite":
      return isPassCurrent(first, now);
    case "live":
      return first <= time && time - first <= LIVE_LIFETIME_MS;
    case "forecast": {
      const { start, end } = (isOutlookLayer(frame.layerId) ? weekWindow : forecastWindow)(now);
      return time >= Math.max(first, start) && time <= Math.min(last, end);
    }
  }
}

/** When the last of a frame becomes a gap. */
export function agesOutAt(frame: Frame): number {
  const { kind } = LAYERS[frame.layerId];
  if (kind === "static") return Infinity;
  if (kind === "forecast" && frame.form === "steps") return frame.times[frame.times.length - 1];
  return frame.sourceTime + (kind === "live" ? LIVE_LIFETIME_MS : PASS_LIFETIME_MS);
}

/** The two steps around a time, and the share of the way from one to the other. */
export interface StepBlend {
  before: number;
  after: number;
  share: number;
}

/**
 * The steps to blend for a time, in a frame that `framesAt` chose for it. Only a forecast has more
 * than one step.
 */
export function stepsAround(frame: GridFrame, time: number): StepBlend {
  if (frame.form === "mosaic" || frame.times.length === 1) return { before: 0, after: 0, share: 0 };
  const { times } = frame;
  let after = 0;
  while (times[after] < time) after++;
  if (times[after] === time) return { before: after, after, share: 0 };
  const before = after - 1;
  return { before, after, share: (time - times[before]) / (times[after] - times[before]) };
}

/** A band's value part of the way between two steps. A gap at either end is a gap. */
export function blendCodes(band: Band, before: number, after: number, share: number): number {
  const from = dequantize(band, before);
  if (share === 0) return from;
  const to = dequantize(band, after);
  if (band.scale !== "compass") return lerp(from, to, share);
  const [a, b] = [from * RADIANS_PER_DEGREE, to * RADIANS_PER_DEGREE];
  return bearingOfVector(
    lerp(Math.sin(a), Math.sin(b), share),
    lerp(Math.cos(a), Math.cos(b), share),
  );
}
