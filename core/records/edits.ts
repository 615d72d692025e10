import { uniq } from "es-toolkit/array";
import { z } from "zod";
import { momentSchema, type RecordKind } from ".";
import { mergeParts, mergesByParts, partChangesSchema } from "./parts";
import { stampSchema } from "./stamps";

export const fieldsSchema = z.record(z.string(), z.unknown());
export type Fields = z.infer<typeof fieldsSchema>;

/** Shows that a trip or a report is as the server made it. */
export const signatureSchema = z.string().max(100);

/** One change that a phone made to a record. */
export const editSchema = z.strictObject({
  ...stampSchema.shape,
  /** Absent for an update. A creation leaves an existing record alone, and revives a deleted one. */
  action: z.enum(["create", "delete"]).optional(),
  /** The new values. Null clears a field. */
  fields: fieldsSchema,
  /** For each text, list or map among the fields, how it differs from what the user started with. */
  parts: z.record(z.string(), partChangesSchema).optional(),
  /**
   * On the creation of a trip or a report from an export: the server's signature of `fields`, which
   * then still name the account that exported it.
   */
  signature: signatureSchema.optional(),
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
  if (edit.action === "create") {
    if (!isBlank(before)) return before;
    // A signed record is whole, with its nulls, and takes only its new owner.
    return edit.signature ? { ...edit.fields, ...before } : setFields(before, edit.fields);
  }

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

export const MOMENT_FIELDS = Object.keys(momentSchema.shape);
const LINKED_FIELDS: Partial<Record<RecordKind, string[]>> = {
  catches: [...MOMENT_FIELDS, "isUntimed", "timeZone"],
  observations: MOMENT_FIELDS,
};

/** The fields that merge as one, so that no record ends up with another place's snapshot. */
export function linkedFields(kind: RecordKind): string[] {
  return LINKED_FIELDS[kind] ?? [];
}
