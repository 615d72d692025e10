import { REGIONS } from "@core/geo/regions";
import { readBulletin } from "@functions/conditions/feeds/bulletin";
import { nwsWeather } from "@functions/conditions/feeds/nws";
import { loopbackFeed } from "@tests/support/marine";

jest.mock("firebase-functions/logger");

const api = loopbackFeed();
const textServer = loopbackFeed();
const nws = () => nwsWeather(api.host(), textServer.host());
const forecastOf = (id, kind, regionId = "pnw") =>
  nws().forecast(
    { id, name: "", kind },
    REGIONS.find((region) => region.id === regionId),
  );
const features = (...list) => ({ features: list.map((properties) => ({ properties })) });

const BULLETIN = `
Coastal Waters Forecast
1205 AM PDT Sat Aug 14 2027

PZZ110-142100-
Test Bar-
1205 AM PDT Sat Aug 14 2027

Combined seas 4 ft. Maximum ebb
at 930 AM.

.FIRST EBB...Strong.

$$

PZZ150-153>156-
PZZ800-142100-
Test waters, with a name
on two lines-
1205 AM PDT Sat Aug 14 2027

...GALE WARNING IN EFFECT FROM THIS EVENING
THROUGH SUNDAY...
...DENSE FOG ADVISORY...

.TODAY...NW wind 10 kt...rising to
20 kt. 
.SAT NIGHT...S wind 35 kt.

$$

PZZ176-142100-
Cut short-
1205 AM PDT Sat Aug 14 2027

.TODAY...NW wind 3`;

describe("alerts", () => {
  const GALE = {
    status: "Actual",
    messageType: "Update",
    event: "Gale Warning",
    areaDesc: "Test waters",
    geocode: { UGC: ["PZZ156"] },
    description: "* WHAT...South winds\n35 kt.\n\n* WHEN...Until Sunday.",
    effective: "2027-08-14T02:00:00-07:00",
    onset: "2027-08-14T17:00:00-07:00",
    expires: "2027-08-14T12:00:00-07:00",
    ends: "2027-08-15T17:00:00-07:00",
  };

  test("last until the hazard ends, and leave out tests and cancellations", async () => {
    api.replies["/alerts/active?area=PZ"] = features(
      GALE,
      { ...GALE, status: "Test" },
      { ...GALE, messageType: "Cancel" },
      { ...GALE, onset: null, ends: null },
    );
    expect(await nws().alerts("PZ")).toMatchObject([
      {
        event: "Gale Warning",
        zoneIds: ["PZZ156"],
        description: "What: South winds 35 kt.\nWhen: Until Sunday.",
        start: Date.UTC(2027, 7, 15),
        end: Date.UTC(2027, 7, 16),
      },
      { start: Date.UTC(2027, 7, 14, 9), end: null },
    ]);
  });

  test("are none only when the list is empty, never when one cannot be read", async () => {
    api.replies["/alerts"] = features();
    expect(await nws().alerts("PZ")).toEqual([]);
    api.replies["/alerts"] = features({ ...GALE, geocode: {} });
    await expect(nws().alerts("PZ")).rejects.toMatchObject({ cause: "changed-contract" });
  });
});

test("a point's zone is the marine one, or none", async () => {
  const land = { id: "WAZ517", type: "public", name: "Coast", cwa: ["SEW"] };
  api.replies["point=47,-124.2"] = features(land, { ...land, id: "PZZ156", type: "coastal" });
  api.replies["point=47,-123"] = features(land);
  expect(await nws().zoneAt({ lat: 47, lon: -124.2 })).toMatchObject({
    id: "PZZ156",
    office: "SEW",
  });
  expect(await nws().zoneAt({ lat: 47, lon: -123 })).toBeNull();
});

describe("a forecast", () => {
  test("comes from the zone, then the office's bulletin, then the text server", async () => {
    const periods = [{ name: "Today", detailedForecast: "Calm." }];
    api.replies = {
      "/zones/coastal/PZZ156/forecast": {
        properties: { updated: "2027-08-14T00:05:00-07:00", periods },
      },
      "/products/types/CWF/locations/SEW/latest": { productText: BULLETIN },
    };
    textServer.replies["/marine/coastal/pz/pzz156.txt"] = BULLETIN.replace(
      "S wind 35",
      "S wind 40",
    );
    const lastPeriod = async () => (await forecastOf("PZZ156", "coastal")).periods.at(-1).text;

    expect(await lastPeriod()).toBe("Calm.");
    delete api.replies["/zones/coastal/PZZ156/forecast"];
    expect(await lastPeriod()).toBe("S wind 35 kt.");
    api.replies = { "/": 503 };
    expect(await lastPeriod()).toBe("S wind 40 kt.");
  });

  test("for a bar or an offshore zone comes straight from its bulletin", async () => {
    api.replies["/latest"] = { productText: BULLETIN };
    expect((await forecastOf("PZZ110", "bar")).periods).toEqual([
      { name: null, text: "Combined seas 4 ft. Maximum ebb at 930 AM." },
      { name: "First Ebb", text: "Strong." },
    ]);
    expect(await forecastOf("PZZ800", "offshore")).toEqual({
      issuedAt: Date.UTC(2027, 7, 14, 7, 5),
      headlines: ["GALE WARNING IN EFFECT FROM THIS EVENING THROUGH SUNDAY", "DENSE FOG ADVISORY"],
      periods: [
        { name: "Today", text: "NW wind 10 kt...rising to 20 kt." },
        { name: "Sat Night", text: "S wind 35 kt." },
      ],
    });
    expect(api.asked.map(({ pathname }) => pathname)).toEqual([
      "/products/types/CWF/locations/SEW/latest",
      "/products/types/OFF/locations/PZ5/latest",
    ]);
  });

  test.each([
    ["gulf", "NT4", "GMZ057", "CDT", 5],
    ["baja", "PZ7", "PMZ015", "MST", 7],
    ["hawaii", "HFO", "PHZ180", "HST", 10],
    ["panhandle", "AJK", "PKZ310", "AKDT", 8],
  ])("off %s comes from bulletin %s, in its own time", async (region, location, id, zone, hour) => {
    // Hawaii's synopsis has no "$$" after it.
    const productText = [
      `1205 AM ${zone} Sat Aug 14 2027`,
      `${id.slice(0, 3)}001-142100-`,
      ".SYNOPSIS...A ridge.",
      `${id}-142100-\nTest waters-`,
      ".TODAY...E winds 10 kt.",
      "$$",
    ].join("\n\n");
    api.replies[`/OFF/locations/${location}/`] = { productText };
    expect(await forecastOf(id, "offshore", region)).toEqual({
      issuedAt: Date.UTC(2027, 7, 14, hour, 5),
      headlines: [],
      periods: [{ name: "Today", text: "E winds 10 kt." }],
    });
  });

  test("is refused for a zone that is absent or cut short, or with no known time", () => {
    for (const id of ["PZZ151", "PZZ176", "PZZ142", "ANZ150"])
      expect(() => readBulletin(BULLETIN, id)).toThrow("no whole section");
    expect(() => readBulletin(BULLETIN.replaceAll("PDT", "XDT"), "PZZ150")).toThrow(
      "no issue time",
    );
  });
});
