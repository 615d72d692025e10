import { GAP, LAYERS, quantize } from "@core/ocean/layers";
import { traceIsolines } from "@core/render/raster";
import { TEST_BOUNDS } from "@tests/support/ocean";

const SIDE = 21;
const [band] = LAYERS.sst.bands;

function trace(valueAt: (x: number, y: number) => number | null, values: number[]) {
  const codes = Uint16Array.from({ length: SIDE * SIDE }, (_, pixel) => {
    const value = valueAt((pixel % SIDE) + 0.5, Math.floor(pixel / SIDE) + 0.5);
    return value === null ? GAP : quantize(band, value);
  });
  return traceIsolines({ band, codes }, { bounds: TEST_BOUNDS, width: SIDE, height: SIDE }, values);
}

test("a cold pool gets one closed ring for each value, at its radius", () => {
  const pool = (x, y) => 10 + Math.hypot(x - 10.5, y - 10.5);
  const rings = trace(pool, [13.3, 13.6, 17.5]);
  expect(rings.map(({ value }) => value)).toEqual([13.3, 13.6, 17.5]);
  for (const { value, points } of rings) {
    expect(points.at(-1)).toEqual(points[0]);
    for (const { x, y } of points) expect(Math.abs(pool(x, y) - value)).toBeLessThan(0.1);
  }
});

test("a line breaks at a gap, and does not run round it or along the view's edge", () => {
  const lines = trace((x, y) => (Math.abs(y - 10.5) < 2 && x > 5 ? null : x), [10.2]);
  const rows = lines.map(({ points }) => points.map(({ y }) => y));
  expect(rows.map((ys) => [Math.min(...ys), Math.max(...ys)])).toEqual([
    [0.5, 8.5],
    [12.5, 20.5],
  ]);
  for (const { x } of lines.flatMap(({ points }) => points)) expect(x).toBeCloseTo(10.2, 1);
});
