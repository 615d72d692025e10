import type { Port } from "@core/chart";
import { type Buoy, type Part, REPORT_KEEP_MS, UNAVAILABLE } from "@core/conditions";
import { distanceNm, type LatLon } from "@core/geo";
import { DAY_MS, MINUTE_MS } from "@core/time";
import type { CacheReader } from "./cache";
import type { BuoyFeed, ListedBuoy } from "./services";

const RANGE_NM = 75;
const LIFETIME = { refreshMs: 10 * MINUTE_MS, keepMs: REPORT_KEEP_MS };
const NAMES_LIFETIME = { refreshMs: 7 * DAY_MS, keepMs: 365 * DAY_MS };

/**
 * The buoys nearest to a point. A port in the Northwest has the ones that it is paired with, since
 * the nearest may lie across land.
 */
export async function buoysFor(
  read: CacheReader,
  feed: BuoyFeed,
  port: Port,
  point?: LatLon,
): Promise<Part<Buoy>[]> {
  const { source } = feed;
  const list = read({ key: "buoys", source, ...LIFETIME, fetch: () => feed.list() });
  const names = read({ key: "buoy-names", source, ...NAMES_LIFETIME, fetch: () => feed.names() });

  async function readBuoy(station: string): Promise<Part<Buoy>> {
    const [own, all, named] = await Promise.all([
      read({ key: `buoy-${station}`, source, ...LIFETIME, fetch: () => feed.readings(station) }),
      list,
      names,
    ]);
    const name = named.status === "unavailable" ? undefined : named.data[station];
    const listed = listedIn(all).find((buoy) => buoy.station === station);
    if (listed && all.status === "current" && own.status !== "current")
      return { ...all, data: { ...listed, name } };
    if (own.status === "unavailable") return own;
    const position = listed?.position ?? null;
    return { ...own, data: { station, name, position, readings: own.data } };
  }

  if (port.waters && !point) {
    const paired = [port.ndbcBuoy, port.waveBuoy].flatMap((station) => station ?? []);
    const [buoys] = await Promise.all([Promise.all(paired.map(readBuoy)), list, names]);
    return buoys;
  }
  const [all] = await Promise.all([list, names]);
  if (all.status === "unavailable") return [UNAVAILABLE];
  return Promise.all(nearestStations(all.data, point ?? port.entrance).map(readBuoy));
}

function listedIn(list: Part<ListedBuoy[]>): ListedBuoy[] {
  return list.status === "unavailable" ? [] : list.data;
}

function nearestStations(buoys: readonly ListedBuoy[], point: LatLon): string[] {
  const nearby = buoys
    .map((buoy) => ({ ...buoy, nm: distanceNm(point, buoy.position) }))
    .filter(({ nm }) => nm <= RANGE_NM)
    .sort((a, b) => a.nm - b.nm);
  const weather = nearby.find(({ readings }) => readings.windKt);
  const waves = nearby.find(({ readings, nm }) => readings.waveM && nm < (weather?.nm ?? Infinity));
  return [weather, waves].flatMap((buoy) => buoy?.station ?? []);
}
