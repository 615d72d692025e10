import { toStoredText } from "@core/records/formatVersion";
import { IosDisk, iosStorage } from "@tests/support/iosStorage";
import {
  catchOf,
  launchOn,
  memoryServer,
  momentOf,
  MORNING,
  ROOT,
  UID,
} from "@tests/support/memorySync";
import { randomUUID } from "node:crypto";
import { newDevice, twoDevices } from "./devices";

const launchIphone = (disk: IosDisk) => launchOn({ ...newDevice(), storage: iosStorage(disk) });

async function catchesAfterRestart(disk: IosDisk) {
  const app = launchIphone(disk);
  await app.replica.load();
  return app.list("catches");
}

/** A disk with a key for each catch, as earlier versions of the app left it. None has been synced. */
async function oldDisk(count: number) {
  const disk = new IosDisk();
  await iosStorage(disk).multiSet(
    Array.from({ length: count }, (_, index) => {
      const id = randomUUID();
      const edits = [{ writer: "old", number: index + 1, fields: catchOf({ note: "Birds" }) }];
      return [`${ROOT}records/catches/${id}`, toStoredText({ base: { id, userId: UID }, edits })];
    }),
  );
  return disk;
}

async function bytesPerSave(disk: IosDisk) {
  const app = launchIphone(disk);
  await app.replica.load();
  const before = disk.bytesWritten;
  for (let save = 0; save < 200; save++) await app.create("catches", [catchOf()]);
  return (disk.bytesWritten - before) / 200;
}

test("on iOS, a save writes about as much in an old store of 10,000 catches as in one of 10", async () => {
  const [small, large] = [await oldDisk(10), await oldDisk(10_000)];
  const [few, many] = [await bytesPerSave(small), await bytesPerSave(large)];
  expect(many / few).toBeLessThan(1.25);
  expect(many).toBeLessThan(25_000);
  expect(await catchesAfterRestart(large)).toHaveLength(10_200);
}, 60_000);

test("editing and syncing leave iOS's manifest alone", async () => {
  const [disk, server] = [new IosDisk(), memoryServer()];
  const app = launchIphone(disk);
  const [{ id }] = await app.create("catches", [catchOf()]);
  await app.sync(server.send);
  disk.isFullFor = (name) => name === "manifest.json";
  await app.update("catches", id, { count: 2 });
  await app.sync(server.send);
  expect(await catchesAfterRestart(disk)).toMatchObject([{ count: 2, syncState: "synced" }]);
});

test.each([0, 1, 2, 3, 4, 5])(
  "an old store opens whole, and takes edits, when the disk fills after %i writes",
  async (writes) => {
    const disk = await oldDisk(120);
    let left = writes;
    disk.isFullFor = () => left-- <= 0;
    const app = launchIphone(disk);
    await app.replica.load();
    expect(app.list("catches")).toHaveLength(120);

    disk.isFullFor = () => false;
    const [edited, deleted] = app.list("catches");
    await app.update("catches", edited.id, { note: "Birds\nBait" });
    await app.delete("catches", deleted.id);
    const after = await catchesAfterRestart(disk);
    expect(after).toHaveLength(119);
    expect(after.find(({ id }) => id === edited.id).note).toBe("Birds\nBait");
    expect((await iosStorage(disk).getAllKeys()).join()).not.toContain("/records/");
  },
);

test("a save is not lost behind one whose manifest could not be written", async () => {
  const disk = new IosDisk();
  const app = launchIphone(disk);
  disk.isFullFor = (name) => name === "manifest.json";
  const draft = catchOf({ id: randomUUID() });
  await expect(app.create("catches", [draft])).rejects.toThrow("manifest");
  expect(app.list("catches")).toEqual([]);

  disk.isFullFor = () => false;
  await app.create("catches", [{ ...draft, count: 2 }]);
  expect(await catchesAfterRestart(disk)).toMatchObject([{ count: 2 }]);
});

test("records that outgrow their page move, wherever the disk fills", async () => {
  const disk = new IosDisk();
  const app = launchIphone(disk);
  const note = "n".repeat(2000);
  let writes = 0;
  for (const { id } of await app.create("catches", Array(50).fill(catchOf()))) {
    disk.isFullFor = () => ++writes % 3 === 0;
    const save = () => app.update("catches", id, { note });
    await save().catch(() => {
      disk.isFullFor = () => false;
      return save();
    });
  }
  expect(Math.max(...[...disk.files.values()].map(({ length }) => length))).toBeLessThan(70_000);
  expect(await catchesAfterRestart(disk)).toMatchObject(Array(50).fill({ note }));
});

test("a logbook large enough for compiled schemas keeps its order, its gaps and what it cannot read", async () => {
  const device = newDevice();
  const draft = catchOf(momentOf(MORNING, { sst: 15, sourceTimes: { sst: MORNING } }));
  const created = await launchOn(device).create("catches", Array(1200).fill(draft));
  const [key, page] = [...device.stored].at(-2);
  const [newer, newReading, badTime, broken, damaged, ...rest] = page.split("\n");
  const changed = [
    newer.replace(/"solunarPhase":"\w+"/, '"solunarPhase":"eclipse","oxygen":5'),
    newReading.replace('"sourceTimes":{', '"sourceTimes":{"oxygen":5,'),
    badTime.replace(/"sourceTimes":\{[^}]*/, '"sourceTimes":{"sst":0.5'),
    broken.replace(/"capturedAt":\d+/, '"capturedAt":"dawn"'),
    damaged.replace('"edits":[', '"edits":[7,'),
  ];
  device.stored.set(key, [...changed, ...rest].join("\n"));
  const [newerId, newReadingId, ...unreadableIds] = changed.map((line) => line.split("\t")[0]);

  const app = launchOn(device);
  await app.replica.load();
  const { records, unreadable } = app.replica.tables.catches;
  expect([...unreadable]).toEqual(unreadableIds);
  expect(records.get(newerId).snapshot).toEqual({ ...created[0].snapshot, solunarPhase: null });
  expect(records.get(newReadingId).snapshot).toEqual(created[0].snapshot);
  expect(records.keys()).toEqual(created.map(({ id }) => id).filter((id) => !unreadable.has(id)));

  await app.update("catches", rest[0].split("\t")[0], { count: 2 });
  expect(device.stored.get(key).split("\n").slice(0, changed.length)).toEqual(changed);
});

test("a page that was cut short is kept and counted, and its records come back from the server", async () => {
  const { server, device, phone } = await twoDevices();
  await phone.create("catches", Array(9).fill(catchOf()));
  await phone.sync(server.send);
  const [key, page] = [...device.stored].find(([name]) => name.includes("/catches/"));
  device.stored.set(key, page.slice(0, page.length * 0.45));

  const restarted = launchOn(device);
  await restarted.replica.load();
  expect(restarted.list("catches")).toHaveLength(4);
  const later = launchOn(device);
  await later.sync(server.send);
  expect(later.list("catches")).toHaveLength(10);
  expect(later.replica.tables.catches.unreadable.size).toBe(1);
});
