import { FORMAT_VERSION } from "@core/records/formatVersion";
import { keysOf, listOfKnown, tabulate } from "@core/util/collections";
import type { DocumentReference, Firestore, Timestamp, WriteBatch } from "firebase-admin/firestore";
import { z } from "zod";

interface Change {
  addTo(batch: WriteBatch): void;
  onSaved(time: Timestamp): void;
}

/**
 * Opens a region's document of lists, which has one writer: a save fails if anyone else has written
 * it since it was read. Entries that only a newer server can read are left out of `value` and saved
 * back unchanged, so that a rollback loses no tiles.
 */
export async function openOwnedDoc<Entries extends Record<string, z.ZodType>>(
  ref: DocumentReference,
  regionId: string,
  entrySchemas: Entries,
) {
  type Lists = { [Name in keyof Entries]: z.output<Entries[Name]>[] };
  const eachList = (make: (name: string, entrySchema: z.ZodType) => unknown[]) =>
    tabulate(keysOf(entrySchemas), (name) => make(name, entrySchemas[name])) as Lists;

  const snapshot = await ref.get();
  let lastUpdateTime = snapshot.updateTime;
  // The first release wrote no `regionId`, without which a region's query misses the document.
  let lacksRegion = snapshot.exists && !snapshot.get("regionId");
  const stored = (name: string): unknown[] => snapshot.get(name) ?? [];
  const unknown = eachList((name, schema) =>
    stored(name).filter((entry) => !schema.safeParse(entry).success),
  );

  const doc = {
    value: eachList((name, schema) => listOfKnown(schema).parse(stored(name))),
    /** Prepares a write for `saveTogether`. Null if nothing has changed. */
    change(wanted: Lists): Change | null {
      // What could not be read back must never be written.
      const value = eachList((name, schema) => z.array(schema).parse(wanted[name]));
      if (!lacksRegion && JSON.stringify(value) === JSON.stringify(doc.value)) return null;
      const lists = eachList((name) => [...value[name], ...unknown[name]]);
      const fields: object = { ...lists, regionId, formatVersion: FORMAT_VERSION };
      return {
        addTo(batch) {
          if (lastUpdateTime) batch.update(ref, fields, { lastUpdateTime });
          else batch.create(ref, fields);
        },
        onSaved(time) {
          doc.value = value;
          lastUpdateTime = time;
          lacksRegion = false;
        },
      };
    },
    /** Deletes the document if its lists are empty. */
    async deleteIfEmpty(): Promise<void> {
      const entries = [doc.value, unknown].flatMap((lists) => Object.values(lists).flat());
      if (lastUpdateTime && entries.length === 0) await ref.delete({ lastUpdateTime });
    },
  };
  return doc;
}

/** Saves all of the changes or none. */
export async function saveTogether(db: Firestore, ...candidates: (Change | null)[]): Promise<void> {
  const changes = candidates.filter((change) => change !== null);
  if (changes.length === 0) return;
  const batch = db.batch();
  for (const change of changes) change.addTo(batch);
  const results = await batch.commit();
  changes.forEach((change, index) => change.onSaved(results[index].writeTime));
}
