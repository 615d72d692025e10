import { coastGuardBars } from "@functions/conditions/feeds/coastGuard";
import { ndbcBuoys } from "@functions/conditions/feeds/ndbc";
import { loopbackFeed } from "@tests/support/marine";

jest.mock("firebase-functions/logger");

const feed = loopbackFeed();

describe("bar reports", () => {
  const entry = (name, time, status) =>
    `<barstatus><name>${name}</name><time>${time}</time><status>${status}</status>
     <restrictions>Recreational:26</restrictions><conditions>WIND &amp; CHOP</conditions></barstatus>`;
  const read = (xml) => {
    feed.replies["AllBars.xml"] = `<?xml version="1.0"?>${xml}`;
    return coastGuardBars(feed.host()).reports();
  };

  test("are in Pacific time, summer and winter, and a bad entry costs only itself", async () => {
    const entries = [
      entry("Cape Disappointment", "8/14/2027 5:30:00", "Restricted"),
      entry("Coos Bay", "12/22/2027 13:00:00", "No Restrictions"),
      entry("Depoe Bay", "this morning", "No Restrictions"),
      entry("Rogue River", "1/2/2024 8:00:00", "USCG Station Temporarily Unmanned"),
      entry("Umpqua River", "1/2/2027 8:00:00", "Closed"),
    ];
    expect(await read(`<barXML>${entries.join("")}</barXML>`)).toMatchObject([
      {
        name: "Columbia River",
        reportedAt: Date.UTC(2027, 7, 14, 12, 30),
        status: "restricted",
        restrictions: "Recreational: 26",
        conditions: "WIND & CHOP",
      },
      { name: "Coos Bay", reportedAt: Date.UTC(2027, 11, 22, 21), status: "unrestricted" },
      { name: "Rogue River", status: "unknown" },
      { name: "Umpqua River", status: "restricted" },
    ]);
  });

  test("are refused when the file is cut short", async () => {
    const whole = entry("Coos Bay", "8/14/2027 5:30:00", "Restricted");
    await expect(read(`<barXML>${whole}`)).rejects.toMatchObject({ cause: "truncated" });
  });
});

describe("buoys", () => {
  const HEADER = "#YY MM DD hh mm WDIR WSPD GST WVHT DPD WTMP\n#units\n";
  const readingsOf = (...rows) => {
    feed.replies["/realtime2/46041.txt"] = HEADER + rows.join("\n");
    return ndbcBuoys(feed.host()).readings("46041");
  };

  test("give the wave height of three hours before, and none that is much older", async () => {
    const row = (time, height) => `2027 08 14 ${time} 320 10.0 12.0 ${height} 11 14.2`;
    const rows = [row("13 20", 2.1), row("11 20", 1.8), row("10 20", "MM"), row("09 50", 1.4)];
    expect((await readingsOf(...rows)).earlierWaveM.value).toBe(1.4);
    expect((await readingsOf(rows[0], row("06 20", 1))).earlierWaveM).toBeUndefined();
  });

  test("are named by their place alone", async () => {
    const stations = Object.entries({
      46041: "CAPE ELIZABETH - 45NM NW of Aberdeen, WA",
      46211: "Grays Harbor, WA (036)",
      46029: "",
      desw1: "Destruction Island, WA",
    }).map(([id, name]) => `<station id="${id}" name="${name}" type="buoy"/>`);
    feed.replies["/activestations.xml"] = `<stations>${stations.join("")}</stations>`;
    expect(await ndbcBuoys(feed.host()).names()).toEqual({
      46041: "Cape Elizabeth",
      46211: "Grays Harbor",
    });
  });

  test("give the newest value of each kind with its own time, but none from a stopped sensor", async () => {
    const [latest, earlier] = [30, 20].map((minute) => Date.UTC(2027, 7, 14, 13, minute));
    expect(
      await readingsOf(
        "2027 08 14 13 30 320 10.0 999.0  MM MM   MM",
        "2027 08 14 13 20 310  9.0  11.0 1.3 11   MM",
        "2027 08 14 09 00 300  8.0  10.0 1.1 10 14.2",
      ),
    ).toEqual({
      windKt: { value: expect.closeTo(19.44), time: latest },
      windDirection: { value: 320, time: latest },
      gustKt: null,
      waveM: { value: 1.3, time: earlier },
      wavePeriodS: { value: 11, time: earlier },
      waterC: null,
    });
  });

  test("are refused with a row cut short, or with no values", async () => {
    await expect(readingsOf("2027 08 14 13 30 320 1")).rejects.toMatchObject({
      cause: "truncated",
    });
    await expect(readingsOf("2027 08 14 13 30 MM MM MM MM MM MM")).rejects.toThrow("no values");
  });

  test("are listed by that file's own columns, without the stations on shore", async () => {
    feed.replies["latest_obs.txt"] = `#STN LAT LON YYYY MM DD hh mm WTMP WDIR WSPD GST WVHT DPD
#units
46211 46.857 -124.243 2027 08 14 13 26 12.6  MM  MM  MM 1.1 15
WPTW1 46.904 -124.105 2027 08 14 13 26 11.7 200 3.1 5.7  MM MM
`;
    expect(await ndbcBuoys(feed.host()).list()).toMatchObject([
      {
        station: "46211",
        position: { lat: 46.857, lon: -124.243 },
        readings: { windKt: null, waterC: { value: 12.6 }, waveM: { value: 1.1 } },
      },
    ]);
  });
});
