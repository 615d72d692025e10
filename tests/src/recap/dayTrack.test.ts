import { loadDayTrack } from "@/recap/dayTrack";
import { addTrackChunk, createRecord, readRecords } from "@/sync";
import { DEFAULT_UNITS } from "@core/format/units";
import { travel } from "@core/geo";
import { entriesOf } from "@core/logbook";
import { dayLogOf } from "@core/logbook/dayLog";
import { recapOf } from "@core/logbook/recap";
import { HOUR_MS, MINUTE_MS, PACIFIC_ZONE } from "@core/time";
import { newPhone } from "@tests/support/phone";
import { TUNA_BOAT, tunaDay } from "@tests/support/tunaDay";
import { range } from "es-toolkit/math";

const { points, at } = tunaDay("2027-08-10");

async function saveTrack(line: typeof points, endedAt?: number) {
  newPhone();
  const track = { name: "Track", startedAt: line[0].t, endedAt, distanceNm: 0 };
  await addTrackChunk((await createRecord("tracks", track)).id, 0, line);
}

async function recapOn(day: string) {
  const entries = entriesOf({ tracks: readRecords("tracks") }, PACIFIC_ZONE);
  const log = dayLogOf(entries, day, PACIFIC_ZONE);
  const track = await loadDayTrack(log);
  return { ...track, ...recapOf(log, track, TUNA_BOAT, DEFAULT_UNITS) };
}

test("a track that is still recording is in each day that it has reached, and no other", async () => {
  const late = points.map((point) => ({ ...point, t: point.t + 18 * HOUR_MS }));
  await saveTrack(late);
  const tracks = [{ endedAt: late.at(-1).t }];
  expect(await recapOn("2027-08-10")).toMatchObject({ tracks, runNm: expect.closeTo(20, 0) });
  expect(await recapOn("2027-08-11")).toMatchObject({
    tracks,
    runNm: expect.closeTo(84, 0),
    fishing: { hours: expect.closeTo(4, 1) },
  });
  expect(await recapOn("2027-08-12")).toMatchObject({ tracks: [], runNm: null });
});

test("a drive inland is no run, burns no fuel and is not on the map", async () => {
  const drive = range(120).map((minute) => ({
    ...travel({ lat: 46.98, lon: -123.8 }, 90, 0.8 * minute),
    t: at("15:00") + minute * MINUTE_MS,
  }));
  await saveTrack(drive, drive.at(-1).t);
  expect(await recapOn("2027-08-10")).toMatchObject({ runNm: null, fuel: null, line: [] });
});
