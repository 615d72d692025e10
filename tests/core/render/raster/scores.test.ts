import { solunarPeriods, solunarPhaseAt } from "@core/conditions/almanac";
import { fromScreen } from "@core/geo/viewport";
import { fieldIdSchema } from "@core/ocean/layers";
import { openSampler } from "@core/ocean/sampling";
import { createGridOpener, heatmapRenderer, matchRenderer, rasterView } from "@core/render/raster";
import { SCORE_KINDS } from "@core/render/raster/scoreView";
import { bonusRuns } from "@core/render/raster/solunarBonus";
import { scorePoint, SOLUNAR_BONUS } from "@core/scoring/fishScore";
import { sampleWater, waterSimilarity } from "@core/scoring/waterMatch";
import { SPECIES } from "@core/species";
import { DAY_MS, HOUR_MS } from "@core/time";
import { scopeOf } from "@tests/support/images";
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

async function cellsOf(renderer, viewport) {
  const scope = scopeOf(ocean, { viewport });
  const grids = (await createGridOpener(1e6)(scope, renderer.requests)).map((build) => build());
  const codes: Uint16Array = renderer.shade(grids, scope.view).codes;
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

test("a heatmap cell is within one point of the Point sheet at its center, and fades when that is gray", async () => {
  const kinds = new Set();
  await fc.assert(
    fc.asyncProperty(
      scenes,
      fc.constantFrom(...Object.values(SPECIES)),
      async ({ viewport, time, surface }, species) => {
        const cells = await cellsOf(heatmapRenderer({ species, surface, time }, RAMP), viewport);
        const wrong = cells.filter(({ code, point }) => {
          const solunarPhase = solunarPhaseAt(point, time);
          const { score, doubt, factorsUsed, factorsTotal } = scorePoint(sampler, {
            species,
            point,
            time,
            solunarPhase,
            surface,
          });
          const kind = doubt ? "doubtful" : factorsUsed < factorsTotal ? "partial" : "whole";
          kinds.add(score === null ? "insufficient" : kind);
          return !isWithinOne(code === 0 ? null : code - SCORE_KINDS[kind], score);
        });
        expect(wrong).toEqual([]);
      },
    ),
    SEEDED,
  );
  expect(kinds).toEqual(new Set(["whole", "partial", "doubtful", "insufficient"]));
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
