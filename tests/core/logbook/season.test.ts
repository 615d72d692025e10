import { DEFAULT_UNITS } from "@core/format/units";
import { entriesOf } from "@core/logbook";
import { suggestRanges, summarizeSeason } from "@core/logbook/season";
import { ownRangesSchema } from "@core/species";
import { DAY_MS, HOUR_MS, PACIFIC_ZONE } from "@core/time";
import { catchOf, momentOf, MORNING } from "@tests/support/memorySync";
import {
  fahrenheit,
  type Fishery,
  quickEntries,
  seededSeason,
  trackThrough,
} from "@tests/support/seasons";
import { meanBy, range } from "es-toolkit/math";

const SETTING = { units: DEFAULT_UNITS, today: "2027-08-14" };
const seasonOf = (log, filter = {}) => summarizeSeason(quickEntries(log), filter, SETTING);
const caught = (daysAgo, speciesId, count, fields = {}) =>
  catchOf({ time: MORNING - daysAgo * DAY_MS + HOUR_MS, speciesId, count, ...fields });
const fished = (daysAgo, hours) =>
  trackThrough(MORNING - daysAgo * DAY_MS, Array(6 * hours).fill({}));

describe("a season", () => {
  const LOG = {
    tracks: [fished(1, 4), fished(2, 2), fished(3, 3)],
    catches: [
      caught(1, "albacore", 10, { outcome: "kept", weightKg: 9, lengthCm: 80 }),
      caught(1, "albacore", 2, { outcome: "released", weightKg: 11 }),
      caught(3, "lingcod", 6),
      caught(370, "albacore", 7, { weightKg: 14 }),
      caught(340, "albacore", 20),
      caught(340, undefined, 1, { otherSpecies: "Opah" }),
    ],
  };
  const THIS_YEAR = { first: "2027-01-01", last: "2027-12-31" };

  test("adds up its days, the blank one too", () => {
    const { totals, bestDays, species } = seasonOf(LOG);
    expect(totals).toMatchObject({ days: 5, fish: 46, kept: 10, released: 2 });
    expect(totals.tracked).toEqual({ fish: 18, hours: expect.closeTo(9) });
    expect(bestDays.map(({ fish }) => fish)).toEqual([21, 12, 7]);
    expect(species.map(({ name, count }) => `${name} ${count}`)).toEqual([
      "Albacore 39",
      "Lingcod 6",
      "Opah 1",
    ]);
  });

  test("gives a species the blank day's hours, and not those spent on another", () => {
    const { totals, species } = seasonOf(LOG, { speciesId: "albacore", days: THIS_YEAR });
    expect(totals).toMatchObject({ days: 2, tracked: { fish: 12, hours: expect.closeTo(6) } });
    expect(species).toMatchObject([
      {
        measured: 2,
        heaviest: { record: { weightKg: 11 } },
        longest: { record: { lengthCm: 80 } },
      },
    ]);
  });

  test("gives no hours to a species that was never fished for on a track", () => {
    const log = { ...LOG, catches: [caught(9, "coho", 2)] };
    expect(seasonOf(log, { speciesId: "coho" }).totals).toMatchObject({
      days: 1,
      tracked: { hours: 0 },
    });
  });

  describe("with a track from 16:00 to 08:00", () => {
    const start = Date.parse("2027-08-10T16:00-07:00");
    const tracks = [trackThrough(start, Array(6 * 16).fill({})), fished(30, 2)];
    const hooked = (hour, speciesId) => catchOf({ time: start + hour * HOUR_MS, speciesId });
    const totalsOf = (speciesId, catches, more = {}) => {
      const log: any = { tracks, catches: [caught(30, "halibut", 2), ...catches], ...more };
      const { totals } = summarizeSeason(entriesOf(log, PACIFIC_ZONE), { speciesId }, SETTING);
      return [totals.days, Math.round(totals.tracked.hours)];
    };

    test.each<[string, number, any]>([
      ["the first day", 1, {}],
      ["the second day", 15, {}],
      ["the first day, and a note on the second", 1, { days: [{ id: "2027-08-11", note: "Fog" }] }],
    ])("and fish only on %s, both days are that species' alone", (_, hour, more) => {
      const catches = [hooked(hour, "albacore")];
      expect(totalsOf("albacore", catches, more)).toEqual([2, 16]);
      expect(totalsOf("halibut", catches, more)).toEqual([1, 2]);
    });

    test("and another species on each day, each has its own day", () => {
      const catches = [hooked(1, "albacore"), hooked(15, "coho")];
      for (const id of ["albacore", "coho"]) expect(totalsOf(id, catches)).toEqual([1, 8]);
    });
  });

  test.each<[string, any, number]>([
    ["a note", { days: [{ id: "2027-08-01", note: "Skunked" }] }, 2],
    ["a blank row of an old log", { days: [{ id: "2027-08-01", importedNote: "" }] }, 2],
    ["the angler's word", { days: [{ id: "2027-08-01", isAdded: true }] }, 2],
    ["an observation", { observations: [momentOf(MORNING)] }, 2],
    ["a track that never left the estuary", { tracks: [fished(5, 0)] }, 2],
    ["kept water", { days: [{ id: "2027-08-01", water: {} }] }, 1],
    ["a track with no times", { tracks: [{ ...fished(5, 0), isUntimed: true }] }, 1],
  ])("beside one good day, a day with only %s is counted or not", (_, blank, days) => {
    const log = { catches: [caught(1, "coho", 4)], ...blank };
    const tracks = [fished(1, 2), ...(blank.tracks ?? [])];
    const entries = entriesOf({ ...log, tracks }, PACIFIC_ZONE);
    for (const speciesId of [undefined, "coho"] as const) {
      expect(summarizeSeason(entries, { speciesId }, SETTING).totals.days).toBe(days);
    }
  });

  test("with no tracks gives its blank days to the species that it has", () => {
    const log: any = { catches: [caught(1, "coho", 4)], days: [{ id: "2027-08-01", note: "Fog" }] };
    const daysFor = (speciesId) =>
      summarizeSeason(entriesOf(log, PACIFIC_ZONE), { speciesId }, SETTING).totals.days;
    expect(["coho", "albacore"].map(daysFor)).toEqual([2, 0]);
  });

  test("before the year's first day out, compares the last two years", () => {
    const catches = [caught(370, "coho", 7), caught(730, "coho", 3)];
    expect(seasonOf({ catches })).toMatchObject({
      dates: { first: "2025-08-14", last: "2026-08-09" },
      years: { year: 2026, current: { fish: 7 }, previous: { fish: 3 } },
    });
  });

  test.each([undefined, THIS_YEAR])(
    "holds this year against last year to the same date",
    (days) => {
      expect(seasonOf(LOG, { speciesId: "albacore", days }).years).toMatchObject({
        dates: { first: "2027-01-01", last: "2027-08-14" },
        current: { fish: 12 },
        previous: { fish: 7 },
        previousInFull: { fish: 27 },
      });
    },
  );
});

// The rule was worked out on seeds under 10,000. Tune it on those, never on these.
describe("of seeded seasons", () => {
  const shareNaming = (seeds: number[], fishery: Fishery, wanted?: string) =>
    meanBy(seeds, (seed) => {
      const { patterns } = seasonOf(seededSeason(seed, fishery));
      return Number(patterns.some(({ circumstance }) => circumstance === (wanted ?? circumstance)));
    });

  test.each<[string, number[], Fishery]>([
    ["bunches, and good and bad days", range(100_000, 100_300), {}],
    [
      "hour-long bites, and the good days all warm",
      range(200_000, 200_200),
      { trips: 10, bunchesPerDay: 3, fishPerBunch: 8, bunchMinutes: 60, warmDayLuck: 1.5 },
    ],
  ])("with no real effect but %s, at most 5% name a pattern", (_, seeds, fishery) => {
    expect(shareNaming(seeds, fishery)).toBeLessThanOrEqual(0.05);
  });

  test("with a doubled catch rate over 20 trips, at least 80% find it", () => {
    const isDoubled = ({ sst }) => sst >= fahrenheit(62);
    expect(shareNaming(range(300_000, 300_150), { isDoubled }, "sst")).toBeGreaterThanOrEqual(0.8);
  });
});

describe("the log suggests", () => {
  const inBand = ({ sst }) => sst >= fahrenheit(62) && sst < fahrenheit(64);
  function suggested(fishery: Fishery, speciesId: any = "albacore") {
    const { tracks, catches } = seededSeason(400_000, { trips: 80, ...fishery });
    const log = { tracks, catches: catches.map((one) => ({ ...one, speciesId })) };
    return ownRangesSchema.parse(
      suggestRanges(quickEntries(log), speciesId, "pacific", DEFAULT_UNITS),
    );
  }

  test("the temperature or the color in which a species comes faster", () => {
    expect(suggested({ isDoubled: inBand })).toEqual({
      temperature: { low: expect.closeTo(fahrenheit(62)), high: expect.closeTo(fahrenheit(64)) },
    });
    expect(
      suggested({ isDoubled: ({ chlorophyll }) => chlorophyll >= 0.2 && chlorophyll < 0.4 }),
    ).toEqual({
      chlorophyll: { low: 0.2, high: 0.4 },
    });
  });

  test("nothing from luck, from four trips, or from the surface for a fish that lives below it", () => {
    expect(suggested({})).toEqual({});
    expect(suggested({ isDoubled: inBand, trips: 4, bunchesPerDay: 30 })).toEqual({});
    expect(suggested({ isDoubled: inBand }, "chinook")).toEqual({});
  });
});
