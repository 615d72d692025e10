import { loadPhoto, saveWithPhotos } from "@/logbook/photos";
import { retryPhotos, startPhotoSync, useUploadFailure } from "@/logbook/photoSync";
import { loadUnsentPhotos, useSyncMarks } from "@/logbook/unsentPhotos";
import {
  attachmentPath,
  createRecord,
  deleteRecord,
  readRecord,
  syncNow,
  updateRecord,
} from "@/sync";
import { ApiError } from "@core/api/errors";
import { checkPhotos, downloadPhoto, uploadPhoto } from "@core/api/photos";
import { renderHook, waitFor } from "@testing-library/react-native";
import { catchOf } from "@tests/support/memorySync";
import { newPhone, signInAs } from "@tests/support/phone";
import { server } from "@tests/support/phone/network";

// The native half: "encodes" a file as its own address, and cannot read one named damaged.jpg.
jest.mock("expo-image-manipulator", () => {
  function manipulate(uri) {
    const image = { width: 9, height: 9, release() {}, saveAsync: async () => ({ base64: uri }) };
    const renderAsync = () =>
      uri.endsWith("damaged.jpg") ? Promise.reject(new Error("Not an image")) : image;
    const context = { renderAsync, resize: () => context, release() {} };
    return context;
  }
  return { ImageManipulator: { manipulate }, SaveFormat: {} };
});

const PATIENT = { timeout: 20_000 };
const FULL = new ApiError("conflict", "The account is full.");

let phone, uploads, stored, refusal, stop;
beforeEach(() => {
  phone = newPhone();
  [uploads, stored, refusal, stop] = [[], new Set(), null, undefined];
  server.handlers = {
    [checkPhotos.path]: ({ photos }) => ({ stored: photos.filter(({ name }) => stored.has(name)) }),
    [downloadPhoto.path]: () => new Uint8Array([7]),
    [uploadPhoto.path]({ id, name }) {
      uploads.push(name);
      if (refusal) throw refusal;
      expect(server.records.get(`catches/${id}`).fields.photos).toContain(name);
      stored.add(name);
      return {};
    },
  };
});
afterEach(() => stop?.());

async function catchWithPhotos(...names) {
  const { id } = await createRecord("catches", catchOf());
  await phone.files.write("cache/shot.jpg", new Uint8Array([1]));
  const photos = names.map((name) => ({ name, draftUri: "file:///cache/shot.jpg" }));
  await saveWithPhotos("catches", { id }, photos, (fields) => updateRecord("catches", id, fields));
  return id;
}

function readHook(hook) {
  const { result, unmount } = renderHook<any, void>(hook);
  unmount();
  return result.current;
}
const shownState = (id) => readHook(() => useSyncMarks(readRecord("catches", id))).syncState;
const untilAllSent = () =>
  waitFor(async () => expect(await loadUnsentPhotos()).toEqual([]), PATIENT);

test("a photo follows its record, which reads as synced only once the photo has gone", async () => {
  const id = await catchWithPhotos("a.jpg");
  await retryPhotos();
  await syncNow();
  expect([uploads, readRecord("catches", id).syncState, shownState(id)]).toEqual([
    [],
    "synced",
    "local",
  ]);

  await retryPhotos();
  await retryPhotos();
  expect([uploads, shownState(id)]).toEqual([["a.jpg"], "synced"]);
});

test("photos from before photos synced are sent, also one whose name another phone's list replaced", async () => {
  const { id } = await createRecord("catches", catchOf({ photos: ["old.jpg", "theirs.jpg"] }));
  for (const name of ["old.jpg", "ours.jpg"]) {
    await phone.files.write(attachmentPath(id, name), new Uint8Array([1]));
  }
  await retryPhotos();
  expect(readRecord("catches", id).photos).toEqual(["old.jpg", "theirs.jpg", "ours.jpg"]);

  stop = startPhotoSync();
  await syncNow();
  await untilAllSent();
  expect(uploads).toEqual(["old.jpg", "ours.jpg"]);
});

test("restored backup: the photos that the server lost are sent again, and no others", async () => {
  stop = startPhotoSync();
  await catchWithPhotos("before.jpg");
  await syncNow();
  const restore = server.backUp();
  await catchWithPhotos("after.jpg");
  await syncNow();
  await untilAllSent();

  restore();
  stored.delete("after.jpg");
  uploads = [];
  await syncNow();
  await untilAllSent();
  expect(uploads).toEqual(["after.jpg"]);
});

test("a refused photo is kept with the reason, and is not sent again with every edit", async () => {
  refusal = FULL;
  stop = startPhotoSync();
  await retryPhotos();
  const id = await catchWithPhotos("a.jpg");
  await syncNow();
  await waitFor(() => expect(readHook(useUploadFailure)).toBe(FULL.message), PATIENT);
  for (let count = 2; count < 10; count++) {
    await updateRecord("catches", id, { count });
    await syncNow();
  }
  expect(shownState(id)).toBe("local");

  refusal = null;
  await retryPhotos();
  expect([uploads, shownState(id)]).toEqual([["a.jpg", "a.jpg"], "synced"]);
  expect(readHook(useUploadFailure)).toBeNull();
});

test("a damaged photo holds up no other, and leaves the queue with its record", async () => {
  const id = await catchWithPhotos("a.jpg", "damaged.jpg", "b.jpg");
  await syncNow();
  await retryPhotos();
  expect([uploads, shownState(id)]).toEqual([["b.jpg", "a.jpg"], "local"]);
  expect(readHook(useUploadFailure)).toMatch("could not be read");

  await deleteRecord("catches", id);
  await syncNow();
  await retryPhotos();
  expect(await loadUnsentPhotos()).toEqual([]);
});

test("another phone's photo is kept once it is loaded, unless the account has left meanwhile", async () => {
  const { id } = await createRecord("catches", catchOf({ photos: ["a.jpg", "b.jpg"] }));
  const path = attachmentPath(id, "a.jpg");
  expect(await loadPhoto({ kind: "catches", id, name: "a.jpg" })).toBe(`file:///${path}`);

  const late = loadPhoto({ kind: "catches", id, name: "b.jpg" });
  signInAs(null);
  await late;
  expect([...phone.files.stored]).toEqual([[path, new Uint8Array([7])]]);
});
