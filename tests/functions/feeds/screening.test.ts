import { geometryOver } from "@core/geo/grid";
import { LAYERS } from "@core/ocean/layers";
import { expectEveryField } from "@functions/feeds/plausibility";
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

describe("far from the Northwest", () => {
  /** A layer over open water in the Gulf of Alaska, whose twenty columns each hold one value. */
  function screen(layerId, valueInColumn) {
    const geometry = { south: 57, west: -146, latStep: 0.02, lonStep: 0.02, rows: 5, cols: 20 };
    const values = new Float32Array(100).map((_, cell) => valueInColumn(cell % 20));
    const bands = LAYERS[layerId].bands.map(() => ({ ...geometry, values }));
    const product = {
      key: "",
      source: "",
      sourceTime: 0,
      layers: { [layerId]: [{ time: 0, bands }] },
    };
    return expectEveryField(screenProduct(product, "test")).layers[layerId][0].bands[0].values;
  }

  test.each<[string, string, (column) => number]>([
    ["water at the freezing point", "sst", (column) => Math.round((column - 10) / 5) / 10],
    ["water at the edge of the ice", "sstAnalysis", (column) => Math.max(-1.8, column - 19)],
    ["a bay in a tropical heat wave", "sst", (column) => 36 + column / 8],
    ["a river's mouth", "salinity", (column) => Math.max(0, column - 3) ** 3 / 150],
    ["a salty lagoon", "salinity", (column) => 36 + column / 4],
    ["the clearest blue water", "chlorophyll", (column) => 0.02 + column / 1000],
    ["the Gulf Stream", "currents", (column) => 3 + column / 8],
    ["the rim of an eddy", "seaHeight", (column) => (column - 10) / 10],
    ["a sea with no swell", "swell", () => NaN],
  ])("%s is kept whole", (_, layerId, valueInColumn) => {
    expect(screen(layerId, valueInColumn).slice(0, 20)).toEqual(
      new Float32Array(20).map((_, column) => valueInColumn(column)),
    );
  });

  test.each<[string, (column) => number]>([
    ["sst", (column) => Math.max(0, column - 10) / 2],
    ["salinity", (column) => (column < 5 ? 0 : 30)],
    ["swell", () => 0],
  ])("%s that is filled with zeros is still refused", (layerId, valueInColumn) => {
    expect(() => screen(layerId, valueInColumn)).toThrow(/are zero/);
  });
});
