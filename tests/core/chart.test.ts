import {
  crossesLand,
  depthContours,
  GROUNDS,
  isAtSea,
  nearestPort,
  portById,
  PORTS,
  portSchema,
  seaMask,
  searchPorts,
  suggestedPorts,
  timeZoneAt,
} from "@core/chart";
import { packPaths, pointsOf, unpackPaths } from "@core/chart/paths";
import { outlinesIn, withMargin } from "@core/chart/view";
import { cellCenter, geometryOver } from "@core/geo/grid";
import { lerp } from "@core/util/math";
import { viewAt } from "@tests/support/views";
import { uniq } from "es-toolkit/array";
import { sum } from "es-toolkit/math";
import fc from "fast-check";
import { isPointInPolygon } from "geolib";
import { readdirSync, statSync } from "node:fs";

const at = (lat, lon) => ({ lat, lon });
const between = (min, max) => fc.nat(1e6).map((step) => lerp(min, max, step / 1e6));

test("the bundled chart is under 2 MB", () => {
  const folder = `${__dirname}/../../core/chart/data`;
  const sizes = readdirSync(folder).map((name) => statSync(`${folder}/${name}`).size);
  expect(sum(sizes)).toBeLessThan(2_000_000);
});

test("a packed path of any length comes back whole, or as its ends and the points for a zoom", () => {
  const degrees = (most) => fc.integer({ min: -most * 1e4, max: most * 1e4 }).map((n) => n / 1e4);
  const point = fc.record({ lat: degrees(90), lon: degrees(180), minZoom: fc.nat(13) });
  const line = fc.array(point, { minLength: 2, maxLength: 300, size: "max" });
  fc.assert(
    fc.property(line, fc.nat(13), (points, zoom) => {
      const [path] = unpackPaths(packPaths([points]));
      const shown = points.filter(
        ({ minZoom }, i) => minZoom <= zoom || i % (points.length - 1) === 0,
      );
      expect(pointsOf(path.runs, zoom)).toEqual(shown.map(({ lat, lon }) => at(lat, lon)));
    }),
    { seed: 1 },
  );
});

describe("land and sea", () => {
  test.each([
    ["Grays Harbor", 46.95, -124.05, true],
    ["Puget Sound", 47.7, -122.45, true],
    ["the Long Beach Peninsula", 46.45, -124.045, false],
    ["Tatoosh Island", 48.3922, -124.7355, false],
    ["the fine box's east side", 40, -116, false],
    ["the fine box's north side", 51, -120, false],
    ["Kansas", 39, -100, false],
    ["Hawaii", 19.6, -155.5, false],
    ["the Gulf of Mexico", 25, -90, true],
    ["the Atlantic, behind every shore", 45, -40, true],
  ])("%s", (_, lat, lon, isSea) => expect(isAtSea(at(lat, lon))).toBe(isSea));

  test("every entrance and ground is at sea", () => {
    const points = [...PORTS.map((port) => port.entrance), ...GROUNDS];
    expect(points.filter((point) => !isAtSea(point))).toEqual([]);
  });

  test("the mask agrees with each cell's own center, also when it starts inland", () => {
    const geometry = geometryOver({ south: 47, west: -123.7, north: 49, east: -122 }, 0.013711);
    const mask = seaMask(geometry);
    const centerOf = (cell) =>
      cellCenter(geometry, Math.floor(cell / geometry.cols), cell % geometry.cols);
    expect(mask).toEqual(mask.map((_, cell) => Number(isAtSea(centerOf(cell)))));
    expect(uniq(mask).sort()).toEqual([0, 1]);
  });

  test.each([
    ["over Cape Flattery", at(48.383, -124.578), at(48.2, -124.9), true],
    ["round Cape Flattery", at(48.43, -124.6), at(48.43, -124.9), false],
    ["over a small island", at(48.3922, -124.8), at(48.3922, -124.728), true],
    ["short of that island", at(48.3922, -124.8), at(48.3922, -124.75), false],
    ["wholly inland", at(45, -122), at(45.1, -122), true],
    ["of no length", at(46, -125), at(46, -125), false],
  ])("a leg %s", (_, from, to, crosses) => {
    expect([crossesLand(from, to), crossesLand(to, from)]).toEqual([crosses, crosses]);
  });

  test("a leg among the San Juans that crosses no land is at sea all the way", () => {
    const point = fc.record({ lat: between(48.2, 48.7), lon: between(-123.3, -122.7) });
    const legs = fc.sample(fc.noBias(fc.tuple(point, point)), { seed: 1, numRuns: 400 });
    const clear = legs.filter(([from, to]) => !crossesLand(from, to));
    const passed = clear.flatMap(([from, to]) =>
      Array.from({ length: 201 }, (_, i) =>
        at(lerp(from.lat, to.lat, i / 200), lerp(from.lon, to.lon, i / 200)),
      ),
    );
    expect(clear.length).toBeGreaterThan(50);
    expect(passed.filter((spot) => !isAtSea(spot))).toEqual([]);
  });
});

describe("contours", () => {
  const contours = depthContours();

  test("have the nine depths, and none touches land", () => {
    expect(uniq(contours.map(({ fathoms }) => fathoms))).toEqual([
      10, 20, 30, 40, 50, 100, 200, 500, 1000,
    ]);
    expect(contours.flatMap(({ points }) => points.filter((point) => !isAtSea(point)))).toEqual([]);
  });

  test("the shelf's edge is one line through both depth grids, from 55°N to 35°N", () => {
    const [{ points }] = contours
      .filter(({ fathoms }) => fathoms === 100)
      .sort((a, b) => b.points.length - a.points.length);
    expect([points[0].lat, points.at(-1).lat]).toEqual([expect.closeTo(55), expect.closeTo(35)]);
  });
});

test.each([
  ["Westport", at(46.9, -124.1), 11],
  ["the San Juans", at(48.55, -123), 9],
  ["the join of the two shorelines", at(51, -127.7), 9],
  ["inland Oregon", at(44, -120), 12],
  ["the West Coast", at(42, -124), 5],
])("the land drawn for %s, margin included, is where the land is", (_, middle, zoom) => {
  const view = viewAt(middle, zoom);
  const rings = outlinesIn(view).filter(({ fathoms }) => fathoms === null);
  const area = withMargin(view, 180);
  const geometry = geometryOver(area, (area.east - area.west) / 14);
  const mask = seaMask(geometry);
  const wrong = mask.filter((isSea, cell) => {
    const point = cellCenter(geometry, Math.floor(cell / geometry.cols), cell % geometry.cols);
    return rings.some(({ points }) => isPointInPolygon(point, points)) === Boolean(isSea);
  });
  expect(wrong.length / mask.length).toBeLessThan(0.02);
});

describe("ports", () => {
  test("all fit the schema", () => {
    expect(PORTS.map((port) => portSchema.parse(port))).toEqual(PORTS);
  });

  test.each([
    ["  WEST ", "westport-wa"],
    ["coos bay", "charleston-or"],
    ["Charleston, SC", "charleston-sc"],
    ["port o’connor", "port-oconnor-tx"],
    ["st augustine", "st-augustine-fl"],
    ["or", "astoria-or"],
    ["garabaldi", "garibaldi-or"],
    ["xqzzy", undefined],
  ])("a search for %j", (text, id) => expect(searchPorts(text)[0]?.id).toBe(id));

  test("suggestions start with the port itself and its main neighbors", () => {
    const names = suggestedPorts(portById("westport-wa")).map(({ name }) => name);
    expect(names.slice(0, 2)).toEqual(["Westport", "Ilwaco"]);
  });

  test("a place keeps the time of the nearest port, or nautical time far from any", () => {
    expect(nearestPort(at(44.6, -124.6)).name).toBe("Newport");
    expect([at(46, -126), at(20, -157), at(35, -140), at(0, 150)].map(timeZoneAt)).toEqual([
      "America/Los_Angeles",
      "Pacific/Honolulu",
      "Etc/GMT+9",
      "Etc/GMT-10",
    ]);
  });
});
