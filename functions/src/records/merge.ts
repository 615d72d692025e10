import { ApiError, parseOrRefuse } from "@core/api/errors";
import type { Change, ServerCopy } from "@core/api/sync";
import { tabulate } from "@core/collections";
import {
  canBecome,
  RECORD_SCHEMAS,
  type RecordKind,
  tripSchema,
  writableFields,
} from "@core/records";
import {
  applyEdit,
  type Edit,
  type Fields,
  isApplied,
  linkedFields,
  MAX_EDITS,
} from "@core/sync/edits";

const statusSchema = tripSchema.pick({ status: true });

/**
 * The record after a phone's change, field by field, or `current` itself when the change adds
 * nothing. Throws the reason if the change breaks a rule.
 */
export function merge(uid: string, current: ServerCopy | undefined, change: Change) {
  const { kind, id } = change;
  if (current?.fields === null) return current;
  if (change.isDeleted) return { kind, id, fields: null, applied: [] };

  let applied = current?.applied ?? [];
  const edits = change.edits.filter((edit) => !isApplied(edit, applied));
  if (edits.length === 0) return current;
  if (!current && (kind === "trips" || kind === "reports")) {
    throw new ApiError("not-found", "This is not in your account.");
  }

  const before = current?.fields ?? { id, userId: uid };
  let merged = before;
  for (const edit of edits) {
    checkFields(kind, edit);
    if (takesEffect(kind, current && merged, edit)) merged = applyEdit(merged, edit);
    const { writer, number } = edit;
    applied = [...applied.filter((stamp) => stamp.writer !== writer), { writer, number }];
  }

  // Edited values are stored as the schema returns them. The rest stay, known to it or not.
  const valid: Fields = parseOrRefuse(RECORD_SCHEMAS[kind], merged);
  const edited = edits.flatMap(({ fields }) => Object.keys(fields));
  const fields = applyEdit(before, { fields: tabulate(edited, (name) => valid[name] ?? null) });
  return { kind, id, fields, applied: applied.slice(-MAX_EDITS) };
}

function checkFields(kind: RecordKind, { fields }: Edit): void {
  const writable = writableFields(kind);
  const forbidden = Object.keys(fields).find((name) => !writable.includes(name));
  if (forbidden !== undefined) {
    throw new ApiError("forbidden", `${forbidden.slice(0, 40)}: The app cannot set this`);
  }
  const linked = linkedFields(kind);
  if (linked.some((name) => name in fields) && !linked.every((name) => name in fields)) {
    throw new ApiError("invalid", "Time, position and snapshot change only together.");
  }
}

/** An edit that another device has overtaken is acknowledged all the same, and the phone takes our copy. */
function takesEffect(kind: RecordKind, existing: Fields | undefined, edit: Edit): boolean {
  if (kind === "trackChunks") return !existing;
  if (kind !== "trips") return true;
  const statusOf = (fields: unknown) => parseOrRefuse(statusSchema, fields).status;
  return canBecome(statusOf(existing), statusOf(edit.fields));
}
