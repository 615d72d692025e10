import { detectColorBreaks, detectTemperatureBreaks } from "@core/breaks";
import { cellAt, colAt } from "@core/geo/grid";
import { readNetcdf } from "@functions/feeds/formats/netcdf3";
import { withoutShore } from "@functions/feeds/landMask";
import { recording } from "@tests/support/recordings";
import { readFileSync } from "node:fs";

const gridsOf = (file, variable) =>
  readNetcdf(readFileSync(recording(`ocean/${file}`)), variable).map(({ grid }) => grid);

function markedCells(grid, detect = detectTemperatureBreaks) {
  const cells = detect(grid).flatMap(({ points }) => points.map((point) => cellAt(grid, point)));
  return new Set(cells.map(({ row, col }) => row * grid.cols + col));
}

const around = ({ cols }, cell) =>
  [-cols, 0, cols].flatMap((up) => [-1, 0, 1].map((right) => cell + up + right));
const shareOf = (cells, isSo) => cells.filter(isSo).length / cells.length;

const [[sst], [fronts], [gradient]] = ["sst", "sst_front", "sst_gradient"].map((variable) =>
  gridsOf("california_fronts.nc", variable),
);

/** Prints and returns how well the breaks match NOAA's fronts, to within a cell, with some cells hidden. */
function agreement(name, isHidden = (_cell) => false) {
  const ours = markedCells({
    ...sst,
    values: sst.values.map((value, cell) => (isHidden(cell) ? NaN : value)),
  });
  // NOAA marks hardly any front in a cell that touches cloud.
  const strongFronts = [...gradient.values.keys()].filter(
    (cell) => gradient.values[cell] >= 0.1 && !around(sst, cell).some(isHidden),
  );
  const precision = shareOf([...ours], (cell) =>
    around(sst, cell).some((near) => fronts.values[near] === 1),
  );
  const recall = shareOf(strongFronts, (cell) => around(sst, cell).some((near) => ours.has(near)));
  process.stdout.write(
    `Breaks ${name}: precision ${precision.toFixed(3)}, recall ${recall.toFixed(3)}\n`,
  );
  return { precision, recall };
}

test("breaks agree with NOAA's own fronts off California", () => {
  const { precision, recall } = agreement("on 2024-07-19");
  expect(precision).toBeGreaterThanOrEqual(0.85);
  expect(recall).toBeGreaterThanOrEqual(0.9);
});

// This is harder than a cloudy day, since NOAA saw these fronts whole. The rules beside cloud were
// chosen with the same cloud laid over other water.
test.each([1, 2, 3, 4])(
  "they are still found under the real cloud of Hatteras pass %d",
  (number) => {
    const pass = gridsOf("../ocean-east/sst_hatteras.nc", "sst")[number - 1];
    // Only the open sea east of 74°W, repeated, so that every gap is cloud.
    const firstCol = colAt(pass, -74);
    const { precision, recall } = agreement(`under the cloud of pass ${number}`, (cell) => {
      const row = Math.floor(cell / sst.cols) % pass.rows;
      const col = firstCol + ((cell % sst.cols) % (pass.cols - firstCol));
      return Number.isNaN(pass.values[row * pass.cols + col]);
    });
    expect(precision).toBeGreaterThanOrEqual(0.85);
    expect(recall).toBeGreaterThanOrEqual(0.9);
  },
);

test.each([
  ...[...gridsOf("sst.nc", "sst"), ...gridsOf("sst_2024.nc", "sst")].map((grid, week) => ({
    name: `week ${week + 1} of SST`,
    grid,
    detect: detectTemperatureBreaks,
  })),
  {
    name: "a clear day of chlorophyll",
    grid: gridsOf("chlorophyll.nc", "chlor_a")[3],
    detect: detectColorBreaks,
  },
])("$name has breaks in a small share of its water, and none beside a gap", ({ grid, detect }) => {
  const water = withoutShore(grid);
  const marked = [...markedCells(water, detect)];
  const share = marked.length / water.values.filter(Number.isFinite).length;
  expect(share).toBeGreaterThan(0.005);
  expect(share).toBeLessThan(0.07);
  expect(
    marked.filter((cell) => around(water, cell).some((near) => Number.isNaN(water.values[near]))),
  ).toEqual([]);
});
