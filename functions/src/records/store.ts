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
export async function writeRecord<Kind extends RecordKind>(
  db: Firestore,
  kind: Kind,
  record: RecordOf<Kind>,
): Promise<void> {
  const address = { kind, id: record.id };
  const doc = recordDoc(db, record.userId, address);
  await db.runTransaction(async (transaction) => {
    const stored = await transaction.get(doc);
    const before = stored.exists ? fromDocument(kind, stored) : { fields: {}, applied: [] };
    if (!before.fields) return;
    const fields = { ...before.fields, ...RECORD_SCHEMAS[kind].parse(record) };
    transaction.set(doc, toDocument({ ...address, fields, applied: before.applied, sequence: 0 }));
    const unnumbered = FieldValue.arrayUnion(address);
    transaction.set(headDoc(db, record.userId), { unnumbered }, { merge: true });
  });
}
