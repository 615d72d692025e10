import { readMarks } from "@core/exchange";
import { DEFAULT_UNITS } from "@core/format/units";
import { distanceNm } from "@core/geo";
import { parsePosition } from "@core/position";
import { floatPlanDetailsSchema, MAX_PEOPLE, NO_FLOAT_PLAN_DETAILS } from "@core/records/floatPlan";
import { plotterName, stopsAsText, tripGpx } from "@core/trips/planner";
import { floatPlan, floatPlanOmissions } from "@core/trips/planner/floatPlan";
import { FLOAT_PLAN_DETAILS } from "@tests/support/floatPlan";
import { BOAT } from "@tests/support/planning";

const at = (clock) => Date.parse(`2027-08-21T${clock}-07:00`);
const ENTRANCE = { lat: 46.915, lon: -124.21 };
const BEND = { lat: 46.8, lon: -124.4 };
const STOPS = [
  {
    lat: 46.5,
    lon: -125.05,
    label: "Color edge",
    reason: "Bait.",
    depthM: 1829,
    arrival: at("08:10"),
  },
  {
    lat: 46.4321,
    lon: -124.9876,
    label: "Dad’s <hole>",
    reason: "",
    depthM: null,
    arrival: at("11:30"),
  },
];
const trip: any = {
  speciesIds: ["albacore"],
  originPortId: "westport-wa",
  departure: at("05:30"),
  runHome: { end: at("23:15") },
  stops: STOPS,
  route: [ENTRANCE, BEND, ...STOPS.map(({ lat, lon }) => ({ lat, lon })), ENTRANCE],
};

test("every name on the plotter is short and dated, and one place has one name", async () => {
  const { waypoints, routes } = await readMarks("trip.gpx", tripGpx(trip));
  expect(waypoints).toMatchObject([
    { name: "0821-1", note: "Color edge. Bait.", lat: 46.5 },
    { name: "0821-2", note: "Dad’s <hole>." },
  ]);
  expect(routes).toMatchObject([
    { name: "0821", note: expect.stringMatching(/Not for navigation/) },
  ]);
  expect(routes[0].points.map(({ name }) => name).join(" ")).toBe(
    "0821R1 0821R2 0821-1 0821-2 0821R1",
  );
});

test("a name takes the port's date, though Greenwich is a day on", () => {
  expect(plotterName({ ...trip, departure: at("23:00") }, 0)).toBe("0821-1");
});

test("a buddy boat gets each stop by its plotter name, with a position that reads back", () => {
  const [head, ...rest] = stopsAsText(trip, DEFAULT_UNITS).split("\n\n");
  expect(head).toBe("Albacore from Westport\nSat, Aug 21, 2027, leaving 05:30");
  expect(rest.pop()).toContain("Not for navigation");
  const stops = rest.map((stop) => stop.split("\n"));
  expect(stops.map(([about]) => about)).toEqual([
    "0821-1 Color edge, 1000 fm, about 08:10",
    "0821-2 Dad’s <hole>, about 11:30",
  ]);
  stops.forEach(([, position], index) =>
    expect(distanceNm(parsePosition(position), STOPS[index])).toBeLessThan(0.01),
  );
});

describe("the float plan", () => {
  test("gives rescuers the times, the people aboard, the boat, its radios and the vehicle", () => {
    const text = floatPlan(trip, BOAT, FLOAT_PLAN_DETAILS, DEFAULT_UNITS);
    expect(text).toContain("Leaving Westport, WA: 05:30 PDT, Sat, Aug 21, 2027");
    expect(text).toMatch(/Due back: 23:15 PDT, Sat.*by 01:15 PDT, Sun, Aug 22.*Coast Guard/s);
    expect(text).toContain(
      "2 people aboard:\n- Ingrid Halvorsen, 360-555-0142, 61, takes insulin\n- Tobias Okafor\n",
    );
    expect(text).not.toContain("Marisol");
    expect(text).toContain("Boat: Reel Time, 26 ft, Silver Duckworth");
    const { people: _, ...texts } = FLOAT_PLAN_DETAILS;
    for (const entered of Object.values(texts)) expect(text).toContain(entered);
    expect(text).toContain("1. 46°30.00′N 125°03.00′W at about 08:10");
    expect(floatPlanOmissions(FLOAT_PLAN_DETAILS)).toEqual([]);
  });

  test.each([
    ["venice-la", /07:30 CDT.*call 911, ask for the Coast Guard/s],
    ["tofino-bc", /rescue center in Victoria at 1-800-567-5111/],
    ["cabo-san-lucas-bcs", /Mexican Navy at 800 627 4621/],
  ])("from %s names the local time and rescuers", (originPortId, words) => {
    const plan = { ...trip, originPortId };
    expect(floatPlan(plan, null, NO_FLOAT_PLAN_DETAILS, DEFAULT_UNITS)).toMatch(words);
  });

  test("says nothing of what was left blank, and lists it for the skipper", () => {
    const text = floatPlan(trip, null, NO_FLOAT_PLAN_DETAILS, DEFAULT_UNITS);
    expect(text).not.toMatch(/aboard|Boat|Beacon|vehicle|\n\n\n/);
    expect(floatPlanOmissions(NO_FLOAT_PLAN_DETAILS)).toHaveLength(5);
    const people = FLOAT_PLAN_DETAILS.people.slice(1);
    expect(floatPlanOmissions({ ...FLOAT_PLAN_DETAILS, people })).toEqual(["a phone number"]);
  });

  const [skipper] = FLOAT_PLAN_DETAILS.people;
  test.each([
    [{ people: [{ ...skipper, phone: "+52 (646) 555 01 42" }], mmsi: "338 123 456" }, undefined],
    [{ people: [{ ...skipper, phone: "555" }] }, "Enter the whole number"],
    [{ people: [{ ...skipper, name: " " }] }, "Enter a name"],
    [{ mmsi: "33812345" }, "An MMSI has nine digits"],
    [{ radio: "x".repeat(201) }, "Use at most 200 characters"],
    [{ people: Array(MAX_PEOPLE + 1).fill(skipper) }, expect.stringContaining("20")],
  ])("checks its details (case %#)", (changes, message) => {
    const { error } = floatPlanDetailsSchema.safeParse({ ...FLOAT_PLAN_DETAILS, ...changes });
    expect(error?.issues[0].message).toEqual(message);
  });
});
