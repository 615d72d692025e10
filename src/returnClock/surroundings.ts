import { cachedTides, loadTides } from "@/conditions/data";
import { downloadScope } from "@/ocean";
import { oceanState } from "@/ocean/manifest";
import { readOcean } from "@/ocean/reading";
import { currentTime } from "@/services";
import { logUnlessOffline } from "@/services/api";
import { connectionState } from "@/services/connection";
import { createLog } from "@/services/log";
import { tripUnderWay } from "@/trips/underWay";
import type { Port } from "@core/chart";
import { ebbBasis } from "@core/conditions/tides";
import { type Bounds, boundsAround, distanceNm, type LatLon } from "@core/geo";
import { HARBOR_REACH_NM, portsInReach } from "@core/offline";
import { DAY_MS, startOfHour } from "@core/time";
import {
  type AreaForecast,
  areaForecastScope,
  type Harbor,
  openAreaForecast,
  openHarbor,
} from "@core/trips/returnClock";
import pTimeout from "p-timeout";

const log = createLog("returnClock/surroundings");

/** How far the forecast reaches around the boat and the harbors, and how far the boat may move in it. */
const AREA = { marginNm: 40, movedNm: 15 };
const TIDES_WAIT_MS = 3000;
const NO_OCEAN = { frames: [], loadTiles: async () => new Map() };

let opened: { key: string; at: LatLon; harbor: Harbor; forecast: AreaForecast } | null = null;

/** The harbor and the forecast for a boat, from what the phone holds. They serve for many fixes. */
export async function openSurroundings(port: Port, boat: LatLon) {
  const key = [port.id, startOfHour(currentTime()), oceanState.revision].join();
  if (opened?.key !== key || distanceNm(opened.at, boat) > AREA.movedNm) {
    const entrances = [port, ...portsInReach(boat)].map(({ entrance }) => entrance);
    const area = boundsAround([boat, ...entrances], AREA.marginNm);
    const harbor = await (opened?.harbor.port === port ? readHarbor(port) : readNewHarbor(port));
    const forecast = await readForecast(area);
    opened = { key, at: boat, harbor, forecast };
  } else if (!opened.harbor.tides?.extremes.length) {
    opened.harbor = await readHarbor(port);
  }
  return { harbor: opened.harbor, forecast: opened.forecast };
}

/** Gives a bar's tides a moment to arrive. Without them the clock assumes the worst ebb, and may ring. */
async function readNewHarbor(port: Port): Promise<Harbor> {
  const harbor = await readHarbor(port);
  if (harbor.tides || !port.hasBar || !connectionState.isOnline) return harbor;
  const loading = loadTides(port).catch(logUnlessOffline);
  await pTimeout(loading, { milliseconds: TIDES_WAIT_MS, message: false });
  return readHarbor(port);
}

/** A harbor with the phone's own tide table or, if that has run out, the one in the trip under way. */
export async function readHarbor(port: Port): Promise<Harbor> {
  const trip = tripUnderWay();
  const ofTrip = trip?.originPortId === port.id ? trip.timingInputs?.tides : null;
  const now = currentTime();
  const tables = [await cachedTides(port), ofTrip ?? null];
  const current = tables.find((tides) => ebbBasis(tides, { start: now, end: now + DAY_MS / 2 }));
  return openHarbor(port, current ?? tables[1] ?? tables[0], now);
}

/** The forecast for an area. One that cannot be read is all gaps, so that the clock still runs. */
async function readForecast(area: Bounds): Promise<AreaForecast> {
  const now = currentTime();
  try {
    return (await readOcean(area, (ocean) => openAreaForecast(ocean, area, now))).value;
  } catch (error) {
    log.warn("The forecast could not be read", error);
    return openAreaForecast(NO_OCEAN, area, now);
  }
}

/** Downloads the forecast for a day out of a port, since a guest can save no pack. */
export function downloadForecastAround(port: Port): Promise<void> {
  return downloadScope(areaForecastScope(boundsAround([port], HARBOR_REACH_NM), currentTime()));
}

/** Loads the tides of a port, and of the bars that a boat out of it may run for. */
export async function loadTidesAround(port: Port): Promise<void> {
  const bars = portsInReach(port.entrance).filter((other) => other !== port && other.hasBar);
  await Promise.all([port, ...bars].map(loadTides));
}
