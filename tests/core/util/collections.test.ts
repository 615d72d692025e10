import { listOfKnown } from "@core/util/collections";
import { z } from "zod";

const fishSchema = listOfKnown(
  z.object({ kind: z.enum(["coho", "halibut"]), count: z.number().default(1) }),
);

test("newer server: a list keeps the entries that it knows, in order", () => {
  const sent = [
    { kind: "halibut", count: 2 },
    { kind: "opah" },
    null,
    { kind: "coho", tag: "new" },
  ];
  expect(fishSchema.parse(sent)).toEqual([
    { kind: "halibut", count: 2 },
    { kind: "coho", count: 1 },
  ]);
});

test("what is not a list is still refused", () => {
  expect(fishSchema.safeParse({ kind: "coho" }).success).toBe(false);
  expect(fishSchema.safeParse(undefined).success).toBe(false);
});
