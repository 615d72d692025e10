import { PORTS } from "@core/chart";
import { sunTimes } from "@core/conditions/almanac";
import { daylightAt } from "@core/conditions/almanac/sun";
import { DEFAULT_UNITS } from "@core/format/units";
import { usableFuelL } from "@core/records/boat";
import { DAY_MS, HOUR_MS, hoursIn, MINUTE_MS } from "@core/time";
import { spansToAvoid, harborLeg } from "@core/trips/planner/harbor";
import { timetableFor } from "@core/trips/planner/timetable";
import { timingCautions } from "@core/trips/planner/timingCautions";
import { tidesWithHighAt } from "@tests/support/planning";
import fc from "fast-check";

const MARGIN_MS = 30 * MINUTE_MS;
const between = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);

const boats = fc.record({
  name: fc.constant(""),
  lengthM: between(2, 60),
  cruiseKt: between(3, 70),
  cruiseLPerHour: fc.oneof(between(5, 100), between(0.1, 2000)),
  trollLPerHour: fc.oneof(between(1, 20), between(0.1, 500)),
  tankL: fc.oneof(between(50, 1500), between(3, 50_000)),
  windLimitKt: between(3, 50),
  seaLimitM: between(0.2, 8),
});

/** Any boat from any port, at any minute of a year, into a rising wind and sea. */
const trips = fc
  .record({
    port: fc.constantFrom(...PORTS),
    boat: boats,
    departure: fc
      .noBias(fc.nat(365 * 1440))
      .map((minutes) => Date.UTC(2027, 0) + minutes * MINUTE_MS),
    approachesNm: fc.array(between(1, 80), { minLength: 3, maxLength: 3 }),
    hopsNm: fc.array(between(1, 15), { minLength: 2, maxLength: 2 }),
    minutesToHigh: fc.nat(744),
    calmHours: fc.integer({ min: -2, max: 40 }),
  })
  .map(({ departure, minutesToHigh, calmHours, ...parts }) => {
    const weather = ({ start, end }) =>
      hoursIn({ start: start - HOUR_MS + 1, end: end + HOUR_MS - 1 }).map((time) => {
        const rise = Math.max(0, (time - departure) / HOUR_MS - calmHours);
        return { time, windSpeed: 5 * rise, gust: null, waveHeight: 0.5 * rise, wavePeriod: null };
      });
    const tides = tidesWithHighAt(departure + minutesToHigh * MINUTE_MS);
    const outing: any = { ...parts, tides, weather };
    const day = timetableFor(outing, departure);
    return { ...outing, outing, day, departure, ...sail(outing, departure, day.turnForHome.time) };
  });

/** Where a boat gets to if it runs for the farthest stop and turns back at a time. */
function sail({ port, boat, approachesNm }, departure, turn) {
  const harborNm = harborLeg(port, boat.cruiseKt).nm;
  const harborMs = ((harborNm + Math.min(harborNm, 10)) / boat.cruiseKt) * HOUR_MS;
  const farthestMs = harborMs + (Math.max(...approachesNm) / boat.cruiseKt) * HOUR_MS;
  const homeMs = Math.min(turn - departure, farthestMs);
  return {
    turn,
    homeMs,
    atDock: turn + homeMs,
    atBar: homeMs > harborMs ? turn + homeMs - harborMs : null,
  };
}

const forAnyTrip = (check) =>
  fc.assert(fc.property(trips, check), { seed: 20270814, numRuns: 600 });
const forAnyTripThatLeaves = (check) =>
  forAnyTrip((trip) => {
    fc.pre(trip.turn > trip.departure);
    check(trip);
  });

test("the turn follows the departure, and every stop if there is time to fish", () => {
  const limits = new Set();
  forAnyTrip(({ day, turn, departure }) => {
    expect(Number.isInteger(turn)).toBe(true);
    expect(turn).toBeGreaterThanOrEqual(departure);
    if (day.fishingMs === 0) return;
    limits.add(day.turnForHome.limit);
    expect(turn).toBeGreaterThan(day.arrivals.at(-1));
    expect(day.runHome.start).toBeLessThanOrEqual(turn);
  });
  expect(limits).toEqual(new Set(["weather", "ebb", "sunset", "fuel"]));
});

test("a boat that turns then is in before the sun next sets", () =>
  forAnyTripThatLeaves(({ port, departure, atDock }) => {
    const sunset = [0, 0.5, 1]
      .map((days) => sunTimes(port, departure + days * DAY_MS, port.timeZone).sunset)
      .find((time) => time > departure + MARGIN_MS);
    expect(atDock).toBeLessThanOrEqual(sunset - MARGIN_MS);
  }));

test("a boat that turns then is in before wind or seas pass its limits", () =>
  forAnyTripThatLeaves(({ boat, weather, departure, atDock }) => {
    const end = atDock + MARGIN_MS;
    for (const hour of weather({ start: departure, end }).filter(({ time }) => time < end)) {
      expect(hour.windSpeed).toBeLessThanOrEqual(boat.windLimitKt);
      expect(hour.waveHeight).toBeLessThanOrEqual(boat.seaLimitM);
    }
  }));

test("a boat that turns then reaches the bar before the ebb", () =>
  forAnyTripThatLeaves(({ port, tides, boat, weather, atBar }) => {
    fc.pre(atBar !== null);
    // Runs are rounded up to whole minutes, so the boat may be that early.
    const bar = { port, tides, weather, handling: boat };
    expect(spansToAvoid(bar, { start: atBar + MINUTE_MS, end: atBar + MARGIN_MS })).toEqual([]);
  }));

test("so does one that turns then from the nearest stop, or it is told to wait there", () =>
  forAnyTrip(({ port, tides, boat, weather, approachesNm, outing, day, turn }) => {
    fc.pre(day.fishingMs > 0);
    const atBar = turn + (Math.min(...approachesNm) / boat.cruiseKt) * HOUR_MS + MINUTE_MS;
    const bar = { port, tides, weather, handling: boat };
    if (spansToAvoid(bar, { start: atBar, end: atBar + 1 }).length === 0) return;
    const plan = { ...day, originPortId: port.id };
    const kinds = timingCautions({ plan, outing, units: DEFAULT_UNITS }).map(({ kind }) => kind);
    expect(kinds).toContain("earlyAtBar");
  }));

test("a boat that turns then comes home with its reserve", () =>
  forAnyTripThatLeaves(({ boat, day, homeMs }) => {
    const burnedL = day.fishingMs > 0 ? day.fuelL : ((2 * homeMs) / HOUR_MS) * boat.cruiseLPerHour;
    expect(burnedL).toBeLessThanOrEqual(usableFuelL(boat));
  }));

test("every crossing at night has a caution, and none by day", () =>
  forAnyTrip(({ port, outing, day }) => {
    const plan = { ...day, originPortId: port.id };
    const leads = timingCautions({ plan, outing, units: DEFAULT_UNITS })
      .map(({ lead }) => lead)
      .join();
    for (const [run, words] of [
      [day.runOut, /(the \w+|leave) in the dark/],
      [day.runHome, /(inbound|return) in the dark/],
    ]) {
      const light = daylightAt(port, run.crossing.time);
      if (light !== "dusk") expect(words.test(leads)).toBe(light === "night");
    }
  }));
