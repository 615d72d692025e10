import { groundSchema, portSchema } from "@core/chart/schemas";
import type { Shoreline } from "@core/chart/shoreline";
import { type LatLon, travel } from "@core/geo";
import { RADIANS_PER_DEGREE } from "@core/util/math";
import { maxBy } from "es-toolkit/array";
import { range, sumBy } from "es-toolkit/math";
import { toMerged } from "es-toolkit/object";
import { kebabCase } from "es-toolkit/string";
import path from "node:path";
import { CommandError } from "../command";
import { readTable } from "./sources";

const MIN_ZOOM_BY_RANK = [3, 6, 8, 9];

const BEARINGS = range(0, 360, 10);
const FETCHES_NM = [30, 20, 10, 5, 2, 1];

/** One of the project's own tables, whose positions are model-labelled. */
export const readRecalled = (name: string) => readTable(path.join(__dirname, "recalled"), name);

function placeIn(row: Record<string, string | undefined>) {
  const { id, name, note } = row;
  const aliases = row.aliases?.split(";") ?? [];
  return { id, name, lat: Number(row.lat), lon: Number(row.lon), aliases, note };
}

export function readPorts(folder: string, shoreline: Shoreline) {
  // The second table moves a tide station to the entrance, where the port's own lies far inside it.
  const amendments = ["harbors.csv", "tideStations.csv"].flatMap(readRecalled);
  const rows = readTable(folder, "ports.csv").map((row) =>
    amendments.filter(({ id }) => id === row.id).reduce(toMerged, row),
  );
  return [...rows, ...readRecalled("ports.csv")].map((row) => {
    const place = placeIn(row);
    const entrance = { lat: Number(row.entrance_lat), lon: Number(row.entrance_lon) };
    if (!row.entrance_lat || !shoreline.isAtSea(entrance))
      throw new CommandError(`${place.name} has no entrance at sea.`);
    return portSchema.parse({
      ...place,
      minZoom: MIN_ZOOM_BY_RANK[Number(row.rank) - 1],
      state: row.state,
      country: row.country,
      waters: row.waters,
      timeZone: row.timezone,
      noaaStationId: row.noaa_tide_station,
      tideStationName: row.tide_station_name,
      tideStationType: row.tide_station_type,
      bar: row.bar_name,
      // Some bars are not regulated, so an ocean port has one unless its row says otherwise.
      hasBar: row.has_bar ? row.has_bar === "yes" : row.waters === "ocean",
      entranceName: row.entrance_name,
      entrance,
      seaward: findSeaward(entrance, shoreline),
      nwsZone: row.nws_zone,
      nwsOffshoreZone: row.nws_offshore_zone,
      nwsBarZone: row.nws_bar_zone,
      ndbcBuoy: row.ndbc_buoy,
      waveBuoy: row.wave_buoy,
    });
  });
}

/** Of the bearings with the longest run clear of land, the one with the most open water beside it. */
function findSeaward(entrance: LatLon, { crossesLand }: Shoreline): number {
  const rays = BEARINGS.map((bearing) => ({
    bearing,
    nm: FETCHES_NM.find((nm) => !crossesLand(entrance, travel(entrance, bearing, nm))) ?? 0,
  }));
  const longestNm = Math.max(...rays.map(({ nm }) => nm));
  return maxBy(
    rays.filter(({ nm }) => nm === longestNm),
    ({ bearing }) =>
      sumBy(rays, (ray) => ray.nm * Math.cos((ray.bearing - bearing) * RADIANS_PER_DEGREE)),
  )!.bearing;
}

export function readGrounds(folder: string) {
  const recalled = readRecalled("grounds.csv").map((row): typeof row => ({
    ...row,
    id: kebabCase(row.name!.replace("'", "")),
    position_basis: "model-labelled",
  }));
  return [...readTable(folder, "grounds.csv"), ...recalled].map((row) =>
    groundSchema.parse({
      ...placeIn(row),
      kind: row.kind,
      isModelLabelled: row.position_basis?.includes("model-labelled") || undefined,
    }),
  );
}
