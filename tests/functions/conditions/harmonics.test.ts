import { portById, PORTS } from "@core/chart";
import { currentStationOf } from "@core/conditions/tides";
import { distanceNm } from "@core/geo";
import { DAY_MS, HOUR_MS } from "@core/time";
import { earliestDeparture } from "@core/trips/planner";
import { hoursAround } from "@core/trips/planner/routeWeather";
import { timetableFor } from "@core/trips/planner/timetable";
import { neapsTides } from "@functions/conditions/feeds/harmonics";
import { near, stations, stationsById } from "@neaps/tide-database";
import { bundleLikeFunctions } from "@tests/support/feeds/bundled";
import { BOAT } from "@tests/support/planning";
import { range } from "es-toolkit/math";

const START = Date.UTC(2027, 7, 1);
const daysFromStart = (days) => ({ start: START, end: START + days * DAY_MS });
const WESTPORT = portById("westport-wa");

test("every port's current station lies at its entrance, and predicts floods, ebbs and slacks", async () => {
  const faults = [];
  for (const port of PORTS.filter(currentStationOf)) {
    const { id } = currentStationOf(port);
    const { latitude: lat, longitude: lon } = stationsById.get(`noaa/${id}`);
    const events = await neapsTides.predictCurrents(id, daysFromStart(2));
    const kinds = new Set(events.map(({ knots }) => Math.sign(knots)));
    if (distanceNm(port.entrance, { lat, lon }) > 11 || kinds.size < 3) faults.push(port.id);
  }
  expect(faults).toEqual([]);
});

test("every port has heights to fall back on, or in place of NOAA's", async () => {
  const lacking = [];
  for (const port of PORTS) {
    const heights = await neapsTides.predict(port, daysFromStart(2));
    if (!(heights?.extremes.length >= 3)) lacking.push(port.id);
  }
  expect(lacking).toEqual([]);
});

test("a port outside the US takes a station near it, but never one barred from commercial use", async () => {
  const predictAt = (lat, lon) =>
    neapsTides.predict({ ...WESTPORT, noaaStationId: undefined, lat, lon }, daysFromStart(1));
  expect((await predictAt(31.85, -116.63)).station.name).toMatch(/Ensenada/i);
  const barred = stations.find(
    (station) =>
      !station.license.commercial_use && near({ ...station, maxDistance: 20 }).length === 1,
  );
  expect(barred.harmonic_constituents.length).toBeGreaterThan(0);
  expect(await predictAt(barred.latitude, barred.longitude)).toBeNull();
});

test("no calm day of a month at Westport cuts a 58 nm run to minutes of fishing", async () => {
  const span = daysFromStart(34);
  const heights = await neapsTides.predict(WESTPORT, span);
  const events = await neapsTides.predictCurrents(currentStationOf(WESTPORT).id, span);
  const weather = (hours) =>
    hoursAround(hours).map((time) => ({ time, windSpeed: 8, waveHeight: 1.2 }));
  const daysWith = (tides) =>
    range(2, 32).map((day) => {
      const outing: any = {
        port: WESTPORT,
        boat: BOAT,
        tides,
        weather,
        approachesNm: [52.4],
        hopsNm: [],
      };
      const departure = earliestDeparture(WESTPORT, START + day * DAY_MS, START);
      return timetableFor(outing, departure);
    });
  expect(daysWith(heights).some(({ fishingMs }) => fishingMs < HOUR_MS / 2)).toBe(true);
  for (const { fishingMs, ebbChoice } of daysWith({ ...heights, currents: { events } })) {
    expect(fishingMs).toBeGreaterThan(2 * HOUR_MS);
    expect(ebbChoice?.after.fishingMs ?? fishingMs).toBeGreaterThan(6 * HOUR_MS);
  }
});

test("the bundled functions load the database on plain Node", async () => {
  const { stdout, stderr } = await bundleLikeFunctions("tests/support/printHarmonics.ts")([], {});
  expect([stderr, JSON.parse(stdout).station.name]).toEqual(["", "Tofino"]);
});
