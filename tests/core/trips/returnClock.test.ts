import { crossesLand, isAtSea, portById } from "@core/chart";
import { sunTimes } from "@core/conditions/almanac";
import { DEFAULT_UNITS } from "@core/format/units";
import { bearingTo, distanceNm, travel } from "@core/geo";
import { formatClock, HOUR_MS, MINUTE_MS, PACIFIC_ZONE, startOfHour } from "@core/time";
import { harborLeg } from "@core/trips/planner/harbor";
import { findTurnForHome } from "@core/trips/planner/turnForHome";
import {
  applyFix,
  createTurnFrom,
  describeAlerts,
  describeAssumptions,
  describeEbbAtTurn,
  describeGaps,
  explainTurn,
  findWaysAroundEbb,
  fuelAboardL,
  isOut,
  openAreaForecast,
  openHarbor,
  readReturnClock,
  startLog,
  summarizeClock,
} from "@core/trips/returnClock";
import { pointsAlong } from "@core/trips/routing";
import { tidesWithEbbAt } from "@tests/support/currents";
import { frameOf, NOW, oceanOf } from "@tests/support/ocean";
import { BOAT, tidesWithHighAt } from "@tests/support/planning";
import { range, sum } from "es-toolkit/math";
import fc from "fast-check";

const WESTPORT = portById("westport-wa");
const COAST = { south: 38, west: -128, north: 50, east: -121 };
/** An hour of the day at Westport. */
const at = (hour) => Math.round(NOW + (hour - 6) * HOUR_MS);
const clockTime = (time) => formatClock(time, PACIFIC_ZONE);
const offshore = (nm, port = WESTPORT) => travel(port.entrance, 270, nm);
/** The ebb runs from 14:30 until after sunset. */
const TIDES = tidesWithHighAt(at(14));

function forecastOf(windKt, { lastHour = 30, bounds = COAST } = {}) {
  const grid = { times: range(0, lastHour + 1).map(at), step: 0.25, bounds };
  const ocean = oceanOf(frameOf("wind", [windKt, 0, 5], grid), frameOf("waves", [1, 9, 270], grid));
  return openAreaForecast(ocean, COAST, at(4));
}

let calm, blank;
beforeAll(async () => {
  calm = await forecastOf(8);
  blank = await openAreaForecast(oceanOf(), COAST, NOW);
});

function clockAt(
  point,
  {
    port = WESTPORT,
    tides = TIDES,
    now = at(8),
    boat = BOAT,
    forecast = calm,
    ...changes
  }: any = {},
) {
  const voyage = {
    ...{
      portId: port.id,
      firstPortId: port.id,
      isPortAssumed: false,
      departure: at(4),
      isIn: false,
    },
    ...{ fix: { ...point, time: now }, speedKt: 0, closingKt: 0, log: startLog(null) },
    ...{ todayKt: null, heldLimit: null, ...changes },
  };
  const harbor = openHarbor(port, tides, now);
  return readReturnClock({ voyage, harbor, forecast, handling: boat, fuel: boat, now });
}

const leadsOf = (clock) => describeGaps(clock).map(({ lead }) => lead);

describe("with a predicted current", () => {
  // In this sea, a 4 kt ebb is over the limit for two hours either side of its peak.
  const clockWith = (peakHour, peakKt, parts = {}) =>
    clockAt(offshore(19.9), { tides: tidesWithEbbAt(at(peakHour), peakKt), ...parts });

  test("a weak ebb sets no limit, and still gets a caution", () => {
    const clock = clockWith(19, 1.5);
    expect([clock.turn.limit, findWaysAroundEbb(clock)]).toEqual(["sunset", null]);
    expect(describeEbbAtTurn(clock)).toMatch(/at the bar at 19:\d\d on the ebb \(1\.5 kt\)/);
  });

  test("a strong one has the boat in before it passes the limit, or all of it with no forecast", () => {
    expect(explainTurn(clockWith(19, 4))).toMatch(/ebb passes the boat’s limit at 17:00/);
    expect(clockTime(clockWith(19, 4, { forecast: blank }).turn.limitTime)).toBe("16:00");
  });

  test("a boat that comes home early is warned of the ebb that the turn was set to outlast", () => {
    const heading = (kt) => clockWith(13.5, 4, { now: at(12), speedKt: kt, closingKt: kt });
    expect([heading(20).phase, describeAlerts(heading(0), DEFAULT_UNITS)]).toEqual(["open", []]);
    expect(describeAlerts(heading(20), DEFAULT_UNITS)).toEqual([
      expect.stringMatching(/^You would reach the bar at 13:00 in the ebb to avoid \(3\.\d kt\)/),
      expect.stringMatching(/^Next chance at the bar: 15:3\d/),
    ]);
  });

  test("a skipper who waits it out turns to meet its end, and is not called late at sunset", () => {
    const { side, before, after } = findWaysAroundEbb(clockWith(19, 4));
    expect([side, clockTime(before.time), clockTime(after.time)]).toEqual([
      "before",
      "14:56",
      "20:00",
    ]);
    const waiting = (hour) => clockWith(19, 4, { ebbSide: "after", now: at(hour) });
    expect(summarizeClock(waiting(18), DEFAULT_UNITS).title).toBe("Turn at 20:00");
    expect([18, 20.5, 21.5].map((hour) => waiting(hour).phase)).toEqual(["open", "due", "due"]);
  });

  test("weather after sunset, or the fuel, rules the wait out", async () => {
    const forecast = await forecastOf((_, time) => (time >= at(22) ? 30 : 8));
    for (const parts of [{ forecast }, { boat: { ...BOAT, tankL: 240 } }]) {
      const clock = clockWith(19, 4, { ...parts, ebbSide: "after" });
      expect([clock.turn.limit, findWaysAroundEbb(clock)]).toEqual(["ebb", null]);
    }
  });

  test("a choice to be in before the evening's ebb does not bind the morning's", async () => {
    const forecast = await forecastOf((_, time) => (time >= at(16) ? 30 : 8));
    const choice = { ebbSide: "before", chosenEbb: { start: at(17), end: at(21) } };
    const { turn, phase } = clockWith(19, 4, { ...choice, forecast, now: at(8) });
    expect([turn.limit, phase]).toEqual(["weather", "open"]);
  });

  test("an ebb in the afternoon offers an early return until it is too late for one", () => {
    expect(findWaysAroundEbb(clockWith(15, 4)).side).toBe("after");
    expect(clockTime(clockWith(15, 4, { ebbSide: "before" }).turn.time)).toBe("10:56");
    expect(findWaysAroundEbb(clockWith(15, 4, { now: at(12) }))).toBeNull();
  });
});

describe("the time to turn", () => {
  // 14:30, less 30 minutes to spare, 34 from the entrance to the dock, and the run at 20 kt.
  test.each([
    [11.9, "12:50"],
    [34.9, "11:41"],
    [61.9, "10:20"],
  ])("from %d nm is %s, as the planner's is from there", (nm, expected) => {
    const { turn } = clockAt(offshore(nm));
    expect([clockTime(turn.time), turn.limit]).toEqual([expected, "ebb"]);
    const way = {
      port: WESTPORT,
      handling: BOAT,
      tides: TIDES,
      weather: () => [],
      otherLimits: [],
    };
    expect(turn).toMatchObject(findTurnForHome({ ...way, departure: at(4), distanceNm: nm }));
  });

  test("goes round Cape Flattery, not across it", () => {
    const [port, point] = [portById("neah-bay-wa"), { lat: 48.2, lon: -124.8 }];
    const { leaveNow, outlook } = clockAt(point, { port });
    expect(outlook.way.isGuessed).toBe(false);
    expect(leaveNow.distanceNm).toBeGreaterThan(distanceNm(point, port.entrance) + 3);
  });

  test("follows today's speed and the fuel that the skipper gives", () => {
    expect(clockTime(clockAt(offshore(29.9), { todayKt: 10 }).turn.time)).toBe("09:53");
    // 100 L over the reserve, less 83 for the run home, is 104 minutes of trolling.
    const { turn } = clockAt(offshore(29.9), { log: startLog(400) });
    expect([clockTime(turn.time), turn.limit]).toEqual(["09:14", "fuel"]);
  });

  test("names the point of return, beyond which a place is past it", () => {
    const clock = clockAt(offshore(34.9), { now: at(11) });
    expect(describeAlerts(clock, DEFAULT_UNITS)).toEqual([
      expect.stringMatching(/^Point of return: 6\.\d nm/),
    ]);
    const turnFrom = createTurnFrom(clock.inputs);
    expect([41, 43].map((nm) => turnFrom(offshore(nm)).isPastReturn)).toEqual([false, true]);
  });

  test("once missed gives the next chance at the bar, and stays missed through the night", () => {
    const clock = clockAt(offshore(34.9), { now: at(13) });
    expect(summarizeClock(clock, DEFAULT_UNITS)).toEqual({
      title: "Turn for home",
      aside: "1:19 h late",
      detail: "Leave now: bar 14:45 in the ebb to avoid · 24 gal",
    });
    expect(describeAlerts(clock, DEFAULT_UNITS)).toEqual([
      "Next chance at the bar: 21:12 on the flood, in the dark",
    ]);
    expect(clockAt(offshore(34.9), { now: at(25) }).phase).toBe("missed");
  });

  test("does not repeat the crossing of a late boat that can still leave now", () => {
    const clock = clockAt(offshore(34.9), { now: at(20) });
    expect(clock.nextChance.time).toBe(clock.leaveNow.crossing.time);
    expect(describeAlerts(clock, DEFAULT_UNITS)).toEqual([]);
  });

  test("lets be a boat that has turned in time, unless it is falling behind", () => {
    const heading = (kt) => clockAt(offshore(34.9), { now: at(11.75), speedKt: kt, closingKt: kt });
    expect([heading(20).phase, describeAlerts(heading(20), DEFAULT_UNITS)]).toEqual([
      "homeward",
      [],
    ]);
    expect(describeAlerts(heading(12), DEFAULT_UNITS)).toEqual([
      "At the 12 kt you are making: 14:40 in the ebb to avoid",
    ]);
    expect(heading(0).phase).toBe("due");
  });

  test("keeps the last weather limit while the forecast has a gap, and drops it for a whole one", async () => {
    const gale = await forecastOf((_, time) => (time >= at(12) ? 30 : 8));
    const { turn, outlook } = clockAt(offshore(60), { forecast: gale });
    expect(turn).toMatchObject({ limit: "weather", limitTime: at(12) });

    const inshoreOnly = await forecastOf(8, { bounds: { ...COAST, west: -124.75 } });
    const later = (forecast) =>
      clockAt(offshore(60), { forecast, heldLimit: outlook.weatherLimit });
    expect(
      [blank, inshoreOnly].map(later).map((clock) => [clock.turn.time, leadsOf(clock)]),
    ).toEqual([
      [turn.time, ["No forecast."]],
      [turn.time, ["Gaps in the forecast."]],
    ]);
    expect(later(calm).turn.limit).toBe("ebb");
  });

  test("in inside waters, which have no wave forecast, lets go of a wind that has dropped", async () => {
    const grid = { times: range(0, 31).map(at), step: 0.25, bounds: COAST };
    const wind = frameOf("wind", [(_, time) => (time === at(7) ? 30 : 6), 0, 5], grid);
    const forecast = await openAreaForecast(oceanOf(wind), COAST, at(4));
    const parts = { port: portById("edmonds-wa"), forecast };
    const inSound = { lat: 47.85, lon: -122.44 };
    const heldLimit = clockAt(inSound, { ...parts, now: at(6) }).outlook.weatherLimit;
    const limitWith = (held) =>
      clockAt(inSound, { ...parts, now: at(14), heldLimit: held }).turn.limit;
    expect(heldLimit).toMatchObject({ limit: "weather", limitTime: at(7) });
    expect([heldLimit, { ...heldLimit, isBySeas: true }].map(limitWith)).toEqual([
      "sunset",
      "weather",
    ]);
  });

  test("has the boat in before the forecast runs out", async () => {
    const { turn } = clockAt(offshore(20), { forecast: await forecastOf(8, { lastHour: 12 }) });
    expect(turn).toMatchObject({ limit: "forecastEnd", limitTime: at(12) });
  });
});

describe("from anywhere", () => {
  const SEEDED = { seed: 20270814, numRuns: 300 };
  const between = (min, max) =>
    fc.noBias(fc.integer({ min: min * 100, max: max * 100 })).map((n) => n / 100);
  // Most lie behind a cape for a good part of their waters: Flattery, Arago, Blanco or Mendocino.
  const PORT_IDS =
    "neah-bay-wa sekiu-wa la-push-wa westport-wa ilwaco-wa charleston-or port-orford-or eureka-ca";
  const places = fc
    .record({
      id: fc.constantFrom(...PORT_IDS.split(" ")),
      bearing: between(150, 390),
      nm: between(1, 70),
    })
    .map(({ id, bearing, nm }) => ({
      port: portById(id),
      point: travel(portById(id).entrance, bearing, nm),
    }))
    .filter(({ point }) => isAtSea(point));
  const boats = fc
    .record({
      cruiseKt: between(9, 35),
      cruiseLPerHour: between(20, 90),
      trollLPerHour: between(3, 19),
      tankL: between(300, 1200),
    })
    .map((figures) => ({ ...BOAT, ...figures }));
  /** Mixed tides, whose rises and falls last from 4.5 to 8 hours. */
  const tideTables = fc.array(between(4.5, 8), { minLength: 20, maxLength: 20 }).map((hours) => ({
    ...TIDES,
    extremes: hours.map((_, index) => ({
      ...TIDES.extremes[index],
      time: at(-30 + sum(hours.slice(0, index + 1))),
    })),
  }));
  const days = fc.record({
    place: places,
    boat: boats,
    tides: tideTables,
    now: between(5, 13).map(at),
    tankShare: between(0.45, 1),
    speedShare: between(0.6, 1),
    weather: fc.nat(2),
  });

  let forecasts;
  beforeAll(async () => {
    const front = ({ lon }, time) => (time >= at(18 + (lon + 124) * 3) ? 30 : 8);
    const capeJets = ({ lat }, time) => (time >= at(15) && Math.round(lat * 4) % 5 === 0 ? 30 : 8);
    forecasts = [calm, await forecastOf(front), await forecastOf(capeJets)];
  });

  function clockOn(
    { place: { port, point }, boat, tides, now, tankShare, speedShare, weather },
    changes = {},
  ) {
    const voyage = { log: startLog(boat.tankL * tankShare), todayKt: boat.cruiseKt * speedShare };
    return clockAt(point, {
      port,
      boat,
      tides,
      now,
      forecast: forecasts[weather],
      ...voyage,
      ...changes,
    });
  }

  test("a boat that turns at the stated time reaches the bar before every limit", () => {
    const seen = { ebb: 0, fuel: 0, sunset: 0, weather: 0, cape: 0 };
    const property = fc.property(days, (day) => {
      const {
        place: { port, point },
        boat,
        tides,
        now,
      } = day;
      const { turn, outlook } = clockOn(day);
      fc.pre(turn.time >= now && !outlook.way.isGuessed);

      // The boat trolls where it is until the time, and then runs the way leg by leg.
      const { points } = outlook.way;
      expect([points[0], points.at(-1)]).toEqual([point, port.entrance]);
      expect(points.slice(1).filter((to, leg) => crossesLand(points[leg], to))).toEqual([]);
      const knots = boat.cruiseKt * day.speedShare;
      const nm = sum(points.slice(1).map((to, leg) => distanceNm(points[leg], to)));
      const atBar = turn.time + (nm / knots) * HOUR_MS;
      const atDock = atBar + (harborLeg(port, knots).nm / (knots / 2)) * HOUR_MS;

      expect(atDock).toBeLessThan(sunTimes(port, now, port.timeZone).sunset);

      const burnedL =
        ((turn.time - now) * boat.trollLPerHour + (atDock - turn.time) * boat.cruiseLPerHour) /
        HOUR_MS;
      expect(boat.tankL * day.tankShare - burnedL).toBeGreaterThan(boat.tankL / 3);

      const ebbsMet = tides.extremes.filter(
        ({ kind, time }, index) =>
          kind === "high" &&
          time + 30 * MINUTE_MS < atDock &&
          atBar < tides.extremes[index + 1].time + HOUR_MS,
      );
      if (port.hasBar) expect(ebbsMet).toEqual([]);

      const { sampler } = forecasts[day.weather];
      const winds = pointsAlong(points, 1).map(
        (on) => sampler.sample("windSpeed", on, startOfHour(atDock)).value,
      );
      expect(Math.max(...winds)).toBeLessThanOrEqual(boat.windLimitKt);

      seen[turn.limit]++;
      if (crossesLand(point, port.entrance)) seen.cape++;
    });
    fc.assert(property, SEEDED);
    expect(Object.entries(seen).filter(([, count]) => count < 15)).toEqual([]);
  }, 120_000);

  test("a stale fix or a missing tide table is said, and never makes the time later", () => {
    const property = fc.property(days, between(2, 120), (day, minutes) => {
      const { time } = clockOn(day).turn;
      const stale = clockOn(day, {
        fix: { ...day.place.point, time: day.now - minutes * MINUTE_MS },
      });
      expect(stale.turn.time).toBeLessThanOrEqual(time);
      expect(leadsOf(stale)[0]).toMatch(/^No GPS for/);

      const untided = clockOn(day, { tides: null });
      expect(untided.turn.time).toBeLessThanOrEqual(time);
      expect(leadsOf(untided).includes("No tide table.")).toBe(day.place.port.hasBar);
    });
    fc.assert(property, SEEDED);
  }, 120_000);
});

describe("a voyage", () => {
  const SKIPPER = { cruiseKt: 20, likelyPorts: [WESTPORT] };
  const follow = (fixes) =>
    fixes.reduce((known, fix) => applyFix(known, fix, SKIPPER), { voyage: null, lastCall: null });
  const fixAt = (point, hour) => ({ ...point, time: at(hour) });
  /** A fix each minute from one fix to a point. */
  function steer(from, to, knots) {
    const minutes = Math.round((distanceNm(from, to) / knots) * 60);
    return range(1, minutes + 1).map((minute) => ({
      ...travel(from, bearingTo(from, to), (knots * minute) / 60),
      time: from.time + minute * MINUTE_MS,
    }));
  }
  const burnedL = ({ voyage }) => BOAT.tankL - fuelAboardL(voyage, BOAT, BOAT.cruiseKt);

  test("burns fuel for the miles run and the hours trolled", () => {
    const start = [fixAt(WESTPORT, 5.5), fixAt(offshore(0), 6)];
    const out = steer(start[1], offshore(40), 20);
    const back = steer(out.at(-1), offshore(20), 20);
    const trolled = steer(back.at(-1), offshore(32), 6);
    const known = follow([...start, ...out, ...back, ...trolled]);
    expect(burnedL(known) - burnedL(follow(start))).toBeCloseTo(3 * 40 + 2 * 10, 0);
    expect(known.voyage.log.unwatchedMs).toBe(0);
  });

  test("counts the hours that the app was closed, and asks for the gauge", () => {
    const first = fixAt(offshore(1), 6);
    const known = follow([first, fixAt(offshore(41), 11)]);
    expect(burnedL(known) - burnedL(follow([first]))).toBeCloseTo(2 * 40 + 3 * 10, 0);
    const assumptions = describeAssumptions(
      clockAt(offshore(41), { now: at(11), ...known.voyage }),
    );
    expect(assumptions.map(({ lead }) => lead)).toEqual(["Assuming Westport.", "Check the fuel."]);
  });

  test("first seen far out is late after sunset, and early before dawn", () => {
    const phaseAt = (hour) =>
      clockAt(offshore(20), { now: at(hour), ...follow([fixAt(offshore(20), hour)]).voyage }).phase;
    expect([22, 4].map(phaseAt)).toEqual(["missed", "open"]);
  });

  test("returns to the port that it left, which need not be home", () => {
    const [ilwaco, newport] = ["ilwaco-wa", "newport-or"].map(portById);
    expect(follow([fixAt(ilwaco, 5), fixAt(offshore(20, ilwaco), 7)]).voyage).toMatchObject({
      portId: ilwaco.id,
      isPortAssumed: false,
    });
    expect(follow([fixAt(offshore(30, newport), 7)]).voyage).toMatchObject({
      portId: newport.id,
      isPortAssumed: true,
    });
  });

  test("ends inside the bar, keeps its fuel over a stop there, and starts afresh the next day", () => {
    const day = [
      fixAt(offshore(30), 8),
      fixAt(offshore(1), 10),
      fixAt({ lat: 46.925, lon: -124.12 }, 10.5),
    ];
    expect(isOut(follow(day).voyage, at(10.5))).toBe(false);
    expect(burnedL(follow([...day, fixAt(offshore(1), 12)]))).toBeGreaterThan(burnedL(follow(day)));
    expect(burnedL(follow([...day, fixAt(offshore(1), 30)]))).toBeLessThan(30);
  });

  test("starts afresh off its port after a night unseen, and asks for the gauge", () => {
    const day = [fixAt(WESTPORT, 5), fixAt(offshore(40), 8), fixAt(offshore(10), 15)];
    const morning = follow([...day, fixAt(offshore(1), 30)]);
    const clock = clockAt(offshore(1), {
      now: at(30),
      tides: tidesWithHighAt(at(38)),
      forecast: blank,
      ...morning.voyage,
    });
    expect([burnedL(morning) < 30, clock.phase]).toEqual([true, "open"]);
    expect(describeAssumptions(clock).map(({ lead }) => lead)).toContain("Check the fuel.");
    // Far out, it may have stayed the night.
    expect(burnedL(follow([...day, fixAt(offshore(30), 30)]))).toBeGreaterThan(
      burnedL(follow(day)),
    );
  });

  test("goes on along the beach beside a harbor, and does not start ashore", () => {
    const offLongBeach = { lat: 46.5, lon: -124.09 };
    expect(follow([fixAt(offshore(10), 8), fixAt(offLongBeach, 10)]).voyage.isIn).toBe(false);
    expect(follow([fixAt({ lat: 46.98, lon: -123.6 }, 8), fixAt(WESTPORT, 9)]).voyage).toBeNull();
  });
});

test("with no tide table in the Gulf, a day-long ebb is allowed for, unless a low sea lifts any", async () => {
  const port = portById("venice-la");
  const point = travel(port.entrance, port.seaward, 10);
  const bounds = { south: 28, west: -91, north: 30, east: -88 };
  async function turnIn(seasM, tides) {
    const grid = { times: range(0, 31).map(at), step: 0.25, bounds, regionId: "gulf" };
    const ocean = oceanOf(
      frameOf("wind", [8, 0, 5], grid),
      frameOf("waves", [seasM, 9, 270], grid),
    );
    return clockAt(point, {
      port,
      tides,
      now: at(5),
      forecast: await openAreaForecast(ocean, bounds, at(4)),
    }).turn;
  }
  const extremes = [-18, -4, 6, 20, 30, 44].map((hour, index) => ({
    kind: index % 2 ? "low" : "high",
    heightM: index % 2 ? 0 : 0.5,
    time: at(hour),
  }));
  const [known, unknown] = [await turnIn(1.6, { ...TIDES, extremes }), await turnIn(1.6, null)];
  expect([known.limit, unknown.limit]).toEqual(["ebb", "unknownEbb"]);
  expect(unknown.time).toBeLessThanOrEqual(known.time);
  expect((await turnIn(0.5, null)).limit).toBe("sunset");
});
