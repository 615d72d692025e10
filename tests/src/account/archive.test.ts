import { exportAccount, importAccount, openArchiveFile } from "@/account/archive";
import { placeCatches } from "@/logbook/logCatch";
import { keepUnplaced } from "@/logbook/unplaced";
import { loadUnsentPhotos } from "@/logbook/unsentPhotos";
import { attachmentPath, createRecord, readRecord, readRecords, syncNow } from "@/sync";
import { ApiError } from "@core/api/errors";
import { downloadPhoto } from "@core/api/photos";
import { listReadings } from "@core/logbook/snapshot";
import { catchOf, MORNING, SPOT } from "@tests/support/memorySync";
import { newPhone } from "@tests/support/phone";
import { requestsTo, server } from "@tests/support/phone/network";
import { randomUUID } from "node:crypto";

jest.mock("expo-haptics", () => ({ NotificationFeedbackType: {}, async notificationAsync() {} }));
jest.mock("expo-router", () => ({}));

const JPEG = new Uint8Array([0xff, 0xd8, 0xff, 1]);
const goOn = async () => {};

let phone, id;
beforeEach(async () => {
  phone = newPhone();
  ({ id } = await createRecord("catches", catchOf({ photos: ["own.jpg", "b.jpg", "c.jpg"] })));
  await phone.files.write(attachmentPath(id, "own.jpg"), JPEG);
});

test("an export downloads the photos that the phone lacks, and its import queues them to be sent", async () => {
  server.handlers[downloadPhoto.path] = ({ name }) => {
    if (name === "b.jpg") throw new ApiError("not-found", "Not sent yet.");
    return JPEG;
  };
  const made = await exportAccount(undefined, goOn);
  expect(made).toMatchObject({ isUpToDate: true, missingPhotos: [{ name: "b.jpg" }] });

  const other = newPhone();
  server.hasSignal = false;
  await other.files.write("picked.zip", await phone.files.read(made.file.path));
  const opened = await openArchiveFile({
    name: "a.zip",
    size: made.bytes,
    uri: "file:///picked.zip",
  });
  expect(opened.isAccountEmpty).toBe(true);
  await importAccount(opened.archive, true, goOn);
  await syncNow();
  expect(readRecords("catches")).toMatchObject([{ id, userId: other.uid, syncState: "local" }]);
  expect(await other.files.read(attachmentPath(id, "c.jpg"))).toEqual(JPEG);
  expect(await loadUnsentPhotos()).toMatchObject([{ name: "own.jpg" }, { name: "c.jpg" }]);
});

test("with no signal, an export takes what the phone has and says what it lacks", async () => {
  server.hasSignal = false;
  expect(await exportAccount(undefined, goOn)).toMatchObject({
    isUpToDate: false,
    manifest: { records: { catches: 1 }, photos: 1, absentPhotos: 2 },
  });
});

test("a catch that awaits a position is exported without one, and can still be placed", async () => {
  server.hasSignal = false;
  const tap = { id: randomUUID(), time: MORNING, speciesId: "coho" as const, lure: "Spoon" };
  await keepUnplaced(tap);
  const made = await exportAccount(undefined, goOn);
  expect(made).toMatchObject({ unplacedCount: 1, manifest: { records: { catches: 2 } } });

  await phone.files.write("picked.zip", await phone.files.read(made.file.path));
  const file = { name: "a.zip", size: made.bytes, uri: "file:///picked.zip" };
  await importAccount((await openArchiveFile(file)).archive, false, goOn);
  const imported = readRecord("catches", tap.id);
  expect(imported).toMatchObject({ ...tap, count: 1, timeZone: "America/Los_Angeles" });
  expect([imported.lat, listReadings(imported.snapshot)]).toEqual([undefined, []]);

  await placeCatches([tap], SPOT);
  expect(readRecord("catches", tap.id)).toMatchObject({ ...tap, ...SPOT });
});

test("an export stops downloading once the day's allowance is used", async () => {
  server.handlers[downloadPhoto.path] = () => {
    throw new ApiError("too-many", "Try again tomorrow.");
  };
  expect((await exportAccount(undefined, goOn)).missingPhotos).toHaveLength(2);
  expect(requestsTo(downloadPhoto)).toHaveLength(1);
});

test("an export that fills the disk says so, and leaves no part of its file", async () => {
  const { append } = phone.files;
  phone.files.append = (path, bytes) =>
    append(path, bytes).then(() => Promise.reject(new Error("Full")));
  await expect(exportAccount(undefined, goOn)).rejects.toThrow("Free some space");
  expect(await phone.files.list("scratch")).toEqual([]);
});
