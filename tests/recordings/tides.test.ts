import { tideAt } from "@core/conditions/tides";
import { DAY_MS, HOUR_MS } from "@core/time";
import { coopsTides } from "@functions/conditions/feeds/coops";
import { loopbackFeed } from "@tests/support/marine";
import { recording } from "@tests/support/recordings";
import { execFile } from "node:child_process";
import { readFileSync } from "node:fs";
import { promisify } from "node:util";

jest.mock("firebase-functions/logger");

const feed = loopbackFeed();
const read = (name) => readFileSync(recording(name), "utf8");
const coops = (name) => read(`feeds/coops/${name}`);
const predict = (hasCurve) =>
  coopsTides(feed.host()).predict({ id: BATTERY, hasCurve }, { start: 0, end: DAY_MS });

const BATTERY = "8518750";
const BATTERY_CURVE = coops("6min-8518750-metric.json");
const HILO = {
  [BATTERY]: coops("hilo-8518750-metric.json"),
  8518919: coops("hilo-8518919-subordinate.json"),
  ...Object.fromEntries(
    JSON.parse(read("almanac/noaa-hilo-wa-or-ca.json")).stations.map(({ id, predictions }) => [
      id,
      JSON.stringify({ predictions }),
    ]),
  ),
};

function rowsOf(reply) {
  return JSON.parse(reply).predictions.map(({ t, v, type }) => {
    const [year, month, ...rest] = t.split(/\D/).map(Number);
    return {
      kind: { H: "high", L: "low" }[type],
      time: Date.UTC(year, month - 1, ...rest),
      heightM: Number(v),
    };
  });
}

test.each([
  ["America/Los_Angeles", 480],
  ["America/New_York", 300],
  ["Pacific/Auckland", -780],
])("NOAA's tides for 434 stations read exactly on a device in %s", async (TZ, offset) => {
  feed.replies = {
    "interval=hilo": (_response, { searchParams }) => HILO[searchParams.get("station")],
    datagetter: BATTERY_CURVE,
  };
  const stations = Object.keys(HILO).map((id) => (id === BATTERY ? `${id}+curve` : id));
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [
      "--import",
      "tsx",
      require.resolve("@tests/support/printTides"),
      feed.url,
      "2026-11-29",
      ...stations,
    ],
    { env: { ...process.env, TZ } },
  );
  const { offsetMinutes, tables } = JSON.parse(stdout);

  expect([offsetMinutes, stations.length]).toEqual([offset, 434]);
  expect(feed.asked[0].search).toContain("begin_date=20261129&end_date=20261129");
  for (const [id, reply] of Object.entries(HILO)) {
    const extremes = rowsOf(reply);
    const shown = extremes
      .map(({ time }) => new Date(time - 8 * HOUR_MS).toISOString())
      .filter((pacific) => pacific.startsWith("2026-11-29"))
      .map((pacific) => pacific.slice(11, 16));
    expect(tables[id]).toMatchObject({ extremes, shown });
  }
  const { start, stepMs, heightsM } = tables[BATTERY].curve;
  expect(heightsM.map((heightM, index) => ({ time: start + index * stepMs, heightM }))).toEqual(
    rowsOf(BATTERY_CURVE),
  );
});

test("a curve estimated from highs and lows stays within 20 cm of NOAA's own", async () => {
  feed.replies.datagetter = HILO[BATTERY];
  const table: any = await predict(false);
  const errors = rowsOf(BATTERY_CURVE).flatMap(({ time, heightM }) => {
    const level = tideAt(table, time);
    return level ? Math.abs(level.heightM - heightM) : [];
  });
  expect(errors.length).toBeGreaterThan(1500);
  expect(Math.max(...errors)).toBeLessThan(0.2);
});

test.each([
  ["error-200-subordinate.json", "No Predictions data was found"],
  ["error-200-no-data.json", "No data was found"],
  ["error-400-no-datum.json", "Wrong Datum"],
  ["error-400-range.json", "Range Limit Exceeded"],
  ["error-400-no-product.txt", "Wrong Product"],
])("%s fails with NOAA's own reason", async (name, reason) => {
  const status = Number(name.split("-")[1]);
  feed.replies.datagetter = (response) => void response.writeHead(status).end(coops(name));
  await expect(predict(false)).rejects.toThrow(reason);
});
