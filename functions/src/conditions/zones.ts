import type { Port } from "@core/chart";
import type { Part } from "@core/conditions";
import { distanceNm, type LatLon, travel } from "@core/geo";
import { regionAt } from "@core/geo/regions";
import { DAY_MS } from "@core/time";
import { pointsAlong } from "@core/trips/routing";
import type { CacheReader } from "./cache";
import type { MarineZone, WeatherFeed } from "./services";

/** The Service's zones end 250 nm from shore. */
const LOOK_UP_RANGE_NM = 300;
/** Cells about a mile wide share a look-up, and keep a skipper's exact spot from the Service. */
const CELLS_PER_DEGREE = 50;
/** An entrance lies too near the shore for a cell, so it goes with the four decimals that the Service allows. */
const FINEST_PER_DEGREE = 10_000;
/** On the way, cells about five miles wide let boats share most of their look-ups. */
const COARSE_PER_DEGREE = 10;
/** Less than the width of an inshore zone. */
const ROUTE_STEP_NM = 8;
/** Stands for the fishing water of a West Coast port whose zones the chart does not list. */
const SEAWARD = { bearing: 240, nm: 25 };

/** Where a boat is or is bound for, and the way there and back. */
export interface Whereabouts {
  point?: LatLon;
  route?: readonly LatLon[];
}

export interface Waters {
  /** The point's zone first, then the port's from the shore outward, then any others on the route. */
  zones: MarineZone[];
  barZone: MarineZone | null;
  /** False when one of those could not be found. */
  isComplete: boolean;
}

export async function watersOf(
  read: CacheReader,
  weather: WeatherFeed,
  port: Port,
  { point, route = [] }: Whereabouts,
): Promise<Waters> {
  const lookUp = (place: LatLon, perDegree: number) =>
    zoneOfCell(read, weather, rounded(place, perDegree));
  const isInRange = point && distanceNm(port, point) <= LOOK_UP_RANGE_NM;
  const passed = [...seawardOf(port), ...pointsAlong(route, ROUTE_STEP_NM)];
  const [ofPoint, ofPort, onTheWay] = await Promise.all([
    isInRange ? lookUp(point, CELLS_PER_DEGREE).then(found) : [],
    port.nwsZone ? listedZones(port) : lookUp(port.entrance, FINEST_PER_DEGREE).then(found),
    Promise.all(passed.map((place) => lookUp(place, COARSE_PER_DEGREE))),
  ]);
  const zones = [...ofPoint, ...ofPort, ...onTheWay.flatMap(found)];
  // A zone that comes twice keeps its first place and the port's shorter name.
  const byId = new Map([...zones, ...ofPort].map((zone) => [zone.id, zone]));
  return {
    zones: [...byId.values()],
    barZone: port.nwsBarZone ? { id: port.nwsBarZone, name: "Bar", kind: "bar" } : null,
    // A coarse cell's center may be ashore, so there only a failure counts as not knowing.
    isComplete:
      ofPort.length > 0 &&
      (!point || ofPoint.length > 0) &&
      onTheWay.every(({ status }) => status !== "unavailable"),
  };
}

function seawardOf(port: Port): LatLon[] {
  const isUnlisted = !port.nwsZone && port.country === "US" && regionAt(port);
  return isUnlisted ? [travel(port.entrance, SEAWARD.bearing, SEAWARD.nm)] : [];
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

function zoneOfCell(read: CacheReader, weather: WeatherFeed, { lat, lon }: LatLon) {
  return read({
    key: `zone-${lat},${lon}`,
    source: weather.source,
    refreshMs: 7 * DAY_MS,
    keepMs: 30 * DAY_MS,
    fetch: () => weather.zoneAt({ lat, lon }),
  });
}

function found(zone: Part<MarineZone | null>): MarineZone[] {
  return zone.status !== "unavailable" && zone.data ? [zone.data] : [];
}
