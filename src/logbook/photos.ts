import { getServices } from "@/services";
import { callApi } from "@/services/api";
import { createLog } from "@/services/log";
import { attachmentPath, readRecord } from "@/sync";
import { downloadPhoto, type PhotoAddress } from "@core/api/photos";
import type { PhotoKind } from "@core/records";
import { randomUUID } from "expo-crypto";
import { encodeOriginal } from "./photoEncoding";
import { addUnsentPhotos } from "./unsentPhotos";

const log = createLog("logbook/photos");

/** A photo in a form. Until the form is saved, a new one lies in the cache at `draftUri`. */
export interface Photo {
  name: string;
  draftUri?: string;
}

/** The record that a photo belongs to. */
export type PhotoOwner = Omit<PhotoAddress, "name">;

export async function preparePhoto(uri: string): Promise<Photo> {
  return { name: `${randomUUID()}.jpg`, draftUri: await encodeOriginal(uri) };
}

/**
 * Saves a record with its photos. New files are written before the record lists them, and dropped
 * ones are removed afterward. `save` gets the `photos` field only if it has changed.
 */
export async function saveWithPhotos(
  kind: PhotoKind,
  { id, photos: before = [] }: { id: string; photos?: string[] },
  photos: readonly Photo[],
  save: (fields: { photos?: string[] }) => Promise<unknown>,
): Promise<void> {
  const { files } = getServices();
  for (const { name, draftUri } of photos) {
    if (!draftUri) continue;
    await files.write(attachmentPath(id, name), await files.readUri(draftUri));
    await addUnsentPhotos([{ kind, id, name }]);
  }
  const names = photos.map(({ name }) => name);
  await save(names.join() === before.join() ? {} : { photos: names });
  for (const name of before) {
    if (!names.includes(name)) await files.remove(attachmentPath(id, name)).catch(log.warn);
  }
}

export function photosOf({ photos = [] }: { photos?: string[] }): Photo[] {
  return photos.map((name) => ({ name }));
}

export async function hasPhotoFile({ id, name }: PhotoAddress): Promise<boolean> {
  return (await getServices().files.list(attachmentPath(id, ""))).includes(name);
}

/** Downloads a photo from another phone, and keeps it. */
export async function fetchPhoto(photo: PhotoAddress): Promise<Uint8Array> {
  const path = attachmentPath(photo.id, photo.name);
  const bytes = await callApi(downloadPhoto, photo);
  // The record, or its account, may have been erased meanwhile.
  if (readRecord(photo.kind, photo.id)) await getServices().files.write(path, bytes);
  return bytes;
}

/** An address at which to show a saved photo. One from another phone is downloaded first. */
export async function loadPhoto(photo: PhotoAddress): Promise<string> {
  const path = attachmentPath(photo.id, photo.name);
  if (!(await hasPhotoFile(photo))) await fetchPhoto(photo);
  return getServices().files.uriOf(path);
}
