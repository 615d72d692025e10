import { type Address, type Change, pathOf, type ServerCopy } from "@core/api/sync";
import { isServerMade } from "@core/records";
import type { Fields } from "@core/records/edits";
import { createIfAbsent } from "@functions/quota";
import type { Firestore } from "firebase-admin/firestore";
import { createHmac, randomBytes, timingSafeEqual } from "node:crypto";

// Only the server writes trips and reports, yet phones send them back: after a restore, and from an
// export. So the server signs each as it sends it, and takes back nothing but what it signed.

interface Signer {
  uid: string;
  signingKey(): Promise<string>;
}

/**
 * The project's signing key, made on first use. It is in Firestore, hidden from clients, so that
 * every backup has it.
 */
export async function loadSigningKey(db: Firestore): Promise<string> {
  const doc = db.doc("signingKeys/records");
  const readKey = async () => (await doc.get()).get("key");
  const key = await readKey();
  if (key) return key;
  await createIfAbsent(doc, { key: randomBytes(32).toString("base64") });
  return readKey();
}

function signatureOf(key: string, uid: unknown, address: Address, fields: Fields): string {
  const signed = JSON.stringify([uid, pathOf(address), fields]);
  return createHmac("sha256", key).update(signed).digest("base64url");
}

/** Adds a signature to each trip and report. */
export async function signCopies(signer: Signer, copies: ServerCopy[]): Promise<ServerCopy[]> {
  if (!copies.some(({ kind }) => isServerMade(kind))) return copies;
  const key = await signer.signingKey();
  return copies.map((copy) =>
    isServerMade(copy.kind) && copy.fields
      ? { ...copy, signature: signatureOf(key, signer.uid, copy, copy.fields) }
      : copy,
  );
}

/** The copies of a trip or a report that a change sends back, each with the account that it was signed for. */
function returnedCopies(uid: string, { kind, resent, edits }: Change) {
  if (!isServerMade(kind)) return [];
  const imported = edits
    .filter(({ action }) => action === "create")
    .map(({ fields, signature }) => ({ fields, signature, owner: fields.userId }));
  const { fields, signature } = resent ?? {};
  return fields ? [{ fields, signature, owner: uid }, ...imported] : imported;
}

/** The changes that resend or import a trip or a report without the signature that the server gave it. */
export async function findUnsigned(signer: Signer, changes: Change[]): Promise<Change[]> {
  const returning = changes.filter((change) => returnedCopies(signer.uid, change).length > 0);
  if (returning.length === 0) return [];
  const key = await signer.signingKey();
  return returning.filter((change) =>
    returnedCopies(signer.uid, change).some(({ fields, signature = "", owner }) => {
      const given = Buffer.from(signature);
      const expected = Buffer.from(signatureOf(key, owner, change, fields));
      return given.length !== expected.length || !timingSafeEqual(given, expected);
    }),
  );
}
