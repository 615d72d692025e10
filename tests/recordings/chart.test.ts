import { depthContours } from "@core/chart";
import { METERS_PER_FATHOM } from "@core/format/units";
import { boundsAround, boundsContain } from "@core/geo";
import { valueAt } from "@core/geo/grid";
import { recording } from "@tests/support/recordings";
import { readGrid } from "../../scripts/chart/depths";
import { readTable } from "../../scripts/chart/sources";

const contours = depthContours();

test("nine in ten points of the contours off the open coast are within 10% of GEBCO's depth", () => {
  const grid = readGrid(recording("ocean"), "depth.nc");
  const openCoast = { south: 40, west: -131, north: 48, east: -124 };
  const errors = contours.flatMap(({ fathoms, points }) =>
    points
      .filter((point) => boundsContain(openCoast, point))
      .map((point) => Math.abs(valueAt(grid, point) / (fathoms * METERS_PER_FATHOM) - 1)),
  );
  expect(errors.filter((error) => error < 0.1).length / errors.length).toBeGreaterThan(0.9);
});

test("no suspect shoal or pit has a contour of its own", () => {
  const specks = contours
    .map(({ points }) => boundsAround(points))
    .filter(({ south, west, north, east }) => north - south < 0.02 && east - west < 0.02);
  const ringed = readTable(recording("ocean"), "depth-suspect.csv").filter(({ lat, lon }) =>
    specks.some((speck) => boundsContain(speck, { lat: Number(lat), lon: Number(lon) })),
  );
  expect(ringed).toEqual([]);
});
