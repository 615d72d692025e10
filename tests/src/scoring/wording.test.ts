import { describeFactors, describeTotal } from "@/scoring/breakdown";
import { stopScoresSchema } from "@/scoring/packScores";
import { headlineOf } from "@/scoring/verdict";
import { DEFAULT_UNITS } from "@core/format/units";
import { scoreWater } from "@core/scoring/fishScore";
import { SPECIES } from "@core/species";
import { NOW } from "@tests/support/ocean";

const { albacore } = SPECIES;
const CLOUD_EDGE = { temperature: 16, chlorophyll: 0.25, depth: 1200, current: 0.4 };

test("the verdict goes by the low end", () => {
  expect(headlineOf(scoreWater(albacore, CLOUD_EDGE, "none"), albacore)).toBe(
    "Good albacore water",
  );
});

test("the breakdown gives each factor's points and range, and adds up", () => {
  const score = scoreWater(albacore, CLOUD_EDGE, "major");
  const rows = describeFactors(score.factors, albacore, DEFAULT_UNITS);
  expect(rows.map(({ points }) => points)).toEqual([
    "35 of 35",
    "— of 25",
    "25 of 25",
    "10 of 10",
    "5 of 5",
  ]);
  expect(rows[0]).toMatchObject({ value: "60.8 °F", preferred: "Best 58.1–64.4 °F" });
  expect(describeTotal(score.factors, score)).toBe("75 + 10 for feeding = 85 of 100");
});

test("a stop's scores that were saved with no low ends open with cautious ones", () => {
  const query = { point: { lat: 47, lon: -125 }, speciesId: "albacore", surface: "sst", time: NOW };
  const saved = { time: NOW, score: 90, factorsTotal: 5, solunarBonus: 10, doubt: null };
  const scores = [5, 4].map((factorsUsed) => ({ ...saved, factorsUsed }));
  expect(stopScoresSchema.parse({ query, scores }).scores).toEqual([
    { ...scores[0], lowScore: 90 },
    { ...scores[1], lowScore: 54 },
  ]);
});
