import { z } from "zod";
import { momentSchema, type RecordKind } from "../records";

/** Per record, both waiting on a phone and remembered by the server. */
export const MAX_EDITS = 100;

export const fieldsSchema = z.record(z.string(), z.unknown());
export type Fields = z.infer<typeof fieldsSchema>;

/**
 * A writer is one run of the app, and numbers its edits as it makes them. An id per device would
 * not do: restoring a backup gives two phones the same one.
 */
export const editSchema = z.strictObject({
  writer: z.string().min(1).max(40),
  number: z.int().min(1),
  /** Null clears a field. */
  fields: fieldsSchema,
});
export type Edit = z.infer<typeof editSchema>;
export type Stamp = Omit<Edit, "fields">;

export function isApplied(edit: Stamp, applied: readonly Stamp[]): boolean {
  return applied.some(({ writer, number }) => writer === edit.writer && number >= edit.number);
}

export function applyEdit(before: Fields, { fields }: Pick<Edit, "fields">): Fields {
  const after = { ...before, ...fields };
  for (const name of Object.keys(fields)) if (fields[name] === null) delete after[name];
  return after;
}

const MOMENT_FIELDS = Object.keys(momentSchema.shape);

/** The fields that merge as one, so that no record ends up with another place's snapshot. */
export function linkedFields(kind: RecordKind): string[] {
  return kind === "catches" || kind === "observations" ? MOMENT_FIELDS : [];
}
