import { boatText, boatTextSchema } from "@/trips/boatForm";
import { DEFAULT_UNITS } from "@core/format/units";

const TYPED = {
  name: " Reel Time ",
  lengthM: "26",
  cruiseKt: " 22 ",
  cruiseLPerHour: "11,5",
  trollLPerHour: "1.5",
  tankL: "140",
  windLimitKt: "18",
  seaLimitM: "8",
  ebbLimitKt: "",
};
const read = (changes = {}) => boatTextSchema(DEFAULT_UNITS).safeParse({ ...TYPED, ...changes });

test("a boat is typed in the user's units, stored in metric and shown as it was typed", () => {
  const boat = read().data;
  expect(boat).toMatchObject({ name: "Reel Time", cruiseKt: 22, tankL: expect.closeTo(529.96) });
  expect(boatText(boat, DEFAULT_UNITS)).toMatchObject({ cruiseLPerHour: "11.5", lengthM: "26" });
  expect(boatText(boat, { ...DEFAULT_UNITS, system: "metric" }).seaLimitM).toBe("2.44");
});

test.each([
  ["", /Enter a number/],
  ["fast", /Enter a number/],
  ["0", /too small/],
  ["220", /too large/],
])("a cruise speed of %j is refused beside its field", (cruiseKt, message) => {
  expect(read({ cruiseKt }).error.issues).toMatchObject([
    { path: ["cruiseKt"], message: expect.stringMatching(message) },
  ]);
});

test("the ebb limit may be left empty or be zero, but not beyond any ebb", () => {
  const limits = ["", "0", "2.5"].map((ebbLimitKt) => read({ ebbLimitKt }).data.ebbLimitKt);
  expect(limits).toEqual([undefined, 0, 2.5]);
  expect(read({ ebbLimitKt: "25" }).success).toBe(false);
});
