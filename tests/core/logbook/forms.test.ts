import { DEFAULT_UNITS } from "@core/format/units";
import {
  catchDetailsSchema,
  catchTexts,
  editedFields,
  timeAndPlaceSchema,
  timeAndPlaceTexts,
} from "@core/logbook";
import { HOUR_MS } from "@core/time";
import { catchOf, MORNING, SPOT } from "@tests/support/memorySync";

const METRIC = { system: "metric", depth: "meters", temperature: "celsius" } as const;
const read = (typed, units = DEFAULT_UNITS) =>
  catchDetailsSchema(units).safeParse({ ...catchTexts(catchOf() as any, units), ...typed });

test("values are typed in the user's units and stored in the record's", () => {
  expect(read({ weightKg: "3,5" }, METRIC).data.weightKg).toBe(3.5);
  expect(
    read({ weightKg: "22", lengthCm: "30", depthM: "100", lure: " Clone ", note: " " }).data,
  ).toEqual({
    count: 1,
    weightKg: expect.closeTo(9.979),
    lengthCm: expect.closeTo(76.2),
    depthM: expect.closeTo(30.48),
    lure: "Clone",
  });
});

test("every size field takes fractions and units", () => {
  expect(read({ lengthCm: "28 1/2", weightKg: "12 lb 8 oz", depthM: "10 fm" }).data).toMatchObject({
    lengthCm: expect.closeTo(72.39),
    weightKg: expect.closeTo(5.67),
    depthM: expect.closeTo(18.29),
  });
});

test.each([
  [{ count: "0" }, "Enter a whole number from 1 to 999"],
  [{ count: "" }, "Enter a whole number from 1 to 999"],
  [{ count: "1.5" }, "Enter a whole number from 1 to 999"],
  [{ lengthCm: "0.9" }, "Enter 1 to 400 cm"],
  [{ lengthCm: "401" }, "Enter 1 to 400 cm"],
  [{ weightKg: "-1" }, "Enter 0 to 300 kg"],
  [{ weightKg: "300.1" }, "Enter 0 to 300 kg"],
  [{ note: "x".repeat(2001) }, "Use at most 2000 characters"],
])("case %# is refused with its limit", (typed, message) => {
  expect(read(typed, METRIC).error.issues).toMatchObject([{ message, path: Object.keys(typed) }]);
});

test("the limits that a message names in other units are themselves allowed", () => {
  expect(read({ lengthCm: "200" }).error.issues[0].message).toBe("Enter 0.4 to 157.4 in");
  expect(read({ lengthCm: "157.4" }).success).toBe(true);
  expect(read({ lengthCm: "0.4" }).success).toBe(true);
});

test("only what was changed is saved, so rounding never creeps into the rest", () => {
  const before = catchTexts(catchOf({ weightKg: 10, lure: "Clone" }) as any, DEFAULT_UNITS);
  const after = { ...before, count: "2", lure: "" };
  expect(editedFields(read(after).data, before, after)).toStrictEqual({
    count: 2,
    lure: undefined,
  });
});

describe("time and place", () => {
  const original = { lat: 46.723456, lon: -124.954321, time: MORNING + 12_345 };
  const texts = timeAndPlaceTexts(original);
  const edit = (typed) =>
    timeAndPlaceSchema(original, MORNING + HOUR_MS, SPOT).safeParse({ ...texts, ...typed });

  test("keep their exact values until they are changed", () => {
    expect(texts).toMatchObject({ day: "Aug 14, 2027", clock: "06:00" });
    expect(edit({ clock: "6 am" }).data).toEqual(original);
    expect(edit({ clock: "5:00" }).data).toEqual({ ...original, time: MORNING - HOUR_MS });
    expect(edit({ position: "46 30N 124 30W" }).data).toEqual({
      ...original,
      lat: 46.5,
      lon: -124.5,
    });
  });

  test.each([
    ["46.7, 124.6", { lat: 46.7, lon: -124.6 }],
    ["46 54 x 124 45", { lat: 46.9, lon: -124.75 }],
  ])("%s takes the boat's hemisphere, and so keeps its day", (position, point) => {
    expect(edit({ position, clock: "05:00" }).data).toEqual({ ...point, time: MORNING - HOUR_MS });
  });

  test("name the field that is wrong", () => {
    expect(edit({ clock: "09:00" }).error.issues).toMatchObject([
      { path: ["clock"], message: "That is in the future" },
    ]);
    expect(edit({ position: "the usual" }).error.issues).toMatchObject([{ path: ["position"] }]);
  });
});
