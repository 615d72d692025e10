import type { Port } from "@core/chart";
import {
  ageReport,
  REPORT_KEEP_MS as keepMs,
  type MarineReport,
  UNAVAILABLE,
} from "@core/conditions";
import { distanceNm, type LatLon } from "@core/geo";
import { nearestRegion, type Region } from "@core/geo/regions";
import { MINUTE_MS } from "@core/time";
import type { Platform } from "@functions/platform";
import { maxBy, minBy, uniq, uniqWith } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { buoysFor } from "./buoys";
import { type CacheReader, openCache } from "./cache";
import type { BarFeed, ConditionsServices, MarineZone, WeatherFeed } from "./services";
import { type Waters, watersOf, type ReportedPlaces } from "./zones";

/**
 * Within this distance a boat counts as in port, where the Weather Service may take its position
 * for land.
 */
const HARBOR_NM = 2;
const REFRESH_MS = { alerts: 5 * MINUTE_MS, bars: 5 * MINUTE_MS, forecast: 30 * MINUTE_MS };

/**
 * Collects the alerts, forecasts, bar report and buoys for a port. A feed that fails or is slow
 * makes only its own part stale or unavailable.
 */
export async function marineReportFor(
  platform: Platform,
  { weather, bars, buoys }: ConditionsServices,
  port: Port,
  { point: position, route }: ReportedPlaces,
): Promise<MarineReport> {
  const point = position && distanceNm(port, position) > HARBOR_NM ? position : undefined;
  const read = openCache(platform);
  const [issued, bar, observed] = await Promise.all([
    watersOf(read, weather, port, { point, route }).then((waters) =>
      issuedFor(read, weather, waters, nearestRegion(port)),
    ),
    port.bar ? barNamed(read, bars, port.bar) : null,
    buoysFor(read, buoys, port, point),
  ]);
  return ageReport({ ...issued, bar, buoys: observed }, platform.clock.now());
}

/** The marine report for every zone on a trip's route, with the buoy nearest to its far end. */
export function marineReportAlong(
  platform: Platform,
  services: ConditionsServices,
  port: Port,
  route: readonly LatLon[],
): Promise<MarineReport> {
  const point = maxBy(route, (turn) => distanceNm(port, turn));
  return marineReportFor(platform, services, port, { point, route });
}

async function issuedFor(read: CacheReader, weather: WeatherFeed, waters: Waters, region: Region) {
  const forecastOf = (zone: MarineZone) =>
    read({
      key: `forecast-${zone.id}`,
      source: weather.source,
      refreshMs: REFRESH_MS.forecast,
      keepMs,
      fetch: () => weather.forecast(zone, region),
    });
  const [alerts, barForecast, ...zones] = await Promise.all([
    alertsIn(read, weather, waters),
    waters.barZone && forecastOf(waters.barZone),
    ...waters.zones.map(async (zone) => ({
      id: zone.id,
      name: zone.name,
      forecast: await forecastOf(zone),
    })),
  ]);
  const issued = { alerts, abroad: waters.abroad, barForecast, zones };
  if (alerts.status === "unavailable") return issued;

  // Beyond 60 nm a warning may come only as a headline, so the list alone does not rule one out.
  const isQuietOffshore = zones
    .filter((_, index) => waters.zones[index].kind === "offshore")
    .every(({ forecast }) => forecast.status === "current" && forecast.data.headlines.length === 0);
  const isComplete = alerts.data.isComplete && isQuietOffshore;
  const cover = waters.abroad ? { isComplete: false, lacksOnlyAbroad: isComplete } : { isComplete };
  const data = { ...alerts.data, ...cover };
  return { ...issued, alerts: { ...alerts, data } };
}

/** The alerts for some waters, which may span marine areas, as they do off Hatteras and the Keys. */
async function alertsIn(
  read: CacheReader,
  weather: WeatherFeed,
  { zones, barZone, isComplete }: Waters,
): Promise<MarineReport["alerts"]> {
  const ids = [...zones, barZone].flatMap((zone) => zone?.id ?? []);
  const parts = await Promise.all(
    uniq(ids.map((id) => id.slice(0, 2))).map((area) =>
      read({
        key: `alerts-${area}`,
        source: weather.source,
        refreshMs: REFRESH_MS.alerts,
        keepMs,
        fetch: () => weather.alerts(area),
      }),
    ),
  );
  const known = parts.filter((part) => part.status !== "unavailable");
  const oldest = minBy(known, ({ fetchedAt }) => fetchedAt);
  if (!oldest) return UNAVAILABLE;
  const active = known
    .flatMap(({ data }) => data)
    .filter(({ zoneIds }) => zoneIds.some((id) => ids.includes(id)));
  return {
    ...oldest,
    data: {
      active: uniqWith(active, isEqual),
      isComplete: isComplete && known.length === parts.length,
    },
  };
}

async function barNamed(read: CacheReader, feed: BarFeed, barName: string) {
  const bars = await read({
    key: "bars",
    source: feed.source,
    refreshMs: REFRESH_MS.bars,
    keepMs,
    fetch: () => feed.reports(),
  });
  if (bars.status === "unavailable") return bars;
  const data = bars.data.find(({ name }) => barName.startsWith(name));
  return data ? { ...bars, data } : UNAVAILABLE;
}
