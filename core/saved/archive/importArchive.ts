import { chunk } from "es-toolkit/array";
import { omit, pickBy } from "es-toolkit/object";
import type { PhotoAddress } from "../../api/photos";
import { ImportError } from "../../exchange/refusals";
import { compileInSteps, isServerMade, parseStoredRecord, type RecordKind } from "../../records";
import type { Editor, Replica } from "../../sync";
import { type BeforeStep, forEachInSteps, partOf, phaseOf } from "../../util/steps";
import { LOGGED_PER_STEP, WAYPOINTS_PER_STEP } from "../importSaving";
import { type ArchivedRecord, listNamedPhotos } from "./layout";
import { type Archive, checkRecordCount } from "./openArchive";

const PHOTOS_PER_STEP = 20;
const LOOKUPS_PER_STEP = 1000;
/** Any other kind can be large, or takes a write for each record, and goes one at a time. */
const RECORDS_PER_STEP: Partial<Record<RecordKind, number>> = {
  catches: LOGGED_PER_STEP,
  observations: LOGGED_PER_STEP,
  waypoints: WAYPOINTS_PER_STEP,
};
/** The part of the time for a file of records that reading it takes. */
const READING_SHARE = 0.3;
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
  const nextPart = () =>
    done < total ? partOf(job.beforeStep, done++, total) : phaseOf(job.beforeStep, 1, 1);

  for (const { kind, read } of archive.parts) {
    const inPart = nextPart();
    if (kind === "settings" && !job.takesSettings) continue;
    await compileInSteps(kind, archive.manifest.records[kind] ?? 0, phaseOf(inPart, 0, 0));
    const records = await read(phaseOf(inPart, 0, READING_SHARE));
    checkRecordCount((recordCount += records.length));
    const batches = chunk(records, RECORDS_PER_STEP[kind] ?? 1);
    for (const [index, batch] of batches.entries()) {
      await phaseOf(inPart, READING_SHARE, 1)(index / batches.length);
      await importRecords(kind, batch, account, outcome);
    }
  }

  // A path is never taken from the file: only a photo that a valid record names is looked up in it.
  const photos: PhotoAddress[] = [];
  const beforePhotos = phaseOf(job.beforeStep, done / total, done / total);
  await beforePhotos(0);
  await forEachInSteps(
    listNamedPhotos(account.replica),
    LOOKUPS_PER_STEP,
    beforePhotos,
    (photo) => {
      if (archive.findPhoto(photo)) photos.push(photo);
    },
  );
  for (const batch of chunk(photos, PHOTOS_PER_STEP)) {
    const inBatch = nextPart();
    await inBatch(0);
    const isHere = await Promise.all(batch.map(job.hasPhoto));
    const lacking = batch.filter((_, index) => !isHere[index]);
    await job.queuePhotos(lacking);
    for (const [index, photo] of lacking.entries()) {
      const bytes = await readJpeg(archive, photo, partOf(inBatch, index, lacking.length));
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
async function readJpeg(
  archive: Archive,
  photo: PhotoAddress,
  beforeStep: BeforeStep,
): Promise<Uint8Array | null> {
  // The job is stopped with an `ImportError` too, which says nothing of the photo.
  let stop: unknown;
  try {
    const bytes = await archive
      .findPhoto(photo)!
      .read((share) => beforeStep(share).catch((error) => Promise.reject((stop = error))));
    return JPEG_START.every((byte, index) => bytes[index] === byte) ? bytes : null;
  } catch (error) {
    if (error instanceof ImportError && error !== stop) return null;
    throw error;
  }
}
