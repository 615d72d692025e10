import { cachedTides } from "@/conditions/data";
import { openCachedOcean } from "@/ocean";
import { currentTime } from "@/services";
import { createLog } from "@/services/log";
import { readRecords } from "@/sync";
import { confirm } from "@/ui/Confirm";
import { boundsAround, isSamePoint, type LatLon } from "@core/geo";
import { type TimeAndPlace, waypointNear } from "@core/logbook";
import {
  blankSnapshot,
  fillGaps,
  isWithinHistory,
  listReadings,
  splitReadings,
  takeSnapshot,
  tidePortFor,
} from "@core/logbook/snapshot";
import { hasTimeAndPlace, type LoggedAt, type Moment } from "@core/records";
import pTimeout from "p-timeout";

const log = createLog("logbook/moment");

/** How long a save waits for its snapshot. After that it is saved with gaps, for the server to fill. */
const SNAPSHOT_TIMEOUT_MS = 2000;

const REPLACE = {
  title: "Replace the conditions?",
  message: "They will be looked up again, and any with no data will be blank.",
  confirmLabel: "Save and replace",
};
const ERASE = {
  title: "Erase the conditions?",
  message: "Ocean data goes back only seven days, so they cannot be looked up again.",
  confirmLabel: "Save and erase",
  destructive: true,
};

/** A time and place with its snapshot of conditions, from cached data only. */
export async function momentAt({ lat, lon, time }: TimeAndPlace): Promise<Moment> {
  const point = { lat, lon };
  const snapshot = await pTimeout(cachedSnapshot(point, time), {
    milliseconds: SNAPSHOT_TIMEOUT_MS,
  }).catch((error) => {
    log.warn("A snapshot was left with gaps", error);
    return blankSnapshot(point, time);
  });
  return { lat, lon, time, snapshot };
}

async function cachedSnapshot(point: LatLon, time: number) {
  const port = tidePortFor(point);
  const [ocean, tides] = await Promise.all([
    openCachedOcean(boundsAround([point])),
    port && cachedTides(port),
  ]);
  return takeSnapshot({ ocean, tides }, point, time);
}

/** A moment that may lack its time of day or its position, as an old catch's does. */
export type LoggedMoment = LoggedAt & Pick<Moment, "snapshot">;

/**
 * A saved record's moment at a corrected time or place. It keeps every reading that still holds. If
 * it lacked its hour or position, its readings are the angler's own, and all of them hold.
 */
export async function moveMoment(from: LoggedMoment, to: LoggedAt): Promise<LoggedMoment> {
  if (hasTimeAndPlace(from) && hasTimeAndPlace(to)) {
    const moment = await momentAt(to);
    return { ...moment, snapshot: fillGaps(moment.snapshot, splitReadings(from, to).kept) };
  }
  const blank = blankSnapshot(hasTimeAndPlace(to) ? to : null, to.time);
  const snapshot = fillGaps(blank, listReadings(from.snapshot));
  return { isUntimed: undefined, timeZone: undefined, ...to, snapshot };
}

/** Asks before a move that costs a record some of its readings, and resolves to whether to go on. */
export async function confirmMove(from: LoggedMoment, to: LoggedAt): Promise<boolean> {
  if (!hasTimeAndPlace(from) || !hasTimeAndPlace(to)) return true;
  const { kept, outdated } = splitReadings(from, to);
  if (outdated.length === 0) return true;
  const cause = `${kept.length > 0 ? "Some of the" : "The"} saved conditions do not hold at the new ${isSamePoint(from, to) ? "time" : "position"}.`;
  const outcome = isWithinHistory(to.time, currentTime()) ? REPLACE : ERASE;
  return confirm({
    ...outcome,
    message: `${cause} ${outcome.message}`,
    cancelLabel: "Keep editing",
  });
}

export function waypointIdNear(point: LatLon): string | undefined {
  return waypointNear(readRecords("waypoints"), point)?.id;
}
