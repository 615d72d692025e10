import { moonEvents, sunTimes } from "@core/conditions/almanac";
import { DAY_MS, HOUR_MS } from "@core/time";
import { recording } from "@tests/support/recordings";
import { readFileSync } from "node:fs";

const read = (name) => readFileSync(recording(`almanac/${name}`), "utf8");

const SUN_EVENTS = {
  rise: (sun) => sun.sunrise,
  set: (sun) => sun.sunset,
  civilDawn: (sun) => sun.firstLight,
  civilDusk: (sun) => sun.lastLight,
  goldenEnd: (sun) => sun.goldenHours[0]?.end,
  goldenStart: (sun) => sun.goldenHours[1]?.start,
};

/** Seconds from a published event to the nearest of ours of its kind. */
function errorOf({ body, kind, lat, lon, time }) {
  const times =
    body === "sun"
      ? [-1, 0, 1].map((days) =>
          SUN_EVENTS[kind](sunTimes({ lat, lon }, time + days * DAY_MS, "utc")),
        )
      : moonEvents({ lat, lon }, { start: time - HOUR_MS, end: time + HOUR_MS })
          .filter((event) => event.kind === kind)
          .map((event) => event.time);
  return Math.min(...times.map((ours) => Math.abs((ours ?? Infinity) - time) / 1000));
}

function overAMinuteOut(events, count) {
  expect(events).toHaveLength(count);
  const errors = events.map((event) => ({ ...event, seconds: errorOf(event) }));
  return errors.filter(({ seconds }) => !(seconds <= 60));
}

test("a year of the Naval Observatory's rises and sets", () => {
  const events = read("usno-riseset-year.txt")
    .trim()
    .split("\n")
    .map((line) => line.trim().split(/\s+/))
    .map(([body, lon, lat, utc, kind]) => ({
      body: body.toLowerCase(),
      kind: kind === "r" ? "rise" : "set",
      lat: Number(lat),
      lon: Number(lon),
      time: Date.parse(utc),
    }));
  expect(overAMinuteOut(events, 3601)).toEqual([]);
});

test("the Naval Observatory's twilights, rises, sets and moon transits, up to 70°N", () => {
  const events = JSON.parse(read("usno-oneday.json")).flatMap((day) =>
    ["sun", "moon"].flatMap((body) =>
      Object.entries(day[body])
        .filter(([kind]) => body === "moon" || kind in SUN_EVENTS)
        .map(([kind, clock]) => ({
          body,
          kind,
          lat: day.latitudeDeg,
          lon: day.longitudeDeg,
          time: Date.parse(`${day.date}T${clock}Z`),
        })),
    ),
  );
  // A known miss: both ends of a 16-minute night at 70.5°N, when the sun only grazes the horizon.
  expect(overAMinuteOut(events, 254)).toMatchObject([
    { lat: 70.5, time: Date.parse("2026-05-14T08:00Z"), seconds: expect.closeTo(197, -1) },
    { lat: 70.5, time: Date.parse("2026-05-14T08:16Z"), seconds: expect.closeTo(186, -1) },
  ]);
});

test("JPL's upper and lower transits of the moon", () => {
  const events = JSON.parse(read("jpl-transits.json"))
    .filter(({ body }) => body === "moon")
    .flatMap(({ body, observer, transits }) =>
      transits.map(({ utc, kind }) => ({
        body,
        kind: kind === "upper" ? "transit" : "lowerTransit",
        lat: observer.latitudeDeg,
        lon: observer.longitudeDeg,
        time: Date.parse(utc),
      })),
    );
  expect(overAMinuteOut(events, 16)).toEqual([]);
});

test("JPL's times for first light and the golden hours", () => {
  const KINDS = { "-6": ["civilDusk", "civilDawn"], 6: ["goldenStart", "goldenEnd"] };
  const events = JSON.parse(read("jpl-sun-altitude-crossings.json"))
    .filter(({ altDeg }) => altDeg in KINDS)
    .map(({ lat, lon, altDeg, rising, utc }) => ({
      body: "sun",
      kind: KINDS[altDeg][Number(rising)],
      lat,
      lon,
      time: Date.parse(utc),
    }));
  expect(overAMinuteOut(events, 48)).toEqual([]);
});
