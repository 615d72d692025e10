import { exampleRequest } from "@core/trips/planner";

test("the example of a request names the skipper's port and a fish of its coast", () => {
  expect(["westport-wa", "sitka-ak"].map(exampleRequest)).toEqual([
    "tuna out of Westport tomorrow at 5",
    "halibut out of Sitka tomorrow at 5",
  ]);
});
