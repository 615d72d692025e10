import { geometryOver, valueAt } from "@core/geo/grid";
import { screenProduct } from "@functions/feeds/screening";

const SEA = { lat: 47.55, lon: -124.95 };
const LAND = { lat: 47.55, lon: -123.55 };

/** A pass over the Olympic coast, of which about a third is sea. */
function passWith(celsiusInColumn) {
  const geometry = geometryOver({ south: 47.4, west: -125, north: 47.8, east: -123.4 }, 0.1);
  const values = new Float32Array(geometry.rows * geometry.cols).map((_, cell) =>
    celsiusInColumn(cell % geometry.cols),
  );
  const layers = { sst: [{ time: 0, bands: [{ ...geometry, values }] }] };
  return { key: "pass", source: "Test", sourceTime: 0, layers };
}

test("makes gaps of land, and leaves a screened product alone", () => {
  const screened = screenProduct(
    passWith(() => 14),
    "test",
  );
  const [grid] = screened.layers.sst![0].bands;
  expect([valueAt(grid, SEA), valueAt(grid, LAND)]).toEqual([14, NaN]);
  expect(screenProduct(screened, "test")).toBe(screened);
});

test("values on land cannot hide a share of zeros at sea", () => {
  const pass = passWith((column) => (column === 0 ? 0 : 14));
  expect(() => screenProduct(pass, "test")).toThrow(/cells of sst are zero/);
});
