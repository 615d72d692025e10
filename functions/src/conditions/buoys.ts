import { crossesLand, type Port } from "@core/chart";
import { approachesTo, type Buoy, type Part, REPORT_KEEP_MS, UNAVAILABLE } from "@core/conditions";
import { distanceNm, type LatLon } from "@core/geo";
import { DAY_MS, MINUTE_MS } from "@core/time";
import type { CacheReader } from "./cache";
import type { BuoyFeed, ListedBuoy } from "./services";

const RANGE_NM = 75;
const LIFETIME = { refreshMs: 10 * MINUTE_MS, keepMs: REPORT_KEEP_MS };
const NAMES_LIFETIME = { refreshMs: 7 * DAY_MS, keepMs: 365 * DAY_MS };

/** The buoys that the chart pairs with a port, or else the nearest that do not lie across land. */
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

  if (port.ndbcBuoy && !point) {
    const paired = [port.ndbcBuoy, port.waveBuoy].flatMap((station) => station ?? []);
    const [buoys] = await Promise.all([Promise.all(paired.map(readBuoy)), list, names]);
    return buoys;
  }
  const [all] = await Promise.all([list, names]);
  if (all.status === "unavailable") return [UNAVAILABLE];
  return Promise.all(nearestStations(all.data, point ? [point] : approachesTo(port)).map(readBuoy));
}

function listedIn(list: Part<ListedBuoy[]>): ListedBuoy[] {
  return list.status === "unavailable" ? [] : list.data;
}

function nearestStations(buoys: readonly ListedBuoy[], waters: readonly LatLon[]): string[] {
  const nearby = buoys
    .map((buoy) => ({ ...buoy, nm: distanceNm(waters[0], buoy.position) }))
    .filter(({ nm }) => nm <= RANGE_NM)
    .filter(({ position }) => waters.some((point) => !crossesLand(point, position)))
    .sort((a, b) => a.nm - b.nm);
  const weather = nearby.find(({ readings }) => readings.windKt);
  const waves = nearby.find(({ readings, nm }) => readings.waveM && nm < (weather?.nm ?? Infinity));
  return [weather, waves].flatMap((buoy) => buoy?.station ?? []);
}
