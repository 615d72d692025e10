import { HOUR_MS, hoursIn, offsetAt, spanContains } from "@core/time";

test("a span contains its start but not its end", () => {
  const span = { start: 10, end: 20 };
  expect([9, 10, 19, 20].filter((time) => spanContains(span, time))).toEqual([10, 19]);
});

test("a span's whole hours include both ends", () => {
  expect(hoursIn({ start: HOUR_MS, end: 2 * HOUR_MS })).toEqual([HOUR_MS, 2 * HOUR_MS]);
  expect(hoursIn({ start: HOUR_MS + 1, end: 2 * HOUR_MS - 1 })).toEqual([]);
  expect(hoursIn({ start: 5 * HOUR_MS, end: HOUR_MS })).toEqual([]);
});

test.each([
  ["America/Los_Angeles", Date.UTC(2027, 2, 14, 10), -480, -420],
  ["America/Los_Angeles", Date.UTC(2027, 10, 7, 9), -420, -480],
  ["America/St_Johns", Date.UTC(2010, 2, 14, 3, 31), -210, -150],
])("the offset in %s changes at the instant that its clocks do", (zone, change, before, after) => {
  const times = [-200 * HOUR_MS, -1, 0, 200 * HOUR_MS].map((ms) => change + ms);
  expect(times.map((time) => offsetAt(time, zone))).toEqual([before, before, after, after]);
});
