import { typedClockSchema, typedDaySchema } from "@core/format/typedTime";

test.each([
  "Aug 4, 2027",
  " aug. 4 2027",
  "August 4, 2027",
  "4 Aug 2027",
  "2027-08-04",
  "8/4/27",
  "8/4/2027",
])("%p is a day", (text) => expect(typedDaySchema.parse(text)).toBe("2027-08-04"));

test.each([
  ["6:30", "06:30"],
  ["1830", "18:30"],
  ["6:30 PM", "18:30"],
  ["6am", "06:00"],
])("%p is %p", (text, clock) => expect(typedClockSchema.parse(text)).toBe(clock));

test("a day or time that does not exist is refused", () => {
  expect(typedDaySchema.safeParse("Feb 30, 2027").success).toBe(false);
  expect(typedClockSchema.safeParse("25:00").success).toBe(false);
});
