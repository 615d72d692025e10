import { saveDay } from "@/logbook/editing";
import { openCachedOcean } from "@/ocean";
import { pictureArea } from "@/picture/view";
import { homePort } from "@/preferences/ports";
import { currentTime } from "@/services";
import { onAccountLeave } from "@/services/accountState";
import { callApi, logUnlessOffline } from "@/services/api";
import { connectionState, keepFresh } from "@/services/connection";
import { currentUid } from "@/services/session";
import { loadRecords, onRecordsRemoved, readRecord, readRecords, updateRecords } from "@/sync";
import { storeState } from "@/sync/openStore";
import { getDayWater } from "@core/api/dayWater";
import { type Bounds, boundsAround } from "@core/geo";
import { dayAt, entriesOf, type Logbook } from "@core/logbook";
import {
  type DayLog,
  dayLogOf,
  daysWithPlaces,
  lastTimeOfDay,
  placesOfDay,
} from "@core/logbook/dayLog";
import { framesArea, packDayWater } from "@core/logbook/dayWater";
import { HISTORY_MS, isWithinHistory } from "@core/logbook/snapshot";
import { readTemperatureGrid } from "@core/ocean/sampling/temperatureGrid";
import type { DayWater } from "@core/records/day";
import { DAY_MS, MINUTE_MS } from "@core/time";
import { latestEndOf } from "@core/tracks";
import { debounce } from "es-toolkit/function";
import pLimit from "p-limit";
import { subscribe } from "valtio";
import { loadDayLine } from "./dayTrack";

/** How long the records must rest first, so that neither a launch nor a hot bite is slowed. */
const REST_MS = 5000;
const CHECK_MS = 10 * MINUTE_MS;

const inTurn = pLimit(1);
/** Each day as it was when its water was last settled. Its track is not read again until it changes. */
const settledDays = new Map<string, string>();
onAccountLeave(() => settledDays.clear());

/** Keeps the water of each day in the past week, whether or not its recap is ever opened. */
export function startKeepingWater(): () => void {
  const checkSoon = debounce(() => void keepRecentWater().catch(logUnlessOffline), REST_MS);
  const stops = [
    keepFresh(checkSoon, CHECK_MS, [getDayWater]),
    subscribe(storeState, () => checkSoon()),
    onRecordsRemoved((removed) => void forgetWater(removed).catch(logUnlessOffline)),
    checkSoon.cancel,
  ];
  return () => stops.forEach((stop) => stop());
}

async function keepRecentWater(): Promise<void> {
  await loadRecords();
  const uid = currentUid();
  await Promise.all(
    listRecentDays()
      .filter(isDue)
      .map((log) => keepWater(log, uid)),
  );
}

const readLogbook = () => ({
  catches: readRecords("catches"),
  observations: readRecords("observations"),
  trips: readRecords("trips"),
  tracks: readRecords("tracks"),
});

function listRecentDays(): DayLog[] {
  // A day more than the history, so that its oldest day is seen whole.
  const isRecent = (time: number) => time >= currentTime() - HISTORY_MS - DAY_MS;
  const { timeZone } = homePort();
  const { catches, observations, trips, tracks } = readLogbook();
  const logbook = {
    catches: catches.filter(({ time }) => isRecent(time)),
    observations: observations.filter(({ time }) => isRecent(time)),
    trips: trips.filter(({ departure }) => isRecent(departure)),
    tracks: tracks.filter((track) => isRecent(latestEndOf(track))),
  };
  const entries = entriesOf(logbook, timeZone);
  return [...daysWithPlaces(entries)]
    .map((day) => dayLogOf(entries, day, timeZone))
    .filter(({ span }) => isRecent(span.end) && span.start <= currentTime());
}

/** Whether to keep a day's water now. A day still under way would soon outgrow its picture. */
function isDue({ day, zone, tracks }: DayLog): boolean {
  if (day < dayAt(currentTime(), zone)) return true;
  const isRecording = tracks.some(({ endedAt }) => endedAt === undefined);
  if (connectionState.isOnline) return !isRecording || !readRecord("days", day)?.water;
  return tracks.length > 0 && !isRecording;
}

/** Stores the water behind a day's picture, unless what is stored will do or it is too late. */
export function keepWater(log: DayLog, uid = currentUid()): Promise<void> {
  return inTurn(async () => {
    if (uid !== currentUid()) return;
    const { isOnline } = connectionState;
    const kept = readRecord("days", log.day)?.water;
    const lengths = log.tracks.map(({ distanceNm, endedAt }) => [distanceNm, endedAt]);
    const state = JSON.stringify([isOnline, !kept, boundsAround(placesOfDay(log, [])), lengths]);
    if (settledDays.get(log.day) === state) return;

    const { line, isGrowing } = await loadDayLine(log);
    const places = placesOfDay(log, line);
    const time = Math.min(lastTimeOfDay(log, line), currentTime());
    const area = pictureArea(places);
    // A phone that is still receiving the track must not shrink the picture of the one that has it.
    const isArriving = isGrowing && log.tracks.every(({ endedAt }) => endedAt !== undefined);
    const willDo =
      kept && (isArriving || (framesArea(kept, area) && !(isOnline && kept.isProvisional)));
    const canBeRead =
      places.length > 0 &&
      isWithinHistory(time, currentTime()) &&
      getDayWater.request.safeParse({ area, time }).success;
    if (!willDo && canBeRead) {
      const water = isOnline
        ? (await callApi(getDayWater, { area, time })).water
        : await readCachedWater(area, time);
      if (uid !== currentUid()) return;
      if (water) return saveDay(log.day, { water });
    }
    if (!isGrowing) settledDays.set(log.day, state);
  });
}

/**
 * Clears the water of the days that these records have left with no position, since it tells where the
 * boat fished. Only a removal does this: on a new phone a day's water may arrive before its records.
 */
function forgetWater(removed: Logbook, uid = currentUid()): Promise<void> {
  const daysOf = (logbook: Logbook) => daysWithPlaces(entriesOf(logbook, homePort().timeZone));
  return inTurn(async () => {
    await loadRecords();
    const days = [...daysOf(removed)].filter((day) => readRecord("days", day)?.water);
    if (days.length === 0 || uid !== currentUid()) return;
    const placed = daysOf(readLogbook());
    const emptied = days.filter((day) => !placed.has(day));
    await updateRecords("days", emptied, { water: undefined });
  });
}

async function readCachedWater(area: Bounds, time: number): Promise<DayWater | null> {
  const { grid } = await readTemperatureGrid(await openCachedOcean(area), area, time);
  return grid && { ...packDayWater(grid), isProvisional: true };
}
