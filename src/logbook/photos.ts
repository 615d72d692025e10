import { getServices } from "@/services";
import { log } from "@/services/log";
import { queryClient } from "@/services/queries";
import { attachmentPath } from "@/sync";
import { MAX_PHOTOS } from "@core/records";
import { randomUUID } from "expo-crypto";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/** Even pure noise at this size and quality is a JPEG of under 5 MB, against the limit of 10. */
const LONGEST_SIDE = 2048;
const QUALITY = 0.8;

export const PHOTO_FILES = "photo-files";

/** A photo in a form. Until the form is saved, a new one lies in the cache at `draftUri`. */
export interface Photo {
  name: string;
  draftUri?: string;
}

/** Encoding the pixels afresh also drops the original's metadata, and with it the position. */
export async function preparePhoto(uri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, LONGEST_SIDE / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
  for (const bitmap of [context, original, resized]) bitmap.release();
  return { name: `${randomUUID()}.jpg`, draftUri: saved.uri };
}

/**
 * Writes new files before the record names them, and removes dropped ones only once it no longer
 * does. `save` gets the field to store, which is left out if the photos have not changed.
 */
export async function saveWithPhotos(
  kind: keyof typeof MAX_PHOTOS,
  { id, photos: before = [] }: { id: string; photos?: string[] },
  photos: readonly Photo[],
  save: (fields: { photos?: string[] }) => Promise<unknown>,
): Promise<void> {
  const { files } = getServices();
  for (const { name, draftUri } of photos) {
    if (draftUri) await files.write(attachmentPath(id, name), await files.readUri(draftUri));
  }
  const names = photos.map(({ name }) => name);
  await save(names.join() === before.join() ? {} : { photos: names.slice(0, MAX_PHOTOS[kind]) });
  for (const name of before) {
    if (!names.includes(name)) await files.remove(attachmentPath(id, name)).catch(log.warn);
  }
  await queryClient.invalidateQueries({ queryKey: [PHOTO_FILES], refetchType: "all" });
}

export function photosOf({ photos = [] }: { photos?: string[] }): Photo[] {
  return photos.map((name) => ({ name }));
}
