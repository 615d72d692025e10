import type { Address, ServerCopy } from "@core/api/sync";
import type { RecordKind } from "@core/records";
import { FORMAT_VERSION } from "@core/records/formatVersion";
import { userDoc } from "@functions/platform";
import type { DocumentData, DocumentSnapshot, Firestore } from "firebase-admin/firestore";

export interface NumberedCopy extends ServerCopy {
  /** Its place among the changes to its kind. Zero until a sync has given it one. */
  sequence: number;
}

/** A record's document. The settings record is the User document itself. */
export function recordDoc(db: Firestore, uid: string, { kind, id }: Address) {
  const user = userDoc(db, uid);
  return kind === "settings" ? user : user.collection(kind).doc(id);
}

/** The document with an account's sync state. */
export function headDoc(db: Firestore, uid: string) {
  return userDoc(db, uid).collection("sync").doc("head");
}

/**
 * A record as Firestore stores it. A deleted one keeps an empty document, so that no stale edit
 * brings it back.
 */
export function toDocument({
  fields,
  applied,
  fieldStamps = {},
  sequence,
}: NumberedCopy): DocumentData {
  const sync = { sequence, applied, fieldStamps, isDeleted: fields === null };
  return { ...fields, formatVersion: FORMAT_VERSION, sync };
}

export function fromDocument(kind: RecordKind, stored: DocumentSnapshot): NumberedCopy {
  const { sync, formatVersion: _, ...fields } = stored.data()!;
  // The first release's User document has neither a sync state nor an owner's field.
  if (!sync) {
    return {
      kind,
      id: stored.id,
      fields: { ...fields, userId: stored.id },
      applied: [],
      sequence: 0,
    };
  }
  const { sequence, applied, fieldStamps, isDeleted } = sync;
  return { kind, id: stored.id, fields: isDeleted ? null : fields, applied, fieldStamps, sequence };
}
