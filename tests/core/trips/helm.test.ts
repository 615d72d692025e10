import { portById } from "@core/chart";
import { DEFAULT_UNITS } from "@core/format/units";
import { distanceNm, travel } from "@core/geo";
import { HOUR_MS } from "@core/time";
import { DRIFT_LEAD_MS, driftStart, extendDrift, measureDrift } from "@core/trips/helm/drift";
import { NO_PROGRESS, updateProgress } from "@core/trips/helm/progress";
import { wordBoat, wordHarborRange, wordPosition } from "@core/trips/helm/radioCall";
import { range } from "es-toolkit/math";

const SPOT = { lat: 44.5, lon: -124.6 };

/** Fixes every 3 s along a line, each off by 4 m in a direction of its own. */
const fixesOf = (speedKt, course, fromS, toS) =>
  range(fromS, toS, 3).map((second) => ({
    ...travel(travel(SPOT, course, (speedKt * second) / 3600), second * 47, 4 / 1852),
    time: second * 1000,
    accuracyM: 5,
    speedKt,
  }));
const driftOf = (...runs) => measureDrift(runs.flat().reduce(extendDrift, []));

test("a drift that begins at its start passes over the target", () => {
  const drift = driftOf(fixesOf(1.2, 160, 0, 300));
  expect(drift.speedKt).toBeCloseTo(1.2, 1);
  const target = travel(SPOT, 40, 0.5);
  const end = travel(driftStart(target, drift), 160, (1.2 * DRIFT_LEAD_MS) / HOUR_MS);
  expect(distanceNm(end, target) * 1852).toBeLessThan(10);
});

test("no drift is measured at anchor, under power, just after a run or across a gap", () => {
  expect(driftOf(fixesOf(0, 0, 0, 300))).toBeNull();
  expect(driftOf(fixesOf(6, 160, 0, 300))).toBeNull();
  expect(
    driftOf(fixesOf(1, 160, 0, 200), fixesOf(9, 340, 200, 230), fixesOf(1, 160, 230, 260)),
  ).toBeNull();
  expect(driftOf(fixesOf(1, 160, 0, 60), fixesOf(1, 160, 240, 270))).toBeNull();
});

test("a radio call gives the boat, the position digit by digit, and the way from the harbor", () => {
  expect(wordPosition({ lat: 46.435, lon: -125.02 })).toEqual([
    { written: "46°26.10′N", spoken: "four six degrees, two six decimal one zero minutes north" },
    {
      written: "125°01.20′W",
      spoken: "one two five degrees, zero one decimal two zero minutes west",
    },
  ]);
  expect(wordHarborRange(travel(portById("newport-or").entrance, 265, 4), { north: "true" })).toBe(
    "4.0 nautical miles west of the Newport entrance, bearing two six five true from it.",
  );
  expect(
    ["Reel Time", ""].map((name) => wordBoat({ name, lengthM: 8.53 } as any, DEFAULT_UNITS)),
  ).toEqual([
    "This is Reel Time, a recreational fishing boat, 28 feet long.",
    "This is a recreational fishing boat, 28 feet long.",
  ]);
});

describe("a trip's stops", () => {
  const stops = [0, 5, 10].map((nm) => travel(SPOT, 270, nm));
  /** How many are behind at each position, a quarter of an hour apart. */
  function behindAlong(...nms) {
    let progress = NO_PROGRESS;
    return nms.map((nm, index) => {
      const fix = { ...travel(SPOT, 270, nm), time: (index * HOUR_MS) / 4 };
      return (progress = updateProgress(stops, progress, fix)).behind.length;
    });
  }

  test("are each the target until the boat has been there and left", () => {
    expect(behindAlong(-3, -0.8, 0, 0.5, 2, 5, 7, 10, 7, 0)).toEqual([
      0, 0, 0, 0, 1, 1, 2, 2, 3, 3,
    ]);
  });

  test("are skipped by a stay at a later one", () => {
    expect(behindAlong(-3, 4.5, 5, 5.2, 7)).toEqual([0, 0, 0, 1, 2]);
  });

  test("are not skipped by a run out past the later ones", () => {
    expect(behindAlong(12, 10.7, 9.3, 7, 5.7, 4.3, 2, 0, 2, 5)).toEqual([
      0, 0, 0, 0, 0, 0, 0, 0, 1, 1,
    ]);
  });
});
