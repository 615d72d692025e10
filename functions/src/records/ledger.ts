import { type Address, addressSchema, cursorSchema } from "@core/api/sync";
import { FORMAT_VERSION } from "@core/formatVersion";
import type { RecordKind } from "@core/records";
import { userDoc } from "@functions/platform";
import type { Firestore } from "firebase-admin/firestore";
import { z } from "zod";
import { fromDocument, headDoc, type NumberedCopy, recordDoc, toDocument } from "./documents";

export const headSchema = z.object({
  /** The last number given to a change of each kind. */
  sequences: cursorSchema.default({}),
  /** Written by a function since the last sync. */
  unnumbered: z.array(addressSchema).default([]),
  /** Snapshots completed on the day that began at `day`. */
  completions: z.object({ day: z.number(), count: z.int() }).default({ day: 0, count: 0 }),
  /** Snapshots for which a source failed, and when to try them again. */
  retries: z
    .object({ addresses: z.array(addressSchema), dueAt: z.number() })
    .default({ addresses: [], dueAt: 0 }),
});
export type Head = z.infer<typeof headSchema>;

export interface LedgerTransaction {
  head: Head;
  /** Leaves out those that do not exist. */
  read(addresses: readonly Address[]): Promise<NumberedCopy[]>;
  write(head: Head, copies: readonly NumberedCopy[]): void;
}

/** One account's records on the server. */
export interface Ledger {
  uid: string;
  /** An account's transactions take effect one after another, each wholly or not at all. */
  transact<Result>(work: (transaction: LedgerTransaction) => Promise<Result>): Promise<Result>;
  /** In the order of their numbers. */
  changedAfter(kind: RecordKind, sequence: number, limit: number): Promise<NumberedCopy[]>;
}

export function firestoreLedger(db: Firestore, uid: string): Ledger {
  const docOf = (address: Address) => recordDoc(db, uid, address);
  return {
    uid,
    transact: (work) =>
      db.runTransaction(async (transaction) =>
        work({
          head: headSchema.parse((await transaction.get(headDoc(db, uid))).data() ?? {}),
          async read(addresses) {
            if (addresses.length === 0) return [];
            const docs = await transaction.getAll(...addresses.map(docOf));
            return docs.flatMap((doc, index) =>
              doc.exists ? [fromDocument(addresses[index].kind, doc)] : [],
            );
          },
          write(head, copies) {
            transaction.set(headDoc(db, uid), { ...head, formatVersion: FORMAT_VERSION });
            for (const copy of copies) transaction.set(docOf(copy), toDocument(copy));
          },
        }),
      ),
    async changedAfter(kind, sequence, limit) {
      const changes = userDoc(db, uid).collection(kind).orderBy("sync.sequence");
      const { docs } = await changes.startAfter(sequence).limit(limit).get();
      return docs.map((doc) => fromDocument(kind, doc));
    },
  };
}
