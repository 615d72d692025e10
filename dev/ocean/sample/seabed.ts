import { depthContours } from "@core/chart";
import { METERS_PER_FATHOM } from "@core/format/units";
import { boundsContain, type LatLon } from "@core/geo";
import { buildGrid, cellAt, geometryOver, type Grid } from "@core/geo/grid";
import { lerp } from "@core/util/math";
import { memoize } from "es-toolkit/function";
import { distancesTo, offshoreKm, seaOf, shoreKm } from "./coast";
import { edge, interpolate, kmBetween, noise } from "./shapes";
import { NORTHWEST, NORTHWEST_SHEET, type Sheet, sheetAt } from "./sheets";

const SHORE_M = 6;
/** How far a contour shapes the seabed. Even the widest shelf has its contours nearer than this. */
const CONTOUR_REACH_KM = 140;

const relief = noise(1, 30);

export function depthM(point: LatLon, sheet = sheetAt(point)): number {
  return Math.exp(interpolate(seabedOf(sheet), point));
}

/** The logarithm of the depth, stretched like a membrane between the shore and the contours. */
const seabedOf = memoize((sheet: Sheet): Grid => {
  const isSea = seaOf(sheet);
  const charted = chartedDepths(sheet);
  const madeUp = sheet === NORTHWEST_SHEET ? westCoastAbyss : unchartedDepths(sheet, charted);
  const grid = buildGrid(charted, (point, cell) => {
    if (!Number.isNaN(charted.values[cell])) return charted.values[cell];
    return Math.log(isSea[cell] ? madeUp(point, cell) : SHORE_M);
  });
  fillGaps(grid.values, grid.rows, grid.cols);
  return grid;
});

/** The logarithm of the depth along each contour, and gaps between them. */
function chartedDepths({ bounds, step }: Sheet): Grid {
  const geometry = geometryOver(bounds, step);
  const grid = { ...geometry, values: new Float32Array(geometry.rows * geometry.cols).fill(NaN) };
  for (const { fathoms, points } of depthContours(bounds)) {
    points.forEach((to, index) => {
      drawLine(grid, points[index - 1] ?? to, to, Math.log(fathoms * METERS_PER_FATHOM));
    });
  }
  return grid;
}

function westCoastAbyss(point: LatLon): number {
  const km = offshoreKm(point, NORTHWEST_SHEET);
  if (point.lat > 35 && km < 220) return NaN;
  return (20 + 1100 * edge(km, 22, 7) + 1800 * edge(km, 130, 40)) * 1.1 ** relief(point);
}

/** Makes up a shelf, a slope and an abyss where no contour is near, to meet the Northwest's. */
function unchartedDepths(sheet: Sheet, charted: Grid) {
  const isCharted = Uint8Array.from(charted.values.map((value) => Number(!Number.isNaN(value))));
  const fromContour = distancesTo(sheet, isCharted).values;
  return (point: LatLon, cell: number): number => {
    if (boundsContain(NORTHWEST.bounds, point)) return depthM(point);
    if (fromContour[cell] < CONTOUR_REACH_KM) return NaN;
    const km = shoreKm(point, sheet);
    return (SHORE_M + 110 * edge(km, 9, 6) + 3400 * edge(km, 70, 20)) * 1.1 ** relief(point);
  };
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
