import { writePhoto } from "@functions/photos/store";
import { writeRecord } from "@functions/records/store";
import { randomUUID } from "node:crypto";
import { catchOf } from "./memorySync";

/** Begins and ends as a JPEG does. */
export const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 0xff, 0xd9]);

/** The address of a photo that a new catch names, and that has not been uploaded. */
export async function namedPhoto(db, uid) {
  const photo = { kind: "catches" as const, id: randomUUID(), name: "fish.jpg" };
  const record = { ...catchOf({ photos: [photo.name] }), id: photo.id, userId: uid };
  await writeRecord(db, photo.kind, record);
  return photo;
}

export async function storedPhoto(db, uid) {
  const photo = await namedPhoto(db, uid);
  await writePhoto(db, uid, photo, JPEG);
  return photo;
}
