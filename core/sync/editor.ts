import { uniq } from "es-toolkit/array";
import { ApiError, parseOrRefuse } from "../api/errors";
import {
  parseStoredRecord,
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type RecordKind,
  type RecordOf,
  type ServerMadeKind,
  trackChunkSchema,
  type TrackPoint,
} from "../records";
import {
  type Edit,
  type EditContent,
  type Fields,
  linkedFields,
  MOMENT_FIELDS,
  setFields,
} from "../records/edits";
import { diffParts, mergesByParts } from "../records/parts";
import { tabulate } from "../util/collections";
import { type Entry, fieldsOf, isGone, type SignedRecord, withEdit } from "./entry";
import type { Replica, Revision } from "./replica";
import { removeChunks } from "./trackPoints";

export type CreatableKind = Exclude<RecordKind, ServerMadeKind | "trackChunks">;
export type EditableKind = CreatableKind | "trips";

/**
 * A draft of a record. If it has an id, creating a record that exists, here or on another device,
 * changes nothing, and creating a deleted one brings it back.
 */
export type NewRecord<Kind extends CreatableKind> = Omit<RecordOf<Kind>, "id" | "userId"> & {
  id?: string;
};

/** The fields to change in a record. One that is present and undefined is cleared. */
export type RecordPatch<Kind extends EditableKind> = Kind extends "trips"
  ? Pick<RecordOf<"trips">, "status">
  : Partial<Omit<RecordOf<Kind>, "id" | "userId">>;

/** The edit that a patch amounts to, or null if it changes nothing. */
function editOf(
  kind: EditableKind,
  entry: Entry,
  patch: Fields,
  seen?: Fields,
): EditContent | null {
  const stored = fieldsOf(kind, entry);
  const before: Fields = parseStoredRecord(kind, stored) ?? stored;
  const after: Fields = parseOrRefuse(RECORD_SCHEMAS[kind], setFields(before, patch));
  const changed = Object.keys(patch).filter(
    (name) => JSON.stringify(after[name]) !== JSON.stringify(before[name]),
  );
  if (changed.length === 0) return null;

  const linked = linkedFields(kind).filter(
    (name) => name in stored || MOMENT_FIELDS.includes(name),
  );
  const carried = changed.some((name) => linked.includes(name)) ? linked : [];
  const fields = {
    ...tabulate(carried, (name) => stored[name] ?? null),
    ...tabulate(changed, (name) => after[name] ?? null),
  };
  return withParts(fields, seen ?? before);
}

/** An update, with how each field that merges by its parts differs from what the user started with. */
function withParts(fields: Fields, before: Fields): EditContent {
  const byParts = Object.keys(fields).filter(mergesByParts);
  if (byParts.length === 0) return { fields };
  const parts = tabulate(byParts, (name) => diffParts(name, before[name], fields[name]));
  return { fields, parts };
}

/** Every way in which the app changes records. Each resolves once the change is on the disk. */
export function createEditor(replica: Replica, userId: string, newId: () => string) {
  const writer = newId();
  let count = 0;
  const stamp = (content: EditContent): Edit => ({ writer, number: ++count, ...content });

  function withCreation(
    kind: RecordKind,
    entry: Entry | null,
    record: RecordOf<RecordKind>,
  ): Entry {
    const { id, userId: owner, ...fields } = record;
    const blank = { edits: [], ...entry, base: { id, userId: owner } };
    return withEdit(kind, blank, stamp({ action: "create", fields }));
  }

  function creationOf(kind: RecordKind, record: RecordOf<RecordKind>, isNew: boolean): Revision {
    const revise = (entry: Entry | null) =>
      entry && !isGone(entry) ? entry : withCreation(kind, entry, record);
    return { kind, id: record.id, isNew, revise };
  }

  function deletionOf(kind: RecordKind, id: string): Revision {
    function revise(entry: Entry | null) {
      if (entry && isGone(entry)) return entry;
      const deletion = stamp({ action: "delete", fields: {} });
      return withEdit(kind, entry ?? { base: {}, edits: [] }, deletion);
    }
    return { kind, id, revise };
  }

  async function deleteMany(kind: RecordKind, ids: readonly string[]): Promise<void> {
    await replica.commitInBatches(uniq(ids).map((id) => deletionOf(kind, id)));
    if (kind === "tracks") await removeChunks(replica, ids);
  }

  return {
    /** Creates records. If one draft breaks its schema, none is saved. */
    async create<Kind extends CreatableKind>(
      kind: Kind,
      drafts: readonly NewRecord<Kind>[],
      onProgress?: (saved: number) => void,
    ): Promise<RecordOf<Kind>[]> {
      const records = drafts.map((draft) =>
        parseOrRefuse(RECORD_SCHEMAS[kind], { ...draft, id: draft.id ?? newId(), userId }),
      ) as RecordOf<Kind>[];
      const creations = records.map((record, index) => creationOf(kind, record, !drafts[index].id));
      await replica.commitInBatches(creations, onProgress);
      return records;
    },

    /**
     * Patches a record. `seen` is the record as its form opened, so that text and photos that
     * arrived since then stay.
     */
    update<Kind extends EditableKind>(
      kind: Kind,
      id: string,
      patch: RecordPatch<Kind>,
      seen?: RecordPatch<Kind>,
    ) {
      function revise(entry: Entry | null) {
        if (!entry || isGone(entry)) throw new ApiError("not-found", "This has been deleted.");
        const edit = editOf(kind, entry, patch, seen);
        return edit ? withEdit(kind, entry, stamp(edit)) : entry;
      }
      return replica.commit([{ kind, id, revise }]);
    },

    /** Gives records the same patch, and passes over any that have been deleted. */
    updateMany<Kind extends EditableKind>(
      kind: Kind,
      ids: readonly string[],
      patch: RecordPatch<Kind>,
    ) {
      function revise(entry: Entry | null) {
        const edit = entry && !isGone(entry) && editOf(kind, entry, patch);
        return edit ? withEdit(kind, entry, stamp(edit)) : entry;
      }
      return replica.commitInBatches(uniq(ids).map((id) => ({ kind, id, revise })));
    },

    /**
     * Patches a record, creating it from the draft if this phone lacks it. If another device has
     * created it already, the draft is dropped and the patch still applies.
     */
    upsert<Kind extends CreatableKind>(
      kind: Kind,
      draft: NewRecord<Kind> & { id: string },
      patch: RecordPatch<Kind>,
    ) {
      const record = parseOrRefuse(RECORD_SCHEMAS[kind], { ...draft, ...patch, userId });
      function revise(entry: Entry | null) {
        if (entry && !isGone(entry)) {
          const edit = editOf(kind, entry, patch);
          return edit ? withEdit(kind, entry, stamp(edit)) : entry;
        }
        const created = withCreation(kind, entry, record);
        const names = Object.keys(patch);
        const fields = tabulate(names, (name) => (record as Fields)[name] ?? null);
        return names.length > 0 ? withEdit(kind, created, stamp(withParts(fields, {}))) : created;
      }
      return replica.commit([{ kind, id: draft.id, revise }]);
    },

    delete: (kind: RecordKind, id: string) => deleteMany(kind, [id]),
    deleteMany,

    /** Stores a record from a function's reply, unless a sync has brought it already. */
    adopt<Kind extends ServerMadeKind>(kind: Kind, record: RecordOf<Kind>) {
      const adopted: Entry = { base: record, edits: [], isUnconfirmed: true };
      return replica.commit([{ kind, id: record.id, revise: (entry) => entry ?? adopted }]);
    },

    /**
     * Brings back a trip or a report from an export, unless it is here already. The server takes it
     * only if the signature is its own.
     */
    createSigned(kind: ServerMadeKind, id: string, { fields, signature, updates }: SignedRecord) {
      const edits: EditContent[] = [
        { action: "create", fields, signature },
        ...updates.map((update) => ({ fields: update })),
      ];
      function revise(entry: Entry | null) {
        if (entry && !isGone(entry)) return entry;
        const blank: Entry = { edits: [], ...entry, base: { id, userId } };
        return edits.reduce((revised, edit) => withEdit(kind, revised, stamp(edit)), blank);
      }
      return replica.commit([{ kind, id, revise }]);
    },

    /**
     * Saves a chunk of a track's points. A repeat changes nothing, so a recorder can retry after a
     * crash.
     */
    async addTrackChunk(trackId: string, index: number, points: readonly TrackPoint[]) {
      const address = { kind: "trackChunks" as const, id: `${trackId}_${index}` };
      const chunk = parseOrRefuse(trackChunkSchema, { ...address, userId, trackId, index, points });
      const [existing] = await replica.recordStorage.read([address]);
      if (existing) return;
      await replica.recordStorage.writePoints(chunk.id, chunk.points);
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
