import { PORTS } from "@core/chart";
import { MINUTE_MS } from "@core/time";
import type { TideFeed } from "@functions/conditions/services";

const STEP_MS = 15 * MINUTE_MS;
const MEAN_LEVEL_M = 1.4;

/** Round numbers for the mixed tide of the Northwest coast, not any station's own. */
const CONSTITUENTS = [
  { name: "M2", amplitude: 0.95, phase: 235 },
  { name: "S2", amplitude: 0.26, phase: 265 },
  { name: "N2", amplitude: 0.2, phase: 210 },
  { name: "K1", amplitude: 0.43, phase: 240 },
  { name: "O1", amplitude: 0.27, phase: 225 },
  { name: "P1", amplitude: 0.13, phase: 237 },
];

const toMillimeters = (meters: number) => Math.round(meters * 1000) / 1000;

export const predictSampleTides: TideFeed["predict"] = async ({ id, hasCurve }, span) => {
  // The package cannot be loaded with `require`.
  const { createTidePredictor } = await import("@neaps/tide-predictor");
  // The tide runs north along the coast, so each station's comes a little later.
  const lag = 3 * (PORTS.find((port) => port.noaaStationId === id)!.lat - 46);
  const predictor = createTidePredictor(
    CONSTITUENTS.map((constituent) => ({ ...constituent, phase: constituent.phase + lag })),
    { offset: MEAN_LEVEL_M },
  );
  const dates = { start: new Date(span.start), end: new Date(span.end) };
  const extremes = predictor.getExtremesPrediction(dates).map(({ high, time, level }) => ({
    kind: high ? ("high" as const) : ("low" as const),
    time: Math.round(time.getTime() / MINUTE_MS) * MINUTE_MS,
    heightM: toMillimeters(level),
  }));
  if (!hasCurve) return { extremes, curve: null };

  const points = predictor.getTimelinePrediction({ ...dates, timeFidelity: STEP_MS / 1000 });
  const heightsM = points.map(({ level }) => toMillimeters(level));
  return { extremes, curve: { start: points[0].time.getTime(), stepMs: STEP_MS, heightsM } };
};
