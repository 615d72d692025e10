import { countryAt, GROUNDS, portById, PORTS, timeZoneAt } from "@core/chart";
import { distanceNm } from "@core/geo";
import { createRouter } from "@core/trips/routing";
import { expectOnWater } from "@tests/support/planning";

const OFF_LA_PUSH = { lat: 48, lon: -125.2 };
const entranceOf = (id) => portById(id).entrance;
const route = (from, to, withinNm) => createRouter()(from, to, withinNm);

test("open water is crossed in one leg", () => {
  const from = entranceOf("westport-wa");
  expect(route(from, OFF_LA_PUSH, 100)).toEqual({
    points: [from, OFF_LA_PUSH],
    distanceNm: distanceNm(from, OFF_LA_PUSH),
  });
});

test("from Neah Bay the way south is round Cape Flattery, outside Tatoosh Island", () => {
  const { points, distanceNm: nm } = route(entranceOf("neah-bay-wa"), OFF_LA_PUSH, 100);
  expectOnWater(points);
  expect(points.some(({ lat, lon }) => lat > 48.39 && lon < -124.74)).toBe(true);
  expect(points.length).toBeLessThan(8);
  expect(nm).toBeLessThan(40);
});

test.each([
  ["olympia-wa", "seattle-wa", 58],
  ["bremerton-wa", "edmonds-wa", 26],
  ["seattle-wa", "neah-bay-wa", 122],
  ["friday-harbor-wa", "anacortes-wa", 25],
])("from %s to %s stays on water, within %i nm", (from, to, mostNm) => {
  const passage = route(entranceOf(from), entranceOf(to), 200);
  expectOnWater(passage.points);
  expect(passage.distanceNm).toBeLessThan(mostNm);
});

test("there is no way to land, nor one that is too long", () => {
  expect(route(entranceOf("la-push-wa"), { lat: 47.9, lon: -124.4 }, 15)).toBeNull();
  expect(route(entranceOf("sekiu-wa"), OFF_LA_PUSH, 42)).toBeNull();
});

test("the borders agree with the chart's ports and grounds", () => {
  for (const port of PORTS)
    expect([port.id, countryAt(port.entrance)]).toEqual([port.id, port.country]);
  const canadian = GROUNDS.filter(({ note }) => note?.includes("Canadian side"));
  expect(new Set(canadian.map(countryAt))).toEqual(new Set(["CA"]));
  const ours = GROUNDS.filter(({ name }) => /Prairie|Table Top|Hein|Juan de Fuca/.test(name));
  expect(new Set(ours.map(countryAt))).toEqual(new Set(["US"]));
  expect(countryAt({ lat: 32.4, lon: -117.35 })).toBe("MX");
});

test("a point keeps the time of its own side of the border, not of the nearest port", () => {
  const nearerVictoria = { lat: 48.348, lon: -123.15 };
  const nearerNeahBay = { lat: 48.51, lon: -124.8 };
  expect([nearerVictoria, nearerNeahBay].map(timeZoneAt)).toEqual([
    "America/Los_Angeles",
    "America/Vancouver",
  ]);
});

test("a router stops at its limit, and still crosses open water after that", () => {
  const limited = createRouter();
  expect(limited(entranceOf("olympia-wa"), entranceOf("port-townsend-wa"), 130)).not.toBeNull();
  expect(limited.isExhausted()).toBe(false);
  expect(limited(entranceOf("bamfield-bc"), { lat: 50.007, lon: -125.247 }, 1000)).toBeNull();
  expect(limited.isExhausted()).toBe(true);
  expect(limited(entranceOf("westport-wa"), OFF_LA_PUSH, 100).points).toHaveLength(2);
});
