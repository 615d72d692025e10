import { deleteEntries, saveDay } from "@/logbook/editing";
import { openFreshOcean } from "@/ocean";
import { refreshManifest } from "@/ocean/manifest";
import { startKeepingWater } from "@/recap/keepWater";
import { connectionState } from "@/services/connection";
import {
  addTrackChunk,
  createRecord,
  createRecords,
  deleteRecord,
  readRecord,
  readRecords,
  syncNow,
  updateRecord,
} from "@/sync";
import { resetAccountState } from "@/services/accountState";
import { getDayWater } from "@core/api/dayWater";
import { boundsContain, travel } from "@core/geo";
import { entriesOf } from "@core/logbook";
import { packDayWater } from "@core/logbook/dayWater";
import { readTemperatureGrid } from "@core/ocean/sampling/temperatureGrid";
import { DAY_MS, MINUTE_MS, PACIFIC_ZONE } from "@core/time";
import { freshDevice } from "@tests/support/importing";
import { catchOf, launchOn, momentOf, MORNING, SPOT } from "@tests/support/memorySync";
import { frameOf, NOW, oceanOf, TEST_BOUNDS } from "@tests/support/ocean";
import { newPhone } from "@tests/support/phone";
import { publishOcean, requestsTo, server } from "@tests/support/phone/network";

jest.useFakeTimers();

const DAY = "2027-08-14";
const HISTORY = oceanOf(frameOf("sst", [17]));

const keptWater = () => readRecord("days", DAY)?.water;
/** Lets a piece of work end, and the job that follows it. */
async function settle(work?: Promise<unknown>) {
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  await work;
}

let phone, stop;
beforeEach(() => {
  resetAccountState();
  phone = newPhone();
  server.handlers[getDayWater.path] = async ({ area, time }) => ({
    water: packDayWater((await readTemperatureGrid(HISTORY, area, time)).grid),
  });
  stop = startKeepingWater();
});
afterEach(() => stop());

test("the water is kept with no recap opened, and again only when the day outgrows it", async () => {
  await settle(createRecord("catches", catchOf()));
  expect(keptWater()).toMatchObject({ lowC: expect.closeTo(17), sourceTime: NOW });

  await settle(createRecord("catches", catchOf(travel(SPOT, 270, 0.5))));
  expect(requestsTo(getDayWater)).toHaveLength(1);

  const far = travel(SPOT, 270, 30);
  await settle(createRecord("catches", catchOf(far)));
  expect(requestsTo(getDayWater)).toHaveLength(2);
  expect(boundsContain(keptWater().area, far)).toBe(true);
});

test("with no signal the phone's tiles give it, until the server's history does", async () => {
  publishOcean(frameOf("sst", [15]));
  await settle(refreshManifest());
  await settle(readTemperatureGrid(await openFreshOcean(TEST_BOUNDS), TEST_BOUNDS, NOW));
  connectionState.isOnline = false;
  phone.now += DAY_MS;
  await settle(createRecord("catches", catchOf()));
  expect(keptWater()).toMatchObject({ lowC: expect.closeTo(15), isProvisional: true });

  phone.now += 5 * DAY_MS;
  connectionState.isOnline = true;
  await settle();
  expect(requestsTo(getDayWater)).toMatchObject([{ time: MORNING }]);
  expect(keptWater().lowC).toBeCloseTo(17);
});

test("a day from before the history is not asked for", async () => {
  await settle(createRecord("catches", catchOf(momentOf(MORNING - 7.5 * DAY_MS))));
  expect([requestsTo(getDayWater), readRecords("days")]).toEqual([[], []]);
});

test("two phones that each make the same day keep all that both wrote", async () => {
  const tablet = launchOn(freshDevice());
  async function writeOnBoth() {
    await saveDay(DAY, { crew: "Ann, Bo", note: "Fog until nine" });
    await tablet.create("days", [{ id: DAY }]);
    await tablet.update("days", DAY, { crew: "Bo, Cy", note: "Lost a big one", fuelL: 300 });
    await tablet.sync(server.send);
    await syncNow();
  }
  await settle(writeOnBoth());
  expect(readRecords("days")).toMatchObject([
    {
      crew: "Bo, Cy, Ann",
      note: "Lost a big one\nFog until nine",
      fuelL: 300,
      syncState: "synced",
    },
  ]);
});

describe("deleting", () => {
  const listEntries = () =>
    entriesOf({ catches: readRecords("catches"), days: readRecords("days") }, PACIFIC_ZONE);

  test("a day's notes keeps its water, and deleting the whole day does not", async () => {
    await settle(createRecord("catches", catchOf()));
    await settle(saveDay(DAY, { crew: "Ann" }));

    await settle(deleteEntries(listEntries().slice(1)));
    expect(listEntries()).toMatchObject([{ kind: "catches" }]);
    expect(requestsTo(getDayWater)).toHaveLength(1);
    expect(keptWater()).toBeDefined();

    await settle(deleteEntries(listEntries()));
    expect([listEntries(), keptWater()]).toEqual([[], undefined]);
  });

  test("a whole day spares what another phone wrote meanwhile", async () => {
    await settle(createRecord("catches", catchOf()));
    await settle(saveDay(DAY, { note: "Fog until nine" }).then(syncNow));
    const tablet = launchOn(freshDevice());
    async function writeAndDelete() {
      await tablet.sync(server.send);
      await tablet.update("days", DAY, { crew: "Cy", note: "Fog until nine\nLost a big one" });
      await deleteEntries(listEntries());
      await tablet.sync(server.send);
    }
    await settle(writeAndDelete());
    await settle(syncNow());
    expect(readRecords("days")).toMatchObject([{ crew: "Cy", note: "Lost a big one" }]);
    expect(keptWater()).toBeUndefined();
  });
});

test.each<[string, (id: string) => Promise<unknown>]>([
  ["deleted", (id) => deleteRecord("catches", id)],
  ["moved to another date", (id) => updateRecord("catches", id, momentOf(MORNING - 30 * DAY_MS))],
])("the fished area goes when the day's last catch is %s", async (_, remove) => {
  await settle(createRecords("catches", [catchOf(), catchOf()]));
  await settle(saveDay(DAY, { crew: "Ann" }));
  phone.now += 20 * DAY_MS;
  const [first, last] = readRecords("catches");

  await settle(remove(first.id));
  expect(keptWater()).toBeDefined();
  await settle(remove(last.id));
  expect([keptWater(), readRecord("days", DAY).crew]).toEqual([undefined, "Ann"]);
});

test("a track holds the water of each day that it covers, until it is deleted", async () => {
  await settle(createRecord("catches", catchOf()));
  const span = { startedAt: MORNING - DAY_MS, endedAt: MORNING };
  await settle(createRecord("tracks", { name: "Overnight", distanceNm: 90, ...span }));

  await settle(deleteRecord("catches", readRecords("catches")[0].id));
  expect(keptWater()).toBeDefined();
  await settle(deleteRecord("tracks", readRecords("tracks")[0].id));
  expect(keptWater()).toBeUndefined();
});

test.each([
  ["finished", MORNING + DAY_MS],
  ["still recording", undefined],
])("the fishless second day of a track that is %s keeps its water", async (_, endedAt) => {
  phone.now += DAY_MS;
  const points = [MORNING, MORNING + DAY_MS].map((t) => ({ ...SPOT, t }));
  async function record() {
    const track = { name: "Overnight", distanceNm: 0, startedAt: points[0].t, endedAt };
    await addTrackChunk((await createRecord("tracks", track)).id, 0, points);
  }
  await settle(record());
  expect(
    readRecords("days")
      .map(({ id }) => id)
      .sort(),
  ).toEqual([DAY, "2027-08-15"]);
  expect(readRecord("days", "2027-08-15").water.lowC).toBeCloseTo(17);
});

test("water that arrives before its day's records is kept", async () => {
  const water = packDayWater((await readTemperatureGrid(HISTORY, TEST_BOUNDS, NOW)).grid);
  await settle(saveDay(DAY, { water }));
  await settle(createRecord("catches", catchOf(momentOf(MORNING - 30 * DAY_MS))));
  await settle(deleteRecord("catches", readRecords("catches")[0].id));
  expect(keptWater()).toEqual(water);
});
