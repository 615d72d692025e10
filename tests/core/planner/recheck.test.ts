import { UNAVAILABLE, WEATHER_FIELDS } from "@core/conditions";
import { boundsAround } from "@core/geo";
import { canRecheck, describeNews, recheckedTrip } from "@core/planner";
import { weatherAlong } from "@core/planner/routeWeather";
import { tripSchema } from "@core/records";
import { forecastWindow, openSampler } from "@core/sampling";
import { DAY_MS, HOUR_MS } from "@core/time";
import { DEFAULT_UNITS } from "@core/units";
import { quietReport } from "@tests/support/marine";
import { NOW, oceanOf } from "@tests/support/ocean";
import { BOAT, planOn } from "@tests/support/planning";
import { forecast, LAYERS, TIDES } from "@tests/support/reporting";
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

function worldOf({ wind = CALM, now = NOW, ...changes }: any) {
  const ocean = oceanOf(...Object.values({ ...LAYERS, wind }).filter(Boolean));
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
  ["with no boat", { boat: null }],
  ["after departure", { now: at(2) }],
  ["after departure, in a faster boat", { now: at(2), boat: { ...BOAT, cruiseKt: 30 } }],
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
