import { chunk } from "es-toolkit/array";
import { omit, pickBy } from "es-toolkit/object";
import type { PhotoAddress } from "../../api/photos";
import { ImportError } from "../../exchange/refusals";
import { isServerMade, parseStoredRecord, type RecordKind } from "../../records";
import type { Editor, Replica } from "../../sync";
import type { BeforeStep } from "../../util/steps";
import { type ArchivedRecord, listNamedPhotos } from "./layout";
import { type Archive, checkRecordCount } from "./openArchive";

const PHOTOS_PER_STEP = 20;
const JPEG_START = [0xff, 0xd8, 0xff];

/** The account that an archive is imported into. */
interface Destination {
  uid: string;
  replica: Replica;
  editor: Editor;
}

interface ImportJob {
  takesSettings: boolean;
  hasPhoto(photo: PhotoAddress): Promise<boolean>;
  /** Queues photos for upload. It comes before their files, so that no crash leaves one that is never sent. */
  queuePhotos(photos: PhotoAddress[]): Promise<void>;
  writePhoto(photo: PhotoAddress, bytes: Uint8Array): Promise<void>;
  /** Gets the share done, and stops the job by throwing. */
  beforeStep: BeforeStep;
}

/** What became of an archive's records and photos. Settings and tracks' chunks count only if left out. */
export interface ArchiveOutcome {
  addedCount: number;
  knownCount: number;
  /** Records that break their schema, and trips and reports with no signature. */
  leftOutCount: number;
  photoCount: number;
  damagedPhotos: PhotoAddress[];
}

/**
 * Imports an archive in small steps. Records keep their ids, and one that the account has is left
 * alone, so running it again adds exactly what is still lacking.
 */
export async function importArchive(archive: Archive, account: Destination, job: ImportJob) {
  await account.replica.load();
  const outcome: ArchiveOutcome = {
    addedCount: 0,
    knownCount: 0,
    leftOutCount: 0,
    photoCount: 0,
    damagedPhotos: [],
  };
  const total = archive.parts.length + Math.ceil(archive.manifest.photos / PHOTOS_PER_STEP);
  let [done, recordCount] = [0, 0];
  const nextStep = () => job.beforeStep(done < total ? done++ / total : 1);

  for (const { kind, read } of archive.parts) {
    await nextStep();
    if (kind === "settings" && !job.takesSettings) continue;
    const records = await read();
    checkRecordCount((recordCount += records.length));
    await importRecords(kind, records, account, outcome);
  }

  // A path is never taken from the file: only a photo that a valid record names is looked up in it.
  const photos = listNamedPhotos(account.replica).filter(archive.findPhoto);
  for (const batch of chunk(photos, PHOTOS_PER_STEP)) {
    await nextStep();
    const isHere = await Promise.all(batch.map(job.hasPhoto));
    const lacking = batch.filter((_, index) => !isHere[index]);
    await job.queuePhotos(lacking);
    for (const photo of lacking) {
      const bytes = await readJpeg(archive, photo);
      if (bytes) await job.writePhoto(photo, bytes);
      if (bytes) outcome.photoCount++;
      else outcome.damagedPhotos.push(photo);
    }
  }
  return outcome;
}

async function importRecords(
  kind: RecordKind,
  archived: readonly ArchivedRecord[],
  { uid, replica, editor }: Destination,
  outcome: ArchiveOutcome,
): Promise<void> {
  function readAs<Kind extends RecordKind>(wanted: Kind) {
    const valid = archived.flatMap((item) => {
      const record = parseStoredRecord(wanted, item.fields);
      return record && (item.signature || !isServerMade(wanted)) ? { ...item, record } : [];
    });
    const fresh = valid.filter(({ record }) => !replica.tables[wanted].records.has(record.id));
    outcome.leftOutCount += archived.length - valid.length;
    if (wanted !== "settings" && wanted !== "trackChunks") {
      outcome.addedCount += fresh.length;
      outcome.knownCount += valid.length - fresh.length;
    }
    return { valid, fresh };
  }

  if (kind === "settings") {
    for (const { record } of readAs(kind).valid) {
      await editor.upsert(
        kind,
        { id: uid },
        omit(record, ["id", "userId", "disclaimerAcceptedAt"]),
      );
    }
  } else if (kind === "trackChunks") {
    for (const { record } of readAs(kind).fresh)
      await editor.addTrackChunk(record.trackId, record.index, record.points);
  } else if (kind === "days") {
    // The app makes a day's record by itself as that day's catches arrive, so one may only need filling.
    for (const { record } of readAs(kind).valid) {
      const own = replica.tables.days.records.get(record.id);
      await editor.upsert(
        kind,
        record,
        own ? pickBy(record, (_, name) => own[name] === undefined) : {},
      );
    }
  } else if (isServerMade(kind)) {
    for (const { record, fields, signature = "", updates = [] } of readAs(kind).fresh) {
      await editor.createSigned(kind, record.id, { fields, signature, updates });
    }
  } else {
    await editor.create(
      kind,
      readAs(kind).fresh.map(({ record }) => record),
    );
  }
}

/** Null if the photo is damaged, which holds up no other. */
async function readJpeg(archive: Archive, photo: PhotoAddress): Promise<Uint8Array | null> {
  try {
    const bytes = await archive.findPhoto(photo)!.read();
    return JPEG_START.every((byte, index) => bytes[index] === byte) ? bytes : null;
  } catch (error) {
    if (error instanceof ImportError) return null;
    throw error;
  }
}
