import { followEffort } from "@/season/effort";
import { connectionState } from "@/services/connection";
import { addTrackChunk, createRecord, loadRecords, readRecord } from "@/sync";
import { ApiError } from "@core/api/errors";
import { getTrackWater } from "@core/api/tracks";
import { travel } from "@core/geo";
import { HOUR_MS, MINUTE_MS, systemClock } from "@core/time";
import { lengthNm } from "@core/tracks";
import { SPOT } from "@tests/support/memorySync";
import { NOW } from "@tests/support/ocean";
import { newPhone } from "@tests/support/phone";
import { requestsTo, server } from "@tests/support/phone/network";
import { range } from "es-toolkit/math";

const WATER = {
  sst: 16,
  chlorophyll: 0.2,
  depthM: 900,
  breakDistanceKm: 2,
  tidePhase: "rising",
  solunarPhase: "none",
};
const POINTS = range(61).map((minute) => ({
  ...travel(SPOT, 270, minute / 10),
  t: NOW - HOUR_MS + minute * MINUTE_MS,
}));

let stop: () => void;
let id: string;
const effort = () => readRecord("tracks", id).effort;
const wait = (minutes = 1) => jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
const askedFor = () => requestsTo(getTrackWater).map(({ places }) => places.length);

function answer(settled = Infinity, water = WATER) {
  server.handlers[getTrackWater.path] = ({ places }) => ({
    waters: places.map((_, at) => (at < settled ? WATER : water)),
    settled: Math.min(settled, places.length),
  });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  newPhone({ clock: systemClock });
  answer();
  await loadRecords();
  const span = { startedAt: NOW - HOUR_MS, endedAt: NOW };
  ({ id } = await createRecord("tracks", { name: "Troll", ...span, distanceNm: lengthNm(POINTS) }));
  stop = followEffort();
});
afterEach(() => stop());

test("a track gets its hours with no signal, and its water once there is one", async () => {
  server.hasSignal = connectionState.isOnline = false;
  await addTrackChunk(id, 0, POINTS);
  await wait();
  expect(effort()).toMatchObject({ minutes: Array(6).fill(10), chlorophyll: Array(6).fill(null) });
  expect(effort().solunarPhase).not.toContain(null);

  server.hasSignal = connectionState.isOnline = true;
  await wait(180);
  expect(effort()).toMatchObject({ chlorophyll: Array(6).fill(0.2), lookedUp: 6 });
  expect(askedFor()).toEqual([6]);
});

test("a track is not measured until all of it has arrived", async () => {
  await addTrackChunk(id, 0, POINTS.slice(0, 30));
  await wait();
  expect(effort()).toBeUndefined();
  await addTrackChunk(id, 1, POINTS.slice(30));
  await wait();
  expect(effort().minutes).toHaveLength(6);
});

test("what a failed source left open is asked for again an hour later", async () => {
  answer(2, { ...WATER, tidePhase: null });
  await addTrackChunk(id, 0, POINTS);
  await wait(50);
  expect(effort()).toMatchObject({ sst: Array(6).fill(16), lookedUp: 2 });
  answer();
  await wait(30);
  expect(effort().tidePhase).toEqual(Array(6).fill("rising"));
  expect(askedFor()).toEqual([6, 4]);
});

test("past the day's limit, the server is left alone for a while", async () => {
  server.handlers[getTrackWater.path] = () => Promise.reject(new ApiError("too-many", "No more."));
  await addTrackChunk(id, 0, POINTS);
  await wait(50);
  expect(askedFor()).toEqual([6]);
});
