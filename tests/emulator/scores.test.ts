import {
  getScores,
  getScoreTiles,
  MAX_SCORE_TILES_PER_DAY,
  MAX_SCORE_TILES_PER_REQUEST,
} from "@core/api/scoring";
import { createTileOpener } from "@core/ocean/tiles";
import { readScoreTile, squareAt, squareName } from "@core/offline";
import { scoreOutlook } from "@core/scoring/fishScore";
import { HOUR_MS, startOfHour } from "@core/time";
import { CLOUD_GAP, TUNA_WATER } from "@dev/ocean/landmarks";
import { servedOcean } from "@tests/support/servedOcean";
import { call, newAccount } from "@tests/support/stack";
import { unzipSync } from "fflate";

const SHELF = { lat: 46.9, lon: -124.5 };
const queryOf = (speciesId, point, time = Date.now()) => ({
  point,
  speciesId,
  surface: "sst" as const,
  time,
});

test.each([
  ["albacore", TUNA_WATER],
  ["albacore", CLOUD_GAP],
  ["chinook", SHELF],
  ["halibut", SHELF],
])("a guest's %s score at %j is the one that a Pro phone computes", async (speciesId, point) => {
  const query = queryOf(speciesId, point);
  const onPhone = await scoreOutlook(
    await servedOcean(call, await newAccount("pro")),
    query,
    query.time,
  );
  const { data } = await call(getScores, query);

  // The hour may turn between the two, which moves the window's ends.
  const inner = (scores) =>
    scores.filter(
      ({ time }) => time >= startOfHour(query.time) && time < query.time + 70 * HOUR_MS,
    );
  expect(inner(data.scores)).toEqual(
    inner(onPhone.scores).map(({ factors, knownShare, ...summary }) => summary),
  );
  expect(inner(data.scores).length).toBeGreaterThan(70);
  expect(inner(data.scores)[0].score).toEqual(expect.any(Number));
});

test("the reply counts the premium factors and holds none of their values", async () => {
  const { data } = await call(getScores, queryOf("albacore", TUNA_WATER), await newAccount("free"));
  expect(data.scores[30]).toEqual({
    time: expect.any(Number),
    score: expect.any(Number),
    lowScore: data.scores[30].score,
    factorsUsed: 5,
    factorsTotal: 5,
    solunarBonus: expect.any(Number),
    doubt: null,
  });
});

test.each([
  ["point", queryOf("coho", { lat: 47.4, lon: -123.9 })],
  ["point.lat", queryOf("coho", { lat: 91, lon: -125 })],
  ["speciesId", queryOf("marlin", TUNA_WATER)],
  ["time", queryOf("coho", TUNA_WATER, Date.now() + 80 * HOUR_MS)],
])("a bad %s is refused by name", async (field, query) => {
  expect(await call(getScores, query)).toMatchObject({ status: 400, data: { error: { field } } });
});

test.each(["chinook", "lingcod", "coho"])(
  "weak signal: a free user's %s score tile gives the server's score at each hour",
  async (speciesId) => {
    const query = queryOf(speciesId, { lat: 46.85, lon: -124.45 });
    const square = squareAt(query.point);
    const request = { speciesId, surface: "sst", squares: [square] };
    const zip = unzipSync((await call(getScoreTiles, request, await newAccount("free"))).data);
    const tile = createTileOpener(1e6)(speciesId, zip[squareName(square)]);

    const ahead = (scores) =>
      scores.filter(({ time }) => time > query.time && time < query.time + 70 * HOUR_MS);
    const saved = ahead(readScoreTile(tile, query));
    expect(saved).toEqual(ahead((await call(getScores, query)).data.scores));
    expect(saved[0].score).toEqual(expect.any(Number));
  },
);

test("weak signal: score tiles are limited by the request and by the day", async () => {
  const account = await newAccount("free");
  const ask = (count) => {
    const squares = Array(count).fill({ south: 0, west: 0 });
    return call(getScoreTiles, { speciesId: "coho", surface: "sst", squares }, account);
  };
  const errorOf = ({ data }) => JSON.parse(data).error;
  expect(errorOf(await ask(MAX_SCORE_TILES_PER_REQUEST + 1)).field).toBe("squares");

  let granted = 0;
  let reply;
  while ((reply = await ask(MAX_SCORE_TILES_PER_REQUEST)).status === 200)
    granted += MAX_SCORE_TILES_PER_REQUEST;
  expect(errorOf(reply).message).toMatch(/today's 1,000 FishScore tiles/);
  expect(granted).toBeGreaterThan(MAX_SCORE_TILES_PER_DAY - MAX_SCORE_TILES_PER_REQUEST);
});
