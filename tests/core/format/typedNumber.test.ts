import { parseDecimal, typedNumberSchema } from "@core/format/typedNumber";

test.each([
  ["3,5", 3.5],
  ["3.5", 3.5],
  [" 12 ", 12],
  [",5", 0.5],
  ["7.", 7],
  ["0,125", 0.125],
  ["1.234", 1.234],
  ["1,234.5", 1234.5],
  ["1.234,5", 1234.5],
  ["1\u00A0234", 1234],
  ["1,234,567", 1234567],
  ["−2,5", -2.5],
])("%p is %p", (text, value) => {
  expect(parseDecimal(text)).toBe(value);
});

test.each(["", "abc", "1,2,3", "1.2.3", "1e3", "0x10", "3 5", "--1", "Infinity"])(
  "%p is refused",
  (text) => {
    expect(() => parseDecimal(text)).toThrow("Enter a number");
  },
);

test("a comma that could mean either is asked about", () => {
  expect(typedNumberSchema.safeParse("1,234").error.issues[0].message).toMatch(
    "Is that 1234 or 1.234?",
  );
});

test("a blank field has no number", () => {
  expect(typedNumberSchema.parse("  ")).toBeUndefined();
});
