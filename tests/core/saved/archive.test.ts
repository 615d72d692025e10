import { photoKey } from "@core/api/photos";
import { ImportError } from "@core/exchange";
import { sourceOfBytes } from "@core/exchange/byteSource";
import { RECORD_KINDS } from "@core/records";
import { importArchive, openArchive, writeArchive } from "@core/saved/archive";
import { loadTrackPoints, requestSignatures } from "@core/sync";
import { headSchema } from "@functions/records/accountRecords";
import { fromDocument } from "@functions/records/documents";
import written from "@tests/fixtures/format-1.json";
import { FLOAT_PLAN_DETAILS } from "@tests/support/floatPlan";
import { freshDevice } from "@tests/support/importing";
import { memoryFiles } from "@tests/support/memoryFiles";
import {
  catchOf,
  launchOn,
  memoryServer,
  memoryStorage,
  MORNING,
  SPOT,
  UID,
} from "@tests/support/memorySync";
import { TUNA_BOAT, tunaDay } from "@tests/support/tunaDay";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { randomUUID } from "node:crypto";

/** It holds what a ZIP file's headers start with, as any large photo may. */
const jpegOf = (mark: number, length = 12) =>
  new Uint8Array(Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0x50, 0x4b, 7, 8, mark])], length));

function accountOf(uid: string, device = freshDevice()) {
  const [app, server] = [launchOn(device, uid), memoryServer(undefined, undefined, uid)];
  return {
    uid,
    app,
    server,
    photos: new Map(),
    queued: new Set(),
    sync: () => app.sync(server.send),
  };
}
type Account = ReturnType<typeof accountOf>;

/** The account of a phone that last synced with the first release. */
async function firstReleaseAccount() {
  const files = memoryFiles(
    new Map(Object.entries(written.files).map(([path, text]) => [path, Buffer.from(text)])),
  );
  const account = accountOf(UID, {
    storage: memoryStorage(new Map(Object.entries(written.storage))),
    files,
    newId: randomUUID,
  });
  for (const [path, text] of Object.entries(written.firestore)) {
    const [kind, id] = path.split("/");
    account.server.records.set(
      path,
      fromDocument(kind as any, { id, data: () => JSON.parse(text) } as any),
    );
  }
  await account.server.account.transact(async ({ write }) =>
    write(headSchema.parse(written.head), []),
  );
  await account.app.replica.load();
  account.photos.set(
    photoKey({ kind: "catches", id: account.app.list("catches")[0].id, name: "a.jpg" }),
    jpegOf(1),
  );
  return account;
}

async function fullAccount() {
  const account = await firstReleaseAccount();
  const { app } = account;
  await app.update("tracks", app.list("tracks")[0].id, { endedAt: MORNING });
  const { track, points } = tunaDay("2027-08-13");
  const [{ id }] = await app.create("tracks", [track]);
  await app.addTrackChunk(id, 0, points);
  await app.create("days", [{ id: "2027-08-13", crew: "Sue", note: "Flat calm", fuelL: 300 }]);
  await app.create("settings", [
    {
      id: UID,
      units: "metric",
      boat: TUNA_BOAT,
      floatPlan: FLOAT_PLAN_DETAILS,
      myWater: { albacore: { temperature: { low: 15, high: 17 } } },
    },
  ]);
  await requestSignatures(app.replica);
  await account.sync();
  return account;
}

async function exportOf({ app, photos }: Account, job = {}) {
  const pieces = [];
  const report = await writeArchive(app.replica, {
    now: MORNING,
    readPhoto: async (photo) => photos.get(photoKey(photo)) ?? null,
    append: async (bytes) => void pieces.push(bytes),
    beforeStep: async () => {},
    ...job,
  });
  return { ...report, file: new Uint8Array(Buffer.concat(pieces)) };
}

async function importInto({ uid, app, photos, queued }: Account, file: Uint8Array, job = {}) {
  return importArchive(
    await openArchive(sourceOfBytes(file)),
    { uid, replica: app.replica, editor: app },
    {
      takesSettings: true,
      hasPhoto: async (photo) => photos.has(photoKey(photo)),
      queuePhotos: async (some) => some.forEach((photo) => queued.add(photoKey(photo))),
      writePhoto: async (photo, bytes) => void photos.set(photoKey(photo), bytes),
      beforeStep: async () => {},
      ...job,
    },
  );
}

/** Everything that a new phone gets from the account's server, as if the account were the skipper's. */
async function contentsOf({ uid, server, sync }: Account) {
  await sync();
  const app = launchOn(freshDevice(), uid);
  await app.sync(server.send);
  const records = RECORD_KINDS.map((kind) =>
    [...app.list(kind)].sort((a, b) => a.id.localeCompare(b.id)),
  );
  const points = await Promise.all(
    records[RECORD_KINDS.indexOf("tracks")].map(({ id }) => loadTrackPoints(app.replica, id)),
  );
  return JSON.parse(JSON.stringify({ records, points }).replaceAll(`"${uid}"`, `"${UID}"`));
}

function edited(file: Uint8Array, edit: (text: string) => string, folder = "") {
  const entries = Object.entries(unzipSync(file)).map(([name, bytes]) => [
    folder + name,
    name.endsWith(".json") ? strToU8(edit(strFromU8(bytes))) : bytes,
  ]);
  return zipSync(Object.fromEntries(entries));
}

test("every kind of record, with points and photos, imports whole into another account and syncs", async () => {
  const [source, other] = [await fullAccount(), accountOf("mate")];
  const { file, ...report } = await exportOf(source);
  expect(Object.keys(report.manifest.records)).toEqual(RECORD_KINDS);
  expect(report).toMatchObject({
    bytes: file.length,
    missingPhotos: [],
    unsignedCount: 0,
    damagedCount: 0,
  });

  expect(await importInto(other, file)).toMatchObject({
    addedCount: 9,
    leftOutCount: 0,
    photoCount: 1,
  });
  expect(await contentsOf(other)).toEqual(await contentsOf(source));
  for (const { fields } of other.server.records.values()) expect(fields.userId).toBe("mate");
  expect([other.photos, [...other.queued]]).toEqual([source.photos, [...source.photos.keys()]]);
  expect(await importInto(other, file)).toMatchObject({
    addedCount: 0,
    knownCount: 9,
    photoCount: 0,
  });
});

test("stopping while a photo is unpacked does not count it as damaged", async () => {
  const { file } = await exportOf(await fullAccount());
  let isQueued = false;
  const importing = importInto(accountOf("mate"), file, {
    queuePhotos: async () => (isQueued = true),
    async beforeStep() {
      if (isQueued) throw new ImportError("Stopped");
    },
  });
  await expect(importing).rejects.toThrow("Stopped");
});

test("an import that is cut short at any step is completed by running it again", async () => {
  const source = await fullAccount();
  const [{ file }, whole] = [await exportOf(source), await contentsOf(source)];
  const everyStep = jest.fn(async () => {});
  await importInto(accountOf("mate"), file, { beforeStep: everyStep });
  for (let steps = 0; steps < everyStep.mock.calls.length; steps++) {
    const other = accountOf("mate");
    let left = steps;
    const beforeStep = async () => {
      if (left-- === 0) throw new Error("Stopped");
    };
    await expect(importInto(other, file, { beforeStep })).rejects.toThrow("Stopped");
    await other.sync();
    await importInto(other, file);
    expect([await contentsOf(other), other.photos]).toEqual([whole, source.photos]);
  }
}, 60_000);

test("with no signal, queued edits go along, and an imported account can be exported again", async () => {
  const [source, second, third] = [await fullAccount(), accountOf("mate"), accountOf("deckhand")];
  await source.app.update("trips", source.app.list("trips")[0].id, { status: "completed" });
  await source.app.update("catches", source.app.list("catches")[0].id, { count: 7 });
  await importInto(second, (await exportOf(source)).file);
  await importInto(third, (await exportOf(second)).file);
  expect(await contentsOf(third)).toEqual(await contentsOf(source));
  expect(third.app.list("trips")).toMatchObject([{ status: "completed", syncState: "synced" }]);
});

test("in its own account, deleted records come back and others stay as they are", async () => {
  const source = await fullAccount();
  const [{ file }, { app }] = [await exportOf(source), source];
  for (const kind of ["trips", "reports", "tracks"] as const)
    await app.deleteMany(
      kind,
      app.list(kind).map(({ id }) => id),
    );
  await app.update("catches", app.list("catches")[0].id, { count: 7 });
  await app.update("days", "2027-08-13", { crew: "Tom", note: undefined });
  await app.update("settings", UID, { units: "imperial" });
  await source.sync();

  expect(await importInto(source, file, { takesSettings: false })).toMatchObject({ addedCount: 4 });
  expect((await contentsOf(source)).points.flat()).toHaveLength(482);
  expect(
    [app.list("reports"), app.list("catches"), app.list("days"), app.list("settings")].flat(),
  ).toMatchObject([
    { full: true, syncState: "synced" },
    { count: 7 },
    { crew: "Tom", note: "Flat calm" },
    { units: "imperial" },
  ]);
});

test.each([
  ["text", (text) => text.replace('"conditions":"', "$&Forged ")],
  ["id", (text) => text.replace("000000000011", "000000000099")],
])("the server refuses a report whose %s was changed in the file", async (_, edit) => {
  const other = accountOf("mate");
  await importInto(other, edited((await exportOf(await fullAccount())).file, edit, "Blueseam/"));
  await other.sync();
  expect(other.app.list("reports")[0].rejection).toMatch(/that Blueseam made/);
  const kinds = [...other.server.records.values()].map(({ kind }) => kind);
  expect([kinds.includes("trips"), kinds.includes("reports")]).toEqual([true, false]);
});

test("an export says what it lacks, and its import what it leaves out", async () => {
  const source = await firstReleaseAccount();
  source.photos.clear();
  const [{ id }] = await source.app.create("tracks", [
    { name: "Under way", startedAt: MORNING, distanceNm: 0 },
  ]);
  await source.app.addTrackChunk(id, 0, [{ ...SPOT, t: MORNING + 9000 }]);
  const { file, ...report } = await exportOf(source);
  expect(report).toMatchObject({
    missingPhotos: [{ name: "a.jpg" }],
    unsignedCount: 2,
    manifest: { absentPhotos: 1 },
  });
  expect(report.partialTracks).toContain("Under way");

  const other = accountOf("mate");
  expect(
    await importInto(
      other,
      edited(file, (text) => text.replace('"name":"Flats"', '"name":7')),
    ),
  ).toMatchObject({ leftOutCount: 3 });
  expect(other.app.replica.tables.tracks.records.get(id).endedAt).toBe(MORNING + 9000);
});

test("photos are written out one at a time, and those that do not fit go into a further file", async () => {
  const [source, other] = [accountOf(UID), accountOf("mate")];
  const catches = await source.app.create(
    "catches",
    Array(30).fill(catchOf({ photos: ["a.jpg"] })),
  );
  catches.forEach(({ id }, index) =>
    source.photos.set(photoKey({ kind: "catches", id, name: "a.jpg" }), jpegOf(index, 5000)),
  );
  let [held, mostHeld] = [0, 0];
  await exportOf(source, {
    readPhoto: async () => jpegOf((mostHeld = Math.max(mostHeld, ++held))),
    append: async () => void (held = 0),
  });
  expect(mostHeld).toBe(1);

  const first = await exportOf(source, { maxBytes: 100_000 });
  const second = await exportOf(source, { maxBytes: 100_000, photos: first.remainingPhotos });
  expect([first.bytes <= 100_000, second.remainingPhotos]).toEqual([true, []]);
  for (const { file } of [second, first]) await importInto(other, file);
  expect(
    [...source.photos].filter(([key, bytes]) => Buffer.compare(bytes, other.photos.get(key))),
  ).toEqual([]);
});

test("a damaged photo is counted, and holds up nothing else", async () => {
  const { file } = await exportOf(await fullAccount());
  file[Buffer.from(file).indexOf(jpegOf(1)) + 9] = 5;
  expect(await importInto(accountOf("mate"), file)).toMatchObject({
    addedCount: 9,
    photoCount: 0,
    damagedPhotos: [{ name: "a.jpg" }],
  });
});

describe("a file is refused", () => {
  const MANIFEST = { version: 1, exportedAt: MORNING, records: {}, photos: 0, absentPhotos: 0 };
  const archiveOf = (entries = {}, manifest = {}) =>
    zipSync({ "blueseam.json": strToU8(JSON.stringify({ ...MANIFEST, ...manifest })), ...entries });
  /** An archive whose directory states this size for each file of records. */
  function stating(size: number, count: number, bytes = new Uint8Array(1)) {
    const file = Buffer.from(
      archiveOf(
        Object.fromEntries(
          Array.from({ length: count }, (_, index) => [`records/catches/${index}.json`, bytes]),
        ),
      ),
    );
    for (let at = file.indexOf("PK\x01\x02"); (at = file.indexOf("PK\x01\x02", at + 1)) > 0;)
      file.writeUInt32LE(size, at + 24);
    return file;
  }

  test.each([
    ["not a file from Export everything", strToU8("Date,Species")],
    ["not a file from Export everything", zipSync({ "doc.kml": strToU8("<kml/>") })],
    ["cut short", archiveOf().slice(0, -10)],
    ["leads outside it", archiveOf({ "photos/../../session.jpg": jpegOf(1) })],
    ["leads outside it", archiveOf({ "/etc/a.jpg": jpegOf(1) })],
    ["A newer Blueseam", archiveOf({}, { version: 2 })],
    ["A newer Blueseam", archiveOf({}, { records: { engines: 1 } })],
    ["over 500,000 records", archiveOf({}, { records: { catches: 500_001 } })],
    ["larger than any export makes", stating(2 ** 31, 1)],
    ["unpacks to far more", stating(4_000_000, 50)],
    ["damaged or cut short", stating(1000, 1, new Uint8Array(500_000))],
    ["in this file is damaged", archiveOf({ "records/catches/1.json": strToU8("[{") })],
  ])("as: %s", (message, file) =>
    expect(importInto(accountOf("mate"), file)).rejects.toThrow(message),
  );

  test("for its size, before any of it is read", () =>
    expect(
      openArchive({ size: 5e9, read: () => Promise.reject(new Error("Read")) }),
    ).rejects.toThrow("limit of 4 GB"));
});
