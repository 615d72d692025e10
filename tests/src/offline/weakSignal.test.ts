import { readGrid, readView } from "@/layers/viewGrids";
import { momentAt } from "@/logbook/moment";
import { oceanState, refreshManifest } from "@/ocean/manifest";
import { readOcean } from "@/ocean/reading";
import { describeStaleParts, inventoryOf } from "@/offline/inventory";
import { openPacks, readPacks } from "@/offline/packs";
import { removeOrphanedPacks, saveArea, savePack, saveTrip } from "@/offline/saving";
import { currentSituation } from "@/offline/staleness";
import { startOffline } from "@/offline/start";
import { chooseSpecies } from "@/preferences/targetSpecies";
import { readOutlook, scoreAt } from "@/scoring/outlook";
import { callApi } from "@/services/api";
import { connectionState } from "@/services/connection";
import { accountPath, onFile, saveValue } from "@/services/storedState";
import { entitlementState } from "@/services/storedStates";
import {
  adoptRecord,
  createRecord,
  deleteRecord,
  readRecord,
  readRecords,
  updateRecord,
} from "@/sync";
import { requireStore } from "@/sync/openStore";
import { startSync } from "@/sync/start";
import { syncRecords } from "@core/api/sync";
import { getTiles } from "@core/api/tiles";
import { proposeTrip } from "@core/api/trips";
import { forecastNear } from "@core/conditions";
import { boundsAround } from "@core/geo";
import { dequantize } from "@core/ocean/layers";
import { rasterView } from "@core/render/raster";
import { scoreOutlook, timedScoreSchema } from "@core/scoring/fishScore";
import { UNREADABLE } from "@core/sync/recordStorage";
import { DAY_MS, HOUR_MS, MINUTE_MS, PACIFIC_ZONE, startOfHour } from "@core/time";
import { openRequest } from "@core/trips/planner";
import { catchOf, UID } from "@tests/support/memorySync";
import { frameOf, oceanOf } from "@tests/support/ocean";
import { connectPhone, givePro, signInAs } from "@tests/support/phone";
import { EVERY_FAULT, publishOcean, server } from "@tests/support/phone/network";
import { subscribeKey } from "valtio/utils";

const SPOT = { lat: 46.85, lon: -124.75 };
const AREA = boundsAround([SPOT], 8);
const PACKS_PATH = accountPath(UID, "offshore.json");

const { files } = connectPhone();
const pass = (ms = 1000) => jest.advanceTimersByTimeAsync(ms);
const newestPack = async () => (await readPacks())[0];
const staleParts = async () => describeStaleParts(await newestPack(), currentSituation());

/** Publishes a fresh pass and forecast run, in which the sea temperature and the wind are both `figure`. */
function publishWater(figure) {
  const bounds = { south: 46, west: -126, north: 48, east: -124 };
  const passed = { bounds, times: [Date.now() - HOUR_MS] };
  const run = { bounds, step: 0.25, times: [Date.now() - HOUR_MS, Date.now() + 5 * DAY_MS] };
  const layers = [
    frameOf("sst", [figure], { ...passed, step: 0.005 }),
    frameOf("chlorophyll", [0.5], passed),
    frameOf("depth", [90], { bounds }),
    frameOf("wind", [figure, 0, figure], run),
    frameOf("currents", [0, 1.2], run),
    frameOf("temperature30", [8], run),
    frameOf("seabedTemperature", [7], run),
  ];
  publishOcean(...layers);
  return oceanOf(...layers);
}

async function save() {
  saveArea(AREA);
  await pass();
  return newestPack();
}

async function mapValues(field) {
  const view = rasterView({ bounds: AREA, width: 200, height: 200 });
  const { value, ...freshness } = await readView(view, (scope) => readGrid(scope, { field }));
  const { band, codes } = value;
  const values = [...new Set(codes)].map((code) => Math.round(dequantize(band, code))).sort();
  return { values, ...freshness };
}

const queryOf = (speciesId) => ({
  point: SPOT,
  speciesId,
  surface: "sst" as const,
  time: startOfHour(Date.now()),
});

let stop;
beforeEach(async () => {
  signInAs(UID);
  entitlementState.entitlement = null;
  files.stored.delete(PACKS_PATH);
  stop = startOffline();
  await pass();
});
afterEach(() => stop());

test("weak signal: deleting a trip drops its pack, which held the trip's and the target species", async () => {
  chooseSpecies("coho");
  const request = openRequest("westport-wa", ["albacore"]);
  const { trip } = await callApi(proposeTrip, { request } as any);
  await adoptRecord("trips", trip);
  await updateRecord("trips", trip.id, { status: "charted" });
  saveTrip(readRecord("trips", trip.id));
  await pass();
  expect((await newestPack()).contents.scoreSets).toMatchObject([
    { speciesId: "albacore" },
    { speciesId: "coho" },
  ]);

  const { trips } = requireStore().replica.tables;
  const entry = trips.entries.get(trip.id);
  trips.put(trip.id, UNREADABLE);
  await removeOrphanedPacks();
  expect(await newestPack()).toMatchObject({ tripId: trip.id });
  trips.put(trip.id, entry);

  const area = await save();
  await deleteRecord("trips", trip.id);
  await pass();
  expect(await readPacks()).toEqual([area]);
});

test.each(EVERY_FAULT)(
  "weak signal: saved data shows at once, with its date, when the tile endpoint %s",
  async (fault) => {
    givePro();
    publishWater(12);
    const { savedAt } = (await save()).contents;
    await pass(10 * HOUR_MS);
    publishWater(16);
    await refreshManifest();
    server.faults[getTiles.path] = fault;

    // No timer runs here, so a reader that waited for anything would never answer.
    expect(await mapValues("sst")).toEqual({ values: [12], isBehind: true, savedAt });
    expect(await mapValues("windSpeed")).toEqual({ values: [12], isBehind: true, savedAt });
    const outlook = await readOutlook(queryOf("coho"));
    expect(outlook).toMatchObject({ isPartial: false, savedAt });
    expect(scoreAt(outlook, Date.now()).factors[0].value).toBeCloseTo(12);
    const forecast = await readOcean(AREA, (ocean) => forecastNear(ocean, [SPOT], Date.now()));
    expect(forecast.value.hours[72].windSpeed).toBeCloseTo(12);
    expect((await momentAt({ ...SPOT, time: Date.now() })).snapshot.sst).toBeCloseTo(12);

    await pass(MINUTE_MS);
    server.faults = {};
    await pass(5 * MINUTE_MS);
    const { revision } = oceanState;
    await mapValues("sst");
    await pass();
    expect(oceanState.revision).toBeGreaterThan(revision);
    expect(await mapValues("sst")).toEqual({ values: [16], isBehind: false });
  },
);

test("weak signal: where only part of a newer pass has arrived, the saved one leaves no hole", async () => {
  givePro();
  publishWater(12);
  const { savedAt } = (await save()).contents;
  publishWater(16);
  await refreshManifest();
  await readOutlook(queryOf("coho"));
  await pass();
  server.faults[getTiles.path] = "hangs";
  const shown = await mapValues("sst");
  expect(shown.values).not.toContain(NaN);
  expect(shown.savedAt).toBe(savedAt);
});

test("weak signal: data that was only looked at is dated by the last manifest that listed it", async () => {
  publishWater(12);
  await refreshManifest();
  const listedAt = Date.now();
  await Promise.all([mapValues("sst"), pass(HOUR_MS)]);
  publishWater(16);
  await refreshManifest();
  server.hasSignal = false;
  expect(await mapValues("sst")).toEqual({ values: [12], isBehind: true, savedAt: listedAt });
});

test.each(EVERY_FAULT)(
  "weak signal: a catch costs at most 20 requests in a minute when sync %s, and syncs afterward",
  async (fault) => {
    const statuses = [];
    const stops = [
      startSync(),
      subscribeKey(connectionState, "isOnline", (isOnline) => statuses.push(isOnline), true),
    ];
    await pass();
    server.faults[syncRecords.path] = fault;
    server.requests = [];
    await createRecord("catches", catchOf());
    await pass(MINUTE_MS);
    const states = () => readRecords("catches").map(({ syncState }) => syncState);
    expect(server.requests.length).toBeLessThanOrEqual(20);
    expect(states()).toContain("local");

    server.faults = {};
    await pass(2 * MINUTE_MS);
    stops.forEach((end) => end());
    expect(states()).not.toContain("local");
    expect(statuses).toEqual([]);
  },
);

test("weak signal: a free user has the server's score for each ticked species, and is told which", async () => {
  const ocean = publishWater(12);
  chooseSpecies("coho");
  savePack({ ...(await save()), speciesIds: ["coho", "chinook", "lingcod"] });
  await pass();
  expect(inventoryOf(await newestPack(), currentSituation(), PACIFIC_ZONE)[0]).toMatchObject({
    name: "FishScore for coho, chinook and lingcod",
    isSaved: true,
  });

  server.hasSignal = false;
  await pass(10 * HOUR_MS);
  await openPacks();
  for (const query of ["coho", "chinook", "lingcod"].map(queryOf)) {
    const onServer = scoreAt(await scoreOutlook(ocean, query, Date.now()), query.time);
    expect(onServer.score).toEqual(expect.any(Number));
    expect(scoreAt(await readOutlook(query), query.time)).toEqual(timedScoreSchema.parse(onServer));
  }
  expect((await readOutlook(queryOf("albacore"))).isPartial).toBe(true);
});

test("weak signal: a pack's standard scores never pass for My water", async () => {
  publishWater(12);
  chooseSpecies("coho");
  await save();
  server.hasSignal = false;
  givePro();
  const myWater = { coho: { temperature: { low: 16, high: 18 } } };
  const outlook = readOutlook({ ...queryOf("coho"), myWater });
  await pass();
  expect(scoreAt(await outlook, Date.now()).doubt).toBe("Too cold for coho");
});

test("weak signal: a pack says what has aged out, and refreshes itself when the signal is back", async () => {
  publishWater(12);
  await save();
  expect(await staleParts()).toBeNull();
  server.hasSignal = false;
  jest.setSystemTime(Date.now() + 71 * HOUR_MS);
  await pass(2 * MINUTE_MS);
  expect(await staleParts()).toMatch(/^sea temperature/);

  publishWater(16);
  server.hasSignal = true;
  await refreshManifest();
  await pass();
  expect(await staleParts()).toBeNull();
  server.hasSignal = false;
  expect((await mapValues("sst")).values).toEqual([16]);
});

test("weak signal: a pack does not keep refreshing when the server has nothing newer", async () => {
  publishWater(12);
  await save();
  jest.setSystemTime(Date.now() + 4 * DAY_MS);
  await pass(2 * MINUTE_MS);
  server.requests = [];
  await pass(HOUR_MS);
  expect(server.requests).toEqual([]);
  expect(await staleParts()).toBe("sea temperature");
});

test("weak signal: after an upgrade a pack names the Pro layers that it lacks, until it has fetched them", async () => {
  publishWater(12);
  await save();
  server.faults[getTiles.path] = "answers 500";
  givePro();
  await pass();
  expect(await staleParts()).toBe(
    "temperature at 30 m, seabed temperature, chlorophyll and currents",
  );
  server.faults = {};
  await pass(MINUTE_MS);
  expect(await staleParts()).toBeNull();
});

test("weak signal: a list of packs that cannot be read is read again, and never overwritten", async () => {
  publishWater(12);
  const pack = await save();
  const written = files.stored.get(PACKS_PATH);
  const read = jest.spyOn(files, "read").mockRejectedValue(new Error("EIO"));
  await expect(openPacks()).rejects.toThrow("EIO");
  saveArea(boundsAround([SPOT], 20));
  await pass();
  expect(files.stored.get(PACKS_PATH)).toBe(written);

  read.mockRestore();
  const { revision } = oceanState;
  await pass(MINUTE_MS);
  expect(oceanState.revision).toBeGreaterThan(revision);
  expect(await readPacks()).toEqual([pack]);
});

test("weak signal: saved areas have names that differ", async () => {
  publishWater(12);
  for (const area of [
    AREA,
    boundsAround([SPOT], 20),
    boundsAround([{ lat: 47.1, lon: -124.6 }], 8),
  ]) {
    saveArea(area);
    await pass();
  }
  const titles = (await readPacks()).map(({ title }) => title);
  expect(titles.slice(1)).toEqual(["27 nm W of Westport (2)", "27 nm W of Westport"]);
  expect(new Set(titles).size).toBe(3);
});

test("a pack that was saved before there were score tiles opens, and gets them", async () => {
  publishWater(12);
  chooseSpecies("lingcod");
  const { speciesIds, askedAt, contents, ...rest } = await save();
  const { scoreSets, ...oldContents } = contents;
  await saveValue(PACKS_PATH, [{ ...rest, contents: oldContents }], onFile);
  await openPacks();
  expect(await newestPack()).toMatchObject({ ...rest, contents: oldContents });
  expect(await staleParts()).toBe("FishScore for lingcod");
  await pass(MINUTE_MS);
  expect(await staleParts()).toBeNull();
});
