import { cachedTides } from "@/conditions/data";
import { oceanAboard } from "@/ocean";
import { log } from "@/services/log";
import { readRecords } from "@/sync";
import { boundsAround, type LatLon } from "@core/geo";
import { type TimeAndPlace, waypointNear } from "@core/logbook";
import type { Moment } from "@core/records";
import { blankSnapshot, takeSnapshot, tidePortFor } from "@core/snapshot";
import pTimeout from "p-timeout";

/** A slow disk costs the snapshot, which the server can complete, and never the record. */
const SNAPSHOT_TIMEOUT_MS = 2000;

/** Takes the snapshot from what is on the phone. It never waits for the network. */
export async function momentAt({ lat, lon, time }: TimeAndPlace): Promise<Moment> {
  const point = { lat, lon };
  const snapshot = await pTimeout(snapshotAboard(point, time), {
    milliseconds: SNAPSHOT_TIMEOUT_MS,
  }).catch((error) => {
    log.warn("A snapshot was left with gaps", error);
    return blankSnapshot(point, time);
  });
  return { lat, lon, time, snapshot };
}

async function snapshotAboard(point: LatLon, time: number) {
  const port = tidePortFor(point);
  const [ocean, tides] = await Promise.all([
    oceanAboard(boundsAround([point])),
    port && cachedTides(port),
  ]);
  return takeSnapshot({ ocean, tides }, point, time);
}

/** A new moment if a form changed the time or the place, and otherwise nothing. */
export async function movedMoment(from: TimeAndPlace, to: TimeAndPlace): Promise<Partial<Moment>> {
  return from.time === to.time && isSamePlace(from, to) ? {} : momentAt(to);
}

export function isSamePlace(a: LatLon, b: LatLon): boolean {
  return a.lat === b.lat && a.lon === b.lon;
}

export function waypointIdNear(point: LatLon): string | undefined {
  return waypointNear(readRecords("waypoints"), point)?.id;
}
