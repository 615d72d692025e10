import { atStrength, decodeDrift, DRIFT_COUNT, tintOf } from "./drift";
import type { FlowField } from "./field";
import type { Flow } from "./flows";
import { crestMark, streakMark } from "./marks";

// These run on a phone's UI thread, in a runtime of their own. A worklet can call only other
// worklets, and captures them as it is defined, so each stands below those that it calls.

export const STEPS_PER_SECOND = 30;
/** Positions are written to a quarter of a point, which is finer than a phone's pixels. */
const PLACES_PER_POINT = 4;

/** Steps of the R2 sequence, which covers a plane evenly however many points are taken. */
const SOWING = { x: 0.7548776662, y: 0.569840291 };
/**
 * The random offset of a new particle, as a share of the screen: enough to hide the sequence's
 * rows.
 */
const SCATTER = 0.03;

/** One layer's particles. It changes in place, so it stays in the runtime that created it. */
export interface Swarm {
  flow: Flow;
  steps: number;
  births: number;
  xs: Float32Array;
  ys: Float32Array;
  /** How many colors tell the strengths apart. Each has its own paths. */
  tintCount: number;
  /** The latest steps' paths by tint, newest first. */
  history: string[][];
  // The fields below cache numbers as text, since converting them would be most of a step's work.
  xTexts: string[];
  yTexts: string[];
  /** The gait for each drift, made when a particle first meets it. */
  gaits: (Gait | null)[];
}

/** How a particle moves in one step of a drift, and its mark at each size. */
interface Gait {
  x: number;
  y: number;
  tint: number;
  marks: string[];
}

function placeTexts(prefix: string, points: number): string[] {
  "worklet";
  const length = Math.ceil(points * PLACES_PER_POINT);
  return Array.from({ length }, (_, place) => `${prefix}${place / PLACES_PER_POINT}`);
}

/**
 * Places a new particle by an even sequence. Chance alone would leave clumps and holes, which look
 * like stronger and weaker flow.
 */
function sow(swarm: Swarm, particle: number, width: number, height: number): void {
  "worklet";
  const birth = swarm.births++;
  swarm.xs[particle] = width * ((birth * SOWING.x + SCATTER * Math.random()) % 1);
  swarm.ys[particle] = height * ((birth * SOWING.y + SCATTER * Math.random()) % 1);
}

/** Creates a layer's particles, which suit any field of this size. */
export function createSwarm(
  flow: Flow,
  count: number,
  width: number,
  height: number,
  tintCount = 1,
): Swarm {
  "worklet";
  const swarm = {
    flow,
    steps: 0,
    births: 0,
    xs: new Float32Array(count),
    ys: new Float32Array(count),
    tintCount,
    history: new Array((flow.echoes - 1) * flow.echoSteps + 1).fill(new Array(tintCount).fill("")),
    xTexts: placeTexts("M", width),
    yTexts: placeTexts(" ", height),
    gaits: new Array(DRIFT_COUNT).fill(null),
  };
  for (let particle = 0; particle < count; particle++) sow(swarm, particle, width, height);
  return swarm;
}

function gaitOf({ flow, tintCount }: Swarm, code: number): Gait {
  "worklet";
  const drift = decodeDrift(code);
  const stride = atStrength(flow.speed, drift) / STEPS_PER_SECOND;
  const marks = new Array(flow.growthSteps + 1).fill("");
  return { x: drift.x * stride, y: drift.y * stride, tint: tintOf(drift, tintCount), marks };
}

function markOf(flow: Flow, code: number, size: number): string {
  "worklet";
  const drift = decodeDrift(code);
  return flow.crest
    ? crestMark(drift, (atStrength(flow.crest, drift) * size) / flow.growthSteps)
    : streakMark(drift, (atStrength(flow.speed, drift) * size) / STEPS_PER_SECOND);
}

/**
 * Draws each particle, then moves it. One in a gap stays hidden until its life ends, so that the
 * open water gets no more crowded.
 */
function drawAndMove(swarm: Swarm, field: FlowField): string[] {
  "worklet";
  const { flow, steps, xs, ys, xTexts, yTexts, gaits } = swarm;
  const { lifeSteps, growthSteps } = flow;
  const { width, height, cols, drifts } = field;
  const colsPerPoint = cols / width;
  const rowsPerPoint = field.rows / height;
  const count = xs.length;
  // Hermes appends to a long string in place, which is twice as fast as joining an array.
  const paths: string[] = new Array(swarm.tintCount).fill("");

  // Particles are born in turns, so those a lifetime apart in the list are always of one age.
  for (let first = 0; first < lifeSteps; first++) {
    const age = (steps + first) % lifeSteps;
    const stepsLeft = lifeSteps - age;
    const size = Math.min(growthSteps, steps, age, stepsLeft);
    // A streak ends by standing still while its tail catches up.
    const isMoving = flow.crest !== null || stepsLeft > growthSteps;

    for (let particle = first; particle < count; particle += lifeSteps) {
      if (age === 0) sow(swarm, particle, width, height);
      const x = xs[particle];
      const y = ys[particle];
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      const code = drifts[((y * rowsPerPoint) | 0) * cols + ((x * colsPerPoint) | 0)];
      if (!code) continue;
      const gait = gaits[code] || (gaits[code] = gaitOf(swarm, code));
      const mark = gait.marks[size] || (gait.marks[size] = markOf(flow, code, size));
      paths[gait.tint] +=
        xTexts[(x * PLACES_PER_POINT) | 0] + yTexts[(y * PLACES_PER_POINT) | 0] + mark;
      if (!isMoving) continue;
      xs[particle] = x + gait.x;
      ys[particle] = y + gait.y;
    }
  }
  return paths;
}

/**
 * Takes one step, and returns a path for each tint of each echo, newest first. An echo is the whole
 * of an earlier step, so a trail that curves and fades costs no more to compute than its head.
 */
export function advanceSwarm(swarm: Swarm, field: FlowField): string[] {
  "worklet";
  const { flow, history } = swarm;
  history.unshift(drawAndMove(swarm, field));
  history.pop();
  swarm.steps++;
  return history.filter((_, stepsAgo) => stepsAgo % flow.echoSteps === 0).flat();
}
