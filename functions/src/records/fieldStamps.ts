import type { RecordKind } from "@core/records";
import { linkedFields } from "@core/records/edits";
import { addStamps, type EditHistory, isApplied, type Stamp } from "@core/records/stamps";
import { tabulate } from "@core/util/collections";

/** The field whose stamp identifies a record's creation. Only a creation sets the id. */
export const CREATION = "id";

/** The name under which a field's edits are stamped. Fields that change only together share one. */
function groupOf(kind: RecordKind, field: string): string {
  if (field === CREATION) return field;
  if (kind === "trips" && field !== "status") return "plan";
  return linkedFields(kind).includes(field) ? "moment" : field;
}

/** A record's history after an edit that changed the given fields. */
export function recordEdit(
  kind: RecordKind,
  { applied, fieldStamps }: EditHistory,
  edit: Stamp,
  fields: readonly string[],
): EditHistory {
  const groups = fields.map((field) => groupOf(kind, field));
  return {
    applied: addStamps(applied, [edit]),
    fieldStamps: {
      ...fieldStamps,
      ...tabulate(groups, (group) => addStamps(fieldStamps?.[group], [edit])),
    },
  };
}

/** Whether `copy` contains an edit of the field that `other` has not had. */
export function hasUnseenEdit(
  kind: RecordKind,
  field: string,
  copy: EditHistory,
  other: EditHistory,
): boolean {
  const stamps = copy.fieldStamps?.[groupOf(kind, field)] ?? [];
  return stamps.some((stamp) => !isApplied(stamp, other.applied));
}

/** The stamps that either of two copies has for the given fields. */
export function joinFieldStamps(
  kind: RecordKind,
  fields: readonly string[],
  ...copies: EditHistory[]
): EditHistory["fieldStamps"] {
  const joined: Record<string, Stamp[]> = {};
  for (const group of fields.map((field) => groupOf(kind, field))) {
    for (const { fieldStamps } of copies) {
      if (fieldStamps?.[group]) joined[group] = addStamps(joined[group], fieldStamps[group]);
    }
  }
  return joined;
}
