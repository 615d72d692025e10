import { ApiError, parseOrRefuse } from "@core/api/errors";
import type { Change, ServerCopy } from "@core/api/sync";
import {
  canBecome,
  isServerMade,
  parseStoredRecord,
  RECORD_SCHEMAS,
  type RecordKind,
  tripSchema,
  writableFields,
} from "@core/records";
import {
  applyEdit,
  type Edit,
  type Fields,
  isBlank,
  linkedFields,
  MOMENT_FIELDS,
} from "@core/records/edits";
import { diffParts, mergesByParts } from "@core/records/parts";
import { addStamps, type EditHistory, isApplied } from "@core/records/stamps";
import { tabulate } from "@core/util/collections";
import { CREATION, recordEdit } from "./fieldStamps";

const statusSchema = tripSchema.pick({ status: true });

/**
 * The record after a phone's change, field by field, or `current` itself when the change adds
 * nothing. Throws the reason if the change breaks a rule. The caller checks signatures.
 */
export function merge(
  uid: string,
  current: ServerCopy | undefined,
  change: Change,
): ServerCopy | undefined {
  const { kind, id } = change;
  const applied = current?.applied ?? [];
  const edits = change.edits.filter((edit) => !isApplied(edit, applied));
  if (current?.fields === null && !edits.some(({ action }) => action)) return current;
  // A deletion that comes with its edit is known when it repeats, and spares a record created since.
  const isRepeat = edits.length === 0 && change.edits.at(-1)?.action === "delete";
  if (change.isDeleted && !isRepeat) {
    return { kind, id, fields: null, applied: addStamps(applied, edits) };
  }
  if (edits.length === 0) return current;
  const isUpdate = current?.fields && !edits.some(({ action }) => action);
  if (isServerMade(kind) && !isUpdate && !edits.some(({ action }) => action === "create")) {
    throw new ApiError("not-found", "This is not in your account.");
  }

  const blank = { id, userId: uid };
  let stored = current?.fields ?? blank;
  let merged = current?.fields;
  let history: EditHistory = { applied, fieldStamps: current?.fieldStamps };
  for (const edit of edits) {
    checkFields(kind, edit);
    if (edit.action === "delete") {
      [stored, merged, history] = [blank, null, { applied: addStamps(history.applied, [edit]) }];
    } else if (takesEffect(kind, merged, edit)) {
      const next = applyEdit(kind, merged ?? blank, edit);
      const edited = merged ? [...Object.keys(edit.fields), ...changedFields(merged, next)] : [];
      history = recordEdit(kind, history, edit, edit.action === "create" ? [CREATION] : edited);
      merged = next;
    } else {
      history = recordEdit(kind, history, edit, []);
    }
  }
  return { kind, id, fields: merged ? checkRecord(kind, stored, merged) : null, ...history };
}

/**
 * Adds `parts` to the first release's edits, which do not say what text they replaced. Where
 * another writer has edited the field unseen, they count as replacing nothing, so both texts stay.
 */
export function withAssumedParts(change: Change, current: ServerCopy): Change {
  const writers = change.edits.map(({ writer }) => writer);
  const isContested = (name: string) =>
    mergesByParts(name) &&
    current.fieldStamps?.[name]?.some(({ writer }) => !writers.includes(writer));
  const edits = change.edits.map((edit) => {
    const contested = Object.keys(edit.fields).filter(isContested);
    const assumed = tabulate(contested, (name) => diffParts(name, null, edit.fields[name]));
    return { ...edit, parts: { ...assumed, ...edit.parts } };
  });
  return { ...change, edits };
}

function changedFields(before: Fields, after: Fields): string[] {
  return Object.keys({ ...before, ...after }).filter((name) => before[name] !== after[name]);
}

/**
 * Checks the fields that differ from the stored ones, and returns them as the schema does. The rest
 * stay as they are, even where a newer server wrote what this one does not know.
 */
export function checkRecord(kind: RecordKind, stored: Fields, merged: Fields): Fields {
  const changed = changedFields(stored, merged);
  const changesIn = (fields: Fields) => tabulate(changed, (name) => fields[name]);
  const known = isBlank(stored) ? stored : (parseStoredRecord(kind, stored) ?? stored);
  const valid = parseOrRefuse(RECORD_SCHEMAS[kind], { ...known, ...changesIn(merged) });
  const fields = Object.entries({ ...stored, ...changesIn(valid) });
  return Object.fromEntries(fields.filter(([, value]) => value !== undefined));
}

/** Refuses a second settings record, and a deletion, which would empty the User document. */
export function checkSettingsChange(uid: string, { id, isDeleted, edits, resent }: Change): void {
  if (id !== uid) throw new ApiError("not-found", "This is not in your account.");
  if (isDeleted || resent?.fields === null || edits.some(({ action }) => action === "delete")) {
    throw new ApiError("forbidden", "Settings cannot be deleted.");
  }
}

function checkFields(kind: RecordKind, { action, fields }: Edit): void {
  if (action === "create" && isServerMade(kind)) return;
  const writable = writableFields(kind);
  const forbidden = Object.keys(fields).find((name) => !writable.includes(name));
  if (forbidden !== undefined) {
    throw new ApiError("forbidden", `${forbidden.slice(0, 40)}: The app cannot set this`);
  }
  const isMoved = action !== "create" && linkedFields(kind).some((name) => name in fields);
  if (isMoved && !MOMENT_FIELDS.every((name) => name in fields)) {
    throw new ApiError("invalid", "Time, position and snapshot change only together.");
  }
}

/**
 * Whether an edit still applies. One that does not is acknowledged all the same, and the phone
 * takes the server's copy.
 */
function takesEffect(kind: RecordKind, existing: Fields | null | undefined, edit: Edit): boolean {
  if (edit.action === "create") return !existing;
  if (existing === null || (!existing && isServerMade(kind))) return false;
  if (kind === "trackChunks") return !existing;
  return kind !== "trips" || ("status" in edit.fields && canTakeStatus(existing, edit.fields));
}

/** Whether a trip may go from the status in one set of fields to that in another. */
export function canTakeStatus(from: unknown, to: unknown): boolean {
  const statusOf = (fields: unknown) => parseOrRefuse(statusSchema, fields).status;
  return canBecome(statusOf(from), statusOf(to));
}
