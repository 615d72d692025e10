import { contours } from "d3-contour";
import type { ScreenPoint } from "../../geo/viewport";
import { dequantize, GAP } from "../../ocean/layers";
import type { RasterView } from "./view";
import type { ViewGrid } from "./viewGrid";

/** A line along which a field has one value, in the pixels of its view. */
export interface Isoline {
  value: number;
  points: ScreenPoint[];
}

/** Traces the lines of each value through a grid. A line ends at a gap and at the view's edge. */
export function traceIsolines(
  { band, codes }: ViewGrid,
  { width, height }: RasterView,
  values: readonly number[],
): Isoline[] {
  const field = Array.from(codes, (code) => dequantize(band, code));
  const tracer = contours().size([width, height]);
  const hasValue = (col: number, row: number) =>
    col >= 0 && col < width && row >= 0 && row < height && codes[row * width + col] !== GAP;
  // d3 closes its rings along the pixels beside gaps and edges, so points in those pixels are cut.
  function isCrossing({ x, y }: ScreenPoint) {
    const col = Math.floor(x);
    const row = Math.floor(y);
    return (
      hasValue(col - 1, row) &&
      hasValue(col + 1, row) &&
      hasValue(col, row - 1) &&
      hasValue(col, row + 1)
    );
  }

  return values.flatMap((value) =>
    tracer
      .contour(field, value)
      .coordinates.flat()
      .flatMap((ring) =>
        stretchesOf(
          ring.map(([x, y]) => ({ x, y })),
          isCrossing,
        ),
      )
      .map((points) => ({ value, points })),
  );
}

/** The unbroken stretches of a ring's kept points, wherever the ring happens to start. */
function stretchesOf(ring: ScreenPoint[], isKept: (point: ScreenPoint) => boolean) {
  const firstBreak = ring.findIndex((point) => !isKept(point));
  if (firstBreak < 0) return [ring];
  const stretches: ScreenPoint[][] = [];
  for (const point of [...ring.slice(firstBreak), ...ring.slice(1, firstBreak)]) {
    if (isKept(point)) stretches[stretches.length - 1].push(point);
    else stretches.push([]);
  }
  return stretches.filter((stretch) => stretch.length > 1);
}
