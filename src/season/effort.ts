import { cachedTides } from "@/conditions/data";
import { openCachedOcean } from "@/ocean";
import { readBoat } from "@/preferences/boat";
import { currentTime } from "@/services";
import { callApi, logUnlessOffline } from "@/services/api";
import { isFailing } from "@/services/backoff";
import { connectionState, keepFresh, OfflineError } from "@/services/connection";
import { readRecord, readRecords, readTrackPoints, updateRecord } from "@/sync";
import { currentStore, storeState } from "@/sync/openStore";
import { ApiError } from "@core/api/errors";
import { getTrackWater, MAX_STINTS_PER_REQUEST } from "@core/api/tracks";
import { boundsAround } from "@core/geo";
import { blankEffort, fillEffort, placeStints, waterOfSnapshot } from "@core/logbook/effort";
import { takeSnapshot, tidePortFor } from "@core/logbook/snapshot";
import type { Effort, Track, TrackPoint } from "@core/records";
import { ASSUMED_HANDLING } from "@core/records/boat";
import { countChunks } from "@core/sync";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { findFishingSpans, isPartial } from "@core/tracks";
import { yieldToScreen } from "@core/util/steps";
import { memoize, throttle } from "es-toolkit/function";
import pLimit from "p-limit";
import { subscribe } from "valtio";

/** How long after a change to the records, or a launch, the tracks are looked over. */
const SETTLE_MS = 1000;
const RECHECK_MS = 15 * MINUTE_MS;
/** How long the server is left alone once it has refused, or could not settle a track. */
const REST_MS = HOUR_MS;

/** Whether a track is finished and has times, but has not been measured. */
export function awaitsEffort({ effort, endedAt, isUntimed }: Track): boolean {
  return !effort && !isUntimed && endedAt !== undefined;
}

const awaitsWater = ({ effort }: Track) => !!effort && effort.lookedUp < effort.after.length;

/**
 * Keeps each finished track's effort with it: at once from what the phone holds, and then with the
 * gaps filled by the server. The newest goes first, since the ocean's history is short.
 */
export function followEffort(): () => void {
  const queue = pLimit(1);
  /** How many chunks each track had when it turned out to lack some. */
  const partial = new Map<string, number>();
  const restsUntil = new Map<string, number>();

  async function measureAll(): Promise<void> {
    for (const track of newestTracks(awaitsEffort)) {
      const chunks = intactChunks(track);
      if (chunks === 0 || partial.get(track.id) === chunks) continue;
      const isWhole = await measureTrack(track).catch(logUnlessOffline);
      if (isWhole === false) partial.set(track.id, Math.min(chunks, intactChunks(track)));
    }
  }

  async function lookUpAll(): Promise<void> {
    const due = newestTracks(awaitsWater).filter(
      ({ id }) => currentTime() >= (restsUntil.get(id) ?? 0),
    );
    const rest = ({ id }: Track) => restsUntil.set(id, currentTime() + REST_MS);
    for (const track of due) {
      try {
        if (connectionState.isOnline && !(await lookUpWater(track))) rest(track);
      } catch (error) {
        if (error instanceof ApiError && error.code === "too-many") return due.forEach(rest);
        logUnlessOffline(error);
        if (error instanceof OfflineError || isFailing(getTrackWater)) return;
        rest(track);
      }
    }
  }

  const check = throttle(
    () => {
      if (!currentStore()?.replica.isLoaded || queue.pendingCount > 0) return;
      void queue(() => measureAll().then(lookUpAll));
    },
    SETTLE_MS,
    { edges: ["trailing"] },
  );
  const stops = [
    keepFresh(check, RECHECK_MS, [getTrackWater]),
    subscribe(storeState, check),
    check.cancel,
  ];
  return () => stops.forEach((stop) => stop());
}

function newestTracks(isWanted: (track: Track) => boolean): Track[] {
  return readRecords("tracks")
    .filter(isWanted)
    .sort((a, b) => b.startedAt - a.startedAt);
}

function intactChunks({ id }: Track): number {
  const store = currentStore();
  return store ? countChunks(store.replica, id).intact : 0;
}

/** A track's points, or null while some have not arrived. */
async function readWholeTrack(track: Track): Promise<TrackPoint[] | null> {
  const points = await readTrackPoints(track.id);
  return points.length === 0 || isPartial(track, points) ? null : points;
}

/** Saves a track's effort with the water that the phone has cached. False if the track is not all here. */
async function measureTrack(track: Track): Promise<boolean> {
  const points = await readWholeTrack(track);
  if (!points) return false;
  const { cruiseKt } = readBoat() ?? ASSUMED_HANDLING;
  const spans = await findFishingSpans(points, cruiseKt, yieldToScreen);
  const blank = blankEffort(spans, points[0], track.startedAt);
  const places = placeStints(blank, points);
  const ocean = await openCachedOcean(boundsAround([points[0], ...places]));
  const tidesOf = memoize(cachedTides);
  const waters = [];
  for (const place of places) {
    const port = tidePortFor(place);
    const tides = port && (await tidesOf(port));
    waters.push(waterOfSnapshot(await takeSnapshot({ ocean, tides }, place, place.time)));
    await yieldToScreen();
  }
  // Another device may have been quicker.
  if (effortOf(track)) return true;
  await updateRecord("tracks", track.id, { effort: fillEffort(blank, waters) });
  return true;
}

const effortOf = ({ id }: Track): Effort | undefined => readRecord("tracks", id)?.effort;

/** Has the server fill a track's gaps. False if some of it has to be asked for again. */
async function lookUpWater(track: Track): Promise<boolean> {
  const points = await readWholeTrack(track);
  if (!points) return false;
  for (let effort = effortOf(track); effort; effort = effortOf(track)) {
    const first = effort.lookedUp;
    const places = placeStints(effort, points).slice(first, first + MAX_STINTS_PER_REQUEST);
    if (places.length === 0) break;
    const { waters, settled } = await callApi(getTrackWater, { places });
    await updateRecord("tracks", track.id, {
      effort: { ...fillEffort(effort, waters, first), lookedUp: first + settled },
    });
    if (settled < places.length) return false;
  }
  return true;
}
