import { deleteAccount } from "@core/api/account";
import { checkPhotos, downloadPhoto, MAX_PHOTO_BYTES, uploadPhoto } from "@core/api/photos";
import { FIRST_VERSION, syncRecords } from "@core/api/sync";
import { diffParts } from "@core/records/parts";
import { DAY_MS } from "@core/time";
import { devServices } from "@dev/functions/services";
import { PHOTO_LIMITS, photoRoutes } from "@functions/photos/routes";
import { countPhotos } from "@functions/photos/store";
import { allRoutes } from "@functions/routes";
import { catchOf, momentOf } from "@tests/support/memorySync";
import { JPEG, namedPhoto, storedPhoto } from "@tests/support/photos";
import { newAccount, platform, serveRoutes, settableClock } from "@tests/support/stack";
import { randomBytes, randomUUID } from "node:crypto";

const { db } = platform;
const jpegOf = (size) => Buffer.concat([JPEG, randomBytes(size - JPEG.length)]);

let ask, account;
beforeAll(async () => void (ask = await serveRoutes(allRoutes(platform, devServices))));
beforeEach(async () => void (account = await newAccount()));

const upload = (photo, bytes = JPEG, via = ask) =>
  via(uploadPhoto, { ...photo, jpeg: bytes.toString("base64") }, account);

async function sync({ kind, id }, content) {
  const edits = [{ writer: randomUUID(), number: 1, ...content }];
  const changes = [{ kind, id, edits, isDeleted: false }];
  const { data } = await ask(syncRecords, { changes, cursor: {}, version: FIRST_VERSION }, account);
  expect(data.rejections).toEqual([]);
  return data.copies[0].fields;
}

const changePhotos = (record, before, photos) =>
  sync(record, { fields: { photos }, parts: { photos: diffParts("photos", before, photos) } });

test("a photo of the largest size comes back whole, and one byte more is refused", async () => {
  const photo = await namedPhoto(db, account.uid);
  expect((await ask(downloadPhoto, photo, account)).status).toBe(404);
  const tooLarge = await upload(photo, jpegOf(MAX_PHOTO_BYTES + 1));
  expect(tooLarge.data.error.message).toMatch("at most 900000 bytes");

  const bytes = jpegOf(MAX_PHOTO_BYTES);
  expect((await upload(photo, bytes)).status).toBe(200);
  const { data, headers } = await ask(downloadPhoto, photo, account);
  expect(bytes.equals(data)).toBe(true);
  expect([headers["content-type"], headers["cache-control"]]).toEqual([
    "image/jpeg",
    "private, no-store",
  ]);
});

test.each([
  ["catches", catchOf()],
  ["observations", { ...momentOf(), type: "baitBall" }],
])("photos of %s are stored only while their record names them", async (kind, fields) => {
  const record = { kind, id: randomUUID() };
  const photos = ["a.jpg", "b.jpg"].map((name) => ({ ...record, name }));
  const stored = async () => (await ask(checkPhotos, { photos }, account)).data.stored;
  expect((await upload(photos[0])).status).toBe(404);

  await sync(record, { action: "create", fields: { ...fields, photos: ["a.jpg"] } });
  expect((await upload(photos[1])).status).toBe(404);
  await changePhotos(record, [], ["b.jpg"]);
  for (const photo of photos) await upload(photo);
  expect(await stored()).toEqual(photos);

  await changePhotos(record, ["a.jpg"], []);
  expect(await stored()).toEqual([photos[1]]);
  await sync(record, { action: "delete", fields: {} });
  expect((await upload(photos[1])).status).toBe(404);
  expect(await countPhotos(db, account.uid)).toBe(0);
});

test("two phones' photos merge, and the first release is sent no more than it can read", async () => {
  const record = { kind: "catches", id: randomUUID() };
  const ours = ["a.jpg", "b.jpg", "c.jpg"];
  await sync(record, { action: "create", fields: catchOf({ photos: ours }) });
  expect((await changePhotos(record, [], ["d.jpg", "e.jpg"])).photos).toHaveLength(5);

  const edits = [{ writer: "first release", number: 1, fields: { count: 2 } }];
  const changes = [{ ...record, edits, isDeleted: false }];
  const { data } = await ask(syncRecords, { changes, cursor: {} }, account);
  expect(data.copies).toMatchObject([{ fields: { count: 2, photos: ours } }]);
  expect((await sync(record, { fields: { count: 3 } })).photos).toHaveLength(5);
});

test("deleting the account erases its photos and no others", async () => {
  const bystander = await newAccount();
  for (const { uid } of [account, bystander]) await storedPhoto(db, uid);
  expect((await ask(deleteAccount, {}, account)).status).toBe(200);
  expect(await countPhotos(db, account.uid)).toBe(0);
  expect(await countPhotos(db, bystander.uid)).toBe(1);
});

test.each([
  ["uploads", uploadPhoto, (photo) => ({ ...photo, jpeg: JPEG.toString("base64") })],
  ["downloads", downloadPhoto, (photo) => photo],
  ["checks", checkPhotos, (photo) => ({ photos: [photo] })],
])("%s stop at the day's limit, and go on the next day", async (use, endpoint, inputOf) => {
  const clock = settableClock();
  const limited = await serveRoutes(
    photoRoutes({ ...platform, clock }, { ...PHOTO_LIMITS, [use]: 1 }),
  );
  const input = inputOf(await storedPhoto(db, account.uid));
  const status = async () => (await limited(endpoint, input, account)).status;
  expect([await status(), await status()]).toEqual([200, 429]);
  clock.time += 2 * DAY_MS;
  expect(await status()).toBe(200);
});

test("a full account takes no more, and says so", async () => {
  const limited = await serveRoutes(photoRoutes(platform, { ...PHOTO_LIMITS, stored: 2 }));
  await storedPhoto(db, account.uid);
  expect((await upload(await namedPhoto(db, account.uid), JPEG, limited)).status).toBe(200);
  const { data } = await upload(await namedPhoto(db, account.uid), JPEG, limited);
  expect(data.error.message).toBe("An account holds 2 photos. Remove some to add more.");
});
