import { DAY_MS, MINUTE_MS } from "@core/time";
import { coopsTides } from "@functions/conditions/feeds/coops";
import { loopbackFeed } from "@tests/support/marine";

jest.mock("firebase-functions/logger");

const feed = loopbackFeed();
const START = Date.UTC(2027, 2, 1);
const stamp = (time) => new Date(time).toISOString().slice(0, 16).replace("T", " ");
const predict = (hasCurve = true) =>
  coopsTides(feed.host()).predict(
    { id: "9441102", hasCurve },
    { start: START, end: START + 44 * DAY_MS },
  );

const LOW = { t: "2027-03-14 02:30", v: "-0.261", type: "L" };
const HIGH = { t: "2027-03-14 10:10", v: "2.301", type: "H" };
const HILO = { "interval=hilo": { predictions: [LOW, HIGH] } };

/** Like NOAA's, it runs to the end of the last day asked for. */
function curve(_response, { searchParams }) {
  const [first, last] = ["begin_date", "end_date"].map((name) =>
    Date.parse(searchParams.get(name).replace(/(....)(..)(..)/, "$1-$2-$3")),
  );
  const predictions = [];
  for (let time = first; time < last + DAY_MS; time += 15 * MINUTE_MS)
    predictions.push({ t: stamp(time), v: "1.5" });
  return { predictions };
}

test("reads highs, lows and a curve in UTC and meters above MLLW, a month at a time", async () => {
  feed.replies = { ...HILO, "interval=15": curve };
  const table = await predict();
  expect(table.extremes).toEqual([
    { kind: "low", time: Date.UTC(2027, 2, 14, 2, 30), heightM: -0.261 },
    { kind: "high", time: Date.UTC(2027, 2, 14, 10, 10), heightM: 2.301 },
  ]);
  expect(table.curve).toEqual({
    start: START,
    stepMs: 15 * MINUTE_MS,
    heightsM: Array(44 * 96).fill(1.5),
  });
  const common = { station: "9441102", datum: "MLLW", time_zone: "gmt", units: "metric" };
  expect(feed.asked.map(({ searchParams }) => Object.fromEntries(searchParams))).toMatchObject([
    { ...common, begin_date: "20270301", end_date: "20270413" },
    { ...common, begin_date: "20270301", end_date: "20270330" },
    { ...common, begin_date: "20270331", end_date: "20270413" },
  ]);
});

test("asks a subordinate station for no curve, and keeps the highs and lows of one that refuses", async () => {
  feed.replies = {
    ...HILO,
    "interval=15": { error: { message: "No Predictions data was found." } },
  };
  expect((await predict(false)).curve).toBeNull();
  expect(feed.asked).toHaveLength(1);
  expect(await predict()).toMatchObject({ extremes: { length: 2 }, curve: null });
});

test.each([
  ["an error sent with a 200", { error: { message: "No data was found." } }, "not-found"],
  ["no predictions", { predictions: [] }, "changed-contract"],
  ["an empty height", { predictions: [LOW, { ...HIGH, v: "" }] }, "changed-contract"],
  ["an impossible height", { predictions: [LOW, { ...HIGH, v: "9999" }] }, "changed-contract"],
  ["an unreadable time", { predictions: [LOW, { ...HIGH, t: "soon" }] }, "changed-contract"],
  ["rows out of order", { predictions: [HIGH, LOW] }, "changed-contract"],
])("refuses %s", async (_name, reply, cause) => {
  feed.replies = { datagetter: reply };
  await expect(predict()).rejects.toMatchObject({ cause });
});

test("refuses a curve with a hole, which would shift every later height", async () => {
  const holed = (response, url) => ({ predictions: curve(response, url).predictions.slice(0, -1) });
  feed.replies = { ...HILO, "interval=15": holed };
  await expect(predict()).rejects.toThrow("uneven");
});

describe("currents", () => {
  const row = (Time, Type, Velocity_Major) => ({
    Time: `2027-08-14 ${Time}`,
    Type,
    Velocity_Major,
  });
  const ROWS = [
    row("01:10", "flood", 102.9),
    row("04:02", "slack", -0.6),
    row("07:30", "ebb", -175),
  ];
  const start = Date.UTC(2027, 7, 14);
  function askWith(cp, units = "meters, cm/s") {
    feed.replies = { "interval=max_slack": { current_predictions: { units, cp } } };
    return coopsTides(feed.host()).predictCurrents("PCT1291", { start, end: start + 1 });
  }

  test("are read in UTC and knots, with a slack as exactly zero", async () => {
    expect(await askWith(ROWS)).toEqual([
      { time: Date.UTC(2027, 7, 14, 1, 10), knots: 2 },
      { time: Date.UTC(2027, 7, 14, 4, 2), knots: 0 },
      { time: Date.UTC(2027, 7, 14, 7, 30), knots: -3.4 },
    ]);
  });

  test("are refused in other units, or at an impossible speed", async () => {
    await expect(askWith(ROWS, "feet, knots")).rejects.toThrow("changed-contract");
    await expect(askWith([...ROWS, row("13:00", "flood", 9999)])).rejects.toThrow(
      "changed-contract",
    );
  });
});
