import { z } from "zod";
import type { ServerCopy } from "../api/sync";
import { tabulate } from "../collections";
import { lazy } from "../lazy";
import { RECORD_KINDS, RECORD_SCHEMAS, type RecordKind, type RecordOf } from "../records";
import {
  applyEdit,
  type Edit,
  editSchema,
  type Fields,
  fieldsSchema,
  isApplied,
  MAX_EDITS,
} from "./edits";

/** A record and its place in the queue, stored as one value so that no crash can part them. */
export const entrySchema = z.object({
  /** The server's last word, with any fields that this version of the app does not know. */
  base: fieldsSchema,
  edits: z.array(editSchema),
  isDeleted: z.literal(true).optional(),
  /** Came in a function's reply, which a later change or deletion may have overtaken. */
  isUnconfirmed: z.literal(true).optional(),
  rejection: z.string().optional(),
});
export type Entry = z.infer<typeof entrySchema>;

export interface SyncMarks {
  syncState: "local" | "synced";
  /** Why the server turned down its latest changes. */
  rejection?: string;
}

/** A record as the app shows it. */
export type Stored<Kind extends RecordKind> = RecordOf<Kind> & SyncMarks;

export function fieldsOf({ base, edits }: Entry): Fields {
  return edits.reduce(applyEdit, base);
}

export function isUnsynced({ edits, isDeleted }: Entry): boolean {
  return edits.length > 0 || isDeleted === true;
}

// Every record is parsed at each launch, so each kind's schema is compiled when it is first needed.
const COMPILED = tabulate(RECORD_KINDS, (kind) => lazy(() => z.compile(RECORD_SCHEMAS[kind]))) as {
  [Kind in RecordKind]: () => z.ZodType<RecordOf<Kind>>;
};

/** Null for a record that this version of the app cannot understand. */
export function viewOf<Kind extends RecordKind>(kind: Kind, entry: Entry): Stored<Kind> | null {
  const parsed = COMPILED[kind]().safeParse(fieldsOf(entry));
  if (!parsed.success) return null;
  const syncState = isUnsynced(entry) ? "local" : "synced";
  return { ...parsed.data, syncState, rejection: entry.rejection };
}

export function withEdit(kind: RecordKind, entry: Entry, edit: Edit): Entry {
  // The server checks every step of a trip's status, so none may be skipped.
  const earlier = kind === "trips" ? entry.edits : withoutSuperseded(entry.edits, edit);
  return { ...entry, edits: [...earlier, edit], rejection: undefined };
}

// An emptied edit of another writer stays, so that a late copy of it is known as already applied.
function withoutSuperseded(edits: readonly Edit[], latest: Edit): Edit[] {
  return edits.flatMap((edit, index) => {
    const kept = Object.entries(edit.fields).filter(([name]) => !(name in latest.fields));
    const isRecent = edits.length - index < MAX_EDITS / 2;
    const isNeeded = kept.length > 0 || (edit.writer !== latest.writer && isRecent);
    return isNeeded ? [{ ...edit, fields: Object.fromEntries(kept) }] : [];
  });
}

/** Null when the record is gone. Edits that the server has not yet seen stay on top of its copy. */
export function withServerCopy(entry: Entry | null, { fields, applied }: ServerCopy): Entry | null {
  if (!fields) return null;
  if (entry?.isDeleted) return entry;
  const edits = entry?.edits.filter((edit) => !isApplied(edit, applied)) ?? [];
  return { base: fields, edits, rejection: edits.length > 0 ? entry?.rejection : undefined };
}
