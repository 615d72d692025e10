import { type Address, addressSchema, anyAddressSchema, cursorSchema } from "@core/api/sync";
import type { RecordKind } from "@core/records";
import { FORMAT_VERSION } from "@core/records/formatVersion";
import { stampSchema } from "@core/records/stamps";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import { z } from "zod";
import { userDoc } from "../platform";
import { fromDocument, headDoc, type NumberedCopy, recordDoc, toDocument } from "./documents";
import { loadSigningKey } from "./signatures";

/** An account's sync state. Fields and kinds that a newer server wrote pass through unchanged. */
export const headSchema = z.looseObject({
  /** The last number given to a change of each kind. */
  sequences: cursorSchema.default({}),
  /** How many versions the account has had, and the tokens of those that are not yet archived. */
  versions: z
    .object({ count: z.int(), tokens: z.array(z.int()) })
    .default({ count: 0, tokens: [] }),
  /** Records that a function has written since the last sync, which still need a sequence number. */
  unnumbered: z.array(anyAddressSchema).default([]),
  /** Deleted tracks that may still have chunks. */
  deletedTrackIds: z.array(z.string()).default([]),
  /** Deletions of records that never arrived, kept while their creation may still be on its way. */
  earlyDeletions: z
    .array(anyAddressSchema.extend({ applied: z.array(stampSchema), until: z.number() }))
    .default([]),
  /** Documents read and written by syncs on the day that began at `day`. */
  usage: z
    .object({ day: z.number(), reads: z.int(), writes: z.int() })
    .default({ day: 0, reads: 0, writes: 0 }),
  /** Snapshots completed on the day that began at `day`. */
  completions: z.object({ day: z.number(), count: z.int() }).default({ day: 0, count: 0 }),
  /** Snapshots for which a source failed, and when to try them again. */
  retries: z
    .object({ addresses: z.array(addressSchema), dueAt: z.number() })
    .default({ addresses: [], dueAt: 0 }),
});
export type SyncHead = z.infer<typeof headSchema>;

export interface RecordsTransaction {
  head: SyncHead;
  /** Reads records, and leaves out those that do not exist. */
  read(addresses: readonly Address[]): Promise<NumberedCopy[]>;
  /** Finds the chunks of at most 30 tracks. */
  findChunks(trackIds: readonly string[], limit: number): Promise<Address[]>;
  readTokens(page: number): Promise<number[]>;
  write(head: SyncHead, copies: readonly NumberedCopy[]): void;
  /** Removes documents outright, with no trace. */
  erase(addresses: readonly Address[]): void;
  archiveTokens(page: number, tokens: readonly number[]): void;
}

/** One account's records on the server. */
export interface AccountRecords {
  uid: string;
  /**
   * Runs a transaction. Those of one account take effect one after another, each wholly or not at
   * all.
   */
  transact<Result>(work: (transaction: RecordsTransaction) => Promise<Result>): Promise<Result>;
  /** The records of a kind that changed after a sequence number, oldest change first. */
  changedAfter(kind: RecordKind, sequence: number, limit: number): Promise<NumberedCopy[]>;
  /** The secret with which trips and reports are signed. */
  signingKey(): Promise<string>;
}

export function openAccountRecords(db: Firestore, uid: string): AccountRecords {
  return {
    uid,
    transact: (work) =>
      db.runTransaction(async (transaction) => work(await openTransaction(db, uid, transaction))),
    async changedAfter(kind, sequence, limit) {
      if (kind === "settings") {
        const user = await userDoc(db, uid).get();
        return user.get("sync.sequence") > sequence ? [fromDocument(kind, user)] : [];
      }
      const changes = userDoc(db, uid).collection(kind).orderBy("sync.sequence");
      const { docs } = await changes.startAfter(sequence).limit(limit).get();
      return docs.map((doc) => fromDocument(kind, doc));
    },
    signingKey: () => loadSigningKey(db),
  };
}

async function openTransaction(
  db: Firestore,
  uid: string,
  transaction: Transaction,
): Promise<RecordsTransaction> {
  const head = headDoc(db, uid);
  const docOf = (address: Address) => recordDoc(db, uid, address);
  const tokensDoc = (page: number) => head.parent.doc(`tokens-${page}`);
  return {
    head: headSchema.parse((await transaction.get(head)).data() ?? {}),
    async read(addresses) {
      if (addresses.length === 0) return [];
      const docs = await transaction.getAll(...addresses.map(docOf));
      return docs.flatMap((doc, index) =>
        doc.exists ? [fromDocument(addresses[index].kind, doc)] : [],
      );
    },
    async findChunks(trackIds, limit) {
      const chunks = userDoc(db, uid).collection("trackChunks").where("trackId", "in", trackIds);
      const { docs } = await transaction.get(chunks.select().limit(limit));
      return docs.map(({ id }) => ({ kind: "trackChunks", id }));
    },
    readTokens: async (page) => (await transaction.get(tokensDoc(page))).get("tokens") ?? [],
    write(next, copies) {
      transaction.set(head, { ...next, formatVersion: FORMAT_VERSION });
      for (const copy of copies) transaction.set(docOf(copy), toDocument(copy));
    },
    erase(addresses) {
      for (const address of addresses) transaction.delete(docOf(address));
    },
    archiveTokens(page, tokens) {
      transaction.set(tokensDoc(page), { tokens, formatVersion: FORMAT_VERSION });
    },
  };
}
