import { detectTemperatureBreaks } from "@core/breaks";
import { distanceNm, nearestOf } from "@core/geo";
import { cellCenter, colAt } from "@core/geo/grid";
import { readNetcdf } from "@functions/feeds/formats/netcdf3";
import { withoutShore } from "@functions/feeds/landMask";
import { recording } from "@tests/support/recordings";
import { maxBy } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import { readFileSync } from "node:fs";

/** On those days the Stream was over 24 °C, and the water inshore of it under 21 °C. */
const [STREAM_CELSIUS, INSHORE_CELSIUS] = [24, 21];
/** About 12 nm. A slower fall is no wall. */
const WIDEST_CELLS = 10;

const passes = readNetcdf(readFileSync(recording("ocean-east/sst_hatteras.nc")), "sst");

/**
 * The wall, found without gradients: on each meridian east of Cape Lookout, the cells between the
 * Stream's water and the inshore water north of it. A crossing with a gap in it is left out.
 */
function crossingsIn(grid) {
  return range(colAt(grid, -76.4), grid.cols).flatMap((col) => {
    const column = range(grid.rows).map((row) => grid.values[row * grid.cols + col]);
    const warmest = maxBy(range(grid.rows), (row) => column[row] || 0);
    const end = column.findIndex((celsius, row) => row > warmest && !(celsius > INSHORE_CELSIUS));
    const start = column.findLastIndex((celsius, row) => row < end && celsius > STREAM_CELSIUS);
    if (start < 0 || Number.isNaN(column[end]) || end - start > WIDEST_CELLS) return [];
    return [range(start, end + 1).map((row) => cellCenter(grid, row, col))];
  });
}

test.each([1, 2, 3, 4])("the Gulf Stream's north wall is a break in Hatteras pass %d", (number) => {
  const grid = withoutShore(passes[number - 1].grid);
  const strong = detectTemperatureBreaks(grid)
    .filter(({ strength }) => strength >= 0.5)
    .flatMap(({ points }) => points);
  const wall = crossingsIn(grid);
  const found = wall.filter((cells) =>
    cells.some((cell) => distanceNm(cell, nearestOf(strong, cell)) <= 1),
  );
  process.stdout.write(`North wall, pass ${number}: ${found.length} of ${wall.length} crossings\n`);
  expect(wall.length).toBeGreaterThan(20);
  expect(found.length / wall.length).toBeGreaterThanOrEqual(0.8);
});
