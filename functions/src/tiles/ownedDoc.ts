import { FORMAT_VERSION } from "@core/formatVersion";
import type { DocumentReference, Firestore, Timestamp, WriteBatch } from "firebase-admin/firestore";
import type { z } from "zod";

interface Change {
  addTo(batch: WriteBatch): void;
  onSaved(time: Timestamp): void;
}

/** A document with one writer: a save fails if anyone else has written it since it was read. */
export async function openOwnedDoc<Value extends object>(
  ref: DocumentReference,
  schema: z.ZodType<Value>,
) {
  const snapshot = await ref.get();
  let lastUpdateTime = snapshot.updateTime;

  const doc = {
    value: schema.parse(snapshot.data() ?? {}),
    /** Null where there is nothing to write. */
    change(wanted: Value): Change | null {
      // What could not be read back must never be written.
      const value = schema.parse(wanted);
      if (JSON.stringify(value) === JSON.stringify(doc.value)) return null;
      const fields: object = { ...value, formatVersion: FORMAT_VERSION };
      return {
        addTo(batch) {
          if (lastUpdateTime) batch.update(ref, fields, { lastUpdateTime });
          else batch.create(ref, fields);
        },
        onSaved(time) {
          doc.value = value;
          lastUpdateTime = time;
        },
      };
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
