import { fetchPhoto, hasPhotoFile } from "@/logbook/photos";
import { retryPhotos } from "@/logbook/photoSync";
import { loadUnplaced } from "@/logbook/unplaced";
import { addUnsentPhotos, removeUnsentPhotos } from "@/logbook/unsentPhotos";
import { homePort } from "@/preferences/ports";
import { type ChosenFile, sourceOf } from "@/saved/importing";
import { currentTime, getServices } from "@/services";
import { connectionState } from "@/services/connection";
import { SCRATCH_FOLDER } from "@/services/files";
import { createLog } from "@/services/log";
import { fileNameOf } from "@/services/sharing";
import { attachmentPath, loadRecords, saveFailure, syncNow } from "@/sync";
import { requireStore } from "@/sync/openStore";
import { ApiError } from "@core/api/errors";
import type { PhotoAddress } from "@core/api/photos";
import { ImportError } from "@core/exchange";
import { blankSnapshot } from "@core/logbook/snapshot";
import { type Archive, importArchive, openArchive, writeArchive } from "@core/saved/archive";
import { requestSignatures } from "@core/sync";
import type { BeforeStep } from "@core/util/steps";
import { delay } from "es-toolkit/promise";
import { DateTime } from "luxon";

const log = createLog("account/archive");

const EXPORT_FOLDER = `${SCRATCH_FOLDER}/export`;
/** How soon Cancel takes effect while the export waits for a sync. */
const CANCEL_CHECK_MS = 200;

/** Makes the account's archive, to be shared. `photos` are those that an earlier one had no room for. */
export async function exportAccount(photos: PhotoAddress[] | undefined, beforeStep: BeforeStep) {
  const { files } = getServices();
  const store = requireStore();
  await loadRecords();
  await requestSignatures(store.replica);
  const synced = syncNow().then(() => true);
  while (!(await Promise.race([synced, delay(CANCEL_CHECK_MS)]))) await beforeStep(0);
  const isUpToDate = connectionState.isOnline && store.syncFailure === null;
  const otherCatches = (await loadUnplaced(store.uid)).map((tap) => ({
    ...tap,
    userId: store.uid,
    count: 1,
    timeZone: homePort().timeZone,
    snapshot: blankSnapshot(null, tap.time),
  }));
  const unplacedCount = otherCatches.length;

  const now = currentTime();
  const named = {
    title: `Blueseam ${DateTime.fromMillis(now).toFormat("yyyy-MM-dd HHmm")}`,
    type: "zip" as const,
    path: "",
  };
  const file = { ...named, path: `${EXPORT_FOLDER}/${fileNameOf(named)}` };
  try {
    await files.removeFolder(EXPORT_FOLDER);
    const append = (bytes: Uint8Array) => files.append(file.path, bytes);
    const job = { now, photos, otherCatches, readPhoto: photoReader(), append, beforeStep };
    return { ...(await writeArchive(store.replica, job)), file, isUpToDate, unplacedCount };
  } catch (error) {
    await files.removeFolder(EXPORT_FOLDER).catch(log.warn);
    throw explained(error);
  }
}

export type AccountExport = Awaited<ReturnType<typeof exportAccount>>;

/** Reads photos, and downloads those that the phone lacks until the signal or the day's allowance ends. */
function photoReader() {
  let canDownload = true;
  return async (photo: PhotoAddress) => {
    const kept = await getServices().files.read(attachmentPath(photo.id, photo.name));
    if (kept || !canDownload) return kept;
    return fetchPhoto(photo).catch((error) => {
      canDownload = error instanceof ApiError && error.code === "not-found";
      return null;
    });
  };
}

export async function openArchiveFile(file: ChosenFile, beforeStep?: BeforeStep) {
  const size = file.size || (await getServices().files.sizeOfUri(file.uri));
  const archive = await openArchive(sourceOf({ ...file, size }), beforeStep);
  await loadRecords();
  const { settings: _, ...tables } = requireStore().replica.tables;
  return {
    name: file.name,
    archive,
    isAccountEmpty: Object.values(tables).every(({ records }) => records.size === 0),
  };
}

export type ArchiveFile = Awaited<ReturnType<typeof openArchiveFile>>;

/** Imports an archive into the signed-in account. It needs no signal, and syncs when there is one. */
export async function importAccount(
  archive: Archive,
  takesSettings: boolean,
  beforeStep: BeforeStep,
) {
  const store = requireStore();
  const { folderOf } = store.replica.recordStorage;
  try {
    const outcome = await importArchive(archive, store, {
      takesSettings,
      beforeStep,
      hasPhoto: hasPhotoFile,
      queuePhotos: addUnsentPhotos,
      writePhoto: ({ id, name }, bytes) =>
        getServices().files.write(`${folderOf(id)}/${name}`, bytes),
    });
    await removeUnsentPhotos(outcome.damagedPhotos);
    return outcome;
  } catch (error) {
    throw explained(error);
  } finally {
    void syncNow().then(retryPhotos);
  }
}

const explained = (error: unknown) => (error instanceof ImportError ? error : saveFailure(error));
