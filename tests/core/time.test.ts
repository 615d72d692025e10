import { HOUR_MS, hoursIn, spanContains } from "@core/time";

test("a span contains its start but not its end", () => {
  const span = { start: 10, end: 20 };
  expect([9, 10, 19, 20].filter((time) => spanContains(span, time))).toEqual([10, 19]);
});

test("a span's whole hours include both ends", () => {
  expect(hoursIn({ start: HOUR_MS, end: 2 * HOUR_MS })).toEqual([HOUR_MS, 2 * HOUR_MS]);
  expect(hoursIn({ start: HOUR_MS + 1, end: 2 * HOUR_MS - 1 })).toEqual([]);
  expect(hoursIn({ start: 5 * HOUR_MS, end: HOUR_MS })).toEqual([]);
});
