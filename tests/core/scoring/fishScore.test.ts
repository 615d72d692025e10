import { openSampler } from "@core/ocean/sampling";
import {
  factorPoints,
  FITS,
  preferredRange,
  scorePoint,
  scoreWater,
  scoringFields,
} from "@core/scoring/fishScore";
import { SPECIES, speciesSchema, TOTAL_WEIGHT } from "@core/species";
import { frameOf, NOW, oceanOf, TEST_BOUNDS } from "@tests/support/ocean";
import { sum } from "es-toolkit/math";
import fc from "fast-check";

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
  ["albacore", [9, 1, 0.3, 2000, 0.4], 62, "Too cold for albacore"],
  ["albacore", [null, null, null, 1200, 0.4], 100, "No temperature here"],
  ["chinook", [10, 20, 3, 60, 0.4], 90, null],
  ["halibut", [7, null, null, 110, 0.3], 100, null],
  ["halibut", [3.5, null, null, 1000, 0.3], 30, "Too deep for halibut"],
  ["halibut", [null, null, null, 150, null], null, null],
  ["albacore", [22, 1, 0.25, 1200, 0.4], 65, "Too warm for albacore"],
  ["albacore", [16, null, null, 1200, 0.4], 100, "Too little data here"],
  ["halibut", [7, null, null, 10, 0.3], 30, "Too shallow for halibut"],
])("%s in %j scores %s", (id, values, score, doubt) => {
  expect(scoreWater(SPECIES[id], water(values as any), "none")).toMatchObject({ score, doubt });
});

test("at a cloud's edge the score stays 100, and its low end is that of measured water with no break", () => {
  const scoreOf = (km) => scoreWater(SPECIES.albacore, water([16, km, 0.25, 1200, 0.4]), "none");
  expect(scoreOf(null)).toMatchObject({ score: 100, lowScore: 75 });
  expect(scoreOf(10)).toMatchObject({ score: 75, lowScore: 75 });
});

test("the factors' points add up to the low end, and none passes its weight", () => {
  const upTo = (most) => fc.option(fc.integer({ min: 1, max: 997 }).map((n) => (n * most) / 997));
  const waters = fc.tuple(upTo(25), upTo(10), upTo(3), upTo(500), upTo(2));
  fc.assert(
    fc.property(fc.constantFrom(...Object.values(SPECIES)), waters, (species, values) => {
      const { lowScore, factors } = scoreWater(species, water(values), "none");
      const points = factorPoints(factors);
      fc.pre(lowScore !== null);
      return sum(points) === lowScore && factors.every(({ weight }, at) => points[at] <= weight);
    }),
    { seed: 15, numRuns: 5000 },
  );
});

test.each([
  ["albacore", "chlorophyll", 0.25],
  ["chinook", "depth", 60],
  ["halibut", "current", 0.3],
] as const)("the %s fit for %s peaks at %d, inside its preferred range", (id, factor, peak) => {
  const { from, to } = preferredRange(SPECIES[id], factor);
  expect([from, peak, to].map((value) => FITS[factor](SPECIES[id], value))).toEqual([0.8, 1, 0.8]);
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
  expect(factors.find(({ id }) => id === "chlorophyll").fit).toBeCloseTo(0.4);
});

test.each(Object.values(SPECIES))(
  "$name has a preference for each factor that it weighs",
  (species) => {
    expect(speciesSchema.parse(species)).toEqual(species);
    expect(sum(Object.values(species.weights))).toBe(TOTAL_WEIGHT);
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
