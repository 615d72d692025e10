import { sortBy, uniq, uniqBy } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import { type Port, PORTS } from "../chart";
import { type Bounds, boundsAround, boundsContain, distanceNm, type LatLon } from "../geo";
import { lerp } from "../util/math";

/** How far off a harbor is still worth offering, in a straight line. */
export const HARBOR_REACH_NM = 90;
const MAX_HARBORS = 5;
/** How near the ocean port must be for one in the Strait to be an alternative to it. */
const ROUND_THE_CAPE_NM = 45;
const SURVEY_STEPS = 6;

/** A key that the ports behind one entrance share. */
export const entranceKey = ({ entrance }: Port) => `${entrance.lat},${entrance.lon}`;

/** The ports in reach of a point, nearest first. Of those behind one entrance, the main one stands. */
export function portsInReach(point: LatLon): Port[] {
  const around = boundsAround([point], HARBOR_REACH_NM);
  const near = PORTS.filter(({ entrance }) => boundsContain(around, entrance))
    .map((port) => ({ port, nm: distanceNm(point, port.entrance) }))
    .filter(({ nm }) => nm <= HARBOR_REACH_NM);
  const sorted = sortBy(near, ["nm", ({ port }) => port.minZoom]).map(({ port }) => port);
  const reachable = sorted.filter((port) => !isAcrossLand(port, sorted[0]));
  return uniqBy(reachable, entranceKey).slice(0, MAX_HARBORS);
}

/** Whether a port is near another only overland, as Olympia is near Westport. */
function isAcrossLand(port: Port, nearest: Port): boolean {
  const waters = [port.waters, nearest.waters];
  if (!waters.includes("ocean")) return false;
  if (waters.includes("inland")) return true;
  return (
    waters.includes("strait") && distanceNm(port.entrance, nearest.entrance) > ROUND_THE_CAPE_NM
  );
}

/** The ports that a boat anywhere in an area may run for. */
export function portsServing({ south, west, north, east }: Bounds): Port[] {
  const shares = range(SURVEY_STEPS + 1).map((step) => step / SURVEY_STEPS);
  const points = shares.flatMap((up) =>
    shares.map((across) => ({ lat: lerp(south, north, up), lon: lerp(west, east, across) })),
  );
  return uniq(points.flatMap(portsInReach));
}

/** An area together with the water between it and every harbor in its reach. */
export function withWaysIn({ south, west, north, east }: Bounds): Bounds {
  const corners = [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
  return boundsAround(corners, HARBOR_REACH_NM);
}
