import {
  crossesItself,
  formatArea,
  nextName,
  searchMarks,
  sortMarks,
  waypointFormSchema,
  waypointsIn,
  withCornerInserted,
  zonesIn,
} from "@core/saved";
import { sum } from "es-toolkit/math";

const VIEW = {
  bounds: { south: 46, west: -125, north: 47.5, east: -124 },
  width: 390,
  height: 800,
};
const waypoint = (name, fields = {}): any => ({
  id: name,
  name,
  lat: 46.5,
  lon: -124.5,
  createdAt: 0,
  ...fields,
});
const names = (marks) => marks.map(({ record }) => record.name);

test("a waypoint moves only when its position is retyped", () => {
  const exact = { lat: 46.905041, lon: -124.753377 };
  const read = (position) =>
    waypointFormSchema(exact, exact).parse({ name: " A ", color: "red", note: " ", position });
  expect(read("46°54.30′N 124°45.20′W ")).toEqual({ name: "A", color: "red", position: exact });
  expect(read("46 30 124 30").position).toEqual({ lat: 46.5, lon: -124.5 });
});

test("a new name follows the highest number in use", () => {
  expect(nextName("Zone", [])).toBe("Zone 1");
  expect(
    nextName(
      "Waypoint",
      ["Waypoint 9", "Waypoint 2", "Reef 40"].map((name) => ({ name })),
    ),
  ).toBe("Waypoint 10");
});

test("the list sorts and searches as people expect", () => {
  const marks = [
    waypoint("reef 10", { createdAt: 2, lat: 46.9 }),
    waypoint("Reef 2", { createdAt: 1, lon: -124.4, note: "Lings at the café" }),
    waypoint("Al’s hole", { createdAt: 1, lat: 46.6 }),
  ].map((record) => ({ kind: "waypoints" as const, record }));
  const sorted = (order) => names(sortMarks(marks, order, { lat: 46.5, lon: -124.5 }));
  expect(sorted("name")).toEqual(["Al’s hole", "Reef 2", "reef 10"]);
  expect(sorted("newest")).toEqual(["reef 10", "Al’s hole", "Reef 2"]);
  expect(sorted("nearest")).toEqual(["Reef 2", "Al’s hole", "reef 10"]);
  expect(names(searchMarks(marks, " CAFE  reef"))).toEqual(["Reef 2"]);
  expect(names(searchMarks(marks, "al's"))).toEqual(["Al’s hole"]);
});

test("an outline has an area, takes a corner into its nearest side, and knows a bow tie", () => {
  const [sw, nw, ne, se] = [
    [0, 0],
    [0.1, 0],
    [0.1, 0.1],
    [0, 0.1],
  ].map(([lat, lon]) => ({ lat, lon }));
  const north = { lat: 0.12, lon: 0.05 };
  expect(formatArea([sw, nw, ne, se])).toBe("36 sq nm");
  expect(withCornerInserted([sw, nw, ne, se], north)).toEqual([sw, nw, north, ne, se]);
  expect(
    [[], [sw, nw, ne], [sw, nw, ne, se], [sw, ne, nw, se], [sw, nw, se, ne]].map(crossesItself),
  ).toEqual([false, false, false, true, true]);
});

test("a view draws few markers however many waypoints it holds, and counts them all", () => {
  const many = Array.from({ length: 30_000 }, (_, n) =>
    waypoint(`${n}`, { lat: 46 + n / 20_001, lon: -125 + (n % 173) / 173 }),
  );
  const groups = waypointsIn([...many, waypoint("Elsewhere", { lat: 40 })], VIEW);
  expect(groups.length).toBeLessThan(80);
  expect(sum(groups.map(({ count }) => count))).toBe(30_000);
  expect(waypointsIn(many.slice(0, 5), VIEW)).toHaveLength(5);
});

test("a view draws its largest zones", () => {
  const zones: any[] = Array.from({ length: 300 }, (_, n) => ({
    id: n,
    polygon: [
      [46, -125],
      [46.01 + n / 1000, -125],
      [46, -124.99],
    ].map(([lat, lon]) => ({ lat: n === 299 ? lat - 9 : lat, lon })),
  }));
  const ids = zonesIn(zones, VIEW).map(({ zone }) => zone.id);
  expect([ids.length, ids[0]]).toEqual([40, 298]);
});
