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

interface Crest {
  /** Where the gradient peaks in its cell. */
  point: LatLon;
  /** Whether cloud or land lies just across it, where their fringe looks like a front. */
  isBesideGap: boolean;
}

const NEIGHBORS = [-1, 0, 1]
  .flatMap((up) => [-1, 0, 1].map((right) => ({ up, right })))
  .filter(({ up, right }) => up !== 0 || right !== 0);

/** The cosine of the sharpest turn from one cell to the next. */
const LEAST_ALIGNMENT = 0.3;

/**
 * Canny's method: lines of steepest change that reach `start` somewhere and run on down to `follow`.
 * A line starts only in the open, and may then run beside a gap for `fringeCells` in a row.
 */
export function traceRidges(
  gradient: Gradient,
  start: number,
  follow: number,
  fringeCells: number,
): Ridge[] {
  const { size } = gradient;
  const crests = findCrests(gradient, follow);
  const unused = new Map(crests);
  const seeds = [...crests.keys()]
    .filter((cell) => size[cell] >= start && !crests.get(cell)!.isBesideGap)
    .sort((a, b) => size[b] - size[a]);

  return seeds.flatMap((seed) => {
    if (!unused.delete(seed)) return [];
    const behind = walk(gradient, unused, seed, -1, fringeCells).reverse();
    const cells = [...behind, seed, ...walk(gradient, unused, seed, 1, fringeCells)];
    return {
      cells,
      points: cells.map((cell) => crests.get(cell)!.point),
      meanGradient: sumBy(cells, (cell) => size[cell]) / cells.length,
    };
  });
}

/** Finds the cells whose gradient is steeper than on each side that can be seen. */
function findCrests(gradient: Gradient, least: number): Map<number, Crest> {
  const { rows, cols, smooth, east, north, size } = gradient;
  const crests = new Map<number, Crest>();
  for (let row = 0; row < rows; row++) {
    const aspect = cellWidthKm(gradient, row) / cellHeightKm(gradient);
    for (let col = 0, cell = row * cols; col < cols; col++, cell++) {
      if (!(size[cell] >= least)) continue;
      const longer = Math.max(Math.abs(north[cell] * aspect), Math.abs(east[cell]));
      const up = (north[cell] * aspect) / longer;
      const right = east[cell] / longer;
      const across = Math.round(BLIND_CELLS * up) * cols + Math.round(BLIND_CELLS * right);
      const fallAhead = size[cell] - sizeBeside(gradient, cell, up, right);
      const fallBehind = size[cell] - sizeBeside(gradient, cell, -up, -right);
      if (fallAhead < 0 || fallBehind <= 0) continue;
      const isAtEdge = Math.min(row, col, rows - 1 - row, cols - 1 - col) < BLIND_CELLS;
      const peak = (fallBehind - fallAhead) / (fallBehind + fallAhead) / 2;
      const isBesideGap = Number.isNaN(peak + smooth[cell + across] - smooth[cell - across]);
      if (isBesideGap && isAtEdge) continue;
      const shift = peak || 0;
      const point = cellCenter(gradient, row + shift * up, col + shift * right);
      crests.set(cell, { point, isBesideGap });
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
function walk(
  gradient: Gradient,
  unused: Map<number, Crest>,
  from: number,
  sense: 1 | -1,
  fringeCells: number,
): number[] {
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
  let besideGap = 0;
  for (let cell = nextAfter(from); cell !== null; cell = nextAfter(cell)) {
    besideGap = unused.get(cell)!.isBesideGap ? besideGap + 1 : 0;
    if (besideGap > fringeCells) break;
    unused.delete(cell);
    cells.push(cell);
  }
  return cells;
}
