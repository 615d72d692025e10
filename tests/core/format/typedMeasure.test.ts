import { typedMeasureSchema } from "@core/format/typedMeasure";
import { DEFAULT_UNITS, displayUnit } from "@core/format/units";

const METRIC = { system: "metric", depth: "meters", temperature: "celsius" } as const;
const FIELD_UNITS = [DEFAULT_UNITS, METRIC].flatMap((units) =>
  (["lengthCm", "weightKg", "boatLengthM", "depthM", "fuelL", "speedKt"] as const).map((quantity) =>
    displayUnit(quantity, units),
  ),
);
const unitOf = (symbol) => FIELD_UNITS.find((unit) => unit.symbol === symbol);

test.each([
  ["28 1/2", 28.5, "in"],
  ["28-1/2", 28.5, "in"],
  ["28½", 28.5, "in"],
  ["28 ¾ inches", 28.75, "in"],
  ['28 1/2"', 28.5, "in"],
  ['32"', 32, "in"],
  ["32”", 32, "in"],
  ["32''", 32, "in"],
  ["32 In.", 32, "in"],
  ["4'6\"", 54, "in"],
  ["4’ 6", 54, "in"],
  ["4'-6 1/4\"", 54.25, "in"],
  ["127 cm", 50, "in"],
  ['32"', 81.28, "cm"],
  ["1,2 m", 120, "cm"],
  ["12 lb 8 oz", 12.5, "lb"],
  ["12lbs., 8oz.", 12.5, "lb"],
  ["12 pounds 8", 12.5, "lb"],
  ["25#", 25, "lb"],
  ["3/4", 0.75, "lb"],
  ["40 oz", 2.5, "lb"],
  ["22,5", 22.5, "lb"],
  ["12 lb 8 oz", 5.6699, "kg"],
  ["3 kg 250 g", 3.25, "kg"],
  ["24 ft 6 in", 24.5, "ft"],
  ["20 fathoms", 120, "ft"],
  ["1 200 ft", 200, "fm"],
  ["9.5 gph", 9.5, "gal"],
  ["9 gal/h", 9, "gal"],
  ["10 gallons", 37.8541, "L"],
  ["22 kts", 22, "kt"],
  ["30 mph", 26.0693, "kt"],
])("%s is %d %s", (text, value, symbol) => {
  const unit = unitOf(symbol);
  expect(unit.fromStored(typedMeasureSchema(unit).parse(text))).toBeCloseTo(value, 3);
});

test.each([
  ["12 lb", "in", "Enter a length, such as 12.5 in"],
  ["3 hands", "in", "Enter a length, such as 12.5 in"],
  ["3 kg 5", "kg", "Enter a weight, such as 12.5 kg"],
  ["281/2", "in", "Write a fraction as in 28 1/2"],
  ["1/0", "in", "Write a fraction as in 28 1/2"],
  ['28" 30"', "in", "Enter one measurement"],
  ["10 lb - 12 lb", "lb", "Enter one measurement"],
  ["12 lb 20", "lb", "Enter one measurement"],
  ["10-12", "lb", "Enter a number"],
  ["12 8", "lb", "Enter a number"],
  ["lb", "lb", "Enter a number"],
  ["about 12", "lb", "Enter a number"],
  ["1,234 g", "kg", "Is that 1234 or 1.234?"],
  ["1 ".repeat(30), "lb", "Use at most 40 characters"],
])("%s is refused as a number of %s", (text, symbol, message) => {
  const { error } = typedMeasureSchema(unitOf(symbol)).safeParse(text);
  expect(error.issues[0].message).toMatch(message);
});

test("a blank field has no measure", () => {
  expect(typedMeasureSchema(unitOf("in")).parse(" ")).toBeUndefined();
});
