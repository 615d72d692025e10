import { sum, sumBy } from "es-toolkit/math";
import { z } from "zod";
import type { PhotoAddress } from "../../api/photos";
import { type ByteSource, sourceOfBytes } from "../../exchange/byteSource";
import { ImportError, quoted } from "../../exchange/refusals";
import { readText } from "../../exchange/textPieces";
import { isZip, openZip, type ZipEntry } from "../../exchange/zip";
import { counted } from "../../format/units";
import { RECORD_KINDS, type RecordKind } from "../../records";
import { type BeforeStep, forEachInSteps, NONSTOP, phaseOf } from "../../util/steps";
import {
  ARCHIVE_LIMITS,
  ARCHIVE_VERSION,
  type ArchivedRecord,
  archivedRecordSchema,
  type ArchiveManifest,
  archiveManifestSchema,
  archivePathOf,
  MANIFEST_PATH,
  recordsFolderOf,
} from "./layout";

const ENTRIES_PER_STEP = 2000;

const partSchema = z.array(archivedRecordSchema);

export interface Archive {
  manifest: ArchiveManifest;
  /** Its files of records, in the order of syncing. */
  parts: { kind: RecordKind; read(beforeStep: BeforeStep): Promise<ArchivedRecord[]> }[];
  findPhoto(photo: PhotoAddress): ZipEntry | undefined;
}

const notAnArchive = () =>
  new ImportError(
    "This is not a file from Export everything. A spreadsheet is imported in the Logbook, and GPX in Saved.",
  );

/** Checks an archive against the limits by its directory, and unpacks only its manifest. Throws an `ImportError`. */
export async function openArchive(source: ByteSource, beforeStep = NONSTOP): Promise<Archive> {
  if (source.size > ARCHIVE_LIMITS.bytes) {
    throw new ImportError(`This file is over the limit of ${ARCHIVE_LIMITS.bytes / 1e9} GB.`);
  }
  if (!(await isZip(source))) throw notAnArchive();
  const entries = await openZip(source, beforeStep);
  const atEnd = phaseOf(beforeStep, 1, 1);
  const all = Array.from(entries.values());
  const jsonFiles: ZipEntry[] = [];
  let large: ZipEntry | undefined;
  await forEachInSteps(all, ENTRIES_PER_STEP, atEnd, (entry) => {
    if (entry.name.endsWith(".json")) jsonFiles.push(entry);
    if (isTooLarge(entry)) large ??= entry;
  });
  // One that was unpacked and packed again lies in a folder.
  const manifestEntry = jsonFiles.find(({ name }) => `/${name}`.endsWith(`/${MANIFEST_PATH}`));
  if (!manifestEntry) throw notAnArchive();
  const root = manifestEntry.name.slice(0, -MANIFEST_PATH.length);
  if (large)
    throw new ImportError(`${quoted(large.name)} in this file is larger than any export makes.`);
  const { partBytes, expansion } = ARCHIVE_LIMITS;
  if (sumBy(all, ({ size }) => size) > partBytes + expansion * source.size) {
    throw new ImportError("This file unpacks to far more than any export does.");
  }

  const manifest = await readJson(manifestEntry, archiveManifestSchema, atEnd);
  const hasUnknownKind = Object.keys(manifest.records).some(
    (kind) => !RECORD_KINDS.includes(kind as RecordKind),
  );
  if (manifest.version > ARCHIVE_VERSION || hasUnknownKind) {
    throw new ImportError("A newer Blueseam made this file. Update the app to import it.");
  }
  checkRecordCount(sum(Object.values(manifest.records)));
  return {
    manifest,
    parts: RECORD_KINDS.flatMap((kind) =>
      jsonFiles
        .filter(
          ({ name }) => name.startsWith(root + recordsFolderOf(kind)) && /\/\d+\.json$/.test(name),
        )
        .map((entry) => ({
          kind,
          read: (inPart: BeforeStep) => readJson(entry, partSchema, inPart),
        })),
    ),
    findPhoto: (photo) => entries.get(root + archivePathOf(photo)),
  };
}

export function checkRecordCount(count: number): void {
  if (count > ARCHIVE_LIMITS.records) {
    throw new ImportError(`This file holds over ${counted(ARCHIVE_LIMITS.records, "record")}.`);
  }
}

function isTooLarge({ name, size }: ZipEntry): boolean {
  return size > (name.endsWith(".jpg") ? ARCHIVE_LIMITS.photoBytes : ARCHIVE_LIMITS.partBytes);
}

async function readJson<Value>(
  entry: ZipEntry,
  schema: z.ZodType<Value>,
  beforeStep: BeforeStep,
): Promise<Value> {
  const bytes = await entry.read(phaseOf(beforeStep, 0, 0.5));
  const text = await readText(sourceOfBytes(bytes), phaseOf(beforeStep, 0.5, 1));
  await beforeStep(1);
  try {
    return schema.parse(JSON.parse(text.replace(/^\uFEFF/, "")));
  } catch {
    throw new ImportError(`${quoted(entry.name)} in this file is damaged.`);
  }
}
