import { portById, PORTS } from "@core/chart";
import { sunTimes } from "@core/conditions/almanac";
import { DEFAULT_UNITS } from "@core/format/units";
import { distanceNm } from "@core/geo";
import { formatDayAndClock, HOUR_MS, hoursIn, MINUTE_MS } from "@core/time";
import { betterDeparture, nextFirstLight } from "@core/trips/planner/departures";
import { plannedSide } from "@core/trips/planner/ebbSide";
import { harborLeg } from "@core/trips/planner/harbor";
import { timetableFor } from "@core/trips/planner/timetable";
import { timingCautions } from "@core/trips/planner/timingCautions";
import { tidesWithEbbAt } from "@tests/support/currents";
import { BOAT, tidesWithHighAt } from "@tests/support/planning";
import { measureHarborRuns } from "../../../../scripts/chart/harborRuns";

const port = portById("westport-wa");
const MIDNIGHT = Date.UTC(2027, 7, 14, 7);
const at = (hour) => MIDNIGHT + Math.round(hour * HOUR_MS);
const when = (time) => formatDayAndClock(time, port.timeZone);

/** 40 nm at 20 kt, and 5.6 nm of harbor at 10 kt. */
const RUN_MS = (120 + 34) * MINUTE_MS;

const highAt = (hour) => tidesWithHighAt(at(hour));

const outingWith = ({ wind = () => 8, seas = () => 1, ...parts }: any = {}): any => ({
  port,
  boat: BOAT,
  tides: null,
  approachesNm: [40, 38, 36],
  hopsNm: [5, 5],
  weather: ({ start, end }) =>
    hoursIn({ start: start - HOUR_MS + 1, end: end + HOUR_MS - 1 }).map((time) => {
      const hour = (time - MIDNIGHT) / HOUR_MS;
      return { time, windSpeed: wind(hour), waveHeight: seas(hour) };
    }),
  ...parts,
});
const dayWith = (parts?, hour = 6) => timetableFor(outingWith(parts), at(hour));

describe("an ebb that cuts the day", () => {
  // In this sea, a 4 kt ebb is over the limit for two hours either side of its peak.
  const dayAround = (hour, parts = {}) => dayWith({ tides: tidesWithEbbAt(at(hour), 4), ...parts });

  test("that eases by daylight is not met from the nearest stop either", () => {
    const parts = { approachesNm: [40, 33, 20], hopsNm: [8, 14] };
    // The nearest stop is an hour from the bar, where the ebb eases at 19:00.
    expect(dayAround(17, parts).ebbChoice).toMatchObject({
      side: "before",
      after: { turnTime: at(18) },
    });
    expect(dayAround(17, { approachesNm: [40], hopsNm: [] }).ebbChoice.side).toBe("after");
  });

  test("is not waited out if the wind leaves no one time to turn from every stop", () => {
    // The ebb eases at 17:00. From 40 nm the boat must turn by 15:56, and from 20 nm not before 16:00.
    const wind = (hour) => (hour < 19 ? 8 : 25);
    const dayFrom = (nearestNm) => dayAround(15, { wind, approachesNm: [40, 33, nearestNm] });
    expect(dayFrom(20)).toMatchObject({
      turnForHome: { limit: "ebb", limitTime: at(13) },
      ebbChoice: null,
    });
    expect(dayFrom(22).turnForHome.limit).toBe("weather");
    // The return clock keeps to the plan's side, unless its turn had passed when it was set.
    expect(plannedSide(dayFrom(20)).ebbSide).toBe("before");
    expect(plannedSide({ ...dayFrom(20), checkedAt: at(12) }).ebbSide).toBeUndefined();
  });

  test("in the morning does not cost the day if only the nearest stop must wait", () => {
    // The ebb eases at 13:00. From 40 nm the boat must turn by 11:56, and from 20 nm not before 12:00.
    const wind = (hour) => (hour < 15 ? 8 : 25);
    const tides = tidesWithEbbAt(at(11), 4);
    const dayFrom = (nearestNm) => {
      const outing = outingWith({ tides, wind, approachesNm: [nearestNm, 33, 40] });
      const plan: any = { ...timetableFor(outing, at(6)), originPortId: port.id };
      const cautions = timingCautions({ plan, outing, units: DEFAULT_UNITS });
      const early = cautions.filter(({ kind }) => kind === "earlyAtBar");
      return [when(plan.turnForHome.time).slice(-5), ...early.map(({ lead }) => lead)];
    };
    expect(dayFrom(22)).toEqual(["11:56"]);
    expect(dayFrom(20)).toEqual(["11:56", "From stop 1, turn at 12:00."]);
  });

  test("at dusk has the boat home before it, unless the skipper waits it out", () => {
    const { turnForHome, fishingMs, ebbChoice } = dayAround(19);
    expect(turnForHome).toMatchObject({ limit: "ebb", limitTime: at(17) });
    expect(ebbChoice).toMatchObject({
      side: "before",
      before: { turnTime: turnForHome.time, fishingMs, isDark: false },
      // The nearest stop is 12 minutes nearer than the farthest, and must not lead into the ebb.
      after: { turnTime: at(19.2), crossingTime: at(21.2), isDark: true },
    });
    expect(dayAround(19, { ebbSide: "after" })).toMatchObject({
      turnForHome: { limit: "ebbEnd", limitTime: at(21), time: at(19.2) },
      runHome: { crossing: { time: at(21.2) } },
      fuelL: ebbChoice.after.fuelL,
      ebbChoice: { ...ebbChoice, side: "after" },
    });
  });

  test("in the afternoon has the boat home after it, unless the skipper comes early", () => {
    expect(dayAround(16)).toMatchObject({
      turnForHome: { limit: "sunset" },
      ebbChoice: { side: "after" },
    });
    expect(dayAround(16, { ebbSide: "before" }).runHome.end).toBe(at(13.5));
    expect(dayAround(11, { ebbSide: "before" })).toMatchObject({
      turnForHome: { limit: "sunset" },
      ebbChoice: null,
    });
  });

  test("is not bound by a choice that was about another ebb", () => {
    const chosenEbb = { start: at(26), end: at(30) };
    expect(dayAround(16, { ebbSide: "before", chosenEbb }).ebbChoice.side).toBe("after");
  });

  test.each([
    ["wind after sunset", { wind: (hour) => (hour < 22 ? 8 : 25) }],
    ["the fuel", { boat: { ...BOAT, tankL: 480 } }],
  ])("cannot be waited out against %s", (_, parts) => {
    const { turnForHome, ebbChoice } = dayAround(19, { ...parts, ebbSide: "after" });
    expect([turnForHome.limit, ebbChoice]).toEqual(["ebb", null]);
  });
});

describe("the turn for home is the earliest limit, less the run and 30 minutes", () => {
  const { sunset } = sunTimes(port, at(6), port.timeZone);
  // 5:38 of running burns 225⅓ L, which leaves four hours of trolling in two thirds of 398 L.
  const fuelLimit = at(6) + 2 * RUN_MS + 30 * MINUTE_MS + 4 * HOUR_MS;

  test.each([
    ["sunset", {}, sunset],
    ["weather", { wind: (hour) => (hour < 15 ? 18 : 19) }, at(15)],
    ["weather", { seas: (hour) => (hour < 14 ? 2 : 2.1) }, at(14)],
    ["weather", { boat: null, wind: (hour) => hour + 5 }, at(16)],
    ["ebb", { tides: highAt(15) }, at(15.5)],
    ["ebb", { tides: highAt(13), wind: (hour) => (hour < 17 ? 8 : 25) }, at(13.5)],
    ["fuel", { boat: { ...BOAT, tankL: 398 } }, fuelLimit],
  ])("%s (case %#)", (limit, parts, limitTime) => {
    const { turnForHome, runHome } = dayWith(parts);
    expect(turnForHome).toEqual({ limit, limitTime, time: limitTime - RUN_MS - 30 * MINUTE_MS });
    expect(runHome).toMatchObject({ start: turnForHome.time, end: limitTime - 30 * MINUTE_MS });
  });

  test("an ebb that is over before the boat is back does not bind", () => {
    expect(dayWith({ tides: highAt(8) }).turnForHome.limit).toBe("sunset");
  });

  test("a port with no bar has no ebb limit", () => {
    const day = dayWith({ port: portById("sekiu-wa"), tides: highAt(15) });
    expect(day.turnForHome.limit).toBe("sunset");
  });

  test("San Francisco's bar has one, though the Coast Guard does not regulate it", () => {
    const day = dayWith({ port: portById("sausalito-ca"), tides: highAt(15) });
    expect(day.turnForHome.limit).toBe("ebb");
  });

  test("whatever the hour of high water, a day with fishing never ends on a falling tide", () => {
    for (let high = 0; high < 12.4; high += 0.1) {
      const { fishingMs, runHome } = dayWith({ tides: highAt(high) });
      expect(fishingMs).toBeGreaterThan(0);
      expect(runHome.crossing.tide.phase).not.toBe("falling");
    }
  });
});

test("fuel is dock to dock plus the fishing hours, and there is none without a boat", () => {
  const day = dayWith({ boat: { ...BOAT, tankL: 398 } });
  expect(day.fishingMs).toBe(3.5 * HOUR_MS);
  expect(day.fuelL).toBeCloseTo(225.33 + 35, 1);
  expect(day.runOut.distanceNm).toBeCloseTo(45.55, 1);
  expect(dayWith({ boat: null }).fuelL).toBeNull();
});

test("each run has its worst hour and the tide at its crossing", () => {
  const { runOut, runHome, arrivals } = dayWith({
    tides: highAt(15),
    wind: (hour) => (hour === 7 ? 15 : 5),
    seas: (hour) => (hour === 14 ? 1.9 : 1),
  });
  expect([runOut.worstHour.time, runHome.worstHour.time]).toEqual([at(7), at(14)]);
  expect([when(runOut.crossing.time), runOut.crossing.tide.phase]).toEqual([
    "Sat 06:34",
    "falling",
  ]);
  expect([when(runHome.crossing.time), runHome.crossing.tide.phase]).toEqual([
    "Sat 14:26",
    "rising",
  ]);
  expect(arrivals.map(when)).toEqual(["Sat 08:34", "Sat 09:56", "Sat 11:18"]);
  expect(dayWith({ wind: () => null, seas: () => null }).runOut.worstHour).toBeNull();
});

describe("a better departure", () => {
  function offer(parts, hour = 6) {
    const day = dayWith(parts, hour);
    const better = betterDeparture(outingWith(parts), day, at(1));
    return [day.fishingMs > 0, better && when(better)];
  }

  test.each([
    ["is earlier that day after a late start", {}, 17, "Sat 05:45"],
    ["waits for the wind to drop", { wind: (hour) => (hour < 10 ? 25 : 8) }, 6, "Sat 10:00"],
    ["is the next day after a blow", { wind: (hour) => (hour < 24 ? 25 : 8) }, 6, "Sun 05:45"],
    [
      "is before dawn when only that leaves time",
      { wind: (hour) => (hour < 12 ? 8 : 25) },
      6,
      "Sat 03:00",
    ],
    ["is at night as a last resort", { wind: (hour) => (hour < 9 ? 8 : 25) }, 6, "Sat 01:00"],
    ["is not offered in a lasting gale", { wind: () => 40 }, 6, null],
    ["never rests on a gap in the forecast", { wind: (hour) => (hour < 24 ? 25 : null) }, 6, null],
  ])("%s", (_, parts, hour, better) => expect(offer(parts, hour)).toEqual([false, better]));

  test("is not offered for a full day", () => expect(offer({})).toEqual([true, null]));
});

test("with no time given, the boat leaves at the next first light", () => {
  expect([3, 9, 23].map((hour) => when(nextFirstLight(port, at(hour))))).toEqual([
    "Sat 05:45",
    "Sun 05:45",
    "Sun 05:45",
  ]);
});

test.each([20.25, 21, 23.99, 24, 26])(
  "a boat that leaves at hour %d fishes until Sunday's sunset",
  (hour) => {
    const { sunset } = sunTimes(port, at(36), port.timeZone);
    expect(dayWith({}, hour).turnForHome).toEqual({
      limit: "sunset",
      limitTime: sunset,
      time: sunset - RUN_MS - 30 * MINUTE_MS,
    });
  },
);

test("with no time to reach the stops, the boat turns when half of its time is gone", () => {
  const day = dayWith({ wind: (hour) => (hour < 9 ? 8 : 25) });
  expect([day.fishingMs, when(day.turnForHome.time)]).toEqual([0, "Sat 07:15"]);
});

describe("the run from dock to entrance", () => {
  test("goes by water: 8.4 nm from Ilwaco, where the straight line is 5.1", () => {
    expect(harborLeg(portById("ilwaco-wa"), 20)).toEqual({
      nm: expect.closeTo(8.4, 1),
      ms: 51 * MINUTE_MS,
    });
  });

  test("is known for every port, is what the router now finds, and is never under the straight line", () => {
    const measured = measureHarborRuns();
    for (const each of PORTS) {
      const { nm } = harborLeg(each, 20);
      expect([each.id, nm]).toEqual([each.id, measured[each.id]]);
      expect(nm).toBeGreaterThanOrEqual(distanceNm(each, each.entrance));
    }
  });
});
