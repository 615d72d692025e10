import { sumBy } from "es-toolkit/math";
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";
import type { PhotoAddress } from "../../api/photos";
import { type Catch, isServerMade, RECORD_KINDS, type RecordKind } from "../../records";
import { loadTrackPoints, type Replica } from "../../sync";
import { type Entry, fieldsOf, isGone, signedRecordOf } from "../../sync/entry";
import { isPartial, lengthNm } from "../../tracks";
import type { BeforeStep } from "../../util/steps";
import {
  ARCHIVE_LIMITS,
  ARCHIVE_VERSION,
  type ArchivedRecord,
  type ArchiveManifest,
  archivePathOf,
  listNamedPhotos,
  MANIFEST_PATH,
  recordsFolderOf,
} from "./layout";

/** The size at which a file of records is full. Each is packed in one step. */
const PART_CHARACTERS = 150_000;
/** Room for an entry's headers, both before it and in the directory at the end. */
const ENTRY_BYTES = 500;

interface ArchiveJob {
  now: number;
  /** The photos to take. By default, all. */
  photos?: readonly PhotoAddress[];
  maxBytes?: number;
  /** Catches that the phone holds apart from its records. */
  otherCatches?: readonly Catch[];
  /** Null if the photo cannot be had. */
  readPhoto(photo: PhotoAddress): Promise<Uint8Array | null>;
  append(bytes: Uint8Array): Promise<void>;
  /** Gets the share done, and stops the job by throwing. */
  beforeStep: BeforeStep;
}

/** What an archive holds, and what it lacks. */
export interface ArchiveReport {
  manifest: ArchiveManifest;
  bytes: number;
  missingPhotos: PhotoAddress[];
  /** The photos that did not fit, for a further archive. */
  remainingPhotos: PhotoAddress[];
  /** The names of tracks that are still recording or syncing. */
  partialTracks: string[];
  /** Trips and reports whose signature has not reached this phone. They cannot be imported. */
  unsignedCount: number;
  damagedCount: number;
}

/** Writes an account's archive, with no more than one photo or file of records in memory. */
export async function writeArchive(replica: Replica, job: ArchiveJob): Promise<ArchiveReport> {
  await replica.load();
  const { now, photos = listNamedPhotos(replica), maxBytes = ARCHIVE_LIMITS.bytes } = job;
  const kinds = RECORD_KINDS.map((kind) => {
    const { entries, unreadable } = replica.tables[kind];
    const damaged = [...unreadable].filter((id) => !entries.has(id));
    const others = ((kind === "catches" && job.otherCatches) || [])
      .filter(({ id }) => !entries.has(id))
      .map((base): [string, Entry] => [base.id, { base, edits: [] }]);
    const kept = [...entries].filter(([, entry]) => !isGone(entry));
    return { kind, damaged, entries: [...kept, ...others] };
  });
  const report: ArchiveReport = {
    manifest: {
      version: ARCHIVE_VERSION,
      exportedAt: now,
      records: {},
      photos: 0,
      absentPhotos: listNamedPhotos(replica).length,
    },
    bytes: 0,
    missingPhotos: [],
    remainingPhotos: [],
    partialTracks: [],
    unsignedCount: 0,
    damagedCount: sumBy(kinds, ({ damaged }) => damaged.length),
  };
  const { manifest } = report;
  const zip = startZip(job);
  // A photo takes about as long as this many records.
  const photoWeight = 100;
  const total = sumBy(kinds, ({ entries }) => entries.length) + photoWeight * photos.length;
  let done = 0;

  for (const { kind, entries } of kinds) {
    let [text, count] = ["", 0];
    for (const [index, [id, entry]] of entries.entries()) {
      const record = await archiveRecord(replica, { kind, id, entry }, report);
      if (record) [text, count] = [`${text},\n${JSON.stringify(record)}`, count + 1];
      done++;
      if (text === "" || (text.length < PART_CHARACTERS && index < entries.length - 1)) continue;
      await job.beforeStep(done / total);
      await zip.add(
        new ZipDeflate(`${recordsFolderOf(kind)}${count}.json`),
        strToU8(`[${text.slice(1)}\n]`),
      );
      [text, manifest.records[kind]] = ["", count];
    }
  }

  for (const [index, photo] of photos.entries()) {
    await job.beforeStep((done + photoWeight * index) / total);
    const bytes = await job.readPhoto(photo);
    if (!bytes) {
      report.missingPhotos.push(photo);
      continue;
    }
    const isFull =
      zip.sizeWith(bytes.length) > maxBytes || manifest.photos === ARCHIVE_LIMITS.photos;
    if (isFull && manifest.photos > 0) {
      report.remainingPhotos = photos.slice(index);
      break;
    }
    await zip.add(new ZipPassThrough(archivePathOf(photo)), bytes);
    manifest.photos++;
  }

  manifest.absentPhotos = Math.max(0, manifest.absentPhotos - manifest.photos);
  await zip.add(new ZipDeflate(MANIFEST_PATH), strToU8(JSON.stringify(manifest, null, 2)));
  return { ...report, bytes: await zip.end() };
}

/** A record with its queued edits, and with any fields that only a newer version knows. */
async function archiveRecord(
  replica: Replica,
  { kind, id, entry }: { kind: RecordKind; id: string; entry: Entry },
  report: ArchiveReport,
): Promise<ArchivedRecord | null> {
  const fields = fieldsOf(kind, entry);
  if (isServerMade(kind)) {
    const signed = signedRecordOf(entry);
    if (!signed) report.unsignedCount++;
    return signed ?? { fields };
  }
  if (kind === "trackChunks") {
    const points = await replica.recordStorage.readPoints(id);
    return points && { fields: { ...fields, points } };
  }
  const track = kind === "tracks" && replica.tables.tracks.records.get(id);
  if (!track) return { fields };

  const points = await loadTrackPoints(replica, id);
  if (isPartial(track, points)) report.partialTracks.push(track.name);
  if (track.endedAt !== undefined) return { fields };
  // No phone would ever end the imported copy.
  return {
    fields: {
      ...fields,
      endedAt: points.at(-1)?.t ?? track.startedAt,
      distanceNm: lengthNm(points),
    },
  };
}

/** A ZIP file that is written out entry by entry. */
function startZip({ append, now }: ArchiveJob) {
  const pending: Uint8Array[] = [];
  let [written, entryCount] = [0, 0];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    pending.push(bytes);
  });
  async function flush() {
    for (const bytes of pending.splice(0)) {
      await append(bytes);
      written += bytes.length;
    }
    return written;
  }
  return {
    /** The most that the finished file could come to with one more entry and the manifest. */
    sizeWith: (length: number) => written + length + ENTRY_BYTES * (entryCount + 3),
    add(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array) {
      entry.mtime = now;
      entryCount++;
      zip.add(entry);
      entry.push(bytes, true);
      return flush();
    },
    end() {
      zip.end();
      return flush();
    },
  };
}
