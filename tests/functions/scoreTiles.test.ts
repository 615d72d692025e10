import { REGIONS } from "@core/geo/regions";
import { createTileOpener } from "@core/ocean/tiles";
import { blockCount } from "@core/ocean/tiles/blocks";
import { readScoreTile, squareName, squaresCovering } from "@core/offline";
import { scoreOutlook, timedScoreSchema } from "@core/scoring/fishScore";
import { speciesIdsOf } from "@core/species";
import { HOUR_MS } from "@core/time";
import { seededRandom } from "@dev/seededRandom";
import { zipScoreTiles } from "@functions/scoring/scoreTiles";
import { frameOf, NOW, oceanOf } from "@tests/support/ocean";
import { deflateSync, inflateSync, strFromU8, strToU8, unzipSync } from "fflate";

const SQUARE = { south: 46, west: -125 };
const bounds = { south: 46, west: -125.2, north: 47.2, east: -124.2 };
const random = seededRandom(4);

/** Any value in a range, with a gap in one cell of ten. */
const anyOf = (low, high) => () => (random() < 0.1 ? NaN : low + random() * (high - low));
const run = (hours) => ({
  bounds,
  step: 0.1,
  times: Array.from({ length: hours / 12 + 1 }, (_, step) => NOW + step * 12 * HOUR_MS),
});

/** A second region, which overlaps the first and covers the rest of the square. */
const beside = {
  bounds: { south: 45.5, west: -124.5, north: 46.8, east: -123.5 },
  regionId: "other",
};

const ROUGH_OCEAN = oceanOf(
  frameOf("sst", [anyOf(7, 25)], { ...beside, step: 0.07 }),
  frameOf("currents", [anyOf(-2, 2), anyOf(-1, 1)], { ...run(60), ...beside, step: 0.13 }),
  frameOf("sst", [anyOf(7, 25)], { bounds, step: 0.05 }),
  frameOf("breakDistance", [anyOf(0, 10)], { bounds, step: 0.05 }),
  frameOf("chlorophyll", [anyOf(0.02, 2)], { bounds, step: 0.03 }),
  frameOf("depth", [anyOf(1, 320)], { bounds, step: 1 / 60 }),
  frameOf("currents", [anyOf(-2, 2), anyOf(-1, 1)], run(48)),
  frameOf("temperature30", [anyOf(6, 14)], run(72)),
  frameOf("seabedTemperature", [anyOf(4, 12)], run(72)),
);

async function tileBytes(ocean, speciesId) {
  const zip = await zipScoreTiles(ocean, { speciesId, surface: "sst", squares: [SQUARE] }, NOW);
  return unzipSync(zip)[squareName(SQUARE)];
}

async function bothScores(tile, query) {
  const { scores } = await scoreOutlook(ROUGH_OCEAN, query, NOW);
  const served = scores.filter(({ time }) => time >= NOW).map((one) => timedScoreSchema.parse(one));
  return { served, saved: readScoreTile(tile, query) };
}

test.each([...speciesIdsOf(REGIONS[0]), "yellowfin", "yellowtail", "dorado", "swordfish"])(
  "weak signal: a score tile gives the server's %s score at any point and hour, on cell edges too",
  async (speciesId) => {
    const tile = createTileOpener(1e7)(speciesId, await tileBytes(ROUGH_OCEAN, speciesId));
    const onEdges = [
      { lat: 46.85, lon: -124.45 },
      { lat: 46, lon: -125 },
      { lat: 46.3, lon: -124.2 },
    ];
    const others = Array.from({ length: 40 }, () => ({ lat: 46 + random(), lon: -125 + random() }));
    for (const point of [...onEdges, ...others]) {
      const { saved, served } = await bothScores(tile, {
        point,
        speciesId,
        surface: "sst",
        time: NOW,
      });
      expect(saved).toHaveLength(73);
      expect(saved).toEqual(served);
    }
  },
);

test("weak signal: premium values that score alike make the very same tile", async () => {
  const waterOf = (chlorophyll, knots, celsius) =>
    oceanOf(
      frameOf("depth", [80], { bounds }),
      frameOf("chlorophyll", [chlorophyll], { bounds }),
      frameOf("currents", [knots, 0], run(72)),
      frameOf("temperature30", [celsius], run(72)),
    );
  const varied = waterOf(
    () => 2.9 + 0.4 * random(),
    () => 0.35 + 0.15 * random(),
    () => 9.5 + 2 * random(),
  );
  const tile = await tileBytes(varied, "chinook");
  expect(tile).toEqual(await tileBytes(waterOf(3, 0.4, 10), "chinook"));
  expect(tile).not.toEqual(await tileBytes(waterOf(0.4, 0.4, 10), "chinook"));
});

test("a tile saved with no low ends keeps its scores, and never overstates how low they could be", async () => {
  const tile = createTileOpener(1e7)("coho", await tileBytes(ROUGH_OCEAN, "coho"));
  const headerPart = 3 * blockCount(tile);
  const header = strFromU8(inflateSync(tile.packed(headerPart)));
  const oldHeader = deflateSync(strToU8(header.replace(/"knownShare":[\d.]+,/g, "")));
  const old = { ...tile, packed: (part) => (part === headerPart ? oldHeader : tile.packed(part)) };
  const shortfalls = new Set();
  for (let count = 0; count < 20; count++) {
    const point = { lat: 46 + random(), lon: -125 + 0.8 * random() };
    const query = { point, speciesId: "coho", surface: "sst", time: NOW };
    const { saved, served } = await bothScores(old, query);
    expect(saved[0].score).toBe(served[0].score);
    shortfalls.add(Math.sign(served[0].lowScore - saved[0].lowScore));
  }
  expect(shortfalls).toEqual(new Set([0, 1]));
});

test("an area's squares stop at the edge of the regions", () => {
  const squares = squaresCovering({ south: 46.5, west: -130.5, north: 47.2, east: -129.4 });
  expect(squares.map(squareName)).toEqual(["46_-130", "47_-130"]);
});
