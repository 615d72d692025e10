import { ApiError, parseOrRefuse } from "../api/errors";
import type { Address } from "../api/sync";
import { inBatches, tabulate, unique } from "../collections";
import {
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type RecordKind,
  type RecordOf,
  type ServerMadeKind,
  trackChunkSchema,
  type TrackPoint,
} from "../records";
import { applyEdit, type Edit, type Fields, linkedFields } from "./edits";
import { type Entry, fieldsOf, withEdit } from "./entry";
import { type Replica, type Revision, STORAGE_BATCH } from "./replica";

export type CreatableKind = Exclude<RecordKind, ServerMadeKind | "trackChunks">;
export type EditableKind = CreatableKind | "trips";

/** With an id of the caller's own, creating the record again changes nothing. */
export type Draft<Kind extends CreatableKind> = Omit<RecordOf<Kind>, "id" | "userId"> & {
  id?: string;
};

/** A field that is present and undefined is cleared. */
export type Patch<Kind extends EditableKind> = Kind extends "trips"
  ? Pick<RecordOf<"trips">, "status">
  : Partial<Omit<RecordOf<Kind>, "id" | "userId">>;

export const deletionOf = ({ kind, id }: Address): Revision => ({
  kind,
  id,
  revise: () => ({ base: {}, edits: [], isDeleted: true }),
});

/** Every way in which the app changes records. Each resolves once the change is on the disk. */
export function createEditor(replica: Replica, userId: string, newId: () => string) {
  const writer = newId();
  let count = 0;
  const stamp = (fields: Fields): Edit => ({ writer, number: ++count, fields });

  function creationOf(kind: RecordKind, record: RecordOf<RecordKind>, isNew: boolean): Revision {
    const { id, userId: owner, ...fields } = record;
    const base = { id, userId: owner };
    return { kind, id, isNew, revise: (entry) => entry ?? { base, edits: [stamp(fields)] } };
  }

  function patched(kind: EditableKind, entry: Entry | null, patch: Fields): Entry {
    if (!entry || entry.isDeleted) throw new ApiError("not-found", "This has been deleted.");
    const before = fieldsOf(entry);
    const after: Fields = parseOrRefuse(RECORD_SCHEMAS[kind], applyEdit(before, { fields: patch }));
    const changed = Object.keys(patch).filter(
      (name) => JSON.stringify(after[name]) !== JSON.stringify(before[name]),
    );
    if (changed.length === 0) return entry;
    const linked = linkedFields(kind);
    const movesMoment = changed.some((name) => linked.includes(name));
    const names = movesMoment ? unique([...changed, ...linked]) : changed;
    return withEdit(kind, entry, stamp(tabulate(names, (name) => after[name] ?? null)));
  }

  return {
    /** Refuses the whole list, before saving any, if one draft breaks its schema. */
    async create<Kind extends CreatableKind>(
      kind: Kind,
      drafts: readonly Draft<Kind>[],
      onProgress?: (saved: number) => void,
    ): Promise<RecordOf<Kind>[]> {
      const records = drafts.map((draft) =>
        parseOrRefuse(RECORD_SCHEMAS[kind], { ...draft, id: draft.id ?? newId(), userId }),
      ) as RecordOf<Kind>[];
      const creations = records.map((record, index) => creationOf(kind, record, !drafts[index].id));
      let saved = 0;
      for (const batch of inBatches(creations, STORAGE_BATCH)) {
        await replica.commit(batch);
        saved += batch.length;
        onProgress?.(saved);
      }
      return records;
    },

    update: <Kind extends EditableKind>(kind: Kind, id: string, patch: Patch<Kind>) =>
      replica.commit([{ kind, id, revise: (entry) => patched(kind, entry, patch) }]),

    delete: (kind: RecordKind, id: string) => replica.commit([deletionOf({ kind, id })]),

    adopt<Kind extends ServerMadeKind>(kind: Kind, record: RecordOf<Kind>) {
      const adopted: Entry = { base: record, edits: [], isUnconfirmed: true };
      return replica.commit([{ kind, id: record.id, revise: (entry) => entry ?? adopted }]);
    },

    /** Adding the same chunk again changes nothing, so a recorder can repeat it after a crash. */
    async addTrackChunk(trackId: string, index: number, points: readonly TrackPoint[]) {
      const address = { kind: "trackChunks" as const, id: `${trackId}_${index}` };
      const chunk = parseOrRefuse(trackChunkSchema, { ...address, userId, trackId, index, points });
      const [existing] = await replica.shelf.read([address]);
      if (existing) return;
      await replica.shelf.writePoints(chunk.id, chunk.points);
      await replica.commit([creationOf(address.kind, { ...chunk, points: [] }, false)]);
    },

    retryRejected() {
      const revise = (entry: Entry | null) => entry && { ...entry, rejection: undefined };
      return replica.commit(
        RECORD_KINDS.flatMap((kind) =>
          [...replica.tables[kind].rejected].map((id) => ({ kind, id, revise })),
        ),
      );
    },
  };
}

export type Editor = ReturnType<typeof createEditor>;
