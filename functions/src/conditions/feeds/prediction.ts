import type { CurrentEvent } from "@core/conditions/tides";
import { MINUTE_MS, type Span } from "@core/time";
import { lerp } from "@core/util/math";
import type { TideHeights } from "@functions/conditions/services";
import type { ExtremeOffsets, HarmonicConstituent } from "@neaps/tide-predictor";
import { sortBy, uniqBy } from "es-toolkit/array";
import { round } from "es-toolkit/math";

/**
 * The step of a tide curve. A straight line between heights this far apart is within a centimeter
 * of the curve.
 */
export const CURVE_MINUTES = 15;
/** The step at which a current is searched for its slacks and maximums. */
const SEARCH_MINUTES = 6;

const toMinute = (time: number) => Math.round(time / MINUTE_MS) * MINUTE_MS;
const datesOf = ({ start, end }: Span) => ({ start: new Date(start), end: new Date(end) });

async function openPredictor(constituents: HarmonicConstituent[], mean: number) {
  // The package cannot be loaded with `require`.
  const { createTidePredictor } = await import("@neaps/tide-predictor");
  return createTidePredictor(constituents, { offset: mean });
}

/** Heights from harmonics. A subordinate station, which has `offsets`, gets only highs and lows. */
export async function predictHeights(
  constituents: HarmonicConstituent[],
  meanLevelM: number,
  span: Span,
  offsets?: ExtremeOffsets,
): Promise<TideHeights> {
  const predictor = await openPredictor(constituents, meanLevelM);
  const dates = datesOf(span);
  const extremes = predictor.getExtremesPrediction({ ...dates, offsets }).map((extreme) => ({
    kind: extreme.high ? ("high" as const) : ("low" as const),
    time: toMinute(extreme.time.getTime()),
    heightM: round(extreme.level, 3),
  }));
  if (offsets) return { extremes, curve: null };
  const points = predictor.getTimelinePrediction({ ...dates, timeFidelity: CURVE_MINUTES * 60 });
  const heightsM = points.map(({ level }) => round(level, 3));
  const start = points[0].time.getTime();
  return { extremes, curve: { start, stepMs: CURVE_MINUTES * MINUTE_MS, heightsM } };
}

/** A current's slacks and maximums, from harmonics in knots along the flood's direction. */
export async function predictCurrentEvents(
  constituents: HarmonicConstituent[],
  meanFlowKt: number,
  span: Span,
): Promise<CurrentEvent[]> {
  const predictor = await openPredictor(constituents, meanFlowKt);
  const points = predictor
    .getTimelinePrediction({ ...datesOf(span), timeFidelity: SEARCH_MINUTES * 60 })
    .map(({ time, level }) => ({ time: time.getTime(), knots: level }));
  const events: CurrentEvent[] = [];
  for (let index = 1; index < points.length - 1; index++) {
    const [before, point, after] = points.slice(index - 1, index + 2);
    if (point.knots > before.knots === point.knots >= after.knots) events.push(point);
    if (point.knots > 0 !== after.knots > 0) {
      const share = point.knots / (point.knots - after.knots);
      events.push({ time: lerp(point.time, after.time, share), knots: 0 });
    }
  }
  return tidyEvents(events);
}

/**
 * Events to the minute and the hundredth of a knot, in order of time. A subordinate station's offsets
 * can carry a weak maximum past its slack.
 */
export function tidyEvents(events: readonly CurrentEvent[]): CurrentEvent[] {
  const rounded = events.map(({ time, knots }) => ({
    time: toMinute(time),
    knots: round(knots, 2),
  }));
  return uniqBy(sortBy(rounded, ["time"]), ({ time }) => time);
}
