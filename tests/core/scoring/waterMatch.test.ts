import { canBeMatched, waterSimilarity } from "@core/scoring/waterMatch";

const BLUE = { sst: 16, chl: 0.2, clarity: 0.05, salinity: 32, depth: 1000 };
const likeBlue = (changes) => waterSimilarity(BLUE, { ...BLUE, ...changes });

test("the same water is 100, and water unlike it in every way is 0", () => {
  expect(likeBlue({})).toBe(100);
  expect(likeBlue({ sst: 10, chl: 8, clarity: 0.6, salinity: 28, depth: 30 })).toBe(0);
});

test("the distance is Euclidean, over the shared variables only", () => {
  expect(likeBlue({ sst: 17.5 })).toBe(Math.round(100 * (1 - Math.sqrt(0.25 / 5))));
  expect(likeBlue({ sst: 17.5, chl: null })).toBe(75);
});

test.each(["chl", "clarity", "depth"])("%s compares by ratio", (id) => {
  expect(likeBlue({ [id]: BLUE[id] * 2 })).toBe(likeBlue({ [id]: BLUE[id] / 2 }));
  expect(likeBlue({ [id]: BLUE[id] * 2 })).toBeLessThan(90);
});

test("fewer than three shared variables is no answer", () => {
  const cloudy = { ...BLUE, chl: null, clarity: null };
  expect(waterSimilarity(cloudy, BLUE)).toBe(100);
  expect(waterSimilarity(cloudy, { ...BLUE, salinity: null })).toBeNull();
  expect([cloudy, { ...cloudy, sst: null }].map(canBeMatched)).toEqual([true, false]);
});
