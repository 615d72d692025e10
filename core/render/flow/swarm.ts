import { atStrength, decodeDrift, DRIFT_COUNT, tintOf } from "./drift";
import type { FlowField } from "./field";
import type { Flow } from "./flows";
import { crestMark, streakMark } from "./marks";

// These run on a phone's UI thread, in a runtime of their own. A worklet can call only other
// worklets, and captures them as it is defined, so each stands below those that it calls.

export const STEPS_PER_SECOND = 30;
/** Positions count in places of a quarter point, which are finer than a phone's pixels. */
export const PLACES_PER_POINT = 4;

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
  /** The mark of each size for each drift, made when a particle first needs it. */
  marks: string[][];
  // A step's move and the tint, for each drift that has a mark. Flat tables stay in the processor's
  // cache, which an object for each drift does not.
  xSteps: Float32Array;
  ySteps: Float32Array;
  tints: Uint8Array;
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
  swarm.xs[particle] =
    PLACES_PER_POINT * width * ((birth * SOWING.x + SCATTER * Math.random()) % 1);
  swarm.ys[particle] =
    PLACES_PER_POINT * height * ((birth * SOWING.y + SCATTER * Math.random()) % 1);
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
    marks: [],
    xSteps: new Float32Array(DRIFT_COUNT),
    ySteps: new Float32Array(DRIFT_COUNT),
    tints: new Uint8Array(DRIFT_COUNT),
  };
  for (let particle = 0; particle < count; particle++) sow(swarm, particle, width, height);
  return swarm;
}

/** Fills in the swarm's tables for a drift, and gives its mark of one size. */
function learnDrift(swarm: Swarm, code: number, size: number): string {
  "worklet";
  const { flow } = swarm;
  const drift = decodeDrift(code);
  const stride = atStrength(flow.speed, drift) / STEPS_PER_SECOND;
  swarm.xSteps[code] = drift.x * stride * PLACES_PER_POINT;
  swarm.ySteps[code] = drift.y * stride * PLACES_PER_POINT;
  swarm.tints[code] = tintOf(drift, swarm.tintCount);
  return (swarm.marks[size][code] = flow.crest
    ? crestMark(drift, (atStrength(flow.crest, drift) * size) / flow.growthSteps)
    : streakMark(drift, stride * size));
}

/**
 * Draws each particle, then moves it. One in a gap stays hidden until its life ends, so that the
 * open water gets no more crowded.
 */
function drawAndMove(swarm: Swarm, field: FlowField): string[] {
  "worklet";
  const { flow, steps, xs, ys, xTexts, yTexts, xSteps, ySteps, tints } = swarm;
  const { lifeSteps, growthSteps } = flow;
  const { width, height, cols, drifts } = field;
  const right = width * PLACES_PER_POINT;
  const bottom = height * PLACES_PER_POINT;
  const colsPerPlace = cols / right;
  const rowsPerPlace = field.rows / bottom;
  const count = xs.length;
  // Hermes appends to a long string in place, which is twice as fast as joining an array.
  const paths: string[] = new Array(swarm.tintCount).fill("");

  // Particles are born in turns, so those a lifetime apart in the list are always of one age.
  for (let first = 0; first < lifeSteps; first++) {
    const age = (steps + first) % lifeSteps;
    const stepsLeft = lifeSteps - age;
    const size = Math.min(growthSteps, steps, age, stepsLeft);
    const marks = swarm.marks[size] || (swarm.marks[size] = new Array(DRIFT_COUNT).fill(""));
    // A streak ends by standing still while its tail catches up.
    const isMoving = flow.crest !== null || stepsLeft > growthSteps;

    for (let particle = first; particle < count; particle += lifeSteps) {
      if (age === 0) sow(swarm, particle, width, height);
      const x = xs[particle];
      const y = ys[particle];
      if (x < 0 || y < 0 || x >= right || y >= bottom) continue;
      const code = drifts[((y * rowsPerPlace) | 0) * cols + ((x * colsPerPlace) | 0)];
      if (!code) continue;
      const mark = marks[code] || learnDrift(swarm, code, size);
      paths[tints[code]] += xTexts[x | 0] + yTexts[y | 0] + mark;
      if (!isMoving) continue;
      xs[particle] = x + xSteps[code];
      ys[particle] = y + ySteps[code];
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
