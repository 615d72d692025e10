import { describeCoverage, portsOf } from "@/chart/coverage";
import { bundledLegalAreas, PORTS } from "@core/chart";
import { REGIONS } from "@core/geo/regions";

function coverageOf(regionId, servedIds = null) {
  const region = REGIONS.find(({ id }) => id === regionId);
  return describeCoverage(region, servedIds, bundledLegalAreas());
}

test("each port is listed under one region, after that region's default port", () => {
  const lists = REGIONS.map((region) => portsOf(region).map(({ id }) => id));
  expect(lists.map(([first]) => first)).toEqual(REGIONS.map((region) => region.defaultPortId));
  expect(lists.flat().sort()).toEqual(PORTS.map(({ id }) => id).sort());
});

test.each([
  ["gulf", "has", /radar and lightning watch\.$/],
  ["gulf", "lacks", /^Closed areas are not shown\.$/],
  ["panhandle", "has", /waves and radar\.$/],
  ["panhandle", "lacks", /^No lightning watch\./],
  ["hawaii", "limits", /^Coarser color/],
  ["baja", "lacks", /^No radar\. No Weather Service text .* in Mexico\./],
  ["pnw", "lacks", /in Canada\. Closed areas are not shown in .*Canadian waters/],
  ["pnw", "limits", /^$/],
])("what %s %s", (regionId, part, words) => {
  expect(coverageOf(regionId)[part]).toMatch(words);
});

test("a region that the deployment does not serve promises no ocean data", () => {
  const { has, lacks } = coverageOf("gulf", ["pnw"]);
  expect(has).not.toMatch(/temperature|wind|lightning/);
  expect(lacks).toMatch(/^Not served/);
});
