import { boundsOverlap } from "../geo";
import type { Shape } from "./legalSchemas";
import { STRIDE } from "./paths";
import { unpackShape } from "./shapes";

/** The centers of an image's rows, north first, and of its evenly spaced columns. */
export interface PixelCenters {
  latitudes: Float64Array;
  longitudes: Float64Array;
}

/** One byte per pixel: 1 where its center lies in one of the shapes. Null if none does. */
export function maskShapes(shapes: readonly Shape[], view: PixelCenters): Uint8Array | null {
  const { latitudes, longitudes } = view;
  const [rows, cols] = [latitudes.length, longitudes.length];
  const [north, south] = [latitudes[0], latitudes[rows - 1]];
  const [west, east] = [longitudes[0], longitudes[cols - 1]];
  let mask: Uint8Array | null = null;
  for (const shape of shapes) {
    if (!boundsOverlap(shape.bounds, { south, west, north, east })) continue;
    // Along a row, the crossings lead into the shape and out of it by turns.
    const crossings = findCrossings(shape, view).sort();
    for (let at = 0; at < crossings.length; at += 2) {
      if (crossings[at] === crossings[at + 1]) continue;
      mask ??= new Uint8Array(rows * cols);
      mask.fill(1, crossings[at], crossings[at + 1]);
    }
  }
  return mask;
}

/** The index of the first pixel east of each place where a shape's outline crosses a row. */
function findCrossings(shape: Shape, { latitudes, longitudes }: PixelCenters): Int32Array {
  const { ceil, min, max } = Math;
  const stride = STRIDE;
  const [rows, cols] = [latitudes.length, longitudes.length];
  const west = longitudes[0];
  const lonStep = cols > 1 ? (longitudes[cols - 1] - west) / (cols - 1) : 1;
  const colEastOf = (lon: number) => min(cols, max(0, ceil((lon - west) / lonStep)));

  const { paths, holes } = unpackShape(shape);
  const crossings: number[] = [];
  // The first row south of the outline's present point.
  let row = 0;
  for (const { bounds, ends, points } of paths.concat(holes).flatMap(({ runs }) => runs)) {
    // The two ends tell all about a run that lies between two columns or out of view.
    const isOutOfView = bounds.south > latitudes[0] || bounds.north < latitudes[rows - 1];
    const line = isOutOfView || colEastOf(bounds.west) === colEastOf(bounds.east) ? ends : points();
    for (let at = 0, length = line.length; at < length; at += stride) {
      const lat = line[at];
      for (;;) {
        let crossed;
        if (row < rows && latitudes[row] >= lat) crossed = row++;
        else if (row > 0 && latitudes[row - 1] < lat) crossed = --row;
        else break;
        if (at === 0) continue;
        const slope = (line[at + 1] - line[at + 1 - stride]) / (lat - line[at - stride]);
        const lon = line[at + 1] + (latitudes[crossed] - lat) * slope;
        crossings.push(crossed * cols + colEastOf(lon));
      }
    }
  }
  return new Int32Array(crossings);
}
