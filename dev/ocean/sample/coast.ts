import { depthContours, seaMask } from "@core/chart";
import { METERS_PER_FATHOM } from "@core/format/units";
import type { LatLon } from "@core/geo";
import { buildGrid, cellAt, geometryOver, type Grid } from "@core/geo/grid";
import { lerp } from "@core/util/math";
import { once } from "es-toolkit/function";
import { edge, interpolate, KM_PER_LAT, KM_PER_LON, kmBetween, noise } from "./shapes";

export const SATELLITE_STEP = 0.02;

export const WORLD_BOUNDS = { south: 32, west: -130, north: 50, east: -117 };
const WORLD = geometryOver(WORLD_BOUNDS, SATELLITE_STEP);

/** How far inland counts as mainland. Land narrower than twice this drives no upwelling. */
const INLAND_KM = 9;
const CONTOURS_END_LAT = 35;

const isSea = once(() => seaMask(WORLD));

const mainland = once(() => {
  const fromSea = distancesTo(isSea()).values;
  return distancesTo(isSea().map((_, cell) => Number(fromSea[cell] >= INLAND_KM)));
});

/** Kilometers from the mainland's open coast; about zero in its bays. */
export function offshoreKm(point: LatLon): number {
  if (isFar(point)) return 300;
  return Math.max(0, interpolate(mainland(), point) - INLAND_KM);
}

const relief = noise(1, 30);

/** The logarithm of the depth, stretched like a membrane between the shore and the contours. */
const seabed = once(() => {
  const grid = buildGrid(WORLD, (point, cell) => {
    if (!isSea()[cell]) return Math.log(6);
    const km = offshoreKm(point);
    if (point.lat > CONTOURS_END_LAT && km < 220) return NaN;
    return Math.log(
      (20 + 1100 * edge(km, 22, 7) + 1800 * edge(km, 130, 40)) * 1.1 ** relief(point),
    );
  });
  for (const { fathoms, points } of depthContours(WORLD_BOUNDS)) {
    points.forEach((to, index) => {
      drawLine(grid, points[index - 1] ?? to, to, Math.log(fathoms * METERS_PER_FATHOM));
    });
  }
  fillGaps(grid.values, grid.rows, grid.cols);
  return grid;
});

const isFar = ({ lat, lon }: LatLon) => lat < 31 || lat > 51 || lon < -131 || lon > -116;

export function depthM(point: LatLon): number {
  if (isFar(point)) return 400;
  return Math.exp(interpolate(seabed(), point));
}

function drawLine(grid: Grid, from: LatLon, to: LatLon, value: number): void {
  const steps = Math.ceil(kmBetween(from, to));
  for (let step = 0; step < steps; step++) {
    const share = step / steps;
    const point = { lat: lerp(from.lat, to.lat, share), lon: lerp(from.lon, to.lon, share) };
    const cell = cellAt(grid, point);
    if (cell) grid.values[cell.row * grid.cols + cell.col] = value;
  }
}

/**
 * Fills gaps smoothly: it solves a grid of half the size first, then lets each gap settle to the
 * mean of its neighbors.
 */
function fillGaps(values: Float32Array, rows: number, cols: number): void {
  const gaps: number[] = [];
  const [halfRows, halfCols] = [Math.ceil(rows / 2), Math.ceil(cols / 2)];
  const half = new Float32Array(halfRows * halfCols).fill(NaN);
  const halved = (cell: number) => ((cell / cols) >> 1) * halfCols + ((cell % cols) >> 1);
  for (let cell = values.length - 1; cell >= 0; cell--) {
    if (Number.isNaN(values[cell])) gaps.push(cell);
    else half[halved(cell)] = values[cell];
  }
  if (gaps.length === 0) return;

  fillGaps(half, halfRows, halfCols);
  for (const cell of gaps) values[cell] = half[halved(cell)];
  for (let round = 0; round < 12; round++) {
    for (const cell of gaps) {
      const col = cell % cols;
      const across = values[col > 0 ? cell - 1 : cell] + values[col < cols - 1 ? cell + 1 : cell];
      const below = values[cell < cols ? cell : cell - cols];
      const above = values[cell + cols < values.length ? cell + cols : cell];
      values[cell] = (across + below + above) / 4;
    }
  }
}

/** Kilometers to the nearest marked cell, by one sweep from each end of the grid. */
function distancesTo(isMarked: Uint8Array): Grid {
  const { rows, cols } = WORLD;
  const [height, width] = [SATELLITE_STEP * KM_PER_LAT, SATELLITE_STEP * KM_PER_LON];
  const diagonal = Math.hypot(height, width);
  const km = new Float32Array(isMarked).map((marked) => (marked ? 0 : 1e4));
  for (let sweep = 0; sweep < 2; sweep++) {
    for (let row = 1; row < rows; row++) {
      for (let col = 0, cell = row * cols; col < cols; col++, cell++) {
        const [left, right] = [col > 0 ? cell - 1 : cell, col < cols - 1 ? cell + 1 : cell];
        const corner = Math.min(km[left - cols], km[right - cols]) + diagonal;
        km[cell] = Math.min(km[cell], km[left] + width, km[cell - cols] + height, corner);
      }
    }
    km.reverse();
  }
  return { ...WORLD, values: km };
}
