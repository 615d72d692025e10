import { ApiError } from "@core/api/errors";
import { type PhotoAddress, photoKey } from "@core/api/photos";
import { isPhotoKind } from "@core/records";
import type { Fields } from "@core/records/edits";
import { FORMAT_VERSION } from "@core/records/formatVersion";
import { userDoc } from "@functions/platform";
import { recordDoc } from "@functions/records/documents";
import type { RecordChange } from "@functions/records/push";
import type { Firestore } from "firebase-admin/firestore";

const photosOf = (db: Firestore, uid: string) => userDoc(db, uid).collection("photos");
const photoDoc = (db: Firestore, uid: string, photo: PhotoAddress) =>
  photosOf(db, uid).doc(photoKey(photo));

/** Stores a photo that its record names. The transaction keeps it from outliving a deletion. */
export function writePhoto(db: Firestore, uid: string, photo: PhotoAddress, bytes: Uint8Array) {
  return db.runTransaction(async (transaction) => {
    const record = await transaction.get(recordDoc(db, uid, photo));
    if (!record.get("photos")?.includes(photo.name)) {
      throw new ApiError("not-found", "Its record has not reached your account yet.");
    }
    transaction.set(photoDoc(db, uid, photo), { bytes, formatVersion: FORMAT_VERSION });
  });
}

export async function readPhoto(db: Firestore, uid: string, photo: PhotoAddress) {
  const stored = await photoDoc(db, uid, photo).get();
  if (!stored.exists)
    throw new ApiError("not-found", "The phone that took it has not sent it yet.");
  return Buffer.from(stored.get("bytes"));
}

export async function findStoredPhotos(db: Firestore, uid: string, photos: PhotoAddress[]) {
  const docs = photos.map((photo) => photoDoc(db, uid, photo));
  const found = await db.getAll(...docs, { fieldMask: ["formatVersion"] });
  return photos.filter((_, index) => found[index].exists);
}

/** How many photos an account has stored. It costs one read per thousand. */
export async function countPhotos(db: Firestore, uid: string): Promise<number> {
  return (await photosOf(db, uid).count().get()).data().count;
}

/** Erases the photos that a sync has taken off their records, or whose records it has deleted. */
export async function eraseDroppedPhotos(
  db: Firestore,
  uid: string,
  changes: readonly RecordChange[],
) {
  const namesIn = (fields: Fields | null) => (fields?.photos ?? []) as string[];
  const dropped = changes.flatMap(({ kind, id, before, after }) => {
    if (!isPhotoKind(kind)) return [];
    const names = namesIn(before).filter((name) => !namesIn(after).includes(name));
    return names.map((name) => photoDoc(db, uid, { kind, id, name }));
  });
  if (dropped.length === 0) return;
  // A bulk writer tries a failed delete again, and nothing would come back for it later.
  const writer = db.bulkWriter();
  await Promise.all([...dropped.map((doc) => writer.delete(doc)), writer.close()]);
}
