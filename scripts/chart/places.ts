import { groundSchema, portSchema } from "@core/chart/schemas";
import type { Shoreline } from "@core/chart/shoreline";
import { type LatLon, travel } from "@core/geo";
import { range } from "es-toolkit/math";
import { CommandError } from "../command";
import { readTable } from "./sources";

const MIN_ZOOM_BY_RANK = [3, 6, 8, 9];

const SEA_ROOM_NM = 0.3;
const FARTHEST_ENTRANCE_NM = 30;
const BEARINGS = range(0, 360, 15);

function placeIn(row: Record<string, string | undefined>) {
  const { id, name, note } = row;
  const aliases = row.aliases?.split(";") ?? [];
  return { id, name, lat: Number(row.lat), lon: Number(row.lon), aliases, note };
}

export function readPorts(folder: string, shoreline: Shoreline) {
  return readTable(folder, "ports.csv").map((row) => {
    const place = placeIn(row);
    const entrance = row.entrance_lat
      ? { lat: Number(row.entrance_lat), lon: Number(row.entrance_lon) }
      : nearestOpenWater(place, shoreline);
    if (!entrance || !shoreline.isAtSea(entrance))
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
      entrance,
      nwsZone: row.nws_zone,
      nwsOffshoreZone: row.nws_offshore_zone,
      nwsBarZone: row.nws_bar_zone,
      ndbcBuoy: row.ndbc_buoy,
      waveBuoy: row.wave_buoy,
    });
  });
}

function nearestOpenWater(port: LatLon, { crossesLand }: Shoreline): LatLon | undefined {
  const hasSeaRoom = (point: LatLon) =>
    BEARINGS.every((bearing) => !crossesLand(point, travel(point, bearing, SEA_ROOM_NM)));
  for (let nm = 0; nm <= FARTHEST_ENTRANCE_NM; nm += SEA_ROOM_NM) {
    const found = BEARINGS.map((bearing) => travel(port, bearing, nm)).find(hasSeaRoom);
    if (found) return { lat: Number(found.lat.toFixed(3)), lon: Number(found.lon.toFixed(3)) };
  }
}

export function readGrounds(folder: string) {
  return readTable(folder, "grounds.csv").map((row) =>
    groundSchema.parse({ ...placeIn(row), kind: row.kind }),
  );
}
