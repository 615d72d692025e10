import { describeColors, rangeText, rangeTextSchema } from "@/myWater/rangeForm";
import { DEFAULT_UNITS } from "@core/format/units";
import { OWN_FACTOR_IDS, OWN_RANGE_LIMITS } from "@core/species";

test.each([
  ["58", "", "high", "Enter both ends, or neither"],
  ["62", "58", "high", "Enter more than From"],
  ["14", "62", "low", "Enter 32 to 95"],
  ["warm", "62", "low", "Enter a number, such as 12.5"],
])("%j to %j °F is refused at its %s end", (low, high, end, message) => {
  const { error } = rangeTextSchema("temperature", DEFAULT_UNITS).safeParse({ low, high });
  expect(error.issues).toMatchObject([{ path: [end], message }]);
});

test.each(OWN_FACTOR_IDS)("the widest %s range survives the form", (id) => {
  const text = rangeText(id, OWN_RANGE_LIMITS[id], DEFAULT_UNITS);
  expect(rangeTextSchema(id, DEFAULT_UNITS).parse(text)).toEqual(OWN_RANGE_LIMITS[id]);
});

test("a range of chlorophyll is named by its colors", () => {
  expect(describeColors({ low: 0.1, high: 0.4 })).toBe("blue");
  expect(describeColors({ low: 0.4, high: 3 })).toBe("blue-green to green");
});
