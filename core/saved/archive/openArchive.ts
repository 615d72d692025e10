import { sum, sumBy } from "es-toolkit/math";
import { strFromU8 } from "fflate";
import { z } from "zod";
import type { PhotoAddress } from "../../api/photos";
import { ImportError, quoted } from "../../exchange/refusals";
import { type ByteSource, isZip, openZip, type ZipEntry } from "../../exchange/zip";
import { counted } from "../../format/units";
import { RECORD_KINDS, type RecordKind } from "../../records";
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

const partSchema = z.array(archivedRecordSchema);

export interface Archive {
  manifest: ArchiveManifest;
  /** Its files of records, in the order of syncing. */
  parts: { kind: RecordKind; read(): Promise<ArchivedRecord[]> }[];
  findPhoto(photo: PhotoAddress): ZipEntry | undefined;
}

const notAnArchive = () =>
  new ImportError(
    "This is not a file from Export everything. A spreadsheet is imported in the Logbook, and GPX in Saved.",
  );

/** Checks an archive against the limits by its directory, and unpacks only its manifest. Throws an `ImportError`. */
export async function openArchive(source: ByteSource): Promise<Archive> {
  if (source.size > ARCHIVE_LIMITS.bytes) {
    throw new ImportError(`This file is over the limit of ${ARCHIVE_LIMITS.bytes / 1e9} GB.`);
  }
  if (!isZip(await source.read(0, 4))) throw notAnArchive();
  const entries = await openZip(source);
  const all = [...entries.values()];
  // One that was unpacked and packed again lies in a folder.
  const manifestEntry = all.find(({ name }) => `/${name}`.endsWith(`/${MANIFEST_PATH}`));
  if (!manifestEntry) throw notAnArchive();
  const root = manifestEntry.name.slice(0, -MANIFEST_PATH.length);
  checkSizes(all, source.size);

  const manifest = await readJson(manifestEntry, archiveManifestSchema);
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
      all
        .filter(
          ({ name }) => name.startsWith(root + recordsFolderOf(kind)) && /\/\d+\.json$/.test(name),
        )
        .map((entry) => ({ kind, read: () => readJson(entry, partSchema) })),
    ),
    findPhoto: (photo) => entries.get(root + archivePathOf(photo)),
  };
}

export function checkRecordCount(count: number): void {
  if (count > ARCHIVE_LIMITS.records) {
    throw new ImportError(`This file holds over ${counted(ARCHIVE_LIMITS.records, "record")}.`);
  }
}

function checkSizes(entries: readonly ZipEntry[], packedBytes: number): void {
  const { photoBytes, partBytes, expansion } = ARCHIVE_LIMITS;
  const large = entries.find(
    ({ name, size }) => size > (name.endsWith(".jpg") ? photoBytes : partBytes),
  );
  if (large)
    throw new ImportError(`${quoted(large.name)} in this file is larger than any export makes.`);
  if (sumBy(entries, ({ size }) => size) > partBytes + expansion * packedBytes) {
    throw new ImportError("This file unpacks to far more than any export does.");
  }
}

async function readJson<Value>(entry: ZipEntry, schema: z.ZodType<Value>): Promise<Value> {
  const text = strFromU8(await entry.read());
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new ImportError(`${quoted(entry.name)} in this file is damaged.`);
  }
}
