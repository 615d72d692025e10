import { buildGrid, cellAt, geometryOver } from "@core/geo/grid";
import { mergeMosaics, mosaicOfPass, packMosaic, tileIdsOf, unpackMosaic } from "@core/ocean/tiles";
import { oceanOf, TEST_BOUNDS } from "@tests/support/ocean";

const pass = (time, valueOf, step = 0.02, bounds = TEST_BOUNDS) =>
  mosaicOfPass(buildGrid(geometryOver(bounds, step), valueOf), { time, source: `Pass ${time}` });
const merge = (...passes) => passes.reduce((held, added) => mergeMosaics(held, added, 0));

function read({ grid, passes, passOfCell }, lat, lon = -125.5) {
  const { row, col } = cellAt(grid, { lat, lon });
  const cell = row * grid.cols + col;
  return [grid.values[cell], passes[passOfCell[cell] - 1]?.time];
}

const oldest = pass(1, ({ lat }) => (lat < 47.5 ? 11 : NaN));
const middle = pass(2, ({ lat }) => (lat < 47 ? 12 : NaN), 0.1);
const newest = pass(3, ({ lat }) => (lat < 46.5 ? 13 : NaN));

test("each cell keeps its newest value and that value's time", () => {
  const mosaic = merge(oldest, middle, newest);
  expect([46.2, 46.7, 47.2, 47.7].map((lat) => read(mosaic, lat))).toEqual([
    [13, 3],
    [12, 2],
    [11, 1],
    [NaN, undefined],
  ]);
});

test("the order of arrival makes no difference, and the finest grid is kept", () => {
  const inOrder = merge(oldest, middle, newest);
  expect(merge(middle, newest, oldest)).toEqual(inOrder);
  expect(merge(newest, oldest, middle)).toEqual(inOrder);
  expect(inOrder.grid).toMatchObject(geometryOver(TEST_BOUNDS, 0.02));
});

test("a small, fine granule loses none of the area around it", () => {
  const granule = pass(3, () => 13, 0.01, { south: 46.4, west: -125.6, north: 46.6, east: -125.4 });
  const mosaic = merge(middle, granule);
  expect([read(mosaic, 46.5), read(mosaic, 46.001, -125.999)]).toEqual([
    [13, 3],
    [12, 2],
  ]);
});

test("a pass that has aged out or is covered over is dropped", () => {
  const aged = mergeMosaics(merge(oldest, middle), newest, 2);
  expect(read(aged, 47.2)).toEqual([NaN, undefined]);
  expect(
    merge(
      aged,
      pass(4, () => 14),
    ).passes,
  ).toEqual([{ time: 4, source: "Pass 4" }]);
});

test("a mosaic of several tiles survives packing", async () => {
  const mosaic = merge(
    oldest,
    pass(3, ({ lon }) => (lon > -124.6 ? 13 : NaN), 0.005),
  );
  const packed = packMosaic({ layerId: "sst", regionId: "pnw", source: "", sourceTime: 3 }, mosaic);
  const tiles = await oceanOf(packed).loadTiles(tileIdsOf(packed.frame));
  const { grid, passOfCell } = unpackMosaic(packed.frame, tiles as any);
  expect(grid.values.join()).toBe(mosaic.grid.values.join());
  expect(passOfCell.join()).toBe(mosaic.passOfCell.join());
});
