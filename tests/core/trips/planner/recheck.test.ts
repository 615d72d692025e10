import { bundledLegalAreas } from "@core/chart";
import { UNAVAILABLE, WEATHER_FIELDS } from "@core/conditions";
import { solunarPeriods } from "@core/conditions/almanac";
import { DEFAULT_UNITS } from "@core/format/units";
import { boundsAround } from "@core/geo";
import { forecastWindow, openSampler } from "@core/ocean/sampling";
import { tripSchema } from "@core/records";
import { DAY_MS, HOUR_MS } from "@core/time";
import {
  canRecheck,
  describeLaterReturn,
  describeNews,
  hasTripWindow,
  recheckedTrip,
  retimeTrip,
} from "@core/trips/planner";
import { editedTrip } from "@core/trips/planner/rerouting";
import { weatherAlong } from "@core/trips/planner/routeWeather";
import { arrivingAt } from "@core/trips/planner/stops";
import FORMAT_1 from "@tests/fixtures/format-1.json";
import { tidesWithEbbAt } from "@tests/support/currents";
import { quietReport } from "@tests/support/marine";
import { NOW, oceanOf } from "@tests/support/ocean";
import { BOAT, planOn } from "@tests/support/planning";
import { forecast, LAYERS, TIDES } from "@tests/support/reporting";
import fc from "fast-check";
import { randomUUID } from "node:crypto";

const at = (hours) => NOW + hours * HOUR_MS;
const windFrom = (hours, speed = 12) =>
  forecast("wind", [(_, time) => (time >= at(hours) ? 2 * speed : 4), 0, 50]);
const CALM = windFrom(99);
const GALE = {
  event: "Gale Warning",
  area: "",
  zoneIds: [],
  description: "",
  start: NOW,
  end: at(6),
};
const WARNED = quietReport(NOW, { active: [GALE], bar: { status: "restricted" } });
const SILENT = { ...quietReport(NOW), alerts: UNAVAILABLE, bar: UNAVAILABLE };

function worldOf({ wind = CALM, waves = LAYERS.waves, now = NOW, ...changes }: any) {
  const ocean = oceanOf(...Object.values({ ...LAYERS, wind, waves }).filter(Boolean));
  return { ocean, now, tides: TIDES, boat: BOAT, marineReport: quietReport(now), ...changes };
}

async function charted(changes = {}) {
  const { ocean, marineReport, ...world } = worldOf(changes);
  const plan = await planOn(ocean, "westport-wa", ["albacore"], {
    ...world,
    marineReportAlong: async () => marineReport,
    request: { departure: at(1) },
  });
  const record = { id: randomUUID(), userId: "skipper", status: "charted", createdAt: NOW };
  return tripSchema.parse({ ...plan, ...record });
}

async function recheck(trip, changes = {}) {
  const { ocean, now, ...world } = worldOf(changes);
  const scope = { fields: WEATHER_FIELDS, area: boundsAround(trip.route), now };
  const sampler = await openSampler(ocean, { ...scope, span: forecastWindow(now) });
  const weather = weatherAlong(sampler, trip.route);
  return recheckedTrip(trip, { ...world, now, weather, surface: "sst", units: DEFAULT_UNITS });
}

const warningsOf = ({ cautions }) =>
  cautions.filter(({ level }) => level === "warning").map(({ lead }) => lead);

test("the same data gives the same trip, and no news", async () => {
  const trip = await charted({ marineReport: WARNED });
  const checked = await recheck(trip, { marineReport: WARNED });
  expect(tripSchema.parse(checked)).toEqual({ ...trip, checkedAt: NOW });
  expect(describeNews(trip, checked)).toBe("");
});

test("under way, a check keeps both ways round the ebb on offer, and the turn no later", async () => {
  const trip = await charted({ tides: tidesWithEbbAt(at(13), 4) });
  expect(trip.ebbChoice.side).toBe("before");
  const checked = await recheck(trip, { tides: tidesWithEbbAt(at(13), 3), now: at(3) });
  expect([checked.turnForHome, checked.ebbChoice.side]).toEqual([trip.turnForHome, "before"]);
});

describe("the ebb", () => {
  const seas = (heightM) => ({ waves: forecast("waves", [heightM, 10, 270, heightM, 10, 270]) });
  const edit = (trip, changes = {}) =>
    editedTrip(trip, { edit: changes, rerouting: null } as any, {
      legal: bundledLegalAreas(),
      units: DEFAULT_UNITS,
      now: NOW,
    });

  test("that grows past dusk does not keep out a boat that chose to be in after it by daylight", async () => {
    const tides = tidesWithEbbAt(at(11.5), 3);
    const trip = edit(await charted({ tides, ...seas(1) }), { ebbSide: "after" });
    expect(trip.ebbChoice).toMatchObject({ side: "after", after: { isDark: false } });
    const checked = await recheck(trip, { tides, boat: { ...BOAT, seaLimitM: 3 }, ...seas(2.5) });
    expect([checked.ebbChoice.side, checked.turnForHome.limit]).toEqual(["before", "ebb"]);
  });

  test("that weather would not let the boat wait out stays so through a gap and an edit", async () => {
    const tides = tidesWithEbbAt(at(14), 4);
    const trip = await charted({ tides, wind: windFrom(15) });
    const blind = await recheck(trip, { tides, wind: null });
    const edited = edit(blind, { ebbSide: "after" });
    expect([trip, blind, edited].map(({ ebbChoice }) => ebbChoice)).toEqual([null, null, null]);
    expect(edited.turnForHome).toEqual(trip.turnForHome);
    expect((await recheck(edited, { tides })).ebbChoice.side).toBe("before");
  });

  test("that is waited out is turned for at a time, and is news for the people ashore", async () => {
    const trip = await charted({ tides: tidesWithEbbAt(at(14), 4) });
    expect(describeNews(trip, edit(trip, { ebbSide: "after" }))).toMatch(
      /^Turn for home at .* You are now due back at \d\d:\d\d\. Tell whoever has your float plan\.$/,
    );
  });

  test("that is waited out is still waited out after a check that finds no tides", async () => {
    const trip = edit(await charted({ tides: tidesWithEbbAt(at(14), 4) }), { ebbSide: "after" });
    const checked = await recheck(trip, { tides: null, now: at(3) });
    expect(checked.turnForHome).toEqual(trip.turnForHome);
    expect(checked.timingInputs.tides).not.toBeNull();
  });

  test("that a bigger sea stretches over the departure closes the window, until the boat has left", async () => {
    const world = { tides: tidesWithEbbAt(at(-0.75), 3), boat: { ...BOAT, seaLimitM: 3 } };
    const trip = await charted({ ...world, ...seas(1) });
    const checked = await recheck(trip, { ...world, ...seas(2.5) });
    expect(describeNews(trip, checked)).toMatch(
      /^The window has closed\. .*You cross the bar outbound in the ebb to avoid\./,
    );
    expect(checked.betterDeparture).toBeGreaterThan(trip.departure);
    expect(hasTripWindow(await recheck(trip, { ...world, ...seas(2.5), now: at(3) }))).toBe(true);
  });
});

test("a limit that lifts by an hour is news for the people ashore", async () => {
  const trip = await charted({ tides: null, wind: windFrom(9) });
  expect(describeLaterReturn(trip, trip.runHome.end + HOUR_MS)).toMatch(/float plan/);
});

test("a stop names the feeding period of its arrival, whatever that becomes", async () => {
  const [stop] = (await charted()).stops;
  const { start } = solunarPeriods(stop, { start: NOW, end: at(24) }).find(
    ({ phase }) => phase === "major",
  );
  const during = arrivingAt(stop, start + 1);
  expect(during.reason.match(/You arrive.*/)[0]).toBe("You arrive in a major feeding period.");
  expect(arrivingAt(during, start - HOUR_MS).reason).not.toMatch(/feeding/);
});

test("a stored trip holds its currents, so that a new ebb limit re-times it with no signal", async () => {
  const trip = await charted({ tides: tidesWithEbbAt(at(13), 3) });
  const retimed = retimeTrip(trip, { ...BOAT, ebbLimitKt: 5 }, DEFAULT_UNITS);
  expect([trip.turnForHome.limit, retimed.turnForHome.limit]).toEqual(["ebb", "sunset"]);
  expect(retimed.cautions.find(({ lead }) => /inbound on the ebb/.test(lead)).text).toBe(
    "(16:00–22:00, up to 3.0 kt).",
  );
});

test.each([
  [0, "all of it"],
  [2.5, String.raw`17:\d\d–20:\d\d`],
])("with a limit of %s kt, the caution names the part of the ebb to avoid", async (limit, part) => {
  const trip = await charted({ tides: tidesWithEbbAt(at(1), 3) });
  const { cautions } = retimeTrip(trip, { ...BOAT, ebbLimitKt: limit }, DEFAULT_UNITS);
  expect(cautions.map(({ text }) => text).join()).toMatch(new RegExp(`3.0 kt; avoid ${part}`));
});

test("before departure the turn follows the forecast both ways, and the stops' times with it", async () => {
  const trip = await charted();
  const worse = await recheck(trip, { wind: windFrom(9) });
  expect(worse.turnForHome.limit).toBe("weather");
  expect(worse.turnForHome.time).toBeLessThan(trip.turnForHome.time);
  expect(worse.stops.at(-1).arrival).toBeLessThan(trip.stops.at(-1).arrival);
  expect(describeNews(trip, worse)).toMatch(/^Turn for home by \d\d:\d\d, not \d\d:\d\d: wind/);
  expect((await recheck(worse)).turnForHome).toEqual(trip.turnForHome);
  expect(describeNews(trip, await recheck(trip, { wind: windFrom(0) }))).toMatch(
    /^No time is left/,
  );
});

test.each([
  ["with no wind forecast", { wind: null }],
  ["with no tides", { tides: null }],
  ["after departure", { now: at(2) }],
])("%s the turn does not move later", async (_, changes) => {
  const trip = await charted({ wind: windFrom(9) });
  expect((await recheck(trip, changes)).turnForHome).toEqual(trip.turnForHome);
});

test("under way the turn moves earlier, but not for an hour that is over", async () => {
  const trip = await charted();
  const rising = await recheck(trip, { now: at(4), wind: windFrom(9) });
  expect(rising.turnForHome.time).toBeLessThan(trip.turnForHome.time);
  const wind = forecast("wind", [(_, time) => (time < at(3) ? 40 : 4), 0, 50]);
  expect((await recheck(trip, { now: at(4), wind })).turnForHome).toEqual(trip.turnForHome);
});

test("a warning is news once, outlasts a silent feed, and goes when it ends or is lifted", async () => {
  const trip = await charted();
  const warned = await recheck(trip, { marineReport: WARNED });
  expect(describeNews(trip, warned)).toBe("NWS Gale Warning. Grays Harbor bar restricted.");

  const silent = { marineReport: SILENT };
  const kept = await recheck(await recheck(warned, silent), { ...silent, now: at(2) });
  expect(warningsOf(kept)).toEqual(warningsOf(warned));
  expect(kept.cautions[0].text).toBe("until Sat 12:00. Last confirmed Sat 06:00.");
  expect(describeNews(warned, kept)).toBe("");

  const ended = await recheck(kept, { ...silent, now: at(6) });
  expect(warningsOf(ended)).toEqual(["Grays Harbor bar restricted."]);
  expect(warningsOf(await recheck(kept, { now: at(3) }))).toEqual([]);
});

test("a gale in the forecast outlasts the loss of that forecast", async () => {
  const trip = await charted({ wind: windFrom(9, 20) });
  expect(warningsOf(await recheck(trip, { wind: null }))).toEqual([
    "Wind forecast reaches gale warning limits",
  ]);
  expect(warningsOf(await recheck(trip))).toEqual([]);
});

test("only a charted trip is checked, until its day is over", async () => {
  const trip = await charted();
  expect([NOW, at(12), NOW + DAY_MS].map((now) => canRecheck(trip, now))).toEqual([
    true,
    true,
    false,
  ]);
  expect(canRecheck({ ...trip, status: "proposed" }, NOW)).toBe(false);
});

test("a gap in the wind carries over no warning but the wind's", async () => {
  const trip = await charted({ wind: windFrom(9, 20) });
  const lifted = { kind: "closure", level: "warning", lead: "Stop 1 lies in a reserve.", text: "" };
  const blind = await recheck({ ...trip, cautions: [...trip.cautions, lifted] }, { wind: null });
  expect(warningsOf(blind)).toEqual(warningsOf(trip));
  expect(warningsOf(trip)).toHaveLength(1);
});

test("a caution of a kind that only a newer version knows still opens", async () => {
  const trip = await charted();
  const caution = { level: "caution", lead: "Fog", text: "until noon." };
  const parsed = tripSchema.parse({ ...trip, cautions: [{ ...caution, kind: "fog" }] });
  expect(parsed.cautions).toEqual([caution]);
});

describe("a change of boat", () => {
  const retime = (trip, changes) => retimeTrip(trip, { ...BOAT, ...changes }, DEFAULT_UNITS);
  const leadsOf = ({ cautions }) => cautions.map(({ lead }) => lead);

  test("gives the same trip with no signal as a check does, for any boat", async () => {
    const world = { wind: windFrom(9), marineReport: WARNED };
    const trip = await charted({ ...world, boat: null });
    const comparable = (timed) => {
      const { checkedAt, betterDeparture, cautions, ...rest } = tripSchema.parse(timed);
      return { ...rest, cautions: cautions.map(({ lead, text }) => lead + text).sort() };
    };
    const changes = fc.record({
      cruiseKt: fc.integer({ min: 6, max: 45 }),
      tankL: fc.integer({ min: 20, max: 600 }),
      windLimitKt: fc.integer({ min: 3, max: 50 }),
    });
    const agrees = fc.asyncProperty(changes, async (change) => {
      const checked = await recheck(trip, { ...world, boat: { ...BOAT, ...change } });
      expect(comparable(retime(trip, change))).toEqual(comparable(checked));
    });
    await fc.assert(agrees, { seed: 20270814, numRuns: 40 });
  });

  test("moves the fuel, the turn, the cautions and the time due back, and correcting it moves them back", async () => {
    const trip = await charted();
    const mistyped = retime(trip, { tankL: 30 });
    expect(mistyped).toMatchObject({ fishingMs: 0, turnForHome: { limit: "fuel" } });
    expect(mistyped.fuelL).toBeLessThan(trip.fuelL);
    expect(leadsOf(mistyped)).toContain("Not enough fuel.");
    expect(mistyped.runHome.end).toBeLessThan(trip.runHome.end);
    expect(tripSchema.parse(retime(mistyped, {}))).toEqual(trip);
  });

  test("replaces its cautions however another version worded them, or the first left them unnamed", async () => {
    const trip = await charted();
    const mistyped = retime(trip, { tankL: 30 });
    const reworded = mistyped.cautions.map((one, index) => ({ ...one, lead: `Words ${index}` }));
    const unnamed = ["Not enough fuel.", "You cross the bar outbound on the ebb"].map((lead) => ({
      level: "caution",
      lead,
      text: "",
    }));
    for (const cautions of [reworded, unnamed]) {
      const stored = tripSchema.parse({ ...mistyped, cautions });
      expect(retime(stored, {}).cautions.map(({ text }) => text)).toEqual(
        trip.cautions.map(({ text }) => text),
      );
    }
  });

  test.each([
    ["with a gap in the forecast", { wind: null }],
    ["under way", { now: at(2) }],
  ])("lifts a mistyped tank's limit %s too", async (_, changes) => {
    const trip = await charted({ boat: { ...BOAT, tankL: 30 } });
    expect((await recheck(trip, changes)).turnForHome.limit).toBe("ebb");
  });

  test("to a faster one under way leaves the time that it is due back", async () => {
    const trip = await charted({ wind: windFrom(9) });
    const faster = await recheck(trip, { now: at(2), boat: { ...BOAT, cruiseKt: 30 } });
    expect(faster.turnForHome.time).toBeGreaterThan(trip.turnForHome.time);
    expect(faster.runHome.end).toBe(trip.runHome.end);
  });

  test("does not lift a limit whose forecast has since been lost", async () => {
    const blind = await recheck(await charted({ wind: windFrom(9) }), { wind: null });
    expect(retime(blind, { tankL: 2000 }).turnForHome).toEqual(blind.turnForHome);
    expect(blind.turnForHome.limit).toBe("weather");
  });

  describe("for a trip stored without its timing inputs", () => {
    const [, text] = Object.entries(FORMAT_1.firestore).find(([path]) => path.startsWith("trips/"));
    const old = tripSchema.parse(JSON.parse(text));

    test("re-times it, never due back later, and says what it could not check", () => {
      const slower = retime(old, { cruiseKt: 10, windLimitKt: 50 });
      expect(slower.turnForHome.time).toBeLessThan(old.turnForHome.time - HOUR_MS / 2);
      expect(slower.fuelL).toBeGreaterThan(old.fuelL);
      expect(slower.runHome.end).toBe(old.runHome.end);
      expect(leadsOf(slower)).toEqual([
        ...leadsOf(old),
        "Timed without the full forecast or tides.",
      ]);
      expect(retime(old, { seaLimitM: 1 })).toMatchObject({
        fishingMs: 0,
        turnForHome: { limit: "weather" },
      });
    });

    test("leaves it as it is until the boat is known", () => {
      expect(retimeTrip(old, null, DEFAULT_UNITS)).toBe(old);
    });

    test("is complete after one check, which counts the harbor by water just once", async () => {
      const checked = await recheck(old);
      expect(checked.runHome.distanceNm - old.runHome.distanceNm).toBeCloseTo(1, 0);
      expect(leadsOf(checked).join()).not.toContain("Timed without");
      expect((await recheck(checked)).runHome).toEqual(checked.runHome);
    });
  });
});
