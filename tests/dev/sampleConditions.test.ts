import { portById, PORTS } from "@core/chart";
import { currentStationOf } from "@core/conditions/tides";
import { nearestRegion } from "@core/geo/regions";
import { DAY_MS } from "@core/time";
import { sampleConditions } from "@dev/conditions/sample";

// It is 19:30 on Saturday in Hatteras, and 13:30 in Kona.
const NOW = Date.UTC(2027, 7, 14, 23, 30);
const clock = { now: () => NOW };
const { tides, weather, buoys } = sampleConditions(clock, () => "quiet");

test.each([
  ["galveston-tx", 1],
  ["hatteras-nc", 2],
  ["westport-wa", 2],
])("%s has %d high tides and ebbs a day", async (id, count) => {
  const port = portById(id);
  const span = { start: NOW, end: NOW + 14 * DAY_MS };
  const { extremes } = await tides.predict({ id: port.noaaStationId, hasCurve: false }, span);
  const events = await tides.predictCurrents(currentStationOf(port).id, span);
  const highs = extremes.filter(({ kind }) => kind === "high");
  const ebbs = events.filter(({ knots }) => knots < 0);
  expect([highs, ebbs].map(({ length }) => Math.round(length / 14))).toEqual([count, count]);
});

test("each port outside Canada lies in a zone that the sample gale covers", async () => {
  const { alerts } = sampleConditions(clock, () => "warning").weather;
  const uncovered = [];
  for (const port of PORTS) {
    const zone = await weather.zoneAt(port.entrance);
    const [gale] = zone ? await alerts(zone.id.slice(0, 2)) : [];
    if (!gale?.zoneIds.includes(zone.id)) uncovered.push(port);
  }
  expect(uncovered).toEqual(PORTS.filter(({ country }) => country === "CA"));
});

test.each([
  ["hatteras-nc", "AMZ", "Sat Night", "SW wind"],
  ["kailua-kona-hi", "PHZ", "Sat", "E wind"],
  ["cabo-san-lucas-bcs", "PMZ", "Sat", "W wind"],
])("the bulletin off %s keeps the local clock and breeze", async (id, area, name, wind) => {
  const port = portById(id);
  const zone = await weather.zoneAt(port.entrance);
  const [first] = (await weather.forecast(zone, nearestRegion(port))).periods;
  expect([zone.id.slice(0, 3), first.name]).toEqual([area, name]);
  expect(first.text).toMatch(new RegExp(`^${wind}`));
});

test("a buoy reads its own coast's water", async () => {
  expect((await buoys.readings("42040")).waterC.value).toBeGreaterThan(26);
  expect((await buoys.readings("46084")).waterC.value).toBeLessThan(14);
});
