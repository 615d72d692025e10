import { bundledLegalAreas, createLegalAreas, isAtSea, PORTS } from "@core/chart";
import { nearestBorder } from "@core/chart/borders";
import { legalShapesIn } from "@core/chart/legalView";
import { pointsOf } from "@core/chart/paths";
import { shapeContains, unpackShape } from "@core/chart/shapes";
import { outlinesIn } from "@core/chart/view";
import { boundsAround, METERS_PER_NM, travel } from "@core/geo";
import { lerp } from "@core/util/math";
import { recording } from "@tests/support/recordings";
import { PHONE, TABLET, viewAt } from "@tests/support/views";
import { range, sumBy } from "es-toolkit/math";
import { isPointInPolygon } from "geolib";
import { readAreaFolder } from "../../scripts/chart/areaFolder";
import { readFeatures } from "../../scripts/chart/geoJson";
import { packAreaShape } from "../../scripts/chart/shapes";

const FOLDER = recording("areas");
const data = readAreaFolder(FOLDER);
const legal = createLegalAreas({ ...data, version: "recorded", publishedAt: 0 });

test("the bundled borders and the real ones lie within 100 m of each other", () => {
  const metersFrom = (border, other) =>
    pointsOf(unpackShape(border.shape).paths[0].runs, Infinity).map(
      (point) => nearestBorder([other], point, 5).distanceNm * METERS_PER_NM,
    );
  for (const bundled of bundledLegalAreas().borders) {
    const real = data.borders.find(({ id }) => id === bundled.id);
    const worst = Math.max(...metersFrom(real, bundled), ...metersFrom(bundled, real));
    console.log(`${bundled.name}: at most ${worst.toFixed(0)} m apart`);
    expect(worst).toBeLessThan(100);
  }
});

test("around every border, water is the US's exactly where NOAA's outline has it", () => {
  const usWaters = readFeatures(FOLDER, "us-waters.geojson").map(({ polygons }) =>
    packAreaShape(polygons),
  );
  const wrong = legal.borders
    .flatMap(({ shape }) => pointsOf(unpackShape(shape).paths[0].runs, Infinity).slice(3, -3))
    .flatMap((point) => [20, 110, 200, 290].map((bearing) => travel(point, bearing, 1)))
    // The outline is up to 600 m off in the Salish Sea.
    .filter((point) => isAtSea(point) && !nearestBorder(legal.borders, point, 0.4))
    .filter(
      (point) =>
        usWaters.some((shape) => shapeContains(shape, point)) !== (legal.countryAt(point) === "US"),
    );
  expect(wrong).toEqual([]);
  expect(PORTS.filter(({ entrance, country }) => legal.countryAt(entrance) !== country)).toEqual(
    [],
  );
});

test("of the federal areas, only the eleven that bind anglers are closed", () => {
  const federal = data.areas.filter(({ source }) => source.startsWith("NOAA"));
  expect(federal.map(({ id }) => id).sort()).toEqual(
    `107-118-bank 43-fathom-spot cherry-bank cordell-bank hidden-reef north-coast-recreational-yrca
    northeast-bank potato-bank seamount-109 stonewall-bank-yrca west-of-santa-barbara-island`.split(
      /\s+/,
    ),
  );
});

test("California's areas cover the same water as in the agency's file", () => {
  const steps = range(6).map((step) => (step + 0.5) / 6);
  const agreements = readFeatures(FOLDER, "california-mpas.geojson").flatMap(
    ({ properties, polygons }) => {
      const { shape } = legal.areas.find(({ name }) => name === properties.short_name);
      const { south, west, north, east } = boundsAround(polygons.flat(2));
      return steps
        .flatMap((up) =>
          steps.map((across) => ({ lat: lerp(south, north, up), lon: lerp(west, east, across) })),
        )
        .map((point) => {
          const isInside =
            polygons.flat().filter((ring) => isPointInPolygon(point, ring)).length % 2 === 1;
          if (isInside) expect(legal.rulesOutStop(point, ["chinook"], 0.01)).toBe(true);
          return isInside === shapeContains(shape, point);
        });
    },
  );
  expect(agreements.filter(Boolean).length / agreements.length).toBeGreaterThan(0.995);
});

test.each([30, 40, 50, 100])(
  "the %d fm line has two sides from the Columbia to San Diego",
  (fathoms) => {
    const lacking = range(3260, 4620)
      .map((step) => step / 100)
      .filter(
        (lat) =>
          !legal.keepsToLine({ lat, lon: -126 }, { fathoms, side: "outside" }) ||
          !legal.keepsToLine({ lat, lon: lat < 42 ? -117.1 : -123.5 }, { fathoms, side: "inside" }),
      );
    expect(lacking).toEqual([]);
  },
);

test("with the real files, a view still keeps to the chart's limits", () => {
  const middles = [
    { lat: 44.55, lon: -124.42 },
    { lat: 34, lon: -119.8 },
    { lat: 36.6, lon: -121.95 },
    { lat: 38, lon: -123.1 },
  ];
  for (const middle of middles) {
    for (const view of [6, 7.6, 9.6, 11, 14].flatMap((zoom) =>
      [PHONE, TABLET].map((size) => viewAt(middle, zoom, size)),
    )) {
      const legalShapes = legalShapesIn(view, legal);
      const shapes = [...legalShapes, ...outlinesIn(view, legalShapes)];
      expect(legalShapes.filter(({ kind }) => kind !== "reef")).toEqual(
        legalShapesIn(view, { ...legal, reefs: [] }),
      );
      expect(shapes.length).toBeLessThanOrEqual(200);
      expect(sumBy(shapes, ({ points }) => points.length)).toBeLessThanOrEqual(9900);
    }
  }
});
