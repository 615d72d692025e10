import type { Bounds } from "@core/geo";
import { type Grid, rowAt } from "@core/geo/grid";
import { lerp } from "@core/util/math";
import { FeedError } from "../failure";

const STRIP_DEGREES = 2;

/** Reads a box as strips from south to north, which a busy server grants more readily. */
export async function readInStrips(
  bounds: Bounds,
  read: (strip: Bounds) => Promise<Grid>,
): Promise<Grid> {
  const count = Math.max(2, Math.ceil((bounds.north - bounds.south) / STRIP_DEGREES));
  const edge = (index: number) => lerp(bounds.south, bounds.north, index / count);
  const strips: Grid[] = [];
  for (let index = 0; index < count; index++) {
    strips.push(await read({ ...bounds, south: edge(index), north: edge(index + 1) }));
  }
  return join(strips);
}

/** Joins strips into one grid. Neighboring strips may share a row. */
function join(strips: Grid[]): Grid {
  const [first] = strips;
  const last = strips[strips.length - 1];
  if (strips.some(({ west, cols }) => west !== first.west || cols !== first.cols))
    throw new FeedError("changed-grid", "the strips of one box do not line up");
  const rows = rowAt(first, last.south) + last.rows;
  const values = new Float32Array(rows * first.cols).fill(NaN);
  for (const strip of strips) values.set(strip.values, rowAt(first, strip.south) * first.cols);
  return { ...first, rows, values };
}
