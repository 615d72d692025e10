import { createLegalAreas } from "@core/chart";
import { SPECIES_IDS } from "@core/species";
import {
  areaFolder,
  editionOf,
  legalDataOf,
  legalWith,
  line,
  polygon,
  reserve,
  ringAround,
} from "@tests/support/legalAreas";
import { range } from "es-toolkit/math";
import { truncateSync } from "node:fs";
import { readAreaFolder } from "../../scripts/chart/areaFolder";

const BOX = { south: 36, west: -122.2, north: 36.2, east: -122 };
const RING = ringAround(BOX);
const INSIDE = { lat: 36.1, lon: -122.1 };
const BOTTOMFISH = [
  "lingcod",
  "rockfish",
  "shelfRockfish",
  "redSnapper",
  "grouper",
  "blackSeaBass",
  "cod",
];
const yrca = (noaa_status) => ({ kind: "YRCA", noaa_status });

test.each([
  [{ type: "SMR" }, SPECIES_IDS],
  [{ type: "SMCA (No-Take)" }, SPECIES_IDS],
  [{ kind: "GEA" }, BOTTOMFISH],
  [{ kind: "GEA", name: "Sur Ridge" }, []],
  [{ kind: "CCA" }, []],
  [{ kind: "EFHCA" }, []],
  [yrca("ACTIVE FOR RECREATIONAL; N/A FOR COMMERCIAL"), ["halibut", ...BOTTOMFISH]],
  [yrca("INACTIVE FOR RECREATIONAL"), []],
  [yrca("ACTIVE FOR COMMERCIAL NON-TRAWL; N/A FOR RECREATIONAL"), []],
  [{ kind: "zone", restricts: ["salmon"], restriction: "No salmon." }, ["coho", "chinook"]],
])("an area with %j is closed for %j", (properties, speciesIds) => {
  const legal = legalWith(polygon({ name: "Test", ...properties }, RING));
  expect(SPECIES_IDS.filter((id) => legal.closedAreaAt(INSIDE, id))).toEqual(speciesIds);
  expect(SPECIES_IDS.filter((id) => legal.rulesOutStop(INSIDE, [id], 0))).toEqual(speciesIds);
});

test("an area whose rules are not held is not called closed, and gets no stop", () => {
  const legal = legalWith(polygon({ name: "Test SMCA", type: "SMCA" }, RING));
  expect(legal.closedAreaAt(INSIDE)).toBeUndefined();
  expect(legal.restrictedAreaAt(INSIDE).name).toBe("Test SMCA");
  expect(legal.rulesOutStop(INSIDE, ["chinook"], 0)).toBe(true);
});

test("a reef closes nothing, and its hole is not rock", () => {
  const hole = ringAround({ south: 36.15, west: -122.15, north: 36.18, east: -122.05 });
  const legal = createLegalAreas(editionOf({ "rocky-reefs.geojson": [polygon(null, RING, hole)] }));
  expect(legal.reefAt(INSIDE).source).toBe("Test agency, 2026-05-01");
  expect(legal.reefAt({ ...INSIDE, lat: 36.16 })).toBeUndefined();
  expect(legal.rulesOutStop(INSIDE, SPECIES_IDS, 1)).toBe(false);
});

test.each([
  ["CDFW, **2024**. Some terms; credit The GIS Lab", "CDFW, 2024 · The GIS Lab"],
  ["Cut from `other`", "Cut from NOAA, June 2021"],
])("the source %j is shown as %j", (cell, source) => {
  const table = `| \`a.geojson\` | ${cell} | x |\n| other.geojson | NOAA, June 2021; public |`;
  expect(legalDataOf({ "a.geojson": [reserve(BOX)], "SOURCES.md": table }).areas[0].source).toBe(
    source,
  );
});

const named = { name: "Test", type: "SMR" };
test.each([
  ['{"type": "FeatureCol', /^bad.geojson is not JSON/],
  ["[]", /^bad.geojson: It must be a FeatureCollection/],
  [[], /^bad.geojson: features: There are none/],
  [[reserve(BOX), polygon(named, RING.slice(0, -1))], /feature 2: .*must end where it starts/],
  [[polygon(named, [])], /A ring needs 4 positions/],
  [
    [
      polygon(
        named,
        RING.map(([lon, lat]) => [lat, lon]),
      ),
    ],
    /a longitude and then a latitude/,
  ],
  [
    [{ properties: named, geometry: { type: "Point", coordinates: [0, 0] } }],
    /Only lines and polygons/,
  ],
  [[polygon({ name: "Test" }, RING)], /Nothing says what this area closes/],
  [[polygon({ name: "Test", type: "Sanctuary" }, RING)], /feature 1: type: .*"SMR"/],
  [[polygon({ name: "Test", kind: "YRCA" }, RING)], /must say whom it binds/],
  [[polygon({ type: "SMR" }, RING)], /needs a name/],
  [[line({ name: "Test" }, RING)], /A line needs "fathoms"/],
  [[line({ name: "Test", neighbor: "Mexico" }, RING)], /needs us-waters.geojson/],
])("a bad file is refused with its cause (case %#)", (content, message) => {
  expect(() => legalDataOf({ "a.geojson": [reserve(BOX)], "bad.geojson": content })).toThrow(
    message,
  );
});

test("a folder is refused without files or sources, or past its limits", () => {
  const file = { "a.geojson": [reserve(BOX)] };
  expect(() => readAreaFolder("no-such-folder")).toThrow("is not a folder");
  expect(() => legalDataOf({})).toThrow("has no .geojson file");
  expect(() => legalDataOf({ ...file, "SOURCES.md": "| a.geojson | CDFW |" })).toThrow(
    'SOURCES.md needs a row "| a.geojson | Publisher, date |"',
  );
  const many = Object.fromEntries(range(101).map((index) => [`${index}.geojson`, ""]));
  expect(() => legalDataOf(many)).toThrow("the limit is 100");

  const folder = areaFolder(file);
  truncateSync(`${folder}/a.geojson`, 50_000_001);
  expect(() => readAreaFolder(folder)).toThrow("over the limit of 50 MB");
});
