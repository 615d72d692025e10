import { parseStoredRecord, RECORD_SCHEMAS, type RecordKind, type RecordOf } from "@core/records";
import type { Fields } from "@core/records/edits";
import type { EditHistory, Stamp } from "@core/records/stamps";
import { tabulate } from "@core/util/collections";
import { userDoc } from "@functions/platform";
import { FieldValue, type Firestore } from "firebase-admin/firestore";
import { isDeepStrictEqual } from "node:util";
import { fromDocument, headDoc, recordDoc, toDocument } from "./documents";
import { recordEdit } from "./fieldStamps";

const SERVER_WRITER = "server";

/** One record. Null if it is deleted, missing, another user's, or readable only by a newer server. */
export async function fetchRecord<Kind extends RecordKind>(
  db: Firestore,
  uid: string,
  kind: Kind,
  id: string,
): Promise<RecordOf<Kind> | null> {
  const stored = await recordDoc(db, uid, { kind, id }).get();
  const fields = stored.exists ? fromDocument(kind, stored).fields : null;
  return fields && parseStoredRecord(kind, fields);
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
  return docs.flatMap((stored) => parseStoredRecord(kind, stored.data()) ?? []);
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
  await db.runTransaction(async (transaction) => {
    const stored = await transaction.get(doc);
    const before = stored.exists ? fromDocument(kind, stored) : undefined;
    const known = before?.fields ? parseStoredRecord(kind, before.fields) : null;
    const revised: Fields = RECORD_SCHEMAS[kind].parse(revise(known));
    if (before?.fields === null) return;

    // Fields that did not change stay as stored, with whatever a newer server put in them.
    const old: Fields = known ?? {};
    const changed = Object.keys(revised).filter(
      (name) => !isDeepStrictEqual(revised[name], old[name]),
    );
    const fields = { ...before?.fields, ...tabulate(changed, (name) => revised[name]) };
    const past = before ?? { applied: [] };
    const history = recordEdit(kind, past, nextServerStamp(past), before ? changed : []);
    transaction.set(doc, toDocument({ ...address, fields, ...history, sequence: 0 }));
    const unnumbered = FieldValue.arrayUnion(address);
    transaction.set(headDoc(db, uid), { unnumbered }, { merge: true });
  });
}

/** The server numbers its own edits by real time, which unlike a counter does not go back with a restore. */
function nextServerStamp({ applied }: EditHistory): Stamp {
  const last = applied.find(({ writer }) => writer === SERVER_WRITER)?.number ?? 0;
  return { writer: SERVER_WRITER, number: Math.max(Date.now(), last + 1) };
}
