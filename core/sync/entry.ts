import { isPlainObject } from "es-toolkit/predicate";
import { z } from "zod";
import { type CopyContent, provenanceSchema } from "../api/sync";
import { parseStoredRecord, type RecordKind, type RecordOf } from "../records";
import { applyEdit, blankOf, type Edit, editSchema, type Fields, isBlank } from "../records/edits";
import { combinePartChanges } from "../records/parts";
import { isApplied, MAX_EDITS } from "../records/stamps";
import type { BeforeStep } from "../util/steps";

/**
 * A record as a phone stores it: the server's copy and the queued edits, in one value so that no
 * crash can separate them.
 */
export const entrySchema = z.object({
  /**
   * The server's last copy, with any fields that this version does not know. It is blank for a
   * deleted record, whose entry stays so that a restored server can be told of the deletion. Its
   * kind's schema checks the fields, so they are not copied here.
   */
  base: z.custom<Fields>(isPlainObject),
  provenance: provenanceSchema.optional(),
  edits: z.array(editSchema),
  /** Set if the record was deleted here and the server has not confirmed it. */
  isDeleted: z.literal(true).optional(),
  /** Needs the server's copy: it came in a function's reply, or its points file is damaged. */
  isUnconfirmed: z.literal(true).optional(),
  /** The server was restored from a backup, and may have lost `base`. */
  mustResend: z.literal(true).optional(),
  rejection: z.string().optional(),
});
export type Entry = z.infer<typeof entrySchema>;

let compiledEntrySchema: z.ZodType<Entry> | undefined;

/** The entry's schema, compiled a part in each step. The compiler only calls a lazy part. */
export async function compileEntrySchema(beforeStep: BeforeStep): Promise<z.ZodType<Entry>> {
  if (compiledEntrySchema) return compiledEntrySchema;
  const compile = <Schema extends z.ZodType>(schema: Schema) =>
    beforeStep(0).then(() => z.compile(schema));
  const [provenance, edit] = [await compile(provenanceSchema), await compile(editSchema)];
  return (compiledEntrySchema = await compile(
    entrySchema.extend({
      provenance: z.lazy(() => provenance).optional(),
      edits: z.array(z.lazy(() => edit)),
    }),
  ));
}

/** A record's sync status, as screens show it. */
export interface SyncMarks {
  syncState: "local" | "synced";
  /** Why the server turned down its latest changes. */
  rejection?: string;
}

/** A record as the app shows it. */
export type Stored<Kind extends RecordKind> = RecordOf<Kind> & SyncMarks;

/** A record's present fields: the server's copy with the queued edits applied. */
export function fieldsOf(kind: RecordKind, { base, edits }: Entry): Fields {
  return edits.reduce((fields, edit) => applyEdit(kind, fields, edit), base);
}

/** Whether the record has been deleted, here or elsewhere. */
export function isGone({ base, edits, isDeleted }: Entry): boolean {
  return isDeleted === true || (edits.length === 0 && isBlank(base));
}

export function isUnsynced({ edits, isDeleted, mustResend }: Entry): boolean {
  return edits.length > 0 || isDeleted === true || mustResend === true;
}

/** Has the next sync fetch the server's copy. */
export function askForCopy(entry: Entry | null): Entry | null {
  if (!entry || entry.isUnconfirmed || isUnsynced(entry)) return entry;
  return { ...entry, isUnconfirmed: true };
}

/** The record as the app shows it, or null if this version cannot read it. */
export function viewOf<Kind extends RecordKind>(kind: Kind, entry: Entry): Stored<Kind> | null {
  const record = parseStoredRecord(kind, fieldsOf(kind, entry));
  const marks: SyncMarks = {
    syncState: isUnsynced(entry) ? "local" : "synced",
    rejection: entry.rejection,
  };
  // The schema has made a copy already.
  return record && Object.assign(record, marks);
}

/** The last copy that came from the server, or undefined for a record that it has never confirmed. */
export function lastServerCopy({ base, provenance }: Entry): CopyContent | undefined {
  if (isBlank(base)) return provenance && { ...provenance, fields: null };
  return { applied: [], ...provenance, fields: base };
}

/** A trip or a report exactly as the server signed it, and the phone's edits to it since. */
export interface SignedRecord {
  fields: Fields;
  signature: string;
  updates: Fields[];
}

/** Undefined until a sync has brought the signature. */
export function signedRecordOf({ base, provenance, edits }: Entry): SignedRecord | undefined {
  const start = edits.map(({ action }) => action).lastIndexOf("create");
  const { fields, signature } = edits[start] ?? { fields: base, ...provenance };
  const updates = edits.slice(start + 1).map((edit) => edit.fields);
  return signature ? { fields, signature, updates } : undefined;
}

const emptied = ({ writer, number }: Edit): Edit => ({ writer, number, fields: {} });

/** Queues an edit, and drops from the queue whatever it makes needless. */
export function withEdit(kind: RecordKind, entry: Entry, edit: Edit): Entry {
  const next = { ...entry, isDeleted: undefined, rejection: undefined };
  if (edit.action === "delete") {
    const edits = withoutEmpty(entry.edits.map(emptied), edit);
    return { ...next, base: blankOf(entry.base), edits, isDeleted: true };
  }
  // The server checks every step of a trip's status, so none may be skipped.
  if (kind === "trips") return { ...next, edits: [...entry.edits, edit] };
  return { ...next, edits: supersede(entry.edits, edit) };
}

/** Appends `latest` to the queue, and removes the fields that it overwrites from the earlier edits. */
function supersede(edits: readonly Edit[], latest: Edit): Edit[] {
  const parts = latest.parts && { ...latest.parts };
  const earlier = edits.map((edit) => {
    if (edit.action) return edit;
    const kept = { ...edit, fields: { ...edit.fields }, parts: edit.parts && { ...edit.parts } };
    for (const name of Object.keys(latest.fields)) {
      if (parts?.[name]) {
        // A whole value stays, since the parts were added to it.
        if (!kept.parts?.[name]) continue;
        parts[name] = combinePartChanges(kept.parts[name], parts[name]);
        delete kept.parts[name];
      }
      delete kept.fields[name];
    }
    return kept;
  });
  return withoutEmpty(earlier, { ...latest, parts });
}

/**
 * Drops edits with no fields left. Another writer's recent ones stay, so that the server ignores a
 * late copy of them.
 */
function withoutEmpty(earlier: readonly Edit[], latest: Edit): Edit[] {
  const needed = earlier.filter(({ action, fields, writer }, index) => {
    const isRecent = earlier.length - index < MAX_EDITS / 2;
    return action || Object.keys(fields).length > 0 || (writer !== latest.writer && isRecent);
  });
  return [...needed, latest];
}

/** Takes in the server's copy. Edits that the server has not yet seen stay on top of it. */
export function withServerCopy(entry: Entry | null, copy: CopyContent): Entry | null {
  const { fields, applied, fieldStamps, signature } = copy;
  const provenance = { applied, fieldStamps, signature };
  if (!entry) return fields && { base: fields, provenance, edits: [] };

  const unseen = entry.edits.filter((edit) => !isApplied(edit, applied));
  const edits = fields ? unseen : afterDeletion(unseen);
  // A deletion queued in format 1 has no edit of its own.
  const isWaiting = edits.length > 0 || (entry.isDeleted && fields && entry.edits.length === 0);
  const settled = { base: fields ?? blankOf(entry.base), provenance, edits };
  return isWaiting
    ? { ...settled, isDeleted: entry.isDeleted, rejection: entry.rejection }
    : settled;
}

/** What is left to send for a record that the server has deleted: nothing, short of a creation or a deletion. */
function afterDeletion(edits: readonly Edit[]): Edit[] {
  const first = edits.findIndex(({ action }) => action);
  return first < 0 ? [] : [...edits.slice(0, first).map(emptied), ...edits.slice(first)];
}
