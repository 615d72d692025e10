import { z } from "zod";

export function keysOf<T extends object>(table: T): (keyof T & string)[] {
  return Object.keys(table) as (keyof T & string)[];
}

/** A table with one entry per key. */
export function tabulate<K extends string, V>(keys: readonly K[], valueOf: (key: K) => V) {
  // A survey makes thousands of these, and `Object.fromEntries` is several times slower.
  const table = {} as Record<K, V>;
  for (let at = 0; at < keys.length; at++) table[keys[at]] = valueOf(keys[at]);
  return table;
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
