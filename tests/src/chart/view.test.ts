import { homeView } from "@/chart/homeView";
import { chartLabels } from "@/chart/labels";
import { bundledLegalAreas, portById, PORTS } from "@core/chart";
import { legalShapesIn } from "@core/chart/legalView";
import { outlinesIn } from "@core/chart/view";
import { DEFAULT_UNITS } from "@core/format/units";
import { boundsContain, travel } from "@core/geo";
import { regionAt } from "@core/geo/regions";
import { toScreen } from "@core/geo/viewport";
import { PHONE, TABLET, viewAt } from "@tests/support/views";
import { sum } from "es-toolkit/math";

const NEWPORT = portById("newport-or");
const OFF_NEWPORT = { lat: 44.5, lon: -124.5 };

const legalIn = (view) => legalShapesIn(view, bundledLegalAreas());

function textsIn(view, choices = {}, outlines = outlinesIn(view)) {
  const defaults = { home: NEWPORT, units: DEFAULT_UNITS, contourOpacity: 1 };
  return chartLabels(view, outlines, { ...defaults, ...choices }, legalIn(view)).map(
    ({ text }) => text,
  );
}

test("no view, from a harbor to the whole world, has over 250 shapes or 10,000 points", () => {
  const middles = [...PORTS.filter((_, index) => index % 18 === 0), { lat: 52, lon: -180 }];
  const views = middles.flatMap((middle) =>
    [0, 3, 5.4, 6.6, 8.6, 11, 16].flatMap((zoom) =>
      [PHONE, TABLET].map((size) => viewAt(middle, zoom, size)),
    ),
  );
  for (const view of views) {
    const outlines = outlinesIn(view, legalIn(view));
    const pointCounts = [
      ...outlines.map(({ points }) => points.length),
      ...legalIn(view).map(({ points }) => points.length),
      ...textsIn(view, {}, outlines).map(() => 1),
    ];
    expect(pointCounts.length).toBeLessThanOrEqual(250);
    expect(sum(pointCounts)).toBeLessThanOrEqual(10_000);
  }
});

test("a port is named from its own zoom inward, and the home port always", () => {
  const waldport = portById("waldport-or");
  expect(textsIn(viewAt(waldport, waldport.minZoom - 0.1))).not.toContain("Waldport");
  expect(textsIn(viewAt(waldport, waldport.minZoom + 0.1))).toContain("Waldport");
  expect(textsIn(viewAt(waldport, 2), { home: waldport })).toEqual(["Waldport"]);
});

test("legal lines are named in fathoms whatever the unit, even between two far corners", () => {
  const units = { ...DEFAULT_UNITS, depth: "meters" };
  expect(textsIn(viewAt(OFF_NEWPORT, 7), { units })).not.toContain("40 fm line");
  expect(textsIn(viewAt(OFF_NEWPORT, 9), { units })).toContain("40 fm line");
  expect(textsIn(viewAt({ lat: 44.5, lon: -124.29 }, 12))).toContain("40 fm line");
});

test("grounds are named only at closer zooms", () => {
  expect(textsIn(viewAt(OFF_NEWPORT, 7))).not.toContain("Chicken Ranch");
  expect(textsIn(viewAt(OFF_NEWPORT, 9))).toContain("Chicken Ranch");
});

test.each([
  ["fathoms", "100 fm"],
  ["feet", "600 ft"],
  ["meters", "183 m"],
])("contours are labeled in %s", (depth, text) => {
  expect(textsIn(viewAt(OFF_NEWPORT, 9), { units: { ...DEFAULT_UNITS, depth } })).toContain(text);
});

test.each([
  ["westport-wa", "right"],
  ["newport-or", "right"],
  ["neah-bay-wa", "right"],
  ["virginia-beach-va", "left"],
])("the first view has %s at the %s, facing its ocean", (id, side) => {
  const { x } = toScreen({ bounds: homeView(portById(id), PHONE), ...PHONE }, portById(id));
  expect(x > PHONE.width / 2 ? "right" : "left").toBe(side);
});

test("the first view of every port holds the port and the water 60 nm out", () => {
  const size = { width: 320, height: 510 };
  const missing = PORTS.filter((port) =>
    [port, travel(port.entrance, port.seaward, 60)].some(
      (point) => !boundsContain(homeView(port, size), point),
    ),
  );
  expect(missing).toEqual([]);
});

test.each(["kailua-kona-hi", "sitka-ak"])("the first view of %s ends within coverage", (id) => {
  const { south, west } = homeView(portById(id), { width: 390, height: 844 });
  expect(regionAt({ lat: south, lon: west })).toBeDefined();
});
