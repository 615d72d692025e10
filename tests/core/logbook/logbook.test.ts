import { DEFAULT_UNITS } from "@core/format/units";
import { travel } from "@core/geo";
import {
  catchEntry,
  clustersIn,
  entriesOf,
  filterEntries,
  groupByDay,
  logbookCsv,
  observationEntry,
  recentRanges,
  waypointNear,
} from "@core/logbook";
import { PACIFIC_ZONE } from "@core/time";
import { catchOf, momentOf, MORNING, SPOT } from "@tests/support/memorySync";
import { parse } from "papaparse";

const caught = (fields = {}, readings = {}): any =>
  catchOf({ ...momentOf(MORNING, readings), ...fields });
const entriesFrom = (records) =>
  entriesOf({ catches: [], observations: [], trips: [], tracks: [], ...records }, PACIFIC_ZONE);

describe("days", () => {
  const daysOf = (...times: string[]) =>
    groupByDay(
      entriesFrom({ catches: times.map((time) => caught({ time: Date.parse(time) })) }),
    ).map(({ day, fishCount }) => [day, fishCount]);

  test("do not roll over at 5 pm", () => {
    expect(daysOf("2027-08-14T16:59-07:00", "2027-08-14T17:01-07:00")).toEqual([["2027-08-14", 2]]);
    expect(recentRanges(Date.parse("2027-08-14T23:30-07:00"), PACIFIC_ZONE)[0].first).toBe(
      "2027-08-14",
    );
  });

  test("last 23 and 25 hours when the clocks change", () => {
    expect(
      daysOf("2027-03-14T00:00-08:00", "2027-03-14T23:59-07:00", "2027-03-15T00:00-07:00"),
    ).toEqual([
      ["2027-03-15", 1],
      ["2027-03-14", 2],
    ]);
    expect(
      daysOf("2027-11-07T00:00-07:00", "2027-11-07T23:59-08:00", "2027-11-08T00:00-08:00"),
    ).toEqual([
      ["2027-11-08", 1],
      ["2027-11-07", 2],
    ]);
  });

  test("are those of the place", () => {
    const time = Date.parse("2027-08-14T22:00-07:00");
    expect(catchEntry(caught({ time, lat: 40.8, lon: -71.9 })).day).toBe("2027-08-15");
  });
});

test("four kinds are listed newest first, and filter by kind, species and day", () => {
  const trip = {
    id: "trip",
    status: "charted",
    speciesIds: ["coho"],
    originPortId: "westport-wa",
    departure: MORNING - 3,
  };
  const entries = entriesFrom({
    catches: [
      caught({ speciesId: "halibut", time: Date.UTC(2027, 4, 1, 18) }),
      caught({ speciesId: "coho" }),
    ],
    observations: [{ ...momentOf(MORNING - 1), type: "debris" }],
    trips: [trip, { ...trip, status: "proposed" }, { ...trip, status: "discarded" }],
    tracks: [{ startedAt: MORNING - 2, tripId: "trip" }],
  });
  const kinds = (filter) => filterEntries(entries, filter).map(({ kind }) => kind);
  expect(kinds({})).toEqual(["catches", "observations", "tracks", "trips", "catches"]);
  expect(kinds({ kind: "tracks" })).toEqual(["tracks"]);
  expect(kinds({ speciesId: "coho" })).toEqual(["catches", "tracks", "trips"]);
  expect(kinds({ days: { first: "2027-05-01", last: "2027-05-01" } })).toEqual(["catches"]);
});

test("in the CSV, text stays text, numbers stay numbers and gaps stay empty", () => {
  const note = '=HYPERLINK("x")\nsecond line, "quoted"';
  const text = logbookCsv(
    [
      catchEntry(
        caught({ speciesId: "albacore", lure: "+1 jig", note }, { sst: 15, tideHeightFt: -0.8 }),
      ),
      observationEntry({ ...momentOf(), type: "baitBall", note: "@crew" } as any),
    ],
    DEFAULT_UNITS,
  );
  expect(parse(text, { header: true }).data).toMatchObject([
    {
      Date: "2027-08-14",
      Time: "06:00",
      Species: "Albacore",
      Longitude: "-124.95",
      Lure: "'+1 jig",
      Note: `'${note}`,
      "Sea temperature (°F)": "59",
      "Tide height (ft)": "-0.8",
      "Wind (kt)": "",
    },
    { Type: "Bait ball", Count: "", Note: "'@crew" },
  ]);
});

test("a catch links to the nearest waypoint within a quarter mile", () => {
  const [near, nearer, far] = [0.2, 0.1, 0.3].map((nm) => travel(SPOT, 45, nm));
  expect(waypointNear([near, nearer, far], SPOT)).toBe(nearer);
  expect(waypointNear([far], SPOT)).toBeUndefined();
});

test.each([
  [390, 780],
  [1024, 1300],
])("10,000 catches make under 100 markers at %i by %i, and none is left out", (width, height) => {
  const members = Array.from({ length: 10_000 }, (_, time) => ({
    time,
    lat: 45 + (time % 100) * 0.027,
    lon: -126 + Math.floor(time / 100) * 0.02,
  }));
  const east = -126 + (4 * width) / height;
  const clusters = clustersIn(members, {
    width,
    height,
    bounds: { south: 45, north: 47.75, west: -126, east },
  });
  expect(clusters.length).toBeLessThan(100);
  expect(clusters.reduce((total, { count }) => total + count, 0)).toBe(10_000);
});
