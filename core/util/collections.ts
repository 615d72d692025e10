import { z } from "zod";

export function keysOf<T extends object>(table: T): (keyof T & string)[] {
  return Object.keys(table) as (keyof T & string)[];
}

/** A table with one entry per key. */
export function tabulate<K extends string, V>(keys: readonly K[], valueOf: (key: K) => V) {
  return Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<K, V>;
}

/**
 * The schema of a list that leaves out each entry it cannot read. A newer server may list kinds
 * that this version does not know, and the rest must still be read.
 */
export function listOfKnown<Entry extends z.ZodType>(entrySchema: Entry) {
  return z.array(z.custom<z.input<Entry>>()).transform((entries) =>
    entries.flatMap((entry) => {
      const result = entrySchema.safeParse(entry);
      return result.success ? [result.data] : [];
    }),
  );
}
