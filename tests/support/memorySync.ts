import { pathOf, syncRecords, type SyncRequest } from "@core/api/sync";
import { blankSnapshot } from "@core/logbook/snapshot";
import type { EnvSnapshot, Moment, RecordKind } from "@core/records";
import {
  createEditor,
  type Device,
  type NewRecord,
  openRecordStorage,
  Replica,
  synchronize,
} from "@core/sync";
import { type AccountRecords, headSchema, type SyncHead } from "@functions/records/accountRecords";
import type { SnapshotSource } from "@functions/records/completion";
import type { NumberedCopy } from "@functions/records/documents";
import { handleSync, type OnRecordsChanged } from "@functions/records/sync";
import pLimit from "p-limit";

export const UID = "skipper";
export const ROOT = `accounts/${UID}/`;
export const SPOT = { lat: 46.72, lon: -124.95 };
export const MORNING = Date.UTC(2027, 7, 14, 13);

const BLANK = blankSnapshot(SPOT, MORNING);

export function momentOf(time = MORNING, readings: Partial<EnvSnapshot> = {}): Moment {
  return { ...SPOT, time, snapshot: { ...BLANK, capturedAt: time, ...readings } };
}

export function catchOf(fields: Partial<NewRecord<"catches">> = {}): NewRecord<"catches"> {
  return { ...momentOf(), count: 1, ...fields };
}

export const waypointOf = (name: string) => ({ ...SPOT, name, color: "red", createdAt: MORNING });

/** AsyncStorage over a map. `beforeWrite` runs for each key, and may throw. */
export function memoryStorage(
  stored: Map<string, string>,
  beforeWrite = () => {},
): Device["storage"] {
  return {
    getAllKeys: async () => [...stored.keys()],
    multiGet: async (keys) => keys.map((key) => [key, stored.get(key) ?? null]),
    async multiSet(pairs) {
      for (const [key, text] of pairs) {
        beforeWrite();
        stored.set(key, text);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        beforeWrite();
        stored.delete(key);
      }
    },
  };
}

/** What Firestore holds of one account. */
interface Database {
  head: SyncHead;
  records: Map<string, NumberedCopy>;
  tokenPages: number[][];
}

function memoryAccountRecords(database: Database, uid: string): AccountRecords {
  const { records } = database;
  const inTurn = pLimit(1);
  return {
    uid,
    signingKey: async () => "signing key",
    transact: (work) =>
      inTurn(() =>
        work({
          head: headSchema.parse(database.head),
          read: async (addresses) => addresses.flatMap((one) => records.get(pathOf(one)) ?? []),
          findChunks: async (trackIds, limit) =>
            [...records.values()]
              .filter(({ kind }) => kind === "trackChunks")
              .filter(({ fields }) => trackIds.includes(fields?.trackId as string))
              .slice(0, limit),
          readTokens: async (page) => database.tokenPages[page] ?? [],
          write(head, copies) {
            database.head = head;
            for (const copy of copies) records.set(pathOf(copy), copy);
          },
          erase: (addresses) => addresses.forEach((one) => records.delete(pathOf(one))),
          archiveTokens: (page, tokens) => void (database.tokenPages[page] = [...tokens]),
        }),
      ),
    changedAfter: async (kind, sequence, limit) =>
      [...records.values()]
        .filter((copy) => copy.kind === kind && copy.sequence > sequence)
        .sort((a, b) => a.sequence - b.sequence)
        .slice(0, limit),
  };
}

const NO_HISTORY: SnapshotSource = {
  clock: { now: () => MORNING },
  lookUp: async (moments) => moments.map(({ snapshot }) => ({ snapshot, hasFailed: false })),
};

/** The real sync handler, behind its endpoint's schemas, over records in memory. */
export function memoryServer(
  snapshots = NO_HISTORY,
  onRecordsChanged?: OnRecordsChanged,
  uid = UID,
) {
  const records = new Map<string, NumberedCopy>();
  const database: Database = { head: headSchema.parse({}), records, tokenPages: [] };
  const account = memoryAccountRecords(database, uid);
  const overTheWire = (value: unknown): unknown => JSON.parse(JSON.stringify(value));
  async function send(request: SyncRequest) {
    const reply = await handleSync(
      account,
      snapshots,
      syncRecords.request.parse(overTheWire(request)),
      onRecordsChanged,
    );
    return syncRecords.reply.parse(overTheWire(reply));
  }
  /** Takes a backup, and returns the function that restores it. */
  function backUp() {
    const [head, saved, tokenPages] = [database.head, [...records], [...database.tokenPages]];
    return () => {
      Object.assign(database, { head, tokenPages: [...tokenPages] });
      records.clear();
      for (const [path, copy] of saved) records.set(path, copy);
    };
  }
  return { records, account, send, backUp };
}

/** One run of the app on a device. Calling it again is a restart. */
export function launchOn(device: Device, uid = UID) {
  const replica = new Replica(openRecordStorage(device, ROOT), () => {});
  return {
    ...createEditor(replica, uid, device.newId),
    replica,
    list: <Kind extends RecordKind>(kind: Kind) => replica.tables[kind].list(),
    sync: (send: Parameters<typeof synchronize>[1]) => synchronize(replica, send),
  };
}
