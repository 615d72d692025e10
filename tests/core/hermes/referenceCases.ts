import { solunarPeriods } from "@core/conditions/almanac";
import { bearingTo, distanceNm, travel } from "@core/geo";
import { blankSnapshot } from "@core/logbook/snapshot";
import { openSampler } from "@core/ocean/sampling";
import {
  createGridOpener,
  fieldRenderer,
  heatmapRenderer,
  matchRenderer,
  prepareImage,
  rasterView,
} from "@core/render/raster";
import { scoreWater } from "@core/scoring/fishScore";
import { waterSimilarity } from "@core/scoring/waterMatch";
import { SPECIES } from "@core/species";
import { viewOf } from "@core/sync/entry";
import { DAY_MS, HOUR_MS } from "@core/time";
import { NONSTOP } from "@core/util/steps";
import { frameOf, NOW, oceanOf, TEST_BOUNDS } from "@tests/support/ocean";

const SPOT = { lat: 46.9, lon: -124.8 };
const WATER = { sst: 16, chl: 0.3, clarity: 0.05, salinity: 32, depth: 1000 };

const WORKED_WATERS: any[] = [
  ["albacore", 16, 1, 0.25, 1200, 0.4],
  ["albacore", 16, 20, 0.25, 1200, 0.4],
  ["albacore", 13, 5.5, 0.25, 1200, 0.4],
  ["albacore", 9, 1, 0.3, 2000, 0.4],
  ["albacore", null, null, null, 1200, 0.4],
  ["chinook", 10, 20, 3, 60, 0.4],
  ["halibut", 7, null, null, 110, 0.3],
  ["halibut", 3.5, null, null, 1000, 0.3],
  ["halibut", null, null, null, 150, null],
];

const CATCH = {
  ...SPOT,
  id: "3f2b8a52-6f0e-4c1d-9a57-0b6d1c2e4f80",
  userId: "skipper",
  time: NOW,
  count: 1,
  snapshot: { ...blankSnapshot(SPOT, NOW), sst: 15.5, sourceTimes: { sst: NOW } },
};

/** Runs unchanged on Node and on Hermes. */
export async function run() {
  const turning = (first, second) => (_, time) => (time === NOW ? first : second);
  const forecast = { times: [NOW, NOW + 2 * HOUR_MS], step: 0.25 };
  const ocean = oceanOf(
    frameOf("sst", [({ lat, lon }) => (lon < -125.7 ? NaN : 12 + 3 * (lat - 46))]),
    frameOf("chlorophyll", [({ lon }) => 0.1 * 10 ** (lon + 126)]),
    frameOf("depth", [({ lon }) => 1500 * (-124.4 - lon)]),
    frameOf("wind", [turning(10, 0), turning(0, -10), 20], forecast),
    frameOf("swell", [2, 10, turning(350, 30)], forecast),
  );
  const time = NOW + HOUR_MS;
  const fields: any[] = ["sst", "windSpeed", "windDirection", "swellDirection", "salinity"];
  const span = { start: time, end: time };
  const { sample } = await openSampler(ocean, { fields, area: TEST_BOUNDS, span, now: NOW });

  const ramp = ["#0000ff", "#ff0000"];
  const draw = await prepareImage(
    createGridOpener(1e6),
    {
      ocean,
      view: rasterView({ bounds: TEST_BOUNDS, width: 60, height: 120 }),
      now: NOW,
      isOffline: false,
    },
    [
      fieldRenderer({ field: "sst" }, ramp, (inView) => inView),
      heatmapRenderer({ speciesId: "albacore", surface: "sst", time }, ramp),
      matchRenderer({ vector: WATER, surface: "sst", time }, ramp),
    ].map((renderer) => ({ renderer, opacity: 0.5 })),
    { brightness: 1, gap: "#cccccc", gapHatch: "#888888" },
  );

  return {
    scores: WORKED_WATERS.map(
      ([id, temperature, breakDistance, chlorophyll, depth, current]) =>
        scoreWater(SPECIES[id], { temperature, breakDistance, chlorophyll, depth, current }, "none")
          .score,
    ),
    matches: [
      WATER,
      { ...WATER, sst: 17.5 },
      { ...WATER, sst: 19, clarity: null },
      { ...WATER, sst: null, chl: null, clarity: null },
    ].map((other) => waterSimilarity(WATER, other)),
    samples: fields.map((field) => sample(field, { lat: 47.01, lon: -125.01 }, time).value),
    solunar: solunarPeriods(SPOT, { start: NOW, end: NOW + 30 * DAY_MS }),
    geo: [
      distanceNm(SPOT, { lat: 47.9, lon: -124.8 }),
      bearingTo({ lat: 0, lon: -125 }, { lat: 0, lon: -126 }),
      travel(SPOT, 180, 60).lat,
    ],
    records: [{}, { lure: " Jig ", unknown: 1 }, { count: 0 }, { time: 0.5 }].map((change) =>
      viewOf("catches", { base: { ...CATCH, ...change }, edits: [] }),
    ),
    image: Array.from((await draw(NONSTOP)).png),
  };
}
