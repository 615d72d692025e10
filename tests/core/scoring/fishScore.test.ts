import { openSampler } from "@core/ocean/sampling";
import { scorePoint, scoreWater, scoringFields } from "@core/scoring/fishScore";
import { SPECIES, speciesSchema } from "@core/species";
import { frameOf, NOW, oceanOf, TEST_BOUNDS } from "@tests/support/ocean";

const water = ([temperature, breakDistance, chlorophyll, depth, current]) => ({
  temperature,
  breakDistance,
  chlorophyll,
  depth,
  current,
});

test.each([
  ["albacore", [16, 1, 0.25, 1200, 0.4], 100, null],
  ["albacore", [16, 20, 0.25, 1200, 0.4], 75, null],
  ["albacore", [13, 5.5, 0.25, 1200, 0.4], 70, null],
  ["albacore", [9, 1, 0.3, 2000, 0.4], 65, "Too cold for albacore"],
  ["albacore", [null, null, null, 1200, 0.4], 100, "No temperature here"],
  ["chinook", [10, 20, 3, 70, 0.4], 90, null],
  ["halibut", [7, null, null, 150, 0.3], 100, null],
  ["halibut", [3.5, null, null, 1000, 0.3], 40, "Too deep for halibut"],
  ["halibut", [null, null, null, 150, null], null, null],
  ["albacore", [22, 1, 0.25, 1200, 0.4], 65, "Too warm for albacore"],
  ["albacore", [16, null, null, 1200, 0.4], 100, "Too little data here"],
  ["halibut", [7, null, null, 10, 0.3], 40, "Too shallow for halibut"],
])("%s in %j scores %s", (id, values, score, doubt) => {
  expect(scoreWater(SPECIES[id], water(values as any), "none")).toMatchObject({ score, doubt });
});

test("the solunar bonus is added after the mean, and capped", () => {
  const scoreOf = (km, phase) =>
    scoreWater(SPECIES.albacore, water([16, km, 0.25, 1200, 0.4]), phase).score;
  expect([scoreOf(20, "minor"), scoreOf(20, "major"), scoreOf(1, "major")]).toEqual([80, 85, 100]);
});

test("neither the bonus nor an unweighted factor counts toward the minimum", () => {
  const result = scoreWater(SPECIES.halibut, water([null, 1, 2, 150, null]), "major");
  expect(result).toMatchObject({ score: null, factorsUsed: 1, factorsTotal: 3 });
});

test("chlorophyll is fitted on a log scale", () => {
  const { factors } = scoreWater(SPECIES.coho, { chlorophyll: Math.sqrt(0.2 * 1) }, "none");
  expect(factors.find(({ id }) => id === "chlorophyll").fit).toBeCloseTo(0.5);
});

test.each(Object.values(SPECIES))(
  "$name has a preference for each factor that it weighs",
  (species) => {
    expect(speciesSchema.parse(species)).toEqual(species);
    expect(species.weights.chlorophyll > 0).toBe(species.chlorophyll !== undefined);
    expect(species.weights.depth > 0).toBe(species.seabedDepthM !== undefined);
  },
);

test.each([
  ["coho", 80, ["temperature30", "seabedTemperature"], 15],
  ["chinook", 80, ["temperature30", "seabedTemperature"], 10],
  ["chinook", 22, ["temperature30", "seabedTemperature"], 7],
  ["halibut", 80, ["temperature30", "seabedTemperature"], 7],
  ["chinook", 80, ["seabedTemperature"], null],
  ["halibut", 80, ["temperature30"], null],
])("%s over %d m with %j is scored at %s °C", async (id, depth, deepLayers, expected) => {
  const deep = deepLayers.map((layerId) =>
    frameOf(layerId, [layerId === "temperature30" ? 10 : 7]),
  );
  const ocean = oceanOf(frameOf("sst", [15]), frameOf("depth", [depth]), ...deep);
  const species = SPECIES[id];
  const sampler = await openSampler(ocean, {
    fields: scoringFields(species, "sst"),
    area: TEST_BOUNDS,
    span: { start: NOW, end: NOW },
    now: NOW,
  });
  const { factors } = scorePoint(sampler, {
    species,
    point: { lat: 47, lon: -125 },
    time: NOW,
    solunarPhase: "none",
    surface: "sst",
  });
  expect(factors[0].value).toEqual(expected && expect.closeTo(expected));
});
