import { asPacked } from "@core/chart/paths";
import type { Shoreline } from "@core/chart/shoreline";
import { METERS_PER_FATHOM } from "@core/format/units";
import { boundsAround, boundsContain, type LatLon } from "@core/geo";
import { cellCenter, type Grid } from "@core/geo/grid";
import { contours } from "d3-contour";
import { cutLine, joinLines, simplifyFor } from "./lines";

const FATHOMS = [10, 20, 30, 40, 50, 100, 200, 500, 1000];
/**
 * The shortest contour that is kept. A line through fewer cells than this says more about the
 * grid's noise than about the seabed.
 */
const LEAST_CELLS = 12;
/** The closest zoom for which contours keep detail. The grid has no more to show. */
const CLOSEST_ZOOM = 11;

/** The contours of grids that share their outer cells with their neighbors, joined across them. */
export function buildContours(grids: Iterable<Grid>, shoreline: Shoreline) {
  const pieces = Array.from(grids, (grid) => traceGrid(grid, shoreline));
  const { crossesLand, isAtSea } = shoreline;
  return FATHOMS.map((fathoms, level) => ({
    fathoms,
    lines: joinLines(pieces.flatMap((levels) => levels[level]))
      .filter((line) => line.length > LEAST_CELLS)
      .flatMap((line) => cutLine(line, crossesLand))
      .filter((line) => line.length > LEAST_CELLS)
      .map((line) => simplifyFor(CLOSEST_ZOOM, line).map(asPacked))
      // Simplifying and rounding can put a line back on land, or end it exactly on the shore.
      .flatMap((line) => cutLine(line, (from, to) => crossesLand(from, to) || !isAtSea(to))),
  }));
}

/** One grid's lines at each depth. They end at its outer cells, and where its values do. */
function traceGrid(grid: Grid, { seaMask }: Shoreline): LatLon[][][] {
  const { rows, cols, values } = grid;
  // Beside the shore the grid can have the wrong sign, so the shoreline decides what is land.
  const atSea = seaMask(grid);
  const depths = Array.from(values, (depth, cell) => (atSea[cell] && depth > 0 ? depth : 0));
  const tracer = contours().size([cols, rows]);

  // d3 closes every line around the outside of the outer cells.
  const inside = boundsAround([
    cellCenter(grid, -0.25, -0.25),
    cellCenter(grid, rows - 0.75, cols - 0.75),
  ]);
  function isSurveyed(point: LatLon): boolean {
    if (!boundsContain(inside, point)) return false;
    const row = (point.lat - grid.south) / grid.latStep;
    const col = (point.lon - grid.west) / grid.lonStep;
    const valueToward = (side: number) =>
      values[Math.round(row + side) * cols + Math.round(col + side)];
    return !Number.isNaN(valueToward(-0.499) + valueToward(0.499));
  }

  return FATHOMS.map((fathoms) => {
    const level = fathoms * METERS_PER_FATHOM;
    const isDeep = depths[0] >= level;
    if (depths.every((depth) => depth >= level === isDeep)) return [];
    return tracer
      .contour(depths, level)
      .coordinates.flat()
      .map((ring) => ring.map(([x, y]) => cellCenter(grid, y - 0.5, x - 0.5)))
      .flatMap((ring) => cutLine(ring, (from, to) => !isSurveyed(from) || !isSurveyed(to)));
  });
}
