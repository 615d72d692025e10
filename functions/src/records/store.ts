import { RECORD_SCHEMAS, type RecordKind, type RecordOf } from "@core/records";
import { userDoc } from "@functions/platform";
import { FieldValue, type Firestore } from "firebase-admin/firestore";
import { fromDocument, headDoc, recordDoc, toDocument } from "./documents";

/** Null for one that is deleted, missing or another user's. */
export async function readRecord<Kind extends RecordKind>(
  db: Firestore,
  uid: string,
  kind: Kind,
  id: string,
): Promise<RecordOf<Kind> | null> {
  const stored = await recordDoc(db, uid, { kind, id }).get();
  const fields = stored.exists ? fromDocument(kind, stored).fields : null;
  return fields && RECORD_SCHEMAS[kind].parse(fields);
}

/** A user's records of one kind, or those of them that have the given values. */
export async function listRecords<Kind extends RecordKind>(
  db: Firestore,
  uid: string,
  kind: Kind,
  having: Partial<RecordOf<Kind>> = {},
): Promise<RecordOf<Kind>[]> {
  let query = userDoc(db, uid).collection(kind).where("sync.isDeleted", "==", false);
  for (const [name, value] of Object.entries(having)) query = query.where(name, "==", value);
  const { docs } = await query.get();
  return docs.map((stored) => RECORD_SCHEMAS[kind].parse(stored.data()));
}

/**
 * Saves a record for its `userId`, whose devices get it with their next sync. A deleted one stays
 * deleted. That sync gives it its number, so a burst of writes never contends for the counter.
 */
export function writeRecord<Kind extends RecordKind>(
  db: Firestore,
  kind: Kind,
  record: RecordOf<Kind>,
): Promise<void> {
  return reviseRecord(db, record.userId, kind, record.id, () => record);
}

/** Saves what `revise` makes of the stored record, with no other change in between. */
export async function reviseRecord<Kind extends RecordKind>(
  db: Firestore,
  uid: string,
  kind: Kind,
  id: string,
  revise: (record: RecordOf<Kind> | null) => RecordOf<Kind>,
): Promise<void> {
  const address = { kind, id };
  const doc = recordDoc(db, uid, address);
  const schema = RECORD_SCHEMAS[kind];
  await db.runTransaction(async (transaction) => {
    const stored = await transaction.get(doc);
    const before = stored.exists ? fromDocument(kind, stored) : undefined;
    const record = revise(before?.fields ? schema.parse(before.fields) : null);
    if (before?.fields === null) return;
    const fields = { ...before?.fields, ...schema.parse(record) };
    const applied = before?.applied ?? [];
    transaction.set(doc, toDocument({ ...address, fields, applied, sequence: 0 }));
    const unnumbered = FieldValue.arrayUnion(address);
    transaction.set(headDoc(db, uid), { unnumbered }, { merge: true });
  });
}
