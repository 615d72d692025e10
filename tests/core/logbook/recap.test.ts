import { DEFAULT_UNITS, LITERS_PER_GALLON } from "@core/format/units";
import { valueAt } from "@core/geo/grid";
import { dayAt, entriesOf, groupByDay } from "@core/logbook";
import { dayLogOf, daysWithPlaces, joinTracks } from "@core/logbook/dayLog";
import { packDayWater, unpackDayWater } from "@core/logbook/dayWater";
import { recapOf } from "@core/logbook/recap";
import { searchEntries } from "@core/logbook/search";
import { readTemperatureGrid } from "@core/ocean/sampling/temperatureGrid";
import { dayWaterSchema } from "@core/records/day";
import { DAY_MS, HOUR_MS, localTime, PACIFIC_ZONE } from "@core/time";
import { frameOf, NOW, oceanOf, TEST_BOUNDS } from "@tests/support/ocean";
import { fahrenheit, trackThrough } from "@tests/support/seasons";
import { TUNA_BOAT, tunaDay } from "@tests/support/tunaDay";

const DAY = "2027-08-21";
const { track, points, catches, at } = tunaDay(DAY);
const TRIP = {
  id: "trip",
  status: "completed",
  speciesIds: ["albacore"],
  originPortId: "westport-wa",
  departure: at("05:00"),
  fuelL: 300,
};

function recap(logbook, lines = [points], day = DAY) {
  const log = dayLogOf(entriesOf(logbook, PACIFIC_ZONE), day, PACIFIC_ZONE);
  return recapOf(
    log,
    { line: joinTracks(lines, log.span), tracks: log.tracks },
    TUNA_BOAT,
    DEFAULT_UNITS,
  );
}

describe("a recap", () => {
  test("counts the hours and miles once when the phone and the plotter both have them", () => {
    const { fishing, runNm, fuel, bestWater, reference } = recap(
      { catches, tracks: [track, track] },
      [points.slice(100), points.slice(0, 300)],
    );
    expect(fishing).toEqual({ fish: 18, hours: 4 });
    expect(runNm).toBeCloseTo(104, 0);
    expect(fuel.liters / LITERS_PER_GALLON).toBeCloseTo((80 / 20) * 18 + 4 * 2.5, 0);
    expect(bestWater).toMatchObject({ label: "62–64 °F", fish: 13, hours: 2 });
    expect(reference.vector.sst).toBeCloseTo((63 - 32) / 1.8);
  });

  test("of a day with no fish has its hours and the water that was tried", () => {
    const skunked = recap({ tracks: [track] });
    expect(skunked).toMatchObject({ fishing: { fish: 0, hours: 4 }, bites: [], bestWater: null });
    expect(skunked.temperatures.bins.map(({ hours }) => hours)).toEqual([1, 2, 1]);
  });

  test("with no track has counts, no hours or miles, and the plan's fuel until the angler gives it", () => {
    expect(recap({ catches, trips: [TRIP] }, [])).toMatchObject({
      fishing: null,
      runNm: null,
      fuel: { liters: 300, from: "plan" },
      temperatures: { basis: "count" },
    });
    const days = [{ id: DAY, fuelL: 0 }];
    expect(recap({ trips: [TRIP], days }, []).fuel).toEqual({ liters: 0, from: "angler" });
  });

  test("gives each day of an overnight run its own miles", () => {
    const late = points.map((point) => ({ ...point, t: point.t + 18 * HOUR_MS }));
    const tracks = [{ ...track, effort: undefined, startedAt: late[0].t, endedAt: late.at(-1).t }];
    const miles = [DAY, "2027-08-22"].map((day) => recap({ tracks }, [late], day).runNm);
    expect(miles.map(Math.round)).toEqual([20, 84]);
  });

  test("names the water of a short, hot bite above that of a slow morning", () => {
    const waters = [...Array(24).fill(59), ...Array(5).fill(63)].map((degrees) => ({
      sst: fahrenheit(degrees),
    }));
    const fish = [
      { ...catches[0], time: at("09:00"), count: 1 },
      { ...catches[0], time: at("12:20"), count: 12 },
    ];
    const { bestWater } = recap({ catches: fish, tracks: [trackThrough(at("08:00"), waters)] }, []);
    expect(bestWater).toMatchObject({ label: "62–64 °F", fish: 12 });
  });

  test("of a track's fishless second day keeps the boat's time zone", () => {
    const tracks: any = [
      { ...track, start: { lat: 21.2, lon: -158 }, endedAt: track.endedAt + DAY_MS },
    ];
    const log = dayLogOf(entriesOf({ tracks }, PACIFIC_ZONE), "2027-08-22", PACIFIC_ZONE);
    expect(log).toMatchObject({ zone: "Pacific/Honolulu", tracks });
  });

  test("counts a fish's name as one species in any case, as the season does", () => {
    const named = (otherSpecies) => ({ ...catches[0], speciesId: undefined, otherSpecies });
    expect(recap({ catches: ["Opah", "opah"].map(named) }, []).species).toMatchObject([
      { name: "Opah", count: 4 },
    ]);
  });

  test("keeps an old catch's gaps", () => {
    const { snapshot } = catches[0];
    const old = { time: at("12:00"), timeZone: PACIFIC_ZONE, isUntimed: true, snapshot, count: 2 };
    expect(recap({ catches: [{ ...old, otherSpecies: "Opah" }] }, [])).toMatchObject({
      species: [{ name: "Opah", count: 2, kept: 0, released: 0 }],
      bites: [],
      reference: null,
    });
  });
});

test.each([PACIFIC_ZONE, "America/New_York", "Pacific/Honolulu"])(
  "days in %s turn at midnight all year",
  (zone) => {
    const times = Array.from({ length: 1800 }, (_, index) => NOW + index * 5 * HOUR_MS);
    expect(times.map((time) => dayAt(time, zone))).toEqual(
      times.map((time) => localTime(time, zone).toISODate()),
    );
  },
);

test("a completed trip belongs to the day on which it was fished", () => {
  const logbook: any = {
    trips: [{ ...TRIP, departure: TRIP.departure - DAY_MS }],
    tracks: [{ ...track, tripId: TRIP.id }],
  };
  expect(groupByDay(entriesOf(logbook, PACIFIC_ZONE))).toMatchObject([{ day: DAY }]);
});

describe("a trip that leaves at 23:00", () => {
  const NEXT_DAY = "2027-08-22";
  const late = (time: number) => time + 18 * HOUR_MS;
  const trips = [{ ...TRIP, departure: late(TRIP.departure) }];
  const fish = catches.map((one) => ({ ...one, time: late(one.time), tripId: TRIP.id }));
  const tracks = [
    {
      ...track,
      tripId: TRIP.id,
      startedAt: late(track.startedAt),
      endedAt: late(track.endedAt),
      effort: { ...track.effort, start: late(track.effort.start) },
    },
  ];

  test.each<[string, any]>([
    ["a track and fish", { tracks, catches: fish }],
    ["a track", { tracks }],
    ["fish", { catches: fish }],
    ["neither", {}],
  ])("with %s is all on the day that it fishes", (_, logged) => {
    const days = groupByDay(entriesOf({ trips, ...logged }, PACIFIC_ZONE));
    expect(days.map(({ day }) => day)).toEqual([NEXT_DAY]);
  });

  test("shows where the boat was on both days", () => {
    const days = daysWithPlaces(entriesOf({ tracks } as any, PACIFIC_ZONE));
    expect([...days].sort()).toEqual([DAY, NEXT_DAY]);
  });

  test("has its whole run in that day's recap, and none in the evening's", () => {
    const line = points.map((point) => ({ ...point, t: late(point.t) }));
    const logbook: any = { trips, tracks, catches: fish };
    expect(recap(logbook, [line], NEXT_DAY)).toMatchObject({
      fishCount: 18,
      runNm: expect.closeTo(104, 0),
    });
    expect(dayLogOf(entriesOf(logbook, PACIFIC_ZONE), DAY, PACIFIC_ZONE).tracks).toEqual([]);
  });
});

test.each([
  ["CEDAR", 3],
  ["cedar released", 1],
  ["guide canyon", 1],
  ["jose", 1],
  ["Sat, Aug 21", 8],
  ["aug 20", 0],
  ["clone 2027", 2],
  ["coho", 0],
])("a search for %s finds %i", (text, count) => {
  const logbook: any = { catches, tracks: [track], days: [{ id: DAY, crew: "Ann, José" }] };
  expect(searchEntries(entriesOf(logbook, PACIFIC_ZONE), text)).toHaveLength(count);
});

describe("a day's water", () => {
  const warmerWest = ({ lon }) => 14 - 2 * (lon + 124.5);
  const cloudNorthOf = (edge) => (point) => (point.lat > edge ? NaN : warmerWest(point));
  async function keep(edge) {
    const ocean = oceanOf(frameOf("sst", [cloudNorthOf(edge)]), frameOf("sstAnalysis", [10]));
    const { grid } = await readTemperatureGrid(ocean, TEST_BOUNDS, NOW);
    return dayWaterSchema.parse(packDayWater(grid));
  }

  test("is small, and keeps its values, its gaps and its time", async () => {
    const water = await keep(47.8);
    expect(JSON.stringify(water).length).toBeLessThan(3000);
    const grid = unpackDayWater(water);
    expect(grid).toMatchObject({ sourceTime: NOW, isEstimate: false });
    expect(valueAt(grid, { lat: 46.5, lon: -125.5 })).toBeCloseTo(16, 1);
    expect(valueAt(grid, { lat: 47.9, lon: -125.5 })).toBeNaN();
  });

  test("is the cloud-free estimate on a cloudy day, and says so", async () => {
    expect(await keep(47)).toMatchObject({ isEstimate: true, highC: expect.closeTo(10) });
  });
});
