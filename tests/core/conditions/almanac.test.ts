import {
  moonEvents,
  moonPhase,
  nightSpans,
  phaseDuring,
  solunarPeriods,
  solunarPhaseAt,
  sunTimes,
} from "@core/conditions/almanac";
import { DAY_MS, formatClock, HOUR_MS, localDay, MINUTE_MS, PACIFIC_ZONE } from "@core/time";

const WESTPORT = { lat: 46.9043, lon: -124.1051 };
const dayOf = (date, zone = PACIFIC_ZONE) => localDay(Date.parse(`${date}T20:00Z`), zone);

describe("the sun", () => {
  test.each([
    ["2027-03-14", 23, "07"],
    ["2027-11-07", 25, "07"],
    ["2027-06-21", 24, "05"],
  ])("has the same times at every hour of %s, a day of %i hours", (date, hours, sunriseHour) => {
    const day = dayOf(date);
    const sun = sunTimes(WESTPORT, day.start, PACIFIC_ZONE);
    expect(day.end - day.start).toBe(hours * HOUR_MS);
    expect(sunTimes(WESTPORT, day.end - 1, PACIFIC_ZONE)).toEqual(sun);
    expect(formatClock(sun.sunrise, PACIFIC_ZONE).slice(0, 2)).toBe(sunriseHour);

    const [morning, evening] = sun.goldenHours;
    const order = [
      day.start,
      sun.firstLight,
      sun.sunrise,
      morning.end,
      evening.start,
      sun.sunset,
      sun.lastLight,
      day.end,
    ];
    expect(order).toEqual([...order].sort());
    expect([morning.start, evening.end]).toEqual([sun.sunrise, sun.sunset]);
    expect(nightSpans(WESTPORT, day, PACIFIC_ZONE)).toEqual([
      { start: day.start, end: sun.sunrise },
      { start: sun.sunset, end: day.end },
    ]);
  });

  test("may set after midnight, and the night then starts late", () => {
    const nome = { lat: 64.5, lon: -165.4 };
    const day = dayOf("2027-06-21", "America/Nome");
    const sun = sunTimes(nome, day.start, "America/Nome");
    const [night, ...others] = nightSpans(nome, day, "America/Nome");
    expect(sun.sunset).toBeGreaterThan(day.end);
    expect(night.start).toBeGreaterThan(day.start);
    expect([night.end, others]).toEqual([sun.sunrise, []]);
  });

  test("neither rises nor sets in the Arctic's summer and winter", () => {
    const [arctic, zone] = [{ lat: 72, lon: -156 }, "America/Anchorage"];
    const [summer, winter] = [dayOf("2027-06-21", zone), dayOf("2027-12-21", zone)];
    expect(sunTimes(arctic, summer.start, zone)).toMatchObject({ sunrise: null, sunset: null });
    expect(nightSpans(arctic, summer, zone)).toEqual([]);
    expect(sunTimes(arctic, winter.start, zone).goldenHours).toEqual([]);
    expect(nightSpans(arctic, winter, zone)).toEqual([winter]);
  });
});

describe("the moon", () => {
  test("loses and repeats no event in a year", () => {
    const events = moonEvents(WESTPORT, { start: Date.UTC(2027, 0), end: Date.UTC(2028, 0) });
    const cycle = ["rise", "transit", "set", "lowerTransit"];
    const first = cycle.indexOf(events[0].kind);
    expect(events.length).toBeGreaterThan(1400);
    expect(events.map(({ kind }) => kind)).toEqual(events.map((_, i) => cycle[(first + i) % 4]));
  });

  test("is new only on the day of the eclipse of August 2, 2027", () => {
    const phases = ["01", "02", "03", "17"].map((day) => moonPhase(dayOf(`2027-08-${day}`)));
    expect(phases.map(({ name }) => name)).toEqual([
      "Waning crescent",
      "New moon",
      "Waxing crescent",
      "Full moon",
    ]);
    expect(phases[1].lit).toBeLessThan(0.01);
  });

  test("centers a two-hour major period on each transit and a one-hour minor on rise and set", () => {
    const span = { start: Date.UTC(2027, 7, 14), end: Date.UTC(2027, 7, 14) + 2 * DAY_MS };
    const periods = solunarPeriods(WESTPORT, span);
    for (const { kind, time } of moonEvents(WESTPORT, span)) {
      const [phase, half] = /transit/i.test(kind) ? ["major", HOUR_MS] : ["minor", 30 * MINUTE_MS];
      expect(periods).toContainEqual({ phase, start: time - half, end: time + half });
    }
  });

  test.each([21, 47, 60])(
    "gives a time the phase of its periods, to their edges, at %i°N",
    (lat) => {
      const point = { lat, lon: -150 };
      const span = { start: Date.UTC(2025, 2, 1), end: Date.UTC(2025, 2, 15) };
      const periods = solunarPeriods(point, { start: span.start - DAY_MS, end: span.end + DAY_MS });
      const times = solunarPeriods(point, span)
        .flatMap(({ start, end }) => [start, end])
        .flatMap((edge) =>
          [-90, -10, -0.01, 0.01, 10].map((minutes) => edge + minutes * MINUTE_MS),
        );
      expect(times.map((time) => solunarPhaseAt(point, time))).toEqual(
        times.map((time) => phaseDuring(periods, time)),
      );
    },
  );

  test("gives the major period where two overlap", () => {
    const periods: any = [
      { phase: "minor", start: 0, end: 10 },
      { phase: "major", start: 5, end: 25 },
    ];
    expect([2, 7, 25].map((time) => phaseDuring(periods, time))).toEqual([
      "minor",
      "major",
      "none",
    ]);
  });
});
