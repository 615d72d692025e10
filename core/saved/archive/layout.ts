// An archive is a ZIP file that holds a whole account: a manifest, records as JSON, and photos.

import { z } from "zod";
import type { PhotoAddress } from "../../api/photos";
import { PHOTO_KINDS, type RecordKind } from "../../records";
import { fieldsSchema, signatureSchema } from "../../records/edits";
import type { Replica } from "../../sync";
import { instantSchema } from "../../time";

export const ARCHIVE_VERSION = 1;
export const MANIFEST_PATH = "blueseam.json";

export const ARCHIVE_LIMITS = {
  /** Just under what a plain ZIP file can hold. */
  bytes: 4_000_000_000,
  photos: 50_000,
  photoBytes: 10_000_000,
  records: 500_000,
  /** One file of records, unpacked. */
  partBytes: 5_000_000,
  /** How many times its own size an archive may unpack to. Records pack to about a twentieth. */
  expansion: 200,
};

export const archiveManifestSchema = z.object({
  version: z.int(),
  exportedAt: instantSchema,
  /** By kind, including any that only a newer version knows. */
  records: z.record(z.string(), z.int().min(0)),
  photos: z.int().min(0),
  /** Photos that records name and that are not in this file. */
  absentPhotos: z.int().min(0),
});
export type ArchiveManifest = z.infer<typeof archiveManifestSchema>;

/** A record in an archive. A trip or a report comes with its signature, as a `SignedRecord`. */
export const archivedRecordSchema = z.object({
  fields: fieldsSchema,
  signature: signatureSchema.optional(),
  updates: z.array(fieldsSchema).max(10).optional(),
});
export type ArchivedRecord = z.infer<typeof archivedRecordSchema>;

export const recordsFolderOf = (kind: RecordKind) => `records/${kind}/`;
export const archivePathOf = ({ kind, id, name }: PhotoAddress) => `photos/${kind}/${id}/${name}`;

/** Every photo that a record names. */
export function listNamedPhotos({ tables }: Replica): PhotoAddress[] {
  const named: PhotoAddress[] = [];
  for (const kind of PHOTO_KINDS) {
    for (const { id, photos } of tables[kind].list())
      photos?.forEach((name) => named.push({ kind, id, name }));
  }
  return named;
}
