import { tidalCurrentAt } from "@core/conditions/tides";
import { KNOTS_PER_MPS } from "@core/geo";
import { DAY_MS, MINUTE_MS } from "@core/time";
import { coopsTides } from "@functions/conditions/feeds/coops";
import { neapsTides } from "@functions/conditions/feeds/harmonics";
import { loopbackFeed } from "@tests/support/marine";
import { recording } from "@tests/support/recordings";
import { minBy, partition } from "es-toolkit/array";
import { readFileSync } from "node:fs";

const feed = loopbackFeed();
const read = (name) => readFileSync(recording(`feeds-more/coops/${name}.json`), "utf8");

function askNoaa(reply) {
  feed.replies["product=currents_predictions"] = reply;
  return coopsTides(feed.host()).predictCurrents("NYH1927", { start: 0, end: DAY_MS });
}
const weekAt = (station) => askNoaa(read(`${station}-max-slack-2026-11-08`));

function extracted(name) {
  const file = JSON.parse(read(`currents-golden-${name}`));
  return (file.stations ?? [file]).map(({ id, station, events }) => ({
    id: id ?? station,
    events: events.map(({ time, speed }) => ({ time: Date.parse(time), knots: speed })),
  }));
}

/** How far the harmonics lie from each of NOAA's slacks, in minutes, and maximums, in knots. */
async function measureErrors(stations) {
  const errors = { slacks: [], maximums: [] };
  for (const { id, events } of stations) {
    const span = { start: events[0].time - DAY_MS, end: events.at(-1).time + DAY_MS };
    const [slacks, maximums] = partition(
      await neapsTides.predictCurrents(id, span),
      ({ knots }) => knots === 0,
    );
    for (const { time, knots } of events) {
      const ours = minBy(knots === 0 ? slacks : maximums, (event) => Math.abs(event.time - time));
      if (knots === 0) errors.slacks.push(Math.abs(ours.time - time) / MINUTE_MS);
      else errors.maximums.push(Math.abs(ours.knots - knots));
    }
  }
  return errors;
}

function expectAgreement({ slacks, maximums }) {
  expect(Math.min(slacks.length, maximums.length)).toBeGreaterThan(100);
  expect(slacks.filter((minutes) => minutes <= 15).length / slacks.length).toBeGreaterThanOrEqual(
    0.9,
  );
  expect(Math.max(...maximums)).toBeLessThanOrEqual(0.3);
}

test("bar current: at harmonic stations, 90% of slacks are within 15 minutes and every maximum within 0.3 kt", async () => {
  const stations = [
    ...extracted("harmonic"),
    ...extracted("home"),
    { id: "NYH1927", events: await weekAt("NYH1927-bin13") },
    { id: "n03020@7", events: await weekAt("n03020-bin7") },
  ];
  expectAgreement(await measureErrors(stations));
});

test("bar current: subordinate stations agree as closely", async () => {
  const stations = [
    ...extracted("sub-batch"),
    { id: "ACT3646", events: await weekAt("ACT3646-bin1") },
  ];
  expectAgreement(await measureErrors(stations));
});

test("bar current: a curve drawn through NOAA's events follows NOAA's own", async () => {
  const table: any = { events: await weekAt("NYH1927-bin13") };
  const curve = JSON.parse(read("NYH1927-bin13-currents-predictions-6min-2026-11-08"));
  const errors = curve.current_predictions.cp.flatMap(({ Time, Velocity_Major }) => {
    const knots = tidalCurrentAt(table, Date.parse(`${Time}Z`));
    return knots === null ? [] : knots - (Velocity_Major / 100) * KNOTS_PER_MPS;
  });
  expect(errors.length).toBeGreaterThan(1500);
  expect(Math.hypot(...errors) / Math.sqrt(errors.length)).toBeLessThan(0.2);
});

test("a refused request for currents fails with NOAA's own reason", async () => {
  const refuse = (response) => void response.writeHead(400).end(read("error-bad-bin"));
  await expect(askNoaa(refuse)).rejects.toThrow("Available bin number");
});
