import { solunarPhaseAt } from "@core/conditions/almanac";
import { nearestRegion } from "@core/geo/regions";
import { bottomRater, createBottomRater } from "@core/ocean/bottom";
import { FITS } from "@core/scoring/fishScore";
import { isInRange, SPECIES } from "@core/species";
import { MINUTE_MS } from "@core/time";
import { recording } from "@tests/support/recordings";
import { groupBy } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";
import { meanBy, median, sumBy } from "es-toolkit/math";
import { execFileSync } from "node:child_process";
import { z } from "zod";
import { readRows } from "../../scripts/catches/rows";
import { readSeabed, scoreSounding } from "../../scripts/catches/seabed";
import { aucOf } from "../../scripts/catches/statistics";
import {
  caughtKg,
  fitSurveys,
  type FITTED_IDS,
  isRanked,
  readTows,
} from "../../scripts/catches/surveyFit";

const TARGETS = { halibut: 0.7, lingcod: 0.74, shelfRockfish: 0.74 };
const SLOW_MS = 300_000;
const folder = recording("");
const tows = readTows(folder);
const seabed = readSeabed(folder);
const print = (line) => process.stdout.write(`${line}\n`);

/** The rows of a file that have a number in each of the columns. */
function readNumbers(name, columns, texts = {}): any[] {
  const numbers = Object.fromEntries(columns.map((column) => [column, z.number().nullable()]));
  const rows = readRows(recording(`catches/${name}.csv`), z.object({ ...numbers, ...texts }));
  return rows.filter((row) => columns.every((column) => row[column] !== null));
}

// Choose any change to the model on the years to 2010, so that these stay a fair check.
const heldOutAuc = memoize((id: (typeof FITTED_IDS)[number]) => {
  const periods = [2011, 2013, 2015, 2017].map((first) => {
    const earlier = tows.filter(({ year }) => year < first);
    const rate = createBottomRater(id, fitSurveys(id, earlier, seabed));
    const scored = tows
      .filter((tow) => isRanked(tow) && [first, first + 1].includes(tow.year))
      .map((tow) => ({
        score: scoreSounding(SPECIES[id], rate, seabed, tow),
        isCaught: caughtKg(tow, id) > 0,
      }))
      .filter(({ score }) => score !== null);
    const auc = aucOf(scored);
    const topShare = meanBy(scored, ({ score }) => Number(score >= 95));
    print(
      `${id}, ${first}–${first + 1} held out: AUC ${auc.toFixed(3)} on ${scored.length} tows, ${Math.round(100 * topShare)}% score 95 or more`,
    );
    expect(topShare).toBeLessThanOrEqual(0.15);
    return { auc };
  });
  const mean = meanBy(periods, ({ auc }) => auc);
  const verdict = mean >= TARGETS[id] ? "meets" : "MISSES";
  print(`${id}, mean held-out AUC ${mean.toFixed(3)}: ${verdict} the target of ${TARGETS[id]}`);
  return mean;
});

const MEETS_TARGET = "the %s score meets its target on years that its fit has not seen";
const expectTarget = (id) => expect(heldOutAuc(id)).toBeGreaterThanOrEqual(TARGETS[id]);

test.each(["halibut", "shelfRockfish"])(MEETS_TARGET, expectTarget, SLOW_MS);
// It reaches 0.735. Once it meets the target this fails, and lingcod belongs in the list above.
test.failing.each(["lingcod"])(`known miss: ${MEETS_TARGET}`, expectTarget, SLOW_MS);

test(
  "the lingcod score falls no further short",
  () => expect(heldOutAuc("lingcod")).toBeGreaterThan(0.733),
  SLOW_MS,
);

test(
  "npm run score prints one line for each row, and nothing else",
  () => {
    const words = [
      "run",
      "--silent",
      "score",
      "--",
      "lingcod",
      recording("catches/pacific-trawls.csv"),
      folder,
    ];
    const scores = tows.map((tow) =>
      isInRange("lingcod", nearestRegion(tow))
        ? (scoreSounding(SPECIES.lingcod, bottomRater("lingcod"), seabed, tow) ??
          "Insufficient data")
        : "Lingcod is not scored in this region",
    );
    expect(scores).toContain("Insufficient data");
    expect(execFileSync("npm", words, { encoding: "utf8" })).toBe(`${scores.join("\n")}\n`);
  },
  SLOW_MS,
);

test.each([
  ["bluefin", "temperature", "pacific-purse-seine", "sst_c", "bluefin_t", 0.8],
  ["yellowfin", "temperature", "pacific-purse-seine", "sst_c", "yellowfin_t", 0.67],
  ["chinook", "depth", "chinook-trawls", "depth_m", "chinook_present", 0.77],
])("the %s %s fit agrees with %s", (id, factor, file, column, catches, floor) => {
  const auc = aucOf(
    readNumbers(file, [column, catches]).map((row) => ({
      score: FITS[factor](SPECIES[id], row[column]),
      isCaught: row[catches] > 0,
    })),
  );
  print(`${id} ${factor} on ${file}: AUC ${auc.toFixed(2)}`);
  expect(auc).toBeGreaterThanOrEqual(floor);
});

test("the halibut rating also ranks setlines, which it was not fitted to", () => {
  const sets = readNumbers("halibut-setlines", [
    "lat",
    "lon",
    "depth_m",
    "effective_skates",
    "halibut",
  ]).filter(({ lat }) => lat < 50);
  const catchRate = (set) => set.halibut / set.effective_skates;
  const usual = median(sets.map(catchRate));
  const auc = aucOf(
    sets.map((set) => ({
      score: scoreSounding(SPECIES.halibut, bottomRater("halibut"), seabed, {
        ...set,
        seabed_temp_c: 7,
      }),
      isCaught: catchRate(set) > usual,
    })),
  );
  print(
    `halibut on ${sets.length} setlines, the better half against the worse: AUC ${auc.toFixed(2)}`,
  );
  expect(auc).toBeGreaterThan(0.55);
});

describe("California's timed drifts", () => {
  const columns = ["lat", "lon", "minutes", "angler_hours", "fish"];

  test.each(["lingcod", "rockfish"] as const)(
    "their shallow reefs score well for %s",
    (id) => {
      const reefs = readSeabed(folder, ["depth/depth-california.nc", "ocean/depth.nc"]);
      const scores = readNumbers("california-drifts", ["lat", "lon", "depth_m"]).map((drift) =>
        scoreSounding(SPECIES[id], bottomRater(id), reefs, { ...drift, seabed_temp_c: 11 }),
      );
      print(`${id} on ${scores.length} reef drifts: median score ${median(scores)}`);
      expect(median(scores)).toBeGreaterThanOrEqual(75);
    },
    SLOW_MS,
  );

  test(
    "a major feeding period makes no difference to the catch",
    () => {
      const drifts = readNumbers("california-drifts", columns, {
        start_utc: z.coerce.date(),
        cell: z.coerce.string(),
      })
        .filter((drift) => drift.angler_hours > 0)
        .map((drift) => ({
          ...drift,
          phase: solunarPhaseAt(drift, drift.start_utc.getTime() + (drift.minutes / 2) * MINUTE_MS),
        }));
      const alike = Object.values(
        groupBy(drifts, (drift) => `${drift.cell} ${drift.start_utc.getUTCFullYear()}`),
      );
      // The Mantel–Haenszel ratio of catch rates, which compares only within a cell and year.
      const total = (group, phase, column) =>
        sumBy(group, (drift: any) => (drift.phase === phase ? drift[column] : 0));
      const weighed = (phase, other) =>
        sumBy(alike, (group) => {
          const [own, others] = [phase, other].map((which) => total(group, which, "angler_hours"));
          return (total(group, phase, "fish") * others) / (own + others) || 0;
        });
      const ratio = weighed("major", "none") / weighed("none", "major");
      print(
        `catch rate in a major feeding period, on ${drifts.length} drifts: ${ratio.toFixed(2)} times`,
      );
      expect(Math.abs(ratio - 1)).toBeLessThan(0.05);
    },
    SLOW_MS,
  );
});
