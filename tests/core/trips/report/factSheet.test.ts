import { UNAVAILABLE } from "@core/conditions";
import { distanceNm, travel } from "@core/geo";
import { REGIONS } from "@core/geo/regions";
import { HOUR_MS } from "@core/time";
import { composeReport, factsByName } from "@core/trips/report";
import { quietReport } from "@tests/support/marine";
import { eddyAt, frameOf, NOW, oceanOf } from "@tests/support/ocean";
import { BOAT } from "@tests/support/planning";
import { draftSaying, forecast, pass, sheetWith } from "@tests/support/reporting";

const GALE = { event: "Gale Warning", zoneIds: [], start: NOW, end: NOW + 9 * HOUR_MS };
const WARNED = quietReport(NOW, {
  active: [GALE],
  bar: { status: "restricted", restrictions: "Under 40 ft" },
});

const valuesOn = (sheet) =>
  Object.fromEntries(
    [...factsByName(sheet)].map(([name, { value }]) => [name, value.replace(/\s/g, " ")]),
  );

/** With a model that cites nothing at all. */
const reportWith = async (changes) => composeReport(draftSaying("Go."), await sheetWith(changes));

test("a skipper's own stop is quoted, and its missing score is a gap", async () => {
  const stop = {
    lat: 46.8,
    lon: -125,
    speciesId: "albacore",
    arrival: NOW + HOUR_MS,
    depthM: null,
  };
  const stops = [{ ...stop, label: "Dad's hole", reason: "", score: null, isOwn: true }];
  const sheet = await sheetWith({ trip: { stops } });
  expect(valuesOn(sheet).stop1).toBe("Stop 1: “Dad's hole”");
  expect(valuesOn(sheet).stop1_score).toBeUndefined();
  expect(sheet.sections.flatMap(({ missing }) => missing)).toContain("FishScore at stop 1");
});

test("facts are the fetched values, in the user's units and the port's time", async () => {
  expect(valuesOn(await sheetWith())).toMatchObject({
    day: "Saturday",
    departure: "06:00",
    wind_start: "8 kt from the W",
    gusts_peak: "11 kt around 06:00",
    seas_end: "5 ft at 11 s",
    swell_start: "4 ft at 12 s from the NW",
    surface: "60.8 °F",
    buoy_readings: "water 55.4 °F as of Sat 06:00",
    high_tides: "7.9 ft at 03:00 and 7.9 ft at 15:00",
    low_tides: "−0.8 ft at 09:00 and −0.8 ft at 21:00",
    tide_out: expect.stringMatching(/^falling \(an estimated \d\.\d ft at 06:\d\d\)$/),
    sunset: expect.stringMatching(/^20:2\d$/),
    albacore_fit: "within the range that albacore favor",
    break: "1.1 nm from stop 1",
    chlorophyll: "0.25 mg/m³",
    water_color: "blue",
    current: "0.4 kt toward the S",
    stop1_depth: "200 fm",
    worst_home: "wind 8 kt gusting 11, seas 5 ft at 11 s",
    alerts: "none issued as of Sat 06:00",
    bar_report: "“Flat” as of Sat 06:00",
  });
  const units = { system: "metric", depth: "meters", temperature: "celsius" };
  expect(valuesOn(await sheetWith({ units }))).toMatchObject({
    surface: "16.0 °C",
    seas_end: "1.5 m at 11 s",
    depth: "366 m",
  });
});

test("with every feed there is no gap, and each source comes with its time", async () => {
  const report = await reportWith({});
  expect(JSON.stringify(report)).not.toContain("unavailable");
  expect(report.origins).toEqual(
    expect.arrayContaining([
      { subject: "Sea temperature", source: "sst source", time: NOW - 9 * HOUR_MS },
      { subject: "Wind", source: "wind source", time: NOW - 3 * HOUR_MS },
      { subject: "Depth", source: "depth source", time: null },
    ]),
  );
  expect(report.dataTimes).toEqual([NOW - 9 * HOUR_MS, NOW - 3 * HOUR_MS, NOW]);
  expect(report.sourcesUsed).not.toContain("sstAnalysis source");
});

test.each([
  ["sst", "conditions", "Sea temperature"],
  ["wind", "conditions", "Wind"],
  ["waves", "conditions", "Seas"],
  ["swell", "conditions", "Swell"],
  ["windWaves", "conditions", "Wind waves"],
  ["breakDistance", "waterStructure", "Temperature breaks"],
  ["chlorophyll", "waterStructure", "Chlorophyll"],
  ["clarity", "waterStructure", "Water clarity"],
  ["salinity", "waterStructure", "Salinity"],
  ["currents", "waterStructure", "Currents"],
  ["depth", "waterStructure", "Depth"],
])("without %s, code says so in %s", async (layerId, section, subject) => {
  const { sections, sourcesUsed } = await reportWith({ layers: { [layerId]: null } });
  expect(sections[section]).toContain(`*${subject}: data unavailable.*`);
  expect(sourcesUsed).not.toContain(`${layerId} source`);
});

test("with nothing fetched, the sheet holds only the plan and the sky", async () => {
  const marineReport = { alerts: UNAVAILABLE, zones: [], bar: UNAVAILABLE, buoys: [UNAVAILABLE] };
  const sheet = await sheetWith({ ocean: oceanOf(), tides: null, marineReport });
  expect(Object.values(valuesOn(sheet)).join()).not.toMatch(/ kt| ft|°|fm|—|null|NaN|issued/);
  expect(sheet.origins).toEqual([]);
  expect(sheet.highlights.map(({ figure }) => figure)).toEqual(["—", "—", "—"]);
  const { conditions, safety } = composeReport(draftSaying("Go."), sheet).sections;
  expect(conditions).toMatch(/Buoy readings: data unavailable.*Tides: data unavailable/s);
  for (const subject of ["NWS alerts", "Bar report", "Wind and wave forecast"])
    expect(safety).toContain(`${subject}: data unavailable.`);
});

test("a partial gap names its part, and a forecast that ends early has no peak", async () => {
  const sheet = await sheetWith({
    layers: ({ stops }) => ({
      chlorophyll: pass("chlorophyll", (cell) => (distanceNm(cell, stops[1]) < 1 ? NaN : 0.25)),
      wind: forecast("wind", [8, 0, 11], 3),
    }),
  });
  expect(sheet.sections.flatMap(({ missing }) => missing)).toEqual([
    "Wind for part of the trip",
    "Gusts for part of the trip",
    "Chlorophyll at stop 2",
  ]);
  expect(Object.keys(valuesOn(sheet)).filter((name) => /^wind_[^w]/.test(name))).toEqual([
    "wind_start",
  ]);
});

test("a summary too says when a stretch of the route has no forecast", async () => {
  const waves = forecast("waves", [({ lon }) => (lon < -125 ? 1.5 : NaN), 11, 290]);
  const trip = { route: [-124.3, -125.5, -124.3].map((lon) => ({ lat: 46.9, lon })) };
  const { sections } = await sheetWith({ full: false, trip, layers: { waves } });
  expect(sections[0].missing).toEqual(["Forecast for part of the route"]);
});

test("clear water with no break is a finding, not a gap", async () => {
  const sheet = await sheetWith({ layers: { breakDistance: pass("breakDistance", 10) } });
  expect([valuesOn(sheet).no_break, sheet.sections[1].missing]).toEqual(["5.4 nm", []]);
});

test("the surface never stands in for the seabed, and an estimate is called one", async () => {
  expect(valuesOn(await sheetWith({ species: "halibut" })).halibut_temperature).toBe("44.6 °F");
  const blind = await sheetWith({ species: "halibut", layers: { seabedTemperature: null } });
  expect(Object.keys(valuesOn(blind)).join()).not.toContain("halibut");
  expect(blind.sections[1].missing).toEqual(["Temperature at halibut depth"]);
  expect(valuesOn(await sheetWith({ surface: "sstAnalysis" })).surface).toBe("62.6 °F (estimated)");
});

test("a summary has Conditions alone, from free layers, and still carries the key cautions", async () => {
  const report = await reportWith({ full: false, marineReport: WARNED });
  expect(Object.values(report.sections)).toEqual(["Go.", null, null, null]);
  expect(report.sourcesUsed.join()).not.toMatch(/chlorophyll|clarity|break|salinity|currents/);
  expect(report.keyCautions.map(({ lead }) => lead)).toEqual([
    "NWS Gale Warning",
    "Grays Harbor bar restricted.",
    expect.stringMatching(/^Turn for home by/),
  ]);
});

test("Safety has the latest warnings and the time to turn, whatever the model writes", async () => {
  const { safety } = (await reportWith({ marineReport: WARNED })).sections;
  expect(safety).toMatch(
    /^> \*\*NWS Gale Warning\*\* until Sat 15:00.*bar restricted.*Under 40 ft.*Turn for home by \d\d:\d\d/s,
  );
});

test("Safety gives the one time to turn that the latest weather leaves", async () => {
  const rising = (_, time) => (time >= NOW + 6 * HOUR_MS ? 24 : 8);
  const { sections } = await reportWith({ layers: { wind: forecast("wind", [rising, 0, 30]) } });
  expect(sections.safety).toMatch(/advisory limits.*Turn for home by 10:\d\d.* at 12:00/s);
  expect(sections.safety.match(/turn (for home )?by/gi)).toHaveLength(1);
});

test("a report for a boat entered after charting states one fuel figure", async () => {
  const { sections } = await sheetWith({ boat: { ...BOAT, tankL: 30 } });
  const { facts, cautions } = sections.find(({ id }) => id === "safety");
  const gallons = parseInt(facts.find(({ name }) => name === "fuel").value);
  expect(cautions.find(({ lead }) => lead === "Not enough fuel.").text).toContain(
    `takes ${gallons} gal`,
  );
});

describe("sea-surface height", () => {
  const layers = ({ stops: [first] }) => {
    const heights = [eddyAt(travel(first, 270, 30), 0.3, 30)];
    return { seaHeight: frameOf("seaHeight", heights, { bounds: REGIONS[0].bounds, step: 0.25 }) };
  };

  test("places the stops by the nearest eddy, and is credited", async () => {
    const sheet = await sheetWith({ layers });
    expect(valuesOn(sheet).eddy).toMatch(/^stop \d lies on a warm eddy’s edge$/);
    expect(valuesOn(await sheetWith())).toMatchObject({ sea_height: "+4 in" });
    expect(sheet.origins.map(({ subject }) => subject)).toContain("Sea-surface height");
  });

  test.each([{ full: false }, { species: "halibut" }])("is left out with %j", async (context) => {
    expect(JSON.stringify(await sheetWith({ layers, ...context }))).not.toMatch(/eddy|Sea-surface/);
  });

  test("is a gap when its feed is down", async () => {
    const { sections } = await reportWith({ layers: { seaHeight: null } });
    expect(sections.waterStructure).toContain("Sea-surface height: data unavailable");
  });
});

test("a report says what no source watches, whatever the model writes", async () => {
  const sectionsWith = async (changes) => (await reportWith(changes)).sections;
  expect(JSON.stringify(await sectionsWith({}))).not.toMatch(/Lightning|radar|ocean data/);

  const along = (lon, ...lats) => ({ trip: { route: lats.map((lat) => ({ lat, lon })) } });
  const offSitka = (await sectionsWith(along(-136, 56.8, 57))).safety;
  expect(offSitka).toContain("Lightning is not watched on this trip.");
  expect(offSitka).not.toContain("radar");
  expect((await sectionsWith(along(-128.5, 49.9, 50.1))).safety).toContain(
    "There is no rain radar on part of this trip.",
  );
  expect((await sectionsWith({ servedIds: ["gulf"], full: false })).conditions).toContain(
    "**No ocean data at the stops.** Blueseam serves no ocean data here (Pacific Northwest).",
  );
});
