import { DEFAULT_UNITS } from "@core/format/units";
import { caughtSpecies, whatWorked } from "@core/logbook";
import { catchOf, momentOf, MORNING } from "@tests/support/memorySync";

const caught = (fields, readings): any => catchOf({ ...momentOf(MORNING, readings), ...fields });

test("what worked ranks by fish, not by entries", () => {
  const single = caught({ speciesId: "coho", lure: "Spoon" }, { sst: 15.8, tidePhase: "rising" });
  const school = caught(
    { speciesId: "albacore", lure: "Clone", count: 6 },
    { sst: 16.3, tidePhase: "slack" },
  );
  const catches = [single, single, school];
  const charts = whatWorked(catches, DEFAULT_UNITS).map(({ title, bars }) => [
    title,
    bars.map(({ label, count }) => `${label}: ${count}`),
  ]);
  expect(Object.fromEntries(charts)).toMatchObject({
    "Water temperature": ["60–61 °F: 2", "61–62 °F: 6"],
    Tide: ["Rising: 2", "Slack: 6", "Falling: 0"],
    Lure: ["Clone: 6", "Spoon: 2"],
  });
  expect(caughtSpecies(catches)).toEqual(["albacore", "coho"]);
});
