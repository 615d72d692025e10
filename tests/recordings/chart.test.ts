import { depthContours, isAtSea } from "@core/chart";
import { METERS_PER_FATHOM } from "@core/format/units";
import { boundsAround, boundsContain, travel } from "@core/geo";
import { boundsOfGrid, valueAt } from "@core/geo/grid";
import { REGIONS } from "@core/geo/regions";
import { recording } from "@tests/support/recordings";
import { range } from "es-toolkit/math";
import { DEPTH_FILES, readGrid } from "../../scripts/chart/depths";
import { readRecalled } from "../../scripts/chart/places";
import { readTable } from "../../scripts/chart/sources";

const contours = depthContours(REGIONS[0].bounds);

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

describe("outside the Northwest", () => {
  const grids = DEPTH_FILES.map((name) => readGrid(recording(""), name));
  const fathomsAt = (point) =>
    valueAt(
      grids.findLast((grid) => boundsContain(boundsOfGrid(grid), point)),
      point,
    ) / METERS_PER_FATHOM;

  test.each([
    ["San Diego", { lat: 32.5, lon: -118 }],
    ["Venice", { lat: 28.6, lon: -89 }],
    ["Hatteras", { lat: 35, lon: -75.2 }],
    ["Kona", { lat: 19.7, lon: -156.2 }],
    ["Sitka", { lat: 57, lon: -136.3 }],
  ])("off %s, land is where the grid has it and contours are at their depth", (_, middle) => {
    const area = boundsAround([middle], 40);
    const errors = depthContours(area).flatMap(({ fathoms, points }) =>
      points
        .filter((point) => fathoms >= 100 && boundsContain(area, point))
        .map((point) => Math.abs(fathomsAt(point) / fathoms - 1)),
    );
    expect(errors.sort((a, b) => a - b)[errors.length >> 1]).toBeLessThan(0.1);

    const points = range(1000).map((step) => travel(middle, step * 137.5, step * 0.06));
    const wrong = points.filter((point) => isAtSea(point) !== fathomsAt(point) > 0);
    expect(wrong.length).toBeLessThan(50);
  });

  test("each model-labelled ground has its kind's shape and its recalled depth", () => {
    const unconfirmed = readRecalled("grounds.csv").filter(({ lat, lon, kind, fathoms }) => {
      const point = { lat: Number(lat), lon: Number(lon) };
      const depth = fathomsAt(point);
      const rings = [1, 2.5, 6].map((nm) =>
        range(16).map((step) => fathomsAt(travel(point, step * 22.5, nm))),
      );
      if (kind === "canyon")
        return !rings.some((ring) => range(8).some((i) => Math.max(ring[i], ring[i + 8]) < depth));
      const standsUp = rings.some((ring) => ring.filter((other) => other > depth).length >= 12);
      return Math.abs(depth / fathoms - 1) > 0.4 || (kind !== "ground" && !standsUp);
    });
    expect(unconfirmed.map(({ name }) => name)).toEqual([]);
  });
});
