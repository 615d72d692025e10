import { seaMask } from "@core/chart";
import { boundsOfGrid, type Geometry, geometryOf, type Grid } from "@core/geo/grid";
import { type LayerId, LAYERS } from "@core/ocean/layers";
import type { Step } from "@core/ocean/tiles";
import { LRUCache } from "lru-cache";

const HAS_LAND = 1;
const HAS_SEA = 2;
/**
 * The distance between land tests within a cell, in degrees. A strip of sea narrower than this,
 * about a kilometer, can be missed.
 */
const PROBE_SPACING = 0.01;

/**
 * A cache of each cell's land and sea flags, by grid. All steps and bands of a product share one
 * grid.
 */
const covers = new LRUCache<string, Uint8Array, Geometry>({
  maxSize: 20_000_000,
  sizeCalculation: (cover) => cover.length,
  memoMethod: (_key, _stale, { context }) => surveyCells(context),
});

/** A layer's steps with gaps for land. Radar is left whole, since storms head out to sea. */
export function maskLand(layerId: LayerId, steps: Step[]): Step[] {
  if (LAYERS[layerId].kind === "live") return steps;
  return steps.map(({ time, bands }) => ({ time, bands: bands.map(withoutLand) }));
}

/** Makes a gap of each cell that holds no sea at all. */
export function withoutLand(grid: Grid): Grid {
  return keepCells(grid, (cover) => cover !== HAS_LAND);
}

/** Makes a gap of each cell that holds any land, whose warmth and color leak into its value. */
export function withoutShore(grid: Grid): Grid {
  return keepCells(grid, (cover) => cover === HAS_SEA);
}

function keepCells(grid: Grid, isKept: (cover: number) => boolean): Grid {
  const geometry = geometryOf(grid);
  const cover = covers.memo(JSON.stringify(geometry), { context: geometry });
  const values = grid.values.slice();
  for (let cell = 0; cell < values.length; cell++) if (!isKept(cover[cell])) values[cell] = NaN;
  return { ...geometry, values };
}

/**
 * Flags each cell for land and sea, by testing its center, its edges and, if it is large, points
 * all over it.
 */
function surveyCells(geometry: Geometry): Uint8Array {
  const { rows, cols, latStep, lonStep } = geometry;
  const { south, west } = boundsOfGrid(geometry);
  const parts = 2 * Math.max(1, Math.round(Math.max(latStep, lonStep) / PROBE_SPACING / 2));
  const probeCols = cols * parts + 1;
  const isSea = seaMask({
    south,
    west,
    latStep: latStep / parts,
    lonStep: lonStep / parts,
    rows: rows * parts + 1,
    cols: probeCols,
  });

  const cover = new Uint8Array(rows * cols);
  for (let row = 0, cell = 0; row < rows; row++) {
    for (let col = 0; col < cols; col++, cell++) {
      for (let up = 0; up <= parts; up++) {
        const first = (row * parts + up) * probeCols + col * parts;
        for (let probe = first; probe <= first + parts; probe++) {
          cover[cell] |= isSea[probe] ? HAS_SEA : HAS_LAND;
        }
      }
    }
  }
  return cover;
}
