import { asPacked } from "@core/chart/paths";
import type { Shoreline } from "@core/chart/shoreline";
import { METERS_PER_FATHOM } from "@core/format/units";
import { boundsAround, boundsContain, type LatLon } from "@core/geo";
import { cellCenter, type Grid } from "@core/geo/grid";
import { contours } from "d3-contour";
import { cutLine, packLines, simplifyFor } from "./lines";

const FATHOMS = [10, 20, 30, 40, 50, 100, 200, 500, 1000];
/**
 * The shortest contour that is kept. A line through fewer cells than this says more about the
 * grid's noise than about the seabed.
 */
const LEAST_CELLS = 12;
/** The closest zoom for which contours keep detail. The grid has no more to show. */
const CLOSEST_ZOOM = 11;

export function buildContours(grid: Grid, { seaMask, crossesLand }: Shoreline) {
  // Beside the shore the grid can have the wrong sign, so the shoreline decides what is land.
  const atSea = seaMask(grid);
  const depths = Array.from(grid.values, (depth, cell) => (atSea[cell] ? Math.max(depth, 0) : 0));
  const tracer = contours().size([grid.cols, grid.rows]);

  // d3 closes every line around the outside of the outer cells.
  const inside = boundsAround([
    cellCenter(grid, -0.25, -0.25),
    cellCenter(grid, grid.rows - 0.75, grid.cols - 0.75),
  ]);
  const leavesGrid = (from: LatLon, to: LatLon) =>
    !boundsContain(inside, from) || !boundsContain(inside, to);

  return FATHOMS.map((fathoms) => {
    const lines = tracer
      .contour(depths, fathoms * METERS_PER_FATHOM)
      .coordinates.flat()
      .map((ring) => ring.map(([x, y]) => cellCenter(grid, y - 0.5, x - 0.5)))
      .flatMap((ring) => cutLine(ring, (from, to) => leavesGrid(from, to) || crossesLand(from, to)))
      .filter((line) => line.length > LEAST_CELLS)
      // Simplifying and rounding can put a line back on land.
      .flatMap((line) => cutLine(simplifyFor(CLOSEST_ZOOM, line).map(asPacked), crossesLand));
    return { fathoms, ...packLines(lines) };
  });
}
