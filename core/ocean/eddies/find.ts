import { sumBy } from "es-toolkit/math";
import type { LatLon } from "../../geo";
import { cellCenter, type Grid } from "../../geo/grid";
import { lerp, RADIANS_PER_DEGREE } from "../../util/math";

/** How far an eddy must stand above or below its rim. Altimetry is wrong by a few centimeters. */
const LEAST_RELIEF_M = 0.05;
/** How far from its middle an eddy's rim is sought. The Loop Current sheds rings of this radius. */
export const MAX_EDDY_RADIUS_NM = 120;
/** Fewer cells than this are a flaw in the map, as often lies beside a coast. */
const LEAST_CELLS = 5;

/** A hill in the sea's surface, which is warm water, or a hollow, which is cold. */
export interface Eddy extends LatLon {
  kind: "warm" | "cold";
  /** Points halfway down its slope, where the water runs about fastest. They are in no order. */
  edge: LatLon[];
}

/** Finds the hills and hollows in a grid of sea-surface height that a contour closes around. */
export function findEddies(heights: Grid): Eddy[] {
  const upsideDown = { ...heights, values: heights.values.map((height) => -height) };
  return [...findHills(heights, "warm"), ...findHills(upsideDown, "cold")];
}

function findHills(grid: Grid, kind: Eddy["kind"]): Eddy[] {
  const taken = new Set<number>();
  return peaksOf(grid).flatMap((peak) => {
    if (taken.has(peak)) return [];
    const relief = grid.values[peak] - rimHeight(grid, peak);
    if (relief < LEAST_RELIEF_M) return [];
    const edgeHeight = grid.values[peak] - relief / 2;
    const cells = cellsAbove(grid, peak, edgeHeight);
    if (cells.length < LEAST_CELLS) return [];
    for (const cell of cells) taken.add(cell);
    return { kind, ...middleOf(grid, cells, edgeHeight), edge: edgeOf(grid, cells, edgeHeight) };
  });
}

const neighborsOf = ({ cols }: Grid, cell: number) => [
  cell - 1,
  cell + 1,
  cell - cols,
  cell + cols,
];

const pointOf = (grid: Grid, cell: number) =>
  cellCenter(grid, Math.floor(cell / grid.cols), cell % grid.cols);

/** The cells that no neighbor overtops, highest first. */
function peaksOf({ values, cols }: Grid): number[] {
  const peaks: number[] = [];
  for (let cell = cols; cell < values.length - cols; cell++) {
    const height = values[cell];
    // Ties count on two sides only, so that level water is not all peaks.
    const isAboveEarlier = height > values[cell - 1] && height > values[cell - cols];
    if (isAboveEarlier && height >= values[cell + 1] && height >= values[cell + cols])
      peaks.push(cell);
  }
  return peaks.sort((a, b) => values[b] - values[a]);
}

/**
 * The height of the lowest contour that closes around a peak. It spreads from the peak, always by
 * the highest cell, until it meets higher water, a gap or the limit of an eddy's size.
 */
function rimHeight(grid: Grid, peak: number): number {
  const { values, rows, cols } = grid;
  const rowNm = 60 * grid.latStep;
  const colNm = 60 * grid.lonStep * Math.cos(pointOf(grid, peak).lat * RADIANS_PER_DEGREE);
  function isLimit(cell: number) {
    const [row, col] = [Math.floor(cell / cols), cell % cols];
    if (row === 0 || col === 0 || row === rows - 1 || col === cols - 1) return true;
    const nm = Math.hypot((row - Math.floor(peak / cols)) * rowNm, (col - (peak % cols)) * colNm);
    return nm > MAX_EDDY_RADIUS_NM;
  }

  const seen = new Set([peak]);
  const frontier = [peak];
  let rim = values[peak];
  while (frontier.length > 0) {
    let highest = 0;
    for (let at = 1; at < frontier.length; at++) {
      if (values[frontier[at]] > values[frontier[highest]]) highest = at;
    }
    const [cell] = frontier.splice(highest, 1);
    rim = Math.min(rim, values[cell]);
    if (isLimit(cell)) break;
    for (const next of neighborsOf(grid, cell)) {
      if (!(values[next] <= values[peak])) return rim;
      if (!seen.has(next)) frontier.push(next);
      seen.add(next);
    }
  }
  return rim;
}

/** The cells above a height that are joined to a peak. */
function cellsAbove(grid: Grid, peak: number, height: number): number[] {
  const cells = new Set([peak]);
  for (const cell of cells) {
    for (const next of neighborsOf(grid, cell)) if (grid.values[next] > height) cells.add(next);
  }
  return [...cells];
}

/** The middle of the water that stands above the edge. */
function middleOf(grid: Grid, cells: number[], edgeHeight: number): LatLon {
  const weightOf = (cell: number) => grid.values[cell] - edgeHeight;
  const meanOf = (axis: keyof LatLon) =>
    sumBy(cells, (cell) => weightOf(cell) * pointOf(grid, cell)[axis]) / sumBy(cells, weightOf);
  return { lat: meanOf("lat"), lon: meanOf("lon") };
}

function edgeOf(grid: Grid, cells: number[], edgeHeight: number): LatLon[] {
  const { values } = grid;
  return cells.flatMap((inner) =>
    neighborsOf(grid, inner)
      .filter((outer) => values[outer] <= edgeHeight)
      .map((outer) => {
        const share = (values[inner] - edgeHeight) / (values[inner] - values[outer]);
        const [from, to] = [pointOf(grid, inner), pointOf(grid, outer)];
        return { lat: lerp(from.lat, to.lat, share), lon: lerp(from.lon, to.lon, share) };
      }),
  );
}
