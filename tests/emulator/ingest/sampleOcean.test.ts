import { depthContours, searchPorts } from "@core/chart";
import { METERS_PER_FATHOM } from "@core/format/units";
import { boundsAround, boundsContain, distanceNm, travel } from "@core/geo";
import { REGIONS } from "@core/geo/regions";
import { FIELDS, isOutlookLayer, LAYER_IDS, layerReaches } from "@core/ocean/layers";
import { forecastWindow, openSampler } from "@core/ocean/sampling";
import { scorePoint } from "@core/scoring/fishScore";
import { SPECIES } from "@core/species";
import { HOUR_MS } from "@core/time";
import { keysOf } from "@core/util/collections";
import {
  BLOW_HOURS,
  CLEAR_WATER,
  CLOUD_GAP,
  SAMPLE_SOURCE,
  STORM,
  TUNA_WATER,
} from "@dev/ocean/landmarks";
import { heldFeatures } from "@functions/ingest/held";
import { servedOcean } from "@tests/support/servedOcean";
import { call, newAccount } from "@tests/support/stack";

const now = Date.now();
const span = forecastWindow(now);
const area = REGIONS[0].bounds;
const fields = keysOf(FIELDS).filter((field) => !isOutlookLayer(FIELDS[field].layerId));
let ocean, sampler, slider;

beforeAll(async () => {
  ocean = await servedOcean(call, await newAccount("pro"));
  const scope = { fields, area, now };
  sampler = await openSampler(ocean, { ...scope, span: { start: now, end: now } });
  slider = await openSampler(ocean, {
    ...scope,
    area: boundsAround([CLEAR_WATER, TUNA_WATER]),
    span,
  });
});

const valueOf = (field, point, time?) =>
  (time ? slider : sampler).sample(field, point, time ?? now).value;
const gapsAt = (point, time?) => fields.filter((field) => valueOf(field, point, time) === null);

test.each(REGIONS)("$name has every layer that reaches it, named as sample data", (region) => {
  const frames = ocean.frames.filter(({ regionId }) => regionId === region.id);
  const reaching = LAYER_IDS.filter((layerId) => layerReaches(layerId, region));
  expect(new Set(frames.map(({ layerId }) => layerId))).toEqual(new Set(reaching));
  expect(new Set(frames.map(({ source }) => source))).toEqual(new Set([SAMPLE_SOURCE]));
});

test.each([CLEAR_WATER, TUNA_WATER])(
  "%j has values from one end of the slider to the other",
  (point) => {
    expect(gapsAt(point)).toEqual(["seabedTemperature"]);
    for (const time of [span.start, span.end]) {
      expect(gapsAt(point, time)).toEqual(["seabedTemperature", "radar"]);
    }
  },
);

test("the lasting cloud hides what satellites observe, and nothing else", () => {
  expect(gapsAt(CLOUD_GAP)).toEqual([
    "sst",
    "breakDistance",
    "seabedTemperature",
    "chlorophyll",
    "clarity",
    "hyperspectral",
  ]);
});

test.each(["Neah Bay", "Westport", "Ilwaco", "Newport"])(
  "%s has good water for five species",
  (name) => {
    const [{ entrance }] = searchPorts(name);
    const inReach = Array.from({ length: 600 }, (_, at) =>
      travel(entrance, 180 + (at % 20) * 6, 2 + at / 12),
    );
    for (const id of ["albacore", "coho", "chinook", "halibut", "lingcod"]) {
      const query = {
        species: SPECIES[id],
        time: now,
        solunarPhase: "none",
        surface: "sst",
      } as const;
      const scores = inReach.map((point) => scorePoint(sampler, { ...query, point }));
      // The bottom is rated from real surveys, and not every port has the best of it.
      const least = SPECIES[id].habitat === "seabed" ? 60 : 85;
      const good = scores.filter(
        ({ score, factorsUsed, factorsTotal }) => score >= least && factorsUsed === factorsTotal,
      );
      expect([id, good.length >= 10]).toEqual([id, true]);
    }
  },
);

test("the weather is fishable until the blow", () => {
  const start = ocean.frames.find(({ layerId }) => layerId === "depth").sourceTime;
  const at = (field, hours) => valueOf(field, CLEAR_WATER, start + hours * HOUR_MS);
  for (let hours = 0; hours <= BLOW_HOURS.start; hours++) {
    expect(at("windSpeed", hours)).toBeLessThan(15);
    expect(at("waveHeight", hours)).toBeLessThan(1.7);
  }
  expect(at("windSpeed", BLOW_HOURS.peak)).toBeGreaterThan(24);
  expect(at("waveHeight", BLOW_HOURS.peak)).toBeGreaterThan(3);
});

test("a storm off Westport has an hour of radar, and lightning inside its rain", async () => {
  const frames = ocean.frames.filter(({ regionId }) => regionId === "pnw");
  expect(frames.filter(({ layerId }) => layerId === "radar").length).toBeGreaterThanOrEqual(11);
  const latest = (await heldFeatures({ ...ocean, frames }, "lightning")).strikes.at(-1);
  expect(distanceNm(latest, STORM)).toBeLessThan(50);
  expect(valueOf("radar", latest)).toBeGreaterThan(5);
});

test("depth follows the chart's contours", () => {
  const openCoast = { ...area, north: 48, east: -124.1 };
  const errors = depthContours(REGIONS[0].bounds)
    .flatMap(({ fathoms, points }) =>
      points
        .filter((point, at) => at % 20 === 0 && boundsContain(openCoast, point))
        .map((point) => Math.abs(valueOf("depth", point) / (fathoms * METERS_PER_FATHOM) - 1)),
    )
    .sort((a, b) => a - b);
  expect(errors[Math.floor(errors.length * 0.7)]).toBeLessThan(0.05);
});
