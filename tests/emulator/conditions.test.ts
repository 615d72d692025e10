import { getMarineReport, getTides } from "@core/api/conditions";
import { portById } from "@core/chart";
import { UNAVAILABLE } from "@core/conditions";
import { tidalCurrentAt, tideAt } from "@core/conditions/tides";
import { DAY_MS, MINUTE_MS } from "@core/time";
import { sampleConditions } from "@dev/conditions/sample";
import { marineReportAlong, marineReportFor, tidesFor } from "@functions/conditions";
import { openCache, refresh } from "@functions/conditions/cache";
import { conditionsRoutes } from "@functions/conditions/routes";
import { refreshTides } from "@functions/conditions/tides";
import { call, emptyPlatform, serveRoutes, settableClock } from "@tests/support/stack";

jest.mock("firebase-functions/logger");

const WESTPORT = portById("westport-wa");
const FAR_OUT = { lat: 46.2, lon: -126 };
const DOWN = new Error("The feed is down");
const zone = (id) => ({ id, name: id, kind: "coastal" as const });

function setUp(scenario: any = "quiet") {
  const clock = settableClock();
  const platform = emptyPlatform(clock);
  const feeds = sampleConditions(clock, () => scenario);
  return {
    clock,
    platform,
    feeds,
    tides: (port = WESTPORT) => tidesFor(platform, feeds, port),
    report: (port = WESTPORT, point?): Promise<any> =>
      marineReportFor(platform, feeds, port, { point }),
  };
}

describe("the endpoints", () => {
  test("give a guest a port's tides from a week back to a month ahead", async () => {
    const { table } = (await call(getTides, { portId: "westport-wa" })).data;
    expect(table.source).toBe("Sample data");
    for (const days of [-7, 0, 31])
      expect(tideAt(table, Date.now() + days * DAY_MS)).toMatchObject({ isEstimated: false });
    expect((await call(getTides, { portId: "ilwaco-wa" })).data.table.curve).toBeNull();
    expect(tidalCurrentAt(table.currents, Date.now() + 31 * DAY_MS)).not.toBeNull();
  });

  test("give a Canadian port its tides, with their datum and the notice that their license asks for", async () => {
    const { table } = (await call(getTides, { portId: "tofino-bc" })).data;
    expect(table).toMatchObject({
      source: "Neaps tide database",
      station: { name: "Tofino", datum: "LLWLT", credit: expect.stringContaining("CC BY 4.0") },
    });
    expect(tideAt(table, Date.now())).toMatchObject({ isEstimated: false });
  });

  test("give a guest a port's report", async () => {
    expect((await call(getMarineReport, { portId: "westport-wa" })).data).toMatchObject({
      alerts: { status: "current", data: { active: [], isComplete: true } },
      zones: [{ id: "PZZ156" }, { id: "PZZ176" }],
      barForecast: { status: "current" },
      bar: { data: { name: "Grays Harbor" } },
      buoys: [{ data: { station: "46041" } }, { data: { station: "46211" } }],
    });
  });

  test("look up only so many positions for a caller, and still give the port's report", async () => {
    const { platform, feeds } = setUp();
    const lookUps = jest.spyOn(feeds.weather, "zoneAt");
    const callOwn = await serveRoutes(conditionsRoutes(platform, feeds, 2));
    const statuses = [];
    for (const point of [...[46.1, 46.2, 46.3].map((lat) => ({ ...FAR_OUT, lat })), undefined])
      statuses.push((await callOwn(getMarineReport, { portId: WESTPORT.id, point })).status);
    expect(statuses).toEqual([200, 200, 429, 200]);
    expect(lookUps).toHaveBeenCalledTimes(2);
  });

  test.each([
    ["portId", getTides, { portId: "atlantis" }],
    ["portId", getMarineReport, {}],
    ["point.lat", getMarineReport, { portId: "westport-wa", point: { lat: 91, lon: 0 } }],
  ])("refuse a bad %s by name", async (field, endpoint, input) => {
    expect(await call(endpoint, input)).toMatchObject({ status: 400, data: { error: { field } } });
  });
});

describe("a report", () => {
  test("for a point adds its zone and buoy, and keeps only the alerts for those waters", async () => {
    const { feeds, report } = setUp("warning");
    const [gale] = await feeds.weather.alerts("PZ");
    feeds.weather.alerts = async () =>
      ["PZZ800", "PZZ110", "PZZ376"].map((id) => ({ ...gale, zoneIds: [id] }));
    expect(await report(WESTPORT, FAR_OUT)).toMatchObject({
      alerts: {
        data: { active: [{ zoneIds: ["PZZ800"] }, { zoneIds: ["PZZ110"] }], isComplete: true },
      },
      zones: [{ id: "PZZ800" }, { id: "PZZ156" }, { id: "PZZ176" }],
      bar: { data: { status: "restricted" } },
      buoys: [{ data: { station: "46089" } }],
    });
  });

  test("for a trip covers a zone that the route only passes through, or says that it cannot", async () => {
    const port = portById("neah-bay-wa");
    const [offTheCape, stop] = [
      { lat: 48.42, lon: -124.76 },
      { lat: 48.1, lon: -125.5 },
    ];
    const route = [port.entrance, offTheCape, stop, offTheCape, port.entrance];
    async function alertsWith(inshore): Promise<any> {
      const { platform, feeds } = setUp("warning");
      const [gale] = await feeds.weather.alerts("PZ");
      feeds.weather.alerts = async () => [{ ...gale, zoneIds: ["PZZ150"] }];
      feeds.weather.zoneAt = async ({ lon }) =>
        lon < -125 ? zone("PZZ170") : lon < -124.73 ? inshore() : null;
      return (await marineReportAlong(platform, feeds, port, route)).alerts;
    }
    expect((await alertsWith(async () => zone("PZZ150"))).data).toMatchObject({
      active: [{ event: "Gale Warning" }],
      isComplete: true,
    });
    expect((await alertsWith(() => Promise.reject(DOWN))).data.isComplete).toBe(false);
  });

  test("for a California port covers its outer waters too", async () => {
    const { feeds, report } = setUp();
    feeds.weather.zoneAt = async ({ lon }) => zone(lon < -123.3 ? "PZZ570" : "PZZ540");
    expect((await report(portById("bodega-bay-ca"))).zones).toMatchObject([
      { id: "PZZ540" },
      { id: "PZZ570" },
    ]);
  });

  test("joins the alerts of two marine areas, and is incomplete if one fails", async () => {
    async function alertsWith(north) {
      const { feeds, report } = setUp("warning");
      const [gale] = await feeds.weather.alerts("AM");
      feeds.weather.zoneAt = async ({ lon }) => zone(lon < -74.5 ? "AMZ154" : "ANZ830");
      feeds.weather.alerts = (area) => (area === "AN" ? north(gale) : Promise.resolve([]));
      return (await report(portById("hatteras-nc"), { lat: 35, lon: -74 })).alerts.data;
    }
    expect(await alertsWith(async (gale) => [{ ...gale, zoneIds: ["ANZ830"] }])).toMatchObject({
      active: [{ event: "Gale Warning" }],
      isComplete: true,
    });
    expect(await alertsWith(() => Promise.reject(DOWN))).toEqual({ active: [], isComplete: false });
  });

  test.each([
    ["has failed", () => Promise.reject(DOWN)],
    ["has a headline", async (quiet) => ({ ...quiet, headlines: ["GALE WARNING"] })],
  ])("does not read as no alerts beyond 60 nm when the bulletin %s", async (_, spoil) => {
    const { feeds, report } = setUp();
    const { forecast } = feeds.weather;
    feeds.weather.forecast = (waters, region) =>
      forecast(waters, region).then(waters.kind === "offshore" ? spoil : undefined);
    expect((await report(WESTPORT, FAR_OUT)).alerts.data.isComplete).toBe(false);
    expect((await report(WESTPORT)).alerts.data.isComplete).toBe(true);
  });

  test("does not claim to cover waters whose zone is unknown", async () => {
    const { feeds, report } = setUp();
    jest.spyOn(feeds.weather, "zoneAt").mockRejectedValue(DOWN);
    expect((await report(WESTPORT, FAR_OUT)).alerts.data.isComplete).toBe(false);
    expect((await report(WESTPORT, { lat: 46.91, lon: -124.11 })).alerts.data.isComplete).toBe(
      true,
    );
    expect(await report(portById("hilo-hi"))).toMatchObject({
      alerts: UNAVAILABLE,
      abroad: undefined,
      zones: [],
      barForecast: null,
      bar: null,
    });
  });

  test("is cached, keeps the last good data, and rests a feed after a failure", async () => {
    const { clock, feeds, report } = setUp("warning");
    const alerts = jest.spyOn(feeds.weather, "alerts");
    const { alerts: good } = await report();
    alerts.mockClear();
    clock.time += 4 * MINUTE_MS;
    expect((await report()).alerts).toEqual(good);
    expect(alerts).not.toHaveBeenCalled();

    alerts.mockRejectedValue(DOWN);
    clock.time += 2 * MINUTE_MS;
    expect(await report()).toMatchObject({
      alerts: { ...good, status: "stale" },
      bar: { status: "current" },
    });
    expect((await report()).alerts.status).toBe("stale");
    expect(alerts).toHaveBeenCalledTimes(1);

    clock.time += 3 * DAY_MS;
    expect((await report()).alerts).toEqual(UNAVAILABLE);
    alerts.mockRestore();
    clock.time += MINUTE_MS;
    expect((await report()).alerts).toMatchObject({ status: "current", fetchedAt: clock.time });
  });

  test("falls back on the list of buoys when a station's own file fails", async () => {
    const { feeds, report } = setUp();
    jest.spyOn(feeds.buoys, "readings").mockRejectedValue(DOWN);
    expect((await report()).buoys[0]).toMatchObject({
      status: "current",
      data: { station: "46041" },
    });
  });

  test("comes without the feeds that never answer", async () => {
    const { feeds, report, tides } = setUp();
    feeds.weather.alerts = feeds.tides.predict = () => new Promise<never>(() => {});
    expect(await Promise.all([report(), tides()])).toMatchObject([
      { alerts: UNAVAILABLE, bar: { status: "current" } },
      { source: "Neaps tide database", currents: { source: "Sample data" } },
    ]);
  });
});

test("callers that miss the cache together share one request", async () => {
  const { platform } = setUp();
  const fetch = jest.fn(async () => "answer");
  const entry = { key: "test", source: "Test", refreshMs: DAY_MS, keepMs: DAY_MS, fetch };
  await Promise.all(Array.from({ length: 20 }, () => refresh(platform, entry)));
  expect(await openCache(platform)(entry)).toMatchObject({ status: "current", data: "answer" });
  expect(fetch).toHaveBeenCalledTimes(1);
});

test("the schedule fetches each station of the regions once, and its tables outlast an outage", async () => {
  const { clock, platform, feeds, tides } = setUp();
  const extremes = [{ kind: "high" as const, time: clock.time, heightM: 2 }];
  const predict = jest.spyOn(feeds.tides, "predict").mockResolvedValue({ extremes, curve: null });
  predict.mockRejectedValueOnce(DOWN);
  feeds.tides.predictCurrents = async () => [];
  await refreshTides(platform, feeds);
  const stations = predict.mock.calls.map(([{ id }]) => id);
  expect(stations).toEqual([...new Set(stations)]);
  expect(stations).toContain(portById("hilo-hi").noaaStationId);

  const fetchedAt = clock.time;
  predict.mockRejectedValue(DOWN);
  clock.time += 5 * DAY_MS;
  expect(await tides(portById("san-diego-ca"))).toMatchObject({ extremes, fetchedAt });
  clock.time += 15 * DAY_MS;
  expect((await tides(portById("san-diego-ca"))).source).toBe("Neaps tide database");
});

test("currents fall back on the harmonics by name, and are left out only if those fail too", async () => {
  const { feeds, tides } = setUp();
  const fail = () => Promise.reject(DOWN);
  feeds.tides.predictCurrents = fail;
  expect(await tides()).toMatchObject({
    source: "Sample data",
    currents: { source: "Neaps tide database", stationName: "Grays Harbor entrance" },
  });
  feeds.harmonics = { ...feeds.harmonics, predictCurrents: fail };
  const table = await tides(portById("newport-or"));
  expect([table.source, table.currents]).toEqual(["Sample data", undefined]);
});
