import { uniq } from "es-toolkit/array";
import { z } from "zod";
import { momentSchema, type RecordKind } from ".";
import { mergeParts, mergesByParts, partChangesSchema } from "./parts";
import { stampSchema } from "./stamps";

export const fieldsSchema = z.record(z.string(), z.unknown());
export type Fields = z.infer<typeof fieldsSchema>;

/** One change that a phone made to a record. */
export const editSchema = z.strictObject({
  ...stampSchema.shape,
  /** Absent for an update. A creation leaves an existing record alone, and revives a deleted one. */
  action: z.enum(["create", "delete"]).optional(),
  /** The new values. Null clears a field. */
  fields: fieldsSchema,
  /** For each text or list among the fields, how it differs from what the user started with. */
  parts: z.record(z.string(), partChangesSchema).optional(),
});
export type Edit = z.infer<typeof editSchema>;
export type EditContent = Omit<Edit, "writer" | "number">;

/** Whether the fields are those of a record that is deleted or not yet created. */
export function isBlank(fields: Fields): boolean {
  for (const name in fields) if (name !== "id" && name !== "userId") return false;
  return true;
}

export const blankOf = ({ id, userId }: Fields): Fields => ({ id, userId });

/** Overwrites some fields. Null clears one. */
export function setFields(before: Fields, fields: Fields): Fields {
  const after = { ...before, ...fields };
  for (const name of Object.keys(fields)) if (fields[name] === null) delete after[name];
  return after;
}

/** A record's fields after an edit. The phone shows, and the server stores, the same result. */
export function applyEdit(kind: RecordKind, before: Fields, edit: EditContent): Fields {
  if (edit.action === "delete") return blankOf(before);
  if (edit.action === "create") return isBlank(before) ? setFields(before, edit.fields) : before;

  const fields = { ...edit.fields };
  const overflows: string[] = [];
  for (const [name, changes] of Object.entries(edit.parts ?? {})) {
    if (!mergesByParts(name) || !(name in fields)) continue;
    const merged = mergeParts(kind, name, { current: before[name], edited: fields[name] }, changes);
    fields[name] = merged.value;
    if (merged.overflow) overflows.push(merged.overflow);
  }
  const after = setFields(before, fields);
  if (overflows.length === 0) return after;
  return { ...after, otherTexts: uniq([after.otherTexts ?? [], overflows].flat()) };
}

const MOMENT_FIELDS = Object.keys(momentSchema.shape);

/** The fields that merge as one, so that no record ends up with another place's snapshot. */
export function linkedFields(kind: RecordKind): string[] {
  return kind === "catches" || kind === "observations" ? MOMENT_FIELDS : [];
}
