import type { LatLon } from "../geo";
import { colAt, geometryOf, type Grid, rowAt } from "../geo/grid";
import { NO_BREAK_NEAR_KM } from "../ocean/layers";
import { clamp } from "../util/math";
import { cellHeightKm, cellWidthKm, countAround, KM_PER_DEGREE, markCells } from "./cells";
import type { Break } from "./detect";
import { BLIND_CELLS } from "./gradient";

/** The share of cloud around a cell at which it could be beside an unseen break. */
const MOST_HIDDEN = 0.25;

/**
 * Kilometers from each cell of a pass to its nearest break: `NO_BREAK_NEAR_KM` where the water
 * around it was seen to have none, and a gap where there was too much cloud to tell.
 */
export function distanceToBreaks(pass: Grid, breaks: readonly Break[], isSea: Uint8Array): Grid {
  const values = new Float32Array(pass.values.length).fill(NO_BREAK_NEAR_KM);
  const distances = { ...geometryOf(pass), values };
  for (const { points } of breaks) {
    for (let at = 1; at < points.length; at++) lowerAround(distances, points[at - 1], points[at]);
  }

  const isTooCloudy = tooCloudyToTell(pass, isSea);
  for (let cell = 0; cell < values.length; cell++) {
    const cannotTell = isTooCloudy[cell] && values[cell] === NO_BREAK_NEAR_KM;
    if (cannotTell || Number.isNaN(pass.values[cell])) values[cell] = NaN;
  }
  return distances;
}

/**
 * Marks the cells with too much cloud around them to rule a break out. Land hides no break, so only
 * gaps at sea count.
 */
function tooCloudyToTell(pass: Grid, isSea: Uint8Array): Uint8Array {
  const cloud = markCells(pass, (cell) => isSea[cell] === 1 && Number.isNaN(pass.values[cell]));
  const cloudBeside = countAround(pass, cloud, { rows: BLIND_CELLS, cols: BLIND_CELLS });
  const hidden = markCells(pass, (cell) => isSea[cell] === 1 && cloudBeside[cell] > 0);
  const reach = {
    rows: Math.round(NO_BREAK_NEAR_KM / cellHeightKm(pass)),
    cols: Math.round(NO_BREAK_NEAR_KM / cellWidthKm(pass, pass.rows / 2)),
  };
  const hiddenAround = countAround(pass, hidden, reach);
  const seaAround = countAround(pass, isSea, reach);
  return markCells(pass, (cell) => hiddenAround[cell] >= MOST_HIDDEN * seaAround[cell]);
}

function lowerAround(grid: Grid, from: LatLon, to: LatLon): void {
  const kmPerLon = cellWidthKm(grid, rowAt(grid, from.lat)) / grid.lonStep;
  const [latReach, lonReach] = [NO_BREAK_NEAR_KM / KM_PER_DEGREE, NO_BREAK_NEAR_KM / kmPerLon];
  const firstRow = Math.max(0, rowAt(grid, Math.min(from.lat, to.lat) - latReach));
  const lastRow = Math.min(grid.rows - 1, rowAt(grid, Math.max(from.lat, to.lat) + latReach));
  const firstCol = Math.max(0, colAt(grid, Math.min(from.lon, to.lon) - lonReach));
  const lastCol = Math.min(grid.cols - 1, colAt(grid, Math.max(from.lon, to.lon) + lonReach));
  const legNorth = (to.lat - from.lat) * KM_PER_DEGREE;
  const legEast = (to.lon - from.lon) * kmPerLon;
  const legSquared = legNorth ** 2 + legEast ** 2;

  for (let row = firstRow; row <= lastRow; row++) {
    const north = (grid.south + row * grid.latStep - from.lat) * KM_PER_DEGREE;
    for (let col = firstCol; col <= lastCol; col++) {
      const east = (grid.west + col * grid.lonStep - from.lon) * kmPerLon;
      const along = clamp((north * legNorth + east * legEast) / legSquared, 0, 1);
      const km = Math.sqrt((north - along * legNorth) ** 2 + (east - along * legEast) ** 2);
      const cell = row * grid.cols + col;
      if (km < grid.values[cell]) grid.values[cell] = km;
    }
  }
}
