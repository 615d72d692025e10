import {
  countryAt,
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
import { boundsContain, distanceNm, joinBounds, nearestOf, travel } from "@core/geo";
import { cellCenter, geometryOver } from "@core/geo/grid";
import { regionAt, REGIONS } from "@core/geo/regions";
import { lerp } from "@core/util/math";
import { viewAt } from "@tests/support/views";
import { uniq } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import fc from "fast-check";
import { isPointInPolygon } from "geolib";

const at = (lat, lon) => ({ lat, lon });
const between = (min, max) => fc.nat(1e6).map((step) => lerp(min, max, step / 1e6));

test.each(["westport-wa", "venice-la", "kailua-kona-hi"])(
  "the chart at %s loads under 1.5 MB of outlines",
  (portId) => {
    jest.isolateModules(() => {
      const { OUTLINE_FILES } = jest.requireActual("@core/chart/data/files");
      const reads = Object.keys(OUTLINE_FILES).map((file) => jest.spyOn(OUTLINE_FILES, file));
      const { entrance } = portById(portId);
      jest.requireActual("@core/chart/view").outlinesIn(viewAt(entrance, 7.2));
      jest.requireActual("@core/chart/outlines").isAtSea(entrance);
      const loaded = reads.flatMap(({ mock }) => mock.results[0]?.value ?? []).join("");
      expect(loaded.length).toBeGreaterThan(0);
      expect(loaded.length).toBeLessThan(1_500_000);
    });
  },
);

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
    ["Pamlico Sound", 35.35, -75.8, true],
    ["the Outer Banks", 35.35, -75.505, false],
    ["Kruzof Island", 57.05, -135.75, false],
    ["Sitka Sound", 57, -135.55, true],
    ["the Sea of Cortez", 27, -111, true],
    ["the Gulf of Mexico", 25, -90, true],
    ["the Atlantic, behind every shore", 45, -40, true],
  ])("%s", (_, lat, lon, isSea) => expect(isAtSea(at(lat, lon))).toBe(isSea));

  test("every entrance and ground is at sea", () => {
    const points = [...PORTS.map((port) => port.entrance), ...GROUNDS];
    expect(points.filter((point) => !isAtSea(point))).toEqual([]);
  });

  test("no two grounds share an id", () => {
    expect(new Set(GROUNDS.map(({ id }) => id)).size).toBe(GROUNDS.length);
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

  test.each([3, 7, 40])(
    "a leg crosses land if one of its %i parts does, and only then",
    (count) => {
      const start = fc.record({ lat: between(48.2, 48.7), lon: between(-123.3, -122.7) });
      const courses = fc.tuple(start.filter(isAtSea), between(0, 360));
      const verdicts = fc
        .sample(fc.noBias(courses), { seed: 1, numRuns: 400 })
        .map(([from, bearing]) => {
          const end = travel(from, bearing, 7);
          const mark = (i) =>
            at(lerp(from.lat, end.lat, i / count), lerp(from.lon, end.lon, i / count));
          const byParts = range(count).some((i) => crossesLand(mark(i), mark(i + 1)));
          return `${crossesLand(from, end)} ${byParts}`;
        });
      expect(uniq(verdicts).sort()).toEqual(["false false", "true true"]);
    },
  );
});

describe("contours", () => {
  const contours = depthContours(joinBounds(REGIONS.map(({ bounds }) => bounds)));

  test("have the nine depths, and none touches land", () => {
    expect(uniq(contours.map(({ fathoms }) => fathoms))).toEqual([
      10, 20, 30, 40, 50, 100, 200, 500, 1000,
    ]);
    const ends = contours.flatMap(({ points }) => [points[0], points.at(-1)]);
    const northwest = depthContours(REGIONS[0].bounds).flatMap(({ points }) => points);
    expect([...ends, ...northwest].filter((point) => !isAtSea(point))).toEqual([]);
  });

  test.each([
    ["Alaska to Baja", at(57, -136.3), at(23, -110.5)],
    ["Texas to Florida", at(26, -95.5), at(25, -84.5)],
    ["Cape Hatteras to Georges Bank", at(35, -74.9), at(40.2, -67.5)],
  ])("the 1,000 fathom line runs unbroken from %s", (_, ...places) => {
    const passes = (points, place) => distanceNm(nearestOf(points, place), place) < 30;
    const through = contours.filter(
      ({ fathoms, points }) => fathoms === 1000 && places.every((place) => passes(points, place)),
    );
    expect(through).toHaveLength(1);
  });
});

test.each([
  ["Westport", at(46.9, -124.1), 11],
  ["the San Juans", at(48.55, -123), 9],
  ["the join of the two shorelines", at(51, -127.7), 9],
  ["Sitka", at(57.05, -135.35), 9],
  ["the Mississippi's mouth", at(29.2, -89.3), 10],
  ["the join of the Gulf and the Atlantic", at(26.4, -82), 10],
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

test("a shore is rough while it is off screen, and in full detail once it is in view", () => {
  const sound = { south: 47.2, west: -123, north: 48.2, east: -122.2 };
  const pointsFrom = (middle) =>
    outlinesIn(viewAt(middle, 7))
      .flatMap(({ points }) => points)
      .filter((point) => boundsContain(sound, point)).length;
  expect(pointsFrom(at(47.5, -125.4))).toBeGreaterThan(20);
  expect(pointsFrom(at(47.5, -125.4))).toBeLessThan(pointsFrom(at(47.5, -123)) / 3);
});

describe("ports", () => {
  test("near any port, a point has the zone of the nearest on its side of the border", () => {
    const places = fc.tuple(fc.constantFrom(...PORTS), between(0, 360), between(0, 120));
    fc.assert(
      fc.property(places, (place) => {
        const point = travel(...place);
        const country = countryAt(point);
        const port = nearestPort(
          point,
          PORTS.filter((one) => one.country === country),
        );
        fc.pre(port !== null && distanceNm(point, port) < 600);
        return timeZoneAt(point) === port.timeZone;
      }),
      { numRuns: 3000 },
    );
  });

  test("all fit the schema", () => {
    expect(PORTS.map((port) => portSchema.parse(port))).toEqual(PORTS);
  });

  test("each lies in a region, and an ocean port has 10 nm of clear water to seaward", () => {
    expect(PORTS.filter((port) => !regionAt(port) || !regionAt(port.entrance))).toEqual([]);
    const shutIn = PORTS.filter(
      ({ waters, entrance, seaward }) =>
        waters === "ocean" && crossesLand(entrance, travel(entrance, seaward, 10)),
    );
    expect(shutIn).toEqual([]);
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
    // Off Cabo San Lucas, off Bimini, and on Canada's side of Georges Bank.
    expect([at(22.8, -110), at(25.7, -79.4), at(41.8, -66.3)].map(timeZoneAt)).toEqual([
      "America/Mazatlan",
      "America/New_York",
      "America/New_York",
    ]);
  });
});
