import { PORTS } from "@core/chart";
import { findSeaTrend, readRestrictedFeet } from "@core/conditions";
import { REGIONS } from "@core/geo/regions";
import { coastGuardBars } from "@functions/conditions/feeds/coastGuard";
import { ndbcBuoys } from "@functions/conditions/feeds/ndbc";
import { nwsWeather } from "@functions/conditions/feeds/nws";
import { loopbackFeed } from "@tests/support/marine";
import { recording } from "@tests/support/recordings";
import { readFileSync } from "node:fs";

jest.mock("firebase-functions/logger");

const feed = loopbackFeed();
const serve = (path, name) =>
  (feed.replies[path] = readFileSync(recording(`feeds/${name}`), "utf8"));
const nws = () => nwsWeather(feed.host(), feed.host());
const NORTHEAST = REGIONS.find(({ id }) => id === "northeast");
const coastal = (id, office?) =>
  nws().forecast({ id, name: "", kind: "coastal", office }, NORTHEAST);

test("alerts last until the hazard ends, which can be a day after the message expires", async () => {
  serve("area=PZ", "nws/alerts-active-area-PZ.json");
  serve("area=AN", "nws/alerts-active-zone-ANZ338-event-gale-warning-empty.geo.json");
  const alerts = await nws().alerts("PZ");
  expect(alerts).toHaveLength(11);
  expect(alerts.filter(({ zoneIds }) => zoneIds.includes("PZZ376"))).toMatchObject([
    { event: "Hazardous Seas Warning", end: Date.parse("2026-10-13T06:00Z") },
    {
      event: "Small Craft Advisory",
      start: Date.parse("2026-10-13T06:00Z"),
      end: Date.parse("2026-10-15T06:00Z"),
    },
  ]);
  expect(await nws().alerts("AN")).toEqual([]);
});

test("zone forecasts read from the API and from the text server", async () => {
  serve("PZZ150/forecast", "nws/zone-forecast-PZZ150.json");
  serve("pzz535.txt", "nws/pzz535.txt");
  expect(await coastal("PZZ150")).toMatchObject({
    issuedAt: Date.parse("2026-10-13T08:22Z"),
    periods: { length: 10 },
  });

  const { issuedAt, periods } = await coastal("PZZ535");
  expect(issuedAt).toBe(Date.parse("2026-10-14T03:33Z"));
  expect(periods.map(({ name }) => name).join()).toBe(
    "Tonight,Wed,Wed Night,Thu,Thu Night,Fri,Fri Night,Sat,Sat Night,Sun,Sun Night,",
  );
  serve("PZZ535/forecast", "nws/zone-forecast-PZZ535.json");
  expect((await coastal("PZZ535")).issuedAt).toBe(Date.parse("2026-10-13T03:10Z"));
});

test("every zone of a coastal bulletin reads, with the bulletin's own time", async () => {
  const bulletin = JSON.parse(serve("CWF/locations/OKX", "nws/products-cwf-okx-latest.json"));
  const [, ...ids] = bulletin.productText.match(/^ANZ\d{3}/gm);
  expect(ids.length).toBeGreaterThan(5);
  for (const id of ids) {
    const { issuedAt, periods } = await coastal(id, "OKX");
    expect(issuedAt).toBe(Date.parse(bulletin.issuanceTime));
    expect(periods[0]).toEqual({ name: "Today", text: expect.stringMatching(/^\w+ winds .* kt/) });
  }
  expect((await coastal("ANZ350", "OKX")).headlines).toEqual([
    expect.stringMatching(/^SMALL CRAFT ADVISORY .* NIGHT$/),
  ]);
});

test("a point leads to its zone, and an offshore zone to its bulletin", async () => {
  serve("point=40.25", "nws/zones-coastal-point-40.25_-73.16.geo.json");
  serve("point=39.5", "nws/zones-point-39.5_-72.0-offshore.geo.json");
  serve("OFF/locations/NT2", "nws/products-off-nt2-latest.json");
  expect(await nws().zoneAt({ lat: 40.25, lon: -73.16 })).toMatchObject({
    id: "ANZ383",
    kind: "coastal",
    office: "OKX",
  });
  const offshore = await nws().zoneAt({ lat: 39.5, lon: -72 });
  expect(offshore).toMatchObject({ id: "ANZ815", kind: "offshore" });
  expect(await nws().forecast({ ...offshore, id: "ANZ820" }, NORTHEAST)).toMatchObject({
    issuedAt: Date.parse("2026-11-08T08:25Z"),
    periods: { length: 10 },
  });
});

test("every offshore zone of the Atlantic is in one of the region's bulletins", async () => {
  const read = (name) => readFileSync(recording(`feeds-more/nws/${name}`), "utf8");
  feed.replies["OFF/locations/NT1"] = read("products-off-nt1-latest.json");
  serve("OFF/locations/NT2", "nws/products-off-nt2-latest.json");
  const { features } = JSON.parse(read("zones-offshore-area-AN.geo.json"));
  expect(features.length).toBeGreaterThan(15);
  for (const { id, name } of features.map(({ properties }) => properties)) {
    const { periods } = await nws().forecast({ id, name, kind: "offshore" }, NORTHEAST);
    expect(periods[0].text).toMatch(/winds .* kt/);
  }
});

test("each of the Coast Guard's bar reports belongs to a port", async () => {
  serve("AllBars.xml", "nws/AllBars-20261222.xml");
  const reports = await coastGuardBars(feed.host()).reports();
  const count = (wanted) => reports.filter(({ status }) => status === wanted).length;
  expect(["restricted", "unrestricted", "unknown"].map(count)).toEqual([9, 4, 3]);
  expect(reports[1]).toMatchObject({
    name: "Grays Harbor",
    reportedAt: Date.parse("2026-12-22T19:22:03Z"),
  });
  expect(reports.filter(({ name }) => !PORTS.some(({ bar }) => bar?.startsWith(name)))).toEqual([]);
});

test("every restriction's words are read, for recreational boats alone", async () => {
  serve("AllBars.xml", "nws/AllBars-20261222.xml");
  const reports = await coastGuardBars(feed.host()).reports();
  const feet = reports
    .filter(({ status }) => status === "restricted")
    .map(({ restrictions }) => readRestrictedFeet(restrictions));
  expect(feet.sort()).toEqual([26, 36, 36, ...Array(6).fill(Infinity)]);
});

test("buoys read from their own files and from the list, which agree", async () => {
  serve("46041.txt", "ndbc/46041-head.txt");
  serve("46042.txt", "ndbc/46042-head.txt");
  serve("44065.txt", "ndbc/44065-head300.txt");
  serve("latest_obs.txt", "ndbc/latest_obs-excerpt.txt");
  const ndbc = ndbcBuoys(feed.host());
  const listed = await ndbc.list();
  const own = await ndbc.readings("46041");

  expect(listed).toHaveLength(7);
  expect(listed[1].readings).toEqual({
    ...own,
    waveM: null,
    wavePeriodS: null,
    earlierWaveM: undefined,
  });
  expect(own).toMatchObject({
    windKt: { value: expect.closeTo(7.78), time: Date.parse("2026-10-13T20:30Z") },
    waveM: { value: 1.3, time: Date.parse("2026-10-13T20:20Z") },
  });
  expect(findSeaTrend(await ndbc.readings("44065"))).not.toBeNull();
  expect((await ndbc.readings("46042")).wavePeriodS.value).toBe(17);
  expect((await ndbc.readings("44065")).waterC).toEqual({
    value: 16,
    time: Date.parse("2026-11-08T13:40Z"),
  });
});
