import { getServices } from "@/services";
import { callApi, explainError } from "@/services/api";
import { keepFresh, OfflineError } from "@/services/connection";
import { createLog } from "@/services/log";
import { watchUid } from "@/services/session";
import { useStore } from "@/services/useStore";
import { attachmentPath, loadRecords, onServerRestored, readRecord } from "@/sync";
import { storeState } from "@/sync/openStore";
import { ApiError } from "@core/api/errors";
import {
  checkPhotos,
  MAX_PHOTOS_CHECKED,
  type PhotoAddress,
  photoKey,
  uploadPhoto,
} from "@core/api/photos";
import { MINUTE_MS } from "@core/time";
import { chunk } from "es-toolkit/array";
import pLimit from "p-limit";
import { proxy, subscribe } from "valtio";
import { encodeReducedCopy } from "./photoEncoding";
import { hasPhotoFile } from "./photos";
import { loadUnsentPhotos, markAllPhotosUnsent, removeUnsentPhotos } from "./unsentPhotos";

const log = createLog("logbook/photoSync");

/** How often refused photos are retried. A failing server is retried sooner, as its backoff ends. */
const RETRY_MS = 15 * MINUTE_MS;

const uploadState = proxy<{ failure: string | null }>({ failure: null });
/** Photos tried since the last retry, so that one that fails is not sent again with every edit. */
const tried = new Set<string>();
const inTurn = pLimit(1);

/** Sends each photo once its record has synced, and tries failed ones again from time to time. */
export function startPhotoSync(): () => void {
  const retry = () => void retryPhotos();
  const stops = [
    subscribe(storeState, () => void inTurn(sendPhotos)),
    watchUid(retry),
    keepFresh(retry, RETRY_MS, [checkPhotos, uploadPhoto]),
    onServerRestored(() => markAllPhotosUnsent().then(retry)),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Sends every photo that waits, those that have failed included. It never rejects. */
export function retryPhotos(): Promise<void> {
  return inTurn(() => {
    tried.clear();
    uploadState.failure = null;
    return sendPhotos();
  });
}

/** Why the last upload failed. Null if none did, or if the phone was only offline. */
export function useUploadFailure(): string | null {
  return useStore(uploadState, ({ failure }) => failure);
}

async function sendPhotos(): Promise<void> {
  try {
    await loadRecords();
    const untried = (await loadUnsentPhotos()).filter((photo) => !tried.has(photoKey(photo)));
    await forgetErasedPhotos(untried.filter((photo) => !recordListing(photo)));
    const ready = untried.filter((photo) => recordListing(photo)?.syncState === "synced");
    for (const photo of ready) tried.add(photoKey(photo));
    for (const batch of chunk(ready, MAX_PHOTOS_CHECKED)) await sendBatch(batch);
  } catch (error) {
    if (!(error instanceof OfflineError)) uploadState.failure = explainError(error);
  }
}

/** The record that lists this photo, or null if none does. */
function recordListing({ kind, id, name }: PhotoAddress) {
  const record = readRecord(kind, id);
  return record?.photos?.includes(name) ? record : null;
}

/**
 * Takes photos that no record lists off the unsent list. One that still has its file stays, since
 * it belongs to a save that is under way.
 */
async function forgetErasedPhotos(unlisted: readonly PhotoAddress[]): Promise<void> {
  const hasFile = await Promise.all(unlisted.map(hasPhotoFile));
  await removeUnsentPhotos(unlisted.filter((_, index) => !hasFile[index]));
}

async function sendBatch(photos: PhotoAddress[]): Promise<void> {
  // On a weak signal an upload can arrive and its reply be lost. Asking costs far less than sending.
  const { stored } = await callApi(checkPhotos, { photos });
  await removeUnsentPhotos(stored);
  const storedKeys = stored.map(photoKey);
  for (const photo of photos) {
    if (!storedKeys.includes(photoKey(photo))) await sendPhoto(photo);
  }
}

async function sendPhoto(photo: PhotoAddress): Promise<void> {
  const uri = await getServices().files.uriOf(attachmentPath(photo.id, photo.name));
  const jpeg = await encodeReducedCopy(uri).catch((error) => void log.warn(error));
  // The photo may have been removed by now, or its account signed out.
  if (!recordListing(photo)) return;
  if (!jpeg) {
    uploadState.failure = "A photo could not be read. Remove it and add it again.";
    return;
  }
  try {
    await callApi(uploadPhoto, { ...photo, jpeg });
    await removeUnsentPhotos([photo]);
  } catch (error) {
    // Another phone has removed it, which the next sync will show. The photos behind it go on.
    if (!(error instanceof ApiError && error.code === "not-found")) throw error;
  }
}
