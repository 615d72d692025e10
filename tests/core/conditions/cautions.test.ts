import { portById } from "@core/chart";
import {
  ageReport,
  approachesTo,
  forecastNear,
  officialCautions,
  UNAVAILABLE,
  weatherCautions,
  weatherDuring,
} from "@core/conditions";
import { DEFAULT_UNITS } from "@core/format/units";
import { travel } from "@core/geo";
import { nearestRegion } from "@core/geo/regions";
import { DAY_MS, HOUR_MS, localDay, PACIFIC_ZONE as zone } from "@core/time";
import { quietReport } from "@tests/support/marine";
import { frameOf, NOW, oceanOf } from "@tests/support/ocean";

const after = (hours) => NOW + hours * HOUR_MS;
const worded = (cautions) => cautions.map(({ lead, text }) => `${lead} ${text}`);

describe("official cautions", () => {
  const alert = (event, from, to) => ({
    event,
    zoneIds: ["PZZ156"],
    start: after(from),
    end: to && after(to),
  });
  const cautionsOf = (report, now = NOW) =>
    worded(officialCautions(report, { span: { start: now, end: now + 10 * HOUR_MS }, now, zone }));

  test("are none only when every feed has just said so", () => {
    expect(cautionsOf(quietReport(NOW))).toEqual([]);
  });

  test("put warnings and a bar restriction first, name each kind once, and skip other days", () => {
    const active = [
      alert("Small Craft Advisory", -2, 3),
      alert("Small Craft Advisory", -1, 3),
      alert("Gale Warning", 5, null),
      alert("Storm Watch", 30, 40),
      alert("Dense Fog Advisory", -9, -1),
    ];
    const bar = { status: "restricted", restrictions: "Recreational: 26", reportedAt: after(-2) };
    expect(cautionsOf(quietReport(NOW, { active, bar }))).toEqual([
      "NWS Gale Warning from Sat 11:00 until further notice.",
      "Grays Harbor bar restricted. Recreational: 26 (Coast Guard, 2 h ago).",
      "NWS Small Craft Advisory until Sat 09:00.",
    ]);
  });

  test("include a forecast's headline that no alert repeats", () => {
    const headlines = ["GALE WARNING", "SMALL CRAFT ADVISORY IN EFFECT"];
    const active = [alert("Small Craft Advisory", 0, 3)];
    expect(cautionsOf(quietReport(NOW, { headlines, active }))).toEqual([
      "NWS: GALE WARNING. Off Westport, issued Sat 06:00.",
      "NWS Small Craft Advisory until Sat 09:00.",
    ]);
  });

  const quiet = quietReport(NOW);
  test.each([
    ["no report", null, /Official alerts and reports: data unavailable/],
    ["a failed alert feed", { ...quiet, alerts: UNAVAILABLE }, /NWS alerts: data unavailable/],
    [
      "last good alerts",
      { ...quiet, alerts: { ...quiet.alerts, status: "stale" } },
      /last checked/,
    ],
    [
      "a point in no known zone",
      { ...quiet, alerts: { ...quiet.alerts, data: { active: [], isComplete: false } } },
      /beyond the port’s waters: data unavailable/,
    ],
    ["a failed bar feed", { ...quiet, bar: UNAVAILABLE }, /Bar report: data unavailable/],
    ["an unmanned station", quietReport(NOW, { bar: { status: "unknown" } }), /Bar report: data/],
    ["yesterday's bar report", quietReport(NOW, { bar: { reportedAt: after(-20) } }), /20 h old/],
  ])("say so for %s", (_name, report, wording) => {
    expect(cautionsOf(report)).toEqual([expect.stringMatching(wording)]);
  });

  test("each part of a report ages on its own", () => {
    const statuses = (now) => {
      const { alerts, bar, buoys, zones } = ageReport(quiet, now);
      return [alerts, bar, buoys[0], zones[0].forecast].map(({ status }) => status).join(" ");
    };
    expect(statuses(after(0.75))).toBe("stale current current current");
    expect(statuses(after(3))).toBe("stale stale stale current");
    expect(statuses(after(72))).toBe("stale stale stale stale");
    expect(statuses(after(73))).toBe("unavailable unavailable unavailable unavailable");
  });
});

describe("weather cautions", () => {
  const CALM = { windSpeed: 10, gust: null, waveHeight: 1, wavePeriod: 14 };
  const cautionsOf = (changes, units = DEFAULT_UNITS, port = portById("westport-wa")) =>
    weatherCautions(
      changes.map((change, hour) => ({ ...CALM, time: after(hour), ...change })),
      { advisory: nearestRegion(port).advisory, isInside: port.waters !== "ocean", zone, units },
    );

  test.each([
    ["westport-wa", ["Wind"]],
    ["hatteras-nc", ["Wind", "Sea"]],
    ["montauk-ny", ["Sea"]],
    ["kailua-kona-hi", []],
  ])("judge 22 kt and 6.5 ft by the advisory limits off %s", (portId, reached) => {
    const hours = [{ windSpeed: 22, waveHeight: 2 }];
    expect(cautionsOf(hours, DEFAULT_UNITS, portById(portId)).map(({ lead }) => lead)).toEqual(
      reached.map((what) => `${what} forecast reaches advisory limits`),
    );
  });

  test("blame the model's reach for missing waves only in inside waters", () => {
    const textAt = (id) => cautionsOf([{ waveHeight: null }], DEFAULT_UNITS, portById(id))[0].text;
    expect(textAt("juneau-ak")).toMatch(/^The wave model leaves out most inside waters/);
    expect(textAt("sitka-ak")).toBe("Check the official forecast.");
  });

  test.each([
    [20.4, []],
    [20.5, [["caution", "advisory"]]],
    [33, [["caution", "advisory"]]],
    [34, [["warning", "gale warning"]]],
    [48, [["warning", "storm warning"]]],
    [64, [["warning", "hurricane force wind warning"]]],
  ])("judge %d kt by the Service's limits", (windSpeed, expected) => {
    expect(cautionsOf([{ windSpeed }])).toMatchObject(
      expected.map(([level, name]) => ({ level, lead: `Wind forecast reaches ${name} limits` })),
    );
  });

  test("give the first hour and the worst, in the user's units", () => {
    const hours = [
      { waveHeight: 3.04 },
      { windSpeed: 22, waveHeight: 3.1 },
      { windSpeed: 27, gust: 33, waveHeight: 3.4 },
    ];
    expect(worded(cautionsOf(hours))).toEqual([
      "Wind forecast reaches advisory limits from 07:00: 27 kt, gusting 33 kt, at 08:00.",
      "Sea forecast reaches advisory limits from 07:00: 11 ft every 14 s at 08:00.",
    ]);
    expect(cautionsOf(hours, { ...DEFAULT_UNITS, system: "metric" })[1].text).toContain("3.4 m");
  });

  test("flag square seas, but not a small chop", () => {
    expect(
      worded(
        cautionsOf([
          { waveHeight: 0.9, wavePeriod: 3 },
          { waveHeight: 1.9, wavePeriod: 6 },
        ]),
      ),
    ).toEqual(["Steep seas forecast from 07:00: 6 ft every 6 s at 07:00."]);
  });

  test("say once that seas are both high and steep", () => {
    const hours = [
      { waveHeight: 2, wavePeriod: 6 },
      { waveHeight: 3.4, wavePeriod: 8 },
    ];
    expect(worded(cautionsOf(hours))).toEqual([
      "Sea forecast reaches advisory limits from 07:00: 11 ft every 8 s at 07:00. Steep from 06:00.",
    ]);
  });

  test("treat a missing forecast as a caution", () => {
    expect(worded([...cautionsOf([{}, { waveHeight: null }]), ...cautionsOf([])])).toEqual([
      "Wave forecast: data unavailable. The gap starts at 07:00. Check the official forecast.",
      "Wind and wave forecast: data unavailable. Check the official forecast.",
    ]);
  });
});

describe("a place's forecast", () => {
  const westport = portById("westport-wa");
  const scope = {
    times: [NOW, after(6)],
    bounds: { south: 46.5, west: -125, north: 47.5, east: -124 },
  };
  const ocean = oceanOf(
    frameOf("wind", [0, -12, 16], scope),
    frameOf("waves", [({ lon }) => (lon < -124.3 ? 2 : NaN), 10, 270], scope),
  );

  test("for a port comes from the nearest open water that has one, and ends where the data does", async () => {
    const { point, hours } = await forecastNear(ocean, approachesTo(westport), NOW);
    const [last, beyond] = weatherDuring(hours, { start: after(6), end: after(8) });
    expect(point).toEqual(travel(westport.entrance, westport.seaward, 5));
    expect([last.windSpeed, last.gust, last.waveHeight].map(Math.round)).toEqual([12, 16, 2]);
    expect([last.swellHeight, beyond.windSpeed, beyond.waveHeight]).toEqual([null, null, null]);
  });

  test("reads only the fields asked for, though their layer holds more", async () => {
    const { hours } = await forecastNear(ocean, approachesTo(westport), NOW, {
      span: { start: NOW, end: NOW },
      fields: ["waveHeight"],
    });
    expect(hours).toMatchObject([{ waveHeight: expect.closeTo(2, 1), wavePeriod: null }]);
  });

  test("for a point keeps that point's gaps", async () => {
    const { hours } = await forecastNear(ocean, [westport.entrance], NOW);
    expect(hours.every(({ waveHeight }) => waveHeight === null)).toBe(true);
    expect(await forecastNear(ocean, [{ lat: 30, lon: -140 }], NOW)).toBeNull();
    expect(await forecastNear(ocean, [westport.entrance], NOW + 2 * DAY_MS)).toBeNull();
  });

  test.each([
    ["2027-03-14", 23],
    ["2027-11-07", 25],
  ])("on %s has %i hours", (date, count) => {
    expect(weatherDuring([], localDay(Date.parse(`${date}T20:00Z`), zone))).toHaveLength(count);
  });
});
