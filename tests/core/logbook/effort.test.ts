import { portById } from "@core/chart";
import { DEFAULT_UNITS, METERS_PER_FATHOM, type Units } from "@core/format/units";
import { bearingTo, distanceNm, travel } from "@core/geo";
import { catchEntry } from "@core/logbook";
import { trimToBoat } from "@core/logbook/boatLine";
import {
  bestBins,
  binsOf,
  blankEffort,
  breakDown,
  dayNumberOf,
  listStints,
  placeStints,
  roundPremiumWater,
  sumStints,
  waterOfSnapshot,
} from "@core/logbook/effort";
import { blankSnapshot } from "@core/logbook/snapshot";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { findFishingSpans, lengthNm, segmentsOf } from "@core/tracks";
import { catchOf, momentOf, MORNING, SPOT } from "@tests/support/memorySync";
import { fahrenheit, quickEntries, trackThrough } from "@tests/support/seasons";
import { range } from "es-toolkit/math";

const WESTPORT = portById("westport-wa");
const METRIC: Units = { system: "metric", depth: "meters", temperature: "celsius" };
const after = (minutes) => MORNING + minutes * MINUTE_MS;
const caught = (minutes, count = 1, readings = {}) =>
  catchOf({ ...momentOf(after(minutes), readings), count });

/** A point each minute, along legs of `[minutes, knots, course]`. */
function sail({ lat, lon }, ...legs) {
  const points: any[] = [{ lat, lon, t: MORNING }];
  for (const [minutes, knots, course] of legs) {
    for (let minute = 0; minute < minutes; minute++) {
      points.push({ ...travel(points.at(-1), course, knots / 60), t: after(points.length) });
    }
  }
  return points;
}

async function minutesFished(points, cruiseKt = 20) {
  const spans = await findFishingSpans(points, cruiseKt, async () => {});
  return spans.map(({ start, end }) => [start, end].map((time) => (time - MORNING) / MINUTE_MS));
}

describe("fishing time", () => {
  test("is the troll and the drift, not the dock, the harbor, a slow bar crossing or the run", async () => {
    const { entrance } = WESTPORT;
    const overTheBar = [75, distanceNm(WESTPORT, entrance), bearingTo(WESTPORT, entrance)];
    const points = sail(
      WESTPORT,
      [45, 0, 0],
      overTheBar,
      [60, 22, 260],
      [90, 7, 200],
      [30, 0.6, 170],
      [40, 22, 60],
    );
    expect(await minutesFished(points)).toEqual([[180, 300]]);
  });

  test.each([
    ["a trailer in traffic", { lat: 46.98, lon: -123.6 }, [60, 5, 90]],
    ["a trailer held up on the Hood Canal bridge", { lat: 47.8535, lon: -122.6155 }, [9, 4, 315]],
    [
      "the shoreline of a marina that the chart lacks",
      { lat: 47.8155, lon: -122.8755 },
      [120, 0, 0],
    ],
  ])("is not %s", async (_, start, leg) => {
    expect(await minutesFished(sail(start, leg))).toEqual([]);
  });

  test("is not a moment's slowing down, or a slow boat's run", async () => {
    expect(await minutesFished(sail(SPOT, [20, 22, 270], [2, 5, 270], [20, 22, 270]))).toEqual([]);
    expect(await minutesFished(sail(SPOT, [60, 8, 270], [30, 5, 180]), 8)).toEqual([[60, 90]]);
  });

  test("leaves out a gap, whether or not the track marks it", async () => {
    const points = sail(SPOT, [120, 6, 270]);
    points[35].startsSegment = true;
    const gapped = points.filter((_, at) => at <= 30 || (at >= 35 && at <= 60) || at >= 100);
    expect(await minutesFished(gapped)).toEqual([
      [0, 30],
      [35, 60],
      [100, 120],
    ]);
  });

  test("needs times, and counts none of them twice", async () => {
    const points = sail(SPOT, [30, 6, 270]);
    expect(await minutesFished(points.map((point) => ({ ...point, t: null })))).toEqual([]);
    expect(await minutesFished([...points, ...points])).toEqual([[0, 30]]);
  });

  test("is cut by the clock, and each stint is read at its middle", () => {
    const points = sail(SPOT, [30, 6, 270]);
    const effort = blankEffort([{ start: after(4), end: after(26) }], SPOT, MORNING);
    expect(effort).toMatchObject({
      after: [4, 10, 20],
      minutes: [6, 10, 6],
      utcOffsetMinutes: [-420, -420, -420],
    });
    expect(placeStints(effort, points).map((place) => distanceNm(SPOT, place))).toEqual(
      [0.7, 1.5, 2.3].map((nm) => expect.closeTo(nm, 1)),
    );
  });
});

describe("when the clocks go back", () => {
  const TIMES = ["07T00:30-07:00", "07T08:00-08:00", "07T23:30-08:00"].map((text) =>
    Date.parse(`2027-11-${text}`),
  );

  test("each stint of a track keeps to the clock and the date", () => {
    const spans = TIMES.map((start) => ({ start, end: start + 10 * MINUTE_MS }));
    const stints = listStints([{ effort: blankEffort(spans, SPOT, TIMES[0]) }], []);
    expect(stints).toMatchObject(
      [0, 8, 23].map((hour) => ({ hour, day: dayNumberOf("2027-11-07") })),
    );
  });

  test("so does each catch with no track", () => {
    const catches: any = TIMES.map((time) => catchEntry(catchOf({ time }) as any));
    const { bins } = breakDown("hour", { stints: [], catches }, DEFAULT_UNITS);
    expect(bins.map(({ index }) => index)).toEqual([0, 8, 23]);
  });
});

test.each<[string, number[][], number[]]>([
  [
    "a short, hot bite beats a long, slow one",
    [
      [1, 4],
      [12, 5 / 6],
    ],
    [1],
  ],
  [
    "one fish in five minutes does not",
    [
      [8, 4],
      [1, 1 / 12],
    ],
    [0],
  ],
  [
    "with no hours, the most fish lead",
    [
      [3, 0],
      [1, 0],
      [3, 0],
    ],
    [0, 2],
  ],
  ["with no fish, none does", [[0, 2]], []],
])("among bins, %s", (_, yields, best) => {
  const bins = yields.map(([fish, hours], index) => ({ index, label: "", fish, hours }));
  expect(bestBins(bins).map(({ index }) => index)).toEqual(best);
});

describe("the boat's line", () => {
  const trim = (points) => trimToBoat(points, async () => {});
  const outing = sail(WESTPORT, [15, 5, 10], [30, 10, 268], [60, 20, 260]);
  const retimed = (points) => points.map((point, minute) => ({ ...point, t: after(minute) }));
  const outAndBack = retimed([...outing, ...[...outing].reverse()]);

  test("runs from dock to dock, however seldom the plotter kept a point", async () => {
    for (const points of [outAndBack, outAndBack.filter((_, at) => at % 19 === 0)]) {
      // The chart is too coarse for the marina's basin.
      expect(lengthNm(points) - lengthNm(await trim(points))).toBeLessThan(0.3);
    }
  });

  test("leaves out the tow to the ramp and the drive home", async () => {
    const drive = sail({ lat: 46.86, lon: -123.95 }, [100, 45, 90]);
    const road = [...sail(WESTPORT, [5, 25, 180]), ...drive];
    const line = await trim(retimed([...[...road].reverse(), ...outAndBack, ...road]));
    expect(Math.abs(lengthNm(line) - lengthNm(outAndBack))).toBeLessThan(1.5);
    expect(segmentsOf(line)).toHaveLength(1);
    expect(await trim(drive)).toEqual([]);
  });
});

describe("a breakdown", () => {
  const water = (degrees, stints) => Array(stints).fill({ sst: fahrenheit(degrees) });
  const TRACK = trackThrough(MORNING, [...water(61, 18), ...water(63, 3), {}, {}, {}]);

  function barsOf(circumstance, tracks, catches, units = DEFAULT_UNITS) {
    const fishing: any = {
      stints: listStints(tracks, catches),
      catches: quickEntries({ catches }),
    };
    const { basis, bins } = breakDown(circumstance, fishing, units);
    return [basis, ...bins.map(({ label, fish, hours }) => `${label}: ${fish}/${hours}`)];
  }

  test("bins a fish with its hours, whatever its own snapshot says, and a gap in neither", () => {
    const catches = [
      caught(30, 6),
      caught(190, 4, { sst: fahrenheit(70) }),
      caught(230, 5, { sst: 17 }),
    ];
    expect(barsOf("sst", [TRACK], catches)).toEqual(["rate", "60–62 °F: 6/3", "62–64 °F: 4/0.5"]);
    expect(barsOf("sst", [TRACK], catches, METRIC)).toEqual([
      "rate",
      "16–17 °C: 6/3",
      "17–18 °C: 4/0.5",
    ]);
    expect(barsOf("hour", [TRACK], catches).at(-1)).toBe("09:00–10:00: 9/1");
  });

  test("takes no fish that has no fishing time behind it", () => {
    const justAfter = caught(243, 2);
    const catches = [
      caught(-1),
      justAfter,
      caught(246),
      { ...caught(60), isUntimed: true as const },
    ];
    expect(sumStints(listStints([TRACK], catches))).toEqual({ fish: 2, hours: 4 });
  });

  test("counts once the hours that two tracks share, with the water of the one that has it", () => {
    const plotters = trackThrough(MORNING - HOUR_MS, Array(18).fill({}));
    expect(sumStints(listStints([TRACK, plotters], [caught(30)]))).toEqual({ fish: 1, hours: 5 });
    expect(barsOf("sst", [TRACK, plotters], [caught(30)])[1]).toBe("60–62 °F: 1/3");
  });

  test("without a track counts fish by their snapshots, as shown, in round bins", () => {
    const catches = [
      caught(0, 2, { sst: fahrenheit(59.96), depthM: 503 * METERS_PER_FATHOM, tidePhase: "slack" }),
      caught(70),
    ];
    expect(barsOf("sst", [], catches)).toEqual(["count", "60–62 °F: 2/0"]);
    expect(barsOf("depthM", [], catches)).toEqual(["count", "500–1000 fm: 2/0"]);
    expect(barsOf("tidePhase", [], catches)).toEqual(["count", "Slack: 2/0"]);
    expect(barsOf("hour", [], catches)).toEqual(["count", "06:00–07:00: 2/0", "07:00–08:00: 1/0"]);
  });
});

describe("premium water that is rounded", () => {
  const waterOf = (value: number | null) => ({
    ...waterOfSnapshot(blankSnapshot(null, 0)),
    sst: 16.37,
    chlorophyll: value,
    breakDistanceKm: value,
  });

  test.each(["chlorophyll", "breakDistanceKm"] as const)(
    "tells the bin of its %s and no more",
    (name) => {
      const exact = range(1001).map((step) => waterOf(step / 100));
      const rounded = exact.map((water) => roundPremiumWater(water)[name]);
      const { count, indexOf } = binsOf(name, METRIC);
      expect(rounded.map(indexOf)).toEqual(exact.map((water) => indexOf(water[name])));
      expect(new Set(rounded).size).toBe(count);
    },
  );

  test("keeps its gaps and its free readings", () => {
    expect(roundPremiumWater(waterOf(null))).toEqual(waterOf(null));
  });
});
