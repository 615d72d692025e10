import { boundsOfGrid, colAt, type Geometry, geometryOf, type Grid, rowAt } from "../../geo/grid";
import type { MosaicFrame } from "./frame";

export type Pass = MosaicFrame["passes"][number];

export interface Mosaic {
  grid: Grid;
  /** Oldest first. */
  passes: Pass[];
  /** Each cell's place in `passes`, counted from 1. A gap has 0. */
  passOfCell: Uint16Array;
}

/**
 * The ratio of cell areas below which a grid counts as finer. Two sources of one nominal resolution
 * differ by rounding, which is no reason to resample.
 */
const CLEARLY_FINER = 0.9;

/** A pass that is all gaps is not among its mosaic's passes, and so does not date it. */
export function mosaicOfPass(grid: Grid, pass: Pass): Mosaic {
  const passOfCell = new Uint16Array(grid.values.length);
  for (let cell = 0; cell < passOfCell.length; cell++) {
    if (!Number.isNaN(grid.values[cell])) passOfCell[cell] = 1;
  }
  return { grid, passes: passOfCell.includes(1) ? [pass] : [], passOfCell };
}

/**
 * Merges two mosaics into the newest value of each cell since a time, on the finer of their grids.
 * Values are copied from the nearest cell and never blended, so each stays an observation with its
 * own time.
 */
export function mergeMosaics(held: Mosaic, added: Mosaic, since: number): Mosaic {
  const geometry = sharedGeometry(held.grid, added.grid);
  const passes = [...held.passes, ...added.passes]
    .filter(({ time }) => time >= since)
    .sort((a, b) => a.time - b.time);
  const merged = {
    grid: { ...geometry, values: new Float32Array(geometry.rows * geometry.cols).fill(NaN) },
    passes,
    passOfCell: new Uint16Array(geometry.rows * geometry.cols),
  };
  paintNewer(merged, held);
  paintNewer(merged, added);
  return withoutHiddenPasses(merged);
}

function paintNewer(target: Mosaic, source: Mosaic): void {
  const { grid, passOfCell } = target;
  const rankOfPass = [0, ...source.passes.map((pass) => target.passes.indexOf(pass) + 1)];
  const sourceCols = Int32Array.from({ length: grid.cols }, (_, col) =>
    colAt(source.grid, grid.west + col * grid.lonStep),
  );
  for (let row = 0; row < grid.rows; row++) {
    const sourceRow = rowAt(source.grid, grid.south + row * grid.latStep);
    if (sourceRow < 0 || sourceRow >= source.grid.rows) continue;
    for (let col = 0, cell = row * grid.cols; col < grid.cols; col++, cell++) {
      if (sourceCols[col] < 0 || sourceCols[col] >= source.grid.cols) continue;
      const sourceCell = sourceRow * source.grid.cols + sourceCols[col];
      const rank = rankOfPass[source.passOfCell[sourceCell]];
      if (rank <= passOfCell[cell]) continue;
      passOfCell[cell] = rank;
      grid.values[cell] = source.grid.values[sourceCell];
    }
  }
}

function withoutHiddenPasses({ grid, passes, passOfCell }: Mosaic): Mosaic {
  const isShown = new Uint8Array(passes.length + 1);
  for (let cell = 0; cell < passOfCell.length; cell++) isShown[passOfCell[cell]] = 1;
  const shown = passes.filter((_, index) => isShown[index + 1]);
  const renumbered = [0, ...passes.map((pass) => shown.indexOf(pass) + 1)];
  return { grid, passes: shown, passOfCell: passOfCell.map((pass) => renumbered[pass]) };
}

/** The finer lattice, widened until it covers the other grid too. */
function sharedGeometry(held: Geometry, added: Geometry): Geometry {
  const isFiner = added.latStep * added.lonStep < CLEARLY_FINER * held.latStep * held.lonStep;
  const lattice = isFiner ? added : held;
  const { south, west, north, east } = boundsOfGrid(isFiner ? held : added);
  const firstRow = Math.min(0, Math.ceil((south - lattice.south) / lattice.latStep));
  const firstCol = Math.min(0, Math.ceil((west - lattice.west) / lattice.lonStep));
  const lastRow = Math.max(lattice.rows - 1, Math.floor((north - lattice.south) / lattice.latStep));
  const lastCol = Math.max(lattice.cols - 1, Math.floor((east - lattice.west) / lattice.lonStep));
  return {
    ...geometryOf(lattice),
    south: lattice.south + firstRow * lattice.latStep,
    west: lattice.west + firstCol * lattice.lonStep,
    rows: lastRow - firstRow + 1,
    cols: lastCol - firstCol + 1,
  };
}
