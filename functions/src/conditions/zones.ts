import { countryAt, type Port } from "@core/chart";
import { type MarineReport, openWaterOff, type Part } from "@core/conditions";
import { distanceNm, type LatLon } from "@core/geo";
import { DAY_MS } from "@core/time";
import { pointsAlong } from "@core/trips/routing";
import type { CacheReader } from "./cache";
import type { MarineZone, WeatherFeed } from "./services";

/** How far from port a zone is looked up. The Weather Service's zones end 250 nm from shore. */
const LOOK_UP_RANGE_NM = 300;
/**
 * Positions are rounded to cells about a mile wide, so that boats share look-ups and the Weather
 * Service never sees an exact spot.
 */
const CELLS_PER_DEGREE = 50;
/**
 * The rounding of a harbor entrance, which lies too near the shore for a cell: the four decimals
 * that the Weather Service allows.
 */
const FINEST_PER_DEGREE = 10_000;
/**
 * The rounding of points along a route. Cells about five miles wide let boats share most look-ups.
 */
const COARSE_PER_DEGREE = 10;
/** The distance between look-ups along a route. It is less than the width of an inshore zone. */
const ROUTE_STEP_NM = 8;
/** How far out to look up a port's outer zone. Inshore zones end 10 to 25 nm from shore. */
const OUTER_ZONE_NM = 30;

/** Where a boat is or is bound for, and the way there and back. */
export interface ReportedPlaces {
  point?: LatLon;
  route?: readonly LatLon[];
}

export interface Waters {
  /** The point's zone first, then the port's from the shore outward, then any others on the route. */
  zones: MarineZone[];
  barZone: MarineZone | null;
  /** False when one of those could not be found. Foreign water needs none. */
  isComplete: boolean;
  abroad: MarineReport["abroad"];
}

export async function watersOf(
  read: CacheReader,
  weather: WeatherFeed,
  port: Port,
  { point, route = [] }: ReportedPlaces,
): Promise<Waters> {
  const lookUp = (place: LatLon, perDegree: number) =>
    zoneOfCell(read, weather, rounded(place, perDegree));
  const isInRange = point && distanceNm(port, point) <= LOOK_UP_RANGE_NM;
  const passed = [...seawardOf(port), ...pointsAlong(route, ROUTE_STEP_NM)];
  const abroad = findAbroad(port, point ? [point, ...passed] : passed);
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
    abroad,
    // A coarse cell's center may be ashore, so there only a failure counts as not knowing.
    isComplete:
      (ofPort.length > 0 || port.country !== "US") &&
      (!point || ofPoint.length > 0 || countryAt(point) !== "US") &&
      onTheWay.every(({ status }) => status !== "unavailable"),
  };
}

function seawardOf(port: Port): LatLon[] {
  return port.nwsZone ? [] : openWaterOff(port, OUTER_ZONE_NM).slice(0, 1);
}

function findAbroad(port: Port, places: readonly LatLon[]): Waters["abroad"] {
  const countries = [port.country, ...places.map(countryAt)];
  const country = countries.find((each) => each !== "US");
  return country && { country, isAll: !countries.includes("US") };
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
