import {
  compassPoint,
  formatBearing,
  formatPosition,
  formatRangeAndBearing,
} from "@core/format/navigation";
import { DEFAULT_UNITS, displayUnit, formatMeasure } from "@core/format/units";
import { formatAge, formatDayAndClock, HOUR_MS, localDay, PACIFIC_ZONE } from "@core/time";

const METRIC = { system: "metric", depth: "meters", temperature: "celsius" } as const;

test.each([
  ["temperatureC", 17.67, "63.8 °F", "17.7 °C"],
  ["depthM", 1500, "820 fm", "1500 m"],
  ["tideM", -0.25, "−0.8 ft", "−0.25 m"],
  ["tideM", -0.001, "0.0 ft", "0.00 m"],
  ["weightKg", 10, "22.0 lb", "10.0 kg"],
  ["shortDistanceKm", 4.63, "2.5 nm", "2.5 nm"],
  ["waveM", null, "—", "—"],
] as const)("%s %s reads %s or %s", (quantity, value, imperial, metric) => {
  expect(formatMeasure(quantity, value, DEFAULT_UNITS)).toBe(imperial);
  expect(formatMeasure(quantity, value, METRIC)).toBe(metric);
});

test("a typed value converts back to the stored unit", () => {
  expect(displayUnit("temperatureC", DEFAULT_UNITS).toStored(59)).toBeCloseTo(15);
});

test("positions, ranges and bearings read as on a plotter", () => {
  expect(formatPosition({ lat: 46.5, lon: -125.05 })).toBe("46°30.00′N 125°03.00′W");
  expect(formatPosition({ lat: -0.5, lon: 123.99999 })).toBe("0°30.00′S 124°00.00′E");
  expect(formatRangeAndBearing({ lat: 46, lon: -125 }, { lat: 45, lon: -125 })).toBe(
    "60 nm · 180° T",
  );
  expect([
    formatBearing(359.7, { lat: 46, lon: -125 }, { north: "true" }),
    compassPoint(355),
    compassPoint(315),
  ]).toEqual(["000° T", "N", "NW"]);
});

test("a magnetic bearing takes off the variation, which is about 15° east off Washington", () => {
  const compass = { north: "magnetic", time: Date.UTC(2025, 6) } as const;
  const place = { lat: 46.9, lon: -124.2 };
  expect([253, 5].map((bearing) => formatBearing(bearing, place, compass))).toEqual([
    "238° M",
    "350° M",
  ]);
});

test("times show in the place's zone", () => {
  expect(formatDayAndClock(Date.UTC(2027, 7, 15, 2), PACIFIC_ZONE)).toBe("Sat 19:00");
  expect([0.5, 33, 120].map((hours) => formatAge(hours * HOUR_MS))).toEqual([
    "30 min",
    "33 h",
    "5 days",
  ]);
});

test.each([
  [Date.UTC(2027, 2, 14, 20), 23],
  [Date.UTC(2027, 10, 7, 20), 25],
])("the local day around %d lasts %d hours", (time, hours) => {
  const { start, end } = localDay(time, PACIFIC_ZONE);
  expect(end - start).toBe(hours * HOUR_MS);
});
