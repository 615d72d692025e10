import { METERS_PER_FATHOM } from "@core/format/units";
import { boundsAround } from "@core/geo";
import { buildGrid, geometryOver } from "@core/geo/grid";
import { buildContours } from "../../scripts/chart/contours";
import { blendInSquares, medianFiltered } from "../../scripts/chart/depths";
import { inlay } from "../../scripts/chart/inlay";
import { openShoreline, packLand } from "../../scripts/chart/land";

const AREA = { south: 44, west: -126, north: 45, east: -125 };

const block = (south, west, north, east) =>
  [
    [south, west],
    [south, east],
    [north, east],
    [north, west],
    [south, west],
  ].map(([lat, lon]) => ({ lat, lon }));
const shoreOf = (rings) => openShoreline(packLand(rings));
/** Deepens to the west, through 100 fathoms at 125.5°W. */
const slope = ({ lon }) => (-125 - lon) * 200 * METERS_PER_FATHOM;

function hundredFathomLines(grids, ...islands) {
  const shoreline = shoreOf([block(0, 0, 1, 1), ...islands]);
  return buildContours([grids].flat(), shoreline).find(({ fathoms }) => fathoms === 100).lines;
}

test("a contour lies at its depth, ignores a false shoal and does not follow the grid's edge", () => {
  const grid = buildGrid(geometryOver(AREA, 0.01), slope);
  for (const row of [50, 51, 52]) grid.values.fill(5, row * grid.cols + 20, row * grid.cols + 23);
  expect(hundredFathomLines(grid)).toHaveLength(2);
  expect(hundredFathomLines(medianFiltered(grid, 2))).toEqual([
    [
      { lat: 44.995, lon: -125.5 },
      { lat: 44.005, lon: -125.5 },
    ],
  ]);
});

test("a contour stops at land that is too narrow for the grid to show", () => {
  const spit = block(44.499, -125.6, 44.501, -125);
  expect(hundredFathomLines(buildGrid(geometryOver(AREA, 0.01), slope), spit)).toHaveLength(2);
});

test("where two grids disagree, a contour slants from one to the other", () => {
  const fine = buildGrid(
    geometryOver({ ...AREA, north: 44.5 }, 0.01),
    (point) => slope(point) + 10,
  );
  const [line, ...others] = hundredFathomLines([
    ...blendInSquares([buildGrid(geometryOver(AREA, 0.04), slope), fine], 0.01),
  ]);
  const change = boundsAround(line.filter(({ lat }) => lat > 44.3 && lat < 44.7));
  expect(others).toEqual([]);
  expect(change.east - change.west).toBeCloseTo(0.027, 2);
  expect(change.north - change.south).toBeGreaterThan(0.08);
});

test("a bank on the corner of four squares has one closed contour", () => {
  const around = { south: 44.5, west: -125.5, north: 45.5, east: -124.5 };
  const bank = ({ lat, lon }) => Math.hypot(lat - 45, lon + 125) * 500 * METERS_PER_FATHOM;
  const squares = [...blendInSquares([buildGrid(geometryOver(around, 0.01), bank)], 0.01)];
  const [ring, ...others] = hundredFathomLines(squares);
  expect([squares.length, others, ring.at(-1)]).toEqual([4, [], ring[0]]);
  for (const { lat, lon } of ring) expect(Math.hypot(lat - 45, lon + 125)).toBeCloseTo(0.2, 3);
});

test("fine land set into coarse land is one ring, with each source's shore in its own place", () => {
  const box = { south: 4, west: 0, north: 6, east: 6 };
  const [fineIsland, coarseIsland] = [block(5, 1, 5.2, 1.2), block(4.4, 1, 4.6, 1.2)];
  const rings = inlay([block(4, 3.2, 6, 6), fineIsland], box, [block(1, 3, 9, 9), coarseIsland]);
  const { isAtSea } = shoreOf(rings);
  expect(rings).toHaveLength(2);
  expect(rings.flat().filter(({ lon }) => lon === box.east)).toEqual([]);
  expect([3, 5, 7].map((lat) => isAtSea({ lat, lon: 3.1 }))).toEqual([false, true, false]);
  expect([4.5, 5.1].map((lat) => isAtSea({ lat, lon: 1.1 }))).toEqual([true, false]);
});
