import { z } from "zod";

/**
 * The most edits that a record can have queued, and the most writers that the server remembers for
 * it.
 */
export const MAX_EDITS = 100;

/**
 * Identifies one edit. A writer is one run of the app, and numbers its edits as it makes them. An
 * id per device would not do: restoring a phone's backup gives two phones the same one.
 */
export const stampSchema = z.object({ writer: z.string().min(1).max(40), number: z.int().min(1) });
export type Stamp = z.infer<typeof stampSchema>;

const stampListSchema = z.array(stampSchema).max(MAX_EDITS);

/** The edits that a copy of a record contains. */
export const editHistorySchema = z.object({
  /** The latest edit taken from each writer. */
  applied: stampListSchema,
  /** The same for each field that has been edited, so that two copies can merge after a restore. */
  fieldStamps: z.record(z.string().regex(/^[a-z]\w{0,39}$/), stampListSchema).optional(),
});
export type EditHistory = z.infer<typeof editHistorySchema>;

export function isApplied(edit: Stamp, applied: readonly Stamp[]): boolean {
  return applied.some(({ writer, number }) => writer === edit.writer && number >= edit.number);
}

/** Adds stamps to a list, which keeps only the latest of each of the most recent writers. */
export function addStamps(stamps: readonly Stamp[] = [], added: readonly Stamp[] = []): Stamp[] {
  let latest = stamps;
  for (const { writer, number } of added) {
    if (isApplied({ writer, number }, latest)) continue;
    latest = [...latest.filter((stamp) => stamp.writer !== writer), { writer, number }];
  }
  return latest.slice(-MAX_EDITS);
}
