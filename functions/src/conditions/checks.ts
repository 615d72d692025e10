import { portById } from "@core/chart";
import { observedAt } from "@core/conditions";
import { travel } from "@core/geo";
import { nearestRegion, type Region, REGIONS } from "@core/geo/regions";
import { DAY_MS, formatAge } from "@core/time";
import { round } from "es-toolkit/math";
import type { ConditionsServices, MarineZone } from "./services";

const WESTPORT_STATION = { id: "9441102", hasCurve: true };
const GRAYS_HARBOR_CURRENT = "PCT1291";
const OFF_WESTPORT = { lat: 46.9, lon: -124.8 };
const CAPE_ELIZABETH_BUOY = "46041";
/** How far off a region's main port its zones are tried: at the entrance, and in offshore waters. */
const ZONE_RANGES_NM = [0, 110];
const ZONES: MarineZone[] = [
  { id: "PZZ156", name: "Coastal forecast", kind: "coastal" },
  { id: "PZZ110", name: "Bar forecast", kind: "bar" },
  { id: "PZZ800", name: "Offshore forecast", kind: "offshore" },
];

/** One small request for each contract, by name. Each resolves to what it found, or rejects with the cause. */
export function conditionsChecks(
  { tides, weather, bars, buoys }: ConditionsServices,
  now: number,
): Record<string, () => Promise<string>> {
  const span = { start: now, end: now + DAY_MS };
  const age = (time: number) => `${formatAge(now - time)} old`;
  const checkForecast = (zone: MarineZone) => async () => {
    const { issuedAt } = await weather.forecast(zone, nearestRegion(OFF_WESTPORT));
    return `${zone.id}, ${age(issuedAt)}`;
  };
  const checkRegion = (region: Region) => async () => {
    const { name, entrance, seaward } = portById(region.defaultPortId)!;
    const found = [];
    for (const nm of ZONE_RANGES_NM) {
      const { lat, lon } = travel(entrance, seaward, nm);
      const zone = await weather.zoneAt({ lat: round(lat, 4), lon: round(lon, 4) });
      if (!zone) continue;
      await weather.alerts(zone.id.slice(0, 2));
      found.push(`${zone.id}, ${age((await weather.forecast(zone, region)).issuedAt)}`);
    }
    if (found.length === 0) throw new Error(`there is no zone off ${name}`);
    return found.join("; ");
  };
  const forecastRegions = REGIONS.filter(({ offshoreBulletins }) => offshoreBulletins.length > 0);
  return {
    async Tides() {
      const { extremes, curve } = await tides.predict(WESTPORT_STATION, span);
      if (!curve) throw new Error("Westport has no curve");
      const heights = curve.heightsM;
      return `${extremes.length} highs and lows, ${Math.min(...heights)} to ${Math.max(...heights)} m`;
    },
    async Currents() {
      const events = await tides.predictCurrents(GRAYS_HARBOR_CURRENT, span);
      const speeds = events.map(({ knots }) => knots);
      return `${events.length} slacks and maximums, ${Math.min(...speeds)} to ${Math.max(...speeds)} kt`;
    },
    Alerts: async () => `${(await weather.alerts("PZ")).length} in force on the West Coast`,
    ...Object.fromEntries(
      forecastRegions.map((region) => [`Zones, ${region.name}`, checkRegion(region)]),
    ),
    ...Object.fromEntries(ZONES.map((zone) => [zone.name, checkForecast(zone)])),
    async Bars() {
      const times = (await bars.reports()).map(({ reportedAt }) => reportedAt);
      return `${times.length} bars, the newest report ${age(Math.max(...times))}`;
    },
    "Buoy list": async () => `${(await buoys.list()).length} buoys`,
    "Buoy names": async () => `${Object.keys(await buoys.names()).length} names`,
    Buoy: async () => age(observedAt(await buoys.readings(CAPE_ELIZABETH_BUOY))),
  };
}
