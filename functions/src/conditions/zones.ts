import type { Port } from "@core/chart";
import { distanceNm, type LatLon } from "@core/geo";
import { DAY_MS } from "@core/time";
import type { CacheReader } from "./cache";
import type { MarineZone, WeatherFeed } from "./services";

/** The Service's zones end 250 nm from shore. */
const LOOK_UP_RANGE_NM = 300;
/** Cells about a mile wide share a look-up, and keep a skipper's exact spot from the Service. */
const CELLS_PER_DEGREE = 50;
/** An entrance lies too near the shore for a cell, so it goes with the four decimals that the Service allows. */
const FINEST_PER_DEGREE = 10_000;

export interface Waters {
  /** The point's zone first, then the port's from the shore outward. */
  zones: MarineZone[];
  barZone: MarineZone | null;
  /** False when the point's own zone could not be found. */
  isComplete: boolean;
}

export async function watersOf(
  read: CacheReader,
  weather: WeatherFeed,
  port: Port,
  point?: LatLon,
): Promise<Waters> {
  const isInRange = point && distanceNm(port, point) <= LOOK_UP_RANGE_NM;
  const [ofPoint, ofPort] = await Promise.all([
    isInRange ? lookUp(read, weather, rounded(point, CELLS_PER_DEGREE)) : [],
    port.nwsZone
      ? listedZones(port)
      : lookUp(read, weather, rounded(port.entrance, FINEST_PER_DEGREE)),
  ]);
  // A zone that is in both keeps the first place and the port's shorter name.
  const byId = new Map([...ofPoint, ...ofPort].map((zone) => [zone.id, zone]));
  return {
    zones: [...byId.values()],
    barZone: port.nwsBarZone ? { id: port.nwsBarZone, name: "Bar", kind: "bar" } : null,
    isComplete: ofPort.length > 0 && (!point || ofPoint.length > 0),
  };
}

function listedZones({ name, nwsZone, nwsOffshoreZone }: Port): MarineZone[] {
  return [
    { id: nwsZone, reach: nwsOffshoreZone ? ", out to 10 nm" : "" },
    { id: nwsOffshoreZone, reach: ", 10 to 60 nm" },
  ].flatMap(({ id, reach }) => (id ? { id, name: `Off ${name}${reach}`, kind: "coastal" } : []));
}

function rounded({ lat, lon }: LatLon, perDegree: number): LatLon {
  const round = (degrees: number) => Math.round(degrees * perDegree) / perDegree;
  return { lat: round(lat), lon: round(lon) };
}

async function lookUp(read: CacheReader, weather: WeatherFeed, { lat, lon }: LatLon) {
  const zone = await read({
    key: `zone-${lat},${lon}`,
    source: weather.source,
    refreshMs: 7 * DAY_MS,
    keepMs: 30 * DAY_MS,
    fetch: () => weather.zoneAt({ lat, lon }),
  });
  return zone.status !== "unavailable" && zone.data ? [zone.data] : [];
}
