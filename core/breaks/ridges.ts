import { sumBy } from "es-toolkit/math";
import type { LatLon } from "../geo";
import { cellCenter } from "../geo/grid";
import { lerp } from "../util/math";
import { cellHeightKm, cellWidthKm } from "./cells";
import { BLIND_CELLS, type Gradient } from "./gradient";

export interface Ridge {
  cells: number[];
  /** Where the gradient peaks in each of those cells. */
  points: LatLon[];
  meanGradient: number;
}

const NEIGHBORS = [-1, 0, 1]
  .flatMap((up) => [-1, 0, 1].map((right) => ({ up, right })))
  .filter(({ up, right }) => up !== 0 || right !== 0);

/** The cosine of the sharpest turn from one cell to the next. */
const LEAST_ALIGNMENT = 0.3;

/** Canny's method: lines of steepest change that reach `start` somewhere and run on down to `follow`. */
export function traceRidges(gradient: Gradient, start: number, follow: number): Ridge[] {
  const { size } = gradient;
  const crests = findCrests(gradient, follow);
  const unused = new Set(crests.keys());
  const seeds = [...unused].filter((cell) => size[cell] >= start).sort((a, b) => size[b] - size[a]);

  return seeds.flatMap((seed) => {
    if (!unused.delete(seed)) return [];
    const behind = walk(gradient, unused, seed, -1).reverse();
    const cells = [...behind, seed, ...walk(gradient, unused, seed, 1)];
    return {
      cells,
      points: cells.map((cell) => crests.get(cell)!),
      meanGradient: sumBy(cells, (cell) => size[cell]) / cells.length,
    };
  });
}

/**
 * Finds the cells whose gradient is steeper than on both sides, each with the position of its peak.
 */
function findCrests(gradient: Gradient, least: number): Map<number, LatLon> {
  const { rows, cols, smooth, east, north, size } = gradient;
  const crests = new Map<number, LatLon>();
  for (let row = 0; row < rows; row++) {
    const aspect = cellWidthKm(gradient, row) / cellHeightKm(gradient);
    for (let col = 0, cell = row * cols; col < cols; col++, cell++) {
      if (!(size[cell] >= least)) continue;
      const longer = Math.max(Math.abs(north[cell] * aspect), Math.abs(east[cell]));
      const up = (north[cell] * aspect) / longer;
      const right = east[cell] / longer;
      // A line may run up to cloud or land, but not along it, where their fringe looks like a front.
      const across = Math.round(BLIND_CELLS * up) * cols + Math.round(BLIND_CELLS * right);
      if (Number.isNaN(smooth[cell + across] - smooth[cell - across])) continue;
      const fallAhead = size[cell] - sizeBeside(gradient, cell, up, right);
      const fallBehind = size[cell] - sizeBeside(gradient, cell, -up, -right);
      if (!(fallAhead >= 0 && fallBehind > 0)) continue;
      const peak = (fallBehind - fallAhead) / (fallBehind + fallAhead) / 2;
      crests.set(cell, cellCenter(gradient, row + peak * up, col + peak * right));
    }
  }
  return crests;
}

/**
 * The gradient one cell away in a direction: between the two neighbors that lie nearest to it or,
 * beside a gap, at the nearer one.
 */
function sizeBeside({ size, cols }: Gradient, cell: number, up: number, right: number): number {
  const [vertical, horizontal] = [Math.sign(up) * cols, Math.sign(right)];
  const straight = Math.abs(up) > Math.abs(right) ? vertical : horizontal;
  const slant = Math.min(Math.abs(up), Math.abs(right));
  const [side, corner] = [size[cell + straight], size[cell + vertical + horizontal]];
  if (Number.isNaN(side + corner)) return slant < 0.5 ? side : corner;
  return lerp(side, corner, slant);
}

/** Follows a ridge from crest to crest in one direction, keeping its high side on the same hand. */
function walk(gradient: Gradient, unused: Set<number>, from: number, sense: 1 | -1): number[] {
  const { cols, east, north, size } = gradient;
  const aspect = cellWidthKm(gradient, from / cols) / cellHeightKm(gradient);

  function nextAfter(cell: number): number | null {
    let best = { cell: null as number | null, alignment: LEAST_ALIGNMENT };
    for (const { up, right } of NEIGHBORS) {
      const next = cell + up * cols + right;
      if (!unused.has(next) || east[cell] * east[next] + north[cell] * north[next] <= 0) continue;
      const along = sense * (up * east[cell] - right * aspect * north[cell]);
      const alignment = along / (size[cell] * Math.hypot(up, right * aspect));
      if (alignment > best.alignment) best = { cell: next, alignment };
    }
    return best.cell;
  }

  const cells = [];
  for (let cell = nextAfter(from); cell !== null; cell = nextAfter(cell)) {
    unused.delete(cell);
    cells.push(cell);
  }
  return cells;
}
