import { countryAt, type Port, PORTS } from "@core/chart";
import { distanceNm, type LatLon, nearestOf } from "@core/geo";
import { nearestRegion, REGIONS } from "@core/geo/regions";
import type { MarineZone } from "@functions/conditions/services";
import { uniq } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";

/** The Weather Service has no zones in Canada's waters. */
const ZONED_PORTS = PORTS.filter(({ country }) => country !== "CA");
const ENTRANCES = ZONED_PORTS.map((port) => ({ ...port.entrance, port }));

/** The first two letters of the zones off a port. */
function marineAreaOf({ country, state, lat, lon }: Port): string {
  if (country === "MX") return "PM";
  if (state === "AK") return "PK";
  if (state === "HI") return "PH";
  if (lon < -100) return "PZ";
  if (lon < -81.5 || lat < 25.3) return "GM";
  return lat < 36.2 ? "AM" : "AN";
}

/** A port's zones from the shore outward. Those that the chart does not list have made-up numbers. */
function zonesOff(port: Port): { zone: MarineZone; reachNm: number }[] {
  const area = marineAreaOf(port);
  const farId = `${area}Z${800 + REGIONS.indexOf(nearestRegion(port))}`;
  if (area === "PM")
    return [{ zone: { id: farId, name: "Off Baja California", kind: "offshore" }, reachNm: 250 }];

  const place = ZONED_PORTS.filter((other) => marineAreaOf(other) === area).indexOf(port);
  const coastal = { name: `Coastal waters off ${port.name}`, kind: "coastal" } as const;
  const innerId = port.nwsZone ?? `${area}Z${500 + place}`;
  const outerId = port.nwsOffshoreZone ?? port.nwsZone ?? `${area}Z${600 + place}`;
  return [
    { zone: { id: innerId, ...coastal }, reachNm: 10 },
    {
      zone: { id: outerId, ...coastal, ...(outerId !== innerId && { name: "10 to 60 nm out" }) },
      reachNm: 60,
    },
    { zone: { id: farId, name: "Beyond 60 nm", kind: "offshore" }, reachNm: 150 },
  ];
}

const zoneIdsOff = memoize((port: Port) =>
  zonesOff(port)
    .map(({ zone }) => zone.id)
    .concat(port.nwsBarZone ?? []),
);

export function sampleZoneIds(area: string): string[] {
  return uniq(ZONED_PORTS.filter((port) => marineAreaOf(port) === area).flatMap(zoneIdsOff));
}

/** A port that a zone lies off. */
export function portOfZone({ id }: MarineZone): Port {
  return ZONED_PORTS.find((port) => zoneIdsOff(port).includes(id)) ?? ZONED_PORTS[0];
}

/** The zone at a point, by its range from the nearest port of the same country. */
export function sampleZoneAt(point: LatLon): MarineZone | null {
  const country = countryAt(point);
  const entrances = ENTRANCES.filter(({ port }) => port.country === country);
  const nearest = nearestOf(entrances, point);
  if (!nearest) return null;
  const rangeNm = distanceNm(nearest, point);
  return zonesOff(nearest.port).find(({ reachNm }) => rangeNm <= reachNm)?.zone ?? null;
}
