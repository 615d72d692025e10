import { extremesIn, tideAt, type TideTable } from "@core/conditions/tides";
import { HOUR_MS, localDay, PACIFIC_ZONE } from "@core/time";

const at = (hours) => Date.UTC(2027, 7, 14) + hours * HOUR_MS;
const table: TideTable = {
  source: "Test",
  fetchedAt: at(0),
  extremes: [
    { kind: "high", time: at(0), heightM: 3 },
    { kind: "low", time: at(6), heightM: -1 },
    { kind: "high", time: at(12), heightM: 2 },
    { kind: "low", time: at(18), heightM: 1 },
  ],
  curve: null,
};

test("a station's own curve gives the height, between its points too", () => {
  const curved = { ...table, curve: { start: at(0), stepMs: HOUR_MS, heightsM: [3, 2.8, 2.2] } };
  expect(tideAt(curved, at(2))).toEqual({ heightM: 2.2, phase: "falling", isEstimated: false });
  expect(tideAt(curved, at(1.5)).heightM).toBeCloseTo(2.5);
  expect(tideAt(curved, at(2.1))).toBeNull();
});

test("highs and lows alone give an estimate that follows the rule of twelfths", () => {
  [0, 1, 3, 6, 9, 11, 12].forEach((twelfths, hour) => {
    const { heightM, isEstimated } = tideAt(table, at(hour));
    expect(Math.abs(heightM - (3 - (4 * twelfths) / 12))).toBeLessThan(0.07);
    expect(isEstimated).toBe(true);
  });
});

test("the tide is slack for half an hour either side of a turn", () => {
  const phases = [5.4, 5.6, 6, 6.4, 6.6].map((hours) => tideAt(table, at(hours)).phase);
  expect(phases).toEqual(["falling", "slack", "slack", "slack", "rising"]);
});

test("there is no tide outside the table", () => {
  expect([tideAt(table, at(0) - 1), tideAt(table, at(18) + 1)]).toEqual([null, null]);
  expect(tideAt({ ...table, extremes: [] }, at(0))).toBeNull();
});

test.each([
  ["2027-03-14", ["14T07:59", "14T08:00", "15T06:59", "15T07:00"]],
  ["2027-11-07", ["07T06:59", "07T07:00", "08T07:59", "08T08:00"]],
])("%s, when the clocks change, has the highs from its midnight to the next", (date, stamps) => {
  const times = stamps.map((stamp) => Date.parse(`${date.slice(0, 8)}${stamp}Z`));
  const extremes = times.map((time) => ({ kind: "high" as const, time, heightM: 2 }));
  const day = localDay(Date.parse(`${date}T20:00Z`), PACIFIC_ZONE);
  expect(extremesIn({ ...table, extremes }, day)).toEqual(extremes.slice(1, 3));
});
