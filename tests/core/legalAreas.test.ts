import { bundledLegalAreas, createLegalAreas, portById } from "@core/chart";
import { travel } from "@core/geo";
import { coarseView } from "@core/render/raster/view";
import { findWarnings } from "@core/trips/helm/boundaries";
import {
  editionOf,
  legalWith,
  line,
  polygon,
  reserve,
  ringAround,
} from "@tests/support/legalAreas";
import { viewAt } from "@tests/support/views";
import { range } from "es-toolkit/math";

const at = (lat, lon) => ({ lat, lon });
const bundled = bundledLegalAreas();
const BOX = { south: 36, west: -122.2, north: 36.2, east: -122 };
const IN_BOX = at(36.1, -122.1);
const STONEWALL = at(44.55, -124.4);

describe("closures", () => {
  test.each([
    [STONEWALL, "halibut", "Stonewall Bank YRCA"],
    [STONEWALL, "lingcod", "Stonewall Bank YRCA"],
    [STONEWALL, undefined, "Stonewall Bank YRCA"],
    [STONEWALL, "coho", undefined],
    [at(44.25, -124.16), "coho", "Cape Perpetua Marine Reserve"],
    [at(48.12, -125.25), "rockfish", "North Coast Recreational YRCA"],
    // In the mouth of that area's C.
    [at(48.12, -125.05), "rockfish", undefined],
  ])("at %j for %s: %s", (point, species: any, name) => {
    expect(bundled.closedAreaAt(point, species)?.name).toBe(name);
  });

  test("the distance is to the nearest edge, and 0 inside", () => {
    const legal = legalWith(reserve(BOX));
    expect(legal.closedAreasNear(IN_BOX, 1)[0].distanceNm).toBe(0);
    const outside = travel(at(36.1, BOX.west), 270, 0.7);
    expect(legal.closedAreasNear(outside, 1)[0].distanceNm).toBeCloseTo(0.7, 2);
    expect(legal.closedAreasNear(outside, 0.5)).toEqual([]);
  });

  test("inside one closure, the boat is still warned of the next", () => {
    const next = reserve({ ...BOX, south: BOX.north, north: BOX.north + 0.1 }, "Next");
    const fix = travel(at(BOX.north, IN_BOX.lon), 180, 0.3);
    expect(findWarnings(legalWith(reserve(BOX), next), fix, "US", [])).toMatchObject([
      { isInside: true },
      { name: "Next", isInside: false, distanceNm: expect.closeTo(0.3) },
    ]);
  });

  test("a stop keeps clear of an area far smaller than its clearance", () => {
    const legal = legalWith(reserve({ ...BOX, north: 36.001, east: -122.199 }));
    const corner = at(BOX.south, BOX.west);
    expect(legal.rulesOutStop(travel(corner, 225, 0.3), ["coho"], 0.4)).toBe(true);
    expect(legal.rulesOutStop(travel(corner, 225, 0.5), ["coho"], 0.4)).toBe(false);
  });

  test.each([3, 7, 9.5, 12])("the mask at zoom %d agrees with the test of each pixel", (zoom) => {
    const star = range(301).map((step) => {
      const { lat, lon } = travel(IN_BOX, (step % 300) * 1.2, 6 + 3 * Math.sin((step % 300) / 4));
      return [lon, lat];
    });
    const hole = ringAround({ south: 36.08, west: -122.12, north: 36.12, east: -122.08 });
    const legal = legalWith(polygon({ name: "Star", type: "SMR" }, star, hole));
    const view = coarseView(viewAt(at(36.1013, -122.1317), zoom), 60, 120);
    const expected = [...view.latitudes].flatMap((lat) =>
      [...view.longitudes].map((lon) => Number(!!legal.closedAreaAt({ lat, lon }, "coho"))),
    );
    const mask = legal.closedMask(view, "coho") ?? new Uint8Array(expected.length);
    expect([...mask].join("")).toBe(expected.join(""));
    expect(zoom < 7 || expected.includes(1)).toBe(true);
    expect(legal.closedAreaAt(IN_BOX)).toBeUndefined();
  });

  test("the mask goes by species", () => {
    const view = coarseView(viewAt(STONEWALL, 11), 21, 41);
    expect(bundled.closedMask(view, "halibut")[20 * 21 + 10]).toBe(1);
    expect(bundled.closedMask(view, "coho")).toBeNull();
  });

  test("a published area replaces the bundled one of its name, or lifts it", () => {
    const stonewall = (noaa_status) =>
      legalWith(
        polygon({ name: "Stonewall Bank YRCA", kind: "YRCA", noaa_status }, ringAround(BOX)),
      );
    const moved = stonewall("ACTIVE FOR RECREATIONAL");
    expect([STONEWALL, IN_BOX].map((point) => !!moved.closedAreaAt(point))).toEqual([false, true]);
    expect(stonewall("INACTIVE FOR RECREATIONAL").areas).toHaveLength(bundled.areas.length - 1);
  });

  test.each([
    [at(44.6, -125), null],
    [at(46.9, -124.5), null],
    [at(48.2, -123.4), "Puget Sound and the Strait of Juan de Fuca"],
    [at(47.7, -122.45), "Puget Sound and the Strait of Juan de Fuca"],
    [at(48.7, -125.8), "Canadian waters"],
    [IN_BOX, "California waters"],
    [at(32.4, -117.3), "Mexican waters"],
    [at(36.8, -75.5), "these waters"],
  ])("at %j, none is bundled for %s", (point, waters) => {
    expect(bundled.watersWithoutClosures(point)).toBe(waters);
  });

  test("a water has closures once one is published in it", () => {
    const legal = legalWith(reserve(BOX));
    expect(legal.watersWithoutClosures(at(33, -118))).toBeNull();
    expect(legal.watersWithoutClosures(at(32.4, -117.3))).toBe("Mexican waters");
  });
});

describe("fathom lines", () => {
  const sidesAt = (legal, point, fathoms) =>
    ["inside", "outside"].filter((side) => legal.keepsToLine(point, { fathoms, side })).join();

  test.each([
    ["off Newport's beach", at(44.6, -124.12), 40, "inside"],
    // The bank is shallower than 40 fathoms, but the legal line passes shoreward of it.
    ["Stonewall Bank", STONEWALL, 40, "outside"],
    ["Stonewall Bank", STONEWALL, 100, "inside"],
    ["off Westport, past the line's end", at(46.9, -124.3), 40, ""],
    ["Puget Sound", at(47.7, -122.45), 30, ""],
    ["the Atlantic", at(43, -69), 30, ""],
  ])("%s at %j is, of the %d fm line: %j", (_place, point, fathoms, side) => {
    expect(sidesAt(bundled, point, fathoms)).toBe(side);
  });

  test.each([false, true])("a bank's ring is inside, whichever way it was drawn", (isReversed) => {
    const drawn = (points) => (isReversed ? [...points].reverse() : points);
    const legal = legalWith(
      line(
        { name: "Coast", fathoms: 40 },
        drawn([
          [-121.8, 37],
          [-121.8, 36.1],
        ]),
      ),
      line({ name: "Bank", fathoms: 40 }, drawn(ringAround(BOX))),
    );
    const along = (lat) =>
      [-122.3, -122.1, -121.9, -121.7].map((lon) => sidesAt(legal, at(lat, lon), 40));
    expect(along(36.15)).toEqual(["outside", "inside", "outside", "inside"]);
    expect(along(36.05)).toEqual(["", "inside", "", ""]);
  });

  test.each([
    ["newport-or", [20, 25, 30, 40, 50, 75, 100]],
    ["westport-wa", [10, 20, 25, 30, 50, 75, 100]],
    ["virginia-beach-va", []],
  ])("those off %s are %j", (portId, depths) => {
    const lines = bundled.fathomLinesOff(portById(portId).entrance);
    expect(lines.map(({ fathoms }) => fathoms)).toEqual(depths);
  });
});

describe("borders", () => {
  test.each([
    ["in the notch north of the Coronados", at(32.54, -117.235), "US"],
    ["south of that notch", at(32.52, -117.235), "MX"],
    ["between a long leg's chord and its great circle", at(30.842, -120.24), "MX"],
  ])("the water %s is on the right side", (_place, point, country) => {
    expect(bundled.countryAt(point)).toBe(country);
  });

  test("foreign waters are measured from either side", () => {
    const corner = at(48.494, -124.726);
    const [south, north] = [travel(corner, 195, 1), travel(corner, 15, 1)];
    const near = (country) => ({ country, distanceNm: expect.closeTo(1, 1) });
    expect(bundled.nearestForeignWaters(south, 2, "US")).toEqual(near("CA"));
    expect(bundled.nearestForeignWaters(north, 2, "CA")).toEqual(near("US"));
    expect(bundled.nearestForeignWaters(north, 2, "US")).toEqual({ country: "CA", distanceNm: 0 });
    expect(bundled.nearestForeignWaters(south, 0.5, "US")).toBeNull();
  });

  test.each([[[25, 26, 27]], [[27, 26, 25]]])(
    "a published one decides the country, drawn through %j",
    (lats) => {
      const legal = createLegalAreas(
        editionOf({
          "borders.geojson": [
            line(
              { name: "Straits", neighbor: "Bahamas" },
              lats.map((lat) => [-79.6, lat]),
            ),
          ],
          "us-waters.geojson": [
            polygon({}, ringAround({ south: 24, west: -81, north: 28, east: -79.6 })),
          ],
        }),
      );
      expect([-79.7, -79.5].map((lon) => legal.countryAt(at(26, lon)))).toEqual(["US", "BS"]);
      expect(legal.countryAt(at(48.7, -125.8))).toBe("CA");
    },
  );
});
