import { geometryOver } from "@core/geo/grid";
import { screenProduct } from "@functions/feeds/screening";

/** A pass over the Olympic coast, of which about a third is sea. */
function passWith(celsiusInColumn) {
  const geometry = geometryOver({ south: 47.4, west: -125, north: 47.8, east: -123.4 }, 0.1);
  const values = new Float32Array(geometry.rows * geometry.cols).map((_, cell) =>
    celsiusInColumn(cell % geometry.cols),
  );
  const layers = { sst: [{ time: 0, bands: [{ ...geometry, values }] }] };
  return { key: "pass", source: "Test", sourceTime: 0, layers };
}

test("screens a product only once", () => {
  const pass = passWith(() => 14);
  const screened = screenProduct(pass, "test");
  pass.layers.sst[0].bands[0].values.fill(0);
  expect(screenProduct(screened, "test")).toBe(screened);
  expect(() => screenProduct(pass, "test")).toThrow(/are zero/);
});

test("values on land cannot hide a share of zeros at sea", () => {
  const pass = passWith((column) => (column === 0 ? 0 : 14));
  expect(() => screenProduct(pass, "test")).toThrow(/cells of sst are zero/);
});
