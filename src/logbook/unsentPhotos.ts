import { getServices } from "@/services";
import { currentUid, useAccount } from "@/services/session";
import { accountPath, loadValue, onFile, saveValue } from "@/services/storedState";
import { useStore } from "@/services/useStore";
import { attachmentPath, loadRecords, readRecord, readRecords, updateRecord } from "@/sync";
import { type PhotoAddress, photoAddressSchema, photoKey } from "@core/api/photos";
import { MAX_MERGED_PHOTOS, PHOTO_KINDS, photoNameSchema } from "@core/records";
import type { SyncMarks } from "@core/sync";
import pLimit from "p-limit";
import { proxy, ref } from "valtio";
import { z } from "zod";

/** The photos on this phone that the server may lack, by account. Each list is also stored in a file. */
const unsentState = proxy<Partial<Record<string, readonly PhotoAddress[]>>>({});

const inTurn = pLimit(1);

/** The signed-in account's unsent photos, the latest to be added first. */
export function loadUnsentPhotos(): Promise<readonly PhotoAddress[]> {
  return reviseList((unsent) => unsent);
}

export async function addUnsentPhotos(added: readonly PhotoAddress[]): Promise<void> {
  if (added.length > 0) await reviseList((unsent) => [...added, ...without(unsent, added)]);
}

export async function removeUnsentPhotos(removed: readonly PhotoAddress[]): Promise<void> {
  if (removed.length > 0) await reviseList((unsent) => without(unsent, removed));
}

/** Queues every photo again, for a server that was restored from a backup and may have lost any. */
export async function markAllPhotosUnsent(): Promise<void> {
  await addUnsentPhotos(await findPhotoFiles());
}

/** How many of a record's photos have yet to leave this phone. All of them, until that is known. */
export function useUnsentPhotoCount({ id, photos = [] }: { id: string; photos?: string[] }) {
  const uid = useAccount()?.uid ?? "";
  return useStore(unsentState, ({ [uid]: unsent }) => {
    const isUnsent = (name: string) => unsent?.some((one) => one.id === id && one.name === name);
    return photos.filter((name) => isUnsent(name) ?? true).length;
  });
}

/** A record's sync state, which stays "local" until its photos have been sent too. */
export function useSyncMarks(record: SyncMarks & { id: string; photos?: string[] }): SyncMarks {
  return useUnsentPhotoCount(record) > 0 ? { ...record, syncState: "local" } : record;
}

function without(photos: readonly PhotoAddress[], others: readonly PhotoAddress[]) {
  const keys = new Set(others.map(photoKey));
  return photos.filter((photo) => !keys.has(photoKey(photo)));
}

function reviseList(revise: (unsent: readonly PhotoAddress[]) => readonly PhotoAddress[]) {
  const uid = currentUid();
  return inTurn(async () => {
    // An account that has signed out meanwhile may have been erased, and gets no new file.
    if (!uid || uid !== currentUid()) return [];
    const path = accountPath(uid, "unsent-photos.json");
    const stored = unsentState[uid] ?? (await loadValue(path, z.array(photoAddressSchema), onFile));
    const revised = revise(stored ?? (await collectEarlierPhotos()));
    if (uid !== currentUid()) return [];
    if (revised !== stored) await saveValue(path, revised, onFile);
    return (unsentState[uid] = ref(revised));
  });
}

/**
 * Finds the photos from before photos synced, for an account's first unsent list. In those versions
 * a sync could drop a photo's name from its record, so such a name is put back.
 */
async function collectEarlierPhotos(): Promise<PhotoAddress[]> {
  const found = await findPhotoFiles();
  for (const { kind, id, name } of found) {
    const photos = readRecord(kind, id)?.photos;
    if (photos && !photos.includes(name) && photos.length < MAX_MERGED_PHOTOS) {
      await updateRecord(kind, id, { photos: [...photos, name] });
    }
  }
  return found;
}

async function findPhotoFiles(): Promise<PhotoAddress[]> {
  await loadRecords();
  const found: PhotoAddress[] = [];
  for (const kind of PHOTO_KINDS) {
    for (const { id } of readRecords(kind).filter(({ photos }) => photos)) {
      const files = await getServices().files.list(attachmentPath(id, ""));
      const names = files.filter((name) => photoNameSchema.safeParse(name).success);
      found.push(...names.map((name) => ({ kind, id, name })));
    }
  }
  return found;
}
