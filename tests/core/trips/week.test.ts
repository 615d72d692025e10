import { crossesLand, portById, PORTS } from "@core/chart";
import { DEFAULT_UNITS } from "@core/format/units";
import { boundsAround, distanceNm } from "@core/geo";
import { nearestRegion } from "@core/geo/regions";
import { openSampler, openWeekSampler, weekWindow } from "@core/ocean/sampling";
import { packFrames } from "@core/offline";
import { formatClock, PACIFIC_ZONE } from "@core/time";
import {
  describeBarWindows,
  describeWeekDay,
  eveningBefore,
  hasWindow,
  nameGrounds,
  readWeek,
  usualGrounds,
  weekGapCautions,
} from "@core/trips/week";
import { tidesWithEbbAt } from "@tests/support/currents";
import { frameOf, NOW, oceanOf } from "@tests/support/ocean";
import { BOAT, planOn, tidesWithHighAt } from "@tests/support/planning";
import { forecast, LAYERS, pass } from "@tests/support/reporting";
import { GUIDE_CANYON, onDay, weekLayers, WESTPORT } from "@tests/support/week";
import { omit } from "es-toolkit/object";

const clock = (time) => formatClock(time, PACIFIC_ZONE);
const blowing = (from, to) => (time) => (time >= from && time <= to ? 26 : 8);
const TIDES: any = tidesWithHighAt(onDay(0, 8));

async function daysOf(layers, changes = {}) {
  const query = { port: WESTPORT, grounds: GUIDE_CANYON, boat: BOAT, tides: null, now: NOW };
  return (await readWeek(oceanOf(...Object.values(layers)), { ...query, ...changes }))?.days;
}
const verdictsOf = (days) => days.map(({ verdict }) => verdict).join(" ");

test("seven days are judged against the boat's limits, the last four as an outlook", async () => {
  const layers = weekLayers(blowing(onDay(4, 0), onDay(5, 0)));
  const days = await daysOf(layers);
  expect(verdictsOf(days)).toBe("window window window window rough window window");
  expect(days.map(({ isOutlook }) => +isOutlook)).toEqual([0, 0, 0, 1, 1, 1, 1]);
  expect([4, 5].map((at) => describeWeekDay(days[at], DEFAULT_UNITS))).toEqual([
    "Past your limits: wind 26 kt gusting 29, seas 3 ft at 10 s",
    "9 h on the grounds: wind 8 kt gusting 11, seas 3 ft at 10 s",
  ]);
  const bigger = await daysOf(layers, { boat: { ...BOAT, windLimitKt: 30 } });
  expect(bigger[4].verdict).toBe("window");
});

test("a boat waits for a rough morning to ease, and for an ebb at first light to end", async () => {
  const [, afterBlow] = await daysOf(weekLayers(blowing(onDay(1, 0), onDay(1, 9))));
  expect([afterBlow.verdict, clock(afterBlow.timetable.departure)]).toEqual(["window", "11:00"]);

  const tides: any = tidesWithHighAt(onDay(1, 1));
  const [, afterEbb] = await daysOf(weekLayers(), { tides });
  expect(clock(afterEbb.timetable.departure)).toBe("08:15");
  expect(describeBarWindows(afterEbb, { port: WESTPORT, tides }).text).toMatch(
    /^08:12–13:54\. Avoid the ebb 01:30–08:12 and 13:54–20:36/,
  );
});

test("a plan for first light waits for the ebb as the week does, and one for a named hour warns", async () => {
  const ocean = oceanOf(
    ...Object.values({ ...LAYERS, depth: pass("depth", 1500), ...weekLayers() }),
  );
  const leaving = (departure) =>
    planOn(ocean, WESTPORT.id, ["albacore"], {
      now: onDay(0, 21),
      boat: BOAT,
      tides: tidesWithEbbAt(onDay(1, 6), 4),
      request: { departure, place: GUIDE_CANYON },
    });
  const leadsOf = ({ cautions }) => cautions.map(({ lead }) => lead);

  const usual = await leaving(null);
  expect(clock(usual.departure)).toBe("08:00");
  expect(leadsOf(usual)).toContain("An ebb to avoid delays your start.");

  const early = await leaving(onDay(1, 5));
  expect(clock(early.departure)).toBe("05:00");
  expect(leadsOf(early)).toContain("You cross the bar outbound in the ebb to avoid");
  expect(early.betterDeparture).not.toBeNull();
});

test("a day is not called open on half a route's forecast, or on a bar with no tides", async () => {
  const layers = weekLayers();
  const [, blind] = await daysOf(layers);
  expect([blind.verdict, hasWindow(blind)]).toEqual(["window", null]);

  const wind = forecast("wind", [({ lon }) => (lon < -124.4 ? NaN : 4), 0, 5]);
  const [, partial] = await daysOf({ ...layers, wind });
  expect([partial.verdict, partial.gaps]).toEqual(["gap", ["wind"]]);
});

test("after sunset today is over, and a change of the clocks skips no day", async () => {
  expect((await daysOf(weekLayers(), { now: onDay(0, 21) }))[0]).toMatchObject({
    verdict: "over",
    gaps: [],
  });
  const autumn = await daysOf({}, { now: Date.UTC(2027, 10, 4, 20) });
  expect(autumn.map(({ start, end }) => (end - start) / 3.6e6)).toEqual([
    24, 24, 24, 25, 24, 24, 24,
  ]);
  expect(eveningBefore(autumn[4].start, PACIFIC_ZONE)).toBe(Date.UTC(2027, 10, 8, 2));
});

test.each([
  ["wind", "Wind", "gap gap gap gap window window window"],
  ["waves", "Waves", "gap gap gap gap window window window"],
  ["windOutlook", "Wind outlook", "window window window gap gap gap gap"],
  ["waveOutlook", "Wave outlook", "window window window gap gap gap gap"],
] as const)(
  "without %s, its days have no hours and the gap is named",
  async (id, name, verdicts) => {
    const days = await daysOf(omit(weekLayers(), [id]));
    expect(verdictsOf(days)).toBe(verdicts);
    expect(days.filter(({ verdict, fishing }) => verdict === "gap" && fishing)).toEqual([]);
    expect(weekGapCautions(days, WESTPORT).map(({ lead }) => lead)).toEqual([
      `${name}: data unavailable.`,
      "Bar current: data unavailable.",
    ]);
  },
);

test("a pack holds the outlook, which takes over where its hourly forecast has run out", async () => {
  const layers = weekLayers();
  const packed = packFrames(
    oceanOf(...Object.values(layers)).frames,
    boundsAround([GUIDE_CANYON], 30),
    NOW,
  );
  expect(packed.map(({ layerId }) => layerId)).toEqual(Object.keys(layers));
  const days = await daysOf(layers, { now: onDay(2, 4) });
  expect(verdictsOf(days)).toBe("window window window window window gap gap");
  expect(days.findIndex(({ isOutlook }) => isOutlook)).toBe(1);
});

test("only the week's sampler reads past 72 hours, and it holds the water as last forecast", async () => {
  const currents = frameOf("currents", [0.5, 0], { times: [NOW, onDay(2, 8)], step: 0.5 });
  const ocean = oceanOf(...Object.values(weekLayers()), currents);
  const fields = ["windSpeed", "currentSpeed", "swellHeight"] as const;
  const scope = { fields, area: boundsAround([GUIDE_CANYON]), span: weekWindow(NOW), now: NOW };
  const read = ({ sample }) =>
    fields.map((field) => sample(field, GUIDE_CANYON, onDay(4, 9)).value);
  expect(read(await openSampler(ocean, scope))).toEqual([null, null, null]);
  expect(read(await openWeekSampler(ocean, scope))).toEqual([8, 0.5, null]);
});

test("a plan for day five has the week's limit, and says that it is less certain", async () => {
  const layers = {
    ...LAYERS,
    depth: pass("depth", 1500),
    ...weekLayers(blowing(onDay(4, 15), onDay(5, 0))),
  };
  const { departure, turnForHome } = (await daysOf(layers, { tides: null }))[4].timetable;
  const context = { now: NOW, boat: BOAT, request: { departure, place: GUIDE_CANYON } };
  const plan = await planOn(oceanOf(...Object.values(layers)), WESTPORT.id, ["albacore"], context);
  const limit = { limit: "weather", limitTime: onDay(4, 14) };
  expect([turnForHome, plan.turnForHome]).toMatchObject([limit, limit]);
  expect(plan.cautions.map(({ lead }) => lead).join()).toMatch(/less certain/);
});

test("tides that end in midweek leave the later days' ebbs unknown", async () => {
  const extremes = TIDES.extremes.filter(({ time }) => time < onDay(3, 8));
  const days = await daysOf(weekLayers(), { tides: { ...TIDES, extremes } });
  expect(days.map(({ ebbs }) => +(ebbs !== null))).toEqual([1, 1, 1, 0, 0, 0, 0]);
});

test("every port has usual grounds in a clear line, and grounds ashore have no week", async () => {
  expect(PORTS.filter((port) => crossesLand(port.entrance, usualGrounds(port)))).toEqual([]);
  expect(
    await daysOf(weekLayers(), { grounds: { lat: 47.5, lon: -123.8, name: null } }),
  ).toBeUndefined();
});

test("off the Gulf and the Atlantic, the week is for a named ground or for water well out", () => {
  const ports = PORTS.filter(
    (port) => nearestRegion(port).basin === "atlantic" && port.waters === "ocean",
  );
  const isCloseIn = (port, grounds = usualGrounds(port)) =>
    !grounds.name && distanceNm(port.entrance, grounds) < 25;
  // Provincetown opens onto Cape Cod Bay, with land in every long line.
  expect(ports.filter((port) => isCloseIn(port)).map(({ id }) => id)).toEqual(["provincetown-ma"]);
  const naples = portById("naples-fl");
  expect(nameGrounds(usualGrounds(naples), naples)).toBe("Water 60 nm off");
});
