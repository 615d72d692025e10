import { bundledLegalAreas } from "@core/chart";
import { solunarPeriods, solunarPhaseAt } from "@core/conditions/almanac";
import { REGIONS } from "@core/geo/regions";
import { fromScreen } from "@core/geo/viewport";
import { fieldIdSchema } from "@core/ocean/layers";
import { openSampler } from "@core/ocean/sampling";
import { parseTileId } from "@core/ocean/tiles";
import { heatmapRenderer, matchRenderer, rasterView } from "@core/render/raster";
import { SCORE_KINDS } from "@core/render/raster/scoreView";
import { bonusRuns } from "@core/render/raster/solunarBonus";
import { scorePoint, SOLUNAR_BONUS } from "@core/scoring/fishScore";
import { sampleWater, waterSimilarity } from "@core/scoring/waterMatch";
import { resolveSpecies, SPECIES_IDS } from "@core/species";
import { DAY_MS, HOUR_MS } from "@core/time";
import { codesOf, scopeOf } from "@tests/support/images";
import { frameOf, NOW, oceanOf, TEST_BOUNDS } from "@tests/support/ocean";
import fc from "fast-check";

const SEEDED = { seed: 20270814, numRuns: 60 };
const RAMP = ["#000000", "#ffffff"];

function noise({ lat, lon }, salt) {
  const wave = Math.sin(lat * 1271.3 + lon * 3117.7 + salt) * 43758.5453;
  return wave - Math.floor(wave);
}

/** Unrelated values from cell to cell, a fifth of them gaps, so that a cell out of place shows. */
const ragged = (low, high) => (center, time) => {
  const salt = low + 7 * high + (time - NOW) / HOUR_MS;
  return noise(center, low) < 0.2 ? NaN : low * (high / low) ** noise(center, salt);
};

const forecast = { times: [0, 12, 24].map((hours) => NOW + hours * HOUR_MS), step: 0.04 };
const ocean = oceanOf(
  frameOf("sst", [ragged(8, 26)]),
  frameOf("sstAnalysis", [ragged(9, 25)], { step: 0.01 }),
  frameOf("breakDistance", [ragged(0.4, 10)]),
  frameOf("chlorophyll", [ragged(0.02, 30)], { step: 0.0125 }),
  frameOf("clarity", [ragged(0.03, 0.3)], { step: 0.0125 }),
  frameOf("depth", [ragged(3, 2000)], { step: 0.01 }),
  frameOf("currents", [ragged(0.05, 2), ragged(-0.06, -1.5)], forecast),
  frameOf("temperature30", [ragged(6, 16)], forecast),
  frameOf("seabedTemperature", [ragged(2, 15)], forecast),
  frameOf("salinity", [ragged(31, 33)], forecast),
);

const share = fc.integer({ min: 0, max: 9973 }).map((value) => value / 9973);
const scenes = fc.noBias(
  fc.record({
    viewport: fc.tuple(share, share).map(([up, across]) => {
      const [south, west] = [45.97 + 1.9 * up, -126.03 + 1.4 * across];
      return {
        bounds: { south, west, north: south + 0.13, east: west + 0.19 },
        width: 20,
        height: 20,
      };
    }),
    time: share.map((part) => NOW + Math.round(part * DAY_MS)),
    surface: fc.constantFrom("sst", "sstAnalysis"),
  }),
);

const centerOf = (view, pixel) =>
  fromScreen(view, { x: (pixel % view.width) + 0.5, y: Math.floor(pixel / view.width) + 0.5 });

async function cellsOf(renderer, viewport, source = ocean) {
  const scope = scopeOf(source, { viewport });
  const codes: Uint16Array = await codesOf(scope, renderer);
  return Array.from(codes, (code, pixel) => ({ code, point: centerOf(scope.view, pixel) }));
}

let sampler;
beforeAll(async () => {
  const span = { start: NOW, end: NOW + DAY_MS };
  sampler = await openSampler(ocean, {
    fields: fieldIdSchema.options,
    area: TEST_BOUNDS,
    span,
    now: NOW,
  });
});

const isWithinOne = (a, b) => (a === null || b === null ? a === b : Math.abs(a - b) <= 1);

test("a heatmap cell is within one point of the Point sheet's low end at its center, and fades when that is gray", async () => {
  const kinds = new Set();
  await fc.assert(
    fc.asyncProperty(
      scenes,
      fc.constantFrom(...SPECIES_IDS.map((id) => resolveSpecies(id, { region: REGIONS[0] }))),
      async ({ viewport, time, surface }, species) => {
        const cells = await cellsOf(
          heatmapRenderer({ speciesId: species.id, surface, time }, RAMP),
          viewport,
        );
        const wrong = cells.filter(({ code, point }) => {
          const solunarPhase = solunarPhaseAt(point, time);
          const { lowScore, doubt } = scorePoint(sampler, {
            species,
            point,
            time,
            solunarPhase,
            surface,
          });
          const kind = doubt ? "doubtful" : "trusted";
          kinds.add(lowScore === null ? "insufficient" : kind);
          return !isWithinOne(code === 0 ? null : code - SCORE_KINDS[kind], lowScore);
        });
        expect(wrong).toEqual([]);
      },
    ),
    SEEDED,
  );
  expect(kinds).toEqual(new Set(["trusted", "doubtful", "insufficient"]));
});

test("depth is read roughly for a fish of open water, but only in a view too wide for every cell", async () => {
  const fine = oceanOf(frameOf("depth", [() => 100], { step: 0.003 }));
  async function depthLevels(speciesId, width) {
    const loadTiles = jest.fn(fine.loadTiles);
    const bounds = { south: 46, west: -126, north: 46.3, east: -125.7 };
    const renderer = heatmapRenderer({ speciesId, surface: "sst", time: NOW }, RAMP);
    await cellsOf(renderer, { bounds, width, height: width }, { ...fine, loadTiles });
    return [...new Set(loadTiles.mock.calls[0][0].map((id) => parseTileId(id).level))];
  }
  expect(await depthLevels("albacore", 110)).toEqual([0]);
  expect(await depthLevels("albacore", 90)).toEqual([2]);
  expect(await depthLevels("halibut", 90)).toEqual([1]);
});

test("a WaterMatch cell is within one point of its water's similarity, or blank with it", async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(scenes, async ({ viewport, time, surface }) => {
      const waterAt = (point) => sampleWater(sampler, point, time, surface).vector;
      const vector = waterAt(centerOf(viewport, 210));
      const cells = await cellsOf(matchRenderer({ vector, surface, time }, RAMP), viewport);
      const wrong = cells.filter(({ code, point }) => {
        seen.add(code);
        return !isWithinOne(code === 0 ? null : code - 1, waterSimilarity(vector, waterAt(point)));
      });
      expect(wrong).toEqual([]);
    }),
    SEEDED,
  );
  expect([...seen]).toEqual(expect.arrayContaining([0, 51, 101]));
});

test("close up, a heatmap runs smoothly between cells and leaves a gap a gap", async () => {
  const steps = oceanOf(
    frameOf("sst", [({ lon }) => (lon < -125.04 ? 13 : lon < -125.02 ? 16 : NaN)]),
    frameOf("breakDistance", [1]),
  );
  const bounds = { south: 47, west: -125.06, north: 47.004, east: -125 };
  const heatmap = heatmapRenderer({ speciesId: "albacore", surface: "sst", time: NOW }, RAMP);
  const cells = await cellsOf(heatmap, { bounds, width: 60, height: 6 }, steps);
  const row = cells.slice(0, 60).map(({ code }) => code);
  const rises = row.slice(1, 40).map((code, at) => code - row[at]);
  expect(row[39] - row[0]).toBe(17);
  expect(new Set(rises)).toEqual(new Set([0, 1]));
  expect([row[9], row[30]]).toEqual([row[0], row[39]]);
  expect(row.slice(40)).toEqual(Array(20).fill(0));
});

test("heatmaps mask the water that is closed for the species", async () => {
  const legal = bundledLegalAreas();
  const bounds = { south: 44.4, west: -124.6, north: 44.7, east: -124.2 };
  const level = (layerId, ...bands) => frameOf(layerId, bands, { bounds });
  const bank = oceanOf(
    level("sst", 16),
    level("chlorophyll", 0.3),
    level("depth", 80),
    level("currents", 0.3, 0),
  );
  const query = { surface: "sst" as const, time: NOW };
  const vector = { sst: 16, chl: 0.3, clarity: null, salinity: null, depth: 80 };
  const maskedBy = async (rendererOf) => {
    const viewport = { bounds, width: 40, height: 40 };
    const plain = await cellsOf(rendererOf(query), viewport, bank);
    const masked = await cellsOf(rendererOf({ ...query, legal }), viewport, bank);
    const closed = plain.filter(({ point }) => legal.closedAreaAt(point, "lingcod"));
    const changed = plain.filter(({ code }, at) => code !== masked[at].code);
    return { closed, changed };
  };

  const lingcod = await maskedBy((at) => heatmapRenderer({ ...at, speciesId: "lingcod" }, RAMP));
  const match = await maskedBy((at) =>
    matchRenderer({ ...at, vector, speciesId: "lingcod" }, RAMP),
  );
  const tuna = await maskedBy((at) => heatmapRenderer({ ...at, speciesId: "albacore" }, RAMP));
  expect(lingcod.closed.length).toBeGreaterThan(20);
  expect([lingcod.changed, match.changed, tuna.changed]).toEqual([
    lingcod.closed,
    match.closed,
    [],
  ]);
});

test("the edge of a feeding period crosses the view where each point's own does", () => {
  const view = rasterView({
    bounds: { south: 44, west: -127, north: 48, east: -124 },
    width: 24,
    height: 46,
  });
  const periods = solunarPeriods({ lat: 46, lon: -125.5 }, { start: NOW, end: NOW + DAY_MS });
  for (const time of periods.flatMap(({ start, end }) => [start, end])) {
    const bonuses = bonusRuns(view, time).flatMap(({ start, end, bonus }) =>
      Array(end - start).fill(bonus),
    );
    const wrong = bonuses.filter(
      (bonus, pixel) => bonus !== SOLUNAR_BONUS[solunarPhaseAt(centerOf(view, pixel), time)],
    );
    expect(bonuses).toHaveLength(24 * 46);
    expect(new Set(bonuses).size).toBe(2);
    // A center that the edge passes within a second of may fall on either side.
    expect(wrong.length).toBeLessThanOrEqual(2);
  }
});
